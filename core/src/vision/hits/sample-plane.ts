import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import { packImage, type PixelPoint, type RgbaImage } from "../image";
import { createPlane, GOLDEN_RATIO, GRAY_LEVEL, type Plane } from "./plane";

/** The source position of a plane's first cell, the cell's side in pixels, and the plane's size in cells. */
export type Sampling = PixelPoint & {
  cellSizePx: number;
  /** The diagonal offset of a second square that each cell averages, so that a thin line cannot snap to a cell. */
  overlapPx: number;
  width: number;
  height: number;
};

const MAX_SPARSE_PIXELS = 700_000;

/** Returns the offsets of the pixels that a cell averages. Every row and every column has equally many. */
const listTaps = ({ cellSizePx, overlapPx, width, height }: Sampling, imageWidth: number): number[] => {
  const tapsPerRow = clampValue(Math.round(MAX_SPARSE_PIXELS / (2 * width * height * cellSizePx)), 1, cellSizePx);
  const getPhase = (column: number) => (column * GOLDEN_RATIO + 0.5) % 1;
  const columns = Array.from({ length: cellSizePx }, (_, column) => column).sort(
    (first, second) => getPhase(first) - getPhase(second),
  );
  return columns.flatMap((firstColumn, row) =>
    Array.from({ length: tapsPerRow }, (_, index) => {
      const column = ((firstColumn + (index * cellSizePx) / tapsPerRow) % cellSizePx) | 0;
      // The second square is transposed, so that no slanted line passes between the taps of both.
      return [row * imageWidth + column, (column + overlapPx) * imageWidth + row + overlapPx];
    }).flat(),
  );
};

/** Adds red, green and blue at `taps` to `sums`. Four taps share a loop, whose overhead dominates without a JIT. */
const sumRow = (pixels: Int32Array, rowStart: number, taps: number[], cellSizePx: number, sums: Int32Array): void => {
  const cellCount = sums.length;
  let tapIndex = 0;
  for (; tapIndex + 4 <= taps.length; tapIndex += 4) {
    const tap = taps[tapIndex]!;
    const offset2 = taps[tapIndex + 1]! - tap;
    const offset3 = taps[tapIndex + 2]! - tap;
    const offset4 = taps[tapIndex + 3]! - tap;
    for (let cell = 0, index = rowStart + tap; cell < cellCount; cell++, index += cellSizePx) {
      const first = pixels[index]!;
      const second = pixels[index + offset2]!;
      const third = pixels[index + offset3]!;
      const fourth = pixels[index + offset4]!;
      const redBlue = (first & 0xff00ff) + (second & 0xff00ff) + (third & 0xff00ff) + (fourth & 0xff00ff);
      const green = (first & 0xff00) + (second & 0xff00) + (third & 0xff00) + (fourth & 0xff00);
      sums[cell]! += (redBlue & 0xffff) + (redBlue >> 16) + (green >> 8);
    }
  }
  for (const tap of taps.slice(tapIndex)) {
    for (let cell = 0, index = rowStart + tap; cell < cellCount; cell++, index += cellSizePx) {
      const pixel = pixels[index]!;
      sums[cell]! += (pixel & 0xff) + ((pixel >> 8) & 0xff) + ((pixel >> 16) & 0xff);
    }
  }
};

export function* samplePlane(image: RgbaImage, sampling: Sampling): SlicedTask<Plane> {
  const { x, y, cellSizePx, width, height } = sampling;
  const { pixels } = packImage(image);
  const taps = listTaps(sampling, image.width);
  const scale = ((GRAY_LEVEL << 16) / (3 * taps.length)) | 0;
  const sums = new Int32Array(width);
  const plane = createPlane(width, height);
  const { data } = plane;
  for (let row = 0, cell = 0; row < height; row++) {
    sumRow(pixels, (y + row * cellSizePx) * image.width + x, taps, cellSizePx, sums.fill(0));
    for (let column = 0; column < width; column++) data[cell++] = (sums[column]! * scale) >> 16;
    yield;
  }
  return plane;
}
