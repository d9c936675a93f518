import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import { type Bounds, getCenter, listCells } from "./bounds";
import type { ChangeMap } from "./change-map";
import { isEvenlyLit } from "./illumination";
import { createPlane, getLocalRange, MAX_BRIGHTNESS, type Plane } from "./plane";
import { getMedian } from "./quantile";
import { UNIT_GAIN } from "./shadows";
import { BLACK_OFFSET } from "./tone-curve";
import { warpBounds } from "./warp";

/** The predicted value, its local range and the residual at each of `cells`. `cost` counts cells over all iterations. */
export type LocalFit = { cells: number[]; values: Int16Array; ranges: Int16Array; residuals: Int16Array; cost: number };

const PHOTOMETRIC_TERMS = ["gain", "gainX", "gainY", "dark", "bright", "blur"] as const;
/** An affine displacement in cells, whose slopes apply from the centre to the edge of the window. */
const AFFINE_TERMS = ["x", "y", "xx", "xy", "yx", "yy"] as const;
const TERMS = [...AFFINE_TERMS, ...PHOTOMETRIC_TERMS];
type Terms<Value> = Record<(typeof TERMS)[number], Value>;

const MAX_ITERATIONS = 4;
/** A large window gets fewer iterations. */
const MAX_COST = 1_400;
const CONVERGED_STEP = 0.15;
const MAX_DISTORTION = 2.5;
/** Calm air allows no stretch, which would explain a hole that widens an older one. */
const NOISE_TURBULENCE = 0.06;
const DISTORTION_PER_TURBULENCE = 6;
const MIN_SHIFT_LIMIT = 0.6;
const FIXED_LIMITS = { gain: 0.3, gainX: 0.1, gainY: 0.1, dark: 0.5, bright: 0.5, blur: 1 };

const createTerms = <Value>(createValue: () => Value): Terms<Value> =>
  Object.fromEntries(TERMS.map((term) => [term, createValue()])) as Terms<Value>;

/** Returns the displaced reference at the frame's exposure, within `bounds` and two cells around them. */
const renderReference = (map: ChangeMap, bounds: Bounds, { x, y, xx, xy, yx, yy }: Terms<number>): Plane => {
  const { data, width } = map.reference;
  const { exposureTable } = map.illumination;
  const patch = createPlane(bounds.right - bounds.left + 4, bounds.bottom - bounds.top + 4);
  const stepX = Math.round(4096 * (1 + (2 * xx) / patch.width));
  const stepY = Math.round((4096 * 2 * yx) / patch.width);
  const lastCell = data.length - width - 2;
  for (let row = 0, index = 0; row < patch.height; row++) {
    const position = (2 * row) / patch.height - 1;
    let sourceX = Math.round(4096 * (bounds.left - 2 + x - xx + xy * position));
    let sourceY = Math.round(4096 * (bounds.top - 2 + row + y - yx + yy * position));
    for (const endIndex = index + patch.width; index < endIndex; index++, sourceX += stepX, sourceY += stepY) {
      const sourceCell = (sourceY >> 12) * width + (sourceX >> 12);
      const cell = sourceCell < 0 ? 0 : sourceCell > lastCell ? lastCell : sourceCell;
      const weightX = (sourceX >> 6) & 63;
      const weightY = (sourceY >> 6) & 63;
      const upper = data[cell]! * (64 - weightX) + data[cell + 1]! * weightX;
      const lower = data[cell + width]! * (64 - weightX) + data[cell + width + 1]! * weightX;
      patch.data[index] = exposureTable[(upper * (64 - weightY) + lower * weightY) >> 12]!;
    }
  }
  return patch;
};

/** Returns the weighted least-squares coefficient of `basis` in `residuals`, from every second cell. */
const projectResiduals = (residuals: Int16Array, basis: Int16Array, weights: Int16Array): number => {
  let product = 0;
  let energy = 1;
  for (let index = 0, count = basis.length; index < count; index += 2) {
    const value = basis[index]!;
    const weightedValue = (weights[index]! * value + 8) >> 4;
    product += (weightedValue * residuals[index]! + 128) >> 8;
    energy += (weightedValue * value + 128) >> 8;
  }
  return product / energy;
};

const subtractBasis = (residuals: Int16Array, basis: Int16Array, coefficient: number): void => {
  const factor = Math.round(1024 * coefficient);
  if (factor === 0) return;
  for (let index = 0, count = basis.length; index < count; index++)
    residuals[index]! -= (factor * basis[index]! + 512) >> 10;
};

