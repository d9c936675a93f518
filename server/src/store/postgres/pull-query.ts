import type { Page, PageQuery } from "../server-store";
import type { Database } from "./database";
import { executeStatement } from "./prepared-statements";

/** The rows come back as one value, a line each, which the driver reads much faster than a result row each. */
const READ_PAGE_STATEMENT = `
  SELECT
    json_build_object('number', write_number, 'token', write_token) AS latest_marker,
    EXISTS (SELECT FROM writes WHERE user_id = $1 AND number = $2 AND token = $3) AS has_marker,
    coalesce((
      SELECT sequence FROM logbook_rows WHERE user_id = $1 AND sequence > 0 ORDER BY sequence DESC LIMIT 1
    ), 0) AS last_sequence,
    page.*
  FROM users, (
    SELECT coalesce(max(sequence), $4) AS position, string_agg(change_json, chr(10) ORDER BY sequence) AS lines
    FROM (
      SELECT *, sum(octet_length(change_json)) OVER (ORDER BY sequence ROWS UNBOUNDED PRECEDING) AS byte_count
      FROM (
        SELECT sequence, change_json FROM logbook_rows
        WHERE user_id = $1 AND sequence > 0 AND sequence > $4 ORDER BY sequence LIMIT $5
      ) AS candidates
    ) AS measured_candidates
    WHERE byte_count <= $6
  ) AS page
  WHERE id = $1`;

type PageRecord = Omit<Page, "changeJsons"> & { lines: string | null };

export const readPage = async (
  database: Database,
  userId: string,
  { marker, position, maxRowCount, maxByteCount }: PageQuery,
): Promise<Page | undefined> => {
  const parameters = [userId, marker.number, marker.token, position, maxRowCount, maxByteCount];
  const [record] = await executeStatement<PageRecord>(database, READ_PAGE_STATEMENT, parameters);
  return record && { ...record, changeJsons: record.lines?.split("\n") ?? [] };
};
