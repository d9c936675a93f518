import type { AngularUnit } from "../schema";
import { convertToUnit, createUnit, UNITS, type Unit, type UnitPreferences } from "./units";

/** `fineLength` is a bullet or cartridge dimension; `velocitySpread` is an SD or a difference of velocities. */
export type Quantity = keyof typeof UNITS | "fineLength" | "velocitySpread";

type OptionalNumber = number | null | undefined;

/** Text of a value that is null or undefined. */
export const MISSING_VALUE_TEXT = "--";

/** Formats stored values in the user's units. Digits are never grouped, so that any output can be typed back. */
export type UnitFormatter = {
  preferences: UnitPreferences;
  decimalSeparator: string;
  getUnit(quantity: Quantity): Unit;
  /** Exactly `fractionDigits` decimals: "1.50". */
  formatNumber(value: OptionalNumber, fractionDigits?: number): string;
  /** At most `maxFractionDigits` decimals: "1.5". */
  formatTrimmedNumber(value: OptionalNumber, maxFractionDigits: number): string;
  /** The text of an input. A value typed in `unit` keeps its digits; a converted one is rounded to about four. */
  formatInputValue(storedValue: number, unit?: Unit): string;
  /** Without the symbol: "2700". */
  formatValue(quantity: Quantity, storedValue: OptionalNumber, fractionDigits?: number): string;
  /** With the symbol: "2700 fps". */
  formatQuantity(quantity: Quantity, storedValue: OptionalNumber, fractionDigits?: number): string;
  /** `angle` is already in `unit`: "0.95 MOA". */
  formatAngle(angle: OptionalNumber, unit: AngularUnit, fractionDigits?: number): string;
};

const UNITLESS = createUnit("", 3);

const resolveUnits = (preferences: UnitPreferences): Record<Quantity, Unit> => ({
  distance: UNITS.distance[preferences.distance],
  velocity: UNITS.velocity[preferences.velocity],
  velocitySpread: { ...UNITS.velocity[preferences.velocity], fractionDigits: 1 },
  length: UNITS.length[preferences.length],
  fineLength:
    preferences.length === "in" ? { ...UNITS.length.in, fractionDigits: 3 } : { ...UNITS.length.mm, fractionDigits: 2 },
  weight: UNITS.weight[preferences.weight],
  energy: UNITS.energy[preferences.energy],
  temperature: UNITS.temperature[preferences.temperature],
  pressure: UNITS.pressure[preferences.pressure],
  wind: UNITS.wind[preferences.wind],
});

export const createUnitFormatter = (preferences: UnitPreferences, decimalSeparator = "."): UnitFormatter => {
  const units = resolveUnits(preferences);

  const formatNumber: UnitFormatter["formatNumber"] = (value, fractionDigits = 0) => {
    if (value == null) return MISSING_VALUE_TEXT;
    const text = value.toFixed(fractionDigits);
    return (Number(text) === 0 ? text.replace("-", "") : text).replace(".", decimalSeparator);
  };

  const formatTrimmedNumber: UnitFormatter["formatTrimmedNumber"] = (value, maxFractionDigits) =>
    value == null
      ? MISSING_VALUE_TEXT
      : String(Number(value.toFixed(maxFractionDigits))).replace(".", decimalSeparator);

  const formatValue: UnitFormatter["formatValue"] = (quantity, storedValue, fractionDigits) => {
    if (storedValue == null) return MISSING_VALUE_TEXT;
    const unit = units[quantity];
    // Weights range from "140 gr" to "41.52 gr", so padding them would imply a precision that was never measured.
    const format = quantity === "weight" && fractionDigits === undefined ? formatTrimmedNumber : formatNumber;
    return format(convertToUnit(storedValue, unit), fractionDigits ?? unit.fractionDigits);
  };

  const formatInputValue: UnitFormatter["formatInputValue"] = (storedValue, unit = UNITLESS) => {
    const value = convertToUnit(storedValue, unit);
    const maxFractionDigits = unit.fractionDigits + 2;
    const isTypedInUnit = Math.abs(value - Number(value.toFixed(maxFractionDigits))) < 1e-9;
    const hasFourDigits = Math.abs(value) * 10 ** unit.fractionDigits >= 1_000;
    return formatTrimmedNumber(
      value,
      isTypedInUnit ? maxFractionDigits : unit.fractionDigits + (hasFourDigits ? 0 : 1),
    );
  };

  return {
    preferences,
    decimalSeparator,
    getUnit: (quantity) => units[quantity],
    formatNumber,
    formatTrimmedNumber,
    formatInputValue,
    formatValue,
    formatQuantity: (quantity, storedValue, fractionDigits) =>
      storedValue == null
        ? MISSING_VALUE_TEXT
        : `${formatValue(quantity, storedValue, fractionDigits)} ${units[quantity].symbol}`,
    formatAngle: (angle, unit, fractionDigits = 2) =>
      angle == null ? MISSING_VALUE_TEXT : `${formatNumber(angle, fractionDigits)} ${unit}`,
  };
};
