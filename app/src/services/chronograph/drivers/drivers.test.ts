import fc from "fast-check";
import { splitBytes } from "../../../../../dev/src/bluetooth";
import { advanceTime, createChronographFixture } from "../test-support/chronograph-fixture";
import { CHRONOGRAPH_MODELS } from ".";

let fixture;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 6, 10, 0, 0, 123) });
  fixture = createChronographFixture();
});

describe.each(CHRONOGRAPH_MODELS)("%s", (model) => {
  test("emits each shot on arrival, equal readings included, and none from before pairing", async () => {
    await fixture.fireShots(900);
    await fixture.pairModel(model);
    await fixture.fireShots(2700, 2700, 2690);
    expect(fixture.listVelocities()).toEqual([2700, 2700, 2690]);
    expect(fixture.shots[2]).toMatchObject({ firedAt: Date.now(), timeSource: "live" });
    expect(new Set(fixture.shots.map((shot) => shot.shotId)).size).toBe(3);
  });

  test("ignores corrupt and truncated notifications", async () => {
    fixture.controls.transformNotification = (value) => [
      value.map((byte) => ~byte),
      value.slice(0, 3),
      value,
      new Uint8Array(),
    ];
    await fixture.pairModel(model);
    await fixture.fireShots(2700, 2710);
    expect(fixture.listVelocities()).toEqual([2700, 2710]);
  });
});

test.each(["athlon-rangecraft", "blipr", "fx-true-ballistic"])(
  "%s handles repeats at the default MTU",
  async (model) => {
    fixture.controls.transformNotification = (value) => splitBytes(value, 20).flatMap((chunk) => [chunk, chunk]);
    await fixture.pairModel(model);
    await fixture.fireShots(2700, 2710);
    expect(fixture.listVelocities()).toEqual([2700, 2710]);
  },
);

describe.each(["athlon-rangecraft", "blipr"])("%s recovery", (model) => {
  const reconnectDevice = async () => {
    fixture.controls.dropLink();
    fixture.controls.restoreLink();
    await advanceTime(12_000);
  };

  test("delivers every shot once and in order across lost notifications and dropped links", async () => {
    const actions = fc.array(fc.constantFrom("fire", "fire", "fireUnreceived", "dropLink", "restoreLink", "wait"), {
      size: "medium",
    });
    await fc.assert(
      fc.asyncProperty(actions, async (actionNames) => {
        jest.clearAllTimers();
        fixture = createChronographFixture();
        await fixture.pairModel(model);
        const expected = [];
        for (const action of actionNames) {
          fixture.controls.transformNotification = (value) => (action === "fireUnreceived" ? [] : [value, value]);
          if (action.startsWith("fire")) {
            expected.push(2700 + expected.length);
            await fixture.fireShots(expected.at(-1));
          } else if (action === "wait") await advanceTime(5000);
          else fixture.controls[action]();
        }
        fixture.controls.transformNotification = (value) => [value];
        await reconnectDevice();
        expect(fixture.listVelocities()).toEqual(expected);
      }),
      { seed: 4, numRuns: 25, examples: [[["fireUnreceived", "fire", "fireUnreceived", "fire"]]] },
    );
  });

  test("after an app restart, delivers only the shots fired meanwhile", async () => {
    await fixture.pairModel(model);
    await fixture.fireShots(2700);
    const restarted = fixture.restartApp();
    await restarted.fireShots(2710);
    restarted.chronograph.connectDevice();
    await advanceTime(5000);
    expect(restarted.listVelocities()).toEqual([2710]);
  });

  test("recovers shots whose numbers restarted with the device", async () => {
    await fixture.pairModel(model);
    await fixture.fireShots(2700, 2710);
    fixture.controls.dropLink();
    fixture.controls.restartDevices();
    await fixture.fireShots(2720);
    await reconnectDevice();
    expect(fixture.listVelocities()).toEqual([2700, 2710, 2720]);
  });

  test("with a full storage, repeats only the shot that the listener refused, under the same id", async () => {
    const throwStorageError = () => {
      throw new Error("storage is full");
    };
    await fixture.pairModel(model);
    fixture.storage.set = throwStorageError;
    await fixture.fireShots(2700);
    fixture.onShot.mockImplementationOnce(throwStorageError);
    await fixture.fireShots(2710);
    await reconnectDevice();
    expect(fixture.listVelocities()).toEqual([2700, 2710]);
    expect(fixture.shots[1].shotId).toBe(fixture.onShot.mock.calls[1][1].shotId);
  });
});

