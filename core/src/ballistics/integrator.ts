import { computeDensityRatio, computeSpeedOfSoundFps, computeTemperatureRatio, DENSITY_EXPONENT } from "./atmosphere";
import { getDragCurve, SAMPLES_PER_MACH } from "./drag-curve";
import type { TrajectoryInputs } from "./inputs";
import { createSpinDriftFunction } from "./spin";

export const GRAVITY_FPS2 = 32.17405;
export const MIN_DOWNRANGE_SPEED_FPS = 100;

const STEP_FT = 3;
const STEP_IN = 36;
/** The air is evaluated once for this many steps, at their middle. */
const ATMOSPHERE_STEP_COUNT = 20;
/** ICAO density in lb/ft³ × π / (8 × 144): deceleration is this × drag coefficient × airspeed² / bc. */
const DRAG_CONSTANT = 2.08551e-4;
const FPS_PER_MPH = 5280 / 3600;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ENERGY_DIVISOR = 450_400;

export type TrajectoryRow = {
  /** Along the line of sight. */
  rangeYd: number;
  /** Perpendicular to the line of sight, negative below it. */
  dropIn: number;
  /** Positive right, as are `spinDriftIn` and `totalDriftIn`. */
  windDriftIn: number;
  /** 0 when the stability factor is unknown. */
  spinDriftIn: number;
  /** Wind drift, spin drift and the horizontal zero offset. */
  totalDriftIn: number;
  /** Relative to the ground. */
  velocityFps: number;
  /** Null without `bulletGr`. */
  energyFtLb: number | null;
  timeS: number;
  /** Airspeed is under the speed of sound at the bullet's height. */
  isSubsonic: boolean;
};

/** The downrange speed falls under `MIN_DOWNRANGE_SPEED_FPS` within a yard after `rangeYd`. */
export type EarlyEnd = { reason: "minimum-speed"; rangeYd: number };

export type IntegrationResult = { rows: TrajectoryRow[]; earlyEnd: EarlyEnd | null };

/**
 * Integrates the point-mass equations over range in 1-yard steps and interpolates a row at each of the ascending
 * `rangesYd`. x runs along the line of sight, y is perpendicular to it and up, and z is right.
 *
 * Velocity advances by the two-step Adams-Bashforth method, which is second order with one drag evaluation a step;
 * position and time advance by the trapezoidal rule. The state is in local variables because a property access or a
 * call in this loop costs more than the arithmetic on an engine without a JIT.
 */
