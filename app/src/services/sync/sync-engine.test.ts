import { createId } from "@cloverleaf/core/schema";
import { createTestReplica } from "../store/test-support";
import { corruptLine, createFaultyStorage, dumpStorage } from "../store/test-support/faulty-storage";
import { addGun, addShot, addShotString, addTrip, listVelocities, renameGun } from "../store/test-support/sample-rows";
import type { Replica, ReplicaOptions } from ".";
import { createTestApi, startSyncServer, type SyncServer } from "./test-support/sync-server";

let server: SyncServer;
beforeAll(async () => (server = await startSyncServer()));
beforeEach(() => server.resetState());
afterAll(() => server.close());

const openDevice = (options: Partial<ReplicaOptions> = {}, sendRequest = server.sendRequest) =>
  createTestReplica({ api: createTestApi(sendRequest), ...options });

const syncDevices = async (...devices: Replica[]) => {
  for (const { syncEngine } of devices) await syncEngine.syncNow();
};

const getStatus = ({ syncEngine }: Replica) => syncEngine.status.getState();

/** Returns two synced devices. The second one's clock is ahead, so its edits win. */
const openDevicePair = async () => {
  const [first, second] = [1_000, 9_000].map((time) => openDevice({ getCurrentTime: () => time }));
  const rows = { gun: addGun(first.store), ...addTrip(first.store) };
  await syncDevices(first, second);
  return { first, second, ...rows };
};

