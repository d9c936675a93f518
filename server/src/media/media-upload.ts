import sharp from "sharp";
import { ApiError, createUnauthorizedError } from "../api-error";
import { INITIAL_WRITE_MARKER, type DataStore, type MediaFile, type UserTransaction } from "../store/server-store";
import { createNextMarker } from "../sync/cursor";

/** JPEG, PNG and WebP. Tested first, so that an upload never reaches sharp's other decoders. */
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

const refuseFile = (): never => {
  throw new ApiError("unsupported_media", "The file is not a JPEG, PNG or WebP image.");
};

/** Reads the content type from the image header in `bytes`, or raises `unsupported_media`. */
export const identifyImage = async (bytes: Buffer): Promise<MediaFile> => {
  if (!IMAGE_SIGNATURE.test(bytes.toString("latin1", 0, 12))) refuseFile();
  const { format } = await sharp(bytes).metadata().catch(refuseFile);
  return { contentType: `image/${format}`, bytes };
};

/** An upload counts as a write, so that clients also detect the restore of a backup that lacks only a file. */
const advanceWriteMarker = async (transaction: UserTransaction): Promise<void> => {
  const emptyQuery = { marker: INITIAL_WRITE_MARKER, rowKeys: [], changeIds: [], maxByteCount: 0 };
  const { latestMarker, rowByteCount } = await transaction.readPushContext(emptyQuery);
  const marker = createNextMarker(latestMarker, 0);
  await transaction.saveWrite({ baseNumber: latestMarker.number, marker, rows: [], receipts: [], rowByteCount });
};

/** Stores `file` under `mediaId`. A repeat keeps the first bytes and restarts the grace period of a released file. */
export const saveMedia = async (
  store: DataStore,
  userId: string,
  { mediaId, file }: { mediaId: string; file: MediaFile },
  maxStorageBytes: number,
): Promise<void> => {
  const isStored = await store.runTransaction(userId, async (transaction) => {
    // A file with no row is retained, because an upload can precede its row.
    const hasOnlyTombstones = (await transaction.findMediaReferences([mediaId])).get(mediaId) === false;
    const releasedAt = hasOnlyTombstones ? new Date() : null;
    if ((await transaction.setMediaReleasedAt([mediaId], releasedAt)) > 0) return true;

    // Released files have an allowance of their own, so that a deletion makes room at once and disk use stays bounded.
    const { activeByteCount, releasedByteCount } = await transaction.measureMediaUsage();
    const usedByteCount = activeByteCount + Math.max(0, releasedByteCount - maxStorageBytes);
    if (usedByteCount + file.bytes.length > maxStorageBytes) return false;
    await transaction.insertMedia(mediaId, file, releasedAt);
    await advanceWriteMarker(transaction);
    return true;
  });
  if (isStored === undefined) throw createUnauthorizedError();
  if (!isStored) {
    throw new ApiError(
      "quota_exceeded",
      "Your photo storage is full. Delete photos or ask the server's owner for more.",
    );
  }
};
