import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { type Bounds, expandBounds } from "./bounds";
import { createPlane, type Plane } from "./plane";
import type { Flow } from "./tile-flow";
import type { Tile } from "./tiles";

/** The plane `source`, resampled to the reference's geometry. */
export type AlignedFrame = Plane & Flow & { source: Plane };

/**
 * Returns four weights that sum to 256, and the offset of the first one. A quadratic B-spline, unlike bilinear weights,
 * blurs equally at every subcell offset; its convolution with [1, 1] removes the aliasing of lines thinner than a cell.
 */
const createKernel = (offset: number) => {
  const fraction = offset - Math.floor(offset);
  const first = Math.round(64 * (1 - fraction) ** 2) | 0;
  const fourth = Math.round(64 * fraction ** 2) | 0;
  return { shift: (Math.floor(offset) - 1) | 0, first, second: 128 - fourth, third: 128 - first, fourth };
};

/** Writes the tile's rows, and the three more that the vertical pass reads, to `rows`. */
const filterRows = ({ data, width, height }: Plane, tile: Bounds, offset: PixelPoint, rows: Int32Array): void => {
  const { shift, first, second, third, fourth } = createKernel(offset.x);
  const left = tile.left + shift;
  const right = tile.right + shift + 3;
  const shiftY = createKernel(offset.y).shift;
  const isInside = left >= 0 && right <= width;
  const lastX = width - 1;
  const [x1, x2, x3] = [clampValue(left, 0, lastX), clampValue(left + 1, 0, lastX), clampValue(left + 2, 0, lastX)];
  for (let y = tile.top + shiftY, endY = tile.bottom + shiftY + 3, index = 0; y < endY; y++) {
    const rowStart = (y < 0 ? 0 : y < height ? y : height - 1) * width;
    let value1 = data[rowStart + x1]!;
    let value2 = data[rowStart + x2]!;
    let value3 = data[rowStart + x3]!;
    for (let cell = rowStart + left + 3, endCell = rowStart + right; cell < endCell; cell++) {
      const value4 = isInside || (cell > rowStart && cell < rowStart + width) ? data[cell]! : value3;
      rows[index++] = first * value1 + second * value2 + third * value3 + fourth * value4;
      value1 = value2;
      value2 = value3;
      value3 = value4;
    }
  }
};

const filterColumns = (rows: Int32Array, tile: Bounds, offsetY: number, { data, width }: Plane): void => {
  const { first, second, third, fourth } = createKernel(offsetY);
  const tileWidth = tile.right - tile.left;
  const endCell = tile.bottom * width;
  for (let column = 0; column < tileWidth; column++) {
    let index = column;
    let value1 = rows[index]!;
    let value2 = rows[(index += tileWidth)]!;
    let value3 = rows[(index += tileWidth)]!;
    for (let cell = tile.top * width + tile.left + column; cell < endCell; cell += width) {
      const value4 = rows[(index += tileWidth)]!;
      data[cell] = (first * value1 + second * value2 + third * value3 + fourth * value4) >> 16;
      value1 = value2;
      value2 = value3;
      value3 = value4;
    }
  }
};

/** Returns a plane of the size of `bounds`, resampled from `frame` at `offset`. */
export const warpBounds = (frame: Plane, bounds: Bounds, offset: PixelPoint): Plane => {
  const patch = createPlane(bounds.right - bounds.left, bounds.bottom - bounds.top);
  const rows = new Int32Array(patch.width * (patch.height + 3));
  filterRows(frame, bounds, offset, rows);
  filterColumns(rows, { left: 0, top: 0, right: patch.width, bottom: patch.height }, offset.y, patch);
  return patch;
};

/** Resamples `tiles` of `frame` along `flow`, over a copy of `base`. Cells outside the frame repeat its border. */
export function* warpTiles(frame: Plane, tiles: Tile[], flow: Flow, base?: Plane): SlicedTask<AlignedFrame> {
  const aligned = { ...createPlane(frame.width, frame.height), ...flow, source: frame };
  if (base) aligned.data.set(base.data);
  const rows = new Int32Array(
    Math.max(0, ...tiles.map(({ left, top, right, bottom }) => (right - left) * (bottom - top + 3))),
  );
  for (const tile of tiles) {
    const offset = flow.offsets[tile.index]!;
    filterRows(frame, tile, offset, rows);
    filterColumns(rows, tile, offset.y, aligned);
    yield;
  }
  return aligned;
}

/** Resamples only `tiles`, each with a margin for gradients and small displacements. */
export const warpSparseTiles = (frame: Plane, tiles: Tile[], flow: Flow): SlicedTask<AlignedFrame> =>
  warpTiles(
    frame,
    tiles.map((tile) => ({ ...tile, ...expandBounds(tile, 2, frame) })),
    flow,
  );

/** Returns the part of `bounds` that both the reference and `frame` show, given the offset of `tile`. */
export const clipToView = (bounds: Bounds, tile: Tile, { offsets, width, height }: AlignedFrame): Bounds => {
  const marginX = 2 + (Math.abs(offsets[tile.index]!.x) | 0);
  const marginY = 2 + (Math.abs(offsets[tile.index]!.y) | 0);
  const left = Math.max(bounds.left, marginX);
  const top = Math.max(bounds.top, marginY);
  const right = Math.max(left, Math.min(bounds.right, width - marginX));
  return { left, top, right, bottom: Math.max(top, Math.min(bounds.bottom, height - marginY)) };
};
