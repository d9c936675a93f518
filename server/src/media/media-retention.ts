import { MAX_MEDIA_HOLD_MS } from "@cloverleaf/core/schema";
import type { Logger } from "pino";
import { summarizeError } from "../error-summary";
import type { DataStore, UserTransaction } from "../store/server-store";

/**
 * A deletion, its undo and the repeated upload can arrive in any order, so a released file is only hidden at first.
 * A row that is restored within this period gets the file back.
 */
export const MEDIA_GRACE_PERIOD_MS = 24 * 60 * 60 * 1000;
const PURGE_INTERVAL_MS = 10 * 60 * 1000;

/** Releases each of `mediaIds` that no live row references, and retains the others. */
export const updateMediaRetention = async (
  transaction: UserTransaction,
  mediaIds: readonly string[],
): Promise<void> => {
  if (mediaIds.length === 0) return;
  const references = await transaction.findMediaReferences(mediaIds);
  const retainedIds = mediaIds.filter((mediaId) => references.get(mediaId));
  const releasedIds = mediaIds.filter((mediaId) => !references.get(mediaId));
  if (retainedIds.length > 0) await transaction.setMediaReleasedAt(retainedIds, null);
  if (releasedIds.length > 0) await transaction.setMediaReleasedAt(releasedIds, new Date());
};

export const purgeExpiredMedia = (store: DataStore): Promise<void> =>
  store.purgeMedia(new Date(Date.now() - MEDIA_GRACE_PERIOD_MS), new Date(Date.now() - MAX_MEDIA_HOLD_MS));

/** Purges now and periodically. Returns a function that stops the timer. */
export const startMediaPurge = (store: DataStore, logger: Logger): (() => void) => {
  const runPurge = (): void => {
    purgeExpiredMedia(store).catch((error: unknown) =>
      logger.error({ error: summarizeError(error) }, "media purge failed"),
    );
  };
  runPurge();
  const timer = setInterval(runPurge, PURGE_INTERVAL_MS);
  return () => clearInterval(timer);
};
