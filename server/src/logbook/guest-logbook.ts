import { loadSampleLogbook } from "../demo/sample-logbook";
import { resolveBatch } from "../sync/conflict-resolution";
import type { Cursor } from "../sync/cursor";
import type { Logbook } from "./logbook";

const END_CURSOR: Cursor = { position: 1, marker: { number: 1, token: "guest" } };

/** Serves the sample logbook and discards every write. It has no access to a store. */
export const guestLogbook: Logbook = {
  pullChanges: async ({ position }) => ({
    cursor: END_CURSOR,
    changeJsons: position > 0 ? [] : (await loadSampleLogbook()).changes.map((change) => JSON.stringify(change)),
    remainingRowCount: 0,
  }),
  pushChanges: async ({ cursor, changes }) => ({
    cursor,
    outcomes: resolveBatch(changes, { rows: [], receipts: [] }).outcomes,
  }),
  saveMedia: async () => {},
  findMediaInfo: async (mediaId) => {
    const file = (await loadSampleLogbook()).mediaFiles.get(mediaId);
    return file && { contentType: file.contentType, byteCount: file.bytes.length, releasedAt: null };
  },
  readMediaBytes: async (mediaId) => (await loadSampleLogbook()).mediaFiles.get(mediaId)?.bytes,
};
