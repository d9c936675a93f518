import { createInMemoryKeyValueStorage, UnsupportedFormatError } from ".";
import fixture from "./format-1.fixture.json";
import { createTestReplica, createTestStore } from "./test-support";
import { createFaultyStorage, dumpStorage } from "./test-support/faulty-storage";
import { listVelocities } from "./test-support/sample-rows";

describe("format version 1", () => {
  it("opens with its rows, queue, notices and cursor", async () => {
    const pushChanges = jest.fn().mockResolvedValue({ kind: "unreachable" });
    const storage = createInMemoryKeyValueStorage(fixture);
    const { store, syncEngine } = createTestReplica({ storage, api: { pushChanges, pullChanges: jest.fn() } });

    const [syncedString, queuedString] = store.listRows("shotStrings");
    expect(store.listRows("guns")).toMatchObject([{ name: "Tikka T3x CTR" }]);
    expect(store.listArchivedRows("guns")).toMatchObject([{ name: "Sold rifle" }]);
    expect(store.getShotSummary(syncedString.id)).toMatchObject({ shotCount: 3, avgFps: 2700, sdFps: 10 });
    expect(listVelocities(store, syncedString.id)).toEqual([2700, 2710, 2690]);
    expect(listVelocities(store, queuedString.id)).toEqual([2650, 2660]);
    expect(listVelocities(store, null)).toEqual([2500]);
    expect(store.listChildRows("impacts", syncedString.id)).toMatchObject([{ xIn: 0.5, yIn: -1 }]);
    expect(syncEngine.listPendingEntries()).toMatchObject([{ description: "Add trip", changeCount: 2 }]);
    expect(syncEngine.status.getState()).toMatchObject({
      lastSyncedAt: Date.UTC(2026, 4, 1),
      notices: [{ kind: "conflict", change: { payload: { name: "Tikka T3x Lite" } } }],
    });

    await syncEngine.syncNow();
    expect(pushChanges.mock.lastCall[0].cursor).toBe(fixture["sync/cursor"]);
    expect(dumpStorage(storage)).toEqual(fixture);
  });

  it("lists trips and summaries without reading a synced string's shots", () => {
    const storage = createInMemoryKeyValueStorage(fixture);
    const getStringSpy = jest.spyOn(storage, "getString");
    const store = createTestStore({ storage });
    const [shotString] = store.listChildRows("shotStrings", store.listRows("trips")[0].id);
    expect(store.getShotSummary(shotString.id).shotCount).toBe(3);
    expect(getStringSpy).not.toHaveBeenCalledWith(expect.stringMatching(/^partitions/));
  });

  it("reads each value once when a read interrupts the preload, and nothing after it", () => {
    const storage = createInMemoryKeyValueStorage(fixture);
    const store = createTestStore({ storage });
    const getStringSpy = jest.spyOn(storage, "getString");
    const task = store.preloadTables();
    task.next();
    const [shotString] = store.listRows("shotStrings");
    Array.from(task);
    const pageKeys = getStringSpy.mock.calls.flat().filter((key) => /^(rows|summaries)\//.test(key));
    expect(pageKeys.sort()).toEqual(
      Object.keys(fixture)
        .filter((key) => /^(rows|summaries)\//.test(key))
        .sort(),
    );

    getStringSpy.mockClear();
    expect(store.listRows("guns")).toMatchObject([{ name: "Tikka T3x CTR" }]);
    expect(store.getShotSummary(shotString.id).shotCount).toBe(3);
    expect(getStringSpy).not.toHaveBeenCalled();
  });

  it.each(Object.keys(fixture))("opens on a full device when the value of %s is corrupt", (key) => {
    for (const value of ['{"id":', "null", "[]", '{"payload":7}']) {
      const storage = createFaultyStorage(createInMemoryKeyValueStorage({ ...fixture, [key]: value }));
      storage.remainingWriteCount = 0;
      const store = createTestStore({ storage });
      expect(store.listRows("guns")).toHaveLength(key === "rows/guns/0" ? 0 : 1);
      expect(listVelocities(store, null)).toHaveLength(key === "partitions/shots/none" ? 0 : 1);
      for (const { id } of store.listRows("shotStrings")) {
        expect(listVelocities(store, id)).toHaveLength(store.getShotSummary(id).shotCount);
      }
    }
  });
});

it("refuses a later format version and leaves it unchanged", () => {
  const storage = createInMemoryKeyValueStorage({ "format-version": "2" });
  expect(() => createTestStore({ storage })).toThrow(UnsupportedFormatError);
  expect(dumpStorage(storage)).toEqual({ "format-version": "2" });
});
