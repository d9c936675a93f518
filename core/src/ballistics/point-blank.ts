import { BallisticsError } from "./errors";
import { assertInRange, assertValidInputs, MAX_RANGE_YD, type TrajectoryInputs } from "./inputs";
import { GRAVITY_FPS2, integrateTrajectory } from "./integrator";
import { listRangesYd } from "./trajectory";
import type { TrajectoryRow } from "./trajectory-row";
import { removeWindAndIncline } from "./zero";

export const MIN_TARGET_DIAMETER_IN = 0.25;
export const MAX_TARGET_DIAMETER_IN = 100;

const MAX_ITERATION_COUNT = 20;
const ANGLE_TOLERANCE_RAD = 1e-7;

export type PointBlankZero = {
  /** Where the bullet rises into the target; 0 unless the sight height exceeds the target's radius. */
  minRangeYd: number;
  nearZeroYd: number;
  /** Where the path touches the top of the target. */
  apexYd: number;
  /** The distance at which to zero. */
  farZeroYd: number;
  /** Where the bullet falls below the target. */
  maxRangeYd: number;
};

/** Returns the range at which the path, followed from `rows[0]`, first descends to `heightIn`. */
const findCrossingYd = (rows: readonly TrajectoryRow[], heightIn: number): number | null => {
  const index = rows.findIndex((row) => row.dropIn <= heightIn);
  const [above, below] = [rows[index - 1], rows[index]];
  if (above === undefined || below === undefined) return null;
  return above.rangeYd + ((below.rangeYd - above.rangeYd) * (above.dropIn - heightIn)) / (above.dropIn - below.dropIn);
};

/** Returns the largest rotation about the muzzle that keeps `rows` under `heightIn`, and the row that limits it. */
const findMaxRotation = (rows: readonly TrajectoryRow[], heightIn: number): { angleRad: number; rowIndex: number } => {
  let angleRad = Infinity;
  let rowIndex = 0;
  for (let index = 1; index < rows.length; index++) {
    const rowAngleRad = (heightIn - rows[index]!.dropIn) / (rows[index]!.rangeYd * 36);
    if (rowAngleRad >= angleRad) break;
    angleRad = rowAngleRad;
    rowIndex = index;
  }
  return { angleRad, rowIndex };
};

/**
 * Returns the zero that keeps a level, windless path within the target's radius for the longest distance. The zero of
 * `inputs` is ignored; `replaceZero(inputs, farZeroYd)` gives the inputs of the resulting path.
 */
export const solvePointBlankZero = (inputs: TrajectoryInputs, targetDiameterIn: number): PointBlankZero => {
  assertValidInputs(inputs);
  assertInRange("targetDiameterIn", targetDiameterIn, MIN_TARGET_DIAMETER_IN, MAX_TARGET_DIAMETER_IN);
  const radiusIn = targetDiameterIn / 2;
  const levelInputs = removeWindAndIncline(inputs);
  // Drag only shortens the point-blank range, so the vacuum solution bounds the integration.
  const computeFallTimeS = (heightIn: number): number => Math.sqrt((2 * heightIn) / 12 / GRAVITY_FPS2);
  const vacuumTimeS = computeFallTimeS(radiusIn + inputs.sightHeightIn) + computeFallTimeS(targetDiameterIn);
  const vacuumRangeYd = Math.ceil((inputs.muzzleVelocityFps * vacuumTimeS) / 3);
  const rangesYd = listRangesYd({ maxRangeYd: Math.min(vacuumRangeYd + 1, MAX_RANGE_YD), rowStepYd: 1 });

  let boreAngleRad = 0;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && boreAngleRad < Math.PI / 4; iteration++) {
    const { rows } = integrateTrajectory(levelInputs, boreAngleRad, rangesYd);
    const { angleRad, rowIndex } = findMaxRotation(rows, radiusIn);
    boreAngleRad += angleRad;
    if (Math.abs(angleRad) > ANGLE_TOLERANCE_RAD) continue;

    const rowsToMuzzle = rows.slice(0, rowIndex + 1).reverse();
    const rowsDownrange = rows.slice(rowIndex);
    const farZeroYd = findCrossingYd(rowsDownrange, 0);
    const maxRangeYd = findCrossingYd(rowsDownrange, -radiusIn);
    if (farZeroYd === null || maxRangeYd === null) break;
    return {
      minRangeYd: findCrossingYd(rowsToMuzzle, -radiusIn) ?? 0,
      nearZeroYd: findCrossingYd(rowsToMuzzle, 0) ?? 0,
      apexYd: rows[rowIndex]!.rangeYd,
      farZeroYd,
      maxRangeYd,
    };
  }
  throw new BallisticsError(
    { code: "zero-unreachable" },
    `the trajectory ends before it leaves a target of targetDiameterIn ${targetDiameterIn}`,
  );
};
