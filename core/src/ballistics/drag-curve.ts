import type { DragModel } from "../schema";
import { DRAG_TABLES, type DragTable } from "./drag-tables";

export const SAMPLES_PER_MACH = 200;

/** Returns the Fritsch-Butland slope at each node, which keeps the interpolant from overshooting near Mach 1. */
const computeNodeSlopes = ({ machNumbers, dragCoefficients }: DragTable): number[] => {
  const widths = machNumbers.slice(1).map((mach, index) => mach - machNumbers[index]!);
  const secants = widths.map((width, index) => (dragCoefficients[index + 1]! - dragCoefficients[index]!) / width);
  return machNumbers.map((_, index) => {
    const [left, right] = [secants[index - 1], secants[index]];
    if (left === undefined || right === undefined) return (left ?? right)!;
    if (left * right <= 0) return 0;
    const leftWeight = widths[index - 1]! + 2 * widths[index]!;
    const rightWeight = 2 * widths[index - 1]! + widths[index]!;
    return (leftWeight + rightWeight) / (leftWeight / left + rightWeight / right);
  });
};

/** Resamples `table` by cubic Hermite interpolation. Every node's Mach number is a multiple of the sample spacing. */
const resampleTable = (table: DragTable): number[] => {
  const { machNumbers, dragCoefficients } = table;
  const slopes = computeNodeSlopes(table);
  const samples = [dragCoefficients[0]!];
  for (let index = 0; index < machNumbers.length - 1; index++) {
    const width = machNumbers[index + 1]! - machNumbers[index]!;
    const start = dragCoefficients[index]!;
    const difference = dragCoefficients[index + 1]! - start;
    const linear = slopes[index]! * width;
    const cubic = linear + slopes[index + 1]! * width - 2 * difference;
    const quadratic = difference - linear - cubic;
    const sampleCount = Math.round(width * SAMPLES_PER_MACH);
    for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex++) {
      const fraction = sampleIndex / sampleCount;
      samples.push(start + fraction * (linear + fraction * (quadratic + fraction * cubic)));
    }
  }
  return samples;
};

const curveCache: Partial<Record<DragModel, readonly number[]>> = {};

/** Returns drag coefficients at uniform Mach spacing, so that the integrator indexes instead of searching. */
export const getDragCurve = (dragModel: DragModel): readonly number[] =>
  (curveCache[dragModel] ??= resampleTable(DRAG_TABLES[dragModel]));
