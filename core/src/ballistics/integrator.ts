import { computeDensityRatio, computeSpeedOfSoundFps, computeTemperatureRatio, DENSITY_EXPONENT } from "./atmosphere";
import { getDragCurve, SAMPLES_PER_MACH } from "./drag-curve";
import type { TrajectoryInputs } from "./inputs";
import { createSpinDriftFunction } from "./spin";
import type { IntegrationResult, TrajectoryRow } from "./trajectory-row";

export const GRAVITY_FPS2 = 32.17405;
export const MIN_DOWNRANGE_SPEED_FPS = 100;

const STEP_FT = 3;
const HALF_STEP_FT = 1.5;
const STEP_IN = 36;
/** The air is evaluated once for this many steps, at their middle. */
const ATMOSPHERE_STEP_COUNT = 20;
/** ICAO density in lb/ft³ × π / (8 × 144): deceleration is this × drag coefficient × airspeed² / bc. */
const DRAG_CONSTANT = 2.08551e-4;
const FPS_PER_MPH = 5280 / 3600;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ENERGY_DIVISOR = 450_400;

/**
 * Integrates the point-mass equations over range in 1-yard steps and interpolates a row at each of the ascending
 * `rangesYd`. x runs along the line of sight, y is perpendicular to it and up, and z is right.
 *
 * Velocity advances by the two-step Adams-Bashforth method, which is second order with one drag evaluation a step;
 * position and time advance by the trapezoidal rule. The state is in local variables and the inner loop calls no
 * function of ours: a call there costs more than the arithmetic, with or without a JIT.
 */
export const integrateTrajectory = (
  inputs: TrajectoryInputs,
  boreAngleRad: number,
  rangesYd: readonly number[],
): IntegrationResult => {
  const { sqrt } = Math;
  const { bulletGr, sightHeightIn, tempF } = inputs;
  const dragCurve = getDragCurve(inputs.bcModel);
  const lastSampleIndex = dragCurve.length - 1;
  const stationDragScale = (DRAG_CONSTANT * computeDensityRatio(inputs)) / inputs.bc;
  const stationSpeedOfSoundFps = computeSpeedOfSoundFps(tempF);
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
  // Sums over the completed steps of 1 / vx, vy / vx and vz / vx. The trapezoidal rule halves the first term.
  let timeSum = -0.5 / vx;
  let ySum = vy * timeSum;
  let zSum = 0;
  // Change of velocity over half a step, at the acceleration of the previous step.
  let previousRateX = 0;
  let previousRateY = 0;
  let previousRateZ = 0;
  let dragScale = 0;
  let fpsPerSample = 0;
  let speedOfSoundFps = 0;
  // Between two samples of the drag curve, drag is linear in squared airspeed, so most steps need no square root.
  let segmentStart = 0;
  let segmentEnd = 0;
  let dragSlope = 0;
  let dragIntercept = 0;
  let yard = 0;
  let atmosphereEndYard = 0;

  const rows: TrajectoryRow[] = [];
  while (rows.length < rangesYd.length) {
    if (yard === atmosphereEndYard) {
      const advanceYd = ATMOSPHERE_STEP_COUNT / 2;
      const heightYd = (yard + advanceYd) * inclineSine + (ySum + (advanceYd * vy) / vx) * inclineCosine;
      const temperatureRatio = computeTemperatureRatio(tempF, heightYd * STEP_FT);
      dragScale = stationDragScale * temperatureRatio ** DENSITY_EXPONENT;
      speedOfSoundFps = stationSpeedOfSoundFps * sqrt(temperatureRatio);
      fpsPerSample = speedOfSoundFps / SAMPLES_PER_MACH;
      segmentEnd = 0;
      atmosphereEndYard += ATMOSPHERE_STEP_COUNT;
    }

    const rangeYd = rangesYd[rows.length]!;
    const endYard = rangeYd < atmosphereEndYard ? rangeYd : atmosphereEndYard;
    for (; yard < endYard; yard++) {
      const airX = vx - windX;
      const airY = vy - windY;
      const airZ = vz - windZ;
      const airspeedSquared = airX * airX + airY * airY + airZ * airZ;
      if (airspeedSquared < segmentStart || airspeedSquared > segmentEnd) {
        const index = (sqrt(airspeedSquared) / fpsPerSample) | 0;
        const startFps = index * fpsPerSample;
        const endFps = startFps + fpsPerSample;
        const startDrag = dragScale * startFps * dragCurve[index < lastSampleIndex ? index : lastSampleIndex]!;
        const endDrag = dragScale * endFps * dragCurve[index < lastSampleIndex ? index + 1 : lastSampleIndex]!;
        segmentStart = startFps * startFps;
        segmentEnd = endFps * endFps;
        dragSlope = (endDrag - startDrag) / (segmentEnd - segmentStart);
        dragIntercept = startDrag - dragSlope * segmentStart;
      }
      const dragPerS = dragIntercept + dragSlope * airspeedSquared;

      const inverseVx = 1 / vx;
      timeSum += inverseVx;
      ySum += vy * inverseVx;
      zSum += vz * inverseVx;
      const halfStepS = HALF_STEP_FT * inverseVx;
      const rateX = (gravityX - dragPerS * airX) * halfStepS;
      const rateY = (gravityY - dragPerS * airY) * halfStepS;
      const rateZ = -dragPerS * airZ * halfStepS;
      const rateWeight = yard === 0 ? 2 : 3;
      vx += rateWeight * rateX - previousRateX;
      vy += rateWeight * rateY - previousRateY;
      vz += rateWeight * rateZ - previousRateZ;
      previousRateX = rateX;
      previousRateY = rateY;
      previousRateZ = rateZ;
      if (vx < MIN_DOWNRANGE_SPEED_FPS) return { rows, earlyEnd: { reason: "minimum-speed", rangeYd: yard } };
    }
    if (yard < rangeYd) continue;

    // The state is at the first whole yard that is not short of the row.
    const overshootYd = yard - rangeYd;
    const rowVx = vx - 2 * overshootYd * previousRateX;
    const rowVy = vy - 2 * overshootYd * previousRateY;
    const speedSquared = rowVx * rowVx + rowVy * rowVy + vz * vz;
    const airspeedSquared = speedSquared - 2 * (rowVx * windX + rowVy * windY + vz * windZ) + windFps * windFps;
    const lastTerm = (0.5 - overshootYd) / vx;
    const timeS = STEP_FT * (timeSum + lastTerm);
    const windDriftIn = STEP_IN * (zSum + vz * lastTerm);
    const spinDriftIn = computeSpinDriftIn(timeS);
    rows.push({
      rangeYd,
      dropIn: STEP_IN * (ySum + vy * lastTerm) - sightHeightIn,
      windDriftIn,
      spinDriftIn,
      totalDriftIn: windDriftIn + spinDriftIn + offsetInPerYd * rangeYd,
      velocityFps: sqrt(speedSquared),
      energyFtLb: bulletGr == null ? null : (bulletGr * speedSquared) / ENERGY_DIVISOR,
      timeS,
      isSubsonic: airspeedSquared < speedOfSoundFps * speedOfSoundFps,
    });
  }
  return { rows, earlyEnd: null };
};
