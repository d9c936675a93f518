import type { SlicedTask } from "../../scheduling";
import { getDifferences, getDiscArea, isRound, measureOutline, sumExcess } from "./blob-measures";
import { type Blob, getCenter, getExtent } from "./blobs";
import type { ChangeMap } from "./change-map";
import { isExplainedByMirage, isExplainedByReference } from "./displaced-print";
import { type KnownHole, widensKnownHole } from "./known-holes";
import { expandBounds, getLocalRange, listCells, type Plane } from "./plane";
import { getMedian } from "./quantile";
import {
  getSimilarFraction,
  measureOutlineLoss,
  includesTransition,
  measureTransition,
  type Transition,
} from "./removed-holes";

/** The expected diameter in cells, and the latest holes. */
export type HoleModel = { holeDiameter: number; knownHoles: readonly KnownHole[] };

/**
 * `removed-hole` is a mark that the reference has and the frame lacks: a patched hole, or one on a replaced target.
 * `filled-gap` is either that or a new hole between older ones; only the rest of the frame can tell.
 */
export type BlobKind = "noise" | "hole" | "old-hole" | "removed-hole" | "filled-gap" | "obstruction";

/** The smallest visible part of a hole that overlaps an older one, as a fraction of a hole's area. */
const MIN_AREA_FRACTION = 0.14;
/** How far the cells of the smallest blob must exceed their tolerance, as a fraction of it. Larger blobs may be fainter. */
const MIN_MEAN_EXCESS = 0.7;
/** Nothing else moves in a frame with a single change, so that one may be this much smaller and fainter. */
const SOLE_AREA_RATIO = 0.6;
const SOLE_EXCESS_RATIO = 0.25;
const MIN_WHOLE_WIDTH_FRACTION = 0.6;
const MAX_EXTENT_IN_HOLES = 5;
const MAX_AREA_IN_HOLES = 6;
const RING_ANGLES = Array.from({ length: 17 }, (_, index) => (2 * Math.PI * index) / 17);

export const isSignificant = (blob: Blob, map: ChangeMap, holeDiameter: number, isSoleChange: boolean): boolean => {
  const minArea = Math.max(3, MIN_AREA_FRACTION * getDiscArea(holeDiameter + 2));
  const [areaRatio, excessRatio] = isSoleChange ? [SOLE_AREA_RATIO, SOLE_EXCESS_RATIO] : [1, 1];
  return (
    blob.cells.length >= Math.max(3, areaRatio * minArea) &&
    sumExcess(blob, map) >= MIN_MEAN_EXCESS * Math.max(3, excessRatio * minArea)
  );
};

/** Resampling spreads a hole by one cell on each side. */
export const isOversized = (blob: Blob, holeDiameter: number): boolean =>
  getExtent(blob) > MAX_EXTENT_IN_HOLES * holeDiameter + 2 ||
  blob.cells.length > MAX_AREA_IN_HOLES * getDiscArea(holeDiameter + 2);

export const getMaxHoleExtent = (holeDiameter: number): number => 1.3 * holeDiameter + 2;

/** True for a round and solid blob of about one hole's size. */
export const isWholeHole = (blob: Blob, map: ChangeMap, holeDiameter: number): boolean => {
  if (isOversized(blob, holeDiameter)) return false;
  const outline = measureOutline(blob, map);
  return (
    isRound(outline) &&
    outline.width >= MIN_WHOLE_WIDTH_FRACTION * holeDiameter &&
    outline.length <= getMaxHoleExtent(holeDiameter) + 2
  );
};

/** False when the change continues past the blob, as at the tip of a shadow or a limb. */
const isIsolated = (blob: Blob, map: ChangeMap, holeDiameter: number): boolean => {
  const { frame, reference, significance } = map;
  const margin = Math.ceil(holeDiameter / 3) + 1;
  const innerCells = new Set(listCells(expandBounds(blob, margin - 1, frame), frame.width));
  const ringCells = listCells(expandBounds(blob, margin, frame), frame.width).filter(
    (cell) => !innerCells.has(cell) && !significance[cell],
  );
  const ringDifferences = getDifferences(blob, map, ringCells);
  const baseline = getMedian(ringDifferences) ?? 0;
  const amplitude = getMedian(getDifferences(blob, map).map((difference) => Math.abs(difference - baseline)))!;
  const threshold = Math.max(amplitude / 2, ...map.noiseTolerances);
  const changedCells = ringCells.filter(
    (cell, index) =>
      Math.abs(ringDifferences[index]! - baseline) > threshold + map.edgeTolerance * getLocalRange(reference, cell),
  );
  return changedCells.length <= 0.1 * ringCells.length;
};

/** True for a faint change that a much stronger outline encloses: the light or the backer behind an old hole. */
const isInsideOldHole = (
  blob: Blob,
  { before, after }: Transition,
  { data, width }: Plane,
  holeDiameter: number,
): boolean => {
  const center = getCenter(blob);
  const radius = 0.6 * holeDiameter + 1;
  const contrasts = RING_ANGLES.map((angle) => {
    const cell =
      Math.round(center.y + radius * Math.sin(angle)) * width + Math.round(center.x + radius * Math.cos(angle));
    return Math.abs((data[cell] ?? before) - before);
  });
  return getMedian(contrasts)! > 2.5 * Math.abs(after - before);
};

/** Classifies a blob that is significant and not oversized. */
export const classifyBlob = function* (
  blob: Blob,
  map: ChangeMap,
  { holeDiameter, knownHoles }: HoleModel,
  isSoleChange: boolean,
): SlicedTask<BlobKind> {
  const widensHole = isSoleChange && widensKnownHole(blob, map, knownHoles);
  // Mirage changes many places at once.
  if (!isSoleChange && isExplainedByMirage(blob, map, holeDiameter)) return "noise";
  if (!widensHole && (yield* isExplainedByReference(blob, map))) return "noise";
  const { before, after } = measureTransition(blob, map);
  if (isInsideOldHole(blob, { before, after }, map.reference, holeDiameter)) return "old-hole";
  if (!isIsolated(blob, map, holeDiameter)) return "obstruction";
  yield;
  const isKnownChange = includesTransition(knownHoles, before, after);
  const isReversal = includesTransition(knownHoles, after, before);
  const outlineLoss = measureOutlineLoss(blob, map);
  if (outlineLoss > 0.5 && isReversal && !isKnownChange && isWholeHole(blob, map, holeDiameter)) return "removed-hole";
  if (outlineLoss <= 2) return "hole";
  const paperFraction = getSimilarFraction(blob, map.frame, map, holeDiameter);
  const isBlank = paperFraction > 0.8;
  const hasBecomePaper =
    isBlank || paperFraction > Math.max(0.25, 2 * getSimilarFraction(blob, map.reference, map, holeDiameter));
  if (!isBlank && isKnownChange) return "hole";
  if (!isReversal && !hasBecomePaper) return "filled-gap";
  return blob.cells.length >= getDiscArea(holeDiameter) ? "removed-hole" : "noise";
};
