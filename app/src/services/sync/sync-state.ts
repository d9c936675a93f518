import type { RecordStorage } from "../store/record-storage";

const CURSOR_KEY = "sync/cursor";
const LAST_SYNCED_AT_KEY = "sync/last-synced-at";
const REPAIR_KEY = "sync/needs-repair";

export type SyncState = {
  getCursor(): string | null;
  saveCursor(cursor: string | null): void;
  getLastSyncedAt(): number | null;
  saveLastSyncedAt(time: number): void;
  /** Records that a stored row was corrupt and must be fetched again. */
  requestRepair(): void;
  /** Returns 0 when no repair is due. */
  getRepairRequestCount(): number;
  /** Clears the requests, unless another arrived since `getRepairRequestCount` returned `requestCount`. */
  completeRepair(requestCount: number): void;
};

export const loadSyncState = (storage: RecordStorage): SyncState => {
  let cursor = storage.getString(CURSOR_KEY) ?? null;
  let repairRequestCount = storage.getString(REPAIR_KEY) === undefined ? 0 : 1;

  return {
    getCursor: () => cursor,
    saveCursor: (nextCursor) => {
      if (nextCursor === cursor) return;
      if (nextCursor === null) storage.remove(CURSOR_KEY);
      else storage.set(CURSOR_KEY, nextCursor);
      cursor = nextCursor;
    },
    getLastSyncedAt: () => {
      const time = Number(storage.getString(LAST_SYNCED_AT_KEY));
      return Number.isNaN(time) ? null : time;
    },
    saveLastSyncedAt: (time) => storage.set(LAST_SYNCED_AT_KEY, String(time)),
    requestRepair: () => {
      repairRequestCount++;
      storage.set(REPAIR_KEY, "true");
    },
    getRepairRequestCount: () => repairRequestCount,
    completeRepair: (requestCount) => {
      if (requestCount !== repairRequestCount) return;
      storage.remove(REPAIR_KEY);
      repairRequestCount = 0;
    },
  };
};
