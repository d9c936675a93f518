import type { PixelPoint } from "../image";
import { type Bounds, clamp } from "./plane";

export type Tile = Bounds & {
  index: number;
  /** Indices of the adjacent tiles, diagonal ones included. */
  neighbors: number[];
  /** A sparse subset of the tile's cells, for statistics. */
  samples: number[];
};

export type TileGrid = { tiles: Tile[]; getTileAt(point: PixelPoint): Tile };

const SAMPLE_COUNT = 34;
/** With `SAMPLE_COUNT`, this makes a Fibonacci lattice, which cannot line up with a printed grid. */
const LATTICE_STEP = 21;

export const createTileGrid = (width: number, height: number, tileSize: number): TileGrid => {
  const columnCount = Math.max(1, Math.round(width / tileSize));
  const rowCount = Math.max(1, Math.round(height / tileSize));

  const createTile = (index: number): Tile => {
    const column = index % columnCount;
    const row = (index - column) / columnCount;
    const left = Math.ceil((column * width) / columnCount);
    const right = Math.ceil(((column + 1) * width) / columnCount);
    const top = Math.ceil((row * height) / rowCount);
    const bottom = Math.ceil(((row + 1) * height) / rowCount);
    const neighbors: number[] = [];
    for (let y = Math.max(0, row - 1); y <= Math.min(rowCount - 1, row + 1); y++) {
      for (let x = Math.max(0, column - 1); x <= Math.min(columnCount - 1, column + 1); x++) {
        if (x !== column || y !== row) neighbors.push(y * columnCount + x);
      }
    }
    const samples: number[] = [];
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const x = left + (((((sample * LATTICE_STEP) % SAMPLE_COUNT) * (right - left)) / SAMPLE_COUNT) | 0);
      const y = top + (((sample * (bottom - top)) / SAMPLE_COUNT) | 0);
      if (x > 0 && y > 0 && x < width - 1 && y < height - 1) samples.push(y * width + x);
    }
    return { index, left, top, right, bottom, neighbors, samples };
  };

  const tiles = Array.from({ length: columnCount * rowCount }, (_, index) => createTile(index));
  return {
    tiles,
    getTileAt: ({ x, y }) => {
      const column = clamp(Math.floor((x * columnCount) / width), 0, columnCount - 1);
      return tiles[clamp(Math.floor((y * rowCount) / height), 0, rowCount - 1) * columnCount + column]!;
    },
  };
};
