import {
  ANGLE_FRACTION_DIGITS,
  formatCorrection,
  solveTrajectory,
  type HoldAxis,
  type Trajectory,
  type TrajectoryInputs,
  type TrajectoryRow,
} from "@cloverleaf/core/ballistics";
import type { AngularUnit } from "@cloverleaf/core/schema";
import {
  convertFromUnit,
  convertInchesToAngle,
  convertToUnit,
  MISSING_VALUE_TEXT,
  type UnitFormatter,
} from "@cloverleaf/core/units";

/** A null `angleUnit` gives corrections as lengths. */
export type RowFormat = { units: UnitFormatter; angleUnit: AngularUnit | null; hasSpinDrift: boolean };

export type RangeRowText = Record<"range" | "drop" | "wind" | "spin" | "velocity" | "energy" | "time", string>;

/** `step` and `maxRange` are in the user's distance unit. Throws `BallisticsError`. */
export const solveRangeTable = (
  inputs: TrajectoryInputs,
  { step, maxRange }: { step: number; maxRange: number },
  units: UnitFormatter,
): Trajectory => {
  const unit = units.getUnit("distance");
  return solveTrajectory(inputs, {
    rowStepYd: convertFromUnit(step, unit),
    maxRangeYd: convertFromUnit(maxRange, unit),
  });
};

/** Drop, wind and spin are given as the corrections that cancel them. */
export const formatRangeRow = (row: TrajectoryRow, { units, angleUnit, hasSpinDrift }: RowFormat): RangeRowText => {
  const formatDeflection = (deflectionIn: number, axis: HoldAxis): string => {
    if (angleUnit === null)
      return formatCorrection(convertToUnit(-deflectionIn, units.getUnit("length")), axis, 1, units);
    if (row.rangeYd === 0) return MISSING_VALUE_TEXT;
    return formatCorrection(
      convertInchesToAngle(-deflectionIn, row.rangeYd, angleUnit),
      axis,
      ANGLE_FRACTION_DIGITS,
      units,
    );
  };
  return {
    range: units.formatValue("distance", row.rangeYd),
    drop: formatDeflection(row.dropIn, "elevation"),
    wind: formatDeflection(row.windDriftIn, "windage"),
    spin: hasSpinDrift ? formatDeflection(row.spinDriftIn, "windage") : MISSING_VALUE_TEXT,
    velocity: units.formatQuantity("velocity", row.velocityFps, 0),
    energy: units.formatQuantity("energy", row.energyFtLb),
    time: `${units.formatNumber(row.timeS, 3)} s`,
  };
};

/** Returns the size of `dropIn` and the word for its side of the line of sight, which is "" when it rounds to 0. */
export const describePathHeight = (dropIn: number, units: UnitFormatter): { amount: string; side: string } => {
  const amount = units.formatValue("length", Math.abs(dropIn), 1);
  if (amount === units.formatNumber(0, 1)) return { amount, side: "" };
  return { amount, side: dropIn > 0 ? "high" : "low" };
};

/** Returns the path as chart points in the user's units. */
export const listPathPoints = (rows: readonly TrajectoryRow[], units: UnitFormatter): { x: number; y: number }[] => {
  const [distanceUnit, lengthUnit] = [units.getUnit("distance"), units.getUnit("length")];
  return rows.map((row) => ({
    // Rounding error above a round maximum would add a grid interval to the axis.
    x: Math.round(convertToUnit(row.rangeYd, distanceUnit) * 1000) / 1000,
    y: convertToUnit(row.dropIn, lengthUnit),
  }));
};
