import { hasErrorCode, type ApiResult } from "../api";
import type { MediaContext } from "./media-context";
import type { MediaFailure, UploadRefusal } from "./media-service";
import { describeRefusal } from "./refusal-messages";
import { createRetryLoop, type RetryLoop } from "./retry-loop";
import { UNKNOWN_ROW_VERSION } from "./upload-records";

/** A refusal costs a whole upload, often on mobile data, so it is repeated rarely. */
const REFUSAL_RETRY_DELAY_MS = 3_600_000;

export type Uploader = RetryLoop & {
  getStatus(): { pendingCount: number; failure: MediaFailure | null; refusals: UploadRefusal[] };
  /** Retries the refused files once the pending rows, which may free quota, are on the server. */
  expireRefusals(): void;
  handleSyncStart(): void;
  /** Call when a sync has ended without a failure and with an empty queue. */
  handleSyncCompletion(): void;
};

/**
 * A file uploads whatever the state of the row queue. The server can lose it afterwards, through a deletion that is
 * later undone or through a restore from backup. So each upload and each new row version is followed by a complete
 * sync and then a check of the server's copy. From that check on, the sync cursor reveals a restore.
 */
export const createUploader = (context: MediaContext): Uploader => {
  const { api, directory, syncEngine, localFiles, uploadRecords, getReferences, signal } = context;
  const { isPending } = uploadRecords;
  const refusals = new Map<string, UploadRefusal>();
  const refusalTimes = new Map<string, number>();
  const failureCounts = new Map<string, number>();
  const filesSentDuringSync = new Set<string>();
  /** The row version of each file whose check is due. */
  let dueChecks = new Map<string, number>();
  let failure: MediaFailure | null = null;

  const listReferencedFiles = (): string[] => {
    const references = getReferences();
    return [...localFiles.fileRefs].filter((fileRef) => references.has(fileRef));
  };

  const isDue = (fileRef: string): boolean => {
    if (!isPending(fileRef)) return dueChecks.has(fileRef);
    if (!refusals.has(fileRef)) return true;
    const refusalAgeMs = Math.abs(Date.now() - (refusalTimes.get(fileRef) ?? -Infinity));
    return refusalAgeMs >= REFUSAL_RETRY_DELAY_MS && syncEngine.status.getState().pendingEntryCount === 0;
  };

  /** Files that failed go last, so that one that a proxy always drops does not block the others. */
  const listDueFiles = (): string[] =>
    listReferencedFiles()
      .filter(isDue)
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

  const confirmFile = async (fileRef: string): Promise<MediaFailure | null> => {
    const rowVersion = dueChecks.get(fileRef) ?? UNKNOWN_ROW_VERSION;
    const result = await ensureServerCopy(fileRef);
    if (signal.aborted) return null;
    if (!result) {
      localFiles.markMissing(fileRef);
    } else if (result.kind === "ok") {
      const wasSent = isPending(fileRef);
      uploadRecords.setState(fileRef, wasSent ? UNKNOWN_ROW_VERSION : rowVersion);
      if (wasSent) filesSentDuringSync.add(fileRef);
      if (wasSent || dueChecks.get(fileRef) === rowVersion) dueChecks.delete(fileRef);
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
      if (signal.aborted) break;
      if (!getReferences().has(fileRef)) continue;
      failure = await confirmFile(fileRef).catch(() => ({ kind: "storage-error" as const }));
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
      const pendingFiles = listReferencedFiles().filter(isPending);
      return {
        pendingCount: pendingFiles.length,
        failure: pendingFiles.length > 0 ? failure : null,
        refusals: pendingFiles.flatMap((fileRef) => refusals.get(fileRef) ?? []),
      };
    },
    expireRefusals: () => refusalTimes.clear(),
    handleSyncStart: () => filesSentDuringSync.clear(),
    handleSyncCompletion: () => {
      const needsCheck = ([fileRef, rowVersion]: [string, number]): boolean =>
        uploadRecords.getState(fileRef) !== rowVersion && !isPending(fileRef) && !filesSentDuringSync.has(fileRef);
      dueChecks = new Map([...getReferences()].filter(needsCheck));
    },
  };
};
