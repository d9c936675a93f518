import { sql, type Migration } from "kysely";

export const mediaHolds: Migration = {
  up: async (database) => {
    await sql`
      ALTER TABLE sessions ADD COLUMN synced_at timestamptz NOT NULL DEFAULT 'epoch';
      CREATE INDEX change_receipts_with_conflict ON change_receipts (user_id) WHERE losing_change_json IS NOT NULL;
    `.execute(database);
  },
};
