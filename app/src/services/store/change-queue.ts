import { createId } from "@cloverleaf/core/schema";
import type { RecordStorage } from "./record-storage";
import { createTableIndexes, type RowIndex } from "./row-index";
import { isRowVersion, type RowVersion } from "./row-version";

const ENTRY_KEY_PREFIX = "queue/";
/** Holds the id of an entry's last acknowledged change, so that a large entry is never rewritten. */
const PROGRESS_KEY_PREFIX = "queue-progress/";

type EntryHeader = { id: string; description: string; createdAt: number };

/** `changes` holds the changes that the server has not acknowledged. */
export type QueueEntry = EntryHeader & { sequence: number; changes: readonly RowVersion[] };

export type ChangeQueue = {
  listEntries(): readonly QueueEntry[];
  /** Returns the latest queued version of each row of `table`. */
  getOverlay(table: string): RowIndex;
  /** Returns whether a queued change edits the version `changeId`. */
  hasSuccessor(changeId: string): boolean;
  peekChanges(maxCount: number): RowVersion[];
  appendEntry(description: string, changes: readonly RowVersion[]): void;
  /** Puts those of `changes` that are not queued yet before every other entry. */
  prependEntry(description: string, changes: readonly RowVersion[]): void;
  /** Removes the first `changeCount` changes. */
  removeChanges(changeCount: number): void;
};

const isHeader = (record: Partial<EntryHeader>): record is EntryHeader => typeof record.description === "string";

const readEntry = (storage: RecordStorage, sequence: number, startedEntryIds: ReadonlySet<string>): QueueEntry => {
  const { records } = storage.readRecords<EntryHeader | RowVersion>(
    ENTRY_KEY_PREFIX + sequence,
    (record) => isHeader(record) || isRowVersion(record),
  );
  const changes = records.filter((record) => !isHeader(record)) as RowVersion[];
  const header = records.find(isHeader) ?? {
    id: createId(),
    description: "Recovered changes",
    createdAt: changes[0]?.updatedAt ?? 0,
  };
  if (startedEntryIds.has(header.id)) {
    const acknowledgedId = storage.getString(PROGRESS_KEY_PREFIX + header.id);
    changes.splice(0, changes.findIndex(({ id }) => id === acknowledgedId) + 1);
  }
  return { ...header, sequence, changes };
};

export const loadChangeQueue = (storage: RecordStorage, getCurrentTime: () => number): ChangeQueue => {
  const getOverlay = createTableIndexes();
  const successorCounts = new Map<string, number>();
  const startedEntryIds = new Set(storage.listInitialKeySuffixes(PROGRESS_KEY_PREFIX));
  const entries = storage
    .listInitialKeySuffixes(ENTRY_KEY_PREFIX)
    .map(Number)
    .sort((left, right) => left - right)
    .map((sequence) => readEntry(storage, sequence, startedEntryIds));

  const countSuccessor = ({ baseChangeId }: RowVersion, increment: number): void => {
    if (baseChangeId === null) return;
    const successorCount = (successorCounts.get(baseChangeId) ?? 0) + increment;
    if (successorCount > 0) successorCounts.set(baseChangeId, successorCount);
    else successorCounts.delete(baseChangeId);
  };

  const indexChange = (change: RowVersion): void => {
    getOverlay(change.table).setRow(change);
    countSuccessor(change, 1);
  };

  const unindexChange = (change: RowVersion): void => {
    const overlay = getOverlay(change.table);
    if (overlay.rows.get(change.rowId) === change) overlay.removeRow(change.rowId);
    countSuccessor(change, -1);
  };

  const writeEntry = (sequence: number, description: string, changes: readonly RowVersion[]): QueueEntry => {
    const header = { id: createId(), description, createdAt: getCurrentTime() };
    storage.writeRecords(ENTRY_KEY_PREFIX + sequence, [header, ...changes]);
    return { ...header, sequence, changes };
  };

  for (const entry of entries) entry.changes.forEach(indexChange);

  return {
    listEntries: () => entries,
    getOverlay,
    hasSuccessor: (changeId) => successorCounts.has(changeId),
    peekChanges: (maxCount) => {
      const batch: RowVersion[] = [];
      for (const { changes } of entries) {
        if (batch.length === maxCount) break;
        batch.push(...changes.slice(0, maxCount - batch.length));
      }
      return batch;
    },
    appendEntry: (description, changes) => {
      entries.push(writeEntry((entries.at(-1)?.sequence ?? 0) + 1, description, changes));
      changes.forEach(indexChange);
    },
    prependEntry: (description, candidates) => {
      const queuedIds = new Set(entries.flatMap((entry) => entry.changes.map(({ id }) => id)));
      const changes = candidates.filter(({ id }) => !queuedIds.has(id));
      if (changes.length === 0) return;
      entries.unshift(writeEntry((entries[0]?.sequence ?? 0) - 1, description, changes));
      for (const change of changes) {
        if (getOverlay(change.table).rows.has(change.rowId)) countSuccessor(change, 1);
        else indexChange(change);
      }
    },
    removeChanges: (changeCount) => {
      let remainingCount = changeCount;
      for (let entry = entries[0]; entry && entry.changes.length <= remainingCount; entry = entries[0]) {
        storage.remove(ENTRY_KEY_PREFIX + entry.sequence);
        entries.shift();
        entry.changes.forEach(unindexChange);
        remainingCount -= entry.changes.length;
        if (startedEntryIds.delete(entry.id)) storage.remove(PROGRESS_KEY_PREFIX + entry.id);
      }

      const splitEntry = entries[0];
      const lastChange = splitEntry?.changes[remainingCount - 1];
      if (!splitEntry || !lastChange) return;
      storage.set(PROGRESS_KEY_PREFIX + splitEntry.id, lastChange.id);
      startedEntryIds.add(splitEntry.id);
      splitEntry.changes.slice(0, remainingCount).forEach(unindexChange);
      splitEntry.changes = splitEntry.changes.slice(remainingCount);
    },
  };
};
