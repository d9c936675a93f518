import { hasErrorCode } from "../api";
import type { MediaContext } from "./media-context";
import type { MediaFailure } from "./media-service";
import { createRetryLoop, type RetryLoop } from "./retry-loop";
import { UNKNOWN_ROW_VERSION } from "./upload-records";

/** With the backoff this is about 4 minutes. After it only an event, such as a return to the app, repeats the request. */
const MAX_TIMED_NOT_FOUND_COUNT = 8;

export type Downloader = RetryLoop & {
  getStatus(): { pendingCount: number; failure: MediaFailure | null };
  /** Downloads one file ahead of the others, sharing a request that is already running. Never rejects. */
  downloadFile(fileRef: string): Promise<MediaFailure | null>;
};

/** Downloads the file of every live row, newest first, so that all photos are available offline. */
export const createDownloader = (context: MediaContext, onFileSaved: () => void): Downloader => {
  const { api, syncEngine, localFiles, uploadRecords, getReferences, signal } = context;
  const runningDownloads = new Map<string, Promise<MediaFailure | null>>();
  const failureCounts = new Map<string, number>();
  const notFoundCounts = new Map<string, number>();
  let failure: MediaFailure | null = null;

  const listMissingFiles = (): string[] =>
    [...getReferences().keys()].filter((fileRef) => !localFiles.fileRefs.has(fileRef));

  const listDueFiles = (): string[] => {
    const references = getReferences();
    return listMissingFiles().sort(
      (first, second) =>
        (failureCounts.get(first) ?? 0) - (failureCounts.get(second) ?? 0) ||
        (references.get(second) ?? 0) - (references.get(first) ?? 0),
    );
  };

  const fetchFile = async (fileRef: string): Promise<MediaFailure | null> => {
    // A download says nothing about a row version that the server has yet to receive.
    const isRowPushed = syncEngine.status.getState().pendingEntryCount === 0;
    const rowVersion = isRowPushed ? getReferences().get(fileRef) : undefined;
    const result = await api.downloadMedia(fileRef);
    if (signal.aborted) return null;
    if (hasErrorCode(result, "unauthorized")) context.onUnauthorized();
    if (result.kind !== "ok") return result;
    // The record precedes the file, because a file without one counts as a pending upload.
    uploadRecords.setState(fileRef, rowVersion ?? UNKNOWN_ROW_VERSION);
    await localFiles.saveFile(fileRef, result.value);
    onFileSaved();
    return null;
  };

  const downloadFile = (fileRef: string): Promise<MediaFailure | null> => {
    const download =
      runningDownloads.get(fileRef) ??
      fetchFile(fileRef)
        .catch(() => ({ kind: "storage-error" as const }))
        .finally(() => runningDownloads.delete(fileRef));
    runningDownloads.set(fileRef, download);
    return download;
  };

  const runPass = async () => {
    for (const fileRef of listDueFiles()) {
      if (signal.aborted) return "done";
      if (localFiles.fileRefs.has(fileRef) || !getReferences().has(fileRef)) continue;
      const result = await downloadFile(fileRef);
      // A row arrives before its file, so `not_found` is normal until the other device has uploaded.
      const isNotFound = result?.kind === "server-error" && hasErrorCode(result, "not_found");
      if (isNotFound) notFoundCounts.set(fileRef, (notFoundCounts.get(fileRef) ?? 0) + 1);
      failure = isNotFound ? null : result;
      if (failure) {
        failureCounts.set(fileRef, (failureCounts.get(fileRef) ?? 0) + 1);
        break;
      }
    }
    context.publishStatus();
    const needsRetry = (fileRef: string) => failure || (notFoundCounts.get(fileRef) ?? 0) <= MAX_TIMED_NOT_FOUND_COUNT;
    return !signal.aborted && listMissingFiles().some(needsRetry) ? "retry" : "done";
  };

  return {
    ...createRetryLoop(runPass, signal),
    getStatus: () => {
      const pendingCount = listMissingFiles().length;
      return { pendingCount, failure: pendingCount > 0 ? failure : null };
    },
    downloadFile,
  };
};
