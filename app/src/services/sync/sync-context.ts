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

/** Returns those of the server's `rows` that are not stored yet, validated unless they are this device's own. */
export const selectNewVersions = ({ serverRows, queue }: LocalDatabase, rows: readonly Change[]): RowVersion[] =>
  rows
    .filter(({ id, table, rowId }) => serverRows.getRow(table, rowId)?.id !== id)
    .map((row) => {
      const queuedVersion = queue.getOverlay(row.table).rows.get(row.rowId);
      return queuedVersion?.id === row.id ? queuedVersion : validateServerRow(row);
    });
