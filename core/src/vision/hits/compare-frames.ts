import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { type Blob, findBlobs, getCenter, mergeFragments } from "./blobs";
import { type ChangeMap, computeChangeMap } from "./change-map";
import {
  type BlobKind,
  classifyBlob,
  getMaxHoleExtent,
  type HoleModel,
  isOversized,
  isSignificant,
  isWholeHole,
} from "./classify-blob";
import { locateHoles } from "./hole-centers";
import { findObstructedTiles } from "./obstructions";
import type { Plane } from "./plane";
import { measureTransition, type Transition } from "./removed-holes";
import type { TileGrid } from "./tiles";
import { type AlignedFrame, clipToView } from "./warp";

export type Comparison = {
  map: ChangeMap;
  /** Centres of the new holes, in cells. */
  holes: PixelPoint[];
  /** Those of `holes` that have a complete outline. */
  wholeHoles: PixelPoint[];
  transitions: Transition[];
  /** New and removed holes, which the reference must take in. */
  permanentChanges: Blob[];
  obstructedTiles: Set<number>;
};

/** More hole-sized changes than this in one frame are a different scene, such as the backer behind a removed target. */
const MAX_NEW_BLOBS = 20;
const MAX_CANDIDATES = 60;
const MAX_OTHER_CHANGES = 2;
const MAX_BLOBS_BESIDE_OTHER_CHANGES = 3;

/** A blob on the frame's border may be the tip of something large outside it. */
const touchesBorder = (blob: Blob, frame: AlignedFrame, grid: TileGrid): boolean => {
  const wholeFrame = { left: 0, top: 0, right: frame.width, bottom: frame.height };
  const view = clipToView(wholeFrame, grid.getTileAt(getCenter(blob)), frame);
  return blob.left <= view.left || blob.top <= view.top || blob.right >= view.right || blob.bottom >= view.bottom;
};

/** Finds the holes that `frame` has and `reference` lacks. */
export const compareFrames = function* (
  grid: TileGrid,
  reference: Plane,
  frame: AlignedFrame,
  model: HoleModel,
): SlicedTask<Comparison> {
  const { holeDiameter } = model;
  const map = yield* computeChangeMap(grid, reference, frame);
  const blobs: Record<BlobKind, Blob[]> = {
    noise: [],
    hole: [],
    "old-hole": [],
    "filled-gap": [],
    "removed-hole": [],
    obstruction: [],
  };
  const candidates: Blob[] = [];
  for (const blob of yield* mergeFragments(yield* findBlobs(map), getMaxHoleExtent(holeDiameter))) {
    if (isSignificant(blob, map, holeDiameter)) {
      const isObstruction = isOversized(blob, holeDiameter) || touchesBorder(blob, frame, grid);
      (isObstruction ? blobs.obstruction : candidates).push(blob);
    }
    yield;
  }
  for (const blob of candidates) {
    blobs[candidates.length > MAX_CANDIDATES ? "obstruction" : yield* classifyBlob(blob, map, model)].push(blob);
  }
  blobs[blobs["removed-hole"].length > 0 ? "removed-hole" : "hole"].push(...blobs["filled-gap"]);

  // Moved print leaves slivers that resemble overlapping holes, so a frame with other changes must show a whole hole.
  const majorChangeCount = blobs.obstruction.length + blobs["removed-hole"].length;
  const isCluttered =
    majorChangeCount + blobs.noise.length > MAX_OTHER_CHANGES ||
    (majorChangeCount > 0 && blobs.hole.length > MAX_BLOBS_BESIDE_OTHER_CHANGES);
  const isCleanReplacement = blobs.obstruction.length === 0 && blobs["removed-hole"].length > blobs.hole.length;
  const centersByBlob = new Map<Blob, PixelPoint[]>();
  for (const blob of blobs.hole) {
    const isCredible = blobs.hole.length <= MAX_NEW_BLOBS && (!isCluttered || isWholeHole(blob, holeDiameter));
    const centers = isCredible ? yield* locateHoles(blob, map, holeDiameter) : null;
    if (!centers) blobs[isCleanReplacement ? "removed-hole" : "obstruction"].push(blob);
    else if (centers.length > 0) centersByBlob.set(blob, centers);
  }

  const marks = [...centersByBlob.keys(), ...blobs["removed-hole"]];
  const obstructedTiles = yield* findObstructedTiles(blobs.obstruction, marks, map);
  const permanentChanges = marks.filter((blob) => !obstructedTiles.has(grid.getTileAt(getCenter(blob)).index));
  const addedBlobs = permanentChanges.filter((blob) => centersByBlob.has(blob));
  // When as many marks disappear as appear, they have moved: an insect, or the staples of a fresh target.
  const hasMoved = 2 * addedBlobs.length <= permanentChanges.length;
  const holeBlobs = hasMoved ? [] : addedBlobs;
  const transitions = holeBlobs.map((blob) => measureTransition(blob, map));
  const holes = holeBlobs.flatMap((blob) => centersByBlob.get(blob)!);
  const wholeHoles = holeBlobs.flatMap((blob) => (isWholeHole(blob, holeDiameter) ? centersByBlob.get(blob)! : []));
  return { map, holes, wholeHoles, transitions, permanentChanges, obstructedTiles };
};
