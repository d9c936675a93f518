import type { MeasuredGroup } from "../groups";
import type { Row } from "../schema";
import {
  estimateMean,
  estimateStandardDeviation,
  getIncludedVelocities,
  summarizeShots,
  type IntervalEstimate,
  type ShotSummary,
} from "../statistics";
import { convertToUnit, createUnit, formatCount, type Unit, type UnitFormatter } from "../units";
import { formatCharges } from "./charge-list";

type LadderGroup = Pick<MeasuredGroup, "holeCount" | "sizeIn" | "sizeMoa" | "sizeMil" | "distanceYd">;

export type ChargeResult = ShotSummary & {
  chargeGr: number;
  velocitiesFps: readonly number[];
  meanInterval: IntervalEstimate | null;
  deviationInterval: IntervalEstimate | null;
  group: LadderGroup | null;
};

export const LADDER_METRICS = ["Velocity", "SD", "ES", "Group"] as const;
export type LadderMetric = (typeof LADDER_METRICS)[number];

export const INTERVAL_EXPLANATION =
  "The bars, and the ranges of Avg and SD, are 95% intervals. With few shots they are wide, and a flat spot, a low SD or a small group is often chance.";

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

export type LadderTable = {
  columns: { title: string; unit: string; detailTitle?: string }[];
  /** `details` holds the sample size or interval of each cell. */
  rows: { cells: string[]; details: string[] }[];
};

export const computeChargeResult = (
  chargeGr: number,
  shots: readonly Pick<Row<"shots">, "velocityFps" | "isExcluded">[],
  group: LadderGroup | null,
): ChargeResult => {
  const velocitiesFps = getIncludedVelocities(shots);
  return {
    ...summarizeShots(shots),
    chargeGr,
    velocitiesFps,
    meanInterval: estimateMean(velocitiesFps),
    deviationInterval: estimateStandardDeviation(velocitiesFps),
    group,
  };
};

const listChargeTexts = (results: readonly ChargeResult[], units: UnitFormatter): string[] =>
  formatCharges(
    results.map(({ chargeGr }) => chargeGr),
    units,
  );

type Measure = {
  unit: Unit;
  getValue(result: ChargeResult): number | null | undefined;
  getInterval?(result: ChargeResult): IntervalEstimate | null;
};

/** Groups fired at different distances are comparable only as angles. */
const getGroupMeasure = (results: readonly ChargeResult[], units: UnitFormatter): Measure => {
  const { angle } = units.preferences;
  return new Set(results.flatMap(({ group }) => group?.distanceYd ?? [])).size > 1
    ? { unit: createUnit(angle, 2), getValue: ({ group }) => (angle === "MOA" ? group?.sizeMoa : group?.sizeMil) }
    : { unit: units.getUnit("length"), getValue: ({ group }) => group?.sizeIn };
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

export const createLadderTable = (results: readonly ChargeResult[], units: UnitFormatter): LadderTable => {
  const { formatValue } = units;
  const velocitySymbol = units.getUnit("velocity").symbol;
  const { unit: groupUnit, getValue: getGroupSize } = getGroupMeasure(results, units);
  const chargeTexts = listChargeTexts(results, units);
  return {
    columns: [
      { title: "Charge", unit: units.getUnit("weight").symbol, detailTitle: "Velocities" },
      { title: "Avg", unit: velocitySymbol, detailTitle: "95%" },
      { title: "SD", unit: velocitySymbol, detailTitle: "95%" },
      { title: "ES", unit: velocitySymbol },
      { title: "Group", unit: groupUnit.symbol, detailTitle: "Holes" },
    ],
    rows: results.map((result, index) => {
      const { shotCount, velocityCount, meanInterval, deviationInterval, group } = result;
      const groupSize = getGroupSize(result);
      return {
        cells: [
          chargeTexts[index]!,
          formatValue("velocity", result.avgFps),
          formatValue("velocitySpread", result.sdFps),
          formatValue("velocity", result.esFps),
          units.formatNumber(groupSize && convertToUnit(groupSize, groupUnit), groupUnit.fractionDigits),
        ],
        details: [
          shotCount > velocityCount ? `${velocityCount} of ${shotCount}` : formatCount(shotCount, "shot"),
          meanInterval ? `±${formatValue("velocity", meanInterval.upper - meanInterval.value)}` : "",
          deviationInterval
            ? `${formatValue("velocitySpread", deviationInterval.lower)}-${formatValue("velocitySpread", deviationInterval.upper)}`
            : "",
          "",
          group ? formatCount(group.holeCount, "hole") : "",
        ],
      };
    }),
  };
};
