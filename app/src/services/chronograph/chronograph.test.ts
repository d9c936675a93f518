import { advanceTime, createChronographFixture } from "./test-support/chronograph-fixture";

let fixture;
beforeEach(() => {
  jest.useFakeTimers();
  fixture = createChronographFixture();
});

test("a scan lists each chronograph once and ends by itself", async () => {
  const listener = jest.fn();
  fixture.chronograph.scanDevices(listener);
  await advanceTime(31_000);
  expect(listener.mock.lastCall[0]).toMatchObject({
    status: "finished",
    devices: [
      { model: "athlon-rangecraft", name: "Athlon Rangecraft 204817" },
      { model: "blipr", name: "BLIPR" },
      { model: "fx-true-ballistic", name: "FX True Ballistic" },
      { model: "fx-pocket-pro", name: "FX Pocket Pro 3F9A" },
    ],
  });
  expect(jest.getTimerCount()).toBe(0);
});

test("a scan stopped during the permission prompt never starts", async () => {
  fixture.chronograph.scanDevices(() => {})();
  await advanceTime(1);
  expect(jest.getTimerCount()).toBe(0);
});

test("a dropped link is retried with exponential backoff, and at once on request", async () => {
  const states = [];
  await fixture.pairModel("fx-pocket-pro", 10_000);
  fixture.chronograph.state.subscribe(({ connectionState }) => states.push(connectionState));
  const attemptTimes = [Date.now()];
  const connectSpy = jest.spyOn(fixture.transport, "connectDevice").mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new Error("connection timed out");
  });
  fixture.controls.dropLink();
  await advanceTime(24_000);
  expect(attemptTimes.slice(1).map((time, index) => time - attemptTimes[index])).toEqual([
    500, 1000, 2000, 4000, 8000, 8000,
  ]);

  connectSpy.mockRestore();
  fixture.controls.restoreLink();
  fixture.chronograph.connectDevice();
  await advanceTime(100);
  expect(states).toEqual(["reconnecting", "connected"]);
});

test("a denied permission ends the scan and the connection attempts", async () => {
  fixture.controls.availability = "permission-denied";
  const listener = jest.fn();
  fixture.chronograph.scanDevices(listener);
  await fixture.pairModel("blipr");
  expect(listener).toHaveBeenLastCalledWith({ status: "permission-denied", devices: [] });
  expect(fixture.getConnectionState()).toBe("permission-denied");
  expect(jest.getTimerCount()).toBe(0);
});

test("switching Bluetooth on connects", async () => {
  fixture.controls.availability = "powered-off";
  await fixture.pairModel("blipr");
  expect(fixture.getConnectionState()).toBe("powered-off");
  fixture.controls.availability = "ready";
  await advanceTime(2000);
  expect(fixture.getConnectionState()).toBe("connected");
});

test("pairing another device during an attempt leaves one connection", async () => {
  await fixture.pairModel("fx-pocket-pro", 10);
  await fixture.pairModel("blipr", 10);
  await fixture.pairModel("fx-pocket-pro", 200);
  expect(fixture.getConnectionState()).toBe("connected");
  await fixture.fireShots(2700);
  expect(fixture.listVelocities()).toEqual([2700]);
});

test.each([10, 1000])(
  "forgetting a device %i ms after pairing closes the link and clears the storage",
  async (durationMs) => {
    await fixture.pairModel("athlon-rangecraft", durationMs);
    fixture.chronograph.forgetDevice();
    await fixture.fireShots(2700);
    await advanceTime(5000);
    expect(fixture.chronograph.state.getState()).toEqual({ pairedDevice: null, connectionState: "disconnected" });
    expect([fixture.shots, fixture.storage.getAllKeys(), jest.getTimerCount()]).toEqual([[], [], 0]);
  },
);
