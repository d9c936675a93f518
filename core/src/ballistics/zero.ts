import { BallisticsError } from "./errors";
import type { TrajectoryInputs } from "./inputs";
import { GRAVITY_FPS2, integrateTrajectory } from "./integrator";

const MAX_ITERATION_COUNT = 30;
/** 0.0001 MIL. */
const SLOPE_TOLERANCE = 1e-7;

export const removeWindAndIncline = (inputs: TrajectoryInputs): TrajectoryInputs => ({
  ...inputs,
  windMph: 0,
  inclineDeg: 0,
});

/** Returns `inputs` for the gun zeroed anew at `zeroYd`: in the air of the shot and with no zero offset. */
export const replaceZero = (inputs: TrajectoryInputs, zeroYd: number): TrajectoryInputs => ({
  ...inputs,
  zeroYd,
  zeroOffsetXIn: null,
  zeroOffsetYIn: null,
  zeroAtmosphere: null,
});

/**
 * Returns the angle between bore and line of sight, solved level and without wind in the zero atmosphere. The secant
 * method starts from the vacuum solution, which is too low, so it converges on the flat trajectory and not the lofted one.
 */
export const solveBoreAngleRad = (inputs: TrajectoryInputs): number => {
  const { zeroYd, muzzleVelocityFps } = inputs;
  if (zeroYd === 0) return 0;
  const zeroInputs = Object.assign(removeWindAndIncline(inputs), inputs.zeroAtmosphere);
  const offsetIn = inputs.zeroOffsetYIn ?? 0;
  const zeroIn = zeroYd * 36;

  let slope = (inputs.sightHeightIn + offsetIn) / zeroIn + (GRAVITY_FPS2 * zeroYd * 3) / (2 * muzzleVelocityFps ** 2);
  let previous: { slope: number; error: number } | null = null;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && Math.abs(slope) <= 1; iteration++) {
    const row = integrateTrajectory(zeroInputs, Math.atan(slope), [zeroYd]).rows[0];
    if (row === undefined) break;
    const error = (row.dropIn - offsetIn) / zeroIn;
    if (Math.abs(error) < SLOPE_TOLERANCE) return Math.atan(slope - error);
    const derivative: number = previous === null ? 1 : (error - previous.error) / (slope - previous.slope);
    if (derivative <= 0) break;
    previous = { slope, error };
    slope -= error / derivative;
  }
  throw new BallisticsError(
    { code: "zero-unreachable" },
    `zeroYd ${zeroYd} is unreachable with muzzleVelocityFps ${muzzleVelocityFps} and bc ${inputs.bc}`,
  );
};
