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
import { createUnit, type Unit, type UnitFormatter } from "../units";
import { formatCharges } from "./charge-list";

type LadderGroup = Pick<MeasuredGroup, "holeCount" | "sizeIn" | "sizeMoa" | "sizeMil" | "distanceYd">;

export type ChargeResult = ShotSummary & {
  chargeGr: number;
  velocitiesFps: readonly number[];
  meanInterval: IntervalEstimate | null;
  deviationInterval: IntervalEstimate | null;
  group: LadderGroup | null;
};

export const INTERVAL_EXPLANATION =
  "The bars, and the ranges of Avg and SD, are 95% intervals. With few shots they are wide, and a flat spot, a low SD or a small group is often chance.";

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

export const listChargeTexts = (results: readonly ChargeResult[], units: UnitFormatter): string[] =>
  formatCharges(
    results.map(({ chargeGr }) => chargeGr),
    units,
  );

export type Measure = {
  unit: Unit;
  getValue(result: ChargeResult): number | null | undefined;
  getInterval?(result: ChargeResult): IntervalEstimate | null;
};

/** Groups fired at different distances are comparable only as angles. */
export const getGroupMeasure = (results: readonly ChargeResult[], units: UnitFormatter): Measure => {
  const { angle } = units.preferences;
  return new Set(results.flatMap(({ group }) => group?.distanceYd ?? [])).size > 1
    ? { unit: createUnit(angle, 2), getValue: ({ group }) => (angle === "MOA" ? group?.sizeMoa : group?.sizeMil) }
    : { unit: units.getUnit("length"), getValue: ({ group }) => group?.sizeIn };
};
