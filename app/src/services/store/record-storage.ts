import { parseJson } from "@cloverleaf/core/schema";
import type { KeyValueStorage } from "../platform/storage";
import { groupValues } from "./maps";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = "format-version";

/** Thrown, before any write, for storage that a later release wrote. `message` is user-facing text. */
export class UnsupportedFormatError extends Error {
  override readonly name = "UnsupportedFormatError";

  constructor(readonly formatVersion: string) {
    super("This logbook was saved by a newer version of Cloverleaf. Update the app to open it.");
  }
}

/** Checks the shape of a parsed line. It runs for every loaded record, so it must not validate a whole row. */
export type RecordGuard<Value> = (candidate: Partial<Value>) => boolean;

/** Storage whose values are JSON Lines, so that a corrupt record leaves the others of its value readable. */
export type RecordStorage = Omit<KeyValueStorage, "getAllKeys"> & {
  /** Returns the remainder of each key that started with `prefix` when the storage was opened. */
  listInitialKeySuffixes(prefix: string): string[];
  readRecords<Value>(key: string, isRecord: RecordGuard<Value>): { records: Value[]; isCorrupt: boolean };
  /** Returns the string values of every key named `field`, without parsing. A value with an escape is not decoded. */
  scanValues(key: string, field: string): Set<string>;
  writeRecords(key: string, records: Iterable<unknown>): void;
};

export const openRecordStorage = (storage: KeyValueStorage): RecordStorage => {
  const formatVersion = storage.getString(FORMAT_VERSION_KEY);
  if (formatVersion === undefined) storage.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  else if (Number(formatVersion) > FORMAT_VERSION) throw new UnsupportedFormatError(formatVersion);

  // The first character separates the thousands of partition keys from the others, and costs no allocation.
  const initialKeyGroups = groupValues(storage.getAllKeys(), (key) => key[0]);
  return {
    getString: (key) => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    remove: (key) => storage.remove(key),
    listInitialKeySuffixes: (prefix) =>
      (initialKeyGroups.get(prefix[0]) ?? [])
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    readRecords: <Value>(key: string, isRecord: RecordGuard<Value>) => {
      const text = storage.getString(key);
      const candidates = text ? text.split("\n").map(parseJson) : [];
      const records = candidates.filter((candidate) => candidate != null && isRecord(candidate)) as Value[];
      return { records, isCorrupt: records.length < candidates.length };
    },
    scanValues: (key, field) => {
      const text = storage.getString(key) ?? "";
      const marker = `"${field}":"`;
      const values = new Set<string>();
      for (let index = text.indexOf(marker); index >= 0; index = text.indexOf(marker, index)) {
        index += marker.length;
        values.add(text.slice(index, text.indexOf('"', index)));
      }
      return values;
    },
    writeRecords: (key, records) =>
      storage.set(key, Array.from(records, (record) => JSON.stringify(record)).join("\n")),
  };
};
