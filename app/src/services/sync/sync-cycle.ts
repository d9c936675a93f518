import type { ErrorCode } from "@cloverleaf/core/schema";
import type { ApiFailure } from "../api/api-result";
import { pullMissingRows, pullRows } from "./pull";
import { createQueuePusher, isTooLarge } from "./push";
import type { SyncContext } from "./sync-context";
import type { ReplicaOptions, SyncStatus } from "./sync-engine";

export const hasErrorCode = (failure: SyncStatus["failure"], code: ErrorCode): boolean =>
  failure?.kind === "server-error" && failure.code === code;

/** Returns a function that pushes and then pulls. It rejects when the storage fails or the engine is stopped. */
export const createSyncCycle = (
  context: SyncContext,
  { isGuest, onServerRestored }: Pick<ReplicaOptions, "isGuest" | "onServerRestored">,
): (() => Promise<ApiFailure | null>) => {
  const { database, state } = context;
  if (isGuest) return async () => (state.getLastSyncedAt() === null ? pullRows(context) : null);

  const pushQueue = createQueuePusher(context);

  const exchangeChanges = async (): Promise<ApiFailure | null> => {
    const pushFailure = await pushQueue();
    // A size limit can block the queue for long, and must not also hold back the other devices' changes.
    if (pushFailure && !isTooLarge(pushFailure) && !hasErrorCode(pushFailure, "quota_exceeded")) return pushFailure;
    return (await pullRows(context)) ?? (await pullMissingRows(context)) ?? pushFailure;
  };

  return async () => {
    const failure = await exchangeChanges();
    if (!hasErrorCode(failure, "cursor_invalid")) return failure;

    // The cursor is reset last, so that after a crash the server reports the restore again.
    database.queue.prependEntry("Resend logbook to the restored server", database.serverRows.listAllRows());
    context.publishStatus();
    await context.awaitUnlessStopped(onServerRestored());
    state.saveCursor(null);
    return exchangeChanges();
  };
};
