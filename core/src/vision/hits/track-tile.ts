import type { PixelPoint } from "../image";
import { clamp, GRAY_LEVEL, type Plane, sampleCells } from "./plane";
import { fitBrightness, MIN_TEXTURE_DEVIATION, readCells } from "./regression";
import type { Tile } from "./tiles";

export type Match = PixelPoint & { correlation: number };

const MAX_ITERATIONS = 4;
const CONVERGED_STEP = 0.08;
const MIN_GRADIENT_ENERGY = (4 * GRAY_LEVEL) ** 2;

/** Lucas-Kanade with gain and bias, and Cauchy weights so that a new hole does not pull the tile. Null if blank. */
export const trackTile = ({ samples }: Tile, { data, width }: Plane, frame: Plane, start: PixelPoint): Match | null => {
  const expectedValues = readCells(data, samples);
  if (!(fitBrightness(expectedValues, expectedValues).deviation >= MIN_TEXTURE_DEVIATION)) return null;
  const match = { x: start.x, y: start.y, correlation: 0 };
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const actualValues = sampleCells(frame, samples, match);
    const { gain, bias, correlation } = fitBrightness(expectedValues, actualValues);
    match.correlation = correlation;
    if (correlation < 0.2) break;
    let [xx, xy, yy, errorX, errorY] = [0, 0, 0, 0, 0];
    for (let index = 0; index < samples.length; index++) {
      const cell = samples[index]!;
      const gradientX = data[cell + 1]! - data[cell - 1]!;
      const gradientY = data[cell + width]! - data[cell - width]!;
      const energy = gradientX * gradientX + gradientY * gradientY;
      if (energy < MIN_GRADIENT_ENERGY) continue;
      const error = expectedValues[index]! - (actualValues[index]! - bias) / gain;
      const weight = energy / (energy + 16 * error * error);
      const weightedX = weight * gradientX;
      const weightedY = weight * gradientY;
      xx += weightedX * gradientX;
      xy += weightedX * gradientY;
      yy += weightedY * gradientY;
      errorX += weightedX * error;
      errorY += weightedY * error;
    }
    // Damping stops a tile with one straight edge from sliding along it.
    const damping = 0.1 * (xx + yy) + 1;
    const determinant = (xx + damping) * (yy + damping) - xy * xy;
    const stepX = clamp((2 * ((yy + damping) * errorX - xy * errorY)) / determinant, -0.7, 0.7);
    const stepY = clamp((2 * ((xx + damping) * errorY - xy * errorX)) / determinant, -0.7, 0.7);
    match.x += stepX;
    match.y += stepY;
    if (Math.hypot(stepX, stepY) < CONVERGED_STEP) break;
  }
  return match;
};
