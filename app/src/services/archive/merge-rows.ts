import type { ArchiveRow, RowSet } from "@cloverleaf/core/archive";
import { PARENT_REFERENCES, type ListedTableName, type ParentReference, type TableName } from "@cloverleaf/core/schema";
import isDeepEqual from "fast-deep-equal";
import type { LogbookReader } from "../store";

/** `kept`: the logbook has the same or a newer version. `deleted`: the logbook has deleted the row or an ancestor. */
export type RowOutcome = "added" | "updated" | "kept" | "deleted";
export type RowClassifier = (rowSet: RowSet, row: ArchiveRow) => RowOutcome;

const REFERENCES: Partial<Record<TableName, readonly ParentReference[]>> = PARENT_REFERENCES;

/** Shots and impacts are looked up by id too, because a row may have moved to another parent since the export. */
const getStoredRow = (logbook: LogbookReader, table: TableName, rowId: string): ArchiveRow | undefined =>
  logbook.getRow(table as ListedTableName, rowId);

/** The returned function must see parents before their children. */
export const createRowClassifier = (logbook: LogbookReader): RowClassifier => {
  const deletedIds = new Set<string>();

  const hasDeletedParent = (table: TableName, row: ArchiveRow): boolean => {
    const reference = REFERENCES[table]?.find(({ field }) => row[field] != null);
    if (!reference) return false;
    const parentId = row[reference.field] as string;
    return deletedIds.has(parentId) || logbook.isDeleted(reference.table as ListedTableName, parentId);
  };

  return ({ table, isArchived }, row) => {
    const storedRow = getStoredRow(logbook, table, row.id);
    const isDeleted = logbook.isDeleted(table as ListedTableName, row.id);
    if (!storedRow) {
      if (!isDeleted && !hasDeletedParent(table, row)) return "added";
      deletedIds.add(row.id);
      return "deleted";
    }
    if (row.updatedAt <= storedRow.updatedAt) return isDeleted && !isArchived ? "deleted" : "kept";
    const isSame = isDeleted === isArchived && isDeepEqual(row, { ...storedRow, updatedAt: row.updatedAt });
    return isSame ? "kept" : "updated";
  };
};
