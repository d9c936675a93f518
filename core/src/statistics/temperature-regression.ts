import { extent, linearRegression, sum, sumNthPowerDeviations } from "simple-statistics";
import { createStudentInterval, type IntervalEstimate } from "./intervals";

/**
 * One average for each trip. Shots of one day share that day's errors, so passing them one by one would make the
 * interval too narrow.
 */
export type TemperatureObservation = { tempF: number; velocityFps: number };

export type TemperatureRegression = {
  slopeFpsPerF: number;
  /** Velocity of the fitted line at 0 °F. */
  interceptFps: number;
  /** Null for 2 observations, which any line fits exactly. */
  slopeInterval: IntervalEstimate | null;
  /** The interval of the slope excludes 0. */
  isSignificant: boolean;
};

/** Fits velocity to temperature by least squares. Returns null for fewer than 2 distinct temperatures. */
export const regressVelocityOnTemperature = (
  observations: readonly TemperatureObservation[],
): TemperatureRegression | null => {
  if (observations.length < 2) return null;
  const temperaturesF = observations.map(({ tempF }) => tempF);
  const [minTempF, maxTempF] = extent(temperaturesF);
  // The tolerance absorbs the rounding error of a temperature typed in Celsius.
  if (maxTempF - minTempF < 1e-6) return null;

  const line = linearRegression(observations.map(({ tempF, velocityFps }) => [tempF, velocityFps]));
  const fit = { slopeFpsPerF: line.m, interceptFps: line.b };
  const degreesOfFreedom = observations.length - 2;
  if (degreesOfFreedom === 0) return { ...fit, slopeInterval: null, isSignificant: false };

  const sumOfSquares = sum(observations.map(({ tempF, velocityFps }) => (velocityFps - line.b - line.m * tempF) ** 2));
  const standardError = Math.sqrt(sumOfSquares / degreesOfFreedom / sumNthPowerDeviations(temperaturesF, 2));
  const slopeInterval = createStudentInterval(line.m, standardError, degreesOfFreedom);
  return { ...fit, slopeInterval, isSignificant: slopeInterval.lower > 0 || slopeInterval.upper < 0 };
};
