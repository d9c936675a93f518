import type { SlicedTask } from "../../scheduling";
import type { PackedImage, PixelPoint } from "../image";
import { computeLuma } from "./patch-encoding";
import { resampleGrid } from "./resample-grid";

/** A possible hole. `x` and `y` are in hole diameters from the top-left corner of the photo. */
export type Candidate = PixelPoint & { score: number };

/** The width of a hole in the overview, the only image that is scanned pixel by pixel. */
export const OVERVIEW_DIAMETER_PX = 5;

/** The overview repeats the photo's edge by this much, so that filters and patches need no bounds checks. */
export const OVERVIEW_MARGIN_PX = 5;

/** A blob must differ from its surround by this many luma levels plus this fraction of the surround. */
const MIN_CONTRAST = { absolute: 1.5, relative: 0.02 };

const BAND_PIXEL_COUNT = 2048;

export function* createOverview(photo: PackedImage, holeDiameterPx: number): SlicedTask<PackedImage> {
  const pitch = holeDiameterPx / OVERVIEW_DIAMETER_PX;
  const width = Math.floor(photo.width / pitch) + 2 * OVERVIEW_MARGIN_PX;
  const height = Math.floor(photo.height / pitch) + 2 * OVERVIEW_MARGIN_PX;
  const pixels = new Int32Array(width * height);
  const bandHeight = Math.max(4, Math.floor(BAND_PIXEL_COUNT / width));
  for (let row = 0; row < height; row += bandHeight) {
    const origin = { left: -OVERVIEW_MARGIN_PX * pitch, top: (row - OVERVIEW_MARGIN_PX) * pitch };
    const band = resampleGrid(photo, { ...origin, pitch, width, height: Math.min(bandHeight, height - row) });
    pixels.set(band.pixels, row * width);
    yield row / height;
  }
  return { pixels, width, height };
}

/** Returns the summed-area table of the luma of an image. Sums wrap at 32 bits, which leaves their differences exact. */
function* integrateLuma({ pixels, width, height }: PackedImage): SlicedTask<Int32Array> {
  const sums = new Int32Array(width * height);
  for (let row = 1; row < height; row++) {
    for (let index = row * width + 1, end = (row + 1) * width, rowSum = 0; index < end; index++) {
      rowSum += computeLuma(pixels[index - width - 1]!);
      sums[index] = sums[index - width]! + rowSum;
    }
    yield (0.25 * row) / height;
  }
  return sums;
}

/** Finds the pixel corners where a 2 × 2 box differs most from the 6 × 6 box around it, whether darker or lighter. */
export function* proposeBlobs(overview: PackedImage): SlicedTask<Candidate[]> {
  const { width, height } = overview;
  const sums = yield* integrateLuma(overview);
  const responses = new Int32Array(width * height);
  const [innerMain, innerAnti, outerMain, outerAnti] = [width + 1, width - 1, 3 * width + 3, 3 * width - 3];
  const minResponse = Math.round(36 * 8 * MIN_CONTRAST.absolute);
  const relativeDivisor = Math.round(1 / MIN_CONTRAST.relative);
  const candidates: Candidate[] = [];
  let previousRowIndices: number[] = [];
  for (let row = OVERVIEW_MARGIN_PX; row <= height - OVERVIEW_MARGIN_PX + 1; row++) {
    const rowIndices: number[] = [];
    for (
      let index = row * width + OVERVIEW_MARGIN_PX, last = (row + 1) * width - OVERVIEW_MARGIN_PX;
      index <= last;
      index++
    ) {
      const inner =
        sums[index + innerMain]! - sums[index + innerAnti]! - sums[index - innerAnti]! + sums[index - innerMain]!;
      const outer =
        (sums[index + outerMain]! - sums[index + outerAnti]! - sums[index - outerAnti]! + sums[index - outerMain]!) | 0;
      const response = (9 * inner - outer) | 0;
      if (((response < 0 ? -response : response) - minResponse) * relativeDivisor < outer) continue;
      responses[index] = response;
      rowIndices.push(index);
    }
    for (const index of previousRowIndices) {
      if (!isExtremum(responses, index, width)) continue;
      const x = ((index % width) - OVERVIEW_MARGIN_PX) / OVERVIEW_DIAMETER_PX;
      candidates.push({
        x,
        y: (row - 1 - OVERVIEW_MARGIN_PX) / OVERVIEW_DIAMETER_PX,
        score: Math.abs(responses[index]!),
      });
    }
    previousRowIndices = rowIndices;
    yield 0.25 + (0.75 * row) / height;
  }
  return candidates;
}

/** A tie goes to the first pixel in scan order, so a plateau has one extremum. */
const isExtremum = (responses: Int32Array, index: number, width: number): boolean => {
  const response = responses[index]!;
  for (let offset = 1; offset <= width + 1; offset = offset === 1 ? width - 1 : offset + 1) {
    const before = responses[index - offset]!;
    const after = responses[index + offset]!;
    if (response > 0 ? before >= response || after > response : before <= response || after < response) return false;
  }
  return true;
};
