import { convertClicksToInches, type ClickSize } from "@cloverleaf/core/ballistics";
import type { AngularUnit } from "@cloverleaf/core/schema";
import { convertAngleToInches } from "@cloverleaf/core/units";

export type DropMeasure = AngularUnit | "clicks" | "length";

/** Returns the inches of drop in one unit of `measure` at `distanceYd`, or null for clicks without a `click`. */
export const getInchesPerDropUnit = (
  measure: DropMeasure,
  distanceYd: number,
  click: ClickSize | undefined,
): number | null => {
  if (measure === "length") return 1;
  if (measure === "clicks") return click ? convertClicksToInches(1, distanceYd, click) : null;
  return convertAngleToInches(1, distanceYd, measure);
};
