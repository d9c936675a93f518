import { mean } from "simple-statistics";
import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { getDiscArea, measureOutline } from "./blob-measures";
import { type Blob, getExtent } from "./blobs";
import type { ChangeMap } from "./change-map";
import type { HoleModel } from "./classify-blob";
import { listAdjacentHoles, widensKnownHole } from "./known-holes";
import { clamp, type Plane } from "./plane";
import { addCluster, findSpanningDisc, getCentroid, listDiscPoints, measureAxes } from "./point-clusters";
import { getQuantile } from "./quantile";
import { readCells } from "./regression";

/** The length of a hole's visible part, as a fraction of its diameter, below which a blob is a speck or a paper fibre. */
const MIN_LENGTH_FRACTION = 0.5;
const MIN_SOLE_LENGTH_FRACTION = 0.4;
const MIN_CRESCENT_WIDTH_FRACTION = 0.34;
const MAX_RIM_AREA_FRACTION = 0.35;
/** A chain of holes is at least this fraction of a diameter wide. */
const MIN_WIDTH_FRACTION = 0.7;
const MAX_SINGLE_LENGTH_FRACTION = 1.35;
const MAX_STREAK_LENGTH_FRACTION = 1.9;
const MIN_CHAIN_SOLIDITY = 0.6;
/** Two holes fill less of the disc that spans them than one does. The longer the blob, the less proof a pair needs. */
const MIN_PAIR_LENGTH_FRACTION = 1.25;
const MIN_PAIR_ELONGATION = 1.5;
const MAX_PAIR_FILL = 0.62;
const PAIR_FILL_PER_DIAMETER = 0.5;
/** Resampling spreads even a point over this many cells. */
const MIN_BLURRED_DIAMETER = 4;
const MAX_HOLE_COUNT = 6;
const MAX_CENTER_SHIFT_FRACTION = 0.35;
const CENTER_SHIFT_COST = 0.15;

/** `getPaperFraction` tells intact paper from `points` and from older holes, which have their brightness. */
const createPaperMask = (points: PixelPoint[], difference: number, { data, width }: Plane) => {
  const changedCells = new Set(points.map(({ x, y }) => y * width + x));
  const holeBrightness = getQuantile(readCells(data, [...changedCells]), difference > 0 ? 0.75 : 0.25)!;
  const getPaperFraction = (cell: number): number =>
    changedCells.has(cell) ? 0 : clamp((holeBrightness - (data[cell] ?? holeBrightness)) / difference, 0, 1);
  return { changedCells, getPaperFraction };
};

/**
 * The visible part of an overlapping hole lies off its centre. This moves a disc from the centroid of `points` to where
 * it covers them and the least intact paper. `difference` is the brightness change that made them.
 */
const fitDisc = function* (
  points: PixelPoint[],
  difference: number,
  frame: Plane,
  holeDiameter: number,
): SlicedTask<PixelPoint> {
  const centroid = getCentroid(points);
  if (points.length > 0.8 * getDiscArea(holeDiameter)) return centroid;
  const { width } = frame;
  const { changedCells, getPaperFraction } = createPaperMask(points, difference, frame);
  const discCells = listDiscPoints(centroid, holeDiameter / 2).map(({ x, y }) => y * width + x);
  let best = { ...centroid, score: -Infinity };
  for (const { x, y } of listDiscPoints({ x: 0, y: 0 }, MAX_CENTER_SHIFT_FRACTION * holeDiameter)) {
    let score = -CENTER_SHIFT_COST * holeDiameter * Math.hypot(x, y);
    for (const discCell of discCells) {
      const cell = discCell + y * width + x;
      score += changedCells.has(cell) ? 1 : -getPaperFraction(cell);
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
  { holeDiameter, knownHoles }: HoleModel,
  isSoleChange: boolean,
): SlicedTask<PixelPoint[] | null> {
  const { points, length, width, solidity, peakDifference } = measureOutline(blob, map);
  const blurredDiameter = Math.max(Math.hypot(holeDiameter, 2), MIN_BLURRED_DIAMETER);
  const maxSingleLength = MAX_SINGLE_LENGTH_FRACTION * blurredDiameter;
  if (length < (isSoleChange ? MIN_SOLE_LENGTH_FRACTION : MIN_LENGTH_FRACTION) * blurredDiameter) return [];
  const isStreak = width < MIN_WIDTH_FRACTION * holeDiameter || solidity < MIN_CHAIN_SOLIDITY;
  if (length > MAX_STREAK_LENGTH_FRACTION * blurredDiameter && isStreak && getExtent(blob) > maxSingleLength)
    return null;
  // Beside an older hole, a sliver is a shot when nothing else changed. Otherwise another shot moved the torn rim.
  const touchesHole = listAdjacentHoles(blob, knownHoles).length > 0;
  const widensHole = isSoleChange && widensKnownHole(blob, map, knownHoles);
  if (width < MIN_CRESCENT_WIDTH_FRACTION * Math.max(blurredDiameter, length) && isStreak && !widensHole) return [];
  if (touchesHole && !isSoleChange && points.length < MAX_RIM_AREA_FRACTION * getDiscArea(holeDiameter)) return [];
  // A solid disc of any size is one hit: a splatter target's halo, or a larger bullet than declared.
  if (length < 1.25 * width && solidity > 0.96) return [getCentroid(points)];

  const hasSeveralHoles = (cluster: PixelPoint[]): boolean => {
    const { center, diameter } = findSpanningDisc(cluster);
    const excessLength = diameter / blurredDiameter - MIN_PAIR_LENGTH_FRACTION;
    if (excessLength < 0 || cluster.length < 0.85 * getDiscArea(blurredDiameter)) return false;
    const axes = measureAxes(cluster);
    if (axes.length < MIN_PAIR_ELONGATION * axes.width && cluster.length < 2 * getDiscArea(blurredDiameter))
      return false;
    const { getPaperFraction } = createPaperMask(cluster, peakDifference / 2, map.frame);
    const paperFractions = listDiscPoints(center, diameter / 2).map(({ x, y }) =>
      getPaperFraction(y * map.frame.width + x),
    );
    return 1 - mean(paperFractions) < MAX_PAIR_FILL + PAIR_FILL_PER_DIAMETER * excessLength;
  };
  let clusters = [points];
  for (let count = 1; count < MAX_HOLE_COUNT && clusters.some(hasSeveralHoles); count++) {
    clusters = yield* addCluster(clusters);
  }
  const centers: PixelPoint[] = [];
  for (const cluster of clusters) centers.push(yield* fitDisc(cluster, peakDifference, map.frame, holeDiameter));
  return centers;
};
