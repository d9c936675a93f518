import type { Change, PullResponse } from "@cloverleaf/core/schema";
import type { ApiFailure, ApiResult } from "../api/api-result";
import type { LocalDatabase } from "../store/local-database";
import { selectNewVersions, type SyncContext } from "./sync-context";

const savePulledRows = (database: LocalDatabase, rows: readonly Change[]): void => {
  const versions = selectNewVersions(database, rows);
  database.view.applyWrite(versions, () => database.serverRows.saveRows(versions));
};

/** Pulls every page after the stored cursor, and resolves with the failure that interrupted it or null. */
export const pullRows = async (context: SyncContext): Promise<ApiFailure | null> => {
  const { api, database, state } = context;
  let receivedRowCount = 0;
  for (;;) {
    const result = await context.awaitUnlessStopped(api.pullChanges(state.getCursor()));
    if (result.kind !== "ok") return result;

    const { rows, cursor, hasMore, remainingRowCount = 0 } = result.value;
    receivedRowCount += rows.length;
    savePulledRows(database, rows);
    state.saveCursor(cursor);
    if (!hasMore) return null;

    const pullProgress = { receivedRowCount, totalRowCount: receivedRowCount + remainingRowCount };
    context.publishStatus({ failure: null, pullProgress });
  }
};

/**
 * Reads the whole logbook again and saves the rows that the device lacks. The stored cursor and rows stay as they
 * are, because they are what detects and repairs a restore of the server.
 */
export const pullMissingRows = async (context: SyncContext): Promise<ApiFailure | null> => {
  const { api, database, state } = context;
  const requestCount = state.getRepairRequestCount();
  if (requestCount === 0) return null;

  for (let cursor: string | null = null; ;) {
    const result: ApiResult<PullResponse> = await context.awaitUnlessStopped(api.pullChanges(cursor));
    if (result.kind !== "ok") return result;
    savePulledRows(
      database,
      result.value.rows.filter(({ table, rowId }) => !database.serverRows.getRow(table, rowId)),
    );
    if (!result.value.hasMore) break;
    cursor = result.value.cursor;
  }
  state.completeRepair(requestCount);
  return null;
};
