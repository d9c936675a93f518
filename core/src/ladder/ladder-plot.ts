import type { IntervalEstimate } from "../statistics";
import { convertToUnit, type UnitFormatter } from "../units";
import { getGroupMeasure, listChargeTexts, type ChargeResult, type Measure } from "./ladder-results";

export const LADDER_METRICS = ["Velocity", "SD", "ES", "Group"] as const;
export type LadderMetric = (typeof LADDER_METRICS)[number];

/** Values are in display units. `low` and `high` are the 95% interval. */
export type LadderPoint = { x: number; y: number; low?: number; high?: number };

export type LadderPlot = {
  xTitle: string;
  yTitle: string;
  /** One for each charge. `sampleSize` counts velocities, or holes in the plot of group size. */
  ticks: { x: number; text: string; sampleSize: number }[];
  estimates: LadderPoint[];
  shots: LadderPoint[];
  isZeroBased: boolean;
};

export const createLadderPlot = (
  results: readonly ChargeResult[],
  metric: LadderMetric,
  units: UnitFormatter,
): LadderPlot => {
  const velocityUnit = units.getUnit("velocity");
  const weightUnit = units.getUnit("weight");
  const measures: Record<LadderMetric, Measure> = {
    Velocity: { unit: velocityUnit, getValue: (result) => result.avgFps, getInterval: (result) => result.meanInterval },
    SD: { unit: velocityUnit, getValue: (result) => result.sdFps, getInterval: (result) => result.deviationInterval },
    ES: { unit: velocityUnit, getValue: (result) => result.esFps },
    Group: getGroupMeasure(results, units),
  };
  const { unit, getValue, getInterval } = measures[metric];
  const createPoint = ({ chargeGr }: ChargeResult, value: number, interval?: IntervalEstimate | null): LadderPoint => ({
    x: convertToUnit(chargeGr, weightUnit),
    y: convertToUnit(value, unit),
    ...(interval && { low: convertToUnit(interval.lower, unit), high: convertToUnit(interval.upper, unit) }),
  });
  const chargeTexts = listChargeTexts(results, units);
  return {
    xTitle: `Charge (${weightUnit.symbol})`,
    yTitle: `${metric} (${unit.symbol})`,
    ticks: results.map(({ chargeGr, velocityCount, group }, index) => ({
      x: convertToUnit(chargeGr, weightUnit),
      text: chargeTexts[index]!,
      sampleSize: metric === "Group" ? (group?.holeCount ?? 0) : velocityCount,
    })),
    estimates: results.flatMap((result) => {
      const value = getValue(result);
      return value == null ? [] : createPoint(result, value, getInterval?.(result));
    }),
    shots:
      metric === "Velocity"
        ? results.flatMap((result) => result.velocitiesFps.map((velocityFps) => createPoint(result, velocityFps)))
        : [],
    isZeroBased: metric !== "Velocity",
  };
};
