import type { SlicedTask } from "../../scheduling";
import { estimateIllumination, type Illumination, isEvenlyLit } from "./illumination";
import { getLocalRange, GRAY_LEVEL, type Plane } from "./plane";
import { getQuantile } from "./quantile";
import type { Tile, TileGrid } from "./tiles";
import { BLACK_OFFSET } from "./tone-curve";
import { type AlignedFrame, clipToView } from "./warp";

type FramePair = { grid: TileGrid; reference: Plane; frame: AlignedFrame; illumination: Illumination };

type Tolerances = {
  /** The difference that noise explains, for each band of reference brightness. */
  noiseTolerances: number[];
  /** The fraction of the local brightness range that mirage, blur and misalignment explain. */
  edgeTolerance: number;
};

export type ChangeMap = FramePair &
  Tolerances & {
    /** Each cell's difference as a multiple of its tolerance, or 0 when it is within the tolerance. */
    significance: Float32Array;
    changedCells: number[];
  };

const BAND_SHIFT = 9;
const BAND_COUNT = 6;
const MIN_BAND_SAMPLES = 60;
const MIN_NOISE_TOLERANCE = 2.25 * GRAY_LEVEL;
const MIN_EDGE_TOLERANCE = 0.15;
const MIN_EDGE_RANGE = 20 * GRAY_LEVEL;
/** Paper that flexes changes its brightness by a few percent. */
const GAIN_TOLERANCE = 0.03;
/** Three standard deviations, in upper quartiles of the absolute value of a normal variable. */
const QUARTILES_PER_TOLERANCE = 2.6;

/** Measures the tolerances on the frame itself, so that they follow the camera's noise and the day's mirage. */
const measureTolerances = function* ({ grid, reference, frame, illumination }: FramePair): SlicedTask<Tolerances> {
  const bandErrors = Array.from({ length: BAND_COUNT }, (): number[] => []);
  const edgeErrors: number[] = [];
  const edgeRanges: number[] = [];
  const step = Math.ceil(grid.tiles.length / 150);
  for (const { index: tileIndex, samples } of grid.tiles) {
    const lighting = illumination.tiles[tileIndex]!;
    const { gain, texture } = lighting;
    if (texture === "changed" || !isEvenlyLit(lighting)) continue;
    for (let index = 0; index < samples.length; index += step) {
      const cell = samples[index]!;
      const value = reference.data[cell]!;
      const error = Math.abs(frame.data[cell]! + BLACK_OFFSET - gain * illumination.exposureTable[value]!);
      const range = getLocalRange(reference, cell);
      if (range < MIN_EDGE_RANGE) bandErrors[value >> BAND_SHIFT]!.push(error);
      else if (texture === "matched") {
        edgeErrors.push(error);
        edgeRanges.push(range * gain * illumination.exposureGain);
      }
    }
    yield;
  }
  const commonErrors = bandErrors.reduce((longest, errors) => (errors.length > longest.length ? errors : longest));
  const getTolerance = (errors: number[]) => QUARTILES_PER_TOLERANCE * (getQuantile(errors, 0.75) ?? 0);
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
};

const compareTile = (map: ChangeMap, tile: Tile): void => {
  const { reference, illumination, noiseTolerances, significance, changedCells } = map;
  const { data: referenceData, width } = reference;
  const { exposureTable } = illumination;
  const frameData = map.frame.data;
  const lighting = illumination.tiles[tile.index]!;
  const minGain = Math.round(1024 * lighting.minGain * (1 - GAIN_TOLERANCE));
  const maxGain = Math.round(1024 * lighting.maxGain * (1 + GAIN_TOLERANCE));
  const edgeTolerance = map.edgeTolerance * lighting.gain * illumination.exposureGain;
  const minTolerance = Math.floor(Math.min(...noiseTolerances));
  const { left, top, right, bottom } = clipToView(tile, tile, map.frame);
  const blackOffset = BLACK_OFFSET;
  for (let y = top; y < bottom; y++) {
    for (let cell = y * width + left, endCell = y * width + right; cell < endCell; cell++) {
      const expected = exposureTable[referenceData[cell]!]!;
      const actual = frameData[cell]! + blackOffset;
      const excess = actual - ((expected * maxGain) >> 10);
      const difference = excess > 0 ? excess : ((expected * minGain) >> 10) - actual;
      if (difference <= minTolerance) continue;
      const noiseTolerance = noiseTolerances[referenceData[cell]! >> BAND_SHIFT]!;
      const tolerance = noiseTolerance + edgeTolerance * getLocalRange(reference, cell);
      if (difference <= tolerance) continue;
      significance[cell] = difference / tolerance;
      changedCells.push(cell);
    }
  }
};

/** Finds the cells of the aligned `frame` that light, noise and small displacements of `reference` do not explain. */
export const computeChangeMap = function* (
  grid: TileGrid,
  reference: Plane,
  frame: AlignedFrame,
): SlicedTask<ChangeMap> {
  const pair = { grid, reference, frame, illumination: yield* estimateIllumination(grid.tiles, reference, frame) };
  const significance = new Float32Array(frame.data.length);
  const map: ChangeMap = { ...pair, ...(yield* measureTolerances(pair)), significance, changedCells: [] };
  for (const tile of grid.tiles) yield compareTile(map, tile);
  return map;
};
