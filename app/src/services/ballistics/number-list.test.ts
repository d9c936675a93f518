import { UNITS } from "@cloverleaf/core/units";
import fc from "fast-check";
import { parseNumberList } from "./number-list";

const parseDistances = (text, decimalSeparator = ".") =>
  parseNumberList(text, { unit: UNITS.distance.yd, minimum: 1, maximum: 4000, maxCount: 20, decimalSeparator });

test.each([
  ["300, 100;200\n100,", ".", [100, 200, 300]],
  ["100,200,1,000", ".", [100, 200, 1000]],
  ["850 YD, 1,200yd", ".", [850, 1200]],
  ["900 1 000 1.100", ",", [900, 1000, 1100]],
  ["91,5, 200", ",", [91.5, 200]],
  ["182,2 274", ",", [182.2, 274]],
  ["91.4 183 91.1,200", ".", [91.1, 91.4, 183, 200]],
  ["91,44 182,88", ",", [91.44, 182.88]],
  ["25,50,75", ",", [25, 50, 75]],
  [" ", ".", []],
])("parses %p with the decimal separator %p", (text, decimalSeparator, expected) => {
  expect(parseDistances(text, decimalSeparator).values).toEqual(expected);
});

test.each([
  ["100 far", '"far": Enter a number in yd.'],
  ["100 5000", '"5000": Enter a value from 1 to 4000 yd.'],
  ["100-500", '"100-500": Enter a number in yd.'],
  [Array.from({ length: 21 }, (_value, index) => 10 + index).join(" "), "Enter at most 20 numbers."],
  ["1".repeat(1001), "Use at most 1000 characters."],
])("refuses invalid list %#", (text, message) => {
  expect(parseDistances(text)).toEqual({ values: null, message });
});

test("any separator gives the same distances", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 10, max: 4000 }), { maxLength: 20 }),
      fc.constantFrom(" ", ",", ", ", ";", "\n", " yd "),
      fc.constantFrom(".", ","),
      (distances, separator, decimalSeparator) => {
        expect(parseDistances(distances.join(separator), decimalSeparator).values).toEqual(
          [...distances].sort((first, second) => first - second),
        );
      },
    ),
    { seed: 11 },
  );
});