describe("sync", () => {
  it("carries rows to a second device and empties the queue", async () => {
    const { first, second, shotString } = await openDevicePair();
    expect(getStatus(first)).toMatchObject({ pendingEntryCount: 0, failure: null, lastSyncedAt: 1_000 });
    expect(listVelocities(second.store, shotString.id)).toEqual([2700, 2710, 2690]);
  });

  it("pulls after a push only when another device has written", async () => {
    const sendRequest = jest.fn(server.sendRequest);
    const [device, otherDevice] = [openDevice({}, sendRequest), openDevice()];
    addGun(device.store);
    await syncDevices(device);
    expect(sendRequest).toHaveBeenCalledTimes(1);

    for (const { store } of [otherDevice, device]) addGun(store);
    await syncDevices(otherDevice, device);
    expect(sendRequest).toHaveBeenCalledTimes(3);
    expect(device.store.listRows("guns")).toHaveLength(3);
  });

  it("notifies no reader when the device's own changes come back", async () => {
    const device = openDevice();
    const { trip, shotString } = addTrip(device.store);
    const [summary, listener] = [device.store.getShotSummary(shotString.id), jest.fn()];
    device.store.versions.subscribe(listener);
    await syncDevices(device, device);
    expect(listener).not.toHaveBeenCalled();
    expect(device.store.getRow("trips", trip.id)).toBe(trip);
    expect(device.store.getShotSummary(shotString.id)).toBe(summary);
  });

  it("increments versions.shots when a pull changes a summary", async () => {
    const { first, second, shotString, shots } = await openDevicePair();
    expect(first.store.getShotSummary(shotString.id).shotCount).toBe(3);
    const versions = first.store.versions.getState();
    second.store.commit("Unassign", (transaction) => transaction.updateRow("shots", shots[0], { stringId: null }));
    await syncDevices(second, first);
    expect(first.store.versions.getState()).toEqual({ ...versions, shots: versions.shots + 1 });
    expect(first.store.getShotSummary(shotString.id).shotCount).toBe(2);
  });

  it("reports the progress of a pull of several pages", async () => {
    await openDevicePair();
    server.limits.pageRowCount = 2;
    const device = openDevice();
    const progressLog: unknown[] = [];
    device.syncEngine.status.subscribe(({ pullProgress }) => progressLog.push(pullProgress));
    await syncDevices(device);
    expect(progressLog).toEqual([
      null,
      ...[2, 4].map((count) => ({ receivedRowCount: count, totalRowCount: 6 })),
      null,
    ]);
  });

  it("halves the batch after a 413, and resumes a split entry after a restart", async () => {
    const storage = createFaultyStorage();
    const batchSizes: number[] = [];
    const device = openDevice({ storage }, async (request) => {
      const requestCount = batchSizes.push(JSON.parse(request.body!).changes.length);
      return requestCount === 2 ? server.sendRequest(request) : { status: requestCount === 1 ? 413 : 502, body: "" };
    });
    addTrip(device.store);
    await syncDevices(device);
    expect(batchSizes).toEqual([5, 3, 2]);
    expect(openDevice({ storage }).syncEngine.listPendingEntries()).toMatchObject([{ changeCount: 2 }]);
  });

  it("still pulls while a size limit blocks the queue", async () => {
    await openDevicePair();
    const device = openDevice({}, async (request) =>
      request.body ? { status: 413, body: "" } : server.sendRequest(request),
    );
    addGun(device.store);
    await syncDevices(device);
    expect(device.store.listRows("guns")).toHaveLength(2);
    expect(getStatus(device)).toMatchObject({ pendingEntryCount: 1, failure: { status: 413 } });
  });

  it("writes nothing after stop, even when a response arrives", async () => {
    const storage = createFaultyStorage();
    const sendRequest = jest.fn((request) => server.sendRequest(request).finally(device.syncEngine.stop));
    const device = openDevice({ storage }, sendRequest);
    addGun(device.store);
    const expectedValues = dumpStorage(storage);
    await syncDevices(device, device);
    expect(dumpStorage(storage)).toEqual(expectedValues);
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it("pulls once for a guest and never pushes", async () => {
    await openDevicePair();
    const sendRequest = jest.fn(server.sendRequest);
    const guest = openDevice({ isGuest: true }, sendRequest);
    addGun(guest.store);
    await syncDevices(guest, guest);
    expect(guest.store.listRows("guns")).toHaveLength(2);
    expect(getStatus(guest).pendingEntryCount).toBe(0);
    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it("keeps a file reference until the deletion of its row has synced", async () => {
    const { first, trip } = await openDevicePair();
    const photo = { tripId: trip.id, fileRef: createId(), widthPx: 1, heightPx: 1, takenAt: 0 };
    first.store.commit("Add photo", (transaction) => transaction.insertRow("targetPhotos", photo));
    await syncDevices(first);
    expect([...first.store.listReferencedFileRefs()]).toEqual([photo.fileRef]);
    first.store.commit("Delete trip", (transaction) => transaction.deleteRow("trips", trip));
    expect([...first.store.listReferencedFileRefs()]).toEqual([photo.fileRef]);
    await syncDevices(first);
    expect([...first.store.listReferencedFileRefs()]).toEqual([]);
  });
});

describe("notices", () => {
  const rejectInvalidName = (request) =>
    server.sendRequest({ ...request, body: request.body?.replace('"Invalid"', "0") });

  it("raises one notice for a chain of losing edits, and restores its last version", async () => {
    const { first, second, gun } = await openDevicePair();
    renameGun(first.store, gun.id, "Draft");
    renameGun(first.store, gun.id, "Loser");
    renameGun(second.store, gun.id, "Winner");
    await syncDevices(second, first);
    expect(first.store.getRow("guns", gun.id)?.name).toBe("Winner");
    expect(getStatus(first).notices).toMatchObject([{ kind: "conflict", change: { payload: { name: "Loser" } } }]);

    first.syncEngine.restoreNotice(getStatus(first).notices[0].id);
    await syncDevices(first, second);
    expect(second.store.getRow("guns", gun.id)?.name).toBe("Loser");
    expect(getStatus(first).notices).toEqual([]);
  });

  it("raises none when both devices made the same change", async () => {
    const { first, second, trip } = await openDevicePair();
    for (const { store } of [first, second])
      store.commit("Delete", (transaction) => transaction.deleteRow("trips", trip));
    await syncDevices(second, first);
    expect(getStatus(first)).toMatchObject({ pendingEntryCount: 0, notices: [] });
  });

  it("drops only the rejected change, and keeps its copy until it is dismissed", async () => {
    const storage = createFaultyStorage();
    const device = openDevice({ storage }, rejectInvalidName);
    const guns = ["Invalid", "Valid"].map((name) => addGun(device.store, name));
    await syncDevices(device);
    expect(device.store.listRows("guns")).toEqual([guns[1]]);

    const { notices } = getStatus(openDevice({ storage }));
    expect(notices).toMatchObject([{ kind: "rejected", change: { payload: guns[0] }, message: expect.any(String) }]);
    device.syncEngine.dismissNotice(notices[0].id);
    expect(getStatus(openDevice({ storage })).notices).toEqual([]);
  });

  it("raises no conflict for the successor of a rejected edit", async () => {
    const { gun } = await openDevicePair();
    const device = openDevice({}, rejectInvalidName);
    await syncDevices(device);
    for (const name of ["Invalid", "Valid"]) renameGun(device.store, gun.id, name);
    await syncDevices(device);
    expect(device.store.getRow("guns", gun.id)?.name).toBe("Valid");
    expect(getStatus(device).notices).toMatchObject([{ kind: "rejected" }]);
  });

  it("hides rows added under a deleted parent until their notices are restored", async () => {
    const { first, second, trip, shotString } = await openDevicePair();
    const addedString = addShotString(first.store, trip.id);
    for (const velocityFps of [2800, 2810]) addShot(first.store, shotString.id, velocityFps);
    second.store.commit("Delete trip", (transaction) => transaction.deleteRow("trips", trip));
    await syncDevices(second, first, second);
    expect(first.store.listRows("shotStrings")).toEqual([]);
    expect(first.store.getShotSummary(shotString.id).shotCount).toBe(0);
    expect(getStatus(second).notices).toMatchObject([{ kind: "orphan" }, { kind: "orphan" }]);

    first.syncEngine.restoreNotice(getStatus(first).notices.find(({ change }) => change.table === "shots")!.id);
    await syncDevices(first, second);
    expect(second.store.getRow("shotStrings", addedString.id)).toEqual(addedString);
    expect(listVelocities(second.store, shotString.id)).toEqual([2800, 2810]);
    expect([first, second].flatMap((device) => getStatus(device).notices)).toEqual([]);
  });
});

describe("recovery", () => {
  it("resends rows and tombstones after a restore, and keeps the cursor until the media are queued", async () => {
    const onServerRestored = jest.fn(async () => {}).mockRejectedValueOnce(new Error("ENOSPC"));
    const device = openDevice({ onServerRestored });
    const { shots } = addTrip(device.store);
    device.store.commit("Delete shot", (transaction) => transaction.deleteRow("shots", shots[0]));
    await syncDevices(device);
    const expectedRows = new Set(server.listRows());
    await server.restoreBackup(0);

    await syncDevices(device);
    expect(getStatus(device)).toMatchObject({ failure: { kind: "storage-error" }, pendingEntryCount: 1 });
    await syncDevices(device);
    expect(onServerRestored).toHaveBeenCalledTimes(2);
    expect(new Set(server.listRows())).toEqual(expectedRows);
  });

  it("reports a concurrent edit although a timed-out push arrives after a restore", async () => {
    const sendRequest = jest.fn(server.sendRequest);
    const [first, second] = [openDevice({ getCurrentTime: () => 1_000 }), openDevice({}, sendRequest)];
    const gun = addGun(first.store);
    await syncDevices(first, second);
    const backupWriteCount = server.getWriteCount();
    renameGun(second.store, gun.id, "Delayed");
    sendRequest.mockRejectedValueOnce(new Error("timeout"));
    await syncDevices(second);
    const [delayedRequest] = sendRequest.mock.lastCall;
    renameGun(second.store, gun.id, "Latest");
    await syncDevices(second);
    await server.restoreBackup(backupWriteCount);

    renameGun(first.store, gun.id, "Concurrent");
    await syncDevices(first);
    await server.sendRequest(delayedRequest);
    await syncDevices(second, first);
    expect(first.store.listRows("guns")).toMatchObject([{ name: "Latest" }]);
    expect(getStatus(second).notices).toMatchObject([
      { kind: "conflict", change: { payload: { name: "Concurrent" } } },
    ]);
  });

  it("keeps the last version of a row when a repeated batch ends in the stored one", async () => {
    const storage = createFaultyStorage();
    const device = openDevice({ storage }, async (request) =>
      request.body ? server.sendRequest(request) : { status: 502, body: "" },
    );
    renameGun(device.store, addGun(device.store).id, "Renamed");
    storage.remainingWriteCount = 1;
    await syncDevices(device);
    await server.restoreBackup(0);

    storage.remainingWriteCount = Infinity;
    await syncDevices(device);
    expect(getStatus(device).pendingEntryCount).toBe(0);
    expect(device.store.listRows("guns")).toMatchObject([{ name: "Renamed" }]);
  });

  it("shows the other rows beside a corrupt one, and fetches that one again after a restart", async () => {
    const storage = createFaultyStorage();
    const writer = openDevice({ storage });
    const [{ shotString }, { trip }] = [addTrip(writer.store), addTrip(writer.store)];
    await syncDevices(writer);
    corruptLine(storage, "rows/trips/0", 0);
    corruptLine(storage, `partitions/shots/${shotString.id}`, 1);

    const { store } = openDevice({ storage });
    expect(store.listRows("trips")).toEqual([trip]);
    expect(listVelocities(store, shotString.id)).toEqual([2700, 2690]);

    const device = openDevice({ storage });
    await syncDevices(device);
    expect(device.store.listRows("trips")).toHaveLength(2);
    expect(listVelocities(device.store, shotString.id)).toEqual([2700, 2710, 2690]);
  });

  it("raises a conflict when a device saves over a row of its own that it has lost", async () => {
    const storage = createFaultyStorage();
    const writer = openDevice({ storage, getCurrentTime: () => 1_000 });
    const gun = addGun(writer.store);
    await syncDevices(writer);
    corruptLine(storage, "rows/guns/0", 0);

    const device = openDevice({ storage });
    device.store.commit("Save", (transaction) => transaction.insertRow("guns", { name: "New", type: "rifle" }, gun.id));
    await syncDevices(device);
    expect(getStatus(device).notices).toMatchObject([{ kind: "conflict", change: { payload: gun } }]);
  });
});
