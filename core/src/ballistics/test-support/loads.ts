import fc from "fast-check";
import { catchBallisticsFailure, STANDARD_ATMOSPHERE, type TrajectoryInputs } from "..";

export const RIFLE_LOAD: TrajectoryInputs = {
  bc: 0.625,
  bcModel: "G1",
  muzzleVelocityFps: 2700,
  bulletGr: 143,
  bulletDiameterIn: 0.264,
  bulletLengthIn: 1.44,
  twistInPerTurn: 8,
  twistDir: "R",
  sightHeightIn: 1.75,
  zeroYd: 100,
  ...STANDARD_ATMOSPHERE,
};

export const SLUG_LOAD: TrajectoryInputs = {
  ...RIFLE_LOAD,
  bc: 0.07,
  muzzleVelocityFps: 1600,
  bulletLengthIn: null,
  zeroYd: 50,
};

/** `fc.double` is uniform over bit patterns, which would concentrate the values near 0. */
export const createUniformArbitrary = (minimum, maximum) =>
  fc.integer({ min: 0, max: 10_000 }).map((step) => minimum + ((maximum - minimum) * step) / 10_000);

export const getFailure = (compute) => catchBallisticsFailure(compute).failure;
