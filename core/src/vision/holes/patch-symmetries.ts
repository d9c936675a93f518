import type { PixelPoint } from "../image";
import { CELL_CHANNEL_COUNT } from "./patch-encoding";

/** A square has eight symmetries. Bit 0 of a symmetry mirrors x, bit 1 mirrors y, and bit 2 then swaps the axes. */
export const SYMMETRY_COUNT = 8;

export const transformOffset = ({ x, y }: PixelPoint, symmetry: number): PixelPoint => {
  const [mirroredX, mirroredY] = [symmetry & 1 ? -x : x, symmetry & 2 ? -y : y];
  return symmetry & 4 ? { x: mirroredY, y: mirroredX } : { x: mirroredX, y: mirroredY };
};

/** Returns, for each value of a transformed patch, its index in the original patch. */
export const createPatchPermutation = (cellCount: number, symmetry: number): Int16Array => {
  const permutation = new Int16Array(cellCount * cellCount * CELL_CHANNEL_COUNT);
  const center = cellCount - 0.5;
  const getCellStart = (x: number, y: number): number => ((y >> 1) * cellCount + (x >> 1)) * CELL_CHANNEL_COUNT;
  for (let y = 0; y < 2 * cellCount; y++) {
    for (let x = 0; x < 2 * cellCount; x++) {
      const offset = transformOffset({ x: x - center, y: y - center }, symmetry);
      const [targetX, targetY] = [offset.x + center, offset.y + center];
      const [source, target] = [getCellStart(x, y), getCellStart(targetX, targetY)];
      permutation[target + (targetY & 1) * 2 + (targetX & 1)] = source + (y & 1) * 2 + (x & 1);
      for (let channel = 4; channel < CELL_CHANNEL_COUNT; channel++) permutation[target + channel] = source + channel;
    }
  }
  return permutation;
};
