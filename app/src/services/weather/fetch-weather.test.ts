import { fetchWeather } from "./fetch-weather";

const fetchWith = (fix, pressureHpa) =>
  fetchWeather({
    location: { getCurrentLocation: async () => fix },
    barometer: { readPressureHpa: async () => pressureHpa },
  });
const createFix = (altitudeM) => ({ kind: "ok", latitude: 1, longitude: 2, altitudeM });

test.each([
  ["the barometer", createFix(1500), 1013.25, { pressureInHg: 29.92, source: "location" }, /barometer/],
  [
    "the barometer without a fix",
    { kind: "unavailable" },
    1013.25,
    { pressureInHg: 29.92, source: "location" },
    /barometer/,
  ],
  ["the altitude", createFix(1524), null, { pressureInHg: expect.closeTo(24.9, 1), source: "location" }, /estimated/],
  ["nothing without an altitude", createFix(null), null, {}, /by hand/],
  ["nothing without permission", { kind: "permission-denied" }, 1000, {}, /denied/],
])("uses %s", async (_name, fix, pressureHpa, expectedWeather, expectedText) => {
  expect(await fetchWith(fix, pressureHpa)).toEqual({
    weather: expectedWeather,
    explanation: expect.stringMatching(expectedText),
  });
});
