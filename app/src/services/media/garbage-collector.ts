import type { MediaContext } from "./media-context";

/** Well above the time for which a deletion offers Undo. */
export const RETENTION_MS = 300_000;

export type GarbageCollector = {
  /** Keeps `fileRef` until a row has referred to it, or until the next launch. */
  markUncommitted(fileRef: string): void;
  /** Returns true when a file has lost its last row since the previous call. */
  trackReferences(): boolean;
  /** Call only after a complete sync: before it, a row may be missing here or restored elsewhere. Never rejects. */
  collectFiles(): Promise<void>;
};

export const createGarbageCollector = (context: MediaContext): GarbageCollector => {
  const { store, syncEngine, localFiles, uploadRecords, getReferences, signal } = context;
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

  const listCollectableFiles = (): string[] => {
    const expiredFiles = [...expiryTimes.keys()].filter(isExpired);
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

    collectFiles: async () => {
      for (const fileRef of listCollectableFiles()) {
        try {
          if (!(await localFiles.deleteFileIf(fileRef, () => isExpired(fileRef))) || signal.aborted) continue;
          if (isExpired(fileRef)) expiryTimes.delete(fileRef);
          uploadRecords.setState(fileRef, "new");
        } catch {
          // The file stays expired, so the next sync repeats the deletion.
        }
      }
    },
  };
};
