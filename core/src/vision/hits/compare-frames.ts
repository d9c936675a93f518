import { sum } from "simple-statistics";
import type { SlicedTask } from "../../scheduling";
import type { Blob } from "./blobs";
import { type ChangeMap, computeChangeMap, type FramePair } from "./change-map";
import { classifyMark, MIN_STRENGTH } from "./classify-mark";
import { findChanges } from "./find-changes";
import { locateHoles } from "./hole-centers";
import { getTileLighting, isOnShadowEdge } from "./illumination";
import { createKnownHole, hasVanished, type HoleModel, type KnownHole, measureHoleDistance } from "./known-holes";
import { getStrength, hasHoleShape, measureBlob } from "./marks";
import { findObstructedTiles, listBlobTiles } from "./obstructions";
import { type Evidence, selectHoleMarks, showsOtherScene } from "./select-holes";
import { hasMirage } from "./tile-flow";

export type Comparison = {
  map: ChangeMap;
  newHoles: KnownHole[];
  /** New holes and moved rims, which the reference must take in. */
  permanentChanges: Blob[];
  /** `replaced` is the same print with other holes, after patching or on a fresh card. */
  view: "clear" | "obstructed" | "replaced";
  changedTiles: Set<number>;
};

/** More hole-sized changes than this in one frame are a different scene, such as the backer behind a removed target. */
const MAX_MARK_COUNT = 24;
/** An irregular mark within this many diameters of a stronger new hole is a tear from the same shot. */
const MAX_FRAGMENT_DISTANCE = 1.1;

function* classifyBlobs(
  blobs: Blob[],
  allBlobs: Blob[],
  map: ChangeMap,
  model: HoleModel,
): SlicedTask<Evidence["marks"]> {
  // The remains of a shadow's edge say nothing about the rest of the frame.
  const isShadowResidual = (blob: Blob) => isOnShadowEdge(getTileLighting(blob, map), map.illumination);
  const totalExcess = sum(allBlobs.map((blob) => (isShadowResidual(blob) ? 0 : blob.excess)));
  const marks: Evidence["marks"] = { noise: [], hole: [], "removed-hole": [], obstruction: [] };
  for (const blob of blobs) {
    const mark = measureBlob(blob, map, model.holeDiameter, isShadowResidual(blob) ? 1 : totalExcess / blob.excess - 1);
    yield;
    marks[classifyMark(mark, map, model)].push(mark);
    yield;
  }
  return marks;
}

/** Finds the holes that the frame has and the reference lacks. */
export function* compareFrames(pair: FramePair, model: HoleModel, isProvisional: boolean): SlicedTask<Comparison> {
  const { frame, coveredTiles } = pair;
  const { holeDiameter, knownHoles } = model;
  const map = yield* computeChangeMap(pair, holeDiameter);
  const { hasShadowEdge } = map.illumination;
  const vanishedHoles = knownHoles.filter((hole) => hasVanished(hole, map));
  const { blobs, obstructions } = yield* findChanges(map, model);
  const strongBlobs = blobs.filter((blob) => getStrength(blob, holeDiameter) >= MIN_STRENGTH);
  const blobTiles = yield* listBlobTiles([...obstructions, ...strongBlobs, ...vanishedHoles], map);
  const changedTiles = new Set([...coveredTiles, ...blobTiles]);
  const showsSamePrint =
    coveredTiles.size + obstructions.length === 0 && !hasShadowEdge && strongBlobs.length <= MAX_MARK_COUNT;
  const otherScene: Comparison = {
    map,
    newHoles: [],
    permanentChanges: [],
    view: showsSamePrint ? "replaced" : "obstructed",
    changedTiles,
  };
  if (strongBlobs.length > MAX_MARK_COUNT || vanishedHoles.length > knownHoles.length / 2) return otherScene;

  const marks = yield* classifyBlobs(strongBlobs, [...blobs, ...obstructions], map, model);
  const obstructedTiles = yield* findObstructedTiles([...obstructions, ...marks.obstruction], map);
  const isObstructed = obstructedTiles.size > 0;
  const evidence = { marks, obstructedTiles, isProvisional };
  if (showsOtherScene(evidence, map)) return isObstructed ? { ...otherScene, view: "obstructed" } : otherScene;

  const newHoles: KnownHole[] = [];
  for (const mark of selectHoleMarks(evidence, map, model)) {
    const isNearNewHole = measureHoleDistance(mark, { holeDiameter, knownHoles: newHoles }) < MAX_FRAGMENT_DISTANCE;
    if (isNearNewHole && !hasHoleShape(mark, holeDiameter)) continue;
    newHoles.push(createKnownHole(mark, yield* locateHoles(mark, frame, holeDiameter), map));
  }
  // A shot also moves the rims of older holes. In other frames, the remaining changes are transient.
  const isSteady = !isObstructed && !hasShadowEdge && !hasMirage(frame);
  const permanentChanges = isSteady && newHoles.length > 0 ? blobs.slice(0, MAX_MARK_COUNT) : newHoles;
  return { map, newHoles, permanentChanges, view: isObstructed ? "obstructed" : "clear", changedTiles };
}
