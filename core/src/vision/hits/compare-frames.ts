import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { type Blob, findBlobs, getCenter, mergeFragments } from "./blobs";
import { type ChangeMap, computeChangeMap } from "./change-map";
import { type BlobKind, classifyBlob, getDiscArea, isOversized, isSignificant } from "./classify-blob";
import { locateHoles } from "./hole-centers";
import { findObstructedTiles } from "./obstructions";
import type { Plane } from "./plane";
import type { TileGrid } from "./tiles";
import { type AlignedFrame, clipToView } from "./warp";

export type Comparison = {
  map: ChangeMap;
  /** Centres of the new holes, in cells. */
  holes: PixelPoint[];
  /** New and removed holes, which the reference must take in. */
  permanentChanges: Blob[];
  obstructedTiles: Set<number>;
};

/** More hole-sized changes than this in one frame are a different scene, such as the backer behind a removed target. */
const MAX_NEW_BLOBS = 20;
const MAX_CANDIDATES = 60;
const MAX_OTHER_CHANGES = 2;
const WHOLE_HOLE_AREA_FRACTION = 0.65;
const MAX_HOLE_EXTENT_FRACTION = 1.3;

/** A blob on the frame's border may be the tip of something large outside it. */
const touchesBorder = (blob: Blob, frame: AlignedFrame, grid: TileGrid): boolean => {
  const wholeFrame = { left: 0, top: 0, right: frame.width, bottom: frame.height };
  const view = clipToView(wholeFrame, grid.getTileAt(getCenter(blob)), frame);
  return blob.left <= view.left || blob.top <= view.top || blob.right >= view.right || blob.bottom >= view.bottom;
};

/** Finds the holes that `frame` has and `reference` lacks. `holeDiameter` is in cells. */
export const compareFrames = function* (
  grid: TileGrid,
  reference: Plane,
  frame: AlignedFrame,
  holeDiameter: number,
): SlicedTask<Comparison> {
  const map = yield* computeChangeMap(grid, reference, frame);
  const blobs: Record<BlobKind, Blob[]> = {
    noise: [],
    hole: [],
    "filled-gap": [],
    "removed-hole": [],
    obstruction: [],
  };
  const candidates: Blob[] = [];
  for (const blob of yield* mergeFragments(yield* findBlobs(map), MAX_HOLE_EXTENT_FRACTION * holeDiameter + 2)) {
    if (isSignificant(blob, map, holeDiameter)) {
      const isObstruction = isOversized(blob, holeDiameter) || touchesBorder(blob, frame, grid);
      (isObstruction ? blobs.obstruction : candidates).push(blob);
    }
    yield;
  }
  for (const blob of candidates) {
    blobs[candidates.length > MAX_CANDIDATES ? "obstruction" : yield* classifyBlob(blob, map, holeDiameter)].push(blob);
  }
  blobs[blobs["removed-hole"].length > 0 ? "removed-hole" : "hole"].push(...blobs["filled-gap"]);

  // Moved print leaves slivers that resemble overlapping holes, so a frame with other changes must show a whole hole.
  const otherChangeCount = blobs.obstruction.length + blobs["removed-hole"].length + blobs.noise.length;
  const minArea = otherChangeCount > MAX_OTHER_CHANGES ? WHOLE_HOLE_AREA_FRACTION * getDiscArea(holeDiameter) : 0;
  const centersByBlob = new Map<Blob, PixelPoint[]>();
  for (const blob of blobs.hole) {
    const isCredible = blobs.hole.length <= MAX_NEW_BLOBS && blob.cells.length >= minArea;
    const centers = isCredible ? yield* locateHoles(blob, map, holeDiameter) : null;
    if (!centers) blobs.obstruction.push(blob);
    else if (centers.length > 0) centersByBlob.set(blob, centers);
  }

  const marks = [...centersByBlob.keys(), ...blobs["removed-hole"]];
  const obstructedTiles = yield* findObstructedTiles(blobs.obstruction, marks, map);
  const permanentChanges = marks.filter((blob) => !obstructedTiles.has(grid.getTileAt(getCenter(blob)).index));
  const addedBlobs = permanentChanges.filter((blob) => centersByBlob.has(blob));
  // When as many marks disappear as appear, they have moved: an insect, or the staples of a fresh target.
  const hasMoved = 2 * addedBlobs.length <= permanentChanges.length;
  const holes = hasMoved ? [] : addedBlobs.flatMap((blob) => centersByBlob.get(blob)!);
  return { map, holes, permanentChanges, obstructedTiles };
};
