/** Settles as `promise` does, or resolves to null after `timeoutMs`. */
export const awaitWithTimeout = <Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
