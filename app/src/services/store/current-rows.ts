import type { PartitionedTableName } from "@cloverleaf/core/schema";
import type { ChangeQueue } from "./change-queue";
import { getOrInsert } from "./maps";
import type { PartitionSummary } from "./partition-summary";
import { createRowIndex, overlayChildren, type RowIndex } from "./row-index";
import { getParentReference, isPartitionedTable } from "./row-relations";
import type { RowVersion } from "./row-version";
import type { ServerRows } from "./server-rows";

/** The server's rows with the queue laid over them, tombstones and hidden rows included. */
export type CurrentRows = {
  getVersion(table: string, rowId: string): RowVersion | undefined;
  getParent(version: RowVersion): RowVersion | undefined;
  /** `table` must not be partitioned. */
  listVersions(table: string): RowVersion[];
  listChildren(table: string, parentId: string | null): RowVersion[];
  /** Returns the stored summary, or undefined when the queue outdates it. */
  getStoredSummary(table: PartitionedTableName, parentId: string): PartitionSummary | undefined;
  /** Reads a row again after a write to the queue or the server's rows, and returns its version. */
  refreshVersion(table: string, rowId: string): RowVersion | undefined;
};

export const createCurrentRows = (serverRows: ServerRows, queue: ChangeQueue): CurrentRows => {
  const indexes = new Map<string, RowIndex>();

  const buildIndex = (table: string): RowIndex => {
    const index = createRowIndex(serverRows.getTableRows(table));
    queue.getOverlay(table).rows.forEach(index.setRow);
    return index;
  };

  const getIndex = (table: string): RowIndex => getOrInsert(indexes, table, buildIndex);

  const readVersion = (table: string, rowId: string): RowVersion | undefined =>
    queue.getOverlay(table).rows.get(rowId) ?? serverRows.getRow(table, rowId);

  const getVersion = (table: string, rowId: string): RowVersion | undefined => {
    if (isPartitionedTable(table)) return readVersion(table, rowId);
    const storedVersions = !indexes.has(table) && serverRows.findVersions(table, rowId);
    return storedVersions
      ? (queue.getOverlay(table).rows.get(rowId) ?? storedVersions[0])
      : getIndex(table).rows.get(rowId);
  };

  return {
    getVersion,
    getParent: (version) => {
      const reference = getParentReference(version);
      return reference && getVersion(reference.table, version.payload[reference.field] as string);
    },
    listVersions: (table) => Array.from(getIndex(table).rows.values()),
    listChildren: (table, parentId) => {
      const children = !indexes.has(table) && serverRows.findChildren(table, parentId);
      return children
        ? overlayChildren(children, queue.getOverlay(table), parentId)
        : getIndex(table).listChildren(parentId);
    },
    getStoredSummary: (table, parentId) => {
      const overlay = queue.getOverlay(table);
      const hasQueuedRows = overlay.rows.size > 0;
      if (hasQueuedRows && overlay.listChildren(parentId).length > 0) return undefined;
      const summary = serverRows.partitionedTables[table].getSummary(parentId);
      return hasQueuedRows && summary.rowIds.some((rowId) => overlay.rows.has(rowId)) ? undefined : summary;
    },
    refreshVersion: (table, rowId) => {
      const version = readVersion(table, rowId);
      const index = indexes.get(table);
      if (!version) index?.removeRow(rowId);
      else if (index && index.rows.get(rowId)?.id !== version.id) index.setRow(version);
      return version;
    },
  };
};
