import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { getDifferences, getDiscArea } from "./blob-measures";
import { type Blob, getExtent } from "./blobs";
import type { ChangeMap } from "./change-map";
import { clamp, type Plane } from "./plane";
import { addCluster, getCentroid, listDiscPoints, measureAxes } from "./point-clusters";
import { getQuantile } from "./quantile";

/** The length of a hole's visible part, as a fraction of its diameter, below which a blob is a speck or a paper fibre. */
const MIN_LENGTH_FRACTION = 0.5;
const MIN_CRESCENT_WIDTH_FRACTION = 0.34;
/** A chain of holes is at least this fraction of a diameter wide. */
const MIN_WIDTH_FRACTION = 0.7;
const MAX_SINGLE_LENGTH_FRACTION = 1.35;
const MAX_STREAK_LENGTH_FRACTION = 1.9;
const MIN_CHAIN_SOLIDITY = 0.6;
/** Holes that look smaller than the bullet make a shorter pair, which its elongation identifies. */
const MIN_PAIR_LENGTH_FRACTION = 1.22;
const MIN_PAIR_ELONGATION = 1.35;
/** Resampling spreads even a point over this many cells. */
const MIN_BLURRED_DIAMETER = 4;
const MAX_HOLE_COUNT = 6;
const MAX_CENTER_SHIFT_FRACTION = 0.35;
const CENTER_SHIFT_COST = 0.15;

/**
 * The visible part of an overlapping hole lies off its centre. This moves a disc from the centroid of `points` to where
 * it covers them and the least intact paper. `difference` is the brightness change that made them.
 */
const fitDisc = function* (
  points: PixelPoint[],
  difference: number,
  { data, width }: Plane,
  holeDiameter: number,
): SlicedTask<PixelPoint> {
  const centroid = getCentroid(points);
  if (points.length > 0.8 * getDiscArea(holeDiameter)) return centroid;
  const changedCells = new Set(points.map(({ x, y }) => y * width + x));
  const holeBrightness = getQuantile(
    [...changedCells].map((cell) => data[cell]!),
    difference > 0 ? 0.75 : 0.25,
  )!;
  const discCells = listDiscPoints(centroid, holeDiameter / 2).map(({ x, y }) => y * width + x);
  let best = { ...centroid, score: -Infinity };
  for (const { x, y } of listDiscPoints({ x: 0, y: 0 }, MAX_CENTER_SHIFT_FRACTION * holeDiameter)) {
    let score = -CENTER_SHIFT_COST * holeDiameter * Math.hypot(x, y);
    for (const discCell of discCells) {
      const cell = discCell + y * width + x;
      score += changedCells.has(cell) ? 1 : -clamp((holeBrightness - data[cell]!) / difference, 0, 1);
    }
    if (score > best.score) best = { x: centroid.x + x, y: centroid.y + y, score };
    yield;
  }
  return { x: best.x, y: best.y };
};

/** Returns the centre of each hole in `blob`, in cells: none for a speck, and null for a shape that holes do not make. */
export const locateHoles = function* (
  blob: Blob,
  map: ChangeMap,
  holeDiameter: number,
): SlicedTask<PixelPoint[] | null> {
  const planeWidth = map.frame.width;
  const signedDifferences = getDifferences(blob, map);
  const differences = signedDifferences.map(Math.abs);
  // The outline at half of the typical contrast does not grow with the blur.
  const threshold = getQuantile(differences, 0.6)! / 2;
  const points = blob.cells
    .filter((_, index) => differences[index]! >= threshold)
    .map((cell) => ({ x: cell % planeWidth, y: Math.floor(cell / planeWidth) }));
  const { length, width } = measureAxes(points);
  const blurredDiameter = Math.max(Math.hypot(holeDiameter, 2), MIN_BLURRED_DIAMETER);
  const maxSingleLength = MAX_SINGLE_LENGTH_FRACTION * blurredDiameter;
  if (length < MIN_LENGTH_FRACTION * blurredDiameter) return [];
  const solidity = points.length / ((Math.PI / 4) * length * width);
  const isStreak = width < MIN_WIDTH_FRACTION * holeDiameter || solidity < MIN_CHAIN_SOLIDITY;
  if (length > MAX_STREAK_LENGTH_FRACTION * blurredDiameter && isStreak && getExtent(blob) > maxSingleLength)
    return null;
  if (width < MIN_CRESCENT_WIDTH_FRACTION * Math.max(blurredDiameter, length) && isStreak) return [];
  // A solid disc of any size is one hit: a splatter target's halo, or a larger bullet than declared.
  if (length < 1.25 * width && solidity > 0.96) return [getCentroid(points)];

  const hasSeveralHoles = (cluster: PixelPoint[]): boolean => {
    const axes = measureAxes(cluster);
    const minLength = clamp(
      MIN_PAIR_ELONGATION * axes.width,
      MIN_PAIR_LENGTH_FRACTION * blurredDiameter,
      maxSingleLength,
    );
    return axes.length > minLength && cluster.length > getDiscArea(blurredDiameter);
  };
  let clusters = [points];
  for (let count = 1; count < MAX_HOLE_COUNT && clusters.some(hasSeveralHoles); count++) {
    clusters = yield* addCluster(clusters);
  }
  const peakDifference = signedDifferences[differences.indexOf(Math.max(...differences))]!;
  const centers: PixelPoint[] = [];
  for (const cluster of clusters) centers.push(yield* fitDisc(cluster, peakDifference, map.frame, holeDiameter));
  return centers;
};
