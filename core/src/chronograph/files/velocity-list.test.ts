import fc from "fast-check";
import { parseChronographText } from ".";

const listVelocities = (text) =>
  parseChronographText(text).shotStrings.map(({ shots }) => shots.map((shot) => shot.velocityFps));

test.each([
  "2700,2710",
  "2,700, 2,710",
  "2.700\n2.710",
  "2 700\r\n\r\n2 710\r\n",
  "2700fps; 2710 FPS",
  "1. 2700\n2) 2710",
  "1,2700\n2,2710",
  "Shot 1: 2700\nShot 2: 2710\nAverage velocity: 2705\nSD 7.1",
  "308 Win 168 gr\n2025-05-17\nVelocity\n2700\n2710",
  "Shot\tVelocity (fps)\tEnergy\n1\t2700\t2719\n2\t2710\t2739\nAvg\t2705\t2729",
  "Note;Speed\ncold bore;2700\n;2710\nAverage;2705",
])("%j is 2700 and 2710", (text) => {
  expect(listVelocities(text)).toEqual([[2700, 2710]]);
});

test.each([
  "41.0 gr\n2700\n2710\n\n41.5 gr\n2750",
  "41.0 gr: 2700, 2710\n41.5 gr: 2750",
  "41.0 gr:2700, 2710\n41.5 gr:\t2750",
  "Charge,Velocity\n41.0 gr,2700\n,2710\n41.5 gr,2750",
])("%j is two named strings", (text) => {
  expect(listVelocities(text)).toEqual([[2700, 2710], [2750]]);
  expect(parseChronographText(text).shotStrings.map(({ name }) => name)).toEqual(["41.0 gr", "41.5 gr"]);
});

test.each([
  "Low: 2700 2710\nHigh: 2750, 2760\nHigh: 2760",
  "Load,Charge,Velocity\nH4350,41,2700\nH4350,41,2710\nH4350,42,2750\nH4350,42,2760",
  "Date,Velocity\n2025-01-02 10:00,2700\n2025-01-02 10:01,2710\n2025-03-04 09:00,2750\n2025-03-04 09:01,2760",
])("%j keeps its two strings apart", (text) => {
  expect(listVelocities(text)).toEqual([
    [2700, 2710],
    [2750, 2760],
  ]);
});

test("reads a spreadsheet's serial date", () => {
  const [{ startedAt }] = parseChronographText("Date,Time,Velocity\n45730,10:01:05,2700").shotStrings;
  expect(startedAt).toBe(new Date(2025, 2, 14, 10, 1, 5).getTime());
});

test("a year in a title is not taken for a velocity", () => {
  expect(listVelocities("2025-05-17\n2030")).toEqual([[2030]]);
});

test("a unit in the text overrides assumedUnit", () => {
  const shotStrings = [{ shots: [{ velocityFps: 2500 }] }];
  expect(parseChronographText("762,0 m/s", { assumedUnit: "fps" })).toMatchObject({ unit: "m/s", shotStrings });
  expect(parseChronographText("762,0", { assumedUnit: "m/s" })).toMatchObject({ unit: null, shotStrings });
});

test.each([
  ["823,824", /one velocity or two/],
  ["823,0,824,0", /not a velocity/],
  ["2700\t2719\n2710\t2739", /several columns/],
  ["41.0 2701 2710\n41.5 2744 2751", /Line 1: 41 is far below .* put a colon/],
  ["2701\n2710\n\n41.5\n2744", /Line 4: 41.5 is far below/],
  ["41.0gr 41.5gr\n2701 2744\n2710 2751", /several columns/],
  ["2700\n27l0\n2690", /Line 2: "27l0"/],
  ["2710 cold bore\n2700", /Line 1: "2710 cold bore"/],
  ["Velocity\nabout 2700\n2710", /Line 2: "about 2700"/],
  ["2700\n27100", /Line 2: "27100"/],
  ["2700 fps\n823 m/s", /mixes fps and m\/s/],
])("%j is refused with its cause", (text, expectedMessage) => {
  expect(() => parseChronographText(text)).toThrow(expectedMessage);
});

test("any separator and either decimal mark give the same velocities", () => {
  const velocities = fc.array(
    fc.integer({ min: 1000, max: 45_000 }).map((tenths) => tenths / 10),
    { minLength: 1 },
  );
  const separators = fc.constantFrom("\n", "\r\n", "\r", "\n\n", " ", ", ", ";", "\t");
  fc.assert(
    fc.property(velocities, separators, fc.constantFrom(".", ","), (expected, separator, decimalMark) => {
      const text = expected.map((velocity) => `${velocity}`.replace(".", decimalMark)).join(separator);
      expect(listVelocities(text)).toEqual([expected]);
    }),
    { seed: 6, numRuns: 300 },
  );
});
