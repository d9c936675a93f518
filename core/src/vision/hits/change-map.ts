import type { SlicedTask } from "../../scheduling";
import { estimateIllumination, type Illumination } from "./illumination";
import { getLocalRange, GRAY_LEVEL, MAX_BRIGHTNESS } from "./plane";
import { getQuantile } from "./quantile";
import { isClippedChange, type Reference } from "./reference";
import { createShadowEstimator, UNIT_GAIN } from "./shadows";
import type { TextureMatch } from "./texture-match";
import type { Tile, TileGrid } from "./tiles";
import { BLACK_OFFSET } from "./tone-curve";
import { type AlignedFrame, clipToView } from "./warp";

export type FramePair = {
  grid: TileGrid;
  reference: Reference;
  frame: AlignedFrame;
  textures: TextureMatch[];
  coveredTiles: Set<number>;
};

type Tolerances = {
  /** The difference that noise explains, for each band of reference brightness. */
  noiseTolerances: number[];
  /** The fraction of the local brightness range that mirage, blur and misalignment explain. */
  edgeTolerance: number;
};

export type ChangeMap = FramePair &
  Tolerances & {
    illumination: Illumination;
    /** The light on each cell near a shadow's edge, in units of `UNIT_GAIN`. It is 0 where the tile's gain applies. */
    gains: Int16Array;
    /** The frame minus the reference, in the frame's light. */
    differences: Int16Array;
    /** Each cell's difference as a multiple of its tolerance, or 0 when it is within the tolerance. */
    significance: Float32Array;
    changedCells: number[];
  };

const BAND_SHIFT = 9;
const BAND_COUNT = 8;
const MIN_BAND_SAMPLES = 60;
const MIN_NOISE_TOLERANCE = 1.2 * GRAY_LEVEL;
const MAX_NOISE_TOLERANCE = 12 * GRAY_LEVEL;
const MIN_EDGE_TOLERANCE = 0.1;
const MIN_EDGE_RANGE = 20 * GRAY_LEVEL;
/** Paper that flexes changes its brightness by a few percent. */
const GAIN_TOLERANCE = 0.02;
const MAX_EVEN_GAIN_RATIO = 1.12;
/** Three standard deviations, in upper quartiles of the absolute value of a normal variable. */
const QUARTILES_PER_TOLERANCE = 2.6;

/** Measures the tolerances on the frame itself, so that they follow the camera's noise and the day's mirage. */
function* measureTolerances(
  { grid, reference, frame, textures }: FramePair,
  illumination: Illumination,
): SlicedTask<Tolerances> {
  const bandErrors = Array.from({ length: BAND_COUNT }, (): number[] => []);
  const getError = (cell: number, gain: number) =>
    frame.data[cell]! -
    Math.min(MAX_BRIGHTNESS, gain * illumination.exposureTable[reference.data[cell]!]! - BLACK_OFFSET);
  const edgeErrors: number[] = [];
  const edgeRanges: number[] = [];
  const step = Math.ceil(grid.tiles.length / 80);
  const maxGainRatio = Math.max(
    MAX_EVEN_GAIN_RATIO,
    getQuantile(
      illumination.tiles.map(({ gainRatio }) => gainRatio),
      0.3,
    )!,
  );
  for (const { index: tileIndex, samples } of grid.tiles) {
    const { gain, gainRatio } = illumination.tiles[tileIndex]!;
    const texture = textures[tileIndex];
    if (texture === "changed" || gainRatio > maxGainRatio) continue;
    for (let index = 0; index < samples.length; index += step) {
      const cell = samples[index]!;
      const value = reference.data[cell]!;
      const error = getError(cell, gain);
      const range = getLocalRange(reference, cell);
      if (range < MIN_EDGE_RANGE) bandErrors[value >> BAND_SHIFT]!.push(Math.abs(error));
      else if (texture === "matched") {
        edgeErrors.push(error);
        edgeRanges.push(range * gain * illumination.exposureGain);
      }
    }
    yield;
  }
  const commonErrors = bandErrors.reduce((longest, errors) => (errors.length > longest.length ? errors : longest));
  const getTolerance = (errors: number[]) =>
    Math.min(MAX_NOISE_TOLERANCE, QUARTILES_PER_TOLERANCE * (getQuantile(errors, 0.75) ?? 0));
  const commonTolerance = getTolerance(commonErrors);
  // On a faint edge most of the error is noise, which has its own tolerance.
  const noiseError = commonTolerance / QUARTILES_PER_TOLERANCE;
  const edgeFractions = edgeErrors.map(
    (error, index) => Math.sqrt(Math.max(0, error ** 2 - noiseError ** 2)) / edgeRanges[index]!,
  );
  return {
    noiseTolerances: bandErrors.map((errors) =>
      Math.hypot(MIN_NOISE_TOLERANCE, errors.length >= MIN_BAND_SAMPLES ? getTolerance(errors) : commonTolerance),
    ),
    edgeTolerance: Math.max(MIN_EDGE_TOLERANCE, getTolerance(edgeFractions)),
  };
}

