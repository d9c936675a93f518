import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import type { Blob } from "./blobs";
import { expandBounds, getCenter, listCells } from "./bounds";
import { type ChangeMap, getNoiseTolerance } from "./change-map";
import { fitReference, type LocalFit } from "./local-fit";
import { isClippedChange } from "./reference";
import { clipToView } from "./warp";

const WINDOW_MARGIN_IN_HOLES = 0.8;
const MIN_WINDOW_MARGIN = 4;
const MAX_WINDOW_MARGIN = 8;
/** A blob may grow by this many cells under the tighter tolerances. */
const INNER_MARGIN = 2;
const MIN_EDGE_TOLERANCE = 0.06;
const EDGE_TOLERANCE_PER_TURBULENCE = 0.5;
const GAIN_TOLERANCE = 0.012;
const MEAN_ERRORS_PER_TOLERANCE = 3.5;
/** The weight of the whole frame's edge tolerance, as a sum of local ranges. */
const PRIOR_WEIGHT = 2_000;

/** Returns the fraction of the local range that the fit leaves unexplained on the print outside `innerCells`. */
const measureEdgeTolerance = (
  { cells, ranges, residuals }: LocalFit,
  innerCells: Set<number>,
  map: ChangeMap,
): number => {
  const noiseError = Math.min(...map.noiseTolerances) >> 2;
  let errorSum = Math.round((PRIOR_WEIGHT * map.edgeTolerance) / MEAN_ERRORS_PER_TOLERANCE);
  let rangeSum = PRIOR_WEIGHT;
  for (let index = 0; index < cells.length; index++) {
    const range = ranges[index]!;
    if (range < 12 * noiseError || innerCells.has(cells[index]!)) continue;
    errorSum += Math.min(Math.abs(residuals[index]!) - noiseError, range >> 1);
    rangeSum += range;
  }
  const minTolerance = MIN_EDGE_TOLERANCE + EDGE_TOLERANCE_PER_TURBULENCE * map.frame.turbulence;
  return Math.max(minTolerance, (MEAN_ERRORS_PER_TOLERANCE * errorSum) / rangeSum);
};

/**
 * Rewrites `map` around `blob` from a local fit, except at `refinedCells`, to which it adds the cells that it judged.
 * Returns the cost of the fit.
 */
export function* refineBlob(
  blob: Blob,
  map: ChangeMap,
  holeDiameter: number,
  refinedCells: Set<number>,
): SlicedTask<number> {
  const { frame, reference, differences, significance } = map;
  const margin = clampValue(Math.ceil(WINDOW_MARGIN_IN_HOLES * holeDiameter), MIN_WINDOW_MARGIN, MAX_WINDOW_MARGIN);
  const fit = yield* fitReference(
    map,
    clipToView(expandBounds(blob, margin, frame), map.grid.getTileAt(getCenter(blob)), frame),
  );
  const innerCells = new Set(listCells(expandBounds(blob, INNER_MARGIN, frame), frame.width));
  const edgeTolerance = measureEdgeTolerance(fit, innerCells, map);
  const { cells, values, ranges, residuals } = fit;
  cells.forEach((cell, index) => {
    if (refinedCells.has(cell)) return;
    const residual = (differences[cell] = residuals[index]!);
    if (!innerCells.has(cell)) return;
    refinedCells.add(cell);
    const tolerance = getNoiseTolerance(map, cell) + GAIN_TOLERANCE * values[index]! + edgeTolerance * ranges[index]!;
    const hasChanged = Math.abs(residual) > tolerance && !isClippedChange(reference, cell, residual);
    significance[cell] = hasChanged ? Math.abs(residual) / tolerance : 0;
  });
  return fit.cost;
}
