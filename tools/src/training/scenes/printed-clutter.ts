import { createAimMark } from "./aim-marks";
import { type Color, formatColor, pickBlack, pickInk } from "./colors";
import {
  drawAt,
  drawGrid,
  drawShape,
  drawText,
  fillRectangle,
  type Painter,
  pickPoint,
  pickTextStyle,
  repeatAction,
} from "./painter";

type PrintedItem = (painter: Painter, ink: Color, paper: Color) => void;

const ALPHABETS = ["aabcdeeefgghiklmnooprsstuwy    ", "ABCDEGHMNOOPQRSTUWX   ", "00123456889.,:#%@&/- "];
const DINGBATS = Array.from({ length: 75 }, (_, index) => String.fromCharCode(0x2701 + index));
const SYMBOLS = [..."®©@&§¤★☆☎☠☢☣☯♞♛♜⚑⚔⚙⚜❖➤⊕⊗◎◉▣", ...DINGBATS];
const ORIGIN = { x: 0, y: 0 };

const drawParagraph: PrintedItem = (painter, ink, paper) => {
  const { random } = painter;
  const [lineCount, characterCount] = [random.integer(1, 4), random.integer(2, 22)];
  const isReversed = random.bernoulli(0.15);
  const style = pickTextStyle(random, isReversed ? paper : ink, random.logUniform(0.25, 2.4 / Math.sqrt(lineCount)));
  if (isReversed) fillRectangle(painter, [0, 0, characterCount * style.size * 0.7, lineCount * style.size * 1.4], ink);
  repeatAction(lineCount, (line) => {
    const alphabet = [...random.pick(ALPHABETS)];
    const text = Array.from({ length: characterCount }, () => random.pick(alphabet)).join("");
    drawText(painter, text, { x: 0, y: (line - (lineCount - 1) / 2) * style.size * 1.25 }, style);
  });
};

/** Draws a fiducial marker with a solid border, or a matrix barcode with three finder patterns. */
const drawMarkerCode: PrintedItem = (painter, ink, paper) => {
  const { context, random } = painter;
  const isFiducial = random.bernoulli(0.75);
  const moduleCount = isFiducial ? random.integer(5, 8) : random.pick([21, 25, 33]);
  const moduleSize = isFiducial ? random.logUniform(0.45, 2.4) / moduleCount : random.logUniform(0.05, 0.22);
  context.scale(moduleSize, moduleSize);
  fillRectangle(painter, [moduleCount / 2, moduleCount / 2, moduleCount + 2, moduleCount + 2], paper);
  context.beginPath();
  repeatAction(moduleCount ** 2, (index) => {
    const [column, row] = [index % moduleCount, Math.floor(index / moduleCount)];
    const isBorder = Math.min(column, row) === 0 || Math.max(column, row) === moduleCount - 1;
    if ((isFiducial && isBorder) || random.bernoulli(0.5)) context.rect(column, row, 1, 1);
  });
  context.fillStyle = formatColor(ink);
  context.fill();
  repeatAction(isFiducial ? 0 : 3, (corner) => {
    const [x, y] = [corner === 1 ? moduleCount - 3.5 : 3.5, corner === 2 ? moduleCount - 3.5 : 3.5];
    [9, 7, 5, 3].forEach((size, index) => fillRectangle(painter, [x, y, size, size], index % 2 === 0 ? paper : ink));
  });
};

const drawSymbol: PrintedItem = (painter, ink) => {
  const { random } = painter;
  const text = random.bernoulli(0.5) ? random.pick(SYMBOLS) : String(random.integer(0, 12));
  drawText(painter, text, ORIGIN, pickTextStyle(random, ink, random.logUniform(0.6, 3)));
};

const drawLogo: PrintedItem = (painter, ink, paper) => {
  const { random } = painter;
  const radius = random.uniform(1.2, 3);
  drawShape(painter, random.pick(["circle", "square", "diamond"]), radius, ink, random.pick([0, 0, 0.15]));
  repeatAction(5, (index) => {
    const style = pickTextStyle(random, index % 2 === 0 ? paper : ink, radius * random.uniform(0.5, 1.5));
    drawText(painter, random.pick([...SYMBOLS, ..."GMWRSB"]), pickPoint(random, radius * 0.5), style);
  });
};

const drawTable: PrintedItem = (painter, ink) => {
  const cellSize = painter.random.logUniform(0.5, 2.5);
  drawGrid(painter, cellSize * 1.001, cellSize, ink, painter.random.logUniform(0.03, 0.12));
};

const drawRegistrationMark: PrintedItem = (painter, ink, paper) =>
  createAimMark(painter, painter.random.uniform(0.3, 0.9), ink, paper)();

const PRINTED_ITEMS = [
  ...[drawParagraph, drawParagraph, drawMarkerCode, drawMarkerCode, drawMarkerCode, drawSymbol, drawSymbol],
  ...[drawLogo, drawTable, drawRegistrationMark, drawRegistrationMark],
];

/** Scatters the print that surrounds the aiming marks of real sheets. */
export const drawPrintedClutter = (painter: Painter, paper: Color): void => {
  const { random } = painter;
  repeatAction(random.integer(2, 14), () => {
    const ink = random.bernoulli(0.5) ? pickBlack(random) : pickInk(random);
    drawAt(painter, pickPoint(random), 0, () => random.pick(PRINTED_ITEMS)(painter, ink, paper));
  });
};
