/** Returns a function that queues a value for `processValue`. A value that is still waiting is replaced by a newer one. */
export const createNewestValueQueue = <Value>(
  processValue: (value: Value) => Promise<void>,
): ((value: Value) => void) => {
  let pending: { value: Value } | null = null;
  let isProcessing = false;

  const processPending = async (): Promise<void> => {
    if (isProcessing || !pending) return;
    const { value } = pending;
    pending = null;
    isProcessing = true;
    try {
      await processValue(value);
    } finally {
      isProcessing = false;
      void processPending();
    }
  };

  return (value) => {
    pending = { value };
    void processPending();
  };
};
