import type { Disturbance } from "../../../../core/src/vision/hits/test-support/disturbances";
import { drawPerson } from "../../../../core/src/vision/hits/test-support/drawn-target";
import type { Recorder } from "./recorder";
import { drawBoard, mountCard, type Script } from "./scripts";
import { selectRandomItem } from "./target";

const FRAME_COUNT = 24;
const OLD_HOLE_COUNT = 3;

const addOldHoles = (recorder: Recorder): void => {
  for (let index = 0; index < OLD_HOLE_COUNT; index++) recorder.addSeparateHole();
};

const recordIdleFrames = (recorder: Recorder, getDisturbance: () => Disturbance): void => {
  addOldHoles(recorder);
  while (recorder.frames.length <= FRAME_COUNT) recorder.captureFrame(getDisturbance());
};

export const recordShake: Script = (recorder, _, random) =>
  recordIdleFrames(recorder, () => ({ shiftX: random(-8, 8), shiftY: random(-8, 8), rotation: random(-0.01, 0.01) }));

export const recordIdleMirage: Script = (recorder, { holeDiameterPx }, random) =>
  recordIdleFrames(recorder, () => ({ miragePx: (random(0.3, 1) * holeDiameterPx) / 6 }));

export const recordExposureChanges: Script = (recorder, _, random) =>
  recordIdleFrames(recorder, () => ({ gain: random(0.55, 1.4), bias: random(-15, 15), gamma: random(0.8, 1.25) }));

/** The shadow of a wall, a post or a head, at any angle and from sharp to soft. */
export const recordMovingShadows: Script = (recorder, { image, holeDiameterPx }, random) =>
  recordIdleFrames(recorder, () => {
    const [centerX, centerY, angle] = [random(0, image.width), random(0, image.height), random(0, 2 * Math.PI)];
    const [penumbraPx, depth, radiusPx] = [2 ** random(0, 4), random(0.1, 0.25), random(0.4, 2) * holeDiameterPx];
    const [normalX, normalY] = [Math.cos(angle), Math.sin(angle)];
    const getEdgeDistance = selectRandomItem<(x: number, y: number) => number>(
      [
        (x, y) => normalX * x + normalY * y,
        (x, y) => Math.abs(normalX * x + normalY * y) - radiusPx,
        (x, y) => Math.sqrt(x * x + y * y) - 3 * holeDiameterPx - 2 * radiusPx,
      ],
      random,
    );
    return {
      getLight: (x, y) => 1 - depth + depth * Math.tanh(getEdgeDistance(x - centerX, y - centerY) / penumbraPx),
    };
  });

/** People cross the view in turn. In each frame one stands still, sways or takes a step. */
export const recordWalkingPerson: Script = (recorder, { image: { width }, holeDiameterPx }, random) => {
  addOldHoles(recorder);
  recorder.captureFrame();
  let [x, coatLevel] = [Infinity, 0];
  while (recorder.frames.length <= FRAME_COUNT) {
    if (x > 1.2) [x, coatLevel] = [-0.2, random(30, 220)];
    x += selectRandomItem([0, random(-0.015, 0.015), random(0.03, 0.4), random(0.03, 0.4)], random);
    recorder.captureFrame({}, (image) => drawPerson(image, x * width, holeDiameterPx, coatLevel));
  }
};

/** A used card, then a fresh one every few frames. The empty board or a person shows between some of them. */
export const recordCardChanges: Script = (recorder, target, random) => {
  const board = drawBoard(target);
  addOldHoles(recorder);
  let captureCard = mountCard(recorder, target, board, random);
  captureCard();
  recorder.removeHoles();
  while (recorder.frames.length <= FRAME_COUNT) {
    const isReplaced = recorder.frames.length === 1 || random(0, 1) < 0.5;
    if (isReplaced) captureCard = mountCard(recorder, target, board, random);
    if (!isReplaced || random(0, 1) < 0.7) captureCard();
    else recorder.captureFrame({}, () => drawPerson(board, random(-0.5, 1) * board.width, target.holeDiameterPx, 90));
  }
};
