import type { StorageQuotas } from "../config";
import { saveMedia } from "../media/media-upload";
import type { DataStore } from "../store/server-store";
import { pullChanges } from "../sync/pull";
import { pushChanges } from "../sync/push";
import type { Logbook } from "./logbook";

export const createMemberLogbook = (store: DataStore, userId: string, quotas: StorageQuotas): Logbook => ({
  pullChanges: (cursor) => pullChanges(store, userId, cursor),
  pushChanges: (cursor, changes) => pushChanges(store, userId, { cursor, changes }, quotas.maxRowStorageBytes),
  saveMedia: (mediaId, file) => saveMedia(store, userId, { mediaId, file }, quotas.maxMediaStorageBytes),
  findMediaInfo: (mediaId) => store.findMediaInfo(userId, mediaId),
  readMediaBytes: (mediaId) => store.readMediaBytes(userId, mediaId),
});
