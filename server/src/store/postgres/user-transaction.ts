import type { UserTransaction } from "../server-store";
import type { Database } from "./database";
import { createUserMediaQueries } from "./media-queries";
import { readPushContext, saveWrite } from "./push-queries";

type Action<Result> = (transaction: UserTransaction) => Promise<Result>;

/** The user was deleted or another write came first, neither of which can happen under the lock. */
class StaleReadError extends Error {}

const createUserTransaction = (database: Database, userId: string): UserTransaction => ({
  readPushContext: async (query) => {
    const context = await readPushContext(database, userId, query);
    if (!context) throw new StaleReadError();
    return context;
  },
  saveWrite: async (write) => {
    if (!(await saveWrite(database, userId, write))) throw new StaleReadError();
  },
  ...createUserMediaQueries(database, userId),
});

export const runWithLock = <Result>(
  database: Database,
  userId: string,
  action: Action<Result>,
): Promise<Result | undefined> =>
  database.transaction().execute(async (transaction) => {
    const lockQuery = transaction.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate();
    return (await lockQuery.executeTakeFirst()) && action(createUserTransaction(transaction, userId));
  });

/** A single conditional write is atomic by itself, so the lock's three round trips are needed only after a collision. */
export const runOptimistically = <Result>(
  database: Database,
  userId: string,
  action: Action<Result>,
): Promise<Result | undefined> =>
  action(createUserTransaction(database, userId)).catch((error: unknown) => {
    if (error instanceof StaleReadError) return runWithLock(database, userId, action);
    throw error;
  });
