import { clampValue } from "../../math";
import type { ChangeMap } from "./change-map";
import { isEvenlyLit } from "./illumination";
import { type HoleModel, includesTransition, measureHoleDistance } from "./known-holes";
import {
  getClippingError,
  hidesPrint,
  isClippedHighlight,
  isInsideOldHole,
  isShadowCorner,
  touchesBorder,
} from "./mark-context";
import { hasHoleShape, type Mark } from "./marks";
import { GRAY_LEVEL } from "./plane";
import { MAX_CALM_TURBULENCE } from "./tile-flow";

/** `removed-hole` is a mark that the reference has and the frame lacks: a patched hole, or one on a replaced target. */
export type MarkKind = "noise" | "hole" | "removed-hole" | "obstruction";

/** The strength that the only change in a calm frame needs. */
export const MIN_STRENGTH = 0.04;
/** Added beside other changes, and for a mark that the reference may already show in part. */
const AMBIGUITY_STRENGTH = 0.095;
const MIN_UNSTEADY_STRENGTH = 0.03;
const UNSTEADY_STRENGTH = 0.5;
const MIN_REMOVED_STRENGTH = 0.15;
const MIN_OBSTRUCTION_STRENGTH = 1;
const MAX_SHADOW_STRENGTH = 8;
const STRONG_MIRAGE_TURBULENCE = 0.3;
const MIN_CONTRAST = 7 * GRAY_LEVEL;
const TONE_ERROR = 11 * GRAY_LEVEL;
const MIN_SIMILAR_GAIN = 0.75;
const MAX_SURROUND_RATIO = 0.35;
const MAX_CLUTTER = 0.3;
/** Up to this `removalRatio`, the reference has nothing like the mark. */
const MAX_NOVEL_RATIO = 0.5;
/** The new part of an overlapping hole is about a radius from the older hole's centre. */
const MIN_HOLE_DISTANCE = 0.25;
const MAX_RIM_DISTANCE = 0.8;
const MIN_RIM_OTHER_EXCESS_RATIO = 4;

/** Returns a value from 0, in calm air and even light, to 1 in strong mirage. */
const measureUnsteadiness = ({ lighting }: Mark, { frame, illumination }: ChangeMap): number => {
  const mirage = (frame.turbulence - MAX_CALM_TURBULENCE) / (STRONG_MIRAGE_TURBULENCE - MAX_CALM_TURBULENCE);
  const shadow = isEvenlyLit(lighting) ? 0.3 : 0.8;
  return clampValue(mirage, illumination.hasShadowEdge ? shadow : 0, 1);
};

/** A hole that erases a digit or fills a gap between holes also looks like a removal, but then the card has not moved. */
const getMaxRemovalRatio = (mark: Mark, { frame }: ChangeMap, { holeDiameter, knownHoles }: HoleModel): number => {
  if (includesTransition(knownHoles, mark)) return 8;
  return frame.turbulence > MAX_CALM_TURBULENCE || mark.length > 1.7 * holeDiameter ? 1.7 : 3;
};

/** The tone curve errs on what the reference already shows, and a darker frame may show what its exposure hid. */
const getMinContrast = (mark: Mark, map: ChangeMap): number => {
  // A tone error is solid, unlike the stripes of a hole that only erases thin lines.
  const isNovel = mark.removalRatio <= MAX_NOVEL_RATIO || (mark.solidity < 0.68 && mark.length < 1.55 * mark.width);
  const clippingError = isNovel && map.illumination.exposureGain > MIN_SIMILAR_GAIN ? 0 : getClippingError(mark, map);
  return Math.max(isNovel ? MIN_CONTRAST : TONE_ERROR, clippingError);
};

