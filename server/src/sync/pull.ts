import { createUnauthorizedError } from "../api-error";
import { BYTES_PER_MEBIBYTE } from "../config";
import type { DataStore } from "../store/server-store";
import { assertCursorKnown, type Cursor } from "./cursor";

/** Small enough for a slow connection to deliver a page within the client's timeout. */
const PAGE_LIMITS = { maxRowCount: 2_000, maxByteCount: BYTES_PER_MEBIBYTE };

export type PullOutcome = { cursor: Cursor; changeJsons: readonly string[]; remainingRowCount: number };

export const pullChanges = async (store: DataStore, userId: string, cursor: Cursor): Promise<PullOutcome> => {
  const page = await store.readPage(userId, { ...cursor, ...PAGE_LIMITS });
  if (!page) throw createUnauthorizedError();
  assertCursorKnown(cursor, page.hasMarker);
  const { position, latestMarker, changeJsons, lastSequence } = page;
  return {
    cursor: { position, marker: latestMarker },
    changeJsons,
    remainingRowCount: Math.max(0, lastSequence - position),
  };
};
