import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { getDisplacement, type Motion, NO_MOTION } from "./alignment";
import { getCenter } from "./bounds";
import type { Plane } from "./plane";
import { getMedian } from "./quantile";
import type { Tile } from "./tiles";
import { type TileMatch, type Template, type StructureTensor, trackTemplate } from "./track-tile";
import { type AlignedFrame, warpSparseTiles, warpTiles } from "./warp";

/** Each tile's displacement. `turbulence` is their median distance from the camera's motion, in cells. */
export type Flow = { offsets: PixelPoint[]; motion: Motion; turbulence: number };

const MAX_FITTED_TILES = 40;
const MOTION_KEYS = ["x", "y", "zoom", "rotation"] as const;
/** Fewer matches than this fix only the shift. */
const MIN_SIMILARITY_MATCHES = 8;
const FIT_ITERATIONS = 5;
/** The error of one tile's match, in cells. */
const MATCH_ERROR = 0.2;
/** Noise alone stays under this. */
export const MAX_CALM_TURBULENCE = 0.1;
/** In calm air, a smaller or inexact displacement of a tile is the pull of a new hole. */
const MIN_CALM_DEVIATION = 0.45;
const MIN_MATCH_CORRELATION = 0.8;
const EXACT_MATCH_CORRELATION = 0.97;

export const hasMirage = ({ turbulence }: Flow): boolean => turbulence > 2 * MAX_CALM_TURBULENCE;

/** Returns each tile's displacement under `motion` alone. */
export const getRigidFlow = (tiles: Tile[], frame: Plane, motion: Motion): Flow => ({
  offsets: tiles.map((tile) => getDisplacement(motion, getCenter(tile), frame)),
  motion,
  turbulence: 0,
});

export const selectEvenly = <Item>(items: Item[], maxCount: number): Item[] =>
  items.filter((_, index) => (index * maxCount) % items.length < maxCount);

const getInnerProduct = ({ xx, xy, yy }: StructureTensor, first: PixelPoint, second: PixelPoint): number =>
  first.x * (xx * second.x + xy * second.y) + first.y * (xy * second.x + yy * second.y);

const subtractPoints = (first: PixelPoint, second: PixelPoint): PixelPoint => ({
  x: first.x - second.x,
  y: first.y - second.y,
});

/** Returns the distance of `match` from `offset`, across the tile's print. */
const measureDeviation = (match: TileMatch, offset: PixelPoint): number => {
  const error = subtractPoints(match, offset);
  return Math.sqrt(Math.abs(getInnerProduct(match, error, error)));
};

/** Refines `start` to a fraction of a cell, by robust least squares on one parameter at a time. */
function* fitMotion(matches: Map<Tile, TileMatch>, frame: Plane, start: Motion): SlicedTask<Motion> {
  const samples = [...matches].map(([tile, match]) => ({ center: getCenter(tile), match }));
  const motion = { ...start };
  for (let iteration = 0; iteration < FIT_ITERATIONS; iteration++) {
    for (const key of MOTION_KEYS.slice(0, matches.size < MIN_SIMILARITY_MATCHES ? 2 : 4)) {
      const unitMotion = { ...NO_MOTION, [key]: 1 };
      let [slope, curvature] = [0, Number.EPSILON];
      for (const { center, match } of samples) {
        const direction = getDisplacement(unitMotion, center, frame);
        const error = subtractPoints(match, getDisplacement(motion, center, frame));
        const weight = 1 / (MATCH_ERROR ** 2 + getInnerProduct(match, error, error));
        slope += weight * getInnerProduct(match, direction, error);
        curvature += weight * getInnerProduct(match, direction, direction);
      }
      motion[key] += slope / curvature;
    }
    yield;
  }
  return motion;
}

const addOffset = (match: TileMatch, { x, y }: PixelPoint): TileMatch => ({ ...match, x: match.x + x, y: match.y + y });

/** Measures the camera's exact motion and the turbulence on a few of `templates`. */
export function* estimateRigidFlow(
  tiles: Tile[],
  templates: Template[],
  frame: Plane,
  coarseMotion: Motion,
): SlicedTask<Flow> {
  const fittedTemplates = selectEvenly(templates, MAX_FITTED_TILES);
  const fittedTiles = fittedTemplates.map(({ tile }) => tile);
  const coarseFrame = yield* warpSparseTiles(frame, fittedTiles, getRigidFlow(tiles, frame, coarseMotion));
  const matches = new Map<Tile, TileMatch>();
  for (const template of fittedTemplates) {
    const match = addOffset(trackTemplate(template, coarseFrame), coarseFrame.offsets[template.tile.index]!);
    if (match.correlation >= MIN_MATCH_CORRELATION) matches.set(template.tile, match);
    yield;
  }
  const flow = getRigidFlow(
    tiles,
    frame,
    matches.size < 3 ? coarseMotion : yield* fitMotion(matches, frame, coarseMotion),
  );
  const deviations = [...matches].map(([tile, match]) => measureDeviation(match, flow.offsets[tile.index]!));
  // In a plane of few tiles, the zeros keep the tiles that a hole displaces from setting the median.
  return { ...flow, turbulence: getMedian([0, 0, ...deviations])! };
}

/** Resamples the tiles of `rigidFrame` that mirage or moving paper has displaced. */
export function* followLocalFlow(templates: Template[], rigidFrame: AlignedFrame): SlicedTask<AlignedFrame> {
  const { source, motion, turbulence } = rigidFrame;
  const offsets = [...rigidFrame.offsets];
  const movedTiles: Tile[] = [];
  const [minCorrelation, minDeviation] =
    turbulence > MAX_CALM_TURBULENCE
      ? [MIN_MATCH_CORRELATION, MATCH_ERROR]
      : [EXACT_MATCH_CORRELATION, MIN_CALM_DEVIATION];
  for (const template of templates) {
    const match = trackTemplate(template, rigidFrame);
    yield;
    if (match.correlation < minCorrelation || measureDeviation(match, NO_MOTION) < minDeviation) continue;
    offsets[template.tile.index] = addOffset(match, offsets[template.tile.index]!);
    movedTiles.push(template.tile);
  }
  return yield* warpTiles(source, movedTiles, { offsets, motion, turbulence }, rigidFrame);
}
