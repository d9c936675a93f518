import { createRetryTimer } from "../retry-timer";

const BACKOFF = { initialDelayMs: 1_000, maxDelayMs: 300_000 };

export type RetryLoop = {
  /** Runs a pass, unless one is already scheduled after a failure. */
  requestRun(): void;
  /** Resets the backoff and resolves when a pass that started after the call has ended. */
  runNow(): Promise<void>;
};

/** Runs one pass at a time until `signal` aborts. A pass that returns `retry` is repeated with exponential backoff. */
export const createRetryLoop = (runPass: () => Promise<"done" | "retry">, signal: AbortSignal): RetryLoop => {
  let latestRun = Promise.resolve();
  let queuedRun: { isForced: boolean } | null = null;
  const retryTimer = createRetryTimer(BACKOFF);

  const executeQueuedRun = async () => {
    if (queuedRun?.isForced) {
      retryTimer.cancelRetry();
      retryTimer.resetDelay();
    }
    queuedRun = null;
    if (signal.aborted || retryTimer.isScheduled()) return;
    if ((await runPass()) === "done") retryTimer.resetDelay();
    else if (!signal.aborted) retryTimer.scheduleRetry(() => void queueRun(false));
  };

  const queueRun = (isForced: boolean): Promise<void> => {
    if (!queuedRun) latestRun = latestRun.then(executeQueuedRun, executeQueuedRun);
    queuedRun = { isForced: isForced || queuedRun?.isForced === true };
    return latestRun;
  };

  signal.addEventListener("abort", retryTimer.cancelRetry);
  return { requestRun: () => void queueRun(false), runNow: () => queueRun(true) };
};
