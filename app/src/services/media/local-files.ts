import type { MediaDirectory } from "../platform/storage";
import { createSerialExecutor } from "../serial-executor";

/** A synchronous index over a `MediaDirectory`. Writes and deletions run in call order. */
export type LocalFiles = {
  fileRefs: ReadonlySet<string>;
  /** Keeps an existing file: the content under a `fileRef` never changes. Rejects after `close`. */
  saveFile(fileRef: string, bytes: Uint8Array): Promise<void>;
  /** Evaluates `shouldDelete` when the earlier operations have ended, and returns its result. */
  deleteFileIf(fileRef: string, shouldDelete: () => boolean): Promise<boolean>;
  /** Records that the directory no longer has the file, so that it is downloaded again. */
  markMissing(fileRef: string): void;
  close(): Promise<void>;
};

export const openLocalFiles = async (directory: MediaDirectory): Promise<LocalFiles> => {
  const fileRefs = new Set(await directory.listMediaIds());
  const runSerially = createSerialExecutor();
  let isClosed = false;

  return {
    fileRefs,
    saveFile: (fileRef, bytes) =>
      runSerially(async () => {
        if (isClosed) throw new Error(`Cannot save fileRef ${fileRef}: the media directory is closed`);
        if (fileRefs.has(fileRef)) return;
        await directory.writeFile(fileRef, bytes);
        fileRefs.add(fileRef);
      }),
    deleteFileIf: (fileRef, shouldDelete) =>
      runSerially(async () => {
        if (isClosed || !shouldDelete()) return false;
        await directory.deleteFile(fileRef);
        fileRefs.delete(fileRef);
        return true;
      }),
    markMissing: (fileRef) => void fileRefs.delete(fileRef),
    close: () =>
      runSerially(async () => {
        isClosed = true;
      }),
  };
};
