import { computeDensityAltitudeFt, estimateStationPressureInHg } from ".";

// Rows of the ICAO standard atmosphere.
test.each([
  [0, 59, 29.92],
  [5000, 41.17, 24.9],
  [10_000, 23.34, 20.58],
])("agrees with the standard atmosphere at %d ft", (altitudeFt, tempF, pressureInHg) => {
  expect(Math.abs(estimateStationPressureInHg(altitudeFt) - pressureInHg)).toBeLessThan(0.01);
  expect(Math.abs(computeDensityAltitudeFt({ tempF, pressureInHg, humidityPct: 0 }) - altitudeFt)).toBeLessThan(15);
});

test("heat and humidity raise the density altitude", () => {
  const dryAltitudeFt = computeDensityAltitudeFt({ tempF: 95, pressureInHg: 29.92, humidityPct: 0 });
  expect(dryAltitudeFt).toBeGreaterThan(2200);
  expect(computeDensityAltitudeFt({ tempF: 95, pressureInHg: 29.92, humidityPct: 100 })).toBeGreaterThan(
    dryAltitudeFt + 600,
  );
});
