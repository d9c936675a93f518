import { createUnauthorizedError } from "../api-error";
import { BYTES_PER_MEBIBYTE } from "../config";
import type { DataStore, SessionUser } from "../store/server-store";
import { assertCursorKnown, createEndCursor, isEndCursor, type Cursor } from "./cursor";

/** Small enough for a slow connection to deliver a page within the client's timeout. */
const PAGE_LIMITS = { maxRowCount: 2_000, maxByteCount: BYTES_PER_MEBIBYTE };

export type PullOutcome = { cursor: Cursor; changeJsons: readonly string[]; remainingRowCount: number };

export const pullChanges = async (store: DataStore, user: SessionUser, cursor: Cursor): Promise<PullOutcome> => {
  // Most pulls find nothing new, which the session lookup has already shown.
  if (isEndCursor(cursor, user.latestMarker)) return { cursor, changeJsons: [], remainingRowCount: 0 };

  const page = await store.readPage(user.id, { ...cursor, ...PAGE_LIMITS });
  if (!page) throw createUnauthorizedError();
  assertCursorKnown(cursor, page.hasMarker);
  const { position, latestMarker, changeJsons, lastSequence } = page;
  const remainingRowCount = Math.max(0, lastSequence - position);
  return {
    cursor: remainingRowCount > 0 ? { position, marker: latestMarker } : createEndCursor(latestMarker),
    changeJsons,
    remainingRowCount,
  };
};
