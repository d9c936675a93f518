import type { Unsubscribe } from "../observable";
import { createRetryTimer } from "../retry-timer";
import type { ReplicaOptions, SyncEngine } from "./sync-engine";

/** Lets the screen render first, and merges a burst of commits into one request. */
const COMMIT_DELAY_MS = 200;
/** The jitter spreads the retries of a club's devices after an outage. */
const BACKOFF = { initialDelayMs: 2_000, maxDelayMs: 60_000, jitterFraction: 0.25 };

/** After `throttled`, commits wait for the backoff too. */
export type SyncOutcome = "finished" | "failed" | "throttled";

type SchedulerOptions = Pick<ReplicaOptions, "network" | "lifecycle"> & {
  runSync(): Promise<SyncOutcome>;
  onDisconnect(): void;
};

type SyncScheduler = Pick<SyncEngine, "start" | "stop" | "syncNow"> & {
  isStopped(): boolean;
  /** Syncs shortly, when the scheduler is started. */
  requestSync(): void;
};

export const createSyncScheduler = ({ network, lifecycle, runSync, onDisconnect }: SchedulerOptions): SyncScheduler => {
  let phase: "created" | "started" | "stopped" = "created";
  let subscriptions: Unsubscribe[] = [];
  let commitTimer: ReturnType<typeof setTimeout> | undefined;
  const retryTimer = createRetryTimer(BACKOFF);
  let lastOutcome: SyncOutcome = "finished";
  /** Runs are chained, so that one request is in flight at a time. At most one run waits. */
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  /** The platform also reports a connection that it never lost, as on subscription. */
  let wasConnected = true;

  const clearTimers = (): void => {
    clearTimeout(commitTimer);
    commitTimer = undefined;
    retryTimer.cancelRetry();
  };

  const scheduleRetry = (): void => {
    if (phase === "started" && !retryTimer.isScheduled()) retryTimer.scheduleRetry(syncNow);
  };

  const executeRun = async (): Promise<void> => {
    isRunWaiting = false;
    if (phase === "stopped") return;
    clearTimers();
    lastOutcome = await runSync().catch(() => "failed" as const);
    if (lastOutcome === "finished") retryTimer.resetDelay();
    else scheduleRetry();
  };

  const syncNow = (): Promise<void> => {
    if (!isRunWaiting) lastRun = lastRun.then(executeRun);
    isRunWaiting = true;
    return lastRun;
  };

  const syncWithoutBackoff = (): void => {
    retryTimer.resetDelay();
    void syncNow();
  };

  const handleConnectionChange = (isConnected: boolean): void => {
    if (!isConnected) {
      onDisconnect();
      scheduleRetry();
    } else if (!wasConnected || lastOutcome === "failed") {
      syncWithoutBackoff();
    }
    wasConnected = isConnected;
  };

  return {
    syncNow,
    isStopped: () => phase === "stopped",
    requestSync: () => {
      if (phase === "started" && lastOutcome !== "throttled") commitTimer ??= setTimeout(syncNow, COMMIT_DELAY_MS);
    },
    start: () => {
      if (phase === "started") return;
      phase = "started";
      subscriptions = [
        network.onConnectionChange(handleConnectionChange),
        lifecycle.onStateChange((state) => state === "active" && syncWithoutBackoff()),
      ];
      syncWithoutBackoff();
    },
    stop: () => {
      phase = "stopped";
      clearTimers();
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    },
  };
};
