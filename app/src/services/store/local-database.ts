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

  const saveEdits = <Result>(description: string, edits: readonly RowEdit[], result: Result): Commit<Result> => {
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

  const commit: LocalDatabase["commit"] = (description, write) => {
    const transaction = beginTransaction();
    const result = write(transaction);
    return saveEdits(description, transaction.listEdits(), result);
  };

  const hasCurrentBase = ({ change, previous }: RowEdit): boolean =>
    currentRows.getVersion(change.table, change.rowId)?.id === previous?.id;

  const commitInSlices: LocalDatabase["commitInSlices"] = async (description, write, options) => {
    const transaction = beginTransaction();
    const result = await runInTimeSlices(write(transaction), options);
    const edits = transaction.listEdits();
    return edits.every(hasCurrentBase)
      ? saveEdits(description, edits, result)
      : commitInSlices(description, write, options);
  };

  return { serverRows, queue, currentRows, view, commit, commitInSlices };
};
