/** A timer with exponential backoff. */
type RetryTimer = {
  isScheduled(): boolean;
  /** Replaces any scheduled retry with a call of `retry` after the current delay, and doubles that delay. */
  scheduleRetry(retry: () => void): void;
  cancelRetry(): void;
  resetDelay(): void;
};

export type BackoffOptions = {
  initialDelayMs: number;
  maxDelayMs: number;
  /** Each delay is shortened at random by up to this fraction. */
  jitterFraction?: number;
};

export const createRetryTimer = ({ initialDelayMs, maxDelayMs, jitterFraction = 0 }: BackoffOptions): RetryTimer => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = initialDelayMs;

  const cancelRetry = (): void => {
    clearTimeout(timer);
    timer = undefined;
  };

  return {
    cancelRetry,
    isScheduled: () => timer !== undefined,
    resetDelay: () => void (delayMs = initialDelayMs),
    scheduleRetry: (retry) => {
      const handleTimeout = (): void => {
        timer = undefined;
        retry();
      };
      cancelRetry();
      timer = setTimeout(handleTimeout, delayMs * (1 - jitterFraction * Math.random()));
      delayMs = Math.min(2 * delayMs, maxDelayMs);
    },
  };
};
