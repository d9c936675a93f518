import { CancellationError } from "@cloverleaf/core/scheduling";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { hasErrorCode } from "../api/classify-response";
import { openLocalDatabase } from "../store/local-database";
import { openRecordStorage } from "../store/record-storage";
import { listReferencedFileRefs } from "./file-references";
import { loadNoticeList } from "./notice-list";
import { createSyncCycle } from "./sync-cycle";
import type { Replica, ReplicaOptions, SyncEngine, SyncStatus } from "./sync-engine";
import { createSyncScheduler, type SyncOutcome } from "./sync-scheduler";
import { loadSyncState } from "./sync-state";

/** Opens the logbook in `options.storage`. Throws `UnsupportedFormatError` when a later release wrote it. */
export const createReplica = (options: ReplicaOptions): Replica => {
  const { api, isGuest, network, lifecycle, getCurrentTime = () => Date.now() } = options;
  const storage = openRecordStorage(options.storage);
  const state = loadSyncState(storage);
  const notices = loadNoticeList(storage, getCurrentTime);
  const database = openLocalDatabase(storage, {
    isGuest,
    getCurrentTime,
    onCommit: () => {
      publishStatus();
      if (!isGuest) scheduler.requestSync();
    },
    onCorruption: () => {
      scheduler.requestSync();
      state.requestRepair();
    },
  });

  const getStoredStatus = (): Pick<SyncStatus, "pendingEntryCount" | "notices"> => ({
    pendingEntryCount: database.queue.listEntries().length,
    notices: notices.listNotices(),
  });

  const status = createStore<SyncStatus>(() => ({
    ...getStoredStatus(),
    failure: null,
    isSyncing: false,
    lastSyncedAt: state.getLastSyncedAt(),
    pullProgress: null,
  }));

  const publishStatus = (update?: Partial<SyncStatus>): void => {
    const nextStatus = { ...status.getState(), ...getStoredStatus(), ...update };
    if (!shallow(nextStatus, status.getState())) status.setState(nextStatus);
  };

  const awaitUnlessStopped = async <Value>(promise: Promise<Value>): Promise<Value> => {
    const value = await promise;
    if (scheduler.isStopped()) throw new CancellationError("the sync engine was stopped");
    return value;
  };

  const runCycle = createSyncCycle({ api, database, state, notices, publishStatus, awaitUnlessStopped }, options);

  const runSync = async (): Promise<SyncOutcome> => {
    let { failure } = status.getState();
    publishStatus({ isSyncing: true });
    try {
      failure = await awaitUnlessStopped(runCycle());
      if (!failure) state.saveLastSyncedAt(getCurrentTime());
    } catch (error) {
      if (!(error instanceof CancellationError)) failure = { kind: "storage-error" };
    }
    if (scheduler.isStopped()) {
      publishStatus({ isSyncing: false, pullProgress: null });
      return "finished";
    }

    publishStatus({ failure, isSyncing: false, pullProgress: null, lastSyncedAt: state.getLastSyncedAt() });
    if (!failure) return "finished";
    if (!("status" in failure)) return "failed";
    if (!hasErrorCode(failure, "unauthorized")) return failure.status === 429 ? "throttled" : "failed";
    options.onUnauthorized();
    return "finished";
  };

  const scheduler = createSyncScheduler({
    network,
    lifecycle,
    runSync,
    onDisconnect: () => publishStatus({ failure: { kind: "unreachable" } }),
  });

  const dismissNotice = (noticeId: string): void => {
    notices.dismissNotice(noticeId);
    publishStatus();
  };

  const restoreNotice: SyncEngine["restoreNotice"] = (noticeId) => {
    const notice = notices.listNotices().find(({ id }) => id === noticeId);
    if (!notice) return null;
    const commit = database.commit("Restore record", (transaction) =>
      notice.kind === "orphan"
        ? transaction.restoreAncestors(notice.change)
        : transaction.restoreVersion(notice.change),
    );
    // An orphan's notice must be able to return, because the server may reject the restored parent.
    if (notice.kind === "orphan") notices.withdrawNotices([noticeId]);
    dismissNotice(noticeId);
    return commit;
  };

  return {
    store: {
      ...database.view.reader,
      versions: database.view.versions,
      commit: database.commit,
      commitInSlices: database.commitInSlices,
      preloadTables: database.serverRows.preloadTables,
      listReferencedFileRefs: () => listReferencedFileRefs(database, notices.listNotices()),
    },
    syncEngine: {
      status,
      start: scheduler.start,
      stop: scheduler.stop,
      syncNow: scheduler.syncNow,
      listPendingEntries: () =>
        database.queue
          .listEntries()
          .map(({ sequence, changes, ...header }) => ({ ...header, changeCount: changes.length })),
      restoreNotice,
      dismissNotice,
    },
  };
};
