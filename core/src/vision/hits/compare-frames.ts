import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { type Blob, getCenter } from "./blobs";
import { type ChangeMap, computeChangeMap } from "./change-map";
import { type HoleModel, isWholeHole } from "./classify-blob";
import { classifyChanges } from "./classify-changes";
import { hasMirage } from "./displaced-print";
import { locateHoles } from "./hole-centers";
import { describeHole, haveHolesVanished, ignoreBackerChanges, type KnownHole } from "./known-holes";
import { findObstructedTiles } from "./obstructions";
import type { Plane } from "./plane";
import type { TileGrid } from "./tiles";
import type { AlignedFrame } from "./warp";

export type Comparison = {
  map: ChangeMap;
  /** Centres of the new holes, in cells. */
  holes: PixelPoint[];
  /** Those of `holes` that have a complete outline, or are the only change in the frame. */
  distinctHoles: PixelPoint[];
  knownHoles: KnownHole[];
  /** New and removed holes, which the reference must take in. */
  permanentChanges: Blob[];
  obstructedTiles: Set<number>;
};

/** More hole-sized changes than this in one frame are a different scene, such as the backer behind a removed target. */
const MAX_NEW_BLOBS = 20;
const MAX_OTHER_CHANGES = 2;
const MAX_BLOBS_BESIDE_OTHER_CHANGES = 3;
/** An incomplete mark within this many diameters of a larger new hole is a tear from the same shot. */
const MAX_FRAGMENT_DISTANCE = 1.1;

const discardFragments = (centersByBlob: Map<Blob, PixelPoint[]>, map: ChangeMap, holeDiameter: number): void => {
  for (const [blob, [center]] of centersByBlob) {
    const isNearby = ({ x, y }: PixelPoint) =>
      Math.hypot(x - center!.x, y - center!.y) < MAX_FRAGMENT_DISTANCE * holeDiameter;
    const isFragment = [...centersByBlob].some(
      ([other, centers]) => other.cells.length > blob.cells.length && centers.some(isNearby),
    );
    if (isFragment && !isWholeHole(blob, map, holeDiameter)) centersByBlob.set(blob, []);
  }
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
  if (haveHolesVanished(model.knownHoles, map)) {
    const obstructedTiles = new Set(grid.tiles.keys());
    return { map, holes: [], distinctHoles: [], knownHoles: [], permanentChanges: [], obstructedTiles };
  }
  ignoreBackerChanges(model.knownHoles, map);
  const { blobs, soleChange } = yield* classifyChanges(map, model);

  // Moved print leaves slivers that resemble overlapping holes, so a frame with other changes must show a whole hole.
  const majorChangeCount = blobs.obstruction.length + blobs["removed-hole"].length;
  const isCluttered =
    majorChangeCount + (hasMirage(map) ? 0 : blobs.noise.length) > MAX_OTHER_CHANGES ||
    (majorChangeCount > 0 && blobs.hole.length > MAX_BLOBS_BESIDE_OTHER_CHANGES);
  const isCleanReplacement = blobs.obstruction.length === 0 && blobs["removed-hole"].length > blobs.hole.length;
  const centersByBlob = new Map<Blob, PixelPoint[]>();
  for (const blob of blobs.hole) {
    const isCredible = blobs.hole.length <= MAX_NEW_BLOBS && (!isCluttered || isWholeHole(blob, map, holeDiameter));
    const centers = isCredible ? yield* locateHoles(blob, map, model, blob === soleChange) : null;
    if (!centers) blobs[isCleanReplacement ? "removed-hole" : "obstruction"].push(blob);
    else if (centers.length > 0) centersByBlob.set(blob, centers);
  }
  discardFragments(centersByBlob, map, holeDiameter);

  const marks = [...centersByBlob.keys(), ...blobs["removed-hole"]];
  const obstructedTiles = yield* findObstructedTiles(blobs.obstruction, marks, map);
  const permanentChanges = marks.filter((blob) => !obstructedTiles.has(grid.getTileAt(getCenter(blob)).index));
  const addedBlobs = permanentChanges.filter((blob) => centersByBlob.has(blob));
  // When as many marks disappear as appear, they have moved: an insect, or the staples of a fresh target.
  const hasMoved = 2 * addedBlobs.length <= permanentChanges.length;
  const holeBlobs = hasMoved ? [] : addedBlobs;
  const knownHoles = holeBlobs.map((blob) => describeHole(blob, map));
  const holes = holeBlobs.flatMap((blob) => centersByBlob.get(blob)!);
  const distinctHoles = holeBlobs.flatMap((blob) =>
    blob === soleChange || isWholeHole(blob, map, holeDiameter) ? centersByBlob.get(blob)! : [],
  );
  return { map, holes, distinctHoles, knownHoles, permanentChanges, obstructedTiles };
};
