import type { PixelPoint } from "../image";

/** Plane units for each 8-bit level. Fixed point avoids the boxing of floats in an interpreter. */
export const GRAY_LEVEL = 12;
export const MAX_BRIGHTNESS = 255 * GRAY_LEVEL;
/** A camera may have clipped the values beyond these. */
export const MIN_UNCLIPPED_VALUE = 4 * GRAY_LEVEL;
export const MAX_UNCLIPPED_VALUE = 246 * GRAY_LEVEL;

/** Its multiples spread samples evenly. */
export const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Row-major brightness values. Each cell is the mean of a square of source pixels. */
export type Plane = { data: Int16Array; width: number; height: number };

export const createPlane = (width: number, height: number): Plane => ({
  data: new Int16Array(width * height),
  width,
  height,
});

/**
 * Returns the brightness range of `cell` and its four neighbours, or the largest step to a cell two away if that is
 * more, as it is on the peak of a thin line.
 */
export const getLocalRange = ({ data, width }: Plane, cell: number): number => {
  const center = data[cell]!;
  const left = data[cell - 1]!;
  const right = data[cell + 1]!;
  const above = data[cell - width]!;
  const below = data[cell + width]!;
  const farLeft = data[cell - 2]! - center;
  const farRight = data[cell + 2]! - center;
  const farAbove = data[cell - 2 * width]! - center;
  const farBelow = data[cell + 2 * width]! - center;
  const range = Math.max(center, left, right, above, below) - Math.min(center, left, right, above, below);
  return Math.max(range, farLeft, -farLeft, farRight, -farRight, farAbove, -farAbove, farBelow, -farBelow) || range;
};

export const readCells = (data: Int16Array, cells: readonly number[]): Int16Array => {
  const count = cells.length;
  const values = new Int16Array(count);
  for (let index = 0; index < count; index++) values[index] = data[cells[index]!]!;
  return values;
};

/** Returns the bilinear values of `plane` at `cells` displaced by `offset`. */
export const sampleCells = ({ data, width }: Plane, cells: readonly number[], offset: PixelPoint): Int16Array => {
  const cellOffset = Math.floor(offset.y) * width + Math.floor(offset.x);
  const weightX = Math.round((offset.x - Math.floor(offset.x)) * 64);
  const weightY = Math.round((offset.y - Math.floor(offset.y)) * 64);
  const count = cells.length;
  const values = new Int16Array(count);
  for (let index = 0; index < count; index++) {
    const cell = cells[index]! + cellOffset;
    const upper = data[cell]! * (64 - weightX) + data[cell + 1]! * weightX;
    const lower = data[cell + width]! * (64 - weightX) + data[cell + width + 1]! * weightX;
    values[index] = (upper * (64 - weightY) + lower * weightY) >> 12;
  }
  return values;
};

export const halvePlane = ({ data, width, height }: Plane): Plane => {
  const half = createPlane(width >> 1, height >> 1);
  const output = half.data;
  for (let row = 0, cell = 0; row < half.height; row++) {
    for (let index = 2 * row * width, endCell = cell + half.width; cell < endCell; cell++, index += 2) {
      output[cell] = (data[index]! + data[index + 1]! + data[index + width]! + data[index + width + 1]!) >> 2;
    }
  }
  return half;
};
