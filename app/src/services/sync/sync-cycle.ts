import type { ApiFailure } from "../api/api-result";
import { hasErrorCode } from "../api/classify-response";
import { updateOrphanNotices } from "./orphans";
import { pullMissingRows, pullRows } from "./pull";
import { createQueuePusher, isTooLarge } from "./push";
import type { SyncContext } from "./sync-context";
import type { ReplicaOptions } from "./sync-engine";

/** Returns a function that pushes and then pulls. It rejects when the storage fails or the engine is stopped. */
export const createSyncCycle = (
  context: SyncContext,
  { isGuest, onServerRestored }: Pick<ReplicaOptions, "isGuest" | "onServerRestored">,
): (() => Promise<ApiFailure | null>) => {
  const { database, notices, state } = context;
  if (isGuest) return async () => (state.getLastSyncedAt() === null ? pullRows(context) : null);

  const pushQueue = createQueuePusher(context);
  let scannedVersions: object | undefined;

  const exchangeChanges = async (): Promise<ApiFailure | null> => {
    const { failure: pushFailure = null, isUpToDate } = await pushQueue();
    // A size limit can block the queue for long, and must not also hold back the other devices' changes.
    if (pushFailure && !isTooLarge(pushFailure) && !hasErrorCode(pushFailure, "quota_exceeded")) return pushFailure;
    const pullFailure = (isUpToDate ? null : await pullRows(context)) ?? (await pullMissingRows(context));
    if (pullFailure) return pullFailure;

    // Only after the last page, because a row also seems orphaned while its own tombstone is still to come.
    const versions = database.view.versions.getState();
    if (versions !== scannedVersions) updateOrphanNotices(database.currentRows, notices);
    scannedVersions = versions;
    return pushFailure;
  };

  return async () => {
    const failure = await exchangeChanges();
    if (!failure || !hasErrorCode(failure, "cursor_invalid")) return failure;

    // The cursor is reset last, so that after a crash the server reports the restore again.
    database.queue.prependEntry("Resend logbook to the restored server", database.serverRows.listAllRows());
    context.publishStatus();
    await context.awaitUnlessStopped(onServerRestored());
    state.saveCursor(null);
    return exchangeChanges();
  };
};
