import { getDifferences, getTileGain } from "./blob-measures";
import type { Blob } from "./blobs";
import type { ChangeMap } from "./change-map";
import { expandBounds, getLocalRange, listCells, type Plane } from "./plane";
import { getMedian } from "./quantile";
import { readCells } from "./regression";

/** The brightness of a blob's most changed cell, in the reference's light. */
export type Transition = { before: number; after: number };

export const measureTransition = (blob: Blob, map: ChangeMap): Transition => {
  const differences = getDifferences(blob, map);
  const peak = differences.reduce((best, next) => (Math.abs(next) > Math.abs(best) ? next : best));
  const before = map.reference.data[blob.cells[differences.indexOf(peak)]!]!;
  return { before, after: before + peak / (map.illumination.exposureGain * getTileGain(blob, map)) };
};

export const includesTransition = (transitions: readonly Transition[], before: number, after: number): boolean =>
  transitions.some(
    (known) =>
      Math.abs(known.before - before) + Math.abs(known.after - after) < Math.abs(known.after - known.before) / 2,
  );

/** Returns the ratio of lost to gained edges. A new hole adds an outline; a removed hole leaves smooth paper. */
export const measureOutlineLoss = (blob: Blob, map: ChangeMap): number => {
  const gain = map.illumination.exposureGain * getTileGain(blob, map);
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
  return removedEdges / addedEdges;
};

/** Returns the fraction of the blob's surroundings in `plane` that have the blob's own brightness. */
export const getSimilarFraction = (blob: Blob, plane: Plane, map: ChangeMap, holeDiameter: number): number => {
  const nearbyCells = listCells(expandBounds(blob, Math.ceil(1.5 * holeDiameter), plane), plane.width);
  const brightness = getMedian(readCells(plane.data, blob.cells))!;
  const tolerance = Math.min(...map.noiseTolerances) + 0.1 * brightness;
  return nearbyCells.filter((cell) => Math.abs(plane.data[cell]! - brightness) < tolerance).length / nearbyCells.length;
};
