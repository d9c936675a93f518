import { sql } from "kysely";
import type { Logger } from "pino";
import { DEFAULT_CONFIG } from "../../config";
import type { ServerStore } from "../server-store";
import { createAccountQueries } from "./account-queries";
import { connectDatabase, type Database } from "./database";
import { createMediaQueries } from "./media-queries";
import { migrateDatabase } from "./migrations";
import { readPage } from "./pull-query";
import { runOptimistically, runWithLock } from "./user-transaction";

/** In another encoding, one character that it lacks would fail every push of its member. SQL_ASCII converts nothing. */
const assertEncoding = async (database: Database): Promise<void> => {
  const { rows } = await sql<{ serverEncoding: string }>`SHOW server_encoding`.execute(database);
  const encoding = rows[0]?.serverEncoding;
  if (encoding !== "UTF8" && encoding !== "SQL_ASCII") throw new Error(`its encoding must be UTF8, not ${encoding}`);
};

/** Connects to `databaseUrl` and applies the pending migrations. */
export const openPostgresStore = async (
  databaseUrl: string,
  logger: Logger = DEFAULT_CONFIG.logger,
): Promise<ServerStore> => {
  const database = connectDatabase(databaseUrl, logger);
  try {
    await assertEncoding(database);
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw new Error("Cannot open the database", { cause: error });
  }
  return {
    ...createAccountQueries(database),
    ...createMediaQueries(database),
    readPage: (userId, query) => readPage(database, userId, query),
    runTransaction: (userId, action, hints) =>
      (hints?.isSingleWrite ? runOptimistically : runWithLock)(database, userId, action),
    checkConnection: async () => void (await sql`SELECT 1`.execute(database)),
    close: () => database.destroy(),
  };
};