/**
 * Fits the reference to the frame within `bounds`, with a bounded displacement, light, contrast and blur. None of these
 * can draw a hole, so a hole stays in the residuals while mirage, flexing paper and a change of focus do not.
 */
export function* fitReference(map: ChangeMap, bounds: Bounds): SlicedTask<LocalFit> {
  const { frame, gains } = map;
  const tileIndex = map.grid.getTileAt(getCenter(bounds)).index;
  const tileGain = Math.round(UNIT_GAIN * map.illumination.tiles[tileIndex]!.gain);
  const { data: actualValues, width, height } = warpBounds(frame.source, bounds, frame.offsets[tileIndex]!);
  const hasShadowEdge = !isEvenlyLit(map.illumination.tiles[tileIndex]!);
  const cells = listCells(bounds, frame.width);
  const createArray = () => new Int16Array(cells.length);
  const [ranges, residuals, weights] = [createArray(), createArray(), createArray()];
  const bases = createTerms(createArray);
  const { x, y, xx, xy, yx, yy, gain: values, gainX, gainY, dark, bright, blur } = bases;
  const coefficients = createTerms(() => 0);
  const maxDistortion = clampValue(
    DISTORTION_PER_TURBULENCE * (frame.turbulence - NOISE_TURBULENCE),
    0,
    MAX_DISTORTION,
  );
  const limits: Terms<number> = {
    ...createTerms(() => maxDistortion),
    ...FIXED_LIMITS,
    x: MIN_SHIFT_LIMIT + maxDistortion,
    y: MIN_SHIFT_LIMIT + maxDistortion,
  };
  const noiseTolerance = Math.round(Math.max(...map.noiseTolerances));
  let cost = 0;

  for (let iteration = 0; iteration < MAX_ITERATIONS && cost < MAX_COST; iteration++) {
    cost += cells.length;
    const patch = renderReference(map, bounds, coefficients);
    const { data, width: stride } = patch;
    const background = getMedian(data)!;
    for (let row = 0, index = 0; row < height; row++) {
      const positionY = Math.round((128 * row) / height) - 64;
      for (let column = 0, cell = (row + 2) * stride + 2; column < width; column++, cell++, index++) {
        const positionX = (((128 * column) / width) | 0) - 64;
        const light = (hasShadowEdge && gains[cells[index]!]) || tileGain;
        const center = data[cell]!;
        const left = data[cell - 1]!;
        const right = data[cell + 1]!;
        const above = data[cell - stride]!;
        const below = data[cell + stride]!;
        const value = (values[index] = (center * light) >> 10);
        const gradientX = (x[index] = ((right - left) * light) >> 11);
        const gradientY = (y[index] = ((below - above) * light) >> 11);
        xx[index] = (gradientX * positionX) >> 6;
        xy[index] = (gradientX * positionY) >> 6;
        yx[index] = (gradientY * positionX) >> 6;
        yy[index] = (gradientY * positionY) >> 6;
        gainX[index] = (value * positionX) >> 6;
        gainY[index] = (value * positionY) >> 6;
        dark[index] = center < background ? ((center - background) * light) >> 10 : 0;
        bright[index] = center > background ? ((center - background) * light) >> 10 : 0;
        blur[index] = ((left + right + above + below - 4 * center) * light) >> 10;
        ranges[index] = (getLocalRange(patch, cell) * light) >> 10;
        residuals[index] = actualValues[index]! - Math.min(MAX_BRIGHTNESS, value - BLACK_OFFSET);
      }
    }
    for (const term of PHOTOMETRIC_TERMS) subtractBasis(residuals, bases[term], coefficients[term]);
    for (let index = 0; index < cells.length; index += 2) {
      const scale = noiseTolerance + (ranges[index]! >> 2);
      weights[index] = (256 * noiseTolerance * scale) / (scale * scale + residuals[index]! * residuals[index]!);
    }
    yield;
    let largestStep = 0;
    for (const term of TERMS) {
      const start = coefficients[term];
      coefficients[term] = clampValue(
        start + projectResiduals(residuals, bases[term], weights),
        -limits[term],
        limits[term],
      );
      subtractBasis(residuals, bases[term], coefficients[term] - start);
      largestStep = Math.max(largestStep, Math.abs(coefficients[term] - start));
    }
    yield;
    if (largestStep < CONVERGED_STEP) break;
  }
  return { cells, values, ranges, residuals, cost };
}
