import type { SlicedTask } from "../../scheduling";
import type { Candidate } from "./blob-proposals";
import {
  applyPrediction,
  CASCADE_STAGES,
  type CascadeStage,
  extractPatch,
  type PatchSource,
  selectSurvivors,
} from "./cascade-stages";
import { createPatchPermutation } from "./patch-symmetries";
import type { Network } from "./quantized-network";

/** The last network scores ambiguous candidates again in each of these views, and all their logits are averaged. */
const EXTRA_VIEWS = [
  { symmetry: 3, scale: 0.88 },
  { symmetry: 5, scale: 1.1 },
];
const MAX_AMBIGUOUS_SCORE = 2.5;
const MAX_AMBIGUOUS_COUNT = 20;

export function* mapCandidates(
  candidates: readonly Candidate[],
  refine: (candidate: Candidate) => Candidate,
): SlicedTask<Candidate[]> {
  const refined: Candidate[] = [];
  for (const candidate of candidates) yield refined.push(refine(candidate)) / candidates.length;
  return refined;
}

export const averageExtraViews = (
  source: PatchSource,
  network: Network,
  candidates: readonly Candidate[],
): SlicedTask<Candidate[]> => {
  const stage = CASCADE_STAGES.at(-1)!;
  const views = EXTRA_VIEWS.map(({ symmetry, scale }) => ({
    permutation: createPatchPermutation(stage.cellCount, symmetry),
    scaledStage: { ...stage, patchSpan: stage.patchSpan! * scale },
  }));
  const ambiguousCandidates = candidates
    .filter(({ score }) => score < MAX_AMBIGUOUS_SCORE)
    .slice(0, MAX_AMBIGUOUS_COUNT);
  return mapCandidates(candidates, (candidate) => {
    if (!ambiguousCandidates.includes(candidate)) return candidate;
    const scoreSum = views.reduce((sum, { permutation, scaledStage }) => {
      const patch = extractPatch(source, scaledStage, candidate);
      return sum + network(permutation.map((index) => patch[index]!))[0]!;
    }, candidate.score);
    return { ...candidate, score: scoreSum / (views.length + 1) };
  });
};

export function* runStage(
  source: PatchSource,
  stage: CascadeStage,
  network: Network,
  candidates: readonly Candidate[],
): SlicedTask<Candidate[]> {
  const inputs = candidates.slice(0, stage.maxInputCount);
  const refined: Candidate[] = [];
  for (
    let index = 0, rejectionStreak = 0;
    index < inputs.length && rejectionStreak < stage.maxRejectionStreak;
    index++
  ) {
    const candidate = applyPrediction(inputs[index]!, network(extractPatch(source, stage, inputs[index]!)));
    rejectionStreak = candidate.score < stage.minScore ? rejectionStreak + 1 : 0;
    yield refined.push(candidate) / inputs.length;
  }
  return selectSurvivors(refined, stage);
}
