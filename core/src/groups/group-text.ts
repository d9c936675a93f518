import { ANGLE_FRACTION_DIGITS, computeHold, formatCorrection, getHoldDirection } from "../ballistics";
import { MISSING_VALUE_TEXT, type UnitFormatter } from "../units";
import type { GroupInputs, GroupMeasurement } from "./measure-group";

/** Returns "0.95 MOA" in the user's angular unit, or null for one hole or an unknown distance. */
export const formatGroupAngle = (
  { sizeMoa, sizeMil }: Pick<GroupMeasurement, "sizeMoa" | "sizeMil">,
  units: UnitFormatter,
): string | null => {
  const angle = units.preferences.angle === "MOA" ? sizeMoa : sizeMil;
  return angle === null ? null : units.formatAngle(angle, units.preferences.angle);
};

/** Returns "1.00 in (0.95 MOA)", without the angle when the distance is unknown, or "--" for one hole. */
export const formatGroupSize = (
  group: Pick<GroupMeasurement, "sizeIn" | "sizeMoa" | "sizeMil">,
  units: UnitFormatter,
): string => {
  if (group.sizeIn === null) return MISSING_VALUE_TEXT;
  const angleText = formatGroupAngle(group, units);
  return units.formatQuantity("length", group.sizeIn) + (angleText ? ` (${angleText})` : "");
};

/** Returns where the group lies, "1.00 in low, 0.25 in right", or null without an aim point. */
export const formatGroupOffset = (
  { offsetXIn, offsetYIn }: Pick<GroupMeasurement, "offsetXIn" | "offsetYIn">,
  units: UnitFormatter,
): string | null => {
  if (offsetXIn === null || offsetYIn === null) return null;
  const formatAxis = (offsetIn: number, direction: string): string[] => {
    const lengthText = units.formatQuantity("length", Math.abs(offsetIn));
    return lengthText === units.formatQuantity("length", 0) ? [] : [`${lengthText} ${direction}`];
  };
  const parts = [
    ...formatAxis(offsetYIn, offsetYIn > 0 ? "high" : "low"),
    ...formatAxis(offsetXIn, offsetXIn > 0 ? "right" : "left"),
  ];
  return parts.join(", ") || "On the aim point";
};

/** Returns "Up 0.95, Left 0.24 MOA" in the optic's unit, else the user's, or null without an aim point or a distance. */
export const formatAngleCorrection = (
  { offsetXIn, offsetYIn, distanceYd, clickUnit }: GroupMeasurement & Pick<GroupInputs, "distanceYd" | "clickUnit">,
  units: UnitFormatter,
): string | null => {
  if (offsetXIn === null || offsetYIn === null || !distanceYd) return null;
  const impact = { rangeYd: distanceYd, dropIn: offsetYIn, totalDriftIn: offsetXIn };
  const hold = computeHold(impact, clickUnit ?? units.preferences.angle);
  const parts = (["elevation", "windage"] as const)
    .filter((axis) => getHoldDirection(hold[axis], axis, ANGLE_FRACTION_DIGITS))
    .map((axis) => formatCorrection(hold[axis], axis, ANGLE_FRACTION_DIGITS, units));
  return `${parts.join(", ") || units.formatNumber(0, ANGLE_FRACTION_DIGITS)} ${hold.unit}`;
};

/** Returns the correction to dial, "Up 3, Left 2" or "No change", or null when the clicks are unknown. */
export const formatClickCorrection = ({
  clicksUp,
  clicksRight,
}: Pick<GroupMeasurement, "clicksUp" | "clicksRight">): string | null => {
  if (clicksUp === null || clicksRight === null) return null;
  const parts = [
    clicksUp !== 0 && `${clicksUp > 0 ? "Up" : "Down"} ${Math.abs(clicksUp)}`,
    clicksRight !== 0 && `${clicksRight > 0 ? "Right" : "Left"} ${Math.abs(clicksRight)}`,
  ];
  return parts.filter(Boolean).join(", ") || "No change";
};
