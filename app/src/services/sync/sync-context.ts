import type { Change } from "@cloverleaf/core/schema";
import type { SyncApi } from "../api/api-result";
import type { LocalDatabase } from "../store/local-database";
import { type RowVersion, validateServerRow } from "../store/row-version";
import type { NoticeList } from "./notice-list";
import type { SyncStatus } from "./sync-engine";
import type { SyncState } from "./sync-state";

export type SyncContext = {
  api: SyncApi;
  database: LocalDatabase;
  state: SyncState;
  notices: NoticeList;
  /** Publishes `update` with the current queue length and notices. */
  publishStatus(update?: Partial<SyncStatus>): void;
  /** Resolves like `promise`, but rejects with `CancellationError` when the engine has been stopped by then. */
  awaitUnlessStopped<Value>(promise: Promise<Value>): Promise<Value>;
};

/** Returns the last version of each row in `rows` unless it is stored already, validated unless it was queued here. */
export const selectNewVersions = ({ serverRows, queue }: LocalDatabase, rows: readonly Change[]): RowVersion[] =>
  [...new Map(rows.map((row) => [row.rowId + row.table, row])).values()]
    .filter(({ id, table, rowId }) => serverRows.getRow(table, rowId)?.id !== id)
    .map((row) => {
      const queuedVersion = queue.getOverlay(row.table).rows.get(row.rowId);
      return queuedVersion?.id === row.id ? queuedVersion : validateServerRow(row);
    });
