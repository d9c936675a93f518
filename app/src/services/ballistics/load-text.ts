import {
  computeDensityAltitudeFt,
  MIN_DOWNRANGE_SPEED_FPS,
  type Atmosphere,
  type BallisticsFailure,
  type TrajectoryInputs,
  type WeatherField,
} from "@cloverleaf/core/ballistics";
import {
  convertToUnit,
  formatClockDirection,
  formatWeather,
  joinMetadata,
  METERS_PER_FOOT,
  type UnitFormatter,
} from "@cloverleaf/core/units";
import { formatMuzzleVelocity } from "./load-profiles";
import type { SolvableLoad } from "./setup";

const AIR_FIELD_NAMES: Partial<Record<WeatherField, string>> = {
  tempF: "temperature",
  pressureInHg: "pressure",
  humidityPct: "humidity",
};

/** Keeps a decimal, so that a 100 yd zero reads "91.4 m" and a 100 m zero "100 m". */
export const formatExactDistance = (distanceYd: number, units: UnitFormatter): string => {
  const unit = units.getUnit("distance");
  return `${units.formatTrimmedNumber(convertToUnit(distanceYd, unit), 1)} ${unit.symbol}`;
};

export const formatLoadName = ({ gun, ammo }: SolvableLoad): string => joinMetadata([gun.name, ammo.name]);

const formatZero = ({ zeroYd, zeroOffsetXIn, zeroOffsetYIn }: TrajectoryInputs, units: UnitFormatter): string => {
  const formatOffset = (offsetIn: number | null | undefined, negativeWord: string, positiveWord: string): string =>
    offsetIn
      ? `, ${units.formatQuantity("length", Math.abs(offsetIn))} ${offsetIn > 0 ? positiveWord : negativeWord}`
      : "";
  return `zero ${formatExactDistance(zeroYd, units)}${formatOffset(zeroOffsetYIn, "low", "high")}${formatOffset(zeroOffsetXIn, "left", "right")}`;
};

export const formatLoadSummary = ({ inputs, velocity }: SolvableLoad, units: UnitFormatter): string =>
  joinMetadata([
    formatMuzzleVelocity(velocity, units),
    `BC ${units.formatNumber(inputs.bc, 3)} ${inputs.bcModel}`,
    formatZero(inputs, units),
    `sight height ${units.formatQuantity("length", inputs.sightHeightIn)}`,
  ]);

/** Rounds to 10 ft or 10 m, which is finer than a barometer resolves. */
export const formatDensityAltitude = (atmosphere: Atmosphere, units: UnitFormatter): string => {
  const [factor, symbol] = units.preferences.distance === "m" ? [METERS_PER_FOOT, "m"] : [1, "ft"];
  return `${units.formatNumber(Math.round((computeDensityAltitudeFt(atmosphere) * factor) / 10) * 10)} ${symbol}`;
};

export const formatIncline = ({ inclineDeg }: TrajectoryInputs, units: UnitFormatter): string =>
  inclineDeg
    ? `${units.formatTrimmedNumber(Math.abs(inclineDeg), 1)}° ${inclineDeg > 0 ? "uphill" : "downhill"}`
    : "level";

export const formatWind = ({ windMph, windDirDeg }: TrajectoryInputs, units: UnitFormatter): string =>
  windMph ? `wind ${units.formatQuantity("wind", windMph)} from ${formatClockDirection(windDirDeg ?? 0)}` : "no wind";

/** Returns the air and the incline that the solver uses, without the wind. */
export const formatAirAndIncline = (inputs: TrajectoryInputs, units: UnitFormatter): string => {
  const { tempF, pressureInHg, humidityPct } = inputs;
  return joinMetadata([
    formatWeather({ tempF, pressureInHg, humidityPct }, units),
    `density altitude ${formatDensityAltitude(inputs, units)}`,
    formatIncline(inputs, units),
  ]);
};

/** Appends the names of the air's fields that are defaults, so that they never pass for readings. */
export const markAssumedAir = (conditionsText: string, { assumedWeatherFields }: SolvableLoad): string => {
  const names = assumedWeatherFields.flatMap((field) => AIR_FIELD_NAMES[field] ?? []);
  return names.length === 0 ? conditionsText : `${conditionsText} (${names.join(", ")} assumed)`;
};

export const formatConditions = (inputs: TrajectoryInputs, units: UnitFormatter): string =>
  joinMetadata([formatAirAndIncline(inputs, units), formatWind(inputs, units)]);

export const describeEarlyEnd = (rangeYd: number, units: UnitFormatter): string =>
  `The bullet slows below ${units.formatQuantity("velocity", MIN_DOWNRANGE_SPEED_FPS, 0)} at ${units.formatQuantity("distance", rangeYd)}, so there are no holds beyond that.`;

export const describeFailure = (failure: BallisticsFailure, units: UnitFormatter): string => {
  switch (failure.code) {
    case "invalid-input":
      return "A value is out of range. Check the load and the conditions.";
    case "zero-unreachable":
      return "This load cannot reach that zero. Check the zero distance, the velocity and the BC.";
    case "distance-unreachable":
      return describeEarlyEnd(failure.maxRangeYd, units);
    case "no-velocity-match":
      return "Could not match. No likely velocity gives that drop, so check its unit, the distance and the zero.";
    case "too-near-zero": {
      const message = "That distance is too near the zero to tell the velocity.";
      if (failure.minDistanceYd === null) return `${message} Use a chronograph for this load.`;
      const unit = units.getUnit("distance");
      return `${message} Shoot at ${Math.ceil(convertToUnit(failure.minDistanceYd, unit) / 10) * 10} ${unit.symbol} or farther.`;
    }
  }
};
