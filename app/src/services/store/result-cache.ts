export type ResultCache<Key, Value> = {
  getValue(key: Key): Value;
  invalidateKey(key: Key): void;
};

/** Memoizes `computeValue`. A recomputed value that `isEqual` to its predecessor keeps the predecessor's identity. */
export const createResultCache = <Key, Value extends object>(
  computeValue: (key: Key) => Value,
  isEqual: (left: NoInfer<Value>, right: NoInfer<Value>) => boolean,
): ResultCache<Key, Value> => {
  const values = new Map<Key, Value>();
  const staleValues = new Map<Key, Value>();
  return {
    getValue: (key) => {
      let value = values.get(key);
      if (value) return value;
      value = computeValue(key);
      const staleValue = staleValues.get(key);
      if (staleValue) {
        staleValues.delete(key);
        if (isEqual(staleValue, value)) value = staleValue;
      }
      values.set(key, value);
      return value;
    },
    invalidateKey: (key) => {
      const value = values.get(key);
      if (!value) return;
      values.delete(key);
      staleValues.set(key, value);
    },
  };
};
