import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { alignFrame, buildPyramid, createKeyframe, hasEdges, type Keyframe, NO_MOTION } from "./alignment";
import { compareFrames, type Comparison } from "./compare-frames";
import { estimateHoleDiameter, type KnownHole } from "./known-holes";
import type { Plane } from "./plane";
import { estimateTileOffsets, getRigidOffsets, type ObstructedView } from "./tile-flow";
import { createTileGrid } from "./tiles";
import { updateReference } from "./update-reference";
import { type AlignedFrame, warpTiles } from "./warp";

/** Positions are cells of the first frame. */
export type SceneTracker = {
  findNewHoles(frame: Plane): SlicedTask<PixelPoint[]>;
  /** Returns the displacement of `point` in the latest frame. */
  getOffsetAt(point: PixelPoint): PixelPoint;
};

const MIN_TILE_SIZE = 16;
/** Keeps a hole to a small part of a tile, so that the tile's medians ignore it. */
const TILE_SIZE_IN_HOLES = 2.5;
const MIN_ALIGNMENT_SCORE = 0.35;
const MAX_KNOWN_HOLE_COUNT = 16;
const MAX_PROVISIONAL_HOLES = 3;
/** An obstruction that is still for this many frames becomes part of the reference. */
const MAX_STILL_FRAME_COUNT = 240;

/**
 * Compares each frame with a reference that obstructions never enter, so a hole made behind one is found when it
 * leaves. An obstruction may also be a fresh target, so the obstructed tiles are compared with the previous frame too.
 */
export const createSceneTracker = function* (firstFrame: Plane, holeDiameter: number): SlicedTask<SceneTracker> {
  const tileSize = Math.max(MIN_TILE_SIZE, TILE_SIZE_IN_HOLES * holeDiameter);
  const grid = createTileGrid(firstFrame.width, firstFrame.height, tileSize);
  yield;
  let motion = NO_MOTION;
  let offsets = getRigidOffsets(grid.tiles, firstFrame, motion);
  let reference = yield* warpTiles(firstFrame, grid.tiles, offsets);
  /** The reference with its holes but without averaging. */
  let anchor = reference.data.slice();
  let keyframe = yield* createKeyframe(reference);
  let obstructedView: ObstructedView | null = null;
  let stillFrameCount = 0;
  let knownHoles: KnownHole[] = [];

  const compareWith = (plane: Plane, frame: AlignedFrame): SlicedTask<Comparison> =>
    compareFrames(grid, plane, frame, {
      holeDiameter: estimateHoleDiameter(holeDiameter, knownHoles),
      knownHoles: plane === reference ? knownHoles : [],
    });

  /** Updates `motion` and returns true when the frame shows the scene of `candidate`. */
  const trackMotion = function* (candidate: Keyframe, pyramid: Plane[]): SlicedTask<boolean> {
    const alignment = yield* alignFrame(candidate, pyramid, motion);
    if (alignment.score >= MIN_ALIGNMENT_SCORE) motion = alignment.motion;
    return alignment.score >= MIN_ALIGNMENT_SCORE;
  };

  /** Revises `main` against the previous frame. A hole in a still obstruction makes the frame the new reference. */
  const reviseHoles = function* (plane: Plane, frame: AlignedFrame, main: Comparison | null): SlicedTask<PixelPoint[]> {
    const comparison = yield* compareWith(plane, frame);
    const { holes, distinctHoles, obstructedTiles } = comparison;
    const isHidden = (index: number) => !main || main.obstructedTiles.has(index);
    const hiddenCount = main?.obstructedTiles.size ?? grid.tiles.length;
    const isStill =
      holes.length <= MAX_PROVISIONAL_HOLES && [...obstructedTiles].filter(isHidden).length <= hiddenCount / 8;
    stillFrameCount = isStill ? stillFrameCount + 1 : 0;
    const mainHoles = main?.holes ?? [];
    if (!isStill) return mainHoles;
    const includesPoint = (points: PixelPoint[], hole: PixelPoint) =>
      points.some(({ x, y }) => Math.hypot(hole.x - x, hole.y - y) < holeDiameter);
    const newHoles = distinctHoles.filter(
      (hole) => isHidden(grid.getTileAt(hole).index) && !includesPoint(mainHoles, hole),
    );
    // A mark that the previous frame also shows is moved print at the edge of the obstruction.
    const confirmedHoles = mainHoles.filter(
      (hole) => obstructedTiles.has(grid.getTileAt(hole).index) || includesPoint(holes, hole),
    );
    if (newHoles.length > 0 || stillFrameCount >= MAX_STILL_FRAME_COUNT) {
      stillFrameCount = 0;
      const nextKeyframe = yield* createKeyframe(frame);
      // A covered lens is no target, however long it stays.
      if (newHoles.length > 0 || hasEdges(nextKeyframe)) {
        [keyframe, reference, anchor] = [nextKeyframe, { ...frame, data: frame.data.slice() }, frame.data.slice()];
        knownHoles = comparison.knownHoles;
      }
    }
    return [...confirmedHoles, ...newHoles];
  };

  const findNewHoles = function* (frame: Plane): SlicedTask<PixelPoint[]> {
    const pyramid = yield* buildPyramid(frame);
    const showsReference = yield* trackMotion(keyframe, pyramid);
    const previousFrame = obstructedView?.frame;
    const isTracked =
      showsReference || (previousFrame && (yield* trackMotion(yield* createKeyframe(previousFrame), pyramid)));
    offsets = yield* estimateTileOffsets(grid.tiles, reference, frame, motion, obstructedView);
    const aligned = yield* warpTiles(frame, grid.tiles, offsets);
    const main = showsReference ? yield* compareWith(reference, aligned) : null;
    if (main) yield* updateReference(main, anchor);
    knownHoles = [...knownHoles, ...(main?.knownHoles ?? [])].slice(-MAX_KNOWN_HOLE_COUNT);
    let holes = main?.holes ?? [];
    if (main?.obstructedTiles.size === 0) {
      obstructedView = null;
      stillFrameCount = 0;
      return holes;
    }
    if (previousFrame && isTracked) holes = yield* reviseHoles(previousFrame, aligned, main);
    else stillFrameCount = 0;
    const tileIndices = main?.obstructedTiles ?? new Set(grid.tiles.keys());
    // A hidden tile may have matched the reference by chance, so its own offset would distort the view.
    const hiddenTiles = grid.tiles.filter(({ index }) => tileIndices.has(index));
    const view = yield* warpTiles(frame, hiddenTiles, getRigidOffsets(grid.tiles, frame, motion), aligned);
    obstructedView = { frame: view, tileIndices };
    return holes;
  };

  return { findNewHoles, getOffsetAt: (point) => offsets[grid.getTileAt(point).index]! };
};
