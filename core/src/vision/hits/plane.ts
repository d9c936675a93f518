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

/** `right` and `bottom` are exclusive. */
export type Bounds = { left: number; top: number; right: number; bottom: number };

export const clamp = (value: number, min: number, max: number): number =>
  value < min ? min : value > max ? max : value;

export const createPlane = (width: number, height: number): Plane => ({
  data: new Int16Array(width * height),
  width,
  height,
});

/** Returns `bounds` grown by `margin`, without the outermost cells of `plane`, which lack neighbours. */
export const expandBounds = (bounds: Bounds, margin: number, plane: Plane): Bounds => ({
  left: Math.max(1, bounds.left - margin),
  top: Math.max(1, bounds.top - margin),
  right: Math.min(plane.width - 1, bounds.right + margin),
  bottom: Math.min(plane.height - 1, bounds.bottom + margin),
});

export const listCells = ({ left, top, right, bottom }: Bounds, planeWidth: number): number[] => {
  const cells: number[] = [];
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) cells.push(y * planeWidth + x);
  return cells;
};

/** Returns the cells that are more than `innerMargin` and at most `outerMargin` outside `bounds`. */
export const listRingCells = (bounds: Bounds, innerMargin: number, outerMargin: number, plane: Plane): number[] => {
  const inner = expandBounds(bounds, innerMargin, plane);
  const outer = expandBounds(bounds, outerMargin, plane);
  return [
    { ...outer, bottom: inner.top },
    { ...inner, left: outer.left, right: inner.left },
    { ...inner, left: inner.right, right: outer.right },
    { ...outer, top: inner.bottom },
  ].flatMap((side) => listCells(side, plane.width));
};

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
