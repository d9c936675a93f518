import { waitForDelay } from "./delay";

/** Half a frame at 60 Hz, which leaves time for the step in progress and for rendering. */
const SLICE_DURATION_MS = 8;

/** A computation that yields between short steps, optionally with its completed fraction from 0 to 1. */
export type SlicedTask<Result> = Generator<number | void, Result, void>;

export type SliceOptions = {
  signal?: { readonly aborted: boolean };
  onProgress?: (fraction: number) => void;
};

export class CancellationError extends Error {
  override readonly name = "CancellationError";
}

/** Runs `task`, returning to the event loop after each slice. Rejects with `CancellationError` once `signal` aborts. */
export const runInTimeSlices = async <Result>(
  task: SlicedTask<Result>,
  { signal, onProgress }: SliceOptions = {},
): Promise<Result> => {
  let fraction = 0;
  while (!signal?.aborted) {
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
      if (typeof step.value === "number") fraction = step.value;
    } while (Date.now() < deadline);
    onProgress?.(fraction);
    await waitForDelay(0);
  }
  throw new CancellationError("signal aborted before the task completed");
};
