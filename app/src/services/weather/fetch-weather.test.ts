import { fetchWeather } from "./fetch-weather";

const fetchWith = (fix, pressureHpa, meterResult = { kind: "not-paired" }) =>
  fetchWeather(
    {
      location: { getCurrentLocation: async () => fix },
      barometer: { readPressureHpa: async () => pressureHpa },
    },
    { readWeather: async () => meterResult },
  );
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

test("uses the meter's measured fields without the location permission", async () => {
  const reading = { tempF: 63.5, pressureInHg: 28.5968, humidityPct: null, windMph: 0 };
  const { weather } = await fetchWith({ kind: "permission-denied" }, 1000, { kind: "ok", reading });
  expect(weather).toEqual({ tempF: 63.5, pressureInHg: 28.6, windMph: 0, source: "meter" });
});

test("falls back to the phone and names the meter's failure", async () => {
  expect(await fetchWith(createFix(0), 1013.25, { kind: "unreachable" })).toEqual({
    weather: { pressureInHg: 29.92, source: "location" },
    explanation: "The Kestrel did not answer. Pressure is from the phone's barometer.",
  });
});
