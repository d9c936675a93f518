import type { KeyValueStorage } from "../platform/storage";
import { getOrInsert } from "../store/maps";

const KEY_PREFIX = "media/uploaded/";
const REQUEUED = "requeued";

/**
 * What is known about the server's copy of a local file:
 * - `new`: it was never stored there. This is the absence of a record, so writing a file also queues it, atomically.
 * - `requeued`: the server was restored from a backup, which may lack it.
 * - a number: the server had it at that row version.
 */
export type UploadState = "new" | typeof REQUEUED | number;

/** Matches no row version, so the server's copy is checked again. */
export const UNKNOWN_ROW_VERSION = -1;

export type UploadRecords = {
  getState(fileRef: string): UploadState;
  /** True until the server is known to have had the file. */
  isPending(fileRef: string): boolean;
  /** Throws when the device is full. */
  setState(fileRef: string, state: UploadState): void;
};

const parseState = (text: string | undefined): UploadState =>
  text === REQUEUED ? REQUEUED : text && Number.isInteger(Number(text)) ? Number(text) : "new";

export const createUploadRecords = (storage: KeyValueStorage): UploadRecords => {
  const cachedStates = new Map<string, UploadState>();
  const getState = (fileRef: string): UploadState =>
    getOrInsert(cachedStates, fileRef, () => parseState(storage.getString(KEY_PREFIX + fileRef)));
  return {
    getState,
    isPending: (fileRef) => typeof getState(fileRef) !== "number",
    setState: (fileRef, state) => {
      if (state === "new") storage.remove(KEY_PREFIX + fileRef);
      else storage.set(KEY_PREFIX + fileRef, String(state));
      cachedStates.set(fileRef, state);
    },
  };
};
