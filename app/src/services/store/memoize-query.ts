import type { LogbookReader } from "./logbook-store";

export const haveSameElements = (left: readonly unknown[], right: readonly unknown[]): boolean =>
  left.length === right.length && left.every((element, index) => element === right[index]);

/** Returns a cache that keeps one result for each owner, until an element of `inputs` changes identity. */
export const createIdentityCache = <Result>(): ((
  owner: object,
  inputs: readonly unknown[],
  computeResult: (previousResult: Result | undefined) => Result,
) => Result) => {
  const entries = new WeakMap<object, { inputs: readonly unknown[]; result: Result }>();
  return (owner, inputs, computeResult) => {
    const entry = entries.get(owner);
    if (entry && haveSameElements(entry.inputs, inputs)) return entry.result;
    const result = computeResult(entry?.result);
    entries.set(owner, { inputs, result });
    return result;
  };
};

/** Caches `computeResult` for each logbook until an element of `listInputs` changes identity. */
export const memoizeQuery = <Result>(
  listInputs: (logbook: LogbookReader) => readonly unknown[],
  computeResult: (logbook: LogbookReader, previousResult: Result | undefined) => Result,
): ((logbook: LogbookReader) => Result) => {
  const getCachedResult = createIdentityCache<Result>();
  return (logbook) =>
    getCachedResult(logbook, listInputs(logbook), (previousResult) => computeResult(logbook, previousResult));
};
