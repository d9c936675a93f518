import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import type { PackedImage } from "./packed-image";

export type BlobProposal = PixelPoint & { contrast: number };

/** Returns the summed-area table of the luma of `image`, (width + 1) wide. Luma runs from 0 to 255. */
function* integrateLuma({ pixels, width, height }: PackedImage): SlicedTask<Int32Array> {
  const stride = width + 1;
  const sums = new Int32Array(stride * (height + 1));
  for (let y = 0, index = 0; y < height; y++) {
    for (let sumIndex = (y + 1) * stride + 1, end = index + width, rowSum = 0; index < end; index++, sumIndex++) {
      const pixel = pixels[index]!;
      rowSum += ((pixel & 255) * 2 + ((pixel >> 8) & 255) * 5 + ((pixel >> 16) & 255)) >> 3;
      sums[sumIndex] = sums[sumIndex - stride]! + rowSum;
    }
    yield;
  }
  return sums;
}

/** Finds the pixel corners where a 4 × 4 box differs most from the 8 × 8 box around it, darker or lighter. */
export function* proposeBlobs(image: PackedImage): SlicedTask<BlobProposal[]> {
  const sums = yield* integrateLuma(image);
  const stride = image.width + 1;
  const sumBox = (index: number): number =>
    sums[index + 2 * stride + 2]! -
    sums[index + 2 * stride - 2]! -
    sums[index - 2 * stride + 2]! +
    sums[index - 2 * stride - 2]!;
  const ring = [5, -5, 5 * stride, -5 * stride, 4 * stride + 4, 4 * stride - 4, 4 - 4 * stride, -4 - 4 * stride];
  const proposals: BlobProposal[] = [];
  for (let y = 7; y <= image.height - 7; y++) {
    for (let x = 7; x <= image.width - 7; x++) {
      const index = y * stride + x;
      const centre = sumBox(index);
      const sign = Math.sign(sumBox(index + 5) - centre);
      let contrast = Infinity;
      for (let ringIndex = 0; ringIndex < ring.length && contrast > 0.12; ringIndex++) {
        contrast = Math.min(contrast, (sign * (sumBox(index + ring[ringIndex]!) - centre)) / (centre + 800));
      }
      if (contrast > 0.12) proposals.push({ x, y, contrast });
    }
    yield y / image.height;
  }
  return proposals;
}
