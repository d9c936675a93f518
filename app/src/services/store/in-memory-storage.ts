import type { KeyValueStorage } from "../platform/storage";

export const createInMemoryKeyValueStorage = (initialValues: Record<string, string> = {}): KeyValueStorage => {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
};
