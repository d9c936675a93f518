import { runInTimeSlices } from "@cloverleaf/core/scheduling";
import { type ChangeQueue, loadChangeQueue } from "./change-queue";
import { createCurrentRows, type CurrentRows } from "./current-rows";
import { loadDeviceIdentity } from "./device-identity";
import type { Commit, LogbookStore } from "./logbook-store";
import { createLogbookView, type LogbookView } from "./logbook-view";
import type { RecordStorage } from "./record-storage";
import { openServerRows, type ServerRows } from "./server-rows";
import { createTransaction, type RowEdit, type TransactionBuilder } from "./transaction";

export type LocalDatabase = {
  serverRows: ServerRows;
  queue: ChangeQueue;
  currentRows: CurrentRows;
  view: LogbookView;
  commit<Result>(description: string, write: (transaction: TransactionBuilder) => Result): Commit<Result>;
  commitInSlices: LogbookStore["commitInSlices"];
};

type LocalDatabaseOptions = {
  /** A guest's commits go directly to the stored rows. */
  isGuest: boolean;
  getCurrentTime(): number;
  onCommit(): void;
  /** Called before a corrupt server row is discarded. When it throws, the row stays in the storage. */
  onCorruption(): void;
};

export const openLocalDatabase = (
  storage: RecordStorage,
  { isGuest, getCurrentTime, onCommit, onCorruption }: LocalDatabaseOptions,
): LocalDatabase => {
  const { getDeviceId, renewDeviceId } = loadDeviceIdentity(storage);
  const serverRows = openServerRows(storage, () => {
    try {
      renewDeviceId();
    } finally {
      onCorruption();
    }
  });
  const queue = loadChangeQueue(storage, getCurrentTime);
  const currentRows = createCurrentRows(serverRows, queue);
  const view = createLogbookView(currentRows);

  const beginTransaction = (): TransactionBuilder =>
    createTransaction(currentRows, getDeviceId, Math.floor(getCurrentTime()));

  /** Returns the function that undoes `edits`. */
  const saveEdits = (
    description: string,
    edits: readonly RowEdit[],
    currentVersions?: RowEdit["previous"][],
  ): (() => void) => {
    if (edits.length > 0) {
      const changes = edits.map(({ change }) => change);
      const writeChanges = (): void =>
        isGuest ? serverRows.saveRows(changes) : queue.appendEntry(description, changes);
      view.applyWrite(changes, writeChanges, currentVersions);
      onCommit();
    }
    return () => void commit(`Undo: ${description}`, ({ revertEdit }) => [...edits].reverse().forEach(revertEdit));
  };

  const commit: LocalDatabase["commit"] = (description, write) => {
    const transaction = beginTransaction();
    const result = write(transaction);
    const edits = transaction.listEdits();
    const currentVersions = edits.map(({ previous }) => previous);
    return { result, undo: saveEdits(description, edits, currentVersions) };
  };

  const commitInSlices: LocalDatabase["commitInSlices"] = async (description, write, options) => {
    const transaction = beginTransaction();
    const result = await runInTimeSlices(write(transaction), options);
    // A pull may have replaced a row between two slices, so the view looks up the current versions itself.
    return { result, undo: saveEdits(description, transaction.listEdits()) };
  };

  return { serverRows, queue, currentRows, view, commit, commitInSlices };
};
