import type { PackedImage } from "../image";

/** A grid of output pixels, each `pitch` source pixels wide, whose top-left corner is at (`left`, `top`). */
type SamplingGrid = { left: number; top: number; pitch: number; width: number; height: number };

/** Returns three source indices for each of `count` output pixels, clamped to the source's `length`. */
const computeTaps = (start: number, pitch: number, count: number, length: number): Int32Array => {
  const taps = new Int32Array(count * 3);
  const spacing = Math.max(1, pitch) / 3;
  for (let index = 0, tapIndex = 0; index < count; index++) {
    let position = start + (index + 0.5) * pitch - spacing;
    for (const end = tapIndex + 3; tapIndex < end; tapIndex++, position += spacing) {
      taps[tapIndex] = position < 0 ? 0 : position < length ? position : length - 1;
    }
  }
  return taps;
};

/** Averages 3 × 3 taps for each pixel of `grid`, so the cost does not depend on the size of `source`. */
export const resampleGrid = (source: PackedImage, { left, top, pitch, width, height }: SamplingGrid): PackedImage => {
  const { pixels: sourcePixels, width: sourceWidth } = source;
  const columns = computeTaps(left, pitch, width, sourceWidth);
  const rows = computeTaps(top, pitch, height, source.height);
  const pixels = new Int32Array(width * height);
  for (let rowTap = 0, index = 0; rowTap < rows.length; rowTap += 3) {
    const upper = rows[rowTap]! * sourceWidth;
    const middle = rows[rowTap + 1]! * sourceWidth;
    const lower = rows[rowTap + 2]! * sourceWidth;
    for (let columnTap = 0, tapCount = width * 3; columnTap < tapCount; index++) {
      let redBlue = 0x40004;
      let green = 0x400;
      for (const end = columnTap + 3; columnTap < end; columnTap++) {
        const column = columns[columnTap]!;
        const first = sourcePixels[upper + column]!;
        const second = sourcePixels[middle + column]!;
        const third = sourcePixels[lower + column]!;
        redBlue += (first & 0xff00ff) + (second & 0xff00ff) + (third & 0xff00ff);
        green += (first & 0xff00) + (second & 0xff00) + (third & 0xff00);
      }
      // 7282 / 65536 is 1 / 9 in integer arithmetic.
      pixels[index] =
        (((redBlue & 0xffff) * 7282) >> 16) |
        ((((green >> 8) * 7282) >> 8) & 0xff00) |
        (((redBlue >> 16) * 7282) & 0xff0000);
    }
  }
  return { pixels, width, height };
};
