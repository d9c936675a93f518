import type { AngularUnit } from "../schema";
import { convertAngleToInches, convertInchesToAngle } from "../units";
import type { TrajectoryRow } from "./trajectory-row";

/** An optic's adjustment. An `optics` row satisfies this type. */
export type ClickSize = { clickValue: number; clickUnit: AngularUnit };

/** An `optics` or `groups` row, or nothing. Without both fields there are no clicks. */
export type OptionalClickSize = { clickValue?: number | null; clickUnit?: AngularUnit | null } | null | undefined;

/** The correction to dial or hold, positive up and right. */
export type Hold = {
  elevation: number;
  windage: number;
  /** Unit of `elevation` and `windage`, which may differ from the unit of the clicks. */
  unit: AngularUnit;
  clicksUp: number | null;
  clicksRight: number | null;
};

/** Returns the length that `clickCount` clicks move the impact at `distanceYd`. */
export const convertClicksToInches = (clickCount: number, distanceYd: number, click: ClickSize): number =>
  convertAngleToInches(clickCount * click.clickValue, distanceYd, click.clickUnit);

/** Returns the nearest whole clicks. Halves round away from zero, so that opposite corrections are symmetric. */
export const convertInchesToClicks = (
  lengthIn: number,
  distanceYd: number,
  click: OptionalClickSize,
): number | null => {
  if (click?.clickValue == null || click.clickUnit == null) return null;
  if (distanceYd === 0) return 0;
  const clickCount = convertInchesToAngle(lengthIn, distanceYd, click.clickUnit) / click.clickValue;
  // Adding 0 turns -0 into 0.
  return Math.sign(clickCount) * Math.round(Math.abs(clickCount) + 1e-9) + 0;
};

/** Returns the correction that cancels the drop and total drift of `row`; all zeros at the muzzle. */
export const computeHold = (
  { rangeYd, dropIn, totalDriftIn }: Pick<TrajectoryRow, "rangeYd" | "dropIn" | "totalDriftIn">,
  unit: AngularUnit,
  click?: OptionalClickSize,
): Hold => ({
  elevation: rangeYd === 0 ? 0 : convertInchesToAngle(0 - dropIn, rangeYd, unit),
  windage: rangeYd === 0 ? 0 : convertInchesToAngle(0 - totalDriftIn, rangeYd, unit),
  unit,
  clicksUp: convertInchesToClicks(-dropIn, rangeYd, click),
  clicksRight: convertInchesToClicks(-totalDriftIn, rangeYd, click),
});
