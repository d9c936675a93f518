import { useStore } from "zustand";
import { useSession } from "./useRuntime";

/** `pendingCount` is queue entries plus photo uploads. */
export const useSyncSummary = (): { isOnline: boolean; pendingCount: number; noticeCount: number } => {
  const { syncEngine, media } = useSession();
  return {
    isOnline: useStore(syncEngine.status, (status) => status.failure === null),
    pendingCount:
      useStore(syncEngine.status, (status) => status.pendingEntryCount) +
      useStore(media.status, (status) => status.pendingUploadCount),
    noticeCount:
      useStore(syncEngine.status, (status) => status.notices.length) +
      useStore(media.status, (status) => status.refusals.length),
  };
};
