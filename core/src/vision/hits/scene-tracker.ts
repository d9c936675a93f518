import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import {
  alignFrame,
  type Alignment,
  buildPyramid,
  createKeyframe,
  hasEdges,
  type Keyframe,
  NO_MOTION,
} from "./alignment";
import { compareFrames } from "./compare-frames";
import { estimateHoleDiameter, type KnownHole } from "./known-holes";
import { findCoveredTiles } from "./obstructions";
import type { Plane } from "./plane";
import { createReference, type Reference, updateReference } from "./reference";
import { matchTextures, measureSimilarity } from "./texture-match";
import { estimateRigidFlow, followLocalFlow, getRigidFlow, selectEvenly, type Flow } from "./tile-flow";
import { createTileGrid, type Tile } from "./tiles";
import { listTemplates, type Template } from "./track-tile";
import { warpSparseTiles, warpTiles } from "./warp";

/** Positions are cells of the first frame. */
export type SceneTracker = {
  /** When `acceptHoles` refuses the holes of `frame`, the reference is not updated, so a later one shows them again. */
  findNewHoles(frame: Plane, acceptHoles: (centers: PixelPoint[]) => boolean): SlicedTask<PixelPoint[]>;
  /** Returns the displacement of `point` in the latest frame. */
  getOffsetAt(point: PixelPoint): PixelPoint;
};

type Scene = { reference: Reference; keyframe: Keyframe; knownHoles: KnownHole[]; frameCount: number };

/** Where a frame shows `scene`. */
type Registration = { scene: Scene; templates: Template[]; flow: Flow };

const MIN_TILE_SIZE = 16;
/** Keeps a hole to a small part of a tile, so that the tile's medians ignore it. */
const TILE_SIZE_IN_HOLES = 2.5;
const MIN_ALIGNMENT_SCORE = 0.35;
/** A scene whose alignment scores this much less than the other is discarded before its flow is estimated. */
const MAX_SCORE_GAP = 0.25;
const MAX_KNOWN_HOLE_COUNT = 16;
const MAX_SIMILARITY_TILES = 40;
const MIN_STILL_SIMILARITY = 0.7;
/** The target wins a near tie with the obstructed view. */
const MIN_SIMILARITY_GAIN = 0.02;
/** An obstruction that is still for this many frames becomes part of the target. */
const MAX_STILL_FRAME_COUNT = 240;

function* createScene(plane: Plane): SlicedTask<Scene> {
  return { reference: createReference(plane), keyframe: yield* createKeyframe(plane), knownHoles: [], frameCount: 0 };
}

/**
 * Compares each frame with a target that obstructions never enter, so a hole made behind one is found when it leaves.
 * An obstruction may also be a fresh target, so a frame that repeats the obstructed view is compared with that instead.
 */
export function* createSceneTracker(firstFrame: Plane, holeDiameter: number): SlicedTask<SceneTracker> {
  const tileSize = Math.max(MIN_TILE_SIZE, TILE_SIZE_IN_HOLES * holeDiameter);
  const grid = yield* createTileGrid(firstFrame.width, firstFrame.height, tileSize);
  const { tiles } = grid;
  let latestFlow = getRigidFlow(tiles, firstFrame, NO_MOTION);
  let target = yield* createScene(yield* warpTiles(firstFrame, tiles, latestFlow));
  let obstructedView: Scene | null = null;
  /** The tiles in which `obstructedView` does not show `target`. */
  let hiddenTiles: Tile[] = [];

  const selectScene = function* (frame: Plane): SlicedTask<Registration | undefined> {
    const pyramid = yield* buildPyramid(frame);
    const alignments = new Map<Scene, Alignment>();
    // A covered lens is no target, however long it stays.
    for (const scene of obstructedView && hasEdges(obstructedView.keyframe) ? [target, obstructedView] : [target]) {
      alignments.set(scene, yield* alignFrame(scene.keyframe, pyramid, latestFlow.motion));
    }
    const minScore = Math.max(
      MIN_ALIGNMENT_SCORE,
      ...[...alignments.values()].map(({ score }) => score - MAX_SCORE_GAP),
    );
    const registrations: Registration[] = [];
    for (const [scene, { motion, score }] of alignments) {
      if (score < minScore) continue;
      const templates = yield* listTemplates(tiles, scene.reference);
      registrations.push({ scene, templates, flow: yield* estimateRigidFlow(tiles, templates, frame, motion) });
    }
    const [onTarget, onView] = registrations;
    if (!onTarget || !onView) return registrations[0];
    const comparedTiles = selectEvenly(hiddenTiles.length > 0 ? hiddenTiles : tiles, MAX_SIMILARITY_TILES);
    const scoreScene = function* ({ scene, flow }: Registration): SlicedTask<number> {
      return measureSimilarity(comparedTiles, scene.reference, yield* warpSparseTiles(frame, comparedTiles, flow));
    };
    const minSimilarity = Math.max(MIN_STILL_SIMILARITY, (yield* scoreScene(onTarget)) + MIN_SIMILARITY_GAIN);
    return (yield* scoreScene(onView)) > minSimilarity ? onView : onTarget;
  };

  const findNewHoles: SceneTracker["findNewHoles"] = function* (frame, acceptHoles) {
    const registration = yield* selectScene(frame);
    const rigidFrame = yield* warpTiles(
      frame,
      tiles,
      registration?.flow ?? getRigidFlow(tiles, frame, latestFlow.motion),
    );
    if (!registration) {
      [obstructedView, hiddenTiles] = [yield* createScene(rigidFrame), tiles];
      return [];
    }
    const { scene, templates } = registration;
    const { reference, knownHoles } = scene;
    const alignedFrame = yield* followLocalFlow(templates, rigidFrame);
    const model = { holeDiameter: estimateHoleDiameter(holeDiameter, knownHoles), knownHoles };
    const textures = yield* matchTextures(tiles, templates, alignedFrame);
    const coveredTiles = findCoveredTiles(tiles, textures);
    const comparison = yield* compareFrames(
      { grid, reference, frame: alignedFrame, textures, coveredTiles },
      model,
      scene !== target,
    );
    const centers = comparison.newHoles.flatMap((hole) => hole.centers);
    if (!acceptHoles(centers)) return [];
    yield* updateReference(comparison, scene.frameCount++);
    scene.knownHoles = [...knownHoles, ...comparison.newHoles].slice(-MAX_KNOWN_HOLE_COUNT);
    latestFlow = alignedFrame;

    if (comparison.newHoles.length > 0 || scene.frameCount >= MAX_STILL_FRAME_COUNT) target = scene;
    if (comparison.view === "replaced") target = yield* createScene(rigidFrame);
    if (scene === target || comparison.view === "replaced") [obstructedView, hiddenTiles] = [null, []];
    if (comparison.view === "obstructed") {
      obstructedView = yield* createScene(rigidFrame);
      hiddenTiles = [...new Set([...hiddenTiles, ...tiles.filter(({ index }) => comparison.changedTiles.has(index))])];
    }
    return centers;
  };

  return { findNewHoles, getOffsetAt: (point) => latestFlow.offsets[grid.getTileAt(point).index]! };
}
