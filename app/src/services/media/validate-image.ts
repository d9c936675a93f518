import { idSchema, MAX_MEDIA_BYTES } from "@cloverleaf/core/schema";
import { hasJpegSignature } from "../api";
import { MediaError } from "./media-service";

/** A `fileRef` becomes a file name, and an imported archive can supply any text. */
export const isValidFileRef = (fileRef: string): boolean => idSchema.safeParse(fileRef).success;

/** Throws a `MediaError` for a file that the server would refuse. */
export const validateImage = (jpegBytes: Uint8Array, fileRef: string): void => {
  if (jpegBytes.length > MAX_MEDIA_BYTES) {
    throw new MediaError(`This photo is larger than ${MAX_MEDIA_BYTES / 2 ** 20} MB.`);
  }
  if (!hasJpegSignature(jpegBytes)) throw new MediaError("This file is not a JPEG photo.");
  if (!isValidFileRef(fileRef)) throw new MediaError("This photo’s file name is not one that Cloverleaf made.");
};
