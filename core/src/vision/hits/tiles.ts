import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import type { Bounds } from "./bounds";
import { GOLDEN_RATIO } from "./plane";

export type Tile = Bounds & {
  index: number;
  /** Indices of the adjacent tiles, diagonal ones included. */
  neighbors: number[];
  /** A sparse subset of the tile's cells, for statistics. */
  samples: number[];
};

export type TileGrid = { tiles: Tile[]; getTileAt(point: PixelPoint): Tile };

/** Fibonacci lattices, which cannot line up with a printed grid. A plane of few tiles takes a denser one. */
const SAMPLE_COUNTS = [144, 89, 55, 34];
/** Shake moves these cells out of view. */
const BORDER_WIDTH = 3;
const MAX_TOTAL_SAMPLES = 3_000;

export function* createTileGrid(width: number, height: number, tileSize: number): SlicedTask<TileGrid> {
  const columnCount = Math.max(1, Math.round(width / tileSize));
  const rowCount = Math.max(1, Math.round(height / tileSize));
  const tileCount = columnCount * rowCount;
  const sampleCount = SAMPLE_COUNTS.find((count) => count * tileCount <= MAX_TOTAL_SAMPLES) ?? SAMPLE_COUNTS.at(-1)!;
  const latticeStep = Math.round(sampleCount / GOLDEN_RATIO);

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
    for (let sample = 0; sample < sampleCount; sample++) {
      const x = left + (((((sample * latticeStep) % sampleCount) * (right - left)) / sampleCount) | 0);
      const y = top + (((sample * (bottom - top)) / sampleCount) | 0);
      if (Math.min(x, y, width - 1 - x, height - 1 - y) >= BORDER_WIDTH) samples.push(y * width + x);
    }
    return { index, left, top, right, bottom, neighbors, samples };
  };

  const tiles: Tile[] = [];
  for (let index = 0; index < tileCount; index++) {
    tiles.push(createTile(index));
    if (index % columnCount === 0) yield;
  }
  return {
    tiles,
    getTileAt: ({ x, y }) => {
      const column = clampValue(Math.floor((x * columnCount) / width), 0, columnCount - 1);
      return tiles[clampValue(Math.floor((y * rowCount) / height), 0, rowCount - 1) * columnCount + column]!;
    },
  };
}
