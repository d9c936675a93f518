import { clampValue, computeDistance } from "../../math";
import type { PixelPoint } from "../image";
import { getTileLighting } from "./illumination";
import type { Mark, Transition } from "./marks";
import type { ChangeMap } from "./change-map";
import { getClippingError } from "./mark-context";
import { getMedian } from "./quantile";

/** A reported mark, with the centres of its holes and the change that it made to each cell. */
export type KnownHole = Mark & { centers: PixelPoint[]; changes: number[] };

/** The expected diameter in cells, and the latest holes. */
export type HoleModel = { holeDiameter: number; knownHoles: readonly KnownHole[] };

/** The halo on a splatter target is up to this many bullets wide. */
const MAX_DIAMETER_RATIO = 3;
const MAX_BACKER_CHANGE_RATIO = 0.55;
const MAX_ROUND_ELONGATION = 1.38;
/** A hole has vanished when this fraction of its change is left, by energy. */
const MAX_REMAINING_FRACTION = 0.25;

export const isRound = ({ length, width }: Mark): boolean => length < MAX_ROUND_ELONGATION * width;

export const createKnownHole = (mark: Mark, centers: PixelPoint[], { differences }: ChangeMap): KnownHole => ({
  ...mark,
  centers,
  changes: mark.cells.map((cell) => differences[cell]! / mark.gain),
});

/** Too small a `statedDiameter` would split single holes in two, so the holes seen so far can raise it. */
export const estimateHoleDiameter = (statedDiameter: number, knownHoles: readonly KnownHole[]): number => {
  const isDisc = (hole: Mark) => isRound(hole) && hole.solidity > 0.55;
  const diameters = knownHoles.filter(isDisc).map(({ length, width }) => Math.sqrt(length * width));
  return clampValue(getMedian([statedDiameter, ...diameters])!, statedDiameter, MAX_DIAMETER_RATIO * statedDiameter);
};

/** Returns the distance from `mark` to the nearest known hole, in diameters. */
export const measureHoleDistance = ({ center }: Mark, { holeDiameter, knownHoles }: HoleModel): number =>
  Math.min(...knownHoles.flatMap(({ centers }) => centers.map((holeCenter) => computeDistance(center, holeCenter)))) /
  holeDiameter;

export const includesTransition = (transitions: readonly Transition[], { before, after }: Transition): boolean =>
  transitions.some(
    (known) =>
      Math.abs(known.before - before) + Math.abs(known.after - after) < Math.abs(known.after - known.before) / 2,
  );

/** Clears the cells of known holes whose change is much weaker than the hole was: the backer, or the light on it. */
export const ignoreBackerChanges = (knownHoles: readonly KnownHole[], map: ChangeMap): void => {
  const { differences, significance, illumination } = map;
  for (const { cells, changes } of knownHoles) {
    cells.forEach((cell, index) => {
      if (
        significance[cell] &&
        Math.abs(differences[cell]! / changes[index]!) < MAX_BACKER_CHANGE_RATIO * illumination.exposureGain
      )
        significance[cell] = 0;
    });
  }
};

/** True when the frame shows again what the reference had before `hole`. */
export const hasVanished = (hole: KnownHole, map: ChangeMap): boolean => {
  // Overexposure erases a hole too.
  if (getClippingError(hole, map) > Math.abs(hole.after - hole.before)) return false;
  const gain = map.illumination.exposureGain * getTileLighting(hole, map).gain;
  let [energy, remainingEnergy] = [0, 0];
  hole.changes.forEach((change, index) => {
    energy += change ** 2;
    remainingEnergy += (change + map.differences[hole.cells[index]!]! / gain) ** 2;
  });
  return remainingEnergy < MAX_REMAINING_FRACTION * energy;
};
