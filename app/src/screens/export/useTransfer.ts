import { ArchiveError } from "@cloverleaf/core/archive";
import { CancellationError } from "@cloverleaf/core/scheduling";
import { useEffect, useRef, useState } from "react";
import { useServices } from "../../hooks";
import { MediaError } from "../../services/media";

export type TransferOptions = { signal: AbortSignal; onProgress(fraction: number): void };

export type Transfer = {
  /** Null while no task runs. */
  progress: { label: string; fraction: number } | null;
  errorMessage: string | null;
  /** Does nothing while another task runs. Never rejects. */
  runTask(label: string, task: (options: TransferOptions) => Promise<void>): Promise<void>;
  cancelTask(): void;
};

const describeError = (error: unknown): string =>
  error instanceof ArchiveError || error instanceof MediaError
    ? error.message
    : `That did not finish. If the phone's storage is full, free some space and try again. (${String(error)})`;

/** Runs one long task at a time with the screen kept on. Unmounting cancels it. */
export const useTransfer = (): Transfer => {
  const { keepAwake } = useServices();
  const controller = useRef<AbortController | null>(null);
  const [label, setLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress: label === null ? null : { label, fraction: percent / 100 },
    errorMessage,
    cancelTask: () => controller.current?.abort(),
    runTask: async (taskLabel, task) => {
      if (controller.current) return;
      const { signal } = (controller.current = new AbortController());
      const releaseLock = keepAwake.acquireLock();
      setErrorMessage(null);
      setPercent(0);
      setLabel(taskLabel);
      try {
        await task({ signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) });
      } catch (error) {
        if (!(error instanceof CancellationError)) setErrorMessage(describeError(error));
      } finally {
        releaseLock();
        controller.current = null;
        setLabel(null);
      }
    },
  };
};
