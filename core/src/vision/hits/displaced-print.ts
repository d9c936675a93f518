import { sum } from "simple-statistics";
import type { SlicedTask } from "../../scheduling";
import { getDifferences, getTileGain, measureOutline } from "./blob-measures";
import type { Blob } from "./blobs";
import type { ChangeMap } from "./change-map";
import { clamp, expandBounds, listCells, sampleCells } from "./plane";
import { fitBrightness, MIN_MATCH_CORRELATION, readCells } from "./regression";

/** Shake on fine print also reaches this tolerance, so up to the next one a crescent may still be a hole. */
const MIN_UNSTEADY_EDGE_TOLERANCE = 0.55;
const MIN_MIRAGE_EDGE_TOLERANCE = 0.7;
/** Covers the distance that mirage moves a line, in cells. */
const MIRAGE_MARGIN = 2;
const MIN_NET_CHANGE_FRACTION = 0.6;
const MAX_CRESCENT_ELONGATION = 2.5;
const MIN_MIRAGE_SOLIDITY = 0.7;
const MIN_MIRAGE_WIDTH_FRACTION = 0.5;

export const hasMirage = ({ edgeTolerance }: ChangeMap): boolean => edgeTolerance > MIN_MIRAGE_EDGE_TOLERANCE;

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
  const contrastRatio = best.gain / (map.illumination.exposureGain * getTileGain(blob, map));
  if (contrastRatio < 0.4 || best.correlation < MIN_MATCH_CORRELATION || contrastRatio > 3) return false;
  const maxResidualRatio = isBalanced && best.correlation > 0.92 ? 0.55 : 0.3;
  const fittedValues = sampleCells(reference, blob.cells, best);
  const residuals = blob.cells.map((cell, index) => frame.data[cell]! - best.gain * fittedValues[index]! - best.bias);
  return Math.hypot(...residuals) < maxResidualRatio * Math.hypot(...differences);
};

/** A displacement moves ink without adding any, so the differences around it cancel out. Those of a hole do not. */
export const hasNetChange = (blob: Blob, map: ChangeMap): boolean => {
  const nearbyCells = listCells(expandBounds(blob, MIRAGE_MARGIN, map.frame), map.frame.width);
  return sum(getDifferences(blob, map, nearbyCells)) / sum(getDifferences(blob, map)) >= MIN_NET_CHANGE_FRACTION;
};

export const isExplainedByMirage = (blob: Blob, map: ChangeMap, holeDiameter: number): boolean => {
  if (map.edgeTolerance <= MIN_UNSTEADY_EDGE_TOLERANCE) return false;
  if (!hasNetChange(blob, map)) return true;
  // The displaced edge of a large shape does not cancel out, but it leaves only a sliver.
  const { length, width, solidity } = measureOutline(blob, map);
  if (!hasMirage(map)) return length > MAX_CRESCENT_ELONGATION * width;
  return width < MIN_MIRAGE_WIDTH_FRACTION * holeDiameter || solidity < MIN_MIRAGE_SOLIDITY;
};
