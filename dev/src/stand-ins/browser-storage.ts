import type { KeyValueDatabase, KeyValueStorage, SecretStore } from "@cloverleaf/app/services/platform";
import { createStore, entries, promisifyRequest } from "idb-keyval";

/** A null value removes the key. */
type Write = [key: string, value: string | null];

/**
 * Reads from memory and writes through to IndexedDB, without encryption. A reload aborts unfinished transactions, so
 * their writes go to a journal in `localStorage`. If they exceed its 5 MB, the storage reopens as it was before them.
 */
const loadStorage = async (storageId: string): Promise<KeyValueStorage> => {
  const runTransaction = createStore(`storage.${storageId}`, "values");
  const journalKey = `journal.${storageId}`;
  const values = new Map(await entries<string, string>(runTransaction));
  const uncommittedWrites: Write[] = [];

  const storeWrites = async (objectStore: IDBObjectStore): Promise<number> => {
    const writeCount = uncommittedWrites.length;
    for (const [key, value] of new Map(uncommittedWrites)) {
      if (value === null) objectStore.delete(key);
      else objectStore.put(value, key);
    }
    await promisifyRequest(objectStore.transaction);
    return writeCount;
  };
  const commitWrites = async (): Promise<void> => {
    while (uncommittedWrites.length > 0) {
      uncommittedWrites.splice(0, await runTransaction("readwrite", storeWrites));
      localStorage.removeItem(journalKey);
    }
  };
  const applyWrite = ([key, value]: Write): void => {
    if (value === null) values.delete(key);
    else values.set(key, value);
    if (uncommittedWrites.push([key, value]) === 1) void commitWrites();
  };

  (JSON.parse(localStorage.getItem(journalKey) ?? "[]") as Write[]).forEach(applyWrite);
  window.addEventListener("pagehide", () =>
    localStorage.setItem(journalKey, JSON.stringify([...new Map(uncommittedWrites)])),
  );

  // The screens benchmark measures the launch from this mark.
  performance.mark("storage-open");
  return {
    getString: (key) => values.get(key),
    set: (key, value) => applyWrite([key, value]),
    remove: (key) => applyWrite([key, null]),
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