test("Athlon recovers the real firing time from a fragmented reply", async () => {
  await fixture.pairModel("athlon-rangecraft");
  fixture.controls.transformNotification = (value) => splitBytes(value, 7);
  fixture.controls.dropLink();
  await fixture.fireShots(2700, 2710);
  const lastFiredAt = Date.now();
  fixture.controls.restoreLink();
  await advanceTime(60_000);
  expect(fixture.shots).toMatchObject([
    { firedAt: lastFiredAt - 1000, timeSource: "device-clock" },
    { firedAt: lastFiredAt, timeSource: "device-clock" },
  ]);
});

test("BLIPR reports a failed reading as null and marks the time of a recovered shot as estimated", async () => {
  await fixture.pairModel("blipr");
  await fixture.fireShots(null);
  fixture.controls.dropLink();
  await fixture.fireShots(2700);
  fixture.controls.restoreLink();
  await advanceTime(10_000);
  expect(fixture.shots).toMatchObject([
    { velocityFps: null, timeSource: "live" },
    { velocityFps: 2700, timeSource: "estimated" },
  ]);
});

test("BLIPR's simulated shots are not rounds", async () => {
  await fixture.pairModel("blipr");
  fixture.controls.transformNotification = (value) => [
    Buffer.from(Buffer.from(value).toString().replace('"n":1,', '"n":1,"test":1,')),
  ];
  await fixture.fireShots(2700, 2710);
  expect(fixture.listVelocities()).toEqual([2710]);
});

test("BLIPR stays connected when its status can only be notified", async () => {
  const { connectDevice } = fixture.transport;
  const connectSpy = jest.spyOn(fixture.transport, "connectDevice").mockImplementation(async (...parameters) => ({
    ...(await connectDevice(...parameters)),
    readValue: () => Promise.reject(new Error("characteristic is not readable")),
  }));
  await fixture.pairModel("blipr", 3000);
  await fixture.fireShots(2700, 2710);
  expect(fixture.listVelocities()).toEqual([2700, 2710]);
  expect(connectSpy).toHaveBeenCalledTimes(1);
});

describe("Athlon firing times", () => {
  /** Sets the BCD hour and minute of each shot event. */
  const setEventTime = (hour, minute) => (value) => [value[2] === 0x22 ? value.with(7, hour).with(8, minute) : value];

  test("come from the device for a shot that was queued while the app was suspended", async () => {
    await fixture.pairModel("athlon-rangecraft");
    await fixture.fireShots(2700);
    await advanceTime(120_000);
    fixture.controls.transformNotification = setEventTime(0x10, 0x01);
    await fixture.fireShots(2710);
    expect(fixture.shots[1]).toMatchObject({ firedAt: Date.now() - 60_000, timeSource: "device-clock" });
  });

  test("ignore the error that the clock had before the app set it", async () => {
    await fixture.pairModel("athlon-rangecraft");
    fixture.controls.transformNotification = setEventTime(0x15, 0x00);
    await fixture.fireShots(2700);
    fixture.controls.dropLink();
    fixture.controls.restartDevices();
    fixture.controls.restoreLink();
    await advanceTime(10_000);
    fixture.controls.dropLink();
    await fixture.fireShots(2710);
    const firedAt = Date.now();
    fixture.controls.restoreLink();
    await advanceTime(10_000);
    expect(fixture.shots[1]).toMatchObject({ firedAt, timeSource: "device-clock" });
  });
});
