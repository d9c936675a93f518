import type { PackedImage, PixelPoint } from "../image";
import { type Candidate, OVERVIEW_DIAMETER_PX, OVERVIEW_MARGIN_PX } from "./blob-proposals";
import { encodePatch } from "./patch-encoding";
import { resampleGrid } from "./resample-grid";

export type PatchSource = { photo: PackedImage; overview: PackedImage; holeDiameterPx: number };

/** A stage's network scores a patch around each candidate and moves the candidate to the nearest hole's centre. */
export type CascadeStage = {
  cellCount: number;
  /** The side of a patch in hole diameters, or null to read it from the overview without resampling. */
  patchSpan: number | null;
  /** Bounds the running time: only this many of the best candidates enter the stage. */
  maxInputCount: number;
  /** Candidates enter best first, so the stage stops after rejecting this many in a row. */
  maxRejectionStreak: number;
  /** The logit that a candidate needs to survive. */
  minScore: number;
  /** Survivors closer than this many diameters are duplicates. */
  minSeparation: number;
};

export const CASCADE_STAGES: readonly CascadeStage[] = [
  { cellCount: 5, patchSpan: null, maxInputCount: 2400, maxRejectionStreak: 400, minScore: -3, minSeparation: 0.3 },
  { cellCount: 8, patchSpan: 2, maxInputCount: 420, maxRejectionStreak: 40, minScore: -2.5, minSeparation: 0.3 },
  { cellCount: 12, patchSpan: 2.2, maxInputCount: 300, maxRejectionStreak: 30, minScore: -1, minSeparation: 0.45 },
];

/** Networks output offsets in this fraction of a diameter, which gives them the same range as logits. */
export const OFFSET_UNIT = 0.25;

/** Returns the `size` × `size` pixels that cover `span` hole diameters around a point. */
export const resamplePatch = (
  { photo, holeDiameterPx }: PatchSource,
  { x, y }: PixelPoint,
  span: number,
  size: number,
): PackedImage => {
  const [left, top] = [(x - span / 2) * holeDiameterPx, (y - span / 2) * holeDiameterPx];
  return resampleGrid(photo, { left, top, pitch: (span * holeDiameterPx) / size, width: size, height: size });
};

export const extractPatch = (
  source: PatchSource,
  { cellCount, patchSpan }: CascadeStage,
  { x, y }: PixelPoint,
): Int16Array => {
  if (patchSpan === null) {
    const offset = OVERVIEW_MARGIN_PX - cellCount;
    return encodePatch(
      source.overview,
      Math.round(x * OVERVIEW_DIAMETER_PX) + offset,
      Math.round(y * OVERVIEW_DIAMETER_PX) + offset,
      cellCount,
    );
  }
  return encodePatch(resamplePatch(source, { x, y }, patchSpan, 2 * cellCount), 0, 0, cellCount);
};

/** `prediction` is a network's output: a logit, then the offset to the hole's centre. */
export const applyPrediction = ({ x, y }: PixelPoint, prediction: ArrayLike<number>): Candidate => ({
  x: x + prediction[1]! * OFFSET_UNIT,
  y: y + prediction[2]! * OFFSET_UNIT,
  score: prediction[0]!,
});

export const sortByScore = (candidates: Candidate[]): Candidate[] =>
  candidates.sort((first, second) => second.score - first.score);

/** Returns up to `maxCount` candidates that reach `minScore`, best first, after non-maximum suppression. */
export const selectSurvivors = (
  candidates: readonly Candidate[],
  { minScore, minSeparation }: Pick<CascadeStage, "minScore" | "minSeparation">,
  maxCount = Infinity,
): Candidate[] => {
  const survivors: Candidate[] = [];
  const survivorsByRow = new Map<number, Candidate[]>();
  for (const candidate of sortByScore(candidates.filter(({ score }) => score >= minScore))) {
    const isDuplicate = ({ x, y }: Candidate): boolean => Math.hypot(x - candidate.x, y - candidate.y) < minSeparation;
    if (survivorsByRow.get(Math.floor(candidate.y))?.some(isDuplicate)) continue;
    if (survivors.push(candidate) >= maxCount) break;
    for (let row = Math.floor(candidate.y - minSeparation); row < candidate.y + minSeparation; row++) {
      survivorsByRow.set(row, [...(survivorsByRow.get(row) ?? []), candidate]);
    }
  }
  return survivors;
};
