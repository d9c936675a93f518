export type ResultCache<Key, Value> = {
  getValue(key: Key): Value;
  invalidateKey(key: Key): void;
};

/** Memoizes `computeValue`. A recomputed value that `isEqual` to its predecessor keeps the predecessor's identity. */
export const createResultCache = <Key, Value>(
  computeValue: (key: Key) => Value,
  isEqual: (left: NoInfer<Value>, right: NoInfer<Value>) => boolean,
): ResultCache<Key, Value> => {
  const entries = new Map<Key, { value: Value; isStale: boolean }>();
  return {
    getValue: (key) => {
      const entry = entries.get(key);
      if (entry && !entry.isStale) return entry.value;
      const computedValue = computeValue(key);
      const value = entry && isEqual(entry.value, computedValue) ? entry.value : computedValue;
      entries.set(key, { value, isStale: false });
      return value;
    },
    invalidateKey: (key) => {
      const entry = entries.get(key);
      if (entry) entry.isStale = true;
    },
  };
};
