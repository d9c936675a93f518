import { markSessionSynced } from "../accounts/sessions";
import type { StorageQuotas } from "../config";
import { saveMedia } from "../media/media-upload";
import type { ServerStore, SessionUser } from "../store/server-store";
import { isEndCursor } from "../sync/cursor";
import { pullChanges } from "../sync/pull";
import { pushChanges } from "../sync/push";
import type { Logbook } from "./logbook";

export const createMemberLogbook = (
  store: ServerStore,
  user: SessionUser,
  tokenHash: string,
  quotas: StorageQuotas,
): Logbook => ({
  pullChanges: async (cursor) => {
    // Only the cursor of a later request shows that a response reached the device.
    if (isEndCursor(cursor, user.latestMarker)) await markSessionSynced(store, user, tokenHash);
    return pullChanges(store, user, cursor);
  },
  pushChanges: (push) => pushChanges(store, user.id, push, quotas.maxRowStorageBytes),
  saveMedia: (mediaId, file) => saveMedia(store, user.id, { mediaId, file }, quotas.maxMediaStorageBytes),
  findMediaInfo: (mediaId) => store.findMediaInfo(user.id, mediaId),
  readMediaBytes: (mediaId) => store.readMediaBytes(user.id, mediaId),
});
