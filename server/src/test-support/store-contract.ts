import { pino } from "pino";
import { createInMemoryStore } from "../../../dev/src/server/in-memory-store";
import type { ServerConfig } from "../config";
import { startHttpListener } from "../http-listener";
import { createServerApp } from "../server-app";
import { openPostgresStore } from "../store/postgres/postgres-store";
import type { ServerStore } from "../store/server-store";
import { createMember } from "./api-client";
import { createTestDatabase } from "./test-database";

const STORE_KINDS = ["in-memory", "PostgreSQL"] as const;

/** Registers hooks that open a store of `storeKind` and serve it for the enclosing tests. */
export const setUpServer = (storeKind: (typeof STORE_KINDS)[number]) => {
  const cleanups: (() => Promise<unknown>)[] = [];
  const context = {
    store: undefined as unknown as ServerStore,
    url: "",
    databaseUrl: "",
    /** Serves the same store with another `config`, and returns the address. */
    startServer: async (config: Partial<ServerConfig> = {}, storeOverrides: Partial<ServerStore> = {}) => {
      const listener = await startHttpListener(
        createServerApp({ ...context.store, ...storeOverrides }, config),
        0,
        "127.0.0.1",
      );
      cleanups.push(() => listener.close(0));
      return `http://127.0.0.1:${listener.port}`;
    },
    createMember: (url?: string) => createMember(context.store, url ?? context.url),
    addCleanup: (cleanup: () => Promise<unknown>) => cleanups.push(cleanup),
  };

  const openTestDatabase = async () => {
    const database = await createTestDatabase();
    cleanups.push(database.drop);
    context.databaseUrl = database.url;
    return openPostgresStore(database.url, pino({ level: "silent" }));
  };

  beforeAll(async () => {
    context.store = storeKind === "PostgreSQL" ? await openTestDatabase() : createInMemoryStore();
    cleanups.push(context.store.close);
    context.url = await context.startServer();
  });
  afterAll(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
  });
  return context;
};

/** Runs `defineTests` against both stores, which must behave alike. */
export const describeEachStore = (defineTests: (context: ReturnType<typeof setUpServer>) => void) =>
  describe.each(STORE_KINDS)("%s store", (storeKind) => defineTests(setUpServer(storeKind)));
