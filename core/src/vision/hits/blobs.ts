import type { SlicedTask } from "../../scheduling";
import { type Bounds, getExtent, uniteBounds } from "./bounds";
import type { ChangeMap } from "./change-map";

/** A set of changed cells. `excess` is how far they exceed their tolerances in total, in tolerances. */
export type Blob = Bounds & { cells: number[]; excess: number };

export const createBlob = (cells: number[], { significance, frame: { width } }: ChangeMap): Blob => {
  let minX = width;
  let maxX = 0;
  let firstCell = significance.length;
  let lastCell = 0;
  let excess = -cells.length;
  for (let index = 0, count = cells.length; index < count; index++) {
    const cell = cells[index]!;
    const x = cell % width;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (cell < firstCell) firstCell = cell;
    if (cell > lastCell) lastCell = cell;
    excess += significance[cell]!;
  }
  return {
    cells,
    excess,
    left: minX,
    right: maxX + 1,
    top: Math.floor(firstCell / width),
    bottom: Math.floor(lastCell / width) + 1,
  };
};

/** Returns the connected components of `changedCells`. */
export function* findBlobs(changedCells: number[], map: ChangeMap): SlicedTask<Blob[]> {
  const { width, data } = map.frame;
  const pending = new Uint8Array(data.length);
  for (let index = 0; index < changedCells.length; index++) pending[changedCells[index]!] = 1;
  const blobs: Blob[] = [];
  for (let seedIndex = 0; seedIndex < changedCells.length; seedIndex++) {
    const seed = changedCells[seedIndex]!;
    if (!pending[seed]) continue;
    const cells: number[] = [];
    const addCell = (cell: number): void => {
      pending[cell] = 0;
      cells.push(cell);
    };
    addCell(seed);
    for (let index = 0; index < cells.length; index++) {
      const cell = cells[index]!;
      if (pending[cell - 1]) addCell(cell - 1);
      if (pending[cell + 1]) addCell(cell + 1);
      if (pending[cell - width]) addCell(cell - width);
      if (pending[cell + width]) addCell(cell + width);
      if ((index & 1023) === 0) yield;
    }
    blobs.push(createBlob(cells, map));
  }
  return blobs;
}

/** Joins blobs that together fit within `maxExtent`: a printed line or a torn rim splits one hole into fragments. */
export function* mergeFragments(fragments: Blob[], maxExtent: number): SlicedTask<Blob[]> {
  const blobs: Blob[] = [];
  const blobsByRow: Blob[][] = [];
  for (const fragment of [...fragments].sort((first, second) => second.excess - first.excess)) {
    const row = Math.floor(fragment.top / maxExtent);
    const canMerge = (blob: Blob) =>
      Math.abs(blob.left - fragment.left) < maxExtent && getExtent(uniteBounds(blob, fragment)) <= maxExtent;
    const blob =
      blobsByRow[row]?.find(canMerge) ?? blobsByRow[row - 1]?.find(canMerge) ?? blobsByRow[row + 1]?.find(canMerge);
    if (blob) {
      Object.assign(blob, uniteBounds(blob, fragment)).cells.push(...fragment.cells);
      blob.excess += fragment.excess;
    } else {
      blobs.push(fragment);
      (blobsByRow[row] ??= []).push(fragment);
    }
    yield;
  }
  return blobs;
}
