const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 300_000;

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
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const cancelRetry = () => {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  };

  const scheduleRetry = () => {
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      void queueRun(false);
    }, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };

  const executeQueuedRun = async () => {
    if (queuedRun?.isForced) {
      cancelRetry();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
    queuedRun = null;
    if (signal.aborted || retryTimer !== undefined) return;
    if ((await runPass()) === "done") retryDelayMs = FIRST_RETRY_DELAY_MS;
    else if (!signal.aborted) scheduleRetry();
  };

  const queueRun = (isForced: boolean): Promise<void> => {
    if (!queuedRun) latestRun = latestRun.then(executeQueuedRun, executeQueuedRun);
    queuedRun = { isForced: isForced || queuedRun?.isForced === true };
    return latestRun;
  };

  signal.addEventListener("abort", cancelRetry);
  return { requestRun: () => void queueRun(false), runNow: () => queueRun(true) };
};
