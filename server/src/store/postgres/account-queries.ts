import DataLoader from "dataloader";
import { sql } from "kysely";
import type { AccountStore } from "../server-store";
import type { Database } from "./database";

const USER_COLUMNS = ["id", "email", "passwordHash", "isDisabled"] as const;

/** Requests that arrive together share one query. Nothing is cached, so a revocation takes effect at once. */
const createSessionLookup = (database: Database): AccountStore["findUserBySession"] => {
  const sessions = database
    .selectFrom("sessions")
    .innerJoin("users", "id", "userId")
    .select([...USER_COLUMNS, "tokenHash", "syncedAt", "writeNumber", "writeToken"]);
  const findUsers = async (tokenHashes: readonly string[]) => {
    const records = await sessions.where("tokenHash", "=", sql<string>`ANY (${tokenHashes})`).execute();
    const users = new Map(records.map((user) => [user.tokenHash, user]));
    return tokenHashes.map((tokenHash) => {
      const user = users.get(tokenHash);
      return user && { ...user, latestMarker: { number: user.writeNumber, token: user.writeToken } };
    });
  };
  const loader = new DataLoader(findUsers, { cache: false, batchScheduleFn: setImmediate });
  return (tokenHash) => loader.load(tokenHash);
};

export const createAccountQueries = (database: Database): AccountStore => ({
  insertUser: async (user) => {
    const query = database
      .insertInto("users")
      .values(user)
      .onConflict((conflict) => conflict.column("email").doNothing());
    return (await query.returning("id").execute()).length > 0;
  },

  findUserByEmail: (email) =>
    database.selectFrom("users").select(USER_COLUMNS).where("email", "=", email).executeTakeFirst(),

  findUserBySession: createSessionLookup(database),

  listUsers: () =>
    database
      .selectFrom("users")
      .leftJoin("media", "userId", "users.id")
      .select(["users.id", "email", "isDisabled", "rowByteCount"])
      .select(sql<number>`coalesce(sum(octet_length(bytes)), 0)`.as("mediaByteCount"))
      .groupBy("users.id")
      .orderBy("email")
      .execute(),

  setPasswordHash: (userId, passwordHash, keptTokenHash = "") =>
    database.transaction().execute(async (transaction) => {
      await transaction.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
      await transaction
        .deleteFrom("sessions")
        .where("userId", "=", userId)
        .where("tokenHash", "!=", keptTokenHash)
        .execute();
    }),

  setUserDisabled: (userId, isDisabled) =>
    database.transaction().execute(async (transaction) => {
      await transaction.updateTable("users").set({ isDisabled }).where("id", "=", userId).execute();
      if (isDisabled) await transaction.deleteFrom("sessions").where("userId", "=", userId).execute();
    }),

  deleteUser: (id) =>
    database.transaction().execute(async (transaction) => {
      const deletedUser = await transaction.deleteFrom("users").where("id", "=", id).returning("id").executeTakeFirst();
      if (deletedUser) await transaction.insertInto("deletedUsers").values(deletedUser).execute();
    }),

  wasUserDeleted: async (id) =>
    (await database.selectFrom("deletedUsers").select("id").where("id", "=", id).execute()).length > 0,

  insertSession: async ({ id, passwordHash }, tokenHash) => {
    // The share lock orders this insert against a concurrent revocation, which updates the same row first.
    const activeUser = database
      .selectFrom("users")
      .select((builder) => [builder.val(tokenHash).as("tokenHash"), "id"])
      .where((builder) => builder.and({ id, passwordHash, isDisabled: false }))
      .forShare();
    const query = database.insertInto("sessions").columns(["tokenHash", "userId"]).expression(activeUser);
    return (await query.returning("userId").execute()).length > 0;
  },

  recordSessionSync: async (tokenHash, syncedAt) =>
    void (await database.updateTable("sessions").set({ syncedAt }).where("tokenHash", "=", tokenHash).execute()),

  deleteSession: async (tokenHash) =>
    void (await database.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute()),
});
