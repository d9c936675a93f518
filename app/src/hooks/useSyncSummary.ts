import { useFocusedStore } from "./useFocusedStore";
import { useSession } from "./useRuntime";

/** `pendingCount` is queue entries plus photo uploads. */
export const useSyncSummary = (): { isOnline: boolean; pendingCount: number; noticeCount: number } => {
  const { syncEngine, media } = useSession();
  return {
    isOnline: useFocusedStore(syncEngine.status, (status) => status.failure === null),
    pendingCount:
      useFocusedStore(syncEngine.status, (status) => status.pendingEntryCount) +
      useFocusedStore(media.status, (status) => status.pendingUploadCount),
    noticeCount:
      useFocusedStore(syncEngine.status, (status) => status.notices.length) +
      useFocusedStore(media.status, (status) => status.refusals.length),
  };
};
