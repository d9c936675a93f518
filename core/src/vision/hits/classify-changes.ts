import type { SlicedTask } from "../../scheduling";
import { sumExcess } from "./blob-measures";
import { type Blob, findBlobs, getCenter, mergeFragments } from "./blobs";
import type { ChangeMap } from "./change-map";
import {
  type BlobKind,
  classifyBlob,
  getMaxHoleExtent,
  type HoleModel,
  isOversized,
  isSignificant,
  isWholeHole,
} from "./classify-blob";
import { clipToView } from "./warp";

type Changes = { blobs: Record<BlobKind, Blob[]>; soleChange: Blob | undefined };

const MAX_CANDIDATES = 60;
/** A blob is the only change in its frame when it is this many times as strong as any other. */
const SOLE_CHANGE_RATIO = 4;

const findSoleChange = (blobs: Blob[], map: ChangeMap): Blob | undefined => {
  const [strongest, next] = blobs
    .map((blob) => ({ blob, excess: sumExcess(blob, map) }))
    .sort((first, second) => second.excess - first.excess);
  return strongest && strongest.excess > SOLE_CHANGE_RATIO * (next?.excess ?? 0) ? strongest.blob : undefined;
};

/** A blob on the frame's border may be the tip of something large outside it. */
const touchesBorder = (blob: Blob, { frame, grid }: ChangeMap): boolean => {
  const wholeFrame = { left: 0, top: 0, right: frame.width, bottom: frame.height };
  const view = clipToView(wholeFrame, grid.getTileAt(getCenter(blob)), frame);
  return blob.left <= view.left || blob.top <= view.top || blob.right >= view.right || blob.bottom >= view.bottom;
};

export const classifyChanges = function* (map: ChangeMap, model: HoleModel): SlicedTask<Changes> {
  const { holeDiameter } = model;
  const blobs: Record<BlobKind, Blob[]> = {
    noise: [],
    hole: [],
    "old-hole": [],
    "filled-gap": [],
    "removed-hole": [],
    obstruction: [],
  };
  const candidates: Blob[] = [];
  const changes = yield* mergeFragments(yield* findBlobs(map), getMaxHoleExtent(holeDiameter));
  const soleChange = findSoleChange(changes, map);
  for (const blob of changes) {
    yield;
    if (!isSignificant(blob, map, holeDiameter, blob === soleChange)) continue;
    const isCutOff = touchesBorder(blob, map) && !(blob === soleChange && isWholeHole(blob, map, holeDiameter));
    (isCutOff || isOversized(blob, holeDiameter) ? blobs.obstruction : candidates).push(blob);
  }
  for (const blob of candidates) {
    blobs[
      candidates.length > MAX_CANDIDATES ? "obstruction" : yield* classifyBlob(blob, map, model, blob === soleChange)
    ].push(blob);
  }
  blobs[blobs["removed-hole"].length > 0 ? "removed-hole" : "hole"].push(...blobs["filled-gap"]);
  return { blobs, soleChange };
};
