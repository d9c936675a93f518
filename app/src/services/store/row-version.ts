import { type Change, completeRow, isTableName, ROW_SCHEMAS } from "@cloverleaf/core/schema";
import type { RecordGuard } from "./record-storage";

/**
 * One version of a row. `needsValidation` marks a pulled row that failed the schema of the release that received it,
 * such as one with a later release's enum value. It stays stored, and hidden until a release accepts it.
 */
export type RowVersion = Change & { needsValidation?: true };

export const isRowVersion: RecordGuard<RowVersion> = ({ id, table, rowId, payload }) =>
  typeof id === "string" && typeof table === "string" && typeof rowId === "string" && payload != null;

const hasValidPayload = ({ table, rowId, payload }: Change): boolean =>
  !isTableName(table) || (payload.id === rowId && ROW_SCHEMAS[table].safeParse(payload).success);

export const validateServerRow = (change: Change): RowVersion => {
  if (!isTableName(change.table) || hasValidPayload(change)) return change;
  const completedChange = { ...change, payload: completeRow(change.table, change.payload) };
  return hasValidPayload(completedChange) ? completedChange : { ...change, needsValidation: true };
};

export const getOriginalChange = (version: RowVersion): Change => {
  if (!version.needsValidation) return version;
  const { needsValidation, ...change } = version;
  return change;
};

export const isReadable = (version: RowVersion): boolean => !version.needsValidation || hasValidPayload(version);

export const isLive = (version: RowVersion): boolean => version.op !== "delete" && isReadable(version);
