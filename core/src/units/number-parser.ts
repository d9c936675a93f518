import { clampValue } from "../math";
import { convertFromUnit, convertToUnit, createUnit, UNITS, type Unit } from "./units";

export type NumberRules = {
  /** Unit of the text. The limits and the result are stored values. */
  unit?: Unit;
  minimum?: number;
  maximum?: number;
  isInteger?: boolean;
  /** Used in messages only. The text may have either separator. */
  decimalSeparator?: string;
};

/** `value` is null for blank text. `message` is user-facing text. */
export type NumberParseResult = { isValid: true; value: number | null } | { isValid: false; message: string };

const MAX_TEXT_LENGTH = 40;
const UNITLESS = createUnit("", 3);
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Returns each value that `text` can mean: none, one, or the decimal and then the grouped reading of "2,700". */
export const listNumberReadings = (text: string): number[] => {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const signedText = text.trim().replace(/\s/g, " ");
  const sign = /^[-−–]/.test(signedText) ? -1 : 1;
  const digits = signedText.replace(/^[-−–+] ?/, "");
  const readings: number[] = [];
  if (DECIMAL_PATTERN.test(digits)) readings.push(Number(digits.replace(",", ".")));
  const [, integerPart, , fractionPart = ""] = GROUPED_PATTERN.exec(digits) ?? [];
  if (integerPart) readings.push(Number(`${integerPart.replace(/\D/g, "")}.${fractionPart}`));
  // Adding 0 turns -0 into 0.
  return readings.map((reading) => sign * reading + 0);
};

/** Rounds the limits inward, so that both values in the message are accepted. */
const describeRange = (minimum: number, maximum: number, unit: Unit, decimalSeparator: string): string => {
  const formatLimit = (limit: number, round: (value: number) => number): string => {
    const displayedLimit = convertToUnit(limit, unit);
    // A limit with three decimals, such as "9.144", can be read as 9144.
    const scale = Math.abs(displayedLimit) < 1 ? 1000 : Math.abs(displayedLimit) < 10 ? 100 : 1;
    return String(round(Number((displayedLimit * scale).toFixed(6))) / scale).replace(".", decimalSeparator);
  };
  return `Enter a value from ${formatLimit(minimum, Math.ceil)} to ${`${formatLimit(maximum, Math.floor)} ${unit.symbol}`.trim()}.`;
};

const removeSymbol = (text: string, symbol: string): string =>
  symbol !== "" && text.toLowerCase().endsWith(symbol.toLowerCase()) ? text.slice(0, -symbol.length) : text;

/** Returns the other unit of the quantity of `fieldUnit` whose symbol follows the number in `text`. */
export const findTypedUnit = (text: string, fieldUnit: Unit): Unit | undefined =>
  Object.values(UNITS)
    .map((unitsBySymbol) => Object.values<Unit>(unitsBySymbol))
    .find((units) => units.some(({ symbol, factor }) => symbol === fieldUnit.symbol && factor === fieldUnit.factor))
    // In a field in grains, "55 g" more likely abbreviates grains than grams.
    ?.filter((unit) => unit.symbol !== fieldUnit.symbol && unit !== UNITS.weight.g)
    .find(({ symbol }) => symbol.toLowerCase() === text.replace(/^.*\d/, "").trim().toLowerCase());

/** Parses typed `text` with either decimal separator, optional digit grouping and an optional unit symbol. */
export const parseNumber = (text: string, rules: NumberRules = {}): NumberParseResult => {
  const { unit = UNITLESS, minimum = -1e12, maximum = 1e12, isInteger = false, decimalSeparator = "." } = rules;
  const trimmedText = text.trim();
  if (trimmedText === "") return { isValid: true, value: null };

  const numberText = removeSymbol(trimmedText, unit.symbol).trim();
  const readings = listNumberReadings(numberText);
  if (readings.length === 0) {
    const unitName = unit.symbol === "in" ? "inches" : unit.symbol;
    return { isValid: false, message: unitName ? `Enter a number in ${unitName}.` : "Enter a number." };
  }

  // Three decimals are implausible for a count, and for a quantity that reaches thousands and displays no decimals.
  const isGroupingImplied = isInteger || (unit.fractionDigits === 0 && convertToUnit(maximum, unit) >= 1000);
  const tolerance = 1e-9;
  const values = (isGroupingImplied ? readings.slice(-1) : readings)
    .map((reading) => convertFromUnit(reading, unit))
    .filter((value) => value >= minimum - tolerance && value <= maximum + tolerance);

  const [value] = values;
  if (value === undefined) return { isValid: false, message: describeRange(minimum, maximum, unit, decimalSeparator) };
  if (values.length > 1) {
    return { isValid: false, message: `"${numberText}" can be read two ways. Type ${readings[1]} or ${numberText}0.` };
  }
  if (isInteger && !Number.isInteger(value)) return { isValid: false, message: "Enter a whole number." };
  return { isValid: true, value: clampValue(value, minimum, maximum) };
};
