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
): number => {
  const pairs = detections
    .flatMap((detection, detectionIndex) =>
      labels.map((label, labelIndex) => ({
        detectionIndex,
        labelIndex,
        distancePx: Math.hypot(detection.x - label.x, detection.y - label.y),
      })),
    )
    .filter((pair) => pair.distancePx <= Math.max(3, holeDiameterPx / 2))
    .sort((first, second) => first.distancePx - second.distancePx);
  const matchedDetections = new Set<number>();
  const matchedLabels = new Set<number>();
  for (const { detectionIndex, labelIndex } of pairs) {
    if (matchedDetections.has(detectionIndex) || matchedLabels.has(labelIndex)) continue;
    matchedDetections.add(detectionIndex);
    matchedLabels.add(labelIndex);
  }
  return matchedLabels.size;
};
