import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { PHOTO_LIMITS, type ImageSize, type JpegPhoto, type PhotoResult } from "../services/platform";

/** Access to the files that the camera, the picker and the encoder leave in the cache. */
export type TemporaryFiles = { readFile(uri: string): Promise<Uint8Array>; deleteFile(uri: string): void };

export type SourceImage = ImageSize & { uri: string; fileSize?: number };

const JPEG_QUALITY = 0.85;

/** Returns the upright, downscaled image, or null when `uri` cannot be decoded. */
const renderImage = async (uri: string, maxEdgePx: number): Promise<ImageRef | null> => {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Only the decoded size is reliable: a picker may report the size before the EXIF rotation.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxEdgePx) return original;
    original.release();
    return await context.resize({ [width >= height ? "width" : "height"]: maxEdgePx }).renderAsync();
  } catch {
    return null;
  } finally {
    context.release();
  }
};

/** Returns a JPEG of at most `maxEdgePx` on its longer edge, or null when `sourceUri` cannot be decoded. */
export const encodeJpeg = async (
  sourceUri: string,
  maxEdgePx: number,
  temporaryFiles: TemporaryFiles,
): Promise<JpegPhoto | null> => {
  const image = await renderImage(sourceUri, maxEdgePx);
  if (!image) return null;
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const bytes = await temporaryFiles.readFile(uri).finally(() => temporaryFiles.deleteFile(uri));
  return { bytes, width, height };
};

/** Re-encodes `source` from its pixels, which drops all metadata, and deletes it, since it may hold coordinates. */
export const normalizePhoto = async (source: SourceImage, temporaryFiles: TemporaryFiles): Promise<PhotoResult> => {
  try {
    const { maxSourceBytes, maxSourcePixels, maxEdgePx } = PHOTO_LIMITS;
    if ((source.fileSize ?? 0) > maxSourceBytes || source.width * source.height > maxSourcePixels) {
      return { kind: "too-large" };
    }
    const photo = await encodeJpeg(source.uri, maxEdgePx, temporaryFiles);
    return photo ? { kind: "ok", photo } : { kind: "not-an-image" };
  } finally {
    temporaryFiles.deleteFile(source.uri);
  }
};
