import { mean } from "simple-statistics";
import type { Point } from "../math";
import {
  createChiSquareInterval,
  estimatePooledStandardDeviation,
  SIGNIFICANCE_LEVEL,
  type PooledEstimate,
} from "./intervals";

/** Mean radius of a circular normal distribution, in standard deviations of one axis. */
const RAYLEIGH_MEAN = Math.sqrt(Math.PI / 2);

/** `points` must not be empty. */
export const computeCentroid = (points: readonly Point[]): Point => ({
  x: mean(points.map((point) => point.x)),
  y: mean(points.map((point) => point.y)),
});

/** Returns `points` relative to their centroid, as a composite plot overlays them. */
export const centerPoints = (points: readonly Point[]): Point[] => {
  if (points.length === 0) return [];
  const centroid = computeCentroid(points);
  return points.map(({ x, y }) => ({ x: x - centroid.x, y: y - centroid.y }));
};

/** Pools both axes of each group about its own centroid, which leaves a group of n points 2(n - 1) degrees of freedom. */
export const estimateAxisDeviation = (groups: readonly (readonly Point[])[]): PooledEstimate | null =>
  estimatePooledStandardDeviation(
    groups.flatMap((points) => [points.map((point) => point.x), points.map((point) => point.y)]),
  );

/**
 * Estimates the mean radius about the true centre from `groups`, which share one unit. Unlike the measured mean radius
 * of a group, it does not shrink with fewer shots a group. Returns null unless a group has 2 or more points.
 */
export const estimateMeanRadius = (groups: readonly (readonly Point[])[]): PooledEstimate | null => {
  const deviation = estimateAxisDeviation(groups);
  if (deviation === null) return null;
  return { ...deviation, ...createChiSquareInterval(deviation.value * RAYLEIGH_MEAN, deviation.degreesOfFreedom) };
};

/** Returns the radius about the centroid that holds the true centre with 95% confidence; null for under 2 points. */
export const computeCenterUncertainty = (points: readonly Point[]): number | null => {
  const deviation = estimateAxisDeviation([points]);
  if (deviation === null) return null;
  const { value, degreesOfFreedom } = deviation;
  // Twice the quantile of F(2, degreesOfFreedom), which has a closed form.
  const squaredMultiplier = degreesOfFreedom * (SIGNIFICANCE_LEVEL ** (-2 / degreesOfFreedom) - 1);
  return value * Math.sqrt(squaredMultiplier / points.length);
};
