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

export const recordPairs: Script = (recorder) =>
  recordShots(recorder, () => {
    recorder.addSeparateHole();
    if (recorder.frames.length % 3 === 2) recorder.addTouchingHole();
  });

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

/** Three cards in turn on one board, each up to two holes and a degree off. A person hides every second change. */
export const recordFreshTargets: Script = (recorder, { image: { width, height }, holeDiameterPx }, random) => {
  const board = drawTarget(width, height, { x: -width, y: -height });
  const mountCard = (image: RgbaImage, offset: PixelPoint, rotation: number): RgbaImage => {
    const { data } = disturbImage(image, { shiftX: offset.x, shiftY: offset.y, rotation });
    const center = { x: width / 2 + offset.x, y: height / 2 + offset.y };
    const readCard = (_level: number, x: number, y: number) =>
      data[4 * (Math.floor(center.y + y) * width + Math.floor(center.x + x))]!;
    return mapPixels(board, center, 0.4 * Math.min(width, height), readCard);
  };
  for (let cardIndex = 0; cardIndex < 3; cardIndex++) {
    const maxOffsetPx = holeDiameterPx * 2 ** random(-2, 1);
    const offset = { x: random(-maxOffsetPx, maxOffsetPx), y: random(-maxOffsetPx, maxOffsetPx) };
    const rotation = random(-0.017, 0.017);
    recorder.removeHoles();
    if (cardIndex === 1) recorder.captureFrame({}, () => drawPerson(board, width / 2, holeDiameterPx, 90));
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      if (frameIndex >= 2) recorder.addSeparateHole();
      recorder.captureFrame({}, (image) => mountCard(image, offset, rotation), offset);
    }
  }
};
