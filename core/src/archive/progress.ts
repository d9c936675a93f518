import { CancellationError, waitForDelay, type SliceOptions } from "../scheduling";

const REPORT_INTERVAL_MS = 30;

/**
 * Returns a function to await after each unit of work. It rejects once `signal` aborts, and returns to the event loop
 * at intervals, which a series of synchronous file reads and of tasks shorter than a time slice would never do.
 */
export const createProgressReporter = (
  totalWeight: number,
  { signal, onProgress }: SliceOptions,
): ((weight: number) => Promise<void>) => {
  let completedWeight = 0;
  let reportedAt = 0;
  return async (weight) => {
    completedWeight += weight;
    if (Date.now() - reportedAt >= REPORT_INTERVAL_MS) {
      onProgress?.(completedWeight / totalWeight);
      await waitForDelay(0);
      reportedAt = Date.now();
    }
    if (signal?.aborted) throw new CancellationError("signal aborted before the transfer completed");
  };
};
