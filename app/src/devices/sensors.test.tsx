import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { Barometer } from "expo-sensors";
import { barometer } from "./barometer";
import { location } from "./location";

jest.mock("expo-location");
jest.useFakeTimers();

describe("location", () => {
  beforeEach(() => requestForegroundPermissionsAsync.mockResolvedValue({ granted: true }));

  test.each([
    [1500, 8, 1500],
    [0, 8, 0],
    [1500, null, 1500],
    [0, -1, null],
    [0, 0, null],
    [0, null, null],
  ])("reads altitude %d with accuracy %p as %p", async (altitude, altitudeAccuracy, altitudeM) => {
    getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 40, longitude: -105, altitude, altitudeAccuracy },
    });
    expect(await location.getCurrentLocation()).toEqual({ kind: "ok", latitude: 40, longitude: -105, altitudeM });
  });

  test("reports a denied permission", async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await location.getCurrentLocation()).toEqual({ kind: "permission-denied" });
  });

  test("times out without a fix", async () => {
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = location.getCurrentLocation();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual({ kind: "unavailable" });
  });
});

describe("barometer", () => {
  test.each([
    [1000, 843.2],
    [60_000, null],
  ])("unsubscribes when the first sample takes %d ms", async (delayMs, expected) => {
    const remove = jest.fn();
    Barometer.isAvailableAsync.mockResolvedValue(true);
    Barometer.addListener.mockImplementation((listener) => {
      setTimeout(() => listener({ pressure: 843.2 }), delayMs);
      return { remove };
    });
    const pressureHpa = barometer.readPressureHpa();
    await jest.advanceTimersByTimeAsync(4000);
    expect(await pressureHpa).toBe(expected);
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test("returns null without a sensor", async () => {
    Barometer.isAvailableAsync.mockResolvedValue(false);
    expect(await barometer.readPressureHpa()).toBeNull();
  });
});
