import { createAimMark, drawScoringBull } from "./aim-marks";
import {
  type Color,
  mixColors,
  pickBlack,
  pickCardboard,
  pickColoredInk,
  pickFluorescent,
  pickInk,
  pickPaper,
} from "./colors";
import {
  drawAt,
  drawGrid,
  drawLattice,
  drawShape,
  drawText,
  fillRectangle,
  type Painter,
  pickPoint,
  pickTextStyle,
  repeatAction,
  SHEET_EXTENT,
} from "./painter";

/** `paper` shows where the sheet tears; `splatter` shows where a reactive coating flakes off. */
export type SheetMaterial = { paper: Color; splatter?: Color };

export type TargetDesign = (painter: Painter) => SheetMaterial;

export const fillSheet = (painter: Painter, color = pickPaper(painter.random)): Color => {
  fillRectangle(painter, [0, 0, 4 * SHEET_EXTENT, 4 * SHEET_EXTENT], color);
  return color;
};

const drawBullseye: TargetDesign = (painter) => {
  const { random } = painter;
  const paper = fillSheet(painter);
  const ink = random.bernoulli(0.75) ? pickBlack(random) : pickColoredInk(random);
  drawAt(painter, pickPoint(random, 5), 0, () =>
    drawScoringBull(painter, random.uniform(3, 11), { ink, innerRing: paper }),
  );
  return { paper };
};

const drawSightInGrid: TargetDesign = (painter) => {
  const { random } = painter;
  const [paper, ink] = [fillSheet(painter), pickInk(random)];
  const [spacing, lineWidth] = [random.uniform(1.6, 4.6), random.logUniform(0.03, 0.18)];
  if (random.bernoulli(0.5)) {
    const minorColor = mixColors(ink, paper, random.uniform(0, 0.7));
    drawGrid(painter, SHEET_EXTENT, spacing / random.pick([2, 4, 4, 5]), minorColor, lineWidth * 0.5);
  }
  drawGrid(painter, SHEET_EXTENT, spacing, ink, lineWidth);
  const markInk = random.bernoulli(0.5) ? ink : pickInk(random);
  repeatAction(4, (index) => {
    const center = { x: spacing * (index % 2 === 0 ? -1 : 2), y: spacing * (index < 2 ? -1 : 2) };
    drawAt(painter, center, 0, createAimMark(painter, spacing * random.pick([0.5, 1, 1, 1.41]), markInk, paper));
  });
  return { paper };
};

const drawMultiBull: TargetDesign = (painter) => {
  const { random } = painter;
  const [paper, ink] = [fillSheet(painter), pickInk(random)];
  const spacing = random.uniform(3.8, 8);
  if (random.bernoulli(0.3)) {
    const color = mixColors(pickInk(random), paper, random.uniform(0.1, 0.8));
    drawGrid(painter, SHEET_EXTENT, spacing / random.integer(1, 7), color, random.logUniform(0.025, 0.08));
  }
  const marks = Array.from({ length: 6 }, () =>
    createAimMark(painter, spacing * random.uniform(0.15, 0.46), ink, paper),
  );
  const labelStyle = pickTextStyle(
    random,
    random.bernoulli(0.5) ? ink : pickBlack(random),
    random.logUniform(0.35, 1.4),
  );
  const labelPosition = { x: spacing * random.pick([-0.4, 0, 0.4]), y: spacing * random.pick([-0.43, 0.43]) };
  drawLattice(painter, spacing, () => {
    random.pick(marks)();
    drawText(painter, String(random.integer(0, 30)), labelPosition, labelStyle);
  });
  return { paper };
};

const drawSplatterTarget: TargetDesign = (painter) => {
  const { random } = painter;
  const [paper, splatter] = [fillSheet(painter), pickFluorescent(random)];
  const colors = { ink: pickBlack(random), innerRing: random.bernoulli(0.7) ? splatter : pickColoredInk(random) };
  drawAt(painter, pickPoint(random, 3), 0, () => {
    drawScoringBull(painter, random.uniform(9, 16), colors);
    drawGrid(painter, 9, random.pick([3, 4.5, 20, 20]), colors.innerRing, random.uniform(0.04, 0.15));
    drawShape(painter, random.pick(["circle", "diamond"]), random.uniform(0.8, 3), [240, random.uniform(30, 110), 40]);
  });
  return { paper: random.bernoulli(0.5) ? paper : splatter, splatter };
};

const drawCardboard: TargetDesign = (painter) => {
  const { random } = painter;
  const paper = fillSheet(painter, pickCardboard(random));
  const [fluteWidth, fluteShade] = [random.uniform(0.5, 1.4), random.uniform(0, 0.07)];
  for (let x = -SHEET_EXTENT; x < SHEET_EXTENT; x += fluteWidth) {
    fillRectangle(painter, [x, 0, fluteWidth / 2, 2 * SHEET_EXTENT], [0, 0, 0], fluteShade);
  }
  const perforationColor = mixColors(paper, [0, 0, 0], random.uniform(0.2, 0.7));
  repeatAction(3, () =>
    drawAt(painter, pickPoint(random), random.angle(), () => {
      const dashLength = random.uniform(0.15, 0.7);
      repeatAction(40, (index) =>
        fillRectangle(painter, [(index - 20) * dashLength * 2, 0, dashLength, 0.07], perforationColor),
      );
      drawText(
        painter,
        random.pick(["A", "C", "D", "-0", "-1", "-3"]),
        { x: 0, y: 2 },
        pickTextStyle(random, perforationColor),
      );
    }),
  );
  return { paper };
};

const drawSilhouette: TargetDesign = (painter) => {
  const { random, context } = painter;
  const paper = fillSheet(painter);
  const ink = mixColors(pickInk(random), paper, random.pick([0, 0, 0.3, 0.6]));
  drawAt(painter, pickPoint(random, 6), 0, () => {
    fillRectangle(painter, [0, 0, random.uniform(14, 30), 60], ink);
    context.scale(1, random.uniform(1, 1.5));
    drawScoringBull(painter, random.uniform(4, 9), { ink, innerRing: random.bernoulli(0.7) ? paper : pickInk(random) });
  });
  return { paper };
};

/** A design that is listed several times is drawn that much more often. */
export const TRAINING_DESIGNS: readonly TargetDesign[] = [
  ...[drawBullseye, drawBullseye, drawBullseye, drawSightInGrid, drawSightInGrid],
  ...[drawMultiBull, drawMultiBull, drawMultiBull, drawMultiBull, drawSplatterTarget, drawCardboard, drawSilhouette],
];
