import {
  ARCHIVED_TABLES,
  type Change,
  createId,
  isTableName,
  ROW_SCHEMAS,
  type TableName,
} from "@cloverleaf/core/schema";
import isDeepEqual from "fast-deep-equal";
import { z } from "zod";
import type { CurrentRows } from "./current-rows";
import type { Transaction } from "./logbook-store";
import { createTableIndexes, overlayChildren } from "./row-index";
import { getChildTables } from "./row-relations";
import { isLive, type RowVersion } from "./row-version";

type Payload = Change["payload"];

export class InvalidRowError extends Error {
  override readonly name = "InvalidRowError";
}

/** A change and the version that it replaces. */
export type RowEdit = { change: Change; previous: RowVersion | undefined };

/** The operations of the store and the sync engine, in addition to those of a `Transaction`. */
export type TransactionBuilder = Transaction & {
  /** Makes the content and the deletion state of `version` current again. */
  restoreVersion(version: Change): void;
  /** Restores the deleted ancestors of `version`, outermost first. */
  restoreAncestors(version: Change): void;
  /** Reverts the fields and the deletion state that `edit` changed, and keeps later edits of other fields. */
  revertEdit(edit: RowEdit): void;
  /** Returns one edit for each row that differs from its version before the transaction. */
  listEdits(): RowEdit[];
};

/** Returns whether two versions of a row have the same deletion state and fields, `updatedAt` aside. */
export const haveSameContent = (left: Change, right: Change): boolean =>
  (left.op === "delete") === (right.op === "delete") &&
  isDeepEqual({ ...left.payload, updatedAt: 0 }, { ...right.payload, updatedAt: 0 });

const isJsonPrimitive = (value: unknown): boolean =>
  value === null || (value !== undefined && typeof value !== "object");

/** Returns `row` as a restart reads it, sharing no nested object with the caller. */
const normalizeRow = (row: Payload): Payload =>
  Object.values(row).every(isJsonPrimitive) ? row : (JSON.parse(JSON.stringify(row)) as Payload);

export const createTransaction = (
  currentRows: CurrentRows,
  getDeviceId: () => string,
  currentTime: number,
): TransactionBuilder => {
  const getWrittenRows = createTableIndexes();
  const editsByChangeId = new Map<string, RowEdit>();

  const getLatest = (table: string, rowId: string): RowVersion | undefined =>
    getWrittenRows(table).rows.get(rowId) ?? currentRows.getVersion(table, rowId);

  const writeRow = (
    table: string,
    rowId: string,
    latest: RowVersion | undefined,
    fields: Payload,
    isDeleted: boolean,
    editedAt = currentTime,
  ): Payload => {
    const earlierEdit = latest && editsByChangeId.get(latest.id);
    const previous = earlierEdit ? earlierEdit.previous : latest;
    const updatedAt = Math.max(editedAt, previous ? previous.updatedAt + 1 : 0);
    const row = { ...fields, id: rowId, updatedAt };
    const error = isTableName(table) ? ROW_SCHEMAS[table].safeParse(row).error : undefined;
    if (error) throw new InvalidRowError(`Invalid ${table} row ${rowId}: ${z.prettifyError(error)}`, { cause: error });

    const change: Change = {
      id: earlierEdit?.change.id ?? createId(),
      deviceId: getDeviceId(),
      table,
      rowId,
      op: isDeleted ? "delete" : previous ? "update" : "insert",
      payload: normalizeRow(row),
      updatedAt,
      baseChangeId: previous?.id ?? null,
    };
    getWrittenRows(table).setRow(change);
    editsByChangeId.set(change.id, { change, previous });
    return change.payload;
  };

  /** Children come first, so that no batch boundary leaves a live row under a tombstone. */
  const deleteTree = (table: string, rowId: string, latest: RowVersion | undefined, fields: Payload): void => {
    for (const childTable of getChildTables(table)) {
      const children = overlayChildren(currentRows.listChildren(childTable, rowId), getWrittenRows(childTable), rowId);
      for (const child of children.filter(isLive)) deleteTree(childTable, child.rowId, child, child.payload);
    }
    writeRow(table, rowId, latest, fields, true);
  };

  const restoreAncestors = (version: Change): void => {
    const parent = currentRows.getParent(version);
    if (!parent) return;
    restoreAncestors(parent);
    if (parent.op === "delete") insertRow(parent.table, {}, parent.rowId);
  };

  const insertRow = (table: string, fields: Payload, rowId?: string): Payload => {
    const latest = rowId === undefined ? undefined : getLatest(table, rowId);
    return writeRow(table, rowId ?? createId(), latest, latest ? { ...latest.payload, ...fields } : fields, false);
  };

  const updateRow = (table: TableName, row: { id: string }, fields: Payload): Payload => {
    const latest = getLatest(table, row.id);
    // Archived gear stays archived. Any other row is restored, because an edit of a tombstone would never be seen.
    const isDeleted = latest?.op === "delete" && ARCHIVED_TABLES.has(table);
    return writeRow(table, row.id, latest, { ...(latest?.payload ?? row), ...fields }, isDeleted);
  };

  return {
    insertRow: insertRow as Transaction["insertRow"],
    updateRow: updateRow as Transaction["updateRow"],
    importRow: (table, row, isArchived) => {
      const latest = getLatest(table, row.id);
      const isStoredNewer = latest !== undefined && latest.updatedAt > row.updatedAt;
      if (isStoredNewer && (latest.op === "delete") === isArchived) return;
      writeRow(table, row.id, latest, isStoredNewer ? latest.payload : row, isArchived, row.updatedAt);
    },
    deleteRow: (table, row) => {
      const latest = getLatest(table, row.id);
      deleteTree(table, row.id, latest, latest?.payload ?? row);
    },
    restoreAncestors,
    restoreVersion: (version) => {
      const { table, rowId, op, payload } = version;
      if (op === "delete") return deleteTree(table, rowId, getLatest(table, rowId), payload);
      restoreAncestors(version);
      writeRow(table, rowId, getLatest(table, rowId), payload, false);
    },
    revertEdit: ({ change, previous }) => {
      const latest = getLatest(change.table, change.rowId);
      if (!latest) return;
      const fields = { ...latest.payload };
      const previousFields = (previous ?? change).payload;
      for (const field of Object.keys({ ...previousFields, ...change.payload })) {
        if (!isDeepEqual(previousFields[field], change.payload[field])) fields[field] = previousFields[field];
      }
      const wasDeleted = !previous || previous.op === "delete";
      const isDeleted = wasDeleted === (change.op === "delete") ? latest.op === "delete" : wasDeleted;
      writeRow(change.table, change.rowId, latest, fields, isDeleted);
    },
    listEdits: () =>
      Array.from(editsByChangeId.values()).filter(
        ({ change, previous }) => !previous || !haveSameContent(change, previous),
      ),
  };
};
