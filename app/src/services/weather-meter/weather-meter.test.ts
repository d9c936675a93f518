import { createFakeBluetooth } from "../../../../dev/src/bluetooth";
import { createInMemoryKeyValueStorage } from "../store/in-memory-storage";
import { createWeatherMeter } from ".";

const EXPECTED_RESULT = {
  kind: "ok",
  reading: {
    windMph: expect.closeTo(10),
    tempF: expect.closeTo(14),
    humidityPct: 55,
    pressureInHg: expect.closeTo(29.53),
  },
};

let transport, controls, meter;

const readWeather = async () => (await Promise.all([meter.readWeather(), jest.advanceTimersByTimeAsync(11_000)]))[0];

beforeEach(async () => {
  jest.useFakeTimers();
  ({ transport, controls } = createFakeBluetooth({
    weather: { windMps: 4.47, tempC: -10, humidityPct: 55, pressureHpa: 1000 },
  }));
  const storage = createInMemoryKeyValueStorage();
  const previousMeter = createWeatherMeter(transport, storage);
  previousMeter.scanDevices(({ devices }) => devices.forEach(previousMeter.pairDevice));
  await jest.runAllTimersAsync();
  meter = createWeatherMeter(transport, storage);
});

test("a paired Kestrel gives overlapping callers one reading and is disconnected", async () => {
  expect(meter.state.getState().pairedDevice.name).toBe("Kestrel 2451093");
  expect(await Promise.all([meter.readWeather(), readWeather()])).toEqual([EXPECTED_RESULT, EXPECTED_RESULT]);
  expect(jest.getTimerCount()).toBe(0);
});

test("after a failed read it waits for a valid notification until the timeout", async () => {
  const { connectDevice } = transport;
  transport.connectDevice = async (...parameters) => ({
    ...(await connectDevice(...parameters)),
    readValue: () => Promise.reject(new Error("read failed")),
  });
  controls.transformNotification = (value) => [value.slice(0, 5), value];
  expect(await readWeather()).toEqual(EXPECTED_RESULT);
  controls.transformNotification = (value) => [value.slice(0, 5)];
  expect(await readWeather()).toEqual({ kind: "unreachable" });
});

test("each failure names its cause", async () => {
  controls.dropLink();
  expect(await readWeather()).toEqual({ kind: "unreachable" });
  controls.availability = "permission-denied";
  expect(await readWeather()).toEqual({ kind: "permission-denied" });
  meter.forgetDevice();
  expect(await readWeather()).toEqual({ kind: "not-paired" });
});
