import { BallisticsError } from "./errors";
import { assertInRange, assertValidInputs, MAX_RANGE_YD, type TrajectoryInputs } from "./inputs";
import { integrateTrajectory } from "./integrator";
import { computeStabilityFactor } from "./spin";
import type { IntegrationResult, TrajectoryRow } from "./trajectory-row";
import { solveBoreAngleRad } from "./zero";

const MIN_ROW_STEP_YD = 0.1;
/** Keeps rounding error in a metric step from adding a duplicate of the last row. */
const RANGE_TOLERANCE_YD = 0.01;

type RowSpacing = { maxRangeYd: number; rowStepYd: number };

export type Trajectory = IntegrationResult & {
  /** Angle of the bore above the line of sight. */
  zeroAngleMil: number;
  /** Null when an input of Miller's formula is missing; the rows then have no spin drift. */
  stabilityFactor: number | null;
};

/** Returns the multiples of `rowStepYd` from 0, and `maxRangeYd` last whether or not it is a multiple. */
export const listRangesYd = ({ maxRangeYd, rowStepYd }: RowSpacing): number[] => {
  assertInRange("maxRangeYd", maxRangeYd, 0, MAX_RANGE_YD);
  assertInRange("rowStepYd", rowStepYd, MIN_ROW_STEP_YD, MAX_RANGE_YD);
  const rangesYd: number[] = [];
  const stepCount = (maxRangeYd - RANGE_TOLERANCE_YD) / rowStepYd;
  for (let index = 0; index < stepCount; index++) rangesYd.push(index * rowStepYd);
  rangesYd.push(maxRangeYd);
  return rangesYd;
};

const solveAtSortedRanges = (inputs: TrajectoryInputs, rangesYd: readonly number[]): Trajectory => {
  assertValidInputs(inputs);
  const boreAngleRad = solveBoreAngleRad(inputs);
  const { rows, earlyEnd } = integrateTrajectory(inputs, boreAngleRad, rangesYd);
  return { rows, earlyEnd, zeroAngleMil: boreAngleRad * 1000, stabilityFactor: computeStabilityFactor(inputs) };
};

/** Zeroes the gun and returns evenly spaced rows. Throws `BallisticsError`. */
export const solveTrajectory = (inputs: TrajectoryInputs, spacing: RowSpacing): Trajectory =>
  solveAtSortedRanges(inputs, listRangesYd(spacing));

/** Returns one row for each distinct value of `rangesYd`, in ascending order. Throws `BallisticsError`. */
export const solveAtRanges = (inputs: TrajectoryInputs, rangesYd: readonly number[]): Trajectory => {
  for (const rangeYd of rangesYd) assertInRange("rangeYd", rangeYd, 0, MAX_RANGE_YD);
  const sortedRangesYd = [...new Set(rangesYd)].sort((first, second) => first - second);
  return solveAtSortedRanges(inputs, sortedRangesYd);
};

/** Returns the row at `rangeYd`. Throws `BallisticsError`, also when the bullet does not reach that range. */
export const solveAtRange = (inputs: TrajectoryInputs, rangeYd: number): TrajectoryRow => {
  const { rows, earlyEnd } = solveAtRanges(inputs, [rangeYd]);
  if (earlyEnd === null) return rows[0]!;
  throw new BallisticsError(
    { code: "distance-unreachable", maxRangeYd: earlyEnd.rangeYd },
    `rangeYd ${rangeYd} is unreachable: the trajectory ends at ${earlyEnd.rangeYd} yd`,
  );
};

export const computeTimeOfFlightS = (inputs: TrajectoryInputs, rangeYd: number): number =>
  solveAtRange(inputs, rangeYd).timeS;
