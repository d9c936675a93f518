import { ARCHIVED_TABLES, type TableName } from "@cloverleaf/core/schema";
import type { CurrentRows } from "./current-rows";
import { getOrInsert } from "./maps";
import { getParentReferences } from "./row-relations";
import { isLive, isReadable, type RowVersion } from "./row-version";

type RowVisibility = {
  /** True for a deleted row and its descendants. A parent that has not been pulled yet, or is unreadable, hides nothing. */
  hidesChildren(version: RowVersion | undefined): boolean;
  isVisible(version: RowVersion): boolean;
  /** Returns the rows for which `hidesChildren` holds, which saves a list the lookup of each row's ancestors. */
  getHiddenIds(table: TableName): ReadonlySet<unknown>;
  isParentHidden(table: TableName, parentId: string | null): boolean;
  /** `table` must not be partitioned. */
  listVisibleVersions(table: TableName): RowVersion[];
  /** Call it when `hidesChildren` may have changed for any row. */
  clearCache(): void;
};

export const isArchived = (version: RowVersion): boolean =>
  version.op === "delete" && ARCHIVED_TABLES.has(version.table as TableName) && isReadable(version);

export const createRowVisibility = (currentRows: CurrentRows): RowVisibility => {
  const hiddenIdsByTable = new Map<TableName, ReadonlySet<unknown>>();

  const hidesChildren = (version: RowVersion | undefined): boolean =>
    version !== undefined && (version.op === "delete" || hidesChildren(currentRows.getParent(version)));

  const findHiddenIds = (table: TableName): ReadonlySet<unknown> => {
    // Only a partitioned table has several references.
    const [reference] = getParentReferences(table);
    const hiddenParentIds = reference && getHiddenIds(reference.table);
    const hiddenVersions = currentRows
      .listVersions(table)
      .filter(({ op, payload }) => op === "delete" || (reference && hiddenParentIds?.has(payload[reference.field])));
    return new Set(hiddenVersions.map(({ rowId }) => rowId));
  };

  const getHiddenIds = (table: TableName): ReadonlySet<unknown> => getOrInsert(hiddenIdsByTable, table, findHiddenIds);

  return {
    hidesChildren,
    getHiddenIds,
    isVisible: (version) => isLive(version) && !hidesChildren(version),
    isParentHidden: (table, parentId) =>
      parentId !== null && getParentReferences(table).some((reference) => getHiddenIds(reference.table).has(parentId)),
    listVisibleVersions: (table) => {
      const hiddenIds = getHiddenIds(table);
      return currentRows.listVersions(table).filter((version) => !hiddenIds.has(version.rowId) && isReadable(version));
    },
    clearCache: () => hiddenIdsByTable.clear(),
  };
};
