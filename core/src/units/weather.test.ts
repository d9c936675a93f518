import { createUnitFormatter, formatWeather, IMPERIAL_UNITS } from ".";

test.each([
  [0, "12 o'clock"],
  [15, "12:30"],
  [90, "3 o'clock"],
  [135, "4:30"],
  [359.9, "12 o'clock"],
])("a wind from %d degrees reads %s", (windDirDeg, expectedText) => {
  expect(formatWeather({ windDirDeg }, createUnitFormatter(IMPERIAL_UNITS, "."))).toBe(`wind from ${expectedText}`);
});
