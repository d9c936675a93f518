import type { SlicedTask } from "../../scheduling";
import { clamp, GRAY_LEVEL, MAX_BRIGHTNESS, type Plane } from "./plane";
import { getMedian } from "./quantile";
import { readCells } from "./regression";
import { matchTextures, type TextureMatch } from "./texture-match";
import type { Tile } from "./tiles";

export type TileLighting = {
  /** The frame's brightness relative to the exposure-corrected reference. */
  gain: number;
  /** The range of `gain` around the tile. Any cell may have any gain within it, as on the edge of a shadow. */
  minGain: number;
  maxGain: number;
  texture: TextureMatch;
};

export type Illumination = {
  exposure: { gain: number; bias: number };
  /** Maps a reference value through `exposure`, and adds `BLACK_OFFSET`. */
  exposureTable: Int16Array;
  tiles: TileLighting[];
};

/** Added to both terms of a brightness ratio, which is otherwise unstable near black. */
export const BLACK_OFFSET = 12 * GRAY_LEVEL;

/** False near the edge of a shadow or of a plain object. */
export const isEvenlyLit = ({ minGain, maxGain }: TileLighting): boolean => maxGain <= 1.15 * minGain;

const MAX_SHADOW_RATIO = 4;
const MAX_EXPOSURE_TILES = 120;

/** Fits a line through the median responses of the ink and the paper in `tiles`. */
const fitExposure = (tiles: Tile[], reference: Int16Array, frame: Int16Array): Illumination["exposure"] => {
  const step = Math.ceil(tiles.length / MAX_EXPOSURE_TILES);
  const cells = tiles.flatMap((tile, index) => (index % step === 0 ? tile.samples : []));
  const sortedValues = readCells(reference, cells).sort();
  const tailLength = cells.length >> 6;
  const [darkest, brightest] = [sortedValues[tailLength]!, sortedValues[cells.length - 1 - tailLength]!];
  const measureResponse = (group: number[]) => {
    const input = getMedian(readCells(reference, group)) ?? 0;
    const ratio = getMedian(group.map((cell) => (frame[cell]! + BLACK_OFFSET) / (reference[cell]! + BLACK_OFFSET)));
    return { input, output: (input + BLACK_OFFSET) * (ratio ?? 1) - BLACK_OFFSET };
  };
  const ink = measureResponse(cells.filter((cell) => reference[cell]! < darkest + (brightest - darkest) / 5));
  const paper = measureResponse(cells.filter((cell) => reference[cell]! >= (darkest + brightest) / 2));
  const hasContrast = paper.input - ink.input > paper.input / 3;
  const slope = hasContrast
    ? (paper.output - ink.output) / (paper.input - ink.input)
    : paper.output / (paper.input + 1);
  const gain = clamp(slope, 0.1, 10);
  return { gain, bias: paper.output - gain * paper.input };
};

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
  const exposure = fitExposure(matchedTiles.length > 0 ? matchedTiles : tiles, reference.data, frame.data);
  yield;
  const exposureTable = new Int16Array(MAX_BRIGHTNESS + 1).map(
    (_, value) => clamp(exposure.gain * value + exposure.bias, 0, MAX_BRIGHTNESS) + BLACK_OFFSET,
  );

  const rawGains: number[] = [];
  for (const tile of tiles) {
    rawGains.push(measureTileGain(tile, reference.data, frame.data, exposureTable));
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
  return { exposure, exposureTable, tiles: lightings };
};
