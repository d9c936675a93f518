import type { Downloader } from "./downloader";
import type { GarbageCollector } from "./garbage-collector";
import type { MediaContext } from "./media-context";
import type { Uploader } from "./uploader";

/** A guest has neither an uploader nor a collector. */
type MediaWorkers = { uploader: Uploader | null; downloader: Downloader; collector: GarbageCollector | null };

/** Runs the workers now, and after each event that can give them work, until `context.signal` aborts. */
export const subscribeToTriggers = (context: MediaContext, { uploader, downloader, collector }: MediaWorkers): void => {
  const { store, syncEngine, network, lifecycle, getReferences, signal } = context;
  let knownReferences = getReferences();

  const runTransfers = () => {
    void uploader?.runNow();
    void downloader.runNow();
  };

  const subscriptions = [
    network.onConnectionChange((isConnected) => isConnected && runTransfers()),
    lifecycle.onStateChange((state) => state === "active" && runTransfers()),

    store.versions.subscribe(() => {
      if (getReferences() === knownReferences) return;
      knownReferences = getReferences();
      // A deletion frees quota on the server.
      if (collector?.trackReferences()) uploader?.expireRefusals();
      context.publishStatus();
      runTransfers();
    }),

    syncEngine.status.subscribe((syncStatus, previousStatus) => {
      if (syncStatus.isSyncing && !previousStatus.isSyncing) uploader?.handleSyncStart();
      if (previousStatus.failure && !syncStatus.failure) runTransfers();
      if (syncStatus.pendingEntryCount > 0) return;
      const hasCompletedSync = syncStatus.lastSyncedAt !== previousStatus.lastSyncedAt;
      if (hasCompletedSync) uploader?.handleSyncCompletion();
      if (hasCompletedSync || previousStatus.pendingEntryCount > 0) {
        collector?.holdPendingFiles();
        uploader?.requestRun();
      }
      if (hasCompletedSync) void collector?.collectFiles();
    }),
  ];

  signal.addEventListener("abort", () => subscriptions.forEach((unsubscribe) => unsubscribe()));
  runTransfers();
};
