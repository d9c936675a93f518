import jStat from "jstat";
import { mean, median, medianAbsoluteDeviation, sampleStandardDeviation } from "simple-statistics";

/** Ratio of the standard deviation to the median absolute deviation of a normal distribution. */
const MAD_SCALE = 1.4826;
const CANDIDATE_Z_SCORE = 3.5;
/** Probability that a string of normally distributed readings has any marked. */
const FALSE_POSITIVE_RATE = 0.02;
/** Lower bound of the SD as a fraction of the median, so that tied readings do not make ordinary ones outliers. */
const MIN_RELATIVE_DEVIATION = 0.0015;

/**
 * Returns the indexes of the readings that are far from the rest. The median and MAD select candidates, so that two
 * bad readings cannot mask each other. The MAD of a short string is noisy, so a candidate must also lie outside the
 * Bonferroni-corrected prediction interval of the other readings.
 */
export const findOutlierIndexes = (velocitiesFps: readonly number[]): number[] => {
  if (velocitiesFps.length < 3) return [];
  const medianFps = median(velocitiesFps);
  const minDeviationFps = MIN_RELATIVE_DEVIATION * medianFps;
  const robustDeviationFps = Math.max(MAD_SCALE * medianAbsoluteDeviation(velocitiesFps), minDeviationFps);
  const isCandidate = (fps: number): boolean => Math.abs(fps - medianFps) > CANDIDATE_Z_SCORE * robustDeviationFps;
  const inliers = velocitiesFps.filter((fps) => !isCandidate(fps));
  if (inliers.length === velocitiesFps.length) return [];

  const meanFps = mean(inliers);
  const deviationFps = Math.max(sampleStandardDeviation(inliers), minDeviationFps);
  const quantile = jStat.studentt.inv(1 - FALSE_POSITIVE_RATE / (2 * velocitiesFps.length), inliers.length - 1);
  const limitFps = quantile * deviationFps * Math.sqrt(1 + 1 / inliers.length);
  return velocitiesFps.flatMap((fps, index) => (isCandidate(fps) && Math.abs(fps - meanFps) > limitFps ? index : []));
};