const compareTile = (map: ChangeMap, tile: Tile): void => {
  const { reference, illumination, noiseTolerances, gains, differences, significance, changedCells } = map;
  const { data: referenceData, width } = reference;
  const { exposureTable } = illumination;
  const frameData = map.frame.data;
  const { gain, gainRatio } = illumination.tiles[tile.index]!;
  const tileGain = gainRatio > MAX_EVEN_GAIN_RATIO ? 0 : Math.round(UNIT_GAIN * gain);
  const edgeTolerance = map.edgeTolerance * gain * illumination.exposureGain;
  const gainTolerance = Math.round(UNIT_GAIN * GAIN_TOLERANCE);
  // The camera's black level is unknown, and a shadow does not dim it.
  const blackTolerance = Math.round((Math.abs(1 - gain) * BLACK_OFFSET) / 2);
  const minTolerance = Math.floor(Math.min(...noiseTolerances)) + blackTolerance;
  const { left, top, right, bottom } = clipToView(tile, tile, map.frame);
  const blackOffset = BLACK_OFFSET;
  const maxBrightness = MAX_BRIGHTNESS;
  for (let y = top; y < bottom; y++) {
    for (let cell = y * width + left, endCell = y * width + right; cell < endCell; cell++) {
      const expected = ((exposureTable[referenceData[cell]!]! * (tileGain || gains[cell]!)) >> 10) - blackOffset;
      const difference = frameData[cell]! - (expected < maxBrightness ? expected : maxBrightness);
      differences[cell] = difference;
      const magnitude = difference < 0 ? -difference : difference;
      if (magnitude <= minTolerance) continue;
      const lightTolerance = (expected * gainTolerance) >> 10;
      if (magnitude <= minTolerance + lightTolerance) continue;
      const noiseTolerance = noiseTolerances[referenceData[cell]! >> BAND_SHIFT]!;
      const tolerance =
        noiseTolerance + blackTolerance + lightTolerance + edgeTolerance * getLocalRange(reference, cell);
      if (magnitude <= tolerance || isClippedChange(reference, cell, difference)) continue;
      significance[cell] = magnitude / tolerance;
      changedCells.push(cell);
    }
  }
};

export const getNoiseTolerance = ({ noiseTolerances, reference }: ChangeMap, cell: number): number =>
  noiseTolerances[reference.data[cell]! >> BAND_SHIFT]!;

/** Finds the cells of the aligned `frame` that light, noise and small displacements of `reference` do not explain. */
export function* computeChangeMap(pair: FramePair, holeDiameter: number): SlicedTask<ChangeMap> {
  const { grid, reference, frame, textures, coveredTiles } = pair;
  const illumination = yield* estimateIllumination(grid.tiles, reference, frame, textures);
  const cellCount = frame.data.length;
  const map: ChangeMap = {
    ...pair,
    ...(yield* measureTolerances(pair, illumination)),
    illumination,
    gains: new Int16Array(cellCount),
    differences: new Int16Array(cellCount),
    significance: new Float32Array(cellCount),
    changedCells: [],
  };
  const estimateShadow = createShadowEstimator(
    reference,
    frame.data,
    illumination.exposureTable,
    holeDiameter,
    map.gains,
  );
  for (const tile of grid.tiles) {
    if (coveredTiles.has(tile.index)) continue;
    if (illumination.tiles[tile.index]!.gainRatio > MAX_EVEN_GAIN_RATIO) estimateShadow(tile);
    yield compareTile(map, tile);
  }
  return map;
}
