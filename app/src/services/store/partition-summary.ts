import type { PartitionedTableName, Row } from "@cloverleaf/core/schema";
import { type ShotSummary, summarizeShots } from "@cloverleaf/core/statistics";
import type { RecordGuard } from "./record-storage";
import { getSortedRows } from "./row-order";
import type { RowVersion } from "./row-version";

/** Derived from one partition, so that lists and lookups by id need not load it. `rowIds` includes tombstones. */
export type PartitionSummary = {
  partitionId: string;
  rowIds: string[];
  hasLiveRows: boolean;
  shotSummary?: ShotSummary;
};

export const isPartitionSummary: RecordGuard<PartitionSummary> = ({ partitionId, rowIds, hasLiveRows }) =>
  typeof partitionId === "string" && Array.isArray(rowIds) && typeof hasLiveRows === "boolean";

export const summarizePartition = (
  table: PartitionedTableName,
  partitionId: string,
  versions: readonly RowVersion[],
): PartitionSummary => {
  const liveRows = getSortedRows(table, versions);
  return {
    partitionId,
    rowIds: versions.map(({ rowId }) => rowId),
    hasLiveRows: liveRows.length > 0,
    shotSummary: table === "shots" ? summarizeShots(liveRows as Row<"shots">[]) : undefined,
  };
};
