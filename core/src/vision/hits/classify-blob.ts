import type { SlicedTask } from "../../scheduling";
import { type Blob, getCenter, getExtent } from "./blobs";
import type { ChangeMap } from "./change-map";
import { BLACK_OFFSET } from "./illumination";
import { clamp, expandBounds, getLocalRange, listCells, type Plane, sampleCells } from "./plane";
import { getMedian } from "./quantile";
import { fitBrightness, MIN_MATCH_CORRELATION, readCells } from "./regression";

/**
 * `removed-hole` is a mark that the reference has and the frame lacks: a patched hole, or one on a replaced target.
 * `filled-gap` is either that or a new hole between older ones; only the rest of the frame can tell.
 */
export type BlobKind = "noise" | "hole" | "removed-hole" | "filled-gap" | "obstruction";

/** The smallest visible part of a hole that overlaps an older one, as a fraction of a hole's area. */
const MIN_AREA_FRACTION = 0.14;
/** How far the cells of the smallest blob must exceed their tolerance, as a fraction of it. Larger blobs may be fainter. */
const MIN_MEAN_EXCESS = 0.7;
const MAX_EXTENT_IN_HOLES = 5;
const MAX_AREA_IN_HOLES = 6;
/** The edge tolerances above which mirage displaces some edges by one and by two cells. */
const MIRAGE_EDGE_TOLERANCES = [0.42, 0.7];

export const getDiscArea = (diameter: number): number => (Math.PI * diameter * diameter) / 4;

export const isSignificant = ({ cells }: Blob, { significance }: ChangeMap, holeDiameter: number): boolean => {
  const minArea = Math.max(3, MIN_AREA_FRACTION * getDiscArea(holeDiameter + 2));
  let excess = 0;
  return (
    cells.length >= minArea && cells.some((cell) => (excess += significance[cell]! - 1) >= MIN_MEAN_EXCESS * minArea)
  );
};

/** Resampling spreads a hole by one cell on each side. */
export const isOversized = (blob: Blob, holeDiameter: number): boolean =>
  getExtent(blob) > MAX_EXTENT_IN_HOLES * holeDiameter + 2 ||
  blob.cells.length > MAX_AREA_IN_HOLES * getDiscArea(holeDiameter + 2);

const getTileGain = (blob: Blob, { illumination, grid }: ChangeMap): number =>
  illumination.tiles[grid.getTileAt(getCenter(blob)).index]!.gain;

/** Returns the signed differences from the reference at `cells`, in the light around `blob`. */
export const getDifferences = (blob: Blob, map: ChangeMap, cells = blob.cells): number[] => {
  const gain = getTileGain(blob, map);
  const { frame, reference, illumination } = map;
  return cells.map(
    (cell) => frame.data[cell]! + BLACK_OFFSET - gain * illumination.exposureTable[reference.data[cell]!]!,
  );
};

/** True when the reference, displaced and with another contrast, reproduces the blob: mirage, or light in an old hole. */
const isExplainedByReference = function* (blob: Blob, map: ChangeMap): SlicedTask<boolean> {
  const { reference, frame } = map;
  const cells = listCells(expandBounds(blob, 2, frame), frame.width);
  const actualValues = readCells(frame.data, cells);
  const fitOffset = (x: number, y: number) => ({
    x,
    y,
    ...fitBrightness(sampleCells(reference, cells, { x, y }), actualValues),
  });
  let best = fitOffset(0, 0);
  const firstStep = clamp(2 * map.edgeTolerance, 0.3, 1);
  for (const step of [firstStep, firstStep / 2, firstStep / 4]) {
    for (const [stepX, stepY] of [
      [step, 0],
      [0, step],
    ] as const) {
      const fits = [fitOffset(best.x - stepX, best.y - stepY), fitOffset(best.x + stepX, best.y + stepY)];
      for (const fit of fits) if (fit.correlation > best.correlation) best = fit;
      yield;
    }
  }
  const contrastRatio = best.gain / (map.illumination.exposure.gain * getTileGain(blob, map));
  if (contrastRatio < 0.4 || best.correlation < MIN_MATCH_CORRELATION || contrastRatio > 3) return false;
  const fittedValues = sampleCells(reference, blob.cells, best);
  const residuals = blob.cells.map((cell, index) => frame.data[cell]! - best.gain * fittedValues[index]! - best.bias);
  return Math.hypot(...residuals) < 0.3 * Math.hypot(...getDifferences(blob, map));
};

