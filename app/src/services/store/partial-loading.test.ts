import fc from "fast-check";
import { createInMemoryKeyValueStorage } from ".";
import { createTestReplica, createTestStore } from "./test-support";

const TRIP_COUNT = 40;
const STRING_COUNT = 400;

const acceptingApi = {
  pullChanges: async () => ({ kind: "ok", value: { rows: [], cursor: "0", hasMore: false } }),
  pushChanges: async ({ changes }) => ({
    kind: "ok",
    value: {
      cursor: "0",
      results: changes.map((change) => ({ id: change.id, status: "applied", currentRow: change })),
    },
  }),
};

const syncedStorage = createInMemoryKeyValueStorage();
let tripIds, stringIds;

const copyStorage = (source) => {
  const storage = createInMemoryKeyValueStorage();
  for (const key of source.getAllKeys()) storage.set(key, source.getString(key));
  return storage;
};

beforeAll(async () => {
  const { store, syncEngine } = createTestReplica({ storage: syncedStorage, api: acceptingApi });
  store.commit("Add trips", (transaction) => {
    tripIds = Array.from({ length: TRIP_COUNT }, () => transaction.insertRow("trips", { date: "2026-05-01" }).id);
    stringIds = Array.from({ length: STRING_COUNT }, (_, index) => {
      const tripId = tripIds[Math.floor(index / 5) % TRIP_COUNT];
      const notes = `"tripId":"${tripIds[0]}"`;
      return transaction.insertRow("shotStrings", { tripId, notes, state: "ended", startedAt: 1 }).id;
    });
  });
  await syncEngine.syncNow();
});

test("listing one trip's strings parses only their pages", () => {
  const store = createTestStore({ storage: copyStorage(syncedStorage) });
  const parse = jest.spyOn(JSON, "parse");
  expect(store.listChildRows("shotStrings", tripIds[0])).toHaveLength(STRING_COUNT / TRIP_COUNT);
  expect(parse.mock.calls.length).toBeLessThan(STRING_COUNT / 2);
  parse.mockRestore();
});

test("a partly loaded table reads like a loaded one, after any queued edits", () => {
  const editArbitrary = fc.tuple(
    fc.constantFrom("move", "delete", "delete trip"),
    fc.nat(STRING_COUNT - 1),
    fc.nat(TRIP_COUNT - 1),
  );
  const readRows = (store) => [
    tripIds.map((tripId) => store.listChildRows("shotStrings", tripId)),
    stringIds.map((stringId) => store.getRow("shotStrings", stringId)),
  ];
  fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const storage = copyStorage(syncedStorage);
      const store = createTestStore({ storage });
      readRows(store);
      for (const [action, stringIndex, tripIndex] of edits) {
        const row = store.getRow("shotStrings", stringIds[stringIndex]);
        if (!row) continue;
        store.commit(action, (transaction) => {
          if (action === "move") transaction.updateRow("shotStrings", row, { tripId: tripIds[tripIndex] });
          else if (action === "delete") transaction.deleteRow("shotStrings", row);
          else transaction.deleteRow("trips", store.getRow("trips", row.tripId));
        });
      }
      const loadedStore = createTestStore({ storage: copyStorage(storage) });
      loadedStore.listRows("shotStrings");
      expect(readRows(store)).toEqual(readRows(loadedStore));
    }),
    { seed: 1, numRuns: 20 },
  );
});
