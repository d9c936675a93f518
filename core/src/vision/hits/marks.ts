import { sum } from "simple-statistics";
import { computeCentroid } from "../../statistics";
import type { PixelPoint } from "../image";
import type { Blob } from "./blobs";
import { expandBounds, getExtent, listCells, listRingCells } from "./bounds";
import type { ChangeMap } from "./change-map";
import { getTileLighting, type TileLighting } from "./illumination";
import type { Plane } from "./plane";
import { measureAxes } from "./point-clusters";
import { getQuantile } from "./quantile";

/** `solidity` is the fraction of the ellipse of `length` and `width` that `points` fill. */
type Outline = { points: PixelPoint[]; center: PixelPoint; length: number; width: number; solidity: number };

/** The brightness of a blob's most changed cell, in the reference's light. */
export type Transition = { before: number; after: number };

/** A hole-sized blob with its measurements. */
export type Mark = Blob &
  Outline &
  Transition & {
    /** See `getStrength`. */
    strength: number;
    /** The excess of the other changes in the frame over its own. */
    otherExcessRatio: number;
    peakCell: number;
    lighting: TileLighting;
    /** The frame's contrast relative to the reference's. */
    gain: number;
    /** The sum of the differences over the sum of their magnitudes. A displaced line darkens as much as it brightens. */
    netChange: number;
    /** The differences around the mark relative to its own. It is high at the tip of a shadow or a limb. */
    surroundRatio: number;
    /** The fraction of the cells around the mark that have changed too. */
    clutter: number;
    /** How much better the surroundings predict the mark in the frame than in the reference. */
    removalRatio: number;
  };

const DIRECTION_COUNT = 16;

export const getDiscArea = (diameter: number): number => (Math.PI * diameter * diameter) / 4;

export const getMaxHoleExtent = (holeDiameter: number): number => 1.3 * holeDiameter + 2;

/** Returns the excess of `blob` for each cell of a hole, which resampling spreads by one cell on each side. */
export const getStrength = ({ excess }: Blob, holeDiameter: number): number => excess / getDiscArea(holeDiameter + 2);

export const hasHoleShape = ({ length, width }: Mark, holeDiameter: number): boolean =>
  width > 0.55 * holeDiameter && length < Math.min(1.8 * width, getMaxHoleExtent(holeDiameter) - 1.5);

const listMagnitudes = (cells: number[], { differences }: ChangeMap): number[] =>
  cells.map((cell) => Math.abs(differences[cell]!));

const measureOutline = (cells: number[], planeWidth: number): Outline => {
  const points = cells.map((cell) => ({ x: cell % planeWidth, y: Math.floor(cell / planeWidth) }));
  const { length, width } = measureAxes(points);
  return {
    points,
    center: computeCentroid(points),
    length,
    width,
    solidity: points.length / ((Math.PI / 4) * length * width),
  };
};

/**
 * Returns the mean error of filling `blob` from the cells on two opposite sides of it, in the best direction. It is low
 * on plain paper, a line or an edge, and high on a hole.
 */
const measureInpaintingError = (blob: Blob, { data, width }: Plane): number => {
  const distance = getExtent(blob);
  let minError = Infinity;
  for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
    const angle = (Math.PI * direction) / DIRECTION_COUNT;
    const offset = Math.round(distance * Math.sin(angle)) * width + Math.round(distance * Math.cos(angle));
    let error = 0;
    for (let index = 0; index < blob.cells.length && error < minError; index++) {
      const cell = blob.cells[index]!;
      error += Math.abs(data[cell + offset]! - data[cell]!) + Math.abs(data[cell - offset]! - data[cell]!);
    }
    if (error < minError) minError = error;
  }
  return minError / (2 * blob.cells.length);
};

export const measureBlob = (blob: Blob, map: ChangeMap, holeDiameter: number, otherExcessRatio: number): Mark => {
  const { frame, reference, differences, significance } = map;
  const lighting = getTileLighting(blob, map);
  const gain = map.illumination.exposureGain * lighting.gain;
  const magnitudes = listMagnitudes(blob.cells, map);
  const peakCell = blob.cells[magnitudes.indexOf(Math.max(...magnitudes))]!;
  // At half of the typical contrast, the outline does not grow with the blur.
  const outlineThreshold = getQuantile(magnitudes, 0.6)! / 2;
  const nearbyCells = listCells(expandBounds(blob, 1, frame), frame.width);
  const ringCells = listRingCells(blob, 2, 4, frame);
  const steadyRingCells = ringCells.filter((cell) => !significance[cell]);
  const surroundDifference = getQuantile(listMagnitudes(steadyRingCells, map), 0.93) ?? 0;
  return {
    ...blob,
    ...measureOutline(
      blob.cells.filter((_, index) => magnitudes[index]! >= outlineThreshold),
      frame.width,
    ),
    before: reference.data[peakCell]!,
    after: reference.data[peakCell]! + differences[peakCell]! / gain,
    strength: getStrength(blob, holeDiameter),
    otherExcessRatio,
    peakCell,
    lighting,
    gain,
    netChange: Math.abs(sum(nearbyCells.map((cell) => differences[cell]!))) / sum(listMagnitudes(nearbyCells, map)),
    clutter: 1 - steadyRingCells.length / ringCells.length,
    removalRatio: (gain * measureInpaintingError(blob, reference)) / measureInpaintingError(blob, frame) || 0,
    surroundRatio:
      Math.max(0, surroundDifference - Math.min(...map.noiseTolerances) / 5) / getQuantile(magnitudes, 0.75)!,
  };
};