/** True when nearly every cell has a value that occurs within the mirage's reach in the other image, both ways. */
const isExplainedByMirage = function* (blob: Blob, map: ChangeMap, holeDiameter: number): SlicedTask<boolean> {
  const { frame, reference, illumination } = map;
  const radius = MIRAGE_EDGE_TOLERANCES.filter((tolerance) => map.edgeTolerance > tolerance).length;
  if (radius === 0) return false;
  const cellOffsets = listCells({ left: -radius, top: -radius, right: radius + 1, bottom: radius + 1 }, frame.width);
  const gain = getTileGain(blob, map);
  const relight = (value: number) => gain * illumination.exposureTable[value]! - BLACK_OFFSET;
  const isWithin = (value: number, min: number, max: number) =>
    Math.abs(value - clamp(value, min, max)) <= Math.min(...map.noiseTolerances) + 0.15 * (max - min);
  const minUnexplainedCount = 2 * MIN_AREA_FRACTION * getDiscArea(holeDiameter);
  let unexplainedCount = 0;
  for (const cell of blob.cells) {
    const nearbyCells = cellOffsets.map((offset) => cell + offset);
    const before = readCells(reference.data, nearbyCells).sort();
    const after = readCells(frame.data, nearbyCells).sort();
    const isExplained =
      isWithin(frame.data[cell]!, relight(before[0]!), relight(before[before.length - 1]!)) &&
      isWithin(relight(reference.data[cell]!), after[0]!, after[after.length - 1]!);
    if (!isExplained && ++unexplainedCount >= minUnexplainedCount) return false;
    yield;
  }
  return true;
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

/** A new hole adds an outline where the reference was smooth; a removed hole leaves smooth paper where it had one. */
const hasLostOutline = (blob: Blob, map: ChangeMap): boolean => {
  const gain = map.illumination.exposure.gain * getTileGain(blob, map);
  const noiseRange = 2 * Math.min(...map.noiseTolerances);
  let addedEdges = 0;
  let removedEdges = 0;
  for (const cell of listCells(expandBounds(blob, 1, map.frame), map.frame.width)) {
    const before = gain * getLocalRange(map.reference, cell);
    const after = getLocalRange(map.frame, cell);
    const change = (after - before) / (after + before + noiseRange);
    if (change > 0) addedEdges += change * change;
    else removedEdges += change * change;
  }
  return removedEdges > 2 * addedEdges;
};

/** True when the surroundings have the blob's new brightness, and seldom its old one. */
const hasBecomePaper = (
  blob: Blob,
  { frame, reference, noiseTolerances }: ChangeMap,
  holeDiameter: number,
): boolean => {
  const nearbyCells = listCells(expandBounds(blob, Math.ceil(1.5 * holeDiameter), frame), frame.width);
  const getSimilarFraction = ({ data }: Plane): number => {
    const brightness = getMedian(readCells(data, blob.cells))!;
    const tolerance = Math.min(...noiseTolerances) + 0.1 * brightness;
    return nearbyCells.filter((cell) => Math.abs(data[cell]! - brightness) < tolerance).length / nearbyCells.length;
  };
  return getSimilarFraction(frame) > clamp(2 * getSimilarFraction(reference), 0.25, 0.8);
};

/** Classifies a blob that is significant and not oversized. `holeDiameter` is in cells. */
export const classifyBlob = function* (blob: Blob, map: ChangeMap, holeDiameter: number): SlicedTask<BlobKind> {
  if (yield* isExplainedByMirage(blob, map, holeDiameter)) return "noise";
  if (yield* isExplainedByReference(blob, map)) return "noise";
  if (!isIsolated(blob, map, holeDiameter)) return "obstruction";
  yield;
  if (!hasLostOutline(blob, map)) return "hole";
  if (!hasBecomePaper(blob, map, holeDiameter)) return "filled-gap";
  return blob.cells.length >= getDiscArea(holeDiameter) ? "removed-hole" : "noise";
};
