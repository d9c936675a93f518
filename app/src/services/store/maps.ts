/** Returns the value of `key`, inserting the result of `createValue` when `map` has none. */
export const getOrInsert = <Key, Value>(
  map: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  createValue: (key: Key) => NoInfer<Value>,
): Value => {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = createValue(key)));
  return value;
};

const createGroup = <Value>(): Value[] => [];

export const groupValues = <Key, Value>(values: readonly Value[], getKey: (value: Value) => Key): Map<Key, Value[]> => {
  const groups = new Map<Key, Value[]>();
  values.forEach((value) => getOrInsert(groups, getKey(value), createGroup<Value>).push(value));
  return groups;
};
