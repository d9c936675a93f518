/** A failed connection to a host with several addresses is an `AggregateError`, which has a code and no message. */
const describeError = (error: unknown): string => {
  const { message, code, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  return (message || code || String(error)) + (cause ? `: ${describeError(cause)}` : "");
};

/** Prints `error` and its causes on one line, and sets the exit code. */
export const reportFatalError = (error: unknown): void => {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
};
