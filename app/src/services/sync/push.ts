import { type Change, MAX_PUSH_CHANGE_COUNT, type PushResponse, type PushResult } from "@cloverleaf/core/schema";
import type { ApiFailure } from "../api/api-result";
import { getOriginalChange, validateServerRow } from "../store/row-version";
import { haveSameContent } from "../store/transaction";
import type { NoticeDraft } from "./notice-list";
import { selectNewVersions, type SyncContext } from "./sync-context";

/** Below 2, so that most batches stay under a size that has just failed. */
const BATCH_GROWTH_FACTOR = 1.25;

export const isTooLarge = (failure: ApiFailure): boolean => failure.kind !== "unreachable" && failure.status === 413;

type NoticeDrafter = (result: PushResult, change: Change, context: SyncContext) => NoticeDraft | undefined;

const draftRejectionNotice: NoticeDrafter = ({ status, message }, change) =>
  status === "rejected" ? { id: change.id, kind: "rejected", change, message } : undefined;

const draftConflictNotice: NoticeDrafter = (result, change, { database, notices }) => {
  const { status, currentRow, losingRow = change } = result;
  // A successor carries the losing content, and its own result decides whether that content is lost.
  if (status !== "conflict" || database.queue.hasSuccessor(losingRow.id)) return undefined;
  const isPreserved =
    currentRow &&
    (notices.skipRejectedChanges(currentRow.baseChangeId) === losingRow.id || haveSameContent(currentRow, losingRow));
  return isPreserved ? undefined : { id: losingRow.id, kind: "conflict", change: validateServerRow(losingRow) };
};

/** The queue shrinks last, so that after a crash at any earlier write the batch is sent again. */
const acknowledgeBatch = (
  context: SyncContext,
  batch: readonly Change[],
  { cursor, pullCursor, results }: PushResponse,
): void => {
  const { database, notices, state } = context;
  database.view.applyWrite(batch, () => {
    database.serverRows.saveRows(
      selectNewVersions(
        database,
        results.flatMap(({ currentRow }) => currentRow ?? []),
      ),
    );
    // Rejections come first, because the successor of a rejected change only seems to conflict with its ancestor.
    for (const draftNotice of [draftRejectionNotice, draftConflictNotice]) {
      notices.raiseNotices(results.flatMap((result, index) => draftNotice(result, batch[index]!, context) ?? []));
    }
    state.saveCursor(pullCursor ?? cursor);
    database.queue.removeChanges(batch.length);
  });
};

const answersBatch = ({ results }: PushResponse, batch: readonly Change[]): boolean =>
  results.length === batch.length && results.every(({ id }, index) => id === batch[index]?.id);

/** Repeating the batch with the new cursor proves to the server that a device will read its conflicts. */
const asksForConfirmation = ({ results, cursor }: PushResponse, sentCursor: string | null): boolean =>
  results.length === 0 && cursor !== sentCursor;

/** `failure` interrupted the push. `isUpToDate` means that the last response left nothing to pull. */
type PushOutcome = { failure?: ApiFailure; isUpToDate?: boolean };

/** Returns a function that sends the queue in order. */
export const createQueuePusher = (context: SyncContext): (() => Promise<PushOutcome>) => {
  const { api, database, state } = context;
  let batchSize = MAX_PUSH_CHANGE_COUNT;

  return async () => {
    let isUpToDate = false;
    for (;;) {
      const batch = database.queue.peekChanges(batchSize).map(getOriginalChange);
      if (batch.length === 0) {
        // Discards any entry that has no readable change.
        database.queue.removeChanges(0);
        batchSize = MAX_PUSH_CHANGE_COUNT;
        return { isUpToDate };
      }

      const cursor = state.getCursor();
      const result = await context.awaitUnlessStopped(
        api.pushChanges({ cursor, changes: batch, confirmsOverwrites: true }),
      );
      if (result.kind === "ok") {
        if (asksForConfirmation(result.value, cursor)) {
          state.saveCursor(result.value.cursor);
          continue;
        }
        if (!answersBatch(result.value, batch)) return { failure: { kind: "unexpected-response", status: 200 } };
        acknowledgeBatch(context, batch, result.value);
        isUpToDate = result.value.pullCursor !== undefined;
        context.publishStatus({ failure: null });
        batchSize = Math.min(MAX_PUSH_CHANGE_COUNT, Math.ceil(batchSize * BATCH_GROWTH_FACTOR));
        continue;
      }

      // On a slow connection a full batch would time out on every attempt.
      if (isTooLarge(result) || result.kind === "unreachable") batchSize = Math.ceil(batch.length / 2);
      if (!isTooLarge(result) || batch.length === 1) return { failure: result };
    }
  };
};
