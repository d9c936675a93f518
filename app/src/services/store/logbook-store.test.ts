import { createId } from "@cloverleaf/core/schema";
import { createInMemoryKeyValueStorage, InvalidRowError, type Transaction } from ".";
import { createTestReplica, createTestStore } from "./test-support";
import { addGun, addShot, addTrip, listVelocities, renameGun } from "./test-support/sample-rows";

describe.each([
  ["a member's store", false],
  ["a guest's store", true],
])("%s", (_name, isGuest) => {
  it("reads committed rows after a restart", () => {
    const storage = createInMemoryKeyValueStorage();
    const { trip, shotString } = addTrip(createTestStore({ storage, isGuest }));

    const store = createTestStore({ storage, isGuest });
    expect(store.listRows("trips")).toEqual([trip]);
    expect(store.listChildRows("shotStrings", trip.id)).toEqual([shotString]);
    expect(listVelocities(store, shotString.id)).toEqual([2700, 2710, 2690]);
    expect(store.getShotSummary(shotString.id)).toMatchObject({ shotCount: 3, avgFps: 2700, sdFps: 10, esFps: 20 });
  });

  it("deletes descendants, and undo restores only those", () => {
    const store = createTestStore({ isGuest });
    const { trip, shotString, shots } = addTrip(store);
    store.commit("Delete shot", (transaction) => transaction.deleteRow("shots", shots[0]));

    const { undo } = store.commit("Delete trip", (transaction) => transaction.deleteRow("trips", trip));
    expect(store.getRow("trips", trip.id)).toBeUndefined();
    expect(store.listRows("shotStrings")).toEqual([]);
    expect(store.getShotSummary(shotString.id).shotCount).toBe(0);

    undo();
    expect(store.listRows("shotStrings")).toHaveLength(1);
    expect(listVelocities(store, shotString.id)).toEqual([2710, 2690]);
    expect(store.getShotSummary(shotString.id).shotCount).toBe(2);
  });

  it("moves an unassigned shot to a string", () => {
    const store = createTestStore({ isGuest });
    const { shotString } = addTrip(store, []);
    const shot = addShot(store, null, 2650);
    expect(listVelocities(store, null)).toEqual([2650]);

    store.commit("Assign", (transaction) => transaction.updateRow("shots", shot, { stringId: shotString.id }));
    expect(listVelocities(store, null)).toEqual([]);
    expect(store.getShotSummary(shotString.id).avgFps).toBe(2650);
  });

  it("archives gear, and restores it on an insert with its id", () => {
    const store = createTestStore({ isGuest });
    const gun = addGun(store);
    store.commit("Delete gun", (transaction) => transaction.deleteRow("guns", gun));
    renameGun(store, gun.id, "Sold");
    expect(store.listRows("guns")).toEqual([]);
    expect(store.listArchivedRows("guns")).toMatchObject([{ name: "Sold" }]);
    expect(store.isDeleted("guns", gun.id)).toBe(true);

    store.commit("Restore", (transaction) => transaction.insertRow("guns", { name: "Back", type: "rifle" }, gun.id));
    expect(store.listRows("guns")).toMatchObject([{ id: gun.id, name: "Back" }]);
    expect(store.listArchivedRows("guns")).toEqual([]);
  });

  it("keeps the identity of results that a commit leaves unchanged", () => {
    const store = createTestStore({ isGuest });
    const [first, second] = [addTrip(store), addTrip(store)];
    const readResults = () => [
      store.listRows("trips"),
      store.listChildRows("shotStrings", first.trip.id),
      store.listChildRows("shots", first.shotString.id),
      store.listChildRows("shots", null),
      store.getShotSummary(first.shotString.id),
    ];
    const [results, versions] = [readResults(), store.versions.getState()];

    addShot(store, second.shotString.id, 2800);
    readResults().forEach((result, index) => expect(result).toBe(results[index]));
    expect(store.versions.getState()).toEqual({ ...versions, shots: versions.shots + 1 });
  });
});

