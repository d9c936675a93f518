import type { PixelPoint, RgbaImage } from "@cloverleaf/core/vision";
import { type Disturbance, disturbImage } from "../../../../core/src/vision/hits/test-support/disturbances";
import { drawPerson, drawTarget } from "../../../../core/src/vision/hits/test-support/drawn-target";
import type { Recorder } from "./recorder";
import { mapPixels, type RandomSource, type Target } from "./target";

/** Fires shots and captures the frames of one sequence. */
export type Script = (recorder: Recorder, target: Target, random: RandomSource) => void;

/** Captures the reference, then 8 shots with an idle frame after every second one. */
const recordShots = (recorder: Recorder, addHole: () => void, getDisturbance = (): Disturbance => ({})): void => {
  for (let frameIndex = 0; frameIndex <= 12; frameIndex++) {
    if (frameIndex % 3 !== 0) addHole();
    recorder.captureFrame(getDisturbance());
  }
};

export const recordSeparateHoles: Script = (recorder) => recordShots(recorder, recorder.addSeparateHole);

export const createGroupScript =
  (minFraction: number, maxFraction: number): Script =>
  (recorder) =>
    recordShots(recorder, () => recorder.addOverlappingHole(minFraction, maxFraction));

export const recordPairs: Script = (recorder) => {
  let shotCount = 0;
  recordShots(recorder, () => {
    recorder.addSeparateHole();
    if (++shotCount % 2 === 0) recorder.addTouchingHole();
  });
};

export const recordMirage: Script = (recorder, { holeDiameterPx }) =>
  recordShots(recorder, recorder.addSeparateHole, () => ({ miragePx: holeDiameterPx / 6 }));

export const recordShadows: Script = (recorder, { image }, random) => {
  const [slope, penumbraPx, depth] = [random(-1, 1), 2 ** random(0, 5), random(0.1, 0.25)];
  recordShots(recorder, recorder.addSeparateHole, () => {
    const edgeX = random(0, image.width);
    return { getLight: (x, y) => 1 - depth + depth * Math.tanh((x - edgeX + slope * y) / penumbraPx) };
  });
};

export const recordPasserBy: Script = (recorder, { image: { width }, holeDiameterPx }, random) => {
  const coatLevel = random(30, 220);
  recorder.captureFrame();
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    const standingX = random(0.3, 0.7);
    for (const x of [random(-0.15, 0.2), standingX, standingX, standingX + 0.01, random(0.8, 1.15)]) {
      recorder.captureFrame({}, (image) => drawPerson(image, x * width, holeDiameterPx, coatLevel));
    }
    recorder.addSeparateHole();
    recorder.addSeparateHole();
    recorder.captureFrame();
  }
};

/** Draws the empty board of `target`. */
export const drawBoard = ({ image: { width, height } }: Target): RgbaImage =>
  drawTarget(width, height, { x: -width, y: -height });

/** Returns a function that captures the card on `board`, up to `scale` times two holes and a degree off its centre. */
export const mountCard = (
  recorder: Recorder,
  target: Target,
  board: RgbaImage,
  random: RandomSource,
  scale = 1,
): (() => void) => {
  const { width, height } = board;
  const maxOffsetPx = scale * target.holeDiameterPx * 2 ** random(-2, 1);
  const offset = { x: random(-maxOffsetPx, maxOffsetPx), y: random(-maxOffsetPx, maxOffsetPx) };
  const rotation = scale * random(-0.017, 0.017);
  const center = { x: width / 2 + offset.x, y: height / 2 + offset.y };
  const composeView = (image: RgbaImage): RgbaImage => {
    const { data } = disturbImage(image, { shiftX: offset.x, shiftY: offset.y, rotation });
    const readCard = (_level: number, x: number, y: number) =>
      data[4 * (Math.floor(center.y + y) * width + Math.floor(center.x + x))]!;
    return mapPixels(board, center, 0.4 * Math.min(width, height), readCard);
  };
  return () => recorder.captureFrame({}, composeView, offset);
};

