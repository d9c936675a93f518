import type { AngularUnit } from "../schema";
import { computeHold, type Hold, type OptionalClickSize } from "./holds";
import type { TrajectoryInputs } from "./inputs";
import { solveAtRanges } from "./trajectory";
import type { EarlyEnd } from "./trajectory-row";

export type DopeOptions = {
  rangesYd: readonly number[];
  crosswindsMph: readonly number[];
  unit: AngularUnit;
  click: OptionalClickSize;
};

export type DopeRow = {
  rangeYd: number;
  isSubsonic: boolean;
  /** Without wind, so that its windage is the spin drift and the zero offset. */
  calmHold: Hold;
  /** For each of `crosswindsMph` at full value, the correction into the wind for its drift alone. */
  windHolds: { angle: number; clickCount: number | null }[];
};

type Dope = { rows: DopeRow[]; earlyEnd: EarlyEnd | null };

/** Returns the holds of a dope card. The wind of `inputs` is ignored. Throws `BallisticsError`. */
export const solveDope = (inputs: TrajectoryInputs, { rangesYd, crosswindsMph, unit, click }: DopeOptions): Dope => {
  const trajectories = [0, ...crosswindsMph].map((windMph) =>
    solveAtRanges({ ...inputs, windMph, windDirDeg: 90 }, rangesYd),
  );
  const [calmTrajectory, ...windTrajectories] = trajectories;
  // A crosswind adds drag, so its trajectory can end a row sooner.
  const shortest = trajectories.reduce((first, second) => (second.rows.length < first.rows.length ? second : first));
  const rows = calmTrajectory!.rows.slice(0, shortest.rows.length).map((row, rowIndex) => ({
    rangeYd: row.rangeYd,
    isSubsonic: row.isSubsonic,
    calmHold: computeHold(row, unit, click),
    windHolds: windTrajectories.map((trajectory) => {
      const hold = computeHold({ ...row, totalDriftIn: trajectory.rows[rowIndex]!.windDriftIn }, unit, click);
      return { angle: hold.windage, clickCount: hold.clicksRight };
    }),
  }));
  return { rows, earlyEnd: shortest.earlyEnd };
};
