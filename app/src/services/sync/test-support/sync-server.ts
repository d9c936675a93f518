import type { Change } from "@cloverleaf/core/schema";
import { createServerApp, type ServerStore, startHttpListener, type Write } from "@cloverleaf/server";
import axios, { type AxiosAdapter } from "axios";
import { Agent, request as sendHttpRequest } from "node:http";
import { createInMemoryStore } from "../../../../../dev/src/server/in-memory-store";
import { hashToken } from "../../../../../server/src/accounts/sessions";
import { createApiClient } from "../../api";

const HOST = "127.0.0.1";
const TOKEN = "test-token";
const USER = { id: "test-user", email: "member@example.test", passwordHash: "", isDisabled: false };

export type HttpRequest = { path: string; body?: string; token?: string };
export type HttpResponse = { status: number; body: string };

/** Returns the real API client on top of `sendRequest`, which rejects for a network error. */
export const createTestApi = (sendRequest: (request: HttpRequest) => Promise<HttpResponse>) => {
  const adapter: AxiosAdapter = async (config) => {
    const path = axios.getUri({ url: config.url, params: config.params });
    const { status, body } = await sendRequest({ path, body: config.data });
    return { status, statusText: "", headers: {}, data: body, config };
  };
  return createApiClient({ serverUrl: `http://${HOST}`, adapter });
};

/** Starts the real routes on loopback for one user, with a log of writes from which any backup can be restored. */
export const startSyncServer = async () => {
  const store = createInMemoryStore();
  const writes: Write[] = [];
  const limits = { pageRowCount: Infinity };
  const loggingStore: ServerStore = {
    ...store,
    readPage: (userId, query) =>
      store.readPage(userId, { ...query, maxRowCount: Math.min(query.maxRowCount, limits.pageRowCount) }),
    runTransaction: (userId, action) =>
      store.runTransaction(userId, (transaction) =>
        action({
          ...transaction,
          saveWrite: (write) => transaction.saveWrite(write).then(() => void writes.push(write)),
        }),
      ),
  };
  const listener = await startHttpListener(createServerApp(loggingStore), 0, HOST);
  const agent = new Agent({ keepAlive: true });

  const sendRequest = ({ path, body, token = TOKEN }: HttpRequest) =>
    new Promise<HttpResponse>((resolve, reject) => {
      const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
      const options = { host: HOST, port: listener.port, agent, path, headers, method: body ? "POST" : "GET" };
      const request = sendHttpRequest(options, (response) => {
        let text = "";
        response.setEncoding("utf8").on("data", (chunk) => (text += chunk));
        response.on("end", () => resolve({ status: response.statusCode!, body: text }));
      });
      request.on("error", reject).end(body);
    });

  /** Restores the state after the first `writeCount` writes, and returns the erased writes. */
  const restoreBackup = async (writeCount: number) => {
    const erasedWrites = writes.splice(writeCount);
    await store.deleteUser(USER.id);
    await store.insertUser(USER);
    await store.insertSession(USER, hashToken(TOKEN));
    for (const write of writes) await store.runTransaction(USER.id, (transaction) => transaction.saveWrite(write));
    return erasedWrites;
  };

  return {
    limits,
    sendRequest,
    restoreBackup,
    resetState: async () => {
      limits.pageRowCount = Infinity;
      await restoreBackup(0);
    },
    getWriteCount: () => writes.length,
    listRows: (): Change[] => {
      const rows = new Map(writes.flatMap((write) => write.rows).map((row) => [row.rowId, row.changeJson]));
      return [...rows.values()].map((changeJson) => JSON.parse(changeJson));
    },
    close: async () => {
      agent.destroy();
      await listener.close(0);
    },
  };
};

export type SyncServer = Awaited<ReturnType<typeof startSyncServer>>;
