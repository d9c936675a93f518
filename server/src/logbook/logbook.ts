import type { MediaFile, MediaInfo } from "../store/server-store";
import type { Cursor } from "../sync/cursor";
import type { PullOutcome } from "../sync/pull";
import type { Push, PushOutcome } from "../sync/push";

/** The data of the authenticated user. The sync and media routes have no other access to the store. */
export type Logbook = {
  pullChanges(cursor: Cursor): Promise<PullOutcome>;
  pushChanges(push: Push): Promise<PushOutcome>;
  saveMedia(mediaId: string, file: MediaFile): Promise<void>;
  findMediaInfo(mediaId: string): Promise<MediaInfo | undefined>;
  readMediaBytes(mediaId: string): Promise<Buffer | undefined>;
};
