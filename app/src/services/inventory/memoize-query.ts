import type { LogbookReader } from "../store";

/** Caches `computeResult` for each logbook until an element of `listInputs` changes identity. */
export const memoizeQuery = <Result>(
  listInputs: (logbook: LogbookReader) => readonly unknown[],
  computeResult: (logbook: LogbookReader) => Result,
): ((logbook: LogbookReader) => Result) => {
  const entries = new WeakMap<LogbookReader, { inputs: readonly unknown[]; result: Result }>();
  return (logbook) => {
    const inputs = listInputs(logbook);
    const entry = entries.get(logbook);
    if (entry?.inputs.length === inputs.length && entry.inputs.every((input, index) => input === inputs[index]))
      return entry.result;
    const result = computeResult(logbook);
    entries.set(logbook, { inputs, result });
    return result;
  };
};
