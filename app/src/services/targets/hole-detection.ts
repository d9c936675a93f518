import { selectInLasso, type PhotoGeometry } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import {
  detectHoles,
  MIN_HOLE_DIAMETER_PX,
  PREFERRED_HOLE_DIAMETER_PX,
  type HoleDetectionOptions,
} from "@cloverleaf/core/vision";
import type { PhotoService } from "../platform";

/** A larger hole, as a fraction of the image's shorter side, means a wrong scale. */
const MAX_HOLE_FRACTION = 0.3;

export type DetectionFailure = "holes-too-small" | "holes-too-large" | "photo-unreadable";
type DetectionResult = { points: ImagePoint[]; failure: null } | { points: null; failure: DetectionFailure };

/**
 * Detects holes in a copy of the photo that is downscaled natively. `holeDiameterPx` is in pixels of the whole photo.
 * With four corners, holes outside the sheet are dropped, since a backer is full of old ones.
 */
export const detectPhotoHoles = async (
  photos: Pick<PhotoService, "decodeJpeg">,
  { widthPx, heightPx, sheet }: PhotoGeometry,
  jpegBytes: Uint8Array | null,
  options: HoleDetectionOptions,
): Promise<DetectionResult> => {
  if (options.holeDiameterPx < MIN_HOLE_DIAMETER_PX) return { points: null, failure: "holes-too-small" };
  if (options.holeDiameterPx > MAX_HOLE_FRACTION * Math.min(widthPx, heightPx)) {
    return { points: null, failure: "holes-too-large" };
  }
  const holeDiameterPx = Math.min(options.holeDiameterPx, PREFERRED_HOLE_DIAMETER_PX);
  const factor = holeDiameterPx / options.holeDiameterPx;
  const size = { width: widthPx * factor, height: heightPx * factor };
  const image = jpegBytes && (await photos.decodeJpeg(jpegBytes, { size }));
  if (!image) return { points: null, failure: "photo-unreadable" };
  const holes = await detectHoles(image, { ...options, holeDiameterPx });
  const points = holes.map(({ x, y }) => ({ x: x / image.width, y: y / image.height }));
  return { points: sheet ? selectInLasso(points, sheet.corners) : points, failure: null };
};
