export {
  computeDensityAltitudeFt,
  computeDensityRatio,
  computeSpeedOfSoundFps,
  estimateStationPressureInHg,
  STANDARD_ATMOSPHERE,
} from "./atmosphere";
export * from "./dope";
export * from "./errors";
export * from "./hold-text";
export * from "./holds";
export { inclineDegSchema, MAX_RANGE_YD, type Atmosphere, type TrajectoryInputs } from "./inputs";
export { MIN_DOWNRANGE_SPEED_FPS } from "./integrator";
export * from "./point-blank";
export * from "./resolve-inputs";
export * from "./reticle";
export { computeStabilityFactor, estimateBulletLengthIn } from "./spin";
export * from "./trajectory";
export type { EarlyEnd, TrajectoryRow } from "./trajectory-row";
export * from "./truing";
export { removeWindAndIncline, replaceZero } from "./zero";
export * from "./zero-correction";
