import {
  changeSchema,
  completeRow,
  isTableName,
  MAX_CHANGE_BYTES,
  MEDIA_TABLES,
  ROW_SCHEMAS,
  type Change,
} from "@cloverleaf/core/schema";
import { z } from "zod";
import { describeValidationError } from "../api-error";
import type { StoredRow } from "../store/server-store";

const MAX_NESTING_DEPTH = 32;

export type ValidChange = { isValid: true; changeId: string; change: Omit<Change, "payload">; row: StoredRow };
export type InvalidChange = { isValid: false; id: string; rowKey?: { table: string; rowId: string }; message: string };
export type CheckedChange = ValidChange | InvalidChange;

/** An image's size has no default, so a photo without one is stored although the app cannot show it. */
const PUSHED_ROW_SCHEMAS = {
  ...ROW_SCHEMAS,
  targetPhotos: ROW_SCHEMAS.targetPhotos.partial({ widthPx: true, heightPx: true }),
};

const identifiedSchema = z.object({ id: z.string() });
const rowKeySchema = changeSchema.pick({ table: true, rowId: true });

const exceedsDepth = (value: unknown, depth: number): boolean =>
  typeof value === "object" &&
  value !== null &&
  (depth === 0 || Object.values(value).some((child) => exceedsDepth(child, depth - 1)));

const rejectChange = (input: unknown, message: string): InvalidChange => {
  const key = rowKeySchema.safeParse(input).data;
  return {
    isValid: false,
    id: identifiedSchema.safeParse(input).data?.id ?? "",
    rowKey: key && isTableName(key.table) ? { table: key.table, rowId: key.rowId.toLowerCase() } : undefined,
    message,
  };
};

/** Validates `input` and serializes it as sent, so that the fields of a later release survive. */
export const checkChange = (input: unknown): CheckedChange => {
  const { data, error } = changeSchema.safeParse(input);
  if (error) return rejectChange(input, describeValidationError(error));
  const { payload, ...change } = data;
  const { table, rowId } = change;
  if (!isTableName(table)) return rejectChange(input, "This kind of record is unknown. The server may need an update.");
  const payloadError = PUSHED_ROW_SCHEMAS[table].safeParse(completeRow(table, payload)).error;
  if (payloadError) return rejectChange(input, describeValidationError(payloadError));
  if (payload.id !== rowId) return rejectChange(input, "payload.id must equal rowId.");
  if (exceedsDepth(input, MAX_NESTING_DEPTH)) {
    return rejectChange(input, `The record is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
  }
  const changeJson = JSON.stringify(input);
  if (Buffer.byteLength(changeJson) > MAX_CHANGE_BYTES) {
    return rejectChange(input, `The record is larger than ${MAX_CHANGE_BYTES / 1024} KB.`);
  }
  const mediaId = MEDIA_TABLES.some((name) => name === table) ? String(payload.fileRef).toLowerCase() : null;
  return {
    isValid: true,
    changeId: change.id.toLowerCase(),
    change,
    row: { table, rowId: rowId.toLowerCase(), changeJson, isDeleted: change.op === "delete", mediaId },
  };
};
