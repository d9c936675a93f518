import { sql } from "kysely";
import type { DataStore, UserTransaction } from "../server-store";
import type { Database } from "./database";
import { purgeMedia } from "./media-purge-query";

type MediaQueries = Pick<DataStore, "findMediaInfo" | "readMediaBytes" | "purgeMedia">;
type UserMediaQueries = Pick<
  UserTransaction,
  "findMediaReferences" | "setMediaReleasedAt" | "measureMediaUsage" | "insertMedia"
>;

/** Reads the length from the value's header, without fetching the bytes. */
const BYTE_COUNT = sql<number>`octet_length(bytes)`;

export const createMediaQueries = (database: Database): MediaQueries => {
  const selectFile = (userId: string, id: string) =>
    database.selectFrom("media").where((builder) => builder.and({ userId, id }));
  return {
    findMediaInfo: (userId, mediaId) =>
      selectFile(userId, mediaId)
        .select(["contentType", "releasedAt", BYTE_COUNT.as("byteCount")])
        .executeTakeFirst(),
    readMediaBytes: async (userId, mediaId) =>
      (await selectFile(userId, mediaId).select("bytes").executeTakeFirst())?.bytes,
    purgeMedia: (cutoff, holdCutoff) => purgeMedia(database, cutoff, holdCutoff),
  };
};

export const createUserMediaQueries = (database: Database, userId: string): UserMediaQueries => ({
  findMediaReferences: async (mediaIds) => {
    const references = await database
      .selectFrom("logbookRows")
      .select(["mediaId", sql<boolean>`bool_or(NOT is_deleted)`.as("hasLiveRow")])
      .where("userId", "=", userId)
      .where("mediaId", "=", sql<string>`ANY (${mediaIds})`)
      .groupBy("mediaId")
      .$narrowType<{ mediaId: string }>()
      .execute();
    return new Map(references.map(({ mediaId, hasLiveRow }) => [mediaId, hasLiveRow]));
  },

  setMediaReleasedAt: async (mediaIds, releasedAt) => {
    const query = database
      .updateTable("media")
      .set({ releasedAt })
      .where("userId", "=", userId)
      .where("id", "=", sql<string>`ANY (${mediaIds})`);
    return Number((await query.executeTakeFirst()).numUpdatedRows);
  },

  measureMediaUsage: () =>
    database
      .selectFrom("media")
      .select([
        sql<number>`coalesce(sum(${BYTE_COUNT}) FILTER (WHERE released_at IS NULL), 0)`.as("activeByteCount"),
        sql<number>`coalesce(sum(${BYTE_COUNT}) FILTER (WHERE released_at IS NOT NULL), 0)`.as("releasedByteCount"),
      ])
      .where("userId", "=", userId)
      .executeTakeFirstOrThrow(),

  insertMedia: async (id, file, releasedAt) =>
    void (await database
      .insertInto("media")
      .values({ userId, id, releasedAt, ...file })
      .execute()),
});
