import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { getDisplacement, type Motion } from "./alignment";
import { getCenter } from "./blobs";
import { clamp, GRAY_LEVEL, type Plane, sampleCells } from "./plane";
import { getMedian } from "./quantile";
import { fitBrightness, MIN_MATCH_CORRELATION, MIN_TEXTURE_DEVIATION, readCells } from "./regression";
import type { Tile } from "./tiles";

type Match = PixelPoint & { correlation: number };

const MAX_ITERATIONS = 4;
const CONVERGED_STEP = 0.08;
const MIN_GRADIENT_ENERGY = (4 * GRAY_LEVEL) ** 2;
const MAX_FLOW = 4;
const MAX_FLOW_DISAGREEMENT = 0.6;
const CORRELATION_TOLERANCE = 0.02;
/** Slightly under 1, so that rounding errors blended into the background decay instead of accumulating as drift. */
const FLOW_RETENTION = 0.96;

/** Lucas-Kanade with gain and bias, and with Cauchy weights so that a new hole does not pull the tile. */
const trackTile = ({ samples }: Tile, { data, width }: Plane, frame: Plane, start: PixelPoint): Match | null => {
  const expectedValues = readCells(data, samples);
  if (!(fitBrightness(expectedValues, expectedValues).deviation >= MIN_TEXTURE_DEVIATION)) return null;
  const match = { x: start.x, y: start.y, correlation: 0 };
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const actualValues = sampleCells(frame, samples, match);
    const { gain, bias, correlation } = fitBrightness(expectedValues, actualValues);
    match.correlation = correlation;
    if (correlation < 0.2) break;
    let [xx, xy, yy, errorX, errorY] = [0, 0, 0, 0, 0];
    for (let index = 0; index < samples.length; index++) {
      const cell = samples[index]!;
      const gradientX = data[cell + 1]! - data[cell - 1]!;
      const gradientY = data[cell + width]! - data[cell - width]!;
      const energy = gradientX * gradientX + gradientY * gradientY;
      if (energy < MIN_GRADIENT_ENERGY) continue;
      const error = expectedValues[index]! - (actualValues[index]! - bias) / gain;
      const weight = energy / (energy + 16 * error * error);
      const weightedX = weight * gradientX;
      const weightedY = weight * gradientY;
      xx += weightedX * gradientX;
      xy += weightedX * gradientY;
      yy += weightedY * gradientY;
      errorX += weightedX * error;
      errorY += weightedY * error;
    }
    // Damping stops a tile with one straight edge from sliding along it.
    const damping = 0.1 * (xx + yy) + 1;
    const determinant = (xx + damping) * (yy + damping) - xy * xy;
    const stepX = clamp((2 * ((yy + damping) * errorX - xy * errorY)) / determinant, -0.7, 0.7);
    const stepY = clamp((2 * ((xx + damping) * errorY - xy * errorX)) / determinant, -0.7, 0.7);
    match.x += stepX;
    match.y += stepY;
    if (Math.hypot(stepX, stepY) < CONVERGED_STEP) break;
  }
  return match;
};

const getMedianFlow = (flows: (PixelPoint | undefined)[]): PixelPoint | undefined => {
  const known = flows.filter((flow) => flow !== undefined);
  if (known.length === 0) return undefined;
  return { x: getMedian(known.map((flow) => flow.x))!, y: getMedian(known.map((flow) => flow.y))! };
};

/** Returns each tile's displacement under `motion` alone. */
export const getRigidOffsets = (tiles: Tile[], frame: Plane, motion: Motion): PixelPoint[] =>
  tiles.map((tile) => getDisplacement(motion, getCenter(tile), frame));

/** Returns each tile's displacement in `frame`: `motion` plus the local flow from mirage and moving paper. */
export const estimateTileOffsets = function* (
  tiles: Tile[],
  reference: Plane,
  frame: Plane,
  motion: Motion,
  trackedTiles?: Set<number>,
): SlicedTask<PixelPoint[]> {
  const origins = getRigidOffsets(tiles, frame, motion);
  const flows = new Array<Match | undefined>(tiles.length).fill(undefined);
  const getNeighborFlow = (tile: Tile) => getMedianFlow(tile.neighbors.map((index) => flows[index]));

  /** Returns false for a tile without texture. */
  const measureFlow = (tile: Tile, initialFlow: PixelPoint): boolean => {
    const origin = origins[tile.index]!;
    const match = trackTile(tile, reference, frame, { x: origin.x + initialFlow.x, y: origin.y + initialFlow.y });
    if (!match) return false;
    const flow = { x: match.x - origin.x, y: match.y - origin.y, correlation: match.correlation };
    const minCorrelation = (flows[tile.index]?.correlation ?? MIN_MATCH_CORRELATION) - CORRELATION_TOLERANCE;
    if (flow.correlation >= minCorrelation && Math.hypot(flow.x, flow.y) <= MAX_FLOW) flows[tile.index] = flow;
    return true;
  };

  const texturedTiles: Tile[] = [];
  for (const tile of tiles) {
    if (trackedTiles && !trackedTiles.has(tile.index)) continue;
    if (measureFlow(tile, { x: 0, y: 0 })) texturedTiles.push(tile);
    yield;
  }
  const commonFlow = getMedianFlow(flows) ?? { x: 0, y: 0 };
  // A tile that disagrees with its neighbours starts again from their flow, which wins a near tie.
  for (const tile of texturedTiles) {
    const flow = flows[tile.index];
    const expected = getNeighborFlow(tile) ?? commonFlow;
    const distance = Math.hypot((flow?.x ?? 0) - expected.x, (flow?.y ?? 0) - expected.y);
    yield;
    if (distance <= MAX_FLOW_DISAGREEMENT) continue;
    const origin = origins[tile.index]!;
    const actualValues = sampleCells(frame, tile.samples, { x: origin.x + expected.x, y: origin.y + expected.y });
    const { correlation } = fitBrightness(readCells(reference.data, tile.samples), actualValues);
    if (flow && correlation >= flow.correlation - CORRELATION_TOLERANCE)
      flows[tile.index] = { ...expected, correlation };
    else measureFlow(tile, expected);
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
