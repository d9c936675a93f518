import { roundQuantity } from "../inventory";
import { chargeGrSchema } from "../schema";
import { parseNumber, type UnitFormatter } from "../units";

export const MIN_CHARGE_COUNT = 2;
export const MAX_CHARGE_COUNT = 30;
const MAX_TEXT_LENGTH = 1_000;
const CHARGE_LIMITS = { minimum: chargeGrSchema.minValue!, maximum: chargeGrSchema.maxValue! };
const COUNT_MESSAGE = `Enter ${MIN_CHARGE_COUNT} to ${MAX_CHARGE_COUNT} charges, with a space between them.`;

/** `chargesGr` is ascending. `message` is user-facing text. */
export type ChargeListResult = { isValid: true; chargesGr: number[] } | { isValid: false; message: string };

const createFailure = (message: string): ChargeListResult => ({ isValid: false, message });

const validateCharges = (chargesGr: number[], units: UnitFormatter): ChargeListResult => {
  if (chargesGr.length < MIN_CHARGE_COUNT || chargesGr.length > MAX_CHARGE_COUNT) return createFailure(COUNT_MESSAGE);
  if (chargesGr.some((chargeGr) => chargeGr > CHARGE_LIMITS.maximum))
    return createFailure(`The list runs past ${units.formatQuantity("weight", CHARGE_LIMITS.maximum)}.`);
  const duplicate = chargesGr
    .map((chargeGr) => units.formatQuantity("weight", chargeGr))
    .find((text, index, texts) => texts.indexOf(text) < index);
  if (duplicate) return createFailure(`${duplicate} is listed twice.`);
  return { isValid: true, chargesGr: chargesGr.map(roundQuantity).sort((first, second) => first - second) };
};

export const generateCharges = (
  { startGr, stepGr, chargeCount }: Record<"startGr" | "stepGr" | "chargeCount", number>,
  units: UnitFormatter,
): ChargeListResult =>
  validateCharges(
    Array.from({ length: chargeCount }, (_, index) => startGr + index * stepGr),
    units,
  );

/** One comma between digits is a decimal separator. Otherwise commas separate a monotonic list, or are ambiguous. */
const splitToken = (token: string): string[] | null => {
  if (/^\d*,\d+$/.test(token)) return [token];
  const parts = token.split(",").filter(Boolean);
  const directions = parts.slice(1).map((part, index) => Math.sign(Number(part) - Number(parts[index])));
  return new Set(directions).size > 1 ? null : parts;
};

/** Parses charges in the user's weight unit, separated by white space, semicolons, slashes or commas. */
export const parseCharges = (text: string, units: UnitFormatter): ChargeListResult => {
  if (text.length > MAX_TEXT_LENGTH) return createFailure(COUNT_MESSAGE);
  const unit = units.getUnit("weight");
  const tokens = text.replace(new RegExp(`${unit.symbol}\\b\\.?,?`, "gi"), " ").split(/,*(?:[\s;/]+|$)/);
  const chargesGr: number[] = [];
  for (const token of tokens) {
    const parts = splitToken(token);
    if (!parts) return createFailure(`The commas in "${token}" can be read two ways. Put a space between charges.`);
    for (const part of parts) {
      const result = parseNumber(part, { ...CHARGE_LIMITS, unit, decimalSeparator: units.decimalSeparator });
      if (!result.isValid) return createFailure(`Check "${part}". ${result.message}`);
      if (result.value !== null) chargesGr.push(result.value);
    }
  }
  return validateCharges(chargesGr, units);
};

/** Formats `chargesGr` without the unit symbol and with a common number of decimals: "41.0", "41.3". */
export const formatCharges = (chargesGr: readonly number[], units: UnitFormatter): string[] => {
  const countDecimals = (chargeGr: number): number =>
    units.formatValue("weight", chargeGr).split(units.decimalSeparator)[1]?.length ?? 1;
  const fractionDigits = Math.max(...chargesGr.map(countDecimals));
  return chargesGr.map((chargeGr) => units.formatValue("weight", chargeGr, fractionDigits));
};
