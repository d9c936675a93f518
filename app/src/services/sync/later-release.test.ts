import { type Change, createId } from "@cloverleaf/core/schema";
import { createInMemoryKeyValueStorage } from "../store";
import { createTestReplica } from "../store/test-support";
import { renameGun } from "../store/test-support/sample-rows";

const createServerRow = (table: string, fields: object): Change => {
  const rowId = createId();
  const payload = { ...fields, id: rowId, updatedAt: 1 };
  return { id: createId(), deviceId: "later", table, rowId, op: "insert", payload, updatedAt: 1, baseChangeId: null };
};

const rows = [
  createServerRow("guns", { name: "Unknown field", type: "rifle", trigger: { pullOz: 24 } }),
  createServerRow("guns", { name: "Unknown enum value", type: "airgun" }),
  createServerRow("matches/2030", { score: 98 }),
];

it("shows the rows of a later release that it can read, and sends all of them back whole", async () => {
  const api = {
    pullChanges: jest.fn().mockResolvedValue({ kind: "ok", value: { rows, cursor: "3", hasMore: false } }),
    pushChanges: jest
      .fn()
      .mockResolvedValue({ kind: "unreachable" })
      .mockResolvedValueOnce({ kind: "server-error", status: 409, code: "cursor_invalid" }),
  };
  const storage = createInMemoryKeyValueStorage();
  await createTestReplica({ storage, api }).syncEngine.syncNow();

  const { store, syncEngine } = createTestReplica({ storage, api });
  expect(store.listRows("guns")).toEqual([rows[0].payload]);
  renameGun(store, rows[0].rowId, "Renamed");
  await syncEngine.syncNow();

  const [{ cursor, changes }] = api.pushChanges.mock.lastCall;
  expect(cursor).toBeNull();
  expect(changes.slice(0, 3)).toEqual(rows);
  expect(changes[3].payload).toMatchObject({ name: "Renamed", trigger: { pullOz: 24 } });
});

it("shows the rows of a client that omits the app's own fields", async () => {
  const trip = createServerRow("trips", { date: "2027-01-01" });
  const startedAt = "2027-01-01T10:00:00+01:00";
  const shotString = createServerRow("shotStrings", { tripId: trip.rowId, state: "ended", startedAt });
  const shot = createServerRow("shots", { stringId: shotString.rowId, source: "manual" });
  const value = {
    rows: [createServerRow("guns", { name: "Tikka" }), trip, shotString, shot],
    cursor: "4",
    hasMore: false,
  };
  const api = { pullChanges: async () => ({ kind: "ok", value }), pushChanges: jest.fn() };
  const { store, syncEngine } = createTestReplica({ api });
  await syncEngine.syncNow();

  expect(store.listRows("guns")).toMatchObject([{ name: "Tikka", type: "rifle" }]);
  expect(store.getRow("shotStrings", shotString.rowId).startedAt).toBe(Date.UTC(2027, 0, 1, 9));
  expect(store.getShotSummary(shotString.rowId).shotCount).toBe(1);
});
