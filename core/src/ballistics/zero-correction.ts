import type { AngularUnit } from "../schema";
import { computeHold, type Hold, type OptionalClickSize } from "./holds";
import { assertInRange, MAX_RANGE_YD, type TrajectoryInputs } from "./inputs";
import { solveAtRange } from "./trajectory";
import { replaceZero } from "./zero";

/** A group's centroid minus its aim point, x right and y up. */
type GroupOffset = { distanceYd: number; offsetXIn: number; offsetYIn: number };

export type ZeroCorrection = Hold & {
  /** Where a correctly zeroed gun puts the group at its distance. */
  expectedOffsetXIn: number;
  expectedOffsetYIn: number;
};

/** Returns the correction that zeroes the gun at `inputs.zeroYd`, from a group shot in the conditions of `inputs`. */
export const computeZeroCorrection = (
  inputs: TrajectoryInputs,
  { distanceYd, offsetXIn, offsetYIn }: GroupOffset,
  unit: AngularUnit,
  click?: OptionalClickSize,
): ZeroCorrection => {
  assertInRange("distanceYd", distanceYd, 1, MAX_RANGE_YD);
  const { dropIn, totalDriftIn } = solveAtRange(replaceZero(inputs, inputs.zeroYd), distanceYd);
  const residual = { rangeYd: distanceYd, dropIn: offsetYIn - dropIn, totalDriftIn: offsetXIn - totalDriftIn };
  return { ...computeHold(residual, unit, click), expectedOffsetXIn: totalDriftIn, expectedOffsetYIn: dropIn };
};
