import type { TrajectoryInputs } from "./inputs";

const TIME_EXPONENT = 1.83;
const SERIES_COEFFICIENT = (TIME_EXPONENT * (TIME_EXPONENT - 1)) / 2;
/** Bounds the relative error of the series at 3e-6. */
const MAX_SERIES_CHANGE = 0.04;

/** Estimates the length of a rifle bullet. The formula does not hold for pistol bullets or slugs. */
export const estimateBulletLengthIn = (bulletGr: number, bulletDiameterIn: number): number =>
  0.62 * bulletDiameterIn + bulletGr / (1630 * bulletDiameterIn ** 2);

/** Returns Miller's gyroscopic stability factor, or null without the weight, diameter, length or twist. */
export const computeStabilityFactor = (inputs: TrajectoryInputs): number | null => {
  const { bulletGr, bulletDiameterIn, bulletLengthIn, twistInPerTurn } = inputs;
  if (bulletGr == null || bulletDiameterIn == null || bulletLengthIn == null || twistInPerTurn == null) return null;
  const twistCalibers = twistInPerTurn / bulletDiameterIn;
  const lengthCalibers = bulletLengthIn / bulletDiameterIn;
  const standardFactor =
    (30 * bulletGr) / (twistCalibers ** 2 * bulletDiameterIn ** 3 * lengthCalibers * (1 + lengthCalibers ** 2));
  const atmosphereFactor = ((inputs.tempF + 460) / 519) * (29.92 / inputs.pressureInHg);
  return standardFactor * Math.cbrt(inputs.muzzleVelocityFps / 2800) * atmosphereFactor;
};

/** Returns Litz's spin drift in inches, positive right, as a function of the time of flight. */
export const createSpinDriftFunction = (inputs: TrajectoryInputs): ((timeS: number) => number) => {
  const stabilityFactor = computeStabilityFactor(inputs);
  if (stabilityFactor === null) return () => 0;
  const coefficient = (inputs.twistDir === "L" ? -1.25 : 1.25) * (stabilityFactor + 1.2);
  let baseTimeS = 0;
  let baseDriftIn = 0;
  return (timeS) => {
    if (timeS === 0) return 0;
    // A power for each row would be a quarter of a 1-yard table's cost, so nearby times use its binomial series.
    const change = timeS / baseTimeS - 1;
    if (change >= 0 && change < MAX_SERIES_CHANGE) {
      return baseDriftIn * (1 + change * (TIME_EXPONENT + change * SERIES_COEFFICIENT));
    }
    baseTimeS = timeS;
    baseDriftIn = coefficient * timeS ** TIME_EXPONENT;
    return baseDriftIn;
  };
};
