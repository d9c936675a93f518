import type { SlicedTask } from "@cloverleaf/core/scheduling";
import { type PartitionedTableName, TABLE_NAMES } from "@cloverleaf/core/schema";
import { getOrInsert, groupValues } from "./maps";
import { openPagedCollection, type PagedCollection } from "./paged-collection";
import { openPartitionedTable, type PartitionedTable } from "./partitioned-table";
import type { RecordStorage } from "./record-storage";
import { getParentId, getParentReferences, isPartitionedTable } from "./row-relations";
import { isRowVersion, type RowVersion } from "./row-version";

const KEY_PREFIX = "rows/";

/** The latest version of each row that the server has confirmed. A table loads on first use. */
export type ServerRows = {
  partitionedTables: Record<PartitionedTableName, PartitionedTable>;
  /** `table` must not be partitioned. */
  getTableRows(table: string): ReadonlyMap<string, RowVersion>;
  getRow(table: string, rowId: string): RowVersion | undefined;
  /** These two answer without loading all of `table`, or return undefined when that saves nothing. */
  findVersions(table: string, rowId: string): readonly RowVersion[] | undefined;
  findChildren(table: string, parentId: string | null): readonly RowVersion[] | undefined;
  /** Returns every row and tombstone, those of unknown tables included, parents first. */
  listAllRows(): RowVersion[];
  /** Loads the paged tables and the summaries of the partitioned ones. */
  preloadTables(): SlicedTask<void>;
  /** `versions` has at most one version of each row. */
  saveRows(versions: readonly RowVersion[]): void;
};

export const openServerRows = (storage: RecordStorage, onCorruption: () => void): ServerRows => {
  const partitionedTables = {
    shots: openPartitionedTable(storage, "shots", onCorruption),
    impacts: openPartitionedTable(storage, "impacts", onCorruption),
  };
  const pagedTables = new Map<string, PagedCollection<RowVersion>>();

  const openTable = (table: string): PagedCollection<RowVersion> =>
    openPagedCollection(storage, {
      keyPrefix: `${KEY_PREFIX}${encodeURIComponent(table)}/`,
      getId: ({ rowId }) => rowId,
      isRecord: isRowVersion,
      onCorruption,
    });

  const getTable = (table: string): PagedCollection<RowVersion> => getOrInsert(pagedTables, table, openTable);

  const listStoredTables = (): string[] =>
    storage.listInitialKeySuffixes(KEY_PREFIX).map((suffix) => decodeURIComponent(suffix.replace(/\/.*/, "")));

  return {
    partitionedTables,
    getTableRows: (table) => getTable(table).records,
    getRow: (table, rowId) =>
      isPartitionedTable(table) ? partitionedTables[table].getRow(rowId) : getTable(table).records.get(rowId),
    findVersions: (table, rowId) =>
      getTable(table)
        .findCandidates("rowId", rowId)
        ?.filter((version) => version.rowId === rowId),
    findChildren: (table, parentId) => {
      if (isPartitionedTable(table)) return partitionedTables[table].listChildren(parentId);
      const [reference] = getParentReferences(table);
      if (!reference || parentId === null) return undefined;
      return getTable(table)
        .findCandidates(reference.field, parentId)
        ?.filter((version) => getParentId(version) === parentId);
    },
    listAllRows: () =>
      [...new Set([...TABLE_NAMES, ...listStoredTables(), ...pagedTables.keys()])].flatMap((table) =>
        isPartitionedTable(table) ? partitionedTables[table].listAllRows() : [...getTable(table).records.values()],
      ),
    *preloadTables() {
      for (const table of TABLE_NAMES)
        yield* isPartitionedTable(table) ? partitionedTables[table].preloadSummaries() : getTable(table).preloadPages();
    },
    saveRows: (versions) => {
      for (const [table, group] of groupValues(versions, (version) => version.table)) {
        if (isPartitionedTable(table)) partitionedTables[table].saveRows(group);
        else getTable(table).saveRecords(group);
      }
    },
  };
};
