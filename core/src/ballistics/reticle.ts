import type { AngularUnit } from "../schema";
import { convertAngle } from "../units";
import type { Hold } from "./holds";

export const RETICLE_PATTERNS = ["hash", "mil-dot", "tree"] as const;
export type ReticlePattern = (typeof RETICLE_PATTERNS)[number];

/** Distances are in `unit`. The marked part of each stadia line ends `extent` from the centre. */
export type Reticle = { pattern: ReticlePattern; unit: AngularUnit; markSpacing: number; extent: number };

/** The powers of a second-focal-plane optic, whose marks are true only at `calibrationMagnification`. */
export type ReticleZoom = { magnification: number; calibrationMagnification: number };

export type ReticlePoint = {
  /** The point of the reticle to put on the target, as its marks are numbered. */
  marksDown: number;
  marksRight: number;
  isOffReticle: boolean;
  /** The highest power at which the point is on the reticle; null for the first focal plane. */
  maxMagnification: number | null;
};

const MARK_SPACINGS = { MIL: 1, MOA: 4 };

export const createReticle = (pattern: ReticlePattern, unit: AngularUnit): Reticle => ({
  pattern,
  unit,
  markSpacing: MARK_SPACINGS[unit],
  extent: MARK_SPACINGS[unit] * (pattern === "mil-dot" ? 5 : 10),
});

/** Returns the pattern that an optic's free-text `reticleName` suggests. */
export const inferReticlePattern = (reticleName: string | null | undefined): ReticlePattern => {
  if (/tree|grid/i.test(reticleName ?? "")) return "tree";
  return /dot/i.test(reticleName ?? "") ? "mil-dot" : "hash";
};

/** Returns where the target sits in the reticle. Aiming up and right puts it below and left of the centre. */
export const locateHold = (hold: Hold, reticle: Reticle, zoom: ReticleZoom | null): ReticlePoint => {
  const zoomRatio = zoom ? zoom.magnification / zoom.calibrationMagnification : 1;
  const marksDown = convertAngle(hold.elevation, hold.unit, reticle.unit) * zoomRatio;
  const marksRight = convertAngle(0 - hold.windage, hold.unit, reticle.unit) * zoomRatio;
  const extentRatio = Math.max(Math.abs(marksDown), Math.abs(marksRight)) / reticle.extent;
  return {
    marksDown,
    marksRight,
    isOffReticle: extentRatio > 1,
    maxMagnification: zoom && zoom.magnification / extentRatio,
  };
};
