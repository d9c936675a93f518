import type { PackedImage } from "../image";

/**
 * A cell covers 2 × 2 pixels. Its channels are their four luma values in scan order, red minus green, blue minus green,
 * edge strength and roughness.
 */
export const CELL_CHANNEL_COUNT = 8;
const COLOR_CHANNEL_COUNT = 6;

/** The mean magnitude of an encoded patch, which a network reads as 1. */
export const PATCH_UNIT = 20;

/** Added to a patch's deviation so that the noise of a blank area is not amplified to full contrast. */
const NOISE_FLOOR = 32;

const TEXTURE_LEVEL_COUNT = 1024;

const tabulateLogarithm = (scale: number, knee: number, offset: number): Int16Array =>
  new Int16Array(TEXTURE_LEVEL_COUNT).map((_, level) => Math.min(127, scale * Math.log(1 + level / knee) - offset));

const EDGE_LEVELS = tabulateLogarithm(30, 20, 45);
const ROUGHNESS_LEVELS = tabulateLogarithm(35, 8, 35);

/** Returns eight times the luma of a packed pixel. */
export const computeLuma = (pixel: number): number =>
  (pixel & 255) * 2 + ((pixel >> 8) & 255) * 5 + ((pixel >> 16) & 255);

/** Centres and scales the colour channels of `patch`, given their `means`. Returns the gain in 16.16 fixed point. */
const normalizeColors = (patch: Int16Array, means: readonly number[]): number => {
  const { length } = patch;
  let deviationSum = 0;
  for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
    for (let index = channel, mean = means[channel]! | 0; index < length; index += CELL_CHANNEL_COUNT) {
      const value = (patch[index]! -= mean);
      deviationSum += value < 0 ? -value : value;
    }
  }
  const meanDeviation = (deviationSum * CELL_CHANNEL_COUNT) / (length * COLOR_CHANNEL_COUNT);
  const gain = ((PATCH_UNIT << 16) / (meanDeviation + NOISE_FLOOR)) | 0;
  for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
    for (let index = channel; index < length; index += CELL_CHANNEL_COUNT) {
      const value = (patch[index]! * gain + 0x8000) >> 16;
      patch[index] = value > 127 ? 127 : value < -127 ? -127 : value;
    }
  }
  return gain;
};

/**
 * Edge strength is a pixel's variation in its roughest direction, and roughness that in its smoothest. Print has a
 * smooth direction nearly everywhere, along its strokes; torn paper has none.
 */
const encodeTexture = (patch: Int16Array, lumas: readonly number[], cellCount: number, gain: number): void => {
  const size = 2 * cellCount;
  for (let y = 1; y < size - 1; y++) {
    for (let x = 1, index = y * size + 1; x < size - 1; x++, index++) {
      const luma = lumas[index]!;
      let minVariation = 0xffff;
      let maxVariation = 0;
      for (let offset = 1; offset <= size + 1; offset = offset === 1 ? size - 1 : offset + 1) {
        const before = lumas[index - offset]! - luma;
        const after = lumas[index + offset]! - luma;
        const variation = (before < 0 ? -before : before) + (after < 0 ? -after : after);
        if (variation < minVariation) minVariation = variation;
        if (variation > maxVariation) maxVariation = variation;
      }
      const target = ((y >> 1) * cellCount + (x >> 1)) * CELL_CHANNEL_COUNT + COLOR_CHANNEL_COUNT;
      patch[target]! += maxVariation;
      patch[target + 1]! += minVariation;
    }
  }
  const maxLevel = TEXTURE_LEVEL_COUNT - 1;
  for (let index = COLOR_CHANNEL_COUNT, { length } = patch; index < length; index += CELL_CHANNEL_COUNT) {
    const edge = (patch[index]! * gain) >> 16;
    const roughness = (patch[index + 1]! * gain) >> 16;
    patch[index] = EDGE_LEVELS[edge < maxLevel ? edge : maxLevel]!;
    patch[index + 1] = ROUGHNESS_LEVELS[roughness < maxLevel ? roughness : maxLevel]!;
  }
};

/** Encodes the square of `cellCount` cells a side at (`left`, `top`) as values from -127 to 127, whatever its exposure. */
export const encodePatch = (
  { pixels, width }: PackedImage,
  left: number,
  top: number,
  cellCount: number,
): Int16Array => {
  const size = 2 * cellCount;
  const area = cellCount * cellCount;
  const patch = new Int16Array(area * CELL_CHANNEL_COUNT);
  const lumas = new Array<number>(size * size).fill(0);
  let lumaSum = 0;
  let redSum = 0;
  let blueSum = 0;
  for (let y = 0, index = 0; y < size; y += 2) {
    for (let x = 0; x < size; x += 2, index += CELL_CHANNEL_COUNT) {
      const source = (top + y) * width + left + x;
      const target = y * size + x;
      const upperLeft = pixels[source]!;
      const upperRight = pixels[source + 1]!;
      const lowerLeft = pixels[source + width]!;
      const lowerRight = pixels[source + width + 1]!;
      lumaSum += patch[index] = lumas[target] = computeLuma(upperLeft);
      lumaSum += patch[index + 1] = lumas[target + 1] = computeLuma(upperRight);
      lumaSum += patch[index + 2] = lumas[target + size] = computeLuma(lowerLeft);
      lumaSum += patch[index + 3] = lumas[target + size + 1] = computeLuma(lowerRight);
      const redBlue =
        (upperLeft & 0xff00ff) + (upperRight & 0xff00ff) + (lowerLeft & 0xff00ff) + (lowerRight & 0xff00ff);
      const green = ((upperLeft & 0xff00) + (upperRight & 0xff00) + (lowerLeft & 0xff00) + (lowerRight & 0xff00)) >> 8;
      redSum += patch[index + 4] = (redBlue & 0xffff) - green;
      blueSum += patch[index + 5] = (redBlue >> 16) - green;
    }
  }
  const meanLuma = lumaSum / (4 * area);
  const gain = normalizeColors(patch, [meanLuma, meanLuma, meanLuma, meanLuma, redSum / area, blueSum / area]);
  encodeTexture(patch, lumas, cellCount, gain);
  return patch;
};
