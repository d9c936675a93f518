import type { PixelPoint } from "../image";
import type { Candidate } from "./blob-proposals";
import { type PatchSource, resamplePatch } from "./cascade-stages";
import { ACCEPTANCE_SCORE } from "./hole-selection";
import { computeLuma } from "./patch-encoding";

const PATCH_SPAN = 2;
const PATCH_SIZE = 20;
const PIXEL_SIZE = PATCH_SPAN / PATCH_SIZE;

const DISC_SCORE = ACCEPTANCE_SCORE + 0.1;
/** 40 levels, in the units of `computeLuma`. */
const MIN_LUMA_CONTRAST = 8 * 40;
const DIAMETER_TOLERANCE = 0.25;

/** A disc has the least moment of inertia for its area, so the ratio to that minimum measures roundness. */
const MAX_INERTIA_RATIO = 1.04;

/** Returns the centre of the plain disc of a hole's size at `point`, with a score of -Infinity if there is none. */
export const fitCleanDisc = (source: PatchSource, point: PixelPoint): Candidate => {
  const lumas = resamplePatch(source, point, PATCH_SPAN, PATCH_SIZE).pixels.map(computeLuma);
  const centerLuma = lumas[(PATCH_SIZE * (PATCH_SIZE + 1)) / 2]!;
  const contrast = Math.abs(lumas.slice().sort()[lumas.length / 2]! - centerLuma);
  const mask = lumas.map((luma) => Number(Math.abs(luma - centerLuma) <= contrast / 3));
  let [area, sumX, sumY, sumOfSquares] = [0, 0, 0, 0];
  for (let index = 0; index < lumas.length; index++) {
    // Eroding the mask by one pixel removes the printed lines that touch the disc.
    if (!(mask[index] && mask[index + 1] && mask[index + PATCH_SIZE] && mask[index + PATCH_SIZE + 1])) continue;
    const x = (index % PATCH_SIZE) + 1 - PATCH_SIZE / 2;
    const y = Math.floor(index / PATCH_SIZE) + 1 - PATCH_SIZE / 2;
    area++;
    sumX += x;
    sumY += y;
    sumOfSquares += x * x + y * y;
  }
  const inertiaRatio = (2 * Math.PI * (sumOfSquares - (sumX ** 2 + sumY ** 2) / area)) / area ** 2;
  const diameter = (2 * Math.sqrt(area / Math.PI) + 1.5) * PIXEL_SIZE;
  const isDisc =
    contrast >= MIN_LUMA_CONTRAST && Math.abs(diameter - 1) <= DIAMETER_TOLERANCE && inertiaRatio <= MAX_INERTIA_RATIO;
  return {
    x: point.x + (sumX / area) * PIXEL_SIZE,
    y: point.y + (sumY / area) * PIXEL_SIZE,
    score: isDisc ? DISC_SCORE : -Infinity,
  };
};
