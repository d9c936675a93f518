import type { SlicedTask } from "@cloverleaf/core/scheduling";
import type { PartitionedTableName } from "@cloverleaf/core/schema";
import { ignoreWriteFailure } from "../ignore-write-failure";
import { groupValues } from "./maps";
import { openPagedCollection, type PagedCollection } from "./paged-collection";
import { isPartitionSummary, type PartitionSummary, summarizePartition } from "./partition-summary";
import type { RecordStorage } from "./record-storage";
import { getParentId } from "./row-relations";
import { isRowVersion, type RowVersion } from "./row-version";

const NO_PARENT = "none";
/** Bounds the memory of a first pull, which passes through every partition. */
const MAX_CACHED_PARTITION_COUNT = 1_000;

type Partition = ReadonlyMap<string, RowVersion>;

/** The server versions of a table that is stored as one value for each parent. */
export type PartitionedTable = {
  getRow(rowId: string): RowVersion | undefined;
  listChildren(parentId: string | null): RowVersion[];
  getSummary(parentId: string): PartitionSummary;
  listAllRows(): RowVersion[];
  preloadSummaries(): SlicedTask<void>;
  saveRows(versions: readonly RowVersion[]): void;
};

const getPartitionId = (version: RowVersion): string => getParentId(version) ?? NO_PARENT;

export const openPartitionedTable = (
  storage: RecordStorage,
  table: PartitionedTableName,
  onCorruption: () => void,
): PartitionedTable => {
  const keyPrefix = `partitions/${table}/`;
  /** Names the partitions being written. After a crash, their summaries are rebuilt. */
  const dirtyKey = `dirty-partitions/${table}`;
  const cachedPartitions = new Map<string, Partition>();
  const unsavedSummaries = new Map<string, PartitionSummary>();
  const savedSummaries = openPagedCollection<PartitionSummary>(storage, {
    keyPrefix: `summaries/${table}/`,
    getId: ({ partitionId }) => partitionId,
    isRecord: isPartitionSummary,
  });
  let areSummariesComplete = false;
  let partitionIdsByRowId: Map<string, string> | undefined;

  const rebuildSummary = (partitionId: string, partition: Partition): void => {
    unsavedSummaries.set(partitionId, summarizePartition(table, partitionId, [...partition.values()]));
  };

  const listDirtyIds = (): string[] => storage.getString(dirtyKey)?.split("\n") ?? [];

  const markDirty = (partitionIds: readonly string[]): void =>
    storage.set(dirtyKey, [...new Set([...listDirtyIds(), ...partitionIds])].join("\n"));

  const loadPartition = (partitionId: string): Partition => {
    const cachedPartition = cachedPartitions.get(partitionId);
    if (cachedPartition) return cachedPartition;

    const { records, isCorrupt } = storage.readRecords(keyPrefix + partitionId, isRowVersion);
    const partition = new Map(records.map((version) => [version.rowId, version]));
    if (isCorrupt) {
      rebuildSummary(partitionId, partition);
      ignoreWriteFailure(() => {
        onCorruption();
        markDirty([partitionId]);
        storage.writeRecords(keyPrefix + partitionId, records);
      });
    }
    if (cachedPartitions.size >= MAX_CACHED_PARTITION_COUNT) cachedPartitions.clear();
    cachedPartitions.set(partitionId, partition);
    return partition;
  };

  const loadSummaries = (): PagedCollection<PartitionSummary> => {
    if (areSummariesComplete) return savedSummaries;
    const { records } = savedSummaries;
    const missingIds = storage.listInitialKeySuffixes(keyPrefix).filter((id) => !records.has(id));
    for (const id of [...missingIds, ...listDirtyIds()]) rebuildSummary(id, loadPartition(id));
    areSummariesComplete = true;
    return savedSummaries;
  };

  const listSummaries = (): PartitionSummary[] => [
    ...new Map([...loadSummaries().records, ...unsavedSummaries]).values(),
  ];

  const loadLocations = (): Map<string, string> => {
    if (partitionIdsByRowId) return partitionIdsByRowId;
    const locations = new Map<string, string>();
    for (const { partitionId, rowIds } of listSummaries()) rowIds.forEach((id) => locations.set(id, partitionId));
    return (partitionIdsByRowId = locations);
  };

  const updatePartition = (partitionId: string, update: (partition: Map<string, RowVersion>) => void): void => {
    const partition = new Map(loadPartition(partitionId));
    update(partition);
    storage.writeRecords(keyPrefix + partitionId, partition.values());
    cachedPartitions.set(partitionId, partition);
    rebuildSummary(partitionId, partition);
  };

  const saveRows = (versions: readonly RowVersion[]): void => {
    const locations = loadLocations();
    const getSourceId = (version: RowVersion): string => locations.get(version.rowId) ?? NO_PARENT;
    const hasMoved = (version: RowVersion): boolean =>
      locations.has(version.rowId) && getSourceId(version) !== getPartitionId(version);
    const removals = groupValues(versions.filter(hasMoved), getSourceId);
    const insertions = groupValues(versions, getPartitionId);

    markDirty([...removals.keys(), ...insertions.keys()]);
    // Removals come first, so that a crash never leaves a row in two partitions. The next sync repeats the insertion.
    for (const [partitionId, group] of removals) {
      updatePartition(partitionId, (partition) => group.forEach(({ rowId }) => partition.delete(rowId)));
      group.forEach(({ rowId }) => locations.delete(rowId));
    }
    for (const [partitionId, group] of insertions) {
      updatePartition(partitionId, (partition) => group.forEach((version) => partition.set(version.rowId, version)));
      group.forEach(({ rowId }) => locations.set(rowId, partitionId));
    }
    loadSummaries().saveRecords(unsavedSummaries.values());
    unsavedSummaries.clear();
    storage.remove(dirtyKey);
  };

  const listChildren = (parentId: string | null): RowVersion[] => [...loadPartition(parentId ?? NO_PARENT).values()];

  return {
    getRow: (rowId) => {
      const partitionId = loadLocations().get(rowId);
      return partitionId === undefined ? undefined : loadPartition(partitionId).get(rowId);
    },
    listChildren,
    getSummary: (parentId) => {
      const { records } = loadSummaries();
      return (
        unsavedSummaries.get(parentId) ??
        records.get(parentId) ?? { partitionId: parentId, rowIds: [], hasLiveRows: false }
      );
    },
    listAllRows: () => listSummaries().flatMap(({ partitionId }) => listChildren(partitionId)),
    *preloadSummaries() {
      yield* savedSummaries.preloadPages();
      loadLocations();
    },
    saveRows,
  };
};
