import { spawnSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client } from "pg";

const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];

/** Returns `TEST_DATABASE_URL`, else the address of the local server's socket. */
const getMaintenanceUrl = (): string => {
  if (process.env.TEST_DATABASE_URL) return process.env.TEST_DATABASE_URL;
  const host =
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`)) ?? SOCKET_DIRECTORIES[0];
  return `postgresql:///postgres?host=${host}&user=${encodeURIComponent(userInfo().username)}`;
};

/** Runs one statement on a connection of its own and returns the rows. */
export const runStatement = async (url: string, text: string, values?: unknown[]) => {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
};

/** Rejects with one sentence unless `pg_dump` and `pg_restore` have the major version of the server at `url`. */
export const assertBackupPrograms = async (url: string): Promise<void> => {
  const [{ version }] = await runStatement(url, "SELECT current_setting('server_version_num')::int / 10000 AS version");
  for (const program of ["pg_dump", "pg_restore"]) {
    const { stdout } = spawnSync(program, ["--version"], { encoding: "utf8" });
    if (Number(/\d+/.exec(stdout ?? "")?.[0]) !== version) {
      throw new Error(`The tests need ${program} of PostgreSQL ${version}, the server's version, on PATH.`);
    }
  }
};

type TestDatabase = { url: string; drop(): Promise<void> };

/** Creates an empty database with a random name. Rejects with one sentence when PostgreSQL is unavailable. */
export const createTestDatabase = async (options = "ENCODING 'UTF8'"): Promise<TestDatabase> => {
  const maintenanceUrl = getMaintenanceUrl();
  const name = `cloverleaf_test_${randomBytes(8).toString("hex")}`;
  await runStatement(maintenanceUrl, `CREATE DATABASE ${name} ${options} TEMPLATE template0`).catch((error) => {
    throw new Error(
      `The tests need PostgreSQL: start a local server on which you may create databases, or set TEST_DATABASE_URL (${error.message || error.code}).`,
    );
  });
  return {
    // `URL` cannot parse the form `postgresql://user@/database`, which PostgreSQL accepts.
    url: maintenanceUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    drop: async () => void (await runStatement(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)),
  };
};
