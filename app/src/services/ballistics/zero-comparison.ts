import {
  catchBallisticsFailure,
  MAX_RANGE_YD,
  removeWindAndIncline,
  replaceZero,
  type TrajectoryInputs,
  type TrajectoryRow,
} from "@cloverleaf/core/ballistics";
import { convertFromUnit, convertToUnit, type UnitFormatter } from "@cloverleaf/core/units";
import { solveRangeTable } from "./range-table";

/** In the user's distance unit. */
const USUAL_ZEROS = [10, 25, 50, 100, 200, 300];
const ROUND_STEPS = [5, 10, 25, 50, 100, 200, 400];
const MAX_TABLE_STEP_COUNT = 12;
/** The paths continue to this multiple of the farthest zero. */
const RANGE_FACTOR = 1.4;

/** Rows of a path for each row of the table. */
export const SAMPLES_PER_STEP = 5;

export type ZeroComparison = {
  /** The table's distances, in the user's unit. `distances[i]` is `rows[i * SAMPLES_PER_STEP]` of each path. */
  distances: number[];
  /** One for each zero; null when that zero is unreachable. */
  paths: (TrajectoryRow[] | null)[];
};

/** Returns the round zero nearest to `zeroYd`, and its neighbour. */
export const suggestZerosYd = (zeroYd: number, units: UnitFormatter): [number, number] => {
  const unit = units.getUnit("distance");
  const differences = USUAL_ZEROS.map((zero) => Math.abs(zero - convertToUnit(zeroYd, unit)));
  const index = differences.indexOf(Math.min(...differences));
  return [
    convertFromUnit(USUAL_ZEROS[index]!, unit),
    convertFromUnit(USUAL_ZEROS[index + 1] ?? USUAL_ZEROS[index - 1]!, unit),
  ];
};

/** Returns the inputs of a level, windless shot with the gun zeroed at `zeroYd`. */
export const getLevelZeroInputs = (inputs: TrajectoryInputs, zeroYd: number): TrajectoryInputs =>
  replaceZero(removeWindAndIncline(inputs), zeroYd);

export const compareZeros = (
  inputs: TrajectoryInputs,
  zerosYd: readonly number[],
  units: UnitFormatter,
): ZeroComparison => {
  const unit = units.getUnit("distance");
  const span = convertToUnit(Math.min(Math.max(...zerosYd) * RANGE_FACTOR, MAX_RANGE_YD), unit);
  const step = ROUND_STEPS.find((candidate) => span / candidate <= MAX_TABLE_STEP_COUNT)!;
  const stepCount = Math.min(Math.ceil(span / step), Math.floor(convertToUnit(MAX_RANGE_YD, unit) / step));
  const spacing = { step: step / SAMPLES_PER_STEP, maxRange: stepCount * step };
  return {
    distances: Array.from({ length: stepCount + 1 }, (_value, index) => index * step),
    paths: zerosYd.map(
      (zeroYd) =>
        catchBallisticsFailure(() => solveRangeTable(getLevelZeroInputs(inputs, zeroYd), spacing, units).rows).value,
    ),
  };
};
