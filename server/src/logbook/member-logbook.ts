import type { StorageQuotas } from "../config";
import { saveMedia } from "../media/media-upload";
import type { DataStore, SessionUser } from "../store/server-store";
import { pullChanges } from "../sync/pull";
import { pushChanges } from "../sync/push";
import type { Logbook } from "./logbook";

export const createMemberLogbook = (store: DataStore, user: SessionUser, quotas: StorageQuotas): Logbook => ({
  pullChanges: (cursor) => pullChanges(store, user, cursor),
  pushChanges: (push) => pushChanges(store, user.id, push, quotas.maxRowStorageBytes),
  saveMedia: (mediaId, file) => saveMedia(store, user.id, { mediaId, file }, quotas.maxMediaStorageBytes),
  findMediaInfo: (mediaId) => store.findMediaInfo(user.id, mediaId),
  readMediaBytes: (mediaId) => store.readMediaBytes(user.id, mediaId),
});
