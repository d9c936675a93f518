import { computeDistance, matchNearestFirst } from "@cloverleaf/core/math";
import type { PixelPoint, RgbaImage } from "@cloverleaf/core/vision";
import sharp from "sharp";

export const decodeImage = async (source: string | Uint8Array): Promise<RgbaImage> => {
  const { data, info } = await sharp(source)
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
};

/** Counts one-to-one matches, nearest first, within max(3 px, half of `holeDiameterPx`). */
export const countMatches = (
  detections: readonly PixelPoint[],
  labels: readonly PixelPoint[],
  holeDiameterPx: number,
): number =>
  matchNearestFirst(detections, labels, (detection, label) => {
    const distancePx = computeDistance(detection, label);
    return distancePx <= Math.max(3, holeDiameterPx / 2) ? distancePx : null;
  }).length;
