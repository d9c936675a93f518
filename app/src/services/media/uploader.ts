import { hasErrorCode, type ApiResult } from "../api";
import type { MediaContext } from "./media-context";
import type { MediaFailure, UploadRefusal } from "./media-service";
import { describeRefusal } from "./refusal-messages";
import { createRetryLoop, type RetryLoop } from "./retry-loop";

/** A refusal costs a whole upload, often on mobile data, so it is repeated rarely. */
export const REFUSAL_RETRY_DELAY_MS = 3_600_000;

export type Uploader = RetryLoop & {
  getStatus(): { pendingCount: number; failure: MediaFailure | null; refusals: UploadRefusal[] };
  /** Includes the refused files in the next pass. */
  expireRefusals(): void;
};

/**
 * The server frees a file when its row is deleted, and any device may restore that row, even without seeing the
 * deletion. So each new row version of a local file is followed by a check of the server's copy.
 */
export const createUploader = (context: MediaContext): Uploader => {
  const { api, directory, syncEngine, localFiles, uploadRecords, getReferences, signal } = context;
  const refusals = new Map<string, UploadRefusal>();
  const refusalTimes = new Map<string, number>();
  const failureCounts = new Map<string, number>();
  let failure: MediaFailure | null = null;

  const listUnconfirmedFiles = (): string[] => {
    const references = getReferences();
    return [...localFiles.fileRefs].filter(
      (fileRef) => references.has(fileRef) && uploadRecords.getState(fileRef) !== references.get(fileRef),
    );
  };

  /** Files that failed go last, so that one that a proxy always drops does not block the others. */
  const listDueFiles = (): string[] =>
    listUnconfirmedFiles()
      .filter((fileRef) => Math.abs(Date.now() - (refusalTimes.get(fileRef) ?? -Infinity)) >= REFUSAL_RETRY_DELAY_MS)
      .sort((first, second) => (failureCounts.get(first) ?? 0) - (failureCounts.get(second) ?? 0));

  /** Returns null when the local file is gone. */
  const ensureServerCopy = async (fileRef: string): Promise<ApiResult<unknown> | null> => {
    // After a failure only the response may have been lost, and a check is far cheaper than an upload.
    if (uploadRecords.getState(fileRef) !== "new" || failureCounts.has(fileRef)) {
      const check = await api.hasMedia(fileRef);
      if (check.kind !== "ok" || check.value || signal.aborted) return check;
      uploadRecords.setState(fileRef, "new");
      context.publishStatus();
    }
    const filePart = await directory.getUploadPart(fileRef);
    return filePart && api.uploadMedia(fileRef, filePart);
  };

  const confirmFile = async (fileRef: string, rowVersion: number): Promise<MediaFailure | null> => {
    const wasRequeued = uploadRecords.getState(fileRef) === "requeued";
    const result = await ensureServerCopy(fileRef);
    if (signal.aborted) return null;
    if (!result) {
      localFiles.markMissing(fileRef);
    } else if (result.kind === "ok") {
      const predatesRestore = !wasRequeued && uploadRecords.getState(fileRef) === "requeued";
      if (!predatesRestore) uploadRecords.setState(fileRef, rowVersion);
      refusals.delete(fileRef);
    } else {
      if (hasErrorCode(result, "unauthorized")) context.onUnauthorized();
      const message = describeRefusal(result);
      if (!message) return result;
      refusals.set(fileRef, { fileRef, message });
      refusalTimes.set(fileRef, Date.now());
    }
    return null;
  };

  const runPass = async () => {
    for (const fileRef of listDueFiles()) {
      // Rows go first: a queued deletion, since undone, would free the file after its upload.
      if (signal.aborted || syncEngine.status.getState().pendingEntryCount > 0) break;
      const rowVersion = getReferences().get(fileRef);
      if (rowVersion === undefined) continue;
      failure = await confirmFile(fileRef, rowVersion).catch(() => ({ kind: "storage-error" as const }));
      context.publishStatus();
      if (failure) {
        failureCounts.set(fileRef, (failureCounts.get(fileRef) ?? 0) + 1);
        return "retry";
      }
    }
    failure = null;
    return "done";
  };

  return {
    ...createRetryLoop(runPass, signal),
    getStatus: () => {
      const pendingFiles = listUnconfirmedFiles().filter(
        (fileRef) => typeof uploadRecords.getState(fileRef) !== "number",
      );
      return {
        pendingCount: pendingFiles.length,
        failure: pendingFiles.length > 0 ? failure : null,
        refusals: pendingFiles.flatMap((fileRef) => refusals.get(fileRef) ?? []),
      };
    },
    expireRefusals: () => refusalTimes.clear(),
  };
};
