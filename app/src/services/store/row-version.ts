import { type Change, completeRow, isTableName, ROW_SCHEMAS, type TableName } from "@cloverleaf/core/schema";
import { z } from "zod";
import { getOrInsert } from "./maps";
import type { RecordGuard } from "./record-storage";

/**
 * One version of a row. `needsValidation` marks a pulled row that failed the schema of the release that received it,
 * such as one with a later release's enum value. It stays stored, and hidden until a release accepts it.
 */
export type RowVersion = Change & { needsValidation?: true };

export const isRowVersion: RecordGuard<RowVersion> = ({ id, table, rowId, payload }) =>
  typeof id === "string" && typeof table === "string" && typeof rowId === "string" && payload != null;

/** A pull validates thousands of rows, which repays the compilation of their table's schema. */
const compiledSchemas = new Map<TableName, z.ZodType>();
const compileSchema = (table: TableName): z.ZodType => z.compile(ROW_SCHEMAS[table]);

const hasValidPayload = ({ table, rowId, payload }: Change): boolean =>
  !isTableName(table) ||
  (payload.id === rowId && getOrInsert(compiledSchemas, table, compileSchema).safeParse(payload).success);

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
