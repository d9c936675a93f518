import { sum } from "simple-statistics";
import type { SlicedTask } from "../../scheduling";
import { getDifferences, getDiscArea, getTileGain } from "./blob-measures";
import type { Blob } from "./blobs";
import type { ChangeMap } from "./change-map";
import { BLACK_OFFSET } from "./illumination";
import { clamp, expandBounds, listCells, sampleCells } from "./plane";
import { fitBrightness, MIN_MATCH_CORRELATION, readCells } from "./regression";

/** By the measured edge tolerance: how far mirage moves an edge, in cells, and how much of a hole must lie beyond that. */
const MIRAGE_LEVELS = [
  { minEdgeTolerance: 0.7, radius: 2, minAreaFraction: 0.28 },
  { minEdgeTolerance: 0.42, radius: 1, minAreaFraction: 0.28 },
  { minEdgeTolerance: 0.33, radius: 1, minAreaFraction: 0.12 },
];

/** True when the reference, displaced and with another contrast, reproduces the blob: mirage, or light in an old hole. */
export const isExplainedByReference = function* (blob: Blob, map: ChangeMap): SlicedTask<boolean> {
  const { reference, frame } = map;
  const differences = getDifferences(blob, map);
  // A displaced line darkens as much as it brightens. A one-sided change may be a hole that widens an older one.
  const isBalanced = Math.abs(sum(differences)) < 0.5 * sum(differences.map(Math.abs));
  const cells = listCells(expandBounds(blob, isBalanced ? 1 : 4, frame), frame.width);
  const actualValues = readCells(frame.data, cells);
  const fitOffset = (x: number, y: number) => ({
    x,
    y,
    ...fitBrightness(sampleCells(reference, cells, { x, y }), actualValues),
  });
  let best = fitOffset(0, 0);
  const firstStep = isBalanced ? 1 : clamp(2 * map.edgeTolerance, 0.3, 1);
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
  const maxResidualRatio = isBalanced && best.correlation > 0.92 ? 0.55 : 0.3;
  const fittedValues = sampleCells(reference, blob.cells, best);
  const residuals = blob.cells.map((cell, index) => frame.data[cell]! - best.gain * fittedValues[index]! - best.bias);
  return Math.hypot(...residuals) < maxResidualRatio * Math.hypot(...differences);
};

/** True when nearly every cell has a value that occurs within the mirage's reach in the other image, both ways. */
export const isExplainedByMirage = function* (blob: Blob, map: ChangeMap, holeDiameter: number): SlicedTask<boolean> {
  const { frame, reference, illumination } = map;
  const level = MIRAGE_LEVELS.find(({ minEdgeTolerance }) => map.edgeTolerance > minEdgeTolerance);
  if (!level) return false;
  const { radius, minAreaFraction } = level;
  const cellOffsets = listCells({ left: -radius, top: -radius, right: radius + 1, bottom: radius + 1 }, frame.width);
  const gain = getTileGain(blob, map);
  const relight = (value: number) => gain * illumination.exposureTable[value]! - BLACK_OFFSET;
  const isWithin = (value: number, min: number, max: number) =>
    Math.abs(value - clamp(value, min, max)) <= Math.min(...map.noiseTolerances) + 0.15 * (max - min);
  const minUnexplainedCount = minAreaFraction * getDiscArea(holeDiameter);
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
