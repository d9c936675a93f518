import type { AngularUnit } from "../schema";

/** A display unit: displayed value = stored value × `factor` + `offset`. */
export type Unit = { symbol: string; factor: number; offset: number; fractionDigits: number };

export const createUnit = (symbol: string, fractionDigits = 0, factor = 1, offset = 0): Unit => ({
  symbol,
  factor,
  offset,
  fractionDigits,
});

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_YARD = 0.9144;
export const GRAMS_PER_GRAIN = 0.06479891;
export const HECTOPASCALS_PER_INHG = 33.8639;

/** Units of each quantity. The first is the unit of stored values. */
export const UNITS = {
  distance: { yd: createUnit("yd"), m: createUnit("m", 0, METERS_PER_YARD) },
  velocity: { fps: createUnit("fps"), "m/s": createUnit("m/s", 1, METERS_PER_FOOT) },
  length: { in: createUnit("in", 2), cm: createUnit("cm", 1, 2.54), mm: createUnit("mm", 1, 25.4) },
  weight: { gr: createUnit("gr", 2), g: createUnit("g", 3, GRAMS_PER_GRAIN) },
  energy: { "ft·lb": createUnit("ft·lb"), J: createUnit("J", 0, 1.3558179483) },
  temperature: { "°F": createUnit("°F"), "°C": createUnit("°C", 0, 5 / 9, -160 / 9) },
  pressure: {
    inHg: createUnit("inHg", 2),
    hPa: createUnit("hPa", 0, HECTOPASCALS_PER_INHG),
    mmHg: createUnit("mmHg", 0, 25.4),
  },
  wind: { mph: createUnit("mph"), "m/s": createUnit("m/s", 1, 0.44704), "km/h": createUnit("km/h", 0, 1.609344) },
} as const;

export type UnitPreferences = { [Name in keyof typeof UNITS]: keyof (typeof UNITS)[Name] } & { angle: AngularUnit };

export const IMPERIAL_UNITS: UnitPreferences = {
  distance: "yd",
  velocity: "fps",
  length: "in",
  weight: "gr",
  energy: "ft·lb",
  temperature: "°F",
  pressure: "inHg",
  wind: "mph",
  angle: "MOA",
};

export const METRIC_UNITS: UnitPreferences = {
  distance: "m",
  velocity: "m/s",
  length: "cm",
  weight: "g",
  energy: "J",
  temperature: "°C",
  pressure: "hPa",
  wind: "m/s",
  angle: "MIL",
};

export const convertToUnit = (storedValue: number, unit: Unit): number => storedValue * unit.factor + unit.offset;

export const convertFromUnit = (displayedValue: number, unit: Unit): number =>
  (displayedValue - unit.offset) / unit.factor;
