import { createId } from "@cloverleaf/core/schema";
import { type ChangeQueue, loadChangeQueue } from "./change-queue";
import { createCurrentRows, type CurrentRows } from "./current-rows";
import type { Commit } from "./logbook-store";
import { createLogbookView, type LogbookView } from "./logbook-view";
import type { RecordStorage } from "./record-storage";
import { openServerRows, type ServerRows } from "./server-rows";
import { createTransaction, type TransactionBuilder } from "./transaction";

const DEVICE_ID_KEY = "device-id";

export type LocalDatabase = {
  serverRows: ServerRows;
  queue: ChangeQueue;
  currentRows: CurrentRows;
  view: LogbookView;
  commit<Result>(description: string, write: (transaction: TransactionBuilder) => Result): Commit<Result>;
};

type LocalDatabaseOptions = {
  /** A guest's commits go directly to the stored rows. */
  isGuest: boolean;
  getCurrentTime(): number;
  onCommit(): void;
  /** Called before a corrupt server row is discarded. When it throws, the row stays in the storage. */
  onCorruption(): void;
};

const loadDeviceId = (storage: RecordStorage): string => {
  let deviceId = storage.getString(DEVICE_ID_KEY);
  // Every stored row repeats the id, and 48 random bits are enough to tell one user's devices apart.
  if (!deviceId) storage.set(DEVICE_ID_KEY, (deviceId = createId().slice(-12)));
  return deviceId;
};

export const openLocalDatabase = (
  storage: RecordStorage,
  { isGuest, getCurrentTime, onCommit, onCorruption }: LocalDatabaseOptions,
): LocalDatabase => {
  const deviceId = loadDeviceId(storage);
  const serverRows = openServerRows(storage, onCorruption);
  const queue = loadChangeQueue(storage, getCurrentTime);
  const currentRows = createCurrentRows(serverRows, queue);
  const view = createLogbookView(currentRows);

  const commit: LocalDatabase["commit"] = (description, write) => {
    const transaction = createTransaction(currentRows, deviceId, Math.floor(getCurrentTime()));
    const result = write(transaction);
    const edits = transaction.listEdits();
    if (edits.length > 0) {
      const changes = edits.map(({ change }) => change);
      view.applyWrite(
        changes,
        () => (isGuest ? serverRows.saveRows(changes) : queue.appendEntry(description, changes)),
        edits.map(({ previous }) => previous),
      );
      onCommit();
    }
    const undo = (): void =>
      void commit(`Undo: ${description}`, ({ revertEdit }) => [...edits].reverse().forEach(revertEdit));
    return { result, undo };
  };

  return { serverRows, queue, currentRows, view, commit };
};
