import {
  ARCHIVED_TABLES,
  type Change,
  type ChildTableName,
  isTableName,
  PARENT_REFERENCES,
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
import { createResultCache, type ResultCache } from "./result-cache";
import { getSortedRows } from "./row-order";
import { getChildTables, getParentId, isPartitionedTable } from "./row-relations";
import { isLive, isReadable, type RowVersion } from "./row-version";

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

const haveSameRows = (left: Rows, right: Rows): boolean =>
  left.length === right.length && left.every((row, index) => row === right[index]);

export const createLogbookView = (currentRows: CurrentRows): LogbookView => {
  const versions = createStore(
    () => Object.fromEntries(TABLE_NAMES.map((table) => [table, 0])) as Record<TableName, number>,
  );

  /** A parent that has not been pulled yet, or is unreadable, hides nothing. */
  const hidesChildren = (version: RowVersion | undefined): boolean =>
    version !== undefined && (version.op === "delete" || hidesChildren(currentRows.getParent(version)));

  const isVisible = (version: RowVersion): boolean => isLive(version) && !hidesChildren(currentRows.getParent(version));

  const isArchived = (version: RowVersion): boolean =>
    version.op === "delete" && ARCHIVED_TABLES.has(version.table as TableName) && isReadable(version);

  const isParentHidden = (table: ChildTableName, parentId: string | null): boolean =>
    parentId !== null &&
    PARENT_REFERENCES[table].some((reference) => hidesChildren(currentRows.getVersion(reference.table, parentId)));

  const createTableCache = (isIncluded: (version: RowVersion) => boolean): ResultCache<TableName, Rows> =>
    createResultCache<TableName, Rows>(
      (table) =>
        currentRows
          .listVersions(table)
          .filter(isIncluded)
          .map(({ payload }) => payload),
      haveSameRows,
    );

  const createChildCache = (table: ChildTableName): ResultCache<string | null, Rows> =>
    createResultCache<string | null, Rows>(
      (parentId) =>
        isParentHidden(table, parentId) ? [] : getSortedRows(table, currentRows.listChildren(table, parentId)),
      haveSameRows,
    );

  const visibleRows = createTableCache(isVisible);
  const archivedRows = createTableCache(isArchived);
  const childCaches = new Map<ChildTableName, ResultCache<string | null, Rows>>();

  const listChildRows = (table: ChildTableName, parentId: string | null): Rows =>
    getOrInsert(childCaches, table, createChildCache).getValue(parentId);

  const shotSummaries = createResultCache((stringId: string) => {
    const storedSummary = isParentHidden("shots", stringId)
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
    if (mayAffectDescendants) invalidateDescendants(change, changedTables);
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
    return version && (isVisible(version) || isArchived(version)) ? version.payload : undefined;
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
