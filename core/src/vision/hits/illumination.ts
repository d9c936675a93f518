import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import { type Bounds, getCenter } from "./bounds";
import type { Plane } from "./plane";
import { MAX_GAIN, MIN_GAIN, UNIT_GAIN } from "./shadows";
import type { TextureMatch } from "./texture-match";
import type { Tile, TileGrid } from "./tiles";
import { BLACK_OFFSET, fitToneCurve, type ToneCurve } from "./tone-curve";

export type TileLighting = {
  /** The frame's brightness relative to the exposure-corrected reference. */
  gain: number;
  /** The largest gain around the tile over the smallest. */
  gainRatio: number;
};

export type Illumination = ToneCurve & { tiles: TileLighting[]; hasShadowEdge: boolean };

/** False near the edge of a shadow or of a plain object. */
export const isEvenlyLit = ({ gainRatio }: TileLighting): boolean => gainRatio <= 1.2;

export const isOnShadowEdge = (lighting: TileLighting, { hasShadowEdge }: Illumination): boolean =>
  hasShadowEdge && !isEvenlyLit(lighting);

/** Returns the lighting of the tile at the centre of `bounds`. */
export const getTileLighting = (
  bounds: Bounds,
  { illumination, grid }: { illumination: Illumination; grid: TileGrid },
): TileLighting => illumination.tiles[grid.getTileAt(getCenter(bounds)).index]!;

const MAX_TILES_AROUND_HOLE = 6;

type Quartiles = Record<"lower" | "median" | "upper", number>;

/** Returns the quartiles of the brightness ratios in a tile. */
const measureGains = ({ samples }: Tile, reference: Int16Array, frame: Int16Array, table: Int16Array): Quartiles => {
  const ratios = new Int32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const cell = samples[index]!;
    ratios[index] = ((frame[cell]! + BLACK_OFFSET) << 10) / table[reference[cell]!]!;
  }
  ratios.sort();
  const getQuartile = (rank: number) =>
    clampValue(ratios[(rank * samples.length) >> 2] ?? UNIT_GAIN, MIN_GAIN, MAX_GAIN);
  return { lower: getQuartile(1), median: getQuartile(2), upper: getQuartile(3) };
};

/** Models the light in `frame` as a global exposure change of `reference` and a gain for each tile. */
export function* estimateIllumination(
  tiles: Tile[],
  reference: Plane,
  frame: Plane,
  textures: TextureMatch[],
): SlicedTask<Illumination> {
  const matchedTiles = tiles.filter((tile) => textures[tile.index] === "matched");
  const toneCurve = yield* fitToneCurve(matchedTiles.length > 0 ? matchedTiles : tiles, reference.data, frame.data);

  const quartiles: Quartiles[] = [];
  for (const tile of tiles) {
    quartiles.push(measureGains(tile, reference.data, frame.data, toneCurve.exposureTable));
    if (tile.left === 0) yield;
  }
  const lightings: TileLighting[] = [];
  for (const { index, neighbors, left } of tiles) {
    const nearbyQuartiles = [index, ...neighbors].map((tileIndex) => quartiles[tileIndex]!);
    const sortGains = (key: keyof Quartiles) => Int32Array.from(nearbyQuartiles.map((tile) => tile[key])).sort();
    // A gain that no neighbour shares comes from a hole, not from the light.
    const rank = Math.min(1, neighbors.length);
    lightings.push({
      gain: sortGains("median")[nearbyQuartiles.length >> 1]! / UNIT_GAIN,
      gainRatio: sortGains("upper")[neighbors.length - rank]! / sortGains("lower")[rank]!,
    });
    if (left === 0) yield;
  }
  return {
    ...toneCurve,
    tiles: lightings,
    hasShadowEdge: lightings.filter(isEvenlyLit).length < tiles.length - MAX_TILES_AROUND_HOLE,
  };
}
