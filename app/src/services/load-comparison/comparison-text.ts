import { doIntervalsOverlap, type TemperatureRegression } from "@cloverleaf/core/statistics";
import { formatCount, type UnitFormatter } from "@cloverleaf/core/units";
import type { RankedLoad } from "./load-results";

/** Says whether the first of `results` is distinguishable from the others. `superlative` is like "lowest SD". */
export const describeRanking = (results: readonly RankedLoad[], superlative: string): string => {
  const [best, ...others] = results;
  if (!best || others.length === 0) return "One load so far. Shoot another to compare them.";
  const overlaps = others.filter(({ estimate }) => doIntervalsOverlap(best.estimate, estimate));
  const prefix = `${best.load.name} has the ${superlative}`;
  if (overlaps.length === 0) return `${prefix}, and its interval overlaps no other.`;
  const subject = overlaps.length === 1 ? overlaps[0]!.load.name : formatCount(overlaps.length, "other load");
  return `${prefix}, but its interval overlaps with ${subject}. The difference may be chance.`;
};

/** Returns "+0.62" in the user's velocity unit per degree. */
export const formatSlope = (slopeFpsPerF: number, units: UnitFormatter): string => {
  const slope = (slopeFpsPerF * units.getUnit("velocity").factor) / units.getUnit("temperature").factor;
  return `${slope >= 0.005 ? "+" : ""}${units.formatNumber(slope, 2)}`;
};

export const describeRegression = (regression: TemperatureRegression | null): string => {
  if (!regression) return "A trend needs trips at different temperatures.";
  if (!regression.slopeInterval) return "Two trips always fit a line. It takes a third to tell a trend from chance.";
  if (!regression.isSignificant)
    return "The slope is not distinguishable from zero. These trips show no clear effect of temperature.";
  return `Velocity ${regression.slopeFpsPerF > 0 ? "rises" : "falls"} with temperature, by more than chance explains.`;
};
