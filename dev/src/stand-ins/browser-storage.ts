import type { KeyValueDatabase, KeyValueStorage, SecretStore } from "@cloverleaf/app/services/platform";
import { createStore, entries } from "idb-keyval";

/** Reads from memory and writes through to IndexedDB, since `localStorage` holds only 5 MB. Not encrypted. */
const loadStorage = async (storageId: string): Promise<KeyValueStorage> => {
  const runTransaction = createStore(`storage.${storageId}`, "values");
  const values = new Map(await entries<string, string>(runTransaction));
  const dirtyKeys = new Set<string>();

  const flushWrites = (objectStore: IDBObjectStore): void => {
    for (const key of dirtyKeys) {
      if (values.has(key)) objectStore.put(values.get(key), key);
      else objectStore.delete(key);
    }
    dirtyKeys.clear();
    // An automatic commit waits for this page to handle each result, so a reload would abort it.
    objectStore.transaction.commit();
  };
  const markDirty = (key: string): void => {
    if (dirtyKeys.size === 0) void runTransaction("readwrite", flushWrites);
    dirtyKeys.add(key);
  };

  return {
    getString: (key) => values.get(key),
    set: (key, value) => {
      values.set(key, value);
      markDirty(key);
    },
    remove: (key) => {
      values.delete(key);
      markDirty(key);
    },
    getAllKeys: () => [...values.keys()],
  };
};

export const createBrowserDatabase = (): KeyValueDatabase => {
  const storages = new Map<string, Promise<KeyValueStorage>>();
  const openStorage = (storageId: string): Promise<KeyValueStorage> => {
    const storage = storages.get(storageId) ?? loadStorage(storageId);
    storages.set(storageId, storage);
    return storage;
  };
  return {
    openStorage,
    deleteStorage: async (storageId) => {
      const storage = await openStorage(storageId);
      for (const key of storage.getAllKeys()) storage.remove(key);
    },
  };
};

/** Applies the keychain's rule for keys, so that a key that would fail on a phone fails here too. */
const getSecretKey = (key: string): string => {
  if (!/^[\w.-]+$/.test(key)) throw new RangeError(`key must match [\\w.-]+, received ${key}`);
  return `secret.${key}`;
};

export const browserSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(getSecretKey(key)),
  setSecret: async (key, value) => localStorage.setItem(getSecretKey(key), value),
  deleteSecret: async (key) => localStorage.removeItem(getSecretKey(key)),
};
