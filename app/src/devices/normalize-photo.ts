import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { PHOTO_LIMITS, type ImageSize, type PhotoResult } from "../services/platform";

/** Access to the files that the camera, the picker and the encoder leave in the cache. */
export type TemporaryFiles = { readFile(uri: string): Promise<Uint8Array>; deleteFile(uri: string): void };

export type SourceImage = ImageSize & { uri: string; fileSize?: number };

const JPEG_QUALITY = 0.85;

/** Returns the upright, downscaled image, or null when `uri` cannot be decoded. */
const renderImage = async (uri: string): Promise<ImageRef | null> => {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Only the decoded size is reliable: a picker may report the size before the EXIF rotation.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= PHOTO_LIMITS.maxEdgePx) return original;
    original.release();
    return await context.resize({ [width >= height ? "width" : "height"]: PHOTO_LIMITS.maxEdgePx }).renderAsync();
  } catch {
    return null;
  } finally {
    context.release();
  }
};

/** Re-encodes `source` from its pixels, which drops all metadata, and deletes it, since it may hold coordinates. */
export const normalizePhoto = async (source: SourceImage, temporaryFiles: TemporaryFiles): Promise<PhotoResult> => {
  try {
    const { maxSourceBytes, maxSourcePixels } = PHOTO_LIMITS;
    if ((source.fileSize ?? 0) > maxSourceBytes || source.width * source.height > maxSourcePixels) {
      return { kind: "too-large" };
    }
    const image = await renderImage(source.uri);
    if (!image) return { kind: "not-an-image" };
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    const bytes = await temporaryFiles.readFile(uri).finally(() => temporaryFiles.deleteFile(uri));
    return { kind: "ok", photo: { bytes, width, height } };
  } finally {
    temporaryFiles.deleteFile(source.uri);
  }
};
