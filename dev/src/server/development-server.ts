import type { User } from "@cloverleaf/core/schema";
import {
  copySampleLogbook,
  createServerApp,
  createUser,
  findUser,
  startHttpListener,
  type ServerConfig,
  type ServerStore,
} from "@cloverleaf/server";
import cors from "cors";
import express from "express";
import { createFaultInjector, type Faults } from "./faults";
import { createInMemoryStore } from "./in-memory-store";
import { TEST_LOGINS } from "./test-logins";

const HOST = "127.0.0.1";

export type DevelopmentServerOptions = {
  /** 0 selects a free port. */
  port: number;
  /** Defaults to a new in-memory store. The caller closes a store that it passes. */
  store?: ServerStore;
  config?: Partial<ServerConfig>;
};

export type DevelopmentServer = {
  url: string;
  store: ServerStore;
  createUser(email: string, password: string): Promise<User>;
  setFaults(faults: Faults): void;
  close(): Promise<void>;
};

const createTestAccounts = async (store: ServerStore): Promise<void> => {
  for (const login of Object.values(TEST_LOGINS)) {
    if (await findUser(store, login.email)) continue;
    const user = await createUser(store, login.email, login.password);
    if (login === TEST_LOGINS.sample) await copySampleLogbook(store, user.id);
  }
};

/** Starts the real routes on loopback, with guest mode, `TEST_LOGINS`, CORS and the fault switches. */
export const startDevelopmentServer = async ({
  port,
  store = createInMemoryStore(),
  config,
}: DevelopmentServerOptions): Promise<DevelopmentServer> => {
  await createTestAccounts(store);
  const { router, setFaults } = createFaultInjector();
  const app = express().use(
    cors({ exposedHeaders: ["Retry-After"], maxAge: 600 }),
    router,
    createServerApp(store, { isDemo: true, maxLoginFailureCount: 10_000, ...config }),
  );
  const listener = await startHttpListener(app, port, HOST);
  return {
    url: `http://${HOST}:${listener.port}`,
    store,
    createUser: async (email, password) => {
      const user = await createUser(store, email, password);
      return { id: user.id, email: user.email, isGuest: false };
    },
    setFaults,
    close: () => listener.close(0),
  };
};
