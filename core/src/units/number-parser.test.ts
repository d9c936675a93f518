import fc from "fast-check";
import { convertToUnit, findTypedUnit, parseNumber, UNITS } from ".";

const VELOCITY = { unit: UNITS.velocity.fps, minimum: 30, maximum: 10_000 };
const CHARGE = { unit: UNITS.weight.gr, minimum: 0.1, maximum: 400 };
const LENGTH = { unit: UNITS.length.in, minimum: 0.3, maximum: 8 };
const CELSIUS = { unit: UNITS.temperature["°C"], minimum: -60, maximum: 140 };

describe("parseNumber", () => {
  test.each([
    ["41,5", CHARGE, 41.5],
    [" 41.5 GR ", CHARGE, 41.5],
    ["41,500", CHARGE, 41.5],
    [",5", CHARGE, 0.5],
    ["41.", CHARGE, 41],
    ["2,700", VELOCITY, 2700],
    ["2.700", VELOCITY, 2700],
    ["2\u202f700", VELOCITY, 2700],
    ["2'700", VELOCITY, 2700],
    ["2,700.5", VELOCITY, 2700.5],
    ["2.700,5 fps", VELOCITY, 2700.5],
    ["2,800", LENGTH, 2.8],
    ["0,625", {}, 0.625],
    ["1,000", { isInteger: true }, 1000],
    ["−40", CELSIUS, -40],
    ["60", CELSIUS, 140],
  ])("reads %p", (text, rules, expected) => {
    expect(parseNumber(text, rules)).toEqual({ isValid: true, value: expect.closeTo(expected, 9) });
  });

  test("reads blank text as null", () => {
    expect(parseNumber("  ", CHARGE)).toEqual({ isValid: true, value: null });
  });

  test.each(["abc", "1e3", "0x10", "1.2.3", "1,2,3", "27 00", "-", ".", "Infinity", "823 m/s", "9".repeat(100)])(
    "rejects %p",
    (text) => {
      expect(parseNumber(text, VELOCITY)).toEqual({ isValid: false, message: "Enter a number in fps." });
    },
  );

  test("names both readings of ambiguous text", () => {
    expect(parseNumber("1,250", { unit: UNITS.weight.gr, maximum: 7000 }).message).toBe(
      '"1,250" can be read two ways. Type 1250 or 1,2500.',
    );
  });

  test("states the limits in the displayed unit", () => {
    expect(parseNumber("5000", { ...VELOCITY, unit: UNITS.velocity["m/s"] }).message).toBe(
      "Enter a value from 9.15 to 3048 m/s.",
    );
  });

  test("states the limits with the user's decimal separator", () => {
    expect(parseNumber("500", { ...CHARGE, decimalSeparator: "," }).message).toBe("Enter a value from 0,1 to 400 gr.");
  });

  test("spells out inches", () => {
    expect(parseNumber("x", LENGTH).message).toBe("Enter a number in inches.");
  });

  test("rejects a fraction of a count", () => {
    expect(parseNumber("2,5", { isInteger: true }).message).toBe("Enter a whole number.");
  });

  test("round-trips two decimals in each unit and separator", () => {
    const units = Object.values(UNITS).flatMap(Object.values);
    fc.assert(
      fc.property(
        fc.integer({ min: -500_000, max: 500_000 }),
        fc.constantFrom(...units),
        fc.constantFrom(".", ","),
        (hundredths, unit, separator) => {
          const { value } = parseNumber((hundredths / 100).toFixed(2).replace(".", separator), { unit });
          expect(convertToUnit(value, unit)).toBeCloseTo(hundredths / 100, 8);
        },
      ),
      { seed: 1 },
    );
  });
});

describe("findTypedUnit", () => {
  test.each([
    ["139 gr", UNITS.weight.g, UNITS.weight.gr],
    ["823m/s", UNITS.velocity.fps, UNITS.velocity["m/s"]],
    ["4,5 m/s ", UNITS.wind.mph, UNITS.wind["m/s"]],
    ["2,700 FPS", UNITS.velocity["m/s"], UNITS.velocity.fps],
    ["71,12 mm", UNITS.length.in, UNITS.length.mm],
  ])("reads the unit of %p", (text, fieldUnit, expected) => {
    expect(findTypedUnit(text, fieldUnit)).toBe(expected);
  });

  test.each([
    ["139", UNITS.weight.g],
    ["139 gr", UNITS.weight.gr],
    ["55 g", UNITS.weight.gr],
    ["100 cm", UNITS.distance.yd],
    ["10 mph", UNITS.velocity["m/s"]],
  ])("finds no other unit in %p", (text, fieldUnit) => {
    expect(findTypedUnit(text, fieldUnit)).toBeUndefined();
  });
});
