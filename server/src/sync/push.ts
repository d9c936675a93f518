import { MAX_JSON_BODY_BYTES } from "@cloverleaf/core/schema";
import { ApiError, createUnauthorizedError } from "../api-error";
import { updateMediaRetention } from "../media/media-retention";
import type { DataStore, PushContext, StoredRow, UserTransaction, WriteMarker } from "../store/server-store";
import type { CheckedChange } from "./change-validation";
import { formatRowKey, resolveBatch, type BatchResolution, type ChangeOutcome } from "./conflict-resolution";
import { assertCursorKnown, createEndCursor, createNextMarker, type Cursor } from "./cursor";

/** Approximate size of a receipt and its index entry. */
const RECEIPT_BYTE_COUNT = 100;

export type Push = { cursor: Cursor; changes: readonly CheckedChange[]; confirmsOverwrites?: boolean };
export type PushOutcome = { cursor: Cursor; pullCursor?: Cursor; outcomes: ChangeOutcome[] };

const measureGrowthBytes = ({ replacements, newReceipts }: BatchResolution): number => {
  let byteCount = newReceipts.length * RECEIPT_BYTE_COUNT;
  for (const { losingChangeJson } of newReceipts) byteCount += Buffer.byteLength(losingChangeJson ?? "");
  for (const { row, previousRow } of replacements) {
    byteCount += Buffer.byteLength(row.changeJson) - Buffer.byteLength(previousRow?.changeJson ?? "");
  }
  return byteCount;
};

/** Returns every change of each stored row whose last change is a deletion; omitting one would cause a conflict. */
const selectDeletions = (changes: readonly CheckedChange[], storedRows: readonly StoredRow[]): CheckedChange[] => {
  const validChanges = changes.filter((change) => change.isValid);
  const lastRows = new Map(validChanges.map(({ row }) => [formatRowKey(row), row]));
  const deletedKeys = new Set(storedRows.map(formatRowKey).filter((key) => lastRows.get(key)?.isDeleted));
  return validChanges.filter(({ row }) => deletedKeys.has(formatRowKey(row)));
};

/**
 * True when `resolution` defeats a version that was stored after the latest write that `cursor` has seen. The request
 * may then be a delayed copy from before a restore, whose response, and with it the conflict, no device would read.
 */
const overwritesUnseenRow = ({ newReceipts }: BatchResolution, { rows }: PushContext, { marker }: Cursor): boolean => {
  const losingJsons = new Set(newReceipts.map(({ losingChangeJson }) => losingChangeJson));
  return rows.some(({ sequence, changeJson }) => sequence > marker.number && losingJsons.has(changeJson));
};

const saveResolution = async (
  transaction: UserTransaction,
  { latestMarker, rowByteCount }: PushContext,
  resolution: BatchResolution,
): Promise<WriteMarker> => {
  const { replacements, newReceipts } = resolution;
  if (newReceipts.length === 0) return latestMarker;
  const marker = createNextMarker(latestMarker, replacements.length);
  await transaction.saveWrite({
    baseNumber: latestMarker.number,
    marker,
    rows: replacements.map(({ row }, index) => ({ ...row, sequence: latestMarker.number + index + 1 })),
    receipts: newReceipts,
    rowByteCount: rowByteCount + measureGrowthBytes(resolution),
  });
  const mediaIds = replacements.flatMap(({ row, previousRow }) => [row.mediaId, previousRow?.mediaId]);
  await updateMediaRetention(transaction, [...new Set(mediaIds.filter((mediaId) => mediaId != null))]);
  return marker;
};

const applyPush = async (
  transaction: UserTransaction,
  { cursor, changes, confirmsOverwrites }: Push,
  maxStorageBytes: number,
): Promise<PushOutcome & { isComplete: boolean }> => {
  const rowKeys = changes.flatMap((change) => (change.isValid ? change.row : (change.rowKey ?? [])));
  const context = await transaction.readPushContext({
    marker: cursor.marker,
    rowKeys: [...new Map(rowKeys.map((rowKey) => [formatRowKey(rowKey), rowKey])).values()],
    changeIds: [...new Set(changes.flatMap((change) => (change.isValid ? change.changeId : [])))],
    maxByteCount: MAX_JSON_BODY_BYTES,
  });
  assertCursorKnown(cursor, context.hasMarker);
  if (context.isTooLarge) throw new ApiError("payload_too_large", "The stored rows are too large. Send fewer changes.");
  const requested = resolveBatch(changes, context);
  if (confirmsOverwrites && overwritesUnseenRow(requested, context, cursor))
    return { cursor: { ...cursor, marker: context.latestMarker }, outcomes: [], isComplete: true };
  const growthBytes = measureGrowthBytes(requested);
  const isOverQuota = growthBytes > 0 && context.rowByteCount + growthBytes > maxStorageBytes;
  const accepted = isOverQuota ? resolveBatch(selectDeletions(changes, context.rows), context) : requested;
  const marker = await saveResolution(transaction, context, accepted);
  return {
    cursor: { position: cursor.position, marker },
    pullCursor: cursor.position === context.latestMarker.number ? createEndCursor(marker) : undefined,
    outcomes: requested.outcomes,
    isComplete: accepted.newReceipts.length === requested.newReceipts.length,
  };
};

/**
 * Applies `push` atomically. Over `maxStorageBytes` only the deletions are applied, and any other new change raises
 * `quota_exceeded`, so that the client keeps the batch and repeats it later.
 */
export const pushChanges = async (
  store: DataStore,
  userId: string,
  push: Push,
  maxStorageBytes: number,
): Promise<PushOutcome> => {
  const hasMediaRows = push.changes.some((change) => change.isValid && change.row.mediaId !== null);
  const hints = { isSingleWrite: !hasMediaRows };
  const result = await store.runTransaction(
    userId,
    (transaction) => applyPush(transaction, push, maxStorageBytes),
    hints,
  );
  if (!result) throw createUnauthorizedError();
  if (!result.isComplete) {
    throw new ApiError("quota_exceeded", "Your storage for records is full. Ask the server's owner for more.");
  }
  return result;
};
