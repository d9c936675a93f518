import type { Change } from "@cloverleaf/core/schema";
import type { SyncApi } from "@cloverleaf/app/services/api";
import type { KeyValueStorage } from "@cloverleaf/app/services/platform";
import { createInMemoryKeyValueStorage, type LogbookStore } from "@cloverleaf/app/services/store";
import { createReplica, type Replica } from "@cloverleaf/app/services/sync";
import { generateLogbook, type LogbookSize } from "./generated-logbook";

const PAGE_ROW_COUNT = 2_000;

/** Serves `serverRows` and applies every push at no cost, so that a timing covers only the client. */
const createInstantApi = (serverRows: readonly Change[]): SyncApi => ({
  pullChanges: async (cursor) => {
    const rows = serverRows.slice(Number(cursor), Number(cursor) + PAGE_ROW_COUNT);
    const position = Number(cursor) + rows.length;
    return { kind: "ok", value: { rows, cursor: String(position), hasMore: position < serverRows.length } };
  },
  pushChanges: async ({ cursor, changes }) => ({
    kind: "ok",
    value: {
      cursor: cursor ?? "0",
      results: changes.map((change) => ({ id: change.id, status: "applied", currentRow: change })),
    },
  }),
});

export const openBenchmarkReplica = (storage: KeyValueStorage, serverRows: readonly Change[] = []): Replica =>
  createReplica({
    storage,
    api: createInstantApi(serverRows),
    isGuest: false,
    network: { onConnectionChange: () => () => {} },
    lifecycle: { onStateChange: () => () => {} },
    onUnauthorized: () => {},
    onServerRestored: async () => {},
  });

/** Returns the storage of a device that has pulled the generated logbook. */
export const createGeneratedStorage = async (size: LogbookSize): Promise<KeyValueStorage> => {
  const storage = createInMemoryKeyValueStorage();
  await openBenchmarkReplica(storage, generateLogbook(size)).syncEngine.syncNow();
  return storage;
};

/** Returns the real store on the generated logbook, as it is after a launch: no table is loaded yet. */
export const openGeneratedStore = async (size: LogbookSize): Promise<LogbookStore> =>
  openBenchmarkReplica(await createGeneratedStorage(size)).store;
