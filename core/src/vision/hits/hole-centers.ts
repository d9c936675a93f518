import { mean } from "simple-statistics";
import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import { computeCentroid } from "../../statistics";
import type { PixelPoint } from "../image";
import { getDiscArea, type Mark } from "./marks";
import { isRound } from "./known-holes";
import { type Plane, readCells } from "./plane";
import { reclusterWithNewCenter, findSpanningDisc, listDiscPoints, measureAxes } from "./point-clusters";
import { getQuantile } from "./quantile";

/** Two holes fill less of the disc that spans them than one does. The longer the blob, the less proof a pair needs. */
const MIN_PAIR_LENGTH_FRACTION = 1.3;
const MIN_PAIR_ELONGATION = 1.5;
const MAX_PAIR_FILL = 0.64;
const PAIR_FILL_PER_DIAMETER = 0.5;
const MAX_HOLE_COUNT = 6;
const MAX_CENTER_SHIFT_FRACTION = 0.35;
const CENTER_SHIFT_COST = 0.15;

/** `getPaperFraction` tells intact paper from `points` and from older holes, which have their brightness. */
const createPaperMask = (points: PixelPoint[], difference: number, { data, width }: Plane) => {
  const changedCells = new Set(points.map(({ x, y }) => y * width + x));
  const holeBrightness = getQuantile(readCells(data, [...changedCells]), difference > 0 ? 0.75 : 0.25)!;
  const getPaperFraction = (cell: number): number =>
    changedCells.has(cell) ? 0 : clampValue((holeBrightness - (data[cell] ?? holeBrightness)) / difference, 0, 1);
  return { changedCells, getPaperFraction };
};

/**
 * The visible part of an overlapping hole lies off its centre. This moves a disc from the centroid of `points` to where
 * it covers them and the least intact paper. `difference` is the brightness change that made them.
 */
function* fitDisc(
  points: PixelPoint[],
  difference: number,
  frame: Plane,
  holeDiameter: number,
): SlicedTask<PixelPoint> {
  const centroid = computeCentroid(points);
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
}

/** Returns the centre of each hole in `mark`, in cells. */
export function* locateHoles(mark: Mark, frame: Plane, holeDiameter: number): SlicedTask<PixelPoint[]> {
  const { points, width, solidity } = mark;
  const peakDifference = mark.gain * (mark.after - mark.before);
  const blurredDiameter = Math.hypot(holeDiameter, 2);
  // A disc of any size is one hit: a splatter target's halo, or a larger bullet than declared.
  if (isRound(mark) && width > holeDiameter && solidity > 0.5) return [mark.center];

  const hasSeveralHoles = (cluster: PixelPoint[]): boolean => {
    const { center, diameter } = findSpanningDisc(cluster);
    const excessLength = diameter / blurredDiameter - MIN_PAIR_LENGTH_FRACTION;
    if (excessLength < 0 || cluster.length < 0.85 * getDiscArea(blurredDiameter)) return false;
    const axes = measureAxes(cluster);
    if (axes.length < MIN_PAIR_ELONGATION * axes.width && cluster.length < 2 * getDiscArea(blurredDiameter))
      return false;
    // The mask needs one brightness for the paper, which a mark across the edge of the ink lacks.
    if (mark.netChange < 0.7 && axes.length > 1.6 * blurredDiameter) return true;
    const { getPaperFraction } = createPaperMask(cluster, peakDifference / 2, frame);
    const paperFractions = listDiscPoints(center, diameter / 2).map(({ x, y }) =>
      getPaperFraction(y * frame.width + x),
    );
    return 1 - mean(paperFractions) < MAX_PAIR_FILL + PAIR_FILL_PER_DIAMETER * excessLength;
  };
  let clusters = [points];
  for (let count = 1; count < MAX_HOLE_COUNT && clusters.some(hasSeveralHoles); count++) {
    clusters = yield* reclusterWithNewCenter(clusters);
  }
  const centers: PixelPoint[] = [];
  for (const cluster of clusters) centers.push(yield* fitDisc(cluster, peakDifference, frame, holeDiameter));
  return centers;
}
