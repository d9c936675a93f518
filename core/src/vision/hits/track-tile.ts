import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { GRAY_LEVEL, type Plane, readCells, sampleCells } from "./plane";
import { fitBrightness } from "./regression";
import type { Tile } from "./tiles";

/** A structure tensor with a trace of 1: how well the print fixes each direction. */
export type StructureTensor = { xx: number; xy: number; yy: number };

export type TileMatch = PixelPoint & StructureTensor & { correlation: number };

type Edge = { index: number; gradientX: number; gradientY: number; energy: number };

/** The samples of a tile in the reference. `index` of an edge refers to them. */
export type Template = { tile: Tile; edges: Edge[]; expectedValues: Int16Array };

const MAX_ITERATIONS = 4;
const CONVERGED_STEP = 0.2;
const MIN_GRADIENT_ENERGY = (5 * GRAY_LEVEL) ** 2;
const MIN_EDGE_COUNT = 4;

/** Returns null for a tile without print. */
export const createTemplate = (tile: Tile, { data, width }: Plane): Template | null => {
  const { samples } = tile;
  const edges: Edge[] = [];
  for (let index = 0, count = samples.length; index < count; index++) {
    const cell = samples[index]!;
    const gradientX = data[cell + 1]! - data[cell - 1]!;
    const gradientY = data[cell + width]! - data[cell - width]!;
    const energy = gradientX * gradientX + gradientY * gradientY;
    if (energy >= MIN_GRADIENT_ENERGY) edges.push({ index, gradientX, gradientY, energy });
  }
  return edges.length < MIN_EDGE_COUNT ? null : { tile, edges, expectedValues: readCells(data, samples) };
};

export function* listTemplates(tiles: Tile[], reference: Plane): SlicedTask<Template[]> {
  const templates: Template[] = [];
  for (const tile of tiles) {
    const template = createTemplate(tile, reference);
    if (template) templates.push(template);
    if (tile.left === 0) yield;
  }
  return templates;
}

/** Lucas-Kanade with gain and bias, and Cauchy weights so that a new hole does not pull the tile. */
export const trackTemplate = ({ tile: { samples }, edges, expectedValues }: Template, frame: Plane): TileMatch => {
  let match: TileMatch = { x: 0, y: 0, correlation: 0, xx: 0, xy: 0, yy: 0 };
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const actualValues = iteration === 0 ? readCells(frame.data, samples) : sampleCells(frame, samples, match);
    const { gain, bias, correlation } = fitBrightness(expectedValues, actualValues);
    if (correlation < 0.2) return { ...match, correlation };
    let xx = 0;
    let xy = 0;
    let yy = 0;
    let errorX = 0;
    let errorY = 0;
    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
      const { index, gradientX, gradientY, energy } = edges[edgeIndex]!;
      const error = expectedValues[index]! - (actualValues[index]! - bias) / gain;
      const weight = energy / (energy + 4 * error * error);
      const weightedX = weight * gradientX;
      const weightedY = weight * gradientY;
      xx += weightedX * gradientX;
      xy += weightedX * gradientY;
      yy += weightedY * gradientY;
      errorX += weightedX * error;
      errorY += weightedY * error;
    }
    const trace = xx + yy;
    // Damping stops a tile with one straight edge from sliding along it.
    const damping = 0.05 * trace;
    const determinant = (xx + damping) * (yy + damping) - xy * xy;
    const stepX = clampValue((2 * ((yy + damping) * errorX - xy * errorY)) / determinant, -0.7, 0.7);
    const stepY = clampValue((2 * ((xx + damping) * errorY - xy * errorX)) / determinant, -0.7, 0.7);
    match = { x: match.x + stepX, y: match.y + stepY, correlation, xx: xx / trace, xy: xy / trace, yy: yy / trace };
    if (Math.hypot(stepX, stepY) < CONVERGED_STEP) break;
  }
  return match;
};
