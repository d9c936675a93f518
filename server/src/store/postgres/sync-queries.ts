import { sql, type RawBuilder } from "kysely";
import type { Page, PageQuery, PushContext, PushQuery, Write, WriteMarker } from "../server-store";
import type { Database } from "./database";

// Each function is one statement, whatever the number of changes.

const buildMarkerCheck = (userId: string, { number, token }: WriteMarker): RawBuilder<boolean> =>
  sql`EXISTS (SELECT FROM writes WHERE user_id = ${userId} AND number = ${number} AND token = ${token})`;

/** The lateral subqueries have a LIMIT, so that each key is an index lookup even when the statistics are stale. */
export const readPushContext = async (
  database: Database,
  userId: string,
  { marker, rowKeys, changeIds }: PushQuery,
): Promise<PushContext> => {
  const { rows } = await sql<PushContext>`
    SELECT
      ${buildMarkerCheck(userId, marker)} AS has_marker,
      (SELECT coalesce(json_agg(stored), '[]')
        FROM unnest(${rowKeys.map((key) => key.table)}::text[], ${rowKeys.map((key) => key.rowId)}::uuid[]) AS key (name, id),
        LATERAL (SELECT table_name AS table, row_id, change_json, is_deleted, media_id FROM logbook_rows
          WHERE user_id = ${userId} AND row_id = key.id AND table_name = key.name LIMIT 1) AS stored) AS rows,
      (SELECT coalesce(json_agg(stored), '[]')
        FROM unnest(${changeIds}::uuid[]) AS key (id),
        LATERAL (SELECT change_id, losing_change_json FROM change_receipts
          WHERE user_id = ${userId} AND change_id = key.id LIMIT 1) AS stored) AS receipts
  `.execute(database);
  return rows[0]!;
};

export const saveWrite = async (
  database: Database,
  userId: string,
  { marker, rows, receipts, rowByteCount }: Write,
): Promise<void> => {
  await sql`
    WITH saved_rows AS (
      INSERT INTO logbook_rows (user_id, table_name, row_id, sequence, change_json, is_deleted, media_id)
      SELECT ${userId}, * FROM unnest(
        ${rows.map((row) => row.table)}::text[],
        ${rows.map((row) => row.rowId)}::uuid[],
        ${rows.map((row) => row.sequence)}::bigint[],
        ${rows.map((row) => row.changeJson)}::text[],
        ${rows.map((row) => row.isDeleted)}::boolean[],
        ${rows.map((row) => row.mediaId)}::uuid[])
      ON CONFLICT (user_id, row_id, table_name) DO UPDATE SET (sequence, change_json, is_deleted, media_id) =
        (excluded.sequence, excluded.change_json, excluded.is_deleted, excluded.media_id)
    ), saved_receipts AS (
      INSERT INTO change_receipts (user_id, change_id, losing_change_json)
      SELECT ${userId}, * FROM unnest(
        ${receipts.map((receipt) => receipt.changeId)}::uuid[],
        ${receipts.map((receipt) => receipt.losingChangeJson)}::text[])
    ), saved_marker AS (
      INSERT INTO writes (user_id, number, token) VALUES (${userId}, ${marker.number}, ${marker.token})
    )
    UPDATE users SET write_number = ${marker.number}, write_token = ${marker.token}, row_byte_count = ${rowByteCount}
    WHERE id = ${userId}
  `.execute(database);
};

type PageRecord = Pick<Page, "hasMarker" | "lastSequence"> & WriteMarker & Partial<Page["rows"][number]>;

export const readPage = async (
  database: Database,
  userId: string,
  { marker, position, maxRowCount, maxByteCount }: PageQuery,
): Promise<Page | undefined> => {
  const { rows: records } = await sql<PageRecord>`
    SELECT write_number AS number, write_token AS token, sequence, change_json,
      ${buildMarkerCheck(userId, marker)} AS has_marker,
      coalesce((SELECT sequence FROM logbook_rows WHERE user_id = ${userId} AND sequence > 0
        ORDER BY sequence DESC LIMIT 1), 0) AS last_sequence
    FROM users LEFT JOIN (
      SELECT *, sum(octet_length(change_json)) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS byte_count
      FROM (SELECT sequence, change_json FROM logbook_rows
        WHERE user_id = ${userId} AND sequence > 0 AND sequence > ${position}
        ORDER BY sequence LIMIT ${maxRowCount}) AS candidates
    ) AS page ON byte_count <= ${maxByteCount}
    WHERE id = ${userId}
    ORDER BY sequence
  `.execute(database);
  if (!records[0]) return undefined;
  const { hasMarker, lastSequence, number, token } = records[0];
  const rows = records.flatMap(({ sequence, changeJson }) => (sequence && changeJson ? { sequence, changeJson } : []));
  return { hasMarker, lastSequence, latestMarker: { number, token }, rows };
};
