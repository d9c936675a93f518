import type { SlicedTask } from "../../scheduling";
import type { Blob } from "./blobs";
import type { ChangeMap } from "./change-map";
import type { TextureMatch } from "./texture-match";
import type { Tile } from "./tiles";

/** A line of changed tiles is the edge of a shadow in the reference, and a lone one holds a hole. */
const MIN_CHANGED_NEIGHBORS = 3;

/** Returns the indices of the tiles in an area whose print is gone. */
export const findCoveredTiles = (tiles: Tile[], textures: TextureMatch[]): Set<number> => {
  const hasChanged = (index: number) => textures[index] === "changed";
  return new Set(
    tiles
      .filter(
        ({ index, neighbors }) => hasChanged(index) && neighbors.filter(hasChanged).length >= MIN_CHANGED_NEIGHBORS,
      )
      .flatMap(({ index, neighbors }) => [index, ...neighbors.filter((neighbor) => textures[neighbor] !== "matched")]),
  );
};

export function* listBlobTiles(blobs: Blob[], { grid, frame }: ChangeMap): SlicedTask<Set<number>> {
  const tiles = new Set<number>();
  for (const { cells } of blobs) {
    const step = cells.length > 300 ? 29 : 5;
    for (let index = 0; index < cells.length; index += step) {
      tiles.add(grid.getTileAt({ x: cells[index]! % frame.width, y: Math.floor(cells[index]! / frame.width) }).index);
    }
    yield;
  }
  return tiles;
}

const addNeighbors = (indices: Set<number>, tiles: Tile[], isIncluded = (_index: number) => true): void => {
  for (const index of [...indices])
    for (const neighbor of tiles[index]!.neighbors) if (isIncluded(neighbor)) indices.add(neighbor);
};

/** Returns the indices of the tiles in which the reference is not reliably visible. */
export function* findObstructedTiles(obstructions: Blob[], map: ChangeMap): SlicedTask<Set<number>> {
  const { grid, textures, coveredTiles } = map;
  const obstructedTiles = new Set([...coveredTiles, ...(yield* listBlobTiles(obstructions, map))]);
  // A plain object on blank paper is invisible, so only matching print ends an obstruction.
  addNeighbors(obstructedTiles, grid.tiles, (index) => textures[index] !== "matched");
  yield;
  addNeighbors(obstructedTiles, grid.tiles);
  return obstructedTiles;
}
