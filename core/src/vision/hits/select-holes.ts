import type { ChangeMap } from "./change-map";
import type { MarkKind } from "./classify-mark";
import { isEvenlyLit, isOnShadowEdge } from "./illumination";
import { type HoleModel, measureHoleDistance } from "./known-holes";
import { hasHoleShape, type Mark } from "./marks";
import { hasMirage } from "./tile-flow";

/** Everything that one frame changed. A provisional reference may show a person standing still. */
export type Evidence = { marks: Record<MarkKind, Mark[]>; obstructedTiles: Set<number>; isProvisional: boolean };

/** More holes than this beside an obstruction or on a shadow's edge are a pattern on clothing. */
const MAX_AMBIGUOUS_HOLE_COUNT = 2;
const MAX_OBSTRUCTED_FRACTION = 0.6;
const MAX_PROVISIONAL_OBSTRUCTED_FRACTION = 0.3;
const MAX_NOISE_MARK_COUNT = 3;
const MAX_SHADOW_MARK_COUNT = 4;
const MIN_DISTINCT_STRENGTH = 0.3;
const STRENGTH_PER_REJECTED_MARK = 0.12;

/** True when the frame has changed so much that none of its marks counts. */
export const showsOtherScene = ({ marks, obstructedTiles, isProvisional }: Evidence, map: ChangeMap): boolean => {
  const { hole: holes, "removed-hole": removedHoles } = marks;
  const obstructedFraction = obstructedTiles.size / map.grid.tiles.length;
  if (obstructedFraction > (isProvisional ? MAX_PROVISIONAL_OBSTRUCTED_FRACTION : MAX_OBSTRUCTED_FRACTION)) return true;
  // When as many marks disappear as appear, they have moved: an insect, or the staples of a fresh target.
  const addedCount = holes.filter(({ removalRatio }) => removalRatio < 1).length;
  if (removedHoles.length > 0 && (obstructedFraction > 0 || removedHoles.length >= addedCount)) return true;
  const hasHoleOnShadowEdge = holes.some(({ lighting }) => isOnShadowEdge(lighting, map.illumination));
  return holes.length > MAX_AMBIGUOUS_HOLE_COUNT && (obstructedFraction > 0 || hasHoleOnShadowEdge);
};

/** Returns the holes that are credible beside the frame's other changes. */
export const selectHoleMarks = (
  { marks, obstructedTiles, isProvisional }: Evidence,
  map: ChangeMap,
  model: HoleModel,
): Mark[] => {
  const { frame, grid, illumination } = map;
  const { holeDiameter } = model;
  const isVisible = ({ center }: Mark) => !obstructedTiles.has(grid.getTileAt(center).index);
  const rejectedCount = marks.noise.length + marks.obstruction.length;
  const distantNoiseCount = marks.noise.filter((mark) => measureHoleDistance(mark, model) > 1).length;

  const isDistinct = (mark: Mark): boolean =>
    hasHoleShape(mark, holeDiameter) &&
    mark.strength > MIN_DISTINCT_STRENGTH + STRENGTH_PER_REJECTED_MARK * rejectedCount &&
    mark.surroundRatio < 0.2 &&
    mark.removalRatio < 1.3 &&
    (isEvenlyLit(mark.lighting) || rejectedCount <= MAX_NOISE_MARK_COUNT) &&
    // An obstruction enters the frame at its border.
    Math.min(mark.left, mark.top, frame.width - mark.right, frame.height - mark.bottom) > holeDiameter;

  const isAmbiguous = ({ otherExcessRatio, width, surroundRatio }: Mark): boolean => {
    if (obstructedTiles.size > 0) return true;
    if (isProvisional && (otherExcessRatio > 0.1 || width < holeDiameter / 2 || surroundRatio > 0.25)) return true;
    // A plain object on blank paper looks like a shadow with a ragged edge, and a moved card leaves marks on the board.
    if (illumination.hasShadowEdge) return distantNoiseCount > MAX_SHADOW_MARK_COUNT;
    return !hasMirage(frame) && distantNoiseCount > MAX_NOISE_MARK_COUNT && otherExcessRatio > 0.3;
  };

  return marks.hole.filter((mark) => isVisible(mark) && (isDistinct(mark) || !isAmbiguous(mark)));
};
