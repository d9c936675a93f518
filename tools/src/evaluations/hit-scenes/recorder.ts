import { computeDistance } from "@cloverleaf/core/math";
import type { PixelPoint, RgbaImage } from "@cloverleaf/core/vision";
import { listDiscPoints } from "../../../../core/src/vision/hits/point-clusters";
import {
  createCameraDisturbance,
  type Disturbance,
  disturbImage,
} from "../../../../core/src/vision/hits/test-support/disturbances";
import type { LabelledFrame } from "../../support/hit-counts";
import type { RandomSource, Target } from "./target";

export type Recorder = {
  frames: LabelledFrame[];
  /** Adds a hole that touches no other. */
  addSeparateHole(): void;
  /** Adds a hole to a group at the centre, of which from `minFraction` to `maxFraction` is on intact paper. */
  addOverlappingHole(minFraction: number, maxFraction: number): void;
  /** Adds a hole from 0.6 to 1 diameter from the latest one, and clear of the others. */
  addTouchingHole(): void;
  removeHoles(): void;
  /** Replaces the image around each hole that an earlier frame has shown. */
  redrawOldHoles(redrawHole: (image: RgbaImage, center: PixelPoint) => RgbaImage): void;
  /** Appends a frame with shake, noise and an exposure change. `composeView` draws the target into its surroundings. */
  captureFrame(disturbance?: Disturbance, composeView?: (image: RgbaImage) => RgbaImage, offset?: PixelPoint): void;
};

const MAX_PLACEMENT_ATTEMPTS = 500;

/** Each capture appends `repeatCount` frames of one view. */
export const createRecorder = (target: Target, random: RandomSource, repeatCount: number): Recorder => {
  const { holeDiameterPx } = target;
  const { width, height } = target.image;
  const frames: LabelledFrame[] = [];
  let image = target.image;
  let holes: PixelPoint[] = [];
  let capturedHoleCount = 0;

  const addHole = (
    spreadPx: number,
    isValid: (point: PixelPoint) => boolean,
    { x, y } = { x: width / 2, y: height / 2 },
  ): void => {
    for (let attempt = 0; attempt < MAX_PLACEMENT_ATTEMPTS; attempt++) {
      const point = { x: x + random(-spreadPx, spreadPx), y: y + random(-spreadPx, spreadPx) };
      if (target.holes.some((hole) => computeDistance(hole, point) < holeDiameterPx) || !isValid(point)) continue;
      holes.push(point);
      image = target.drawHole(image, point);
      return;
    }
  };
  const hasHoleWithin = (point: PixelPoint, radiusPx: number): boolean =>
    holes.some((hole) => computeDistance(hole, point) < radiusPx);

  return {
    frames,
    addSeparateHole: () =>
      addHole(0.3 * Math.min(width, height), (point) => !hasHoleWithin(point, 1.1 * holeDiameterPx)),
    addOverlappingHole: (minFraction, maxFraction) =>
      addHole(1.5 * holeDiameterPx, (center) => {
        const points = listDiscPoints(center, holeDiameterPx / 2);
        const fraction = points.filter((point) => !hasHoleWithin(point, holeDiameterPx / 2)).length / points.length;
        return holes.length === 0 || (fraction >= minFraction && fraction <= maxFraction);
      }),
    addTouchingHole: () => {
      const isTouching = (point: PixelPoint) =>
        holes.every((hole) => {
          const distance = computeDistance(hole, point) / holeDiameterPx;
          return hole === holes.at(-1) ? distance > 0.6 && distance < 1 : distance > 1;
        });
      addHole(holeDiameterPx, isTouching, holes.at(-1));
    },
    removeHoles: () => {
      [image, holes, capturedHoleCount] = [target.image, [], 0];
    },
    redrawOldHoles: (redrawHole) => {
      for (const hole of holes.slice(0, capturedHoleCount)) image = redrawHole(image, hole);
    },
    captureFrame: (overrides, composeView, offset = { x: 0, y: 0 }) => {
      for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex++) {
        const disturbance = { ...createCameraDisturbance(random(1, 1e6)), ...overrides };
        const { shiftX = 0, shiftY = 0 } = disturbance;
        const newHoles = frames.length === 0 ? [] : holes.slice(capturedHoleCount);
        frames.push({
          image: disturbImage(composeView?.(image) ?? image, disturbance),
          newHoles: newHoles.map(({ x, y }) => ({ x: x + offset.x, y: y + offset.y })),
          shift: { x: shiftX, y: shiftY },
        });
        capturedHoleCount = holes.length;
      }
    },
  };
};
