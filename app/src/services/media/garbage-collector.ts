import { MAX_MEDIA_HOLD_MS } from "@cloverleaf/core/schema";
import { ignoreWriteFailure } from "../ignore-write-failure";
import type { MediaContext } from "./media-context";

/** Well above the time for which a deletion offers Undo. */
export const RETENTION_MS = 300_000;

/** Holds the time at which the server had the row of a file but not the file. */
const HOLD_KEY_PREFIX = "media/held-since/";

export type GarbageCollector = {
  /** Keeps `fileRef` until a row has referred to it, or until the next launch. */
  markUncommitted(fileRef: string): void;
  /** Returns true when a file has lost its last row since the previous call. */
  trackReferences(): boolean;
  /**
   * Call when the row queue is empty. Another device can revive a row that reached the server, so the only copy of its
   * file outlasts a deletion.
   */
  holdPendingFiles(): void;
  /** Call only after a complete sync: before it, a row may be missing here or restored elsewhere. Never rejects. */
  collectFiles(): Promise<void>;
};

export const createGarbageCollector = (context: MediaContext): GarbageCollector => {
  const { store, storage, syncEngine, localFiles, uploadRecords, getReferences, signal } = context;
  const listUnreferencedFiles = (): string[] => {
    const references = getReferences();
    return [...localFiles.fileRefs].filter((fileRef) => !references.has(fileRef));
  };
  // Undo and unsaved forms do not survive a restart, so their files expire at once.
  const expiryTimes = new Map(listUnreferencedFiles().map((fileRef) => [fileRef, 0]));
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener("abort", () => clearTimeout(expiryTimer));

  /** Restoring a group or an impact restores its deleted photo, whose `fileRef` the notice does not name. */
  const canNoticeRestoreParentPhoto = (): boolean =>
    syncEngine.status
      .getState()
      .notices.map(({ change }) => change.payload.photoId)
      .some((photoId) => typeof photoId === "string" && store.isDeleted("targetPhotos", photoId));

  const isExpired = (fileRef: string): boolean => (expiryTimes.get(fileRef) ?? Infinity) <= Date.now();

  const isHeld = (fileRef: string): boolean =>
    uploadRecords.isPending(fileRef) &&
    Date.now() - Number(storage.getString(HOLD_KEY_PREFIX + fileRef)) < MAX_MEDIA_HOLD_MS;

  const listCollectableFiles = (): string[] => {
    const expiredFiles = [...expiryTimes.keys()].filter((fileRef) => isExpired(fileRef) && !isHeld(fileRef));
    if (expiredFiles.length === 0 || canNoticeRestoreParentPhoto()) return [];
    const retainedFiles = store.listReferencedFileRefs();
    return expiredFiles.filter((fileRef) => !retainedFiles.has(fileRef));
  };

  return {
    markUncommitted: (fileRef) => {
      if (!getReferences().has(fileRef)) expiryTimes.set(fileRef, Infinity);
    },

    trackReferences: () => {
      const references = getReferences();
      for (const fileRef of expiryTimes.keys()) if (references.has(fileRef)) expiryTimes.delete(fileRef);
      const releasedFiles = listUnreferencedFiles().filter((fileRef) => !expiryTimes.has(fileRef));
      if (releasedFiles.length === 0) return false;
      for (const fileRef of releasedFiles) expiryTimes.set(fileRef, Date.now() + RETENTION_MS);
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(() => void syncEngine.syncNow(), RETENTION_MS);
      return true;
    },

    holdPendingFiles: () => {
      const references = getReferences();
      for (const fileRef of localFiles.fileRefs) {
        if (uploadRecords.isPending(fileRef) && references.has(fileRef) && !isHeld(fileRef))
          ignoreWriteFailure(() => storage.set(HOLD_KEY_PREFIX + fileRef, String(Date.now())));
      }
    },

    collectFiles: async () => {
      for (const fileRef of listCollectableFiles()) {
        try {
          if (!(await localFiles.deleteFileIf(fileRef, () => isExpired(fileRef))) || signal.aborted) continue;
          if (isExpired(fileRef)) expiryTimes.delete(fileRef);
          uploadRecords.setState(fileRef, "new");
          storage.remove(HOLD_KEY_PREFIX + fileRef);
        } catch {
          // The file stays expired, so the next sync repeats the deletion.
        }
      }
    },
  };
};
