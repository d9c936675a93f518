import {
  convertAngle,
  convertAngleToInches,
  convertInchesToAngle,
  createUnitFormatter,
  IMPERIAL_UNITS,
  METRIC_UNITS,
} from ".";

const imperial = createUnitFormatter(IMPERIAL_UNITS);
const metric = createUnitFormatter(METRIC_UNITS, ",");

test.each([
  ["distance", 1000, "1000 yd", "914 m"],
  ["velocity", 2700, "2700 fps", "823,0 m/s"],
  ["velocitySpread", 10, "10.0 fps", "3,0 m/s"],
  ["length", 1, "1.00 in", "2,5 cm"],
  ["fineLength", 2.8, "2.800 in", "71,12 mm"],
  ["weight", 140, "140 gr", "9,072 g"],
  ["energy", 2000, "2000 ft·lb", "2712 J"],
  ["temperature", 59, "59 °F", "15 °C"],
  ["pressure", 29.92, "29.92 inHg", "1013 hPa"],
  ["wind", 10, "10 mph", "4,5 m/s"],
  ["length", -0.001, "0.00 in", "0,0 cm"],
  ["length", null, "--", "--"],
])("formats %s %p", (quantity, storedValue, expectedImperial, expectedMetric) => {
  expect(imperial.formatQuantity(quantity, storedValue)).toBe(expectedImperial);
  expect(metric.formatQuantity(quantity, storedValue)).toBe(expectedMetric);
});

test("1 MOA is 1.047 in and 1 MIL is 3.6 in at 100 yd", () => {
  expect(convertAngleToInches(1, 100, "MOA")).toBeCloseTo(1.047, 3);
  expect(convertInchesToAngle(3.6, 100, "MIL")).toBeCloseTo(1, 12);
  expect(imperial.formatAngle(convertInchesToAngle(1, 100, "MOA"), "MOA")).toBe("0.95 MOA");
  expect(convertAngle(1, "MIL", "MOA")).toBeCloseTo(3.4377, 4);
});

test.each([
  ["velocity", 2642, "2642", "805,3"],
  ["velocity", 805.25 / 0.3048, "2642", "805,25"],
  ["distance", 100, "100", "91,44"],
  ["distance", 100 / 0.9144, "109.4", "100"],
  ["length", 4.5 / 2.54, "1.772", "4,5"],
  ["pressure", 29.92, "29.92", "1013"],
  ["temperature", 70, "70", "21,1"],
])(
  "an input shows the %s %d with its typed digits, and rounds it in other units",
  (quantity, value, ...expectedTexts) => {
    expect([imperial, metric].map((units) => units.formatInputValue(value, units.getUnit(quantity)))).toEqual(
      expectedTexts,
    );
  },
);
