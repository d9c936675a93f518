import { sql } from "kysely";
import type { Logger } from "pino";
import { DEFAULT_CONFIG } from "../../config";
import type { ServerStore, UserTransaction } from "../server-store";
import { createAccountQueries } from "./account-queries";
import { connectDatabase, type Database } from "./database";
import { createMediaQueries, createUserMediaQueries } from "./media-queries";
import { migrateDatabase } from "./migrations";
import { readPage, readPushContext, saveWrite } from "./sync-queries";

/** The row lock makes sequence values commit in order, across processes too, so a pull never skips a row. */
const lockUser = async (transaction: Database, userId: string): Promise<UserTransaction | undefined> => {
  const user = await transaction
    .selectFrom("users")
    .select(["writeNumber", "writeToken", "rowByteCount"])
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return (
    user && {
      latestMarker: { number: user.writeNumber, token: user.writeToken },
      rowByteCount: user.rowByteCount,
      readPushContext: (query) => readPushContext(transaction, userId, query),
      saveWrite: (write) => saveWrite(transaction, userId, write),
      ...createUserMediaQueries(transaction, userId),
    }
  );
};

/** Connects to `databaseUrl` and applies the pending migrations. */
export const openPostgresStore = async (
  databaseUrl: string,
  logger: Logger = DEFAULT_CONFIG.logger,
): Promise<ServerStore> => {
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database).catch(async (error: unknown) => {
    await database.destroy();
    throw new Error("Cannot open the database", { cause: error });
  });
  return {
    ...createAccountQueries(database),
    ...createMediaQueries(database),
    readPage: (userId, query) => readPage(database, userId, query),
    runTransaction: (userId, action) =>
      database.transaction().execute(async (transaction) => {
        const userTransaction = await lockUser(transaction, userId);
        return userTransaction && action(userTransaction);
      }),
    checkConnection: async () => void (await sql`SELECT 1`.execute(database)),
    close: () => database.destroy(),
  };
};