describe("commit", () => {
  it("stores one action with one write, as one entry", () => {
    const storage = createInMemoryKeyValueStorage();
    const { store, syncEngine } = createTestReplica({ storage });
    const setSpy = jest.spyOn(storage, "set");
    addTrip(store);
    expect(setSpy).toHaveBeenCalledTimes(1);
    expect(syncEngine.status.getState().pendingEntryCount).toBe(1);
    expect(syncEngine.listPendingEntries()).toMatchObject([{ description: "Add trip", changeCount: 5 }]);
  });

  it.each([NaN, 5, Infinity])("changes nothing when a velocity is %d", (velocityFps) => {
    const { store, syncEngine } = createTestReplica();
    expect(() => addTrip(store, [2700, velocityFps])).toThrow(InvalidRowError);
    expect(store.listRows("trips")).toEqual([]);
    expect(syncEngine.listPendingEntries()).toEqual([]);
  });

  it("changes nothing when the device is full", () => {
    const storage = createInMemoryKeyValueStorage();
    const store = createTestStore({ storage });
    const gun = addGun(store);
    const versions = store.versions.getState();
    jest.spyOn(storage, "set").mockImplementation(() => {
      throw new Error("ENOSPC");
    });
    expect(() => renameGun(store, gun.id, "Renamed")).toThrow("ENOSPC");
    expect(store.listRows("guns")).toEqual([gun]);
    expect(store.versions.getState()).toBe(versions);
  });

  it("queues nothing for an edit that changes no field", () => {
    const { store, syncEngine } = createTestReplica();
    const gun = addGun(store);
    renameGun(store, gun.id, gun.name);
    expect(syncEngine.listPendingEntries()).toHaveLength(1);
  });

  it("increases updatedAt when the clock runs backwards", () => {
    let currentTime = 5_000;
    const store = createTestStore({ getCurrentTime: () => currentTime });
    const gun = addGun(store);
    currentTime = 1_000;
    expect(renameGun(store, gun.id, "Renamed").result.updatedAt).toBe(5_001);
  });

  it("merges into the latest version, and undo keeps later edits of other fields", () => {
    const store = createTestStore();
    const gun = addGun(store);
    const { undo } = renameGun(store, gun.id, "Renamed");
    store.commit("Edit gun", (transaction) => transaction.updateRow("guns", gun, { zeroYd: 100 }));
    expect(store.getRow("guns", gun.id)).toMatchObject({ name: "Renamed", zeroYd: 100 });
    undo();
    expect(store.getRow("guns", gun.id)).toMatchObject({ name: gun.name, zeroYd: 100 });
  });

  it("applies a cascade to the rows as the transaction has left them", () => {
    const store = createTestStore();
    const { shotString, shots } = addTrip(store);
    const { undo } = store.commit("Delete string", (transaction) => {
      transaction.updateRow("shots", shots[0], { stringId: null });
      transaction.insertRow("shots", { ...shots[1], velocityFps: 3000 }, createId());
      transaction.deleteRow("shotStrings", shotString);
    });
    expect(listVelocities(store, null)).toEqual([2700]);
    undo();
    expect(listVelocities(store, shotString.id)).toEqual([2700, 2710, 2690]);
  });
});

describe("commitInSlices", () => {
  function* insertNotes(transaction: Transaction) {
    for (const title of ["First", "Second"]) {
      transaction.insertRow("notes", { title });
      yield;
    }
  }

  it("stores every row as one entry", async () => {
    const { store, syncEngine } = createTestReplica();
    const { undo } = await store.commitInSlices("Import", insertNotes);
    expect(store.listRows("notes")).toHaveLength(2);
    expect(syncEngine.listPendingEntries()).toMatchObject([{ description: "Import", changeCount: 2 }]);
    undo();
    expect(store.listRows("notes")).toEqual([]);
  });

  it("keeps an edit that is committed between two slices", async () => {
    const store = createTestStore();
    const gun = addGun(store);
    await store.commitInSlices("Import", function* (transaction) {
      transaction.updateRow("guns", gun, { zeroYd: 100 });
      yield;
      renameGun(store, gun.id, "Renamed");
    });
    expect(store.getRow("guns", gun.id)).toMatchObject({ name: "Renamed", zeroYd: 100 });
  });

  it("stores nothing when a later row is invalid", async () => {
    const store = createTestStore();
    const commit = store.commitInSlices("Import", function* (transaction) {
      yield* insertNotes(transaction);
      transaction.insertRow("notes", { title: "" });
    });
    await expect(commit).rejects.toThrow(InvalidRowError);
    expect(store.listRows("notes")).toEqual([]);
  });
});
