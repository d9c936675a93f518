import { CamelCasePlugin, Kysely, PostgresDialect, type Generated } from "kysely";
import { userInfo } from "node:os";
import { Client, defaults, Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";
import { summarizeError } from "../../error-summary";
import { createPreparingPool, PLANNER_OPTIONS } from "./prepared-statements";

type Tables = {
  users: {
    id: string;
    email: string;
    passwordHash: string;
    isDisabled: boolean;
    writeNumber: Generated<number>;
    writeToken: Generated<string>;
    rowByteCount: Generated<number>;
  };
  deletedUsers: { id: string };
  sessions: { tokenHash: string; userId: string; syncedAt: Generated<Date> };
  writes: { userId: string; number: number; token: string };
  logbookRows: {
    userId: string;
    tableName: string;
    rowId: string;
    sequence: number;
    changeJson: string;
    isDeleted: boolean;
    mediaId: string | null;
  };
  changeReceipts: { userId: string; changeId: string; losingChangeJson: string | null };
  media: { userId: string; id: string; contentType: string; bytes: Buffer; releasedAt: Date | null };
};

export type Database = Kysely<Tables>;

export const connectDatabase = (connectionString: string, logger: Logger): Database => {
  // As in psql, an address with no user means the system user. pg alone reads only the variable USER.
  if (!new Client({ connectionString }).user) defaults.user = userInfo().username;
  // Sequence values and byte counts stay far below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: typeParsers,
    application_name: "cloverleaf",
    options: PLANNER_OPTIONS,
    max: 10,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 10_000,
    // Releases a user's lock when the host of the process that holds it becomes unreachable.
    idle_in_transaction_session_timeout: 60_000,
  });
  // An error event with no listener ends the process. The pool replaces a failed connection by itself.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error: summarizeError(error) }, "database connection lost"));
  });
  pool.on("error", () => {});
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });
};
