import type { Database } from "./database";
import { executeStatement } from "./prepared-statements";

/**
 * A sync notice can restore the losing version of a conflict, and the deleted photo of a losing or live group or impact.
 * Their references are matched as text, because jsonb refuses some of the stored escapes.
 */
const PURGE_STATEMENT = `
  WITH expired AS MATERIALIZED (
    SELECT user_id, id FROM media
    WHERE released_at < $1
      AND NOT EXISTS (SELECT FROM sessions WHERE user_id = media.user_id AND synced_at < media.released_at)
  ), restorable AS MATERIALIZED (
    SELECT DISTINCT user_id, lower(substring(change_json FROM '"(?:fileRef|photoId)":"([^"]+)"')) AS reference
    FROM (SELECT DISTINCT user_id FROM expired) AS owners, LATERAL (
      SELECT change_json FROM logbook_rows
      WHERE user_id = owners.user_id AND table_name IN ('groups', 'impacts') AND NOT is_deleted
      UNION ALL
      SELECT losing_change_json FROM change_receipts WHERE user_id = owners.user_id AND losing_change_json IS NOT NULL
    ) AS versions
  ), unheld AS (
    SELECT user_id, id::text FROM expired
    EXCEPT SELECT user_id, reference FROM restorable
    EXCEPT SELECT user_id, id::text FROM expired JOIN logbook_rows USING (user_id)
      WHERE media_id = id AND (user_id, row_id::text) IN (SELECT * FROM restorable)
  )
  DELETE FROM media WHERE released_at < $1 AND (released_at < $2 OR (user_id, id::text) IN (SELECT * FROM unheld))`;

export const purgeMedia = async (database: Database, cutoff: Date, holdCutoff = cutoff): Promise<void> =>
  void (await executeStatement(database, PURGE_STATEMENT, [cutoff, holdCutoff]));
