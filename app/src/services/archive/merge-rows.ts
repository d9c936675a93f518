import type { ArchiveRow, RowSet } from "@cloverleaf/core/archive";
import type { TableName } from "@cloverleaf/core/schema";
import isDeepEqual from "fast-deep-equal";
import type { LogbookReader } from "../store";
import { getParentReferences } from "../store/row-relations";

/** `kept`: the logbook has the same or a newer version. `deleted`: the logbook has deleted the row or an ancestor. */
export type RowOutcome = "added" | "updated" | "kept" | "deleted";
type RowClassifier = (rowSet: RowSet, row: ArchiveRow) => RowOutcome;

/** The returned function must see parents before their children. */
export const createRowClassifier = (logbook: LogbookReader): RowClassifier => {
  const deletedIds = new Set<string>();

  const hasDeletedParent = (table: TableName, row: ArchiveRow): boolean => {
    const reference = getParentReferences(table).find(({ field }) => row[field] != null);
    if (!reference) return false;
    const parentId = row[reference.field] as string;
    return deletedIds.has(parentId) || logbook.isDeleted(reference.table, parentId);
  };

  return ({ table, isArchived }, row) => {
    // Shots and impacts are looked up by id too, because a row may have moved to another parent since the export.
    const storedRow = logbook.getRow(table, row.id);
    const isDeleted = logbook.isDeleted(table, row.id);
    const isNewer = !storedRow || row.updatedAt > storedRow.updatedAt;
    if ((isDeleted && !isArchived) || (isNewer && hasDeletedParent(table, row))) {
      deletedIds.add(row.id);
      return "deleted";
    }
    if (!storedRow) return "added";
    if (!isNewer) return "kept";
    const isSame = isDeleted === isArchived && isDeepEqual(row, { ...storedRow, updatedAt: row.updatedAt });
    return isSame ? "kept" : "updated";
  };
};