const getMinStrength = (mark: Mark, unsteadiness: number, holeDistance: number): number => {
  const ambiguity =
    mark.removalRatio > MAX_NOVEL_RATIO && holeDistance > 1 ? 1 : Math.min(1, 2 * mark.otherExcessRatio);
  // Displaced print is as salient in the reference as in the frame, and its differences cancel out.
  const displacementLikeness = Math.min(1.5, mark.removalRatio) ** 1.5 * (4 - 3 * mark.netChange);
  // Mirage rarely produces a single mark.
  const displacementStrength =
    UNSTEADY_STRENGTH * Math.min(unsteadiness * displacementLikeness, 1 + 8 * mark.otherExcessRatio);
  return MIN_STRENGTH + AMBIGUITY_STRENGTH * ambiguity + MIN_UNSTEADY_STRENGTH * unsteadiness + displacementStrength;
};

/** A small mark is a shot when nothing else changed. Otherwise another shot moved a torn rim. */
const isUndersized = ({ points, length, solidity, otherExcessRatio }: Mark, holeDiameter: number): boolean =>
  points.length < (0.08 + 0.16 * Math.min(1, otherExcessRatio)) * holeDiameter ** 2 ||
  length < 0.45 * holeDiameter ||
  solidity < 0.2;

/** True for a long mark that is too thin or too sparse for a chain of holes. */
const isThinOrSparseChain = ({ length, width, solidity }: Mark, holeDiameter: number): boolean =>
  length > 2 * holeDiameter + 2 && (width < 0.85 * holeDiameter || solidity < 0.5);

export const classifyMark = (mark: Mark, map: ChangeMap, model: HoleModel): MarkKind => {
  const { holeDiameter } = model;
  const { strength, removalRatio, otherExcessRatio } = mark;
  const unsteadiness = measureUnsteadiness(mark, map);
  const holeDistance = measureHoleDistance(mark, model);
  const isIsolated = mark.surroundRatio <= MAX_SURROUND_RATIO;
  const isWhole = hasHoleShape(mark, holeDiameter) && mark.solidity > 0.75;
  const rejectMark = (minObstructionStrength: number) => (strength > minObstructionStrength ? "obstruction" : "noise");

  if (Math.abs(mark.after - mark.before) < getMinContrast(mark, map)) return "noise";
  if (removalRatio > getMaxRemovalRatio(mark, map, model)) {
    const isClear = isIsolated && strength > MIN_REMOVED_STRENGTH + UNSTEADY_STRENGTH * unsteadiness;
    return isClear && mark.width > 0.45 * holeDiameter ? "removed-hole" : "noise";
  }
  if (strength < getMinStrength(mark, unsteadiness, holeDistance)) return "noise";
  if (isClippedHighlight(mark, map) || isInsideOldHole(mark, map, holeDiameter)) return "noise";

  const mayBeShadow = map.illumination.hasShadowEdge || !isEvenlyLit(mark.lighting);
  if (mayBeShadow && isShadowCorner(mark, map, holeDiameter)) return rejectMark(MAX_SHADOW_STRENGTH);
  if (touchesBorder(mark, map) && !((isWhole || holeDistance < 1) && otherExcessRatio < 0.25))
    return rejectMark(MIN_OBSTRUCTION_STRENGTH);
  const isElongated = mark.length > Math.min(2.5 * mark.width, 2.2 * holeDiameter);
  const isScattered = mark.solidity < 0.45 * unsteadiness && otherExcessRatio > 1;
  const isDisplacedPrint = isScattered || (isElongated && (unsteadiness > 0.25 || otherExcessRatio > 1));
  if (!isIsolated || isDisplacedPrint || isUndersized(mark, holeDiameter)) return "noise";
  if (mark.clutter > MAX_CLUTTER || isThinOrSparseChain(mark, holeDiameter))
    return rejectMark(MIN_OBSTRUCTION_STRENGTH);
  if (hidesPrint(mark, map, holeDiameter)) return "obstruction";

  // Mirage displaces an older hole, and another shot moves its rim.
  const rimWeight =
    isWhole && mark.netChange > 0.6
      ? unsteadiness / 3
      : otherExcessRatio > MIN_RIM_OTHER_EXCESS_RATIO
        ? 1
        : unsteadiness;
  return holeDistance < MIN_HOLE_DISTANCE + rimWeight * (MAX_RIM_DISTANCE - MIN_HOLE_DISTANCE) ? "noise" : "hole";
};
