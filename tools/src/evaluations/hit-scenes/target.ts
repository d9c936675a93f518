import { clampValue } from "@cloverleaf/core/math";
import type { PixelPoint, RgbaImage } from "@cloverleaf/core/vision";

/** Returns a seeded uniform value from `min` up to `max`. */
export type RandomSource = (min: number, max: number) => number;

export type TargetOptions = { width: number; height: number; holeDiameterPx: number };

export type Target = {
  image: RgbaImage;
  holeDiameterPx: number;
  /** The holes that `image` already shows. */
  holes: PixelPoint[];
  drawHole(image: RgbaImage, center: PixelPoint): RgbaImage;
};

export const selectRandomItem = <Item>(items: readonly Item[], random: RandomSource): Item =>
  items[Math.floor(random(0, items.length))]!;

export const blendLevels = (from: number, to: number, weight: number): number =>
  from + (to - from) * clampValue(weight, 0, 1);

/** Returns a copy of the gray `image` in which `getLevel` sets the pixels within `radiusPx` of `center` on each axis. */
export const mapPixels = (
  image: RgbaImage,
  center: PixelPoint,
  radiusPx: number,
  getLevel: (level: number, offsetX: number, offsetY: number) => number,
): RgbaImage => {
  const data = new Uint8ClampedArray(image.data);
  for (let y = Math.max(0, Math.floor(center.y - radiusPx)); y < Math.min(image.height, center.y + radiusPx); y++) {
    for (let x = Math.max(0, Math.floor(center.x - radiusPx)); x < Math.min(image.width, center.x + radiusPx); x++) {
      const index = 4 * (y * image.width + x);
      data[index] = data[index + 1] = data[index + 2] = getLevel(data[index]!, x + 0.5 - center.x, y + 0.5 - center.y);
    }
  }
  return { ...image, data: new Uint8Array(data.buffer) };
};
