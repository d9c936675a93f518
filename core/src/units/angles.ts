import type { AngularUnit } from "../schema";

const INCHES_PER_YARD = 36;
const RADIANS_PER_UNIT: Record<AngularUnit, number> = { MOA: Math.PI / 10_800, MIL: 0.001 };

/** Returns the angle that `lengthIn` subtends at `distanceYd`. Linear, as turrets are: 1 MOA is 1.047 in at 100 yd. */
export const convertInchesToAngle = (lengthIn: number, distanceYd: number, unit: AngularUnit): number =>
  lengthIn / (distanceYd * INCHES_PER_YARD * RADIANS_PER_UNIT[unit]);

export const convertAngleToInches = (angle: number, distanceYd: number, unit: AngularUnit): number =>
  angle * distanceYd * INCHES_PER_YARD * RADIANS_PER_UNIT[unit];

export const convertAngle = (angle: number, sourceUnit: AngularUnit, targetUnit: AngularUnit): number =>
  angle * (RADIANS_PER_UNIT[sourceUnit] / RADIANS_PER_UNIT[targetUnit]);
