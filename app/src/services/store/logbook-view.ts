import {
  type Change,
  type ChildTableName,
  isTableName,
  type Row,
  TABLE_NAMES,
  type TableName,
} from "@cloverleaf/core/schema";
import { summarizeShots } from "@cloverleaf/core/statistics";
import isDeepEqual from "fast-deep-equal";
import { createStore } from "zustand/vanilla";
import type { CurrentRows } from "./current-rows";
import type { LogbookReader, LogbookStore } from "./logbook-store";
import { getOrInsert } from "./maps";
import { haveSameElements } from "./memoize-query";
import { createResultCache, type ResultCache } from "./result-cache";
import { getSortedRows } from "./row-order";
import { getChildTables, getParentId, isPartitionedTable } from "./row-relations";
import type { RowVersion } from "./row-version";
import { createRowVisibility, isArchived } from "./row-visibility";

type Rows = readonly Change["payload"][];

export type LogbookView = {
  reader: LogbookReader;
  versions: LogbookStore["versions"];
  /**
   * Runs `write`, which may alter the rows that `changes` name, and then notifies the readers of those that differ,
   * even when `write` fails part way. `previousVersions` saves the lookup of the versions before the write.
   */
  applyWrite(
    changes: readonly Change[],
    write: () => void,
    previousVersions?: readonly (RowVersion | undefined)[],
  ): void;
};

export const createLogbookView = (currentRows: CurrentRows): LogbookView => {
  const versions = createStore(
    () => Object.fromEntries(TABLE_NAMES.map((table) => [table, 0])) as Record<TableName, number>,
  );

  const visibility = createRowVisibility(currentRows);
  const { hidesChildren } = visibility;

  const createTableCache = (listVersions: (table: TableName) => RowVersion[]): ResultCache<TableName, Rows> =>
    createResultCache<TableName, Rows>((table) => listVersions(table).map(({ payload }) => payload), haveSameElements);

  const createChildCache = (table: ChildTableName): ResultCache<string | null, Rows> =>
    createResultCache<string | null, Rows>(
      (parentId) =>
        visibility.isParentHidden(table, parentId)
          ? []
          : getSortedRows(table, currentRows.listChildren(table, parentId)),
      haveSameElements,
    );

  const visibleRows = createTableCache(visibility.listVisibleVersions);
  const archivedRows = createTableCache((table) => currentRows.listVersions(table).filter(isArchived));
  const childCaches = new Map<ChildTableName, ResultCache<string | null, Rows>>();

  const listChildRows = (table: ChildTableName, parentId: string | null): Rows =>
    getOrInsert(childCaches, table, createChildCache).getValue(parentId);

  const shotSummaries = createResultCache((stringId: string) => {
    const storedSummary = visibility.getHiddenIds("shotStrings").has(stringId)
      ? undefined
      : currentRows.getStoredSummary("shots", stringId);
    return storedSummary?.shotSummary ?? summarizeShots(listChildRows("shots", stringId) as readonly Row<"shots">[]);
  }, isDeepEqual);

  const invalidateChildren = (table: TableName, parentId: string | null): void => {
    childCaches.get(table as ChildTableName)?.invalidateKey(parentId);
    if (table === "shots" && parentId !== null) shotSummaries.invalidateKey(parentId);
  };

  const invalidateDescendants = ({ table, rowId }: Change, changedTables: Set<TableName>): void => {
    for (const childTable of getChildTables(table)) {
      changedTables.add(childTable);
      invalidateChildren(childTable, rowId);
      if (isPartitionedTable(childTable)) continue;
      for (const child of currentRows.listChildren(childTable, rowId)) invalidateDescendants(child, changedTables);
    }
  };

  const refreshRow = (change: Change, previous: RowVersion | undefined, changedTables: Set<TableName>): void => {
    const { table, rowId } = change;
    const next = currentRows.refreshVersion(table, rowId);
    if (previous?.id === next?.id || !isTableName(table)) return;

    changedTables.add(table);
    const previousParentId = previous && getParentId(previous);
    const nextParentId = next && getParentId(next);
    if (previousParentId !== undefined) invalidateChildren(table, previousParentId);
    if (nextParentId !== undefined) invalidateChildren(table, nextParentId);
    if (isPartitionedTable(table)) return;

    const mayAffectDescendants = previous
      ? previousParentId !== nextParentId || (previous.op === "delete") !== (next?.op === "delete")
      : hidesChildren(next);
    if (!mayAffectDescendants) return;
    visibility.clearCache();
    invalidateDescendants(change, changedTables);
  };

  const publishChanges = (changedTables: ReadonlySet<TableName>): void => {
    const nextVersions = { ...versions.getState() };
    for (const table of changedTables) {
      visibleRows.invalidateKey(table);
      archivedRows.invalidateKey(table);
      nextVersions[table]++;
    }
    versions.setState(nextVersions, true);
  };

  const getVersions = (changes: readonly Change[]): (RowVersion | undefined)[] =>
    changes.map(({ table, rowId }) => currentRows.getVersion(table, rowId));

  const getRow = (table: TableName, rowId: string | null | undefined): Change["payload"] | undefined => {
    const version = rowId == null ? undefined : currentRows.getVersion(table, rowId);
    return version && (visibility.isVisible(version) || isArchived(version)) ? version.payload : undefined;
  };

  return {
    versions,
    // Each payload passed the schema of its table when it was written or pulled.
    reader: {
      getRow,
      isDeleted: (table, rowId) => hidesChildren(currentRows.getVersion(table, rowId)),
      listRows: visibleRows.getValue,
      listArchivedRows: archivedRows.getValue,
      listChildRows,
      getShotSummary: shotSummaries.getValue,
      getTableVersion: (table) => versions.getState()[table],
    } as LogbookReader,
    applyWrite: (changes, write, previousVersions = getVersions(changes)) => {
      try {
        write();
      } finally {
        const changedTables = new Set<TableName>();
        changes.forEach((change, index) => refreshRow(change, previousVersions[index], changedTables));
        if (changedTables.size > 0) publishChanges(changedTables);
      }
    },
  };
};
