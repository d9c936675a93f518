import fc from "fast-check";
import { formatCharges, generateCharges, parseCharges } from ".";
import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "../units";

const imperial = createUnitFormatter(IMPERIAL_UNITS);

test.each([
  "41 41.3 41.6",
  "41.0,41.3,41.6",
  "41.6, 41.3, 41,",
  "41,0 41,3 41,6",
  "41,0, 41,3, 41,6,",
  "41;41,3;41,6",
  "41.0\r\n\r\n41.3\t41.6\n",
  "41gr, 41.3 GR, 41,6 gr.",
  "41/41.3/41.6",
])("parses %j", (text) => {
  expect(parseCharges(text, imperial)).toEqual({ isValid: true, chargesGr: [41, 41.3, 41.6] });
});

test.each([
  ["", "2 to 30 charges"],
  ["41,42", "2 to 30 charges"],
  ["40,5,41,2", "two ways"],
  ["41 41.0", "41 gr is listed twice"],
  ["41 413", 'Check "413"'],
  ["41-42 43", 'Check "41-42"'],
  [",".repeat(2_000), "2 to 30 charges"],
])("refuses input %#", (text, message) => {
  expect(parseCharges(text, imperial).message).toContain(message);
});

test("a series has no floating-point residue and stays within the charge limit", () => {
  expect(generateCharges({ startGr: 3.1, stepGr: 0.1, chargeCount: 4 }, imperial).chargesGr).toEqual([
    3.1, 3.2, 3.3, 3.4,
  ]);
  expect(generateCharges({ startGr: 390, stepGr: 6, chargeCount: 3 }, imperial).isValid).toBe(false);
});

test("formatted charges parse back to the same text in each unit and with each separator", () => {
  const series = fc.record({
    startGr: fc.integer({ min: 10, max: 2_500 }).map((tenths) => tenths / 10),
    stepGr: fc.integer({ min: 2, max: 300 }).map((hundredths) => hundredths / 100),
    chargeCount: fc.integer({ min: 2, max: 30 }),
  });
  fc.assert(
    fc.property(
      series,
      fc.constantFrom(IMPERIAL_UNITS, METRIC_UNITS),
      fc.constantFrom(".", ","),
      fc.constantFrom(" ", ", ", ";", "\n"),
      (parameters, preferences, decimalSeparator, listSeparator) => {
        const units = createUnitFormatter(preferences, decimalSeparator);
        const texts = formatCharges(generateCharges(parameters, units).chargesGr, units);
        expect(formatCharges(parseCharges(texts.join(listSeparator), units).chargesGr, units)).toEqual(texts);
      },
    ),
    { seed: 6 },
  );
});
