import type { PushContext, PushQuery, Write } from "../server-store";
import type { Database } from "./database";
import { executeStatement } from "./prepared-statements";

/** The LIMIT in each lateral subquery makes every key an index lookup, even when the statistics are stale. */
const READ_CONTEXT_STATEMENT = `
  WITH stored_rows AS (
    SELECT stored.* FROM unnest($4::text[], $5::uuid[]) AS key (name, id), LATERAL (
      SELECT table_name AS table, row_id, sequence, change_json, is_deleted, media_id FROM logbook_rows
      WHERE user_id = $1 AND row_id = key.id AND table_name = key.name LIMIT 1
    ) AS stored
  ), stored_receipts AS (
    SELECT stored.* FROM unnest($6::uuid[]) AS key (id), LATERAL (
      SELECT change_id, losing_change_json FROM change_receipts WHERE user_id = $1 AND change_id = key.id LIMIT 1
    ) AS stored
  ), size_check AS (
    SELECT coalesce(sum(octet_length(change_json)), 0) > $7 AS is_too_large
    FROM (SELECT change_json FROM stored_rows UNION ALL SELECT losing_change_json FROM stored_receipts) AS versions
  )
  SELECT
    row_byte_count,
    json_build_object('number', write_number, 'token', write_token) AS latest_marker,
    EXISTS (SELECT FROM writes WHERE user_id = $1 AND number = $2 AND token = $3) AS has_marker,
    is_too_large,
    (SELECT coalesce(json_agg(stored_rows), '[]') FROM stored_rows WHERE NOT is_too_large) AS rows,
    (SELECT coalesce(json_agg(stored_receipts), '[]') FROM stored_receipts WHERE NOT is_too_large) AS receipts
  FROM users, size_check WHERE id = $1`;

export const readPushContext = async (
  database: Database,
  userId: string,
  { marker, rowKeys, changeIds, maxByteCount }: PushQuery,
): Promise<PushContext | undefined> => {
  const [tables, rowIds] = [rowKeys.map((key) => key.table), rowKeys.map((key) => key.rowId)];
  const parameters = [userId, marker.number, marker.token, tables, rowIds, changeIds, maxByteCount];
  return (await executeStatement<PushContext>(database, READ_CONTEXT_STATEMENT, parameters))[0];
};

/**
 * Every insert depends on the conditional update of the user's row. Its lock makes sequence values commit in order,
 * across processes too, so a pull never skips a row.
 */
const SAVE_WRITE_STATEMENT = `
  WITH writer AS (
    UPDATE users SET write_number = $3, write_token = $4, row_byte_count = $5
    WHERE id = $1 AND write_number = $2 RETURNING id
  ), saved_rows AS (
    INSERT INTO logbook_rows (user_id, table_name, row_id, sequence, change_json, is_deleted, media_id)
    SELECT * FROM writer, unnest($6::text[], $7::uuid[], $8::bigint[], $9::text[], $10::boolean[], $11::uuid[])
    ON CONFLICT (user_id, row_id, table_name) DO UPDATE SET (sequence, change_json, is_deleted, media_id) =
      (excluded.sequence, excluded.change_json, excluded.is_deleted, excluded.media_id)
  ), saved_receipts AS (
    INSERT INTO change_receipts (user_id, change_id, losing_change_json)
    SELECT * FROM writer, unnest($12::uuid[], $13::text[])
  )
  INSERT INTO writes (user_id, number, token) SELECT id, $3, $4 FROM writer RETURNING number`;

const ROW_FIELDS = ["table", "rowId", "sequence", "changeJson", "isDeleted", "mediaId"] as const;
const RECEIPT_FIELDS = ["changeId", "losingChangeJson"] as const;

export const saveWrite = async (
  database: Database,
  userId: string,
  { baseNumber, marker, rowByteCount, rows, receipts }: Write,
): Promise<boolean> => {
  const rowColumns = ROW_FIELDS.map((field) => rows.map((row) => row[field]));
  const receiptColumns = RECEIPT_FIELDS.map((field) => receipts.map((receipt) => receipt[field]));
  const parameters = [userId, baseNumber, marker.number, marker.token, rowByteCount, ...rowColumns, ...receiptColumns];
  return (await executeStatement(database, SAVE_WRITE_STATEMENT, parameters)).length > 0;
};
