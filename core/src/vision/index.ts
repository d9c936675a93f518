export { type PixelPoint, type RgbaImage } from "./image";
export {
  detectHoles,
  MIN_HOLE_DIAMETER_PX,
  PREFERRED_HOLE_DIAMETER_PX,
  type DetectedHole,
  type HoleDetectionOptions,
} from "./holes/detect-holes";
export { createHitDetector, type DetectedHit, type HitDetector, type HitDetectorOptions } from "./hits/hit-detector";