export const integrateTrajectory = (
  inputs: TrajectoryInputs,
  boreAngleRad: number,
  rangesYd: readonly number[],
): IntegrationResult => {
  const { sqrt } = Math;
  const { bulletGr, tempF } = inputs;
  const dragCurve = getDragCurve(inputs.bcModel);
  const lastSampleIndex = dragCurve.length - 1;
  const stationDragScale = (DRAG_CONSTANT * computeDensityRatio(inputs)) / inputs.bc;
  const stationSamplesPerFps = SAMPLES_PER_MACH / computeSpeedOfSoundFps(tempF);
  const computeSpinDriftIn = createSpinDriftFunction(inputs);
  const offsetInPerYd = inputs.zeroYd > 0 ? (inputs.zeroOffsetXIn ?? 0) / inputs.zeroYd : 0;

  const inclineSine = Math.sin((inputs.inclineDeg ?? 0) * RADIANS_PER_DEGREE);
  const inclineCosine = sqrt(1 - inclineSine ** 2);
  const gravityX = -GRAVITY_FPS2 * inclineSine;
  const gravityY = -GRAVITY_FPS2 * inclineCosine;
  const windFps = (inputs.windMph ?? 0) * FPS_PER_MPH;
  const windDirRad = (inputs.windDirDeg ?? 0) * RADIANS_PER_DEGREE;
  const windX = -windFps * Math.cos(windDirRad) * inclineCosine;
  const windY = windFps * Math.cos(windDirRad) * inclineSine;
  const windZ = -windFps * Math.sin(windDirRad);

  let vx = inputs.muzzleVelocityFps * Math.cos(boreAngleRad);
  let vy = inputs.muzzleVelocityFps * Math.sin(boreAngleRad);
  let vz = 0;
  let yIn = 0 - inputs.sightHeightIn;
  let zIn = 0;
  let elapsedS = 0;
  let inverseVx = 1 / vx;
  let previousRateX = 0;
  let previousRateY = 0;
  let previousRateZ = 0;
  let dragScale = stationDragScale;
  let samplesPerFps = stationSamplesPerFps;

  const rows: TrajectoryRow[] = [];
  let rangeYd = rangesYd[0] ?? Infinity;
  for (let yard = 0; rangeYd < Infinity; yard++) {
    if (yard % ATMOSPHERE_STEP_COUNT === 0) {
      const advanceFt = (ATMOSPHERE_STEP_COUNT / 2) * STEP_FT;
      const yFt = yIn / 12 + advanceFt * vy * inverseVx;
      const heightFt = (yard * STEP_FT + advanceFt) * inclineSine + yFt * inclineCosine;
      const temperatureRatio = computeTemperatureRatio(tempF, heightFt);
      dragScale = stationDragScale * temperatureRatio ** DENSITY_EXPONENT;
      samplesPerFps = stationSamplesPerFps / sqrt(temperatureRatio);
    }

    const airX = vx - windX;
    const airY = vy - windY;
    const airZ = vz - windZ;
    const airspeedFps = sqrt(airX * airX + airY * airY + airZ * airZ);
    const samplePosition = airspeedFps * samplesPerFps;
    const index = samplePosition | 0;
    const dragCoefficient =
      index < lastSampleIndex
        ? dragCurve[index]! + (samplePosition - index) * (dragCurve[index + 1]! - dragCurve[index]!)
        : dragCurve[lastSampleIndex]!;
    const dragPerS = dragScale * airspeedFps * dragCoefficient;

    // Change of velocity over half a step, at the current acceleration.
    const halfStepS = (STEP_FT / 2) * inverseVx;
    const rateX = (gravityX - dragPerS * airX) * halfStepS;
    const rateY = (gravityY - dragPerS * airY) * halfStepS;
    const rateZ = -dragPerS * airZ * halfStepS;
    const deltaVx = 3 * rateX - (yard === 0 ? rateX : previousRateX);
    const deltaVy = 3 * rateY - (yard === 0 ? rateY : previousRateY);
    const deltaVz = 3 * rateZ - (yard === 0 ? rateZ : previousRateZ);
    const nextInverseVx = 1 / (vx + deltaVx);
    const deltaYIn = (STEP_IN / 2) * (vy * inverseVx + (vy + deltaVy) * nextInverseVx);
    const deltaZIn = (STEP_IN / 2) * (vz * inverseVx + (vz + deltaVz) * nextInverseVx);
    const deltaS = halfStepS + (STEP_FT / 2) * nextInverseVx;

    const isTooSlow = vx + deltaVx < MIN_DOWNRANGE_SPEED_FPS;
    while (isTooSlow ? rangeYd === yard : rangeYd < yard + 1) {
      const fraction = rangeYd - yard;
      const rowVx = vx + fraction * deltaVx;
      const rowVy = vy + fraction * deltaVy;
      const rowVz = vz + fraction * deltaVz;
      const speedSquared = rowVx * rowVx + rowVy * rowVy + rowVz * rowVz;
      const timeS = elapsedS + fraction * deltaS;
      const windDriftIn = zIn + fraction * deltaZIn;
      const spinDriftIn = computeSpinDriftIn(timeS);
      const rowCount = rows.push({
        rangeYd,
        dropIn: yIn + fraction * deltaYIn,
        windDriftIn,
        spinDriftIn,
        totalDriftIn: windDriftIn + spinDriftIn + offsetInPerYd * rangeYd,
        velocityFps: sqrt(speedSquared),
        energyFtLb: bulletGr == null ? null : (bulletGr * speedSquared) / ENERGY_DIVISOR,
        timeS,
        isSubsonic: samplePosition < SAMPLES_PER_MACH,
      });
      rangeYd = rowCount < rangesYd.length ? rangesYd[rowCount]! : Infinity;
    }
    if (isTooSlow && rangeYd < Infinity) return { rows, earlyEnd: { reason: "minimum-speed", rangeYd: yard } };

    vx += deltaVx;
    vy += deltaVy;
    vz += deltaVz;
    yIn += deltaYIn;
    zIn += deltaZIn;
    elapsedS += deltaS;
    inverseVx = nextInverseVx;
    previousRateX = rateX;
    previousRateY = rateY;
    previousRateZ = rateZ;
  }
  return { rows, earlyEnd: null };
};