/** Three cards in turn on one board. A person hides every second change. */
export const recordFreshTargets: Script = (recorder, target, random) => {
  const board = drawBoard(target);
  for (let cardIndex = 0; cardIndex < 3; cardIndex++) {
    const captureCard = mountCard(recorder, target, board, random);
    recorder.removeHoles();
    if (cardIndex === 1) recorder.captureFrame({}, () => drawPerson(board, board.width / 2, target.holeDiameterPx, 90));
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      if (frameIndex >= 2) recorder.addSeparateHole();
      captureCard();
    }
  }
};

/** Each shot leaves the paper in another shape, which moves the print by up to a tenth of a hole and shades it. */
export const recordFlexingPaper: Script = (recorder, { holeDiameterPx }, random) => {
  let shape: Disturbance = {};
  const addHole = () => {
    recorder.addSeparateHole();
    const [frequencyX, frequencyY] = [random(-0.6, 0.6) / holeDiameterPx, random(-0.6, 0.6) / holeDiameterPx];
    shape = {
      mirageSeed: random(1, 1e6),
      miragePx: random(0, holeDiameterPx / 10),
      getLight: (x, y) => 0.95 + 0.05 * Math.sin(frequencyX * x + frequencyY * y),
    };
  };
  recordShots(recorder, addHole, () => shape);
};

/** Each shot moves a torn flap on a third of the older holes, and changes the light behind a third of them. */
export const recordTornEdges: Script = (recorder, { holeDiameterPx }, random) => {
  const moveFlap = (image: RgbaImage, hole: PixelPoint): RgbaImage => {
    if (random(0, 3) > 1) return image;
    const [angle, distancePx] = [random(0, 2 * Math.PI), random(-0.15, 0.15) * holeDiameterPx];
    const [directionX, directionY] = [Math.cos(angle), Math.sin(angle)];
    const flap = { x: hole.x + (directionX * holeDiameterPx) / 2, y: hole.y + (directionY * holeDiameterPx) / 2 };
    return mapPixels(image, flap, holeDiameterPx / 6, (level, x, y) => {
      const [sourceX, sourceY] = [flap.x + x + distancePx * directionX, flap.y + y + distancePx * directionY];
      return image.data[4 * (Math.floor(sourceY) * image.width + Math.floor(sourceX))] ?? level;
    });
  };
  const shadeBacker = (image: RgbaImage, hole: PixelPoint): RgbaImage => {
    const change = random(0, 3) > 1 ? 0 : random(-25, 25);
    const radiusPx = 0.45 * holeDiameterPx;
    return mapPixels(image, hole, radiusPx, (level, x, y) => level + (Math.hypot(x, y) < radiusPx ? change : 0));
  };
  recordShots(recorder, () => {
    recorder.redrawOldHoles(moveFlap);
    recorder.redrawOldHoles(shadeBacker);
    recorder.addOverlappingHole(0.3, 1);
  });
};

/** Each shot moves the whole card on its board, by up to a third of a hole. */
export const recordSwingingCard: Script = (recorder, target, random) => {
  const board = drawBoard(target);
  for (let frameIndex = 0; frameIndex <= 8; frameIndex++) {
    if (frameIndex > 0) recorder.addSeparateHole();
    mountCard(recorder, target, board, random, 1 / 6)();
  }
};

/** Grass that differs in every frame fills the lowest eighth of the view. */
export const recordMovingGrass: Script = (recorder, { image: { width, height } }, random) => {
  const drawGrass = (image: RgbaImage): RgbaImage => {
    const phase = random(0, 100);
    const getLevel = (_: number, x: number, y: number) =>
      90 + 50 * Math.sin(x / 3 + phase + 3 * Math.sin(y / 9 + x / 31 + phase));
    return mapPixels(image, { x: width / 2, y: 0.875 * height + width }, width, getLevel);
  };
  for (let frameIndex = 0; frameIndex <= 8; frameIndex++) {
    if (frameIndex > 0) recorder.addSeparateHole();
    recorder.captureFrame({}, drawGrass);
  }
};
