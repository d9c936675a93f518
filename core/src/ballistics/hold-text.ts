import type { UnitFormatter } from "../units";

export type HoldAxis = "elevation" | "windage";

/** Enough to tell a quarter-MOA or 0.05 MIL click from its neighbour. */
export const ANGLE_FRACTION_DIGITS = 2;

const DIRECTION_WORDS = { elevation: ["Down", "Up"], windage: ["Left", "Right"] } as const;

type HoldDirection = (typeof DIRECTION_WORDS)[HoldAxis][number];

/** Returns the direction of `correction`, which is positive up and right, or null when it rounds to 0. */
export const getHoldDirection = (correction: number, axis: HoldAxis, fractionDigits: number): HoldDirection | null =>
  Number(correction.toFixed(fractionDigits)) === 0 ? null : DIRECTION_WORDS[axis][correction > 0 ? 1 : 0];

/** Returns "Up 3.12" or "Left 2". A correction that rounds to 0 has no direction word. */
export const formatCorrection = (
  correction: number,
  axis: HoldAxis,
  fractionDigits: number,
  units: UnitFormatter,
): string => {
  const direction = getHoldDirection(correction, axis, fractionDigits);
  const magnitude = units.formatNumber(Math.abs(correction), fractionDigits);
  return direction ? `${direction} ${magnitude}` : magnitude;
};
