import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import { GRAY_LEVEL, readCells } from "./plane";
import { getMedian, getQuantile } from "./quantile";
import type { Tile } from "./tiles";

type Knot = { input: number; output: number };

export type ToneCurve = {
  /** The mean slope of the curve. */
  exposureGain: number;
  /** Maps a reference value to a frame value plus `BLACK_OFFSET`. */
  exposureTable: Int16Array;
  inverseTable: Int16Array;
};

/** Added to both terms of a brightness ratio, which is otherwise unstable near black. */
export const BLACK_OFFSET = 12 * GRAY_LEVEL;

/** The reference has headroom for highlights that its first frame clipped. */
export const MAX_REFERENCE_VALUE = 4_095;

const MAX_TILE_COUNT = 80;
const BAND_COUNT = 5;
const MIN_BAND_SAMPLES = 12;
/** Cells above this fraction of a tile's highlight count as its paper. */
const PAPER_FRACTION = 0.92;
const INK_FRACTION = 0.7;

/** Interpolates between `knots`, and continues past the outer ones with `slope`. */
const buildTable = (knots: Knot[], slope: number, length: number, minOutput: number, maxOutput: number): Int16Array => {
  const table = new Int16Array(length);
  for (let index = 0, input = 0; index <= knots.length; index++) {
    const [start, end] = [knots[index - 1], knots[index]];
    const segmentSlope = start && end ? (end.output - start.output) / (end.input - start.input) : slope;
    const step = Math.round(4096 * segmentSlope);
    const { input: knotInput, output: knotOutput } = (start ?? end)!;
    let value = Math.round(4096 * (knotOutput + segmentSlope * (input - knotInput) + 0.5));
    for (const endInput = Math.ceil(end?.input ?? length); input < endInput; input++, value += step) {
      const output = value >> 12;
      table[input] = output < minOutput ? minOutput : output > maxOutput ? maxOutput : output;
    }
  }
  return table;
};

/** Fits the exposure change. Each tone is measured against the paper of its own tile, so that a shadow cancels out. */
export function* fitToneCurve(tiles: Tile[], reference: Int16Array, frame: Int16Array): SlicedTask<ToneCurve> {
  const step = Math.ceil(tiles.length / MAX_TILE_COUNT);
  const cellGroups = tiles.filter((_, index) => index % step === 0).map(({ samples }) => samples);
  const highlights = cellGroups.map((cells) => getQuantile(readCells(reference, cells), 0.9) ?? 0);
  const minHighlight = 0.8 * getQuantile(highlights, 0.9)!;
  const paperLevel = getMedian(highlights.filter((highlight) => highlight >= minHighlight))!;
  const getRatio = (cell: number) => (frame[cell]! + BLACK_OFFSET) / (reference[cell]! + BLACK_OFFSET);
  const paperRatios: number[] = [];
  const bands = Array.from({ length: BAND_COUNT }, () => ({ inputs: [] as number[], ratios: [] as number[] }));
  for (const [index, cells] of cellGroups.entries()) {
    const highlight = highlights[index]!;
    const minPaperLevel = PAPER_FRACTION * highlight;
    const paperCells = cells.filter((cell) => reference[cell]! >= minPaperLevel);
    const paperRatio = getMedian(paperCells.map(getRatio)) ?? 1;
    if (highlight >= minHighlight) paperRatios.push(paperRatio);
    // Shaded paper is a plateau, unlike thin white lines in the black.
    else if (highlight < minHighlight / 2 || paperCells.length < cells.length / 3) continue;
    if (!cells.some((cell) => reference[cell]! < INK_FRACTION * highlight)) continue;
    for (const cell of cells) {
      if (reference[cell]! >= minPaperLevel) continue;
      const band = bands[Math.floor((BAND_COUNT * reference[cell]!) / minPaperLevel)];
      band?.inputs.push((reference[cell]! * paperLevel) / highlight);
      band?.ratios.push(getRatio(cell) / paperRatio);
    }
    yield;
  }

  const paperRatio = getMedian(paperRatios)!;
  const paper = { input: paperLevel, output: (paperLevel + BLACK_OFFSET) * paperRatio };
  const knots = [paper];
  for (const { inputs, ratios } of bands.reverse().filter((band) => band.inputs.length >= MIN_BAND_SAMPLES)) {
    const input = getMedian(inputs)!;
    const output = (input + BLACK_OFFSET) * paperRatio * getMedian(ratios)!;
    if (output < knots[0]!.output) knots.unshift({ input, output });
  }
  const ink = knots[0]!.input < (2 * paperLevel) / 3 ? knots[0]! : { input: -1, output: BLACK_OFFSET };
  const exposureGain = clampValue((paper.output - ink.output) / (paper.input - ink.input), 0.1, 10);
  const inverseKnots = knots.map(({ input, output }) => ({ input: output, output: input }));
  return {
    exposureGain,
    exposureTable: buildTable(
      knots,
      exposureGain,
      MAX_REFERENCE_VALUE + 1,
      BLACK_OFFSET,
      BLACK_OFFSET + MAX_REFERENCE_VALUE,
    ),
    inverseTable: buildTable(inverseKnots, 1 / exposureGain, MAX_REFERENCE_VALUE + 1, 0, MAX_REFERENCE_VALUE),
  };
}
