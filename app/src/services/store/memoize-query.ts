import type { LogbookReader } from "./logbook-store";

/** Returns a cache that keeps one result for each owner, until an element of `inputs` changes identity. */
export const createIdentityCache = <Result>(): ((
  owner: object,
  inputs: readonly unknown[],
  computeResult: () => Result,
) => Result) => {
  const entries = new WeakMap<object, { inputs: readonly unknown[]; result: Result }>();
  return (owner, inputs, computeResult) => {
    const entry = entries.get(owner);
    if (entry?.inputs.length === inputs.length && entry.inputs.every((input, index) => input === inputs[index]))
      return entry.result;
    const result = computeResult();
    entries.set(owner, { inputs, result });
    return result;
  };
};

/** Caches `computeResult` for each logbook until an element of `listInputs` changes identity. */
export const memoizeQuery = <Result>(
  listInputs: (logbook: LogbookReader) => readonly unknown[],
  computeResult: (logbook: LogbookReader) => Result,
): ((logbook: LogbookReader) => Result) => {
  const getCachedResult = createIdentityCache<Result>();
  return (logbook) => getCachedResult(logbook, listInputs(logbook), () => computeResult(logbook));
};
