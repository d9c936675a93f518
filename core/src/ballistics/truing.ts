import { clampValue } from "../math";
import { velocityFpsSchema } from "../schema";
import { convertAngle, convertInchesToAngle } from "../units";
import { BallisticsError, catchBallisticsFailure } from "./errors";
import type { ClickSize } from "./holds";
import { assertInRange, MAX_RANGE_YD, type TrajectoryInputs } from "./inputs";
import { integrateTrajectory } from "./integrator";
import { listRangesYd, solveAtRange } from "./trajectory";
import { solveBoreAngleRad } from "./zero";

const MAX_ITERATION_COUNT = 50;
const CONVERGENCE_TOLERANCE_MIL = 0.0005;
const MATCH_TOLERANCE_MIL = 0.1;
/** A larger correction points to a wrong unit, zero or distance and not to a wrong velocity. */
const MAX_CORRECTION_FRACTION = 0.3;
/** A distance is refused when an error of `MATCH_TOLERANCE_MIL` changes the velocity by more than this fraction. */
const MAX_UNCERTAINTY_FRACTION = 0.06;
const DIFFERENCE_FRACTION = 0.002;
const DEFAULT_CLICK: ClickSize = { clickValue: 0.1, clickUnit: "MIL" };

/** `dropIn` is measured from the zeroed line of sight, negative below: a hold of 8 MIL at 1,000 yd is -288. */
type DropObservation = { distanceYd: number; dropIn: number };

export type TruingResult = {
  velocityFps: number;
  /** `velocityFps` minus the muzzle velocity of the inputs. */
  correctionFps: number;
  /** Change of `velocityFps` that one click of error in the observation causes. */
  fpsPerClick: number;
  /** Predicted minus observed drop at `velocityFps`. */
  residualMil: number;
};

/** Returns the derivative of drop by muzzle velocity, in MIL per fps, at each reachable range. The zero is kept. */
const computeSensitivities = (inputs: TrajectoryInputs, rangesYd: readonly number[]): number[] => {
  const differenceFps = inputs.muzzleVelocityFps * DIFFERENCE_FRACTION;
  const fasterInputs = { ...inputs, muzzleVelocityFps: inputs.muzzleVelocityFps + differenceFps };
  const fasterRows = integrateTrajectory(fasterInputs, solveBoreAngleRad(fasterInputs), rangesYd).rows;
  return integrateTrajectory(inputs, solveBoreAngleRad(inputs), rangesYd).rows.map((row, index) => {
    const differenceIn = (fasterRows[index] ?? row).dropIn - row.dropIn;
    return convertInchesToAngle(differenceIn, row.rangeYd, "MIL") / differenceFps;
  });
};

const isSensitivitySufficient = (inputs: TrajectoryInputs, milPerFps: number): boolean =>
  Math.abs(milPerFps) * inputs.muzzleVelocityFps * MAX_UNCERTAINTY_FRACTION >= MATCH_TOLERANCE_MIL;

/** Returns the shortest multiple of 10 yd beyond the zero that truing accepts. */
const findMinDistanceYd = (inputs: TrajectoryInputs): number | null => {
  const rangesYd = listRangesYd({ maxRangeYd: MAX_RANGE_YD, rowStepYd: 10 }).filter((range) => range > inputs.zeroYd);
  const index = computeSensitivities(inputs, rangesYd).findIndex((value) => isSensitivitySufficient(inputs, value));
  return rangesYd[index] ?? null;
};

/** Returns the muzzle velocity at which the gun, zeroed as before, has the observed drop. Throws `BallisticsError`. */
export const solveTrueVelocity = (
  inputs: TrajectoryInputs,
  { distanceYd, dropIn }: DropObservation,
  click?: ClickSize | null,
): TruingResult => {
  assertInRange("distanceYd", distanceYd, 1, MAX_RANGE_YD);
  assertInRange("dropIn", dropIn, -Infinity, Infinity);
  const computeResidualMil = (muzzleVelocityFps: number): number =>
    convertInchesToAngle(solveAtRange({ ...inputs, muzzleVelocityFps }, distanceYd).dropIn - dropIn, distanceYd, "MIL");
  const computeMilPerFps = (muzzleVelocityFps: number): number =>
    computeSensitivities({ ...inputs, muzzleVelocityFps }, [distanceYd])[0]!;

  let velocityFps = inputs.muzzleVelocityFps;
  let residualMil = computeResidualMil(velocityFps);
  let milPerFps = computeMilPerFps(velocityFps);
  if (!isSensitivitySufficient(inputs, milPerFps)) {
    throw new BallisticsError(
      { code: "too-near-zero", minDistanceYd: findMinDistanceYd(inputs) },
      `drop at distanceYd ${distanceYd} is insensitive to velocity with zeroYd ${inputs.zeroYd}`,
    );
  }

  let minFps = Math.max(velocityFps * (1 - MAX_CORRECTION_FRACTION), velocityFpsSchema.minValue!);
  const maxFps = Math.min(velocityFps * (1 + MAX_CORRECTION_FRACTION), velocityFpsSchema.maxValue!);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const trialFps = clampValue(velocityFps - residualMil / milPerFps, minFps, maxFps);
    if (Math.abs(residualMil) <= CONVERGENCE_TOLERANCE_MIL || trialFps === velocityFps) break;
    const trialResidualMil = catchBallisticsFailure(() => computeResidualMil(trialFps)).value;
    if (trialResidualMil === null) {
      // The trial bullet is too slow to reach the zero or the target.
      minFps = (trialFps + velocityFps) / 2;
      continue;
    }
    milPerFps = (trialResidualMil - residualMil) / (trialFps - velocityFps);
    velocityFps = trialFps;
    residualMil = trialResidualMil;
  }
  if (Math.abs(residualMil) > MATCH_TOLERANCE_MIL) {
    throw new BallisticsError(
      { code: "no-velocity-match" },
      `no muzzle velocity from ${minFps} to ${maxFps} fps gives dropIn ${dropIn} at distanceYd ${distanceYd}`,
    );
  }

  const { clickValue, clickUnit } = click ?? DEFAULT_CLICK;
  return {
    velocityFps,
    correctionFps: velocityFps - inputs.muzzleVelocityFps,
    fpsPerClick: Math.abs(convertAngle(clickValue, clickUnit, "MIL") / computeMilPerFps(velocityFps)),
    residualMil,
  };
};
