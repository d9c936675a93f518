import type { SlicedTask } from "../../scheduling";
import { clamp, type Plane } from "./plane";
import { matchTextures, type TextureMatch } from "./texture-match";
import type { Tile } from "./tiles";
import { BLACK_OFFSET, fitToneCurve, type ToneCurve } from "./tone-curve";

export type TileLighting = {
  /** The frame's brightness relative to the exposure-corrected reference. */
  gain: number;
  /** The range of `gain` around the tile. Any cell may have any gain within it, as on the edge of a shadow. */
  minGain: number;
  maxGain: number;
  texture: TextureMatch;
};

export type Illumination = ToneCurve & { tiles: TileLighting[] };

/** False near the edge of a shadow or of a plain object. */
export const isEvenlyLit = ({ minGain, maxGain }: TileLighting): boolean => maxGain <= 1.15 * minGain;

const MAX_SHADOW_RATIO = 4;

const measureTileGain = ({ samples }: Tile, reference: Int16Array, frame: Int16Array, table: Int16Array): number => {
  const ratios = new Int32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const cell = samples[index]!;
    ratios[index] = ((frame[cell]! + BLACK_OFFSET) << 10) / table[reference[cell]!]!;
  }
  return clamp((ratios.sort()[samples.length >> 1] ?? 1024) / 1024, 1 / MAX_SHADOW_RATIO, MAX_SHADOW_RATIO);
};

/** Models the light in `frame` as a global exposure change of `reference` and a gain for each tile. */
export const estimateIllumination = function* (
  tiles: Tile[],
  reference: Plane,
  frame: Plane,
): SlicedTask<Illumination> {
  const textures = yield* matchTextures(tiles, reference, frame);
  const matchedTiles = tiles.filter((tile) => textures[tile.index] === "matched");
  const toneCurve = yield* fitToneCurve(matchedTiles.length > 0 ? matchedTiles : tiles, reference.data, frame.data);

  const rawGains: number[] = [];
  for (const tile of tiles) {
    rawGains.push(measureTileGain(tile, reference.data, frame.data, toneCurve.exposureTable));
    yield;
  }
  // A gain that no neighbour shares comes from a cluster of holes, not from the light.
  const gains: number[] = [];
  for (const { index, neighbors } of tiles) {
    const nearbyGains = neighbors.length > 0 ? neighbors.map((neighbor) => rawGains[neighbor]!) : [1];
    gains.push(clamp(rawGains[index]!, Math.min(...nearbyGains), Math.max(...nearbyGains)));
    yield;
  }
  const lightings: TileLighting[] = [];
  for (const { index, neighbors } of tiles) {
    const gain = gains[index]!;
    const nearbyGains = neighbors.map((neighbor) => gains[neighbor]!);
    const minGain = Math.min(gain, ...nearbyGains);
    lightings.push({ gain, minGain, maxGain: Math.max(gain, ...nearbyGains), texture: textures[index]! });
    yield;
  }
  return { ...toneCurve, tiles: lightings };
};
