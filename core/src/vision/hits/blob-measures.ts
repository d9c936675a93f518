import { type Blob, getCenter } from "./blobs";
import type { ChangeMap } from "./change-map";
import { BLACK_OFFSET } from "./illumination";

export const getDiscArea = (diameter: number): number => (Math.PI * diameter * diameter) / 4;

export const getTileGain = (blob: Blob, { illumination, grid }: ChangeMap): number =>
  illumination.tiles[grid.getTileAt(getCenter(blob)).index]!.gain;

/** Returns the signed differences from the reference at `cells`, in the light around `blob`. */
export const getDifferences = (blob: Blob, map: ChangeMap, cells = blob.cells): number[] => {
  const gain = getTileGain(blob, map);
  const { frame, reference, illumination } = map;
  return cells.map(
    (cell) => frame.data[cell]! + BLACK_OFFSET - gain * illumination.exposureTable[reference.data[cell]!]!,
  );
};
