import type { KeyValueStorage } from "../../platform/storage";
import { createInMemoryKeyValueStorage } from "../in-memory-storage";

export const dumpStorage = (storage: KeyValueStorage) =>
  Object.fromEntries(storage.getAllKeys().map((key) => [key, storage.getString(key)!]));

/** Truncates one line of the value of `key`. */
export const corruptLine = (storage: KeyValueStorage, key: string, lineIndex: number) => {
  const lines = storage.getString(key)!.split("\n");
  storage.set(
    key,
    lines.map((line, index) => (index === lineIndex % lines.length ? line.slice(0, 30) : line)).join("\n"),
  );
};

/** Returns a view of `storage` whose writes throw once `remainingWriteCount` is used up. */
export const createFaultyStorage = (storage = createInMemoryKeyValueStorage()) => {
  const runWrite = (write: () => void) => {
    if (faultyStorage.remainingWriteCount === 0) throw new Error("ENOSPC");
    faultyStorage.remainingWriteCount--;
    write();
  };
  const faultyStorage = {
    ...storage,
    remainingWriteCount: Infinity,
    set: (key: string, value: string) => runWrite(() => storage.set(key, value)),
    remove: (key: string) => runWrite(() => storage.remove(key)),
  };
  return faultyStorage;
};
