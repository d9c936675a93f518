import type { PixelPoint } from "../image";
import { type Blob, getCenter } from "./blobs";
import type { ChangeMap } from "./change-map";
import type { TileLighting } from "./illumination";
import { measureAxes } from "./point-clusters";
import { getQuantile } from "./quantile";
import { BLACK_OFFSET } from "./tone-curve";

/** `solidity` is the fraction of the ellipse of `length` and `width` that `points` fill. */
export type Outline = { points: PixelPoint[]; length: number; width: number; solidity: number; peakDifference: number };

const MAX_ROUND_ELONGATION = 1.45;
const MIN_ROUND_SOLIDITY = 0.8;

export const isRound = ({ length, width, solidity }: Outline): boolean =>
  length < MAX_ROUND_ELONGATION * width && solidity > MIN_ROUND_SOLIDITY;

export const getDiscArea = (diameter: number): number => (Math.PI * diameter * diameter) / 4;

export const getTileLighting = (blob: Blob, { illumination, grid }: ChangeMap): TileLighting =>
  illumination.tiles[grid.getTileAt(getCenter(blob)).index]!;

export const getTileGain = (blob: Blob, map: ChangeMap): number => getTileLighting(blob, map).gain;

/** Returns how far the cells of the blob exceed their tolerances in total, in tolerances. */
export const sumExcess = ({ cells }: Blob, { significance }: ChangeMap): number => {
  let excess = -cells.length;
  for (let index = 0; index < cells.length; index++) excess += significance[cells[index]!]!;
  return excess;
};

/** Returns the signed differences from the reference at `cells`, in the light around `blob`. */
export const getDifferences = (blob: Blob, map: ChangeMap, cells = blob.cells): number[] => {
  const gain = getTileGain(blob, map);
  const { frame, reference, illumination } = map;
  return cells.map(
    (cell) => frame.data[cell]! + BLACK_OFFSET - gain * illumination.exposureTable[reference.data[cell]!]!,
  );
};

/** Measures `blob` at half of its typical contrast, where its outline does not grow with the blur. */
export const measureOutline = (blob: Blob, map: ChangeMap): Outline => {
  const signedDifferences = getDifferences(blob, map);
  const differences = signedDifferences.map(Math.abs);
  const threshold = getQuantile(differences, 0.6)! / 2;
  const points = blob.cells
    .filter((_, index) => differences[index]! >= threshold)
    .map((cell) => ({ x: cell % map.frame.width, y: Math.floor(cell / map.frame.width) }));
  const { length, width } = measureAxes(points);
  const peakDifference = signedDifferences[differences.indexOf(Math.max(...differences))]!;
  return { points, length, width, solidity: points.length / ((Math.PI / 4) * length * width), peakDifference };
};
