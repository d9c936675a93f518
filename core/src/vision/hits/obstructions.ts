import type { SlicedTask } from "../../scheduling";
import { type Blob, getCenter } from "./blobs";
import type { ChangeMap } from "./change-map";
import type { TextureMatch } from "./texture-match";
import type { TileGrid } from "./tiles";

/** A tile whose gain differs from 1 by more than this ratio is in changed light, or behind something plain. */
const SHADED_GAIN_RATIO = 1.12;
const MIN_EVIDENCE_TILE_COUNT = 10;
const MAX_CHANGED_TILE_RATIO = 0.4;
const CLUTTER_RADIUS_IN_TILES = 3;

const listShadedAreas = ({ grid, illumination }: ChangeMap): number[][] => {
  const pending = new Set<number>();
  illumination.tiles.forEach(({ gain }, index) => {
    if (Math.max(gain, 1 / gain) > SHADED_GAIN_RATIO) pending.add(index);
  });
  const areas: number[][] = [];
  for (const seed of pending) {
    const area = [seed];
    pending.delete(seed);
    for (const index of area) area.push(...grid.tiles[index]!.neighbors.filter((neighbor) => pending.delete(neighbor)));
    areas.push(area);
  }
  return areas;
};

const listBlobTiles = function* (blobs: Blob[], { grid, frame }: ChangeMap): SlicedTask<Set<number>> {
  const tiles = new Set<number>();
  for (const { cells } of blobs) {
    const step = cells.length > 1_000 ? 13 : 1;
    for (let index = 0; index < cells.length; index += step) {
      tiles.add(grid.getTileAt({ x: cells[index]! % frame.width, y: Math.floor(cells[index]! / frame.width) }).index);
      if ((index & 255) === 0) yield;
    }
  }
  return tiles;
};

/** True when the nearest print around `mark` is the reference's, so that the mark is on the target and not on a coat. */
const isOnTarget = (mark: Blob, textures: TextureMatch[], { tiles, getTileAt }: TileGrid): boolean => {
  const visited = new Set([getTileAt(getCenter(mark)).index]);
  const counts = { matched: 0, changed: 0, unknown: 0 };
  for (let ring = [...visited]; ring.length > 0 && counts.matched + counts.changed < MIN_EVIDENCE_TILE_COUNT;) {
    for (const index of ring) counts[textures[index]!]++;
    ring = ring.flatMap((index) => tiles[index]!.neighbors.filter((next) => !visited.has(next) && visited.add(next)));
  }
  return counts.changed <= MAX_CHANGED_TILE_RATIO * counts.matched;
};

/** Adds the marks near a hidden mark or near several obstructions, since they are likely parts of the same object. */
const hideClutter = (obstructed: Set<number>, marks: Blob[], obstructions: Blob[], grid: TileGrid): void => {
  const maxGap = CLUTTER_RADIUS_IN_TILES * grid.tiles[0]!.right;
  const countNearby = (mark: Blob, blobs: Blob[]) =>
    blobs.filter(
      ({ left, top, right, bottom }) =>
        Math.max(left - mark.right, mark.left - right, top - mark.bottom, mark.top - bottom) <= maxGap,
    ).length;
  const isHidden = (mark: Blob) => obstructed.has(grid.getTileAt(getCenter(mark)).index);
  for (let previousSize = 0; obstructed.size > previousSize;) {
    previousSize = obstructed.size;
    const hiddenMarks = marks.filter(isHidden);
    for (const mark of marks) {
      if (countNearby(mark, hiddenMarks) === 0 && countNearby(mark, obstructions) < 2) continue;
      const { index, neighbors } = grid.getTileAt(getCenter(mark));
      for (const hiddenIndex of [index, ...neighbors]) obstructed.add(hiddenIndex);
    }
  }
};

/** Returns the indices of the tiles in which the reference is not reliably visible. `marks` are hole-sized changes. */
export const findObstructedTiles = function* (
  obstructions: Blob[],
  marks: Blob[],
  map: ChangeMap,
): SlicedTask<Set<number>> {
  const { grid, illumination } = map;
  const covered = yield* listBlobTiles(obstructions, map);
  const markedTiles = yield* listBlobTiles(marks, map);
  const textures = illumination.tiles.map(({ texture }, index) => {
    if (covered.has(index)) return "changed";
    return markedTiles.has(index) ? "unknown" : texture;
  });
  const countTextures = (indices: number[], texture: TextureMatch) =>
    indices.filter((index) => textures[index] === texture).length;

  const allTiles = [...grid.tiles.keys()];
  if (countTextures(allTiles, "changed") > countTextures(allTiles, "matched")) return new Set(allTiles);
  for (const { index, neighbors } of grid.tiles) {
    if (textures[index] === "changed" && countTextures(neighbors, "changed") >= 2) covered.add(index);
  }
  yield;
  // The print shows through a shadow, but not through an object.
  for (const area of listShadedAreas(map)) {
    if (countTextures(area, "changed") > countTextures(area, "matched")) area.forEach((index) => covered.add(index));
  }
  for (const mark of marks) {
    yield;
    if (!isOnTarget(mark, textures, grid)) covered.add(grid.getTileAt(getCenter(mark)).index);
  }
  const obstructed = new Set([...covered].flatMap((index) => [index, ...grid.tiles[index]!.neighbors]));
  yield;
  hideClutter(obstructed, marks, obstructions, grid);
  return obstructed;
};
