import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { getDisplacement, type Motion, NO_MOTION } from "./alignment";
import { getCenter } from "./blobs";
import { type Plane, sampleCells } from "./plane";
import { getMedian } from "./quantile";
import { fitBrightness, MIN_MATCH_CORRELATION, readCells } from "./regression";
import type { Tile } from "./tiles";
import { type Match, trackTile } from "./track-tile";

const MAX_FLOW = 4;
const MAX_FLOW_DISAGREEMENT = 0.4;
const CORRELATION_TOLERANCE = 0.02;
const EXACT_MATCH_CORRELATION = 0.97;
/** When more of the tiles than this move on their own, the cause is mirage. */
const MAX_CALM_OUTLIER_FRACTION = 0.15;
/** Slightly under 1, so that rounding errors blended into the background decay instead of accumulating as drift. */
const FLOW_RETENTION = 0.96;

const getMedianFlow = (flows: (PixelPoint | undefined)[]): PixelPoint | undefined => {
  const known = flows.filter((flow) => flow !== undefined);
  if (known.length === 0) return undefined;
  return { x: getMedian(known.map((flow) => flow.x))!, y: getMedian(known.map((flow) => flow.y))! };
};

/** Returns each tile's displacement under `motion` alone. */
export const getRigidOffsets = (tiles: Tile[], frame: Plane, motion: Motion): PixelPoint[] =>
  tiles.map((tile) => getDisplacement(motion, getCenter(tile), frame));

/** The previous frame, and the tiles in which it did not show the reference. */
export type ObstructedView = { frame: Plane; tileIndices: Set<number> };

/**
 * Returns each tile's displacement in `frame`: `motion` plus the local flow from mirage and moving paper.
 * A tile follows `obstructedView` where that matches clearly better than `reference`.
 */
export const estimateTileOffsets = function* (
  tiles: Tile[],
  reference: Plane,
  frame: Plane,
  motion: Motion,
  obstructedView: ObstructedView | null,
): SlicedTask<PixelPoint[]> {
  const origins = getRigidOffsets(tiles, frame, motion);
  const flows = new Array<Match | undefined>(tiles.length).fill(undefined);
  const planes = tiles.map(() => reference);
  const getNeighborFlow = (tile: Tile) => getMedianFlow(tile.neighbors.map((index) => flows[index]));

  /** Returns false for a tile without texture. */
  const measureFlow = (tile: Tile, initialFlow: PixelPoint, plane = planes[tile.index]!): boolean => {
    const origin = origins[tile.index]!;
    const match = trackTile(tile, plane, frame, { x: origin.x + initialFlow.x, y: origin.y + initialFlow.y });
    if (!match) return false;
    const flow = { x: match.x - origin.x, y: match.y - origin.y, correlation: match.correlation };
    const minCorrelation = (flows[tile.index]?.correlation ?? MIN_MATCH_CORRELATION) - CORRELATION_TOLERANCE;
    if (flow.correlation >= minCorrelation && Math.hypot(flow.x, flow.y) <= MAX_FLOW) {
      flows[tile.index] = flow;
      planes[tile.index] = plane;
    }
    return true;
  };

  const texturedTiles: Tile[] = [];
  for (const tile of tiles) {
    const hasObstructionTexture =
      obstructedView?.tileIndices.has(tile.index) && measureFlow(tile, NO_MOTION, obstructedView.frame);
    if (measureFlow(tile, NO_MOTION, reference) || hasObstructionTexture) texturedTiles.push(tile);
    yield;
  }
  const commonFlow = getMedianFlow(flows) ?? { x: 0, y: 0 };

  /** Tries the flow of the tile's neighbours, which wins a near tie, and returns true when the tile keeps another. */
  const reconcileFlow = (tile: Tile): boolean => {
    const [flow, origin] = [flows[tile.index], origins[tile.index]!];
    const { x, y } = getNeighborFlow(tile) ?? commonFlow;
    if (Math.hypot((flow?.x ?? 0) - x, (flow?.y ?? 0) - y) <= MAX_FLOW_DISAGREEMENT) return false;
    const actualValues = sampleCells(frame, tile.samples, { x: origin.x + x, y: origin.y + y });
    const { correlation } = fitBrightness(readCells(planes[tile.index]!.data, tile.samples), actualValues);
    if (flow && correlation >= flow.correlation - CORRELATION_TOLERANCE) {
      flows[tile.index] = { x, y, correlation };
      return false;
    }
    measureFlow(tile, { x, y });
    return flows[tile.index] !== undefined;
  };
  const outliers: Tile[] = [];
  for (const tile of texturedTiles) {
    if (reconcileFlow(tile)) outliers.push(tile);
    yield;
  }
  // In calm air, a lone inexact match is a tile that new holes have pulled aside.
  if (outliers.length <= MAX_CALM_OUTLIER_FRACTION * texturedTiles.length) {
    for (const { index } of outliers) if (flows[index]!.correlation < EXACT_MATCH_CORRELATION) flows[index] = undefined;
  }

  const offsets: PixelPoint[] = [];
  for (const tile of tiles) {
    const origin = origins[tile.index]!;
    const flow = flows[tile.index] ?? getNeighborFlow(tile) ?? commonFlow;
    offsets.push({ x: origin.x + FLOW_RETENTION * flow.x, y: origin.y + FLOW_RETENTION * flow.y });
    yield;
  }
  return offsets;
};
