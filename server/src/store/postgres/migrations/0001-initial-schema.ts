import { sql, type Migration } from "kysely";

export const initialSchema: Migration = {
  up: async (database) => {
    await sql`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        password_hash text NOT NULL,
        is_disabled boolean NOT NULL,
        write_number bigint NOT NULL DEFAULT 0,
        write_token text NOT NULL DEFAULT '',
        row_byte_count bigint NOT NULL DEFAULT 0
      );

      CREATE TABLE deleted_users (id uuid PRIMARY KEY);

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
      );
      CREATE INDEX sessions_by_user ON sessions (user_id);

      CREATE TABLE writes (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        number bigint NOT NULL,
        token text NOT NULL,
        PRIMARY KEY (user_id, number)
      );

      -- change_json is text, because jsonb refuses escaped NUL characters and lone surrogates.
      CREATE TABLE logbook_rows (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        row_id uuid NOT NULL,
        sequence bigint NOT NULL,
        is_deleted boolean NOT NULL,
        media_id uuid,
        table_name text NOT NULL,
        change_json text NOT NULL,
        PRIMARY KEY (user_id, row_id, table_name)
      );
      -- The predicate holds for every row. It keeps the planner from using this index for a lookup by key,
      -- which would scan all rows of a user who is absent from the statistics.
      CREATE UNIQUE INDEX logbook_rows_by_sequence ON logbook_rows (user_id, sequence) WHERE sequence > 0;
      CREATE INDEX logbook_rows_by_media ON logbook_rows (user_id, media_id) WHERE media_id IS NOT NULL;

      CREATE TABLE change_receipts (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        change_id uuid NOT NULL,
        losing_change_json text,
        PRIMARY KEY (user_id, change_id)
      );

      CREATE TABLE media (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        released_at timestamptz,
        content_type text NOT NULL,
        bytes bytea NOT NULL,
        PRIMARY KEY (user_id, id)
      );
      -- Images are already compressed.
      ALTER TABLE media ALTER COLUMN bytes SET STORAGE EXTERNAL;
      CREATE INDEX media_by_release_time ON media (released_at) WHERE released_at IS NOT NULL;
    `.execute(database);
  },
};
