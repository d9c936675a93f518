import { median, sum } from "simple-statistics";
import { getDifferences, getTileGain, getTileLighting, isRound, measureOutline } from "./blob-measures";
import type { Blob } from "./blobs";
import type { ChangeMap } from "./change-map";
import { hasNetChange } from "./displaced-print";
import { isEvenlyLit } from "./illumination";
import { clamp } from "./plane";
import { measureTransition, type Transition } from "./removed-holes";

/** A reported hole, with the change that it made to each cell. `diameter` is null unless its outline is round. */
export type KnownHole = Transition & { blob: Blob; changes: number[]; diameter: number | null };

const MAX_DIAMETER_RATIO = 1.45;
const MAX_BACKER_CHANGE_RATIO = 0.55;
const MIN_CRESCENT_CONTRAST_RATIO = 0.35;
const MIN_REVERSED_FRACTION = 0.7;

/** Returns the differences of `blob` in the reference's light. */
const getChanges = (blob: Blob, map: ChangeMap): number[] => {
  const gain = map.illumination.exposureGain * getTileGain(blob, map);
  return getDifferences(blob, map).map((difference) => difference / gain);
};

const hasChanged = ({ cells }: Blob, { significance }: ChangeMap): boolean => cells.some((cell) => significance[cell]);

export const describeHole = (blob: Blob, map: ChangeMap): KnownHole => {
  const outline = measureOutline(blob, map);
  return {
    ...measureTransition(blob, map),
    blob,
    changes: getChanges(blob, map),
    diameter: isRound(outline) ? Math.sqrt(outline.length * outline.width) : null,
  };
};

/** Too small a `statedDiameter` would split single holes in two, so the holes seen so far can raise it. */
export const estimateHoleDiameter = (statedDiameter: number, knownHoles: readonly KnownHole[]): number =>
  clamp(
    median([statedDiameter, ...knownHoles.flatMap(({ diameter }) => diameter ?? [])]),
    statedDiameter,
    MAX_DIAMETER_RATIO * statedDiameter,
  );

export const listAdjacentHoles = (blob: Blob, knownHoles: readonly KnownHole[]): KnownHole[] =>
  knownHoles.filter(
    ({ blob: { left, right, top, bottom } }) =>
      left <= blob.right && right >= blob.left && top <= blob.bottom && bottom >= blob.top,
  );

/** True when `blob` adds to a known hole, with a fair share of that hole's contrast. */
export const widensKnownHole = (blob: Blob, map: ChangeMap, knownHoles: readonly KnownHole[]): boolean => {
  const getContrast = ({ before, after }: Transition) => Math.abs(after - before);
  const contrast = getContrast(measureTransition(blob, map));
  return (
    listAdjacentHoles(blob, knownHoles).some((hole) => contrast > MIN_CRESCENT_CONTRAST_RATIO * getContrast(hole)) &&
    hasNetChange(blob, map)
  );
};

/** Clears the cells of known holes whose change is much weaker than the hole was: the backer, or the light on it. */
export const ignoreBackerChanges = (knownHoles: readonly KnownHole[], map: ChangeMap): void => {
  for (const { blob, changes } of knownHoles.filter((hole) => hasChanged(hole.blob, map))) {
    getChanges(blob, map).forEach((change, index) => {
      if (Math.abs(change) < MAX_BACKER_CHANGE_RATIO * Math.abs(changes[index]!))
        map.significance[blob.cells[index]!] = 0;
    });
  }
};

/** True when most of `knownHoles` are gone from the frame, so the target has been replaced, patched or covered. */
export const haveHolesVanished = (knownHoles: readonly KnownHole[], map: ChangeMap): boolean => {
  const vanishedHoles = knownHoles.filter(({ blob, changes }) => {
    if (!hasChanged(blob, map) || !isEvenlyLit(getTileLighting(blob, map))) return false;
    const reversal = -sum(getChanges(blob, map).map((change, index) => change * changes[index]!));
    return reversal > MIN_REVERSED_FRACTION * sum(changes.map((change) => change * change));
  });
  return vanishedHoles.length > knownHoles.length / 2;
};
