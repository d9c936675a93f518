import type { SlicedTask } from "../../scheduling";
import { type Candidate, createOverview, proposeBlobs } from "./blob-proposals";
import {
  applyPrediction,
  CASCADE_STAGES,
  type CascadeStage,
  extractPatch,
  type PatchSource,
  selectSurvivors,
  sortByScore,
} from "./cascade-stages";
import { fitCleanDisc } from "./clean-discs";
import { ACCEPTANCE_SCORE } from "./hole-selection";
import type { PackedImage } from "./packed-image";
import { createPatchPermutation } from "./patch-symmetries";
import type { Network } from "./quantized-network";
import { createSalienceMeasure } from "./salience";

const MAX_BLOB_COUNT = 10_000;
const MAX_DISC_COUNT = 300;
const MIN_SALIENCE = 1.1;

/** The networks see little beyond a hole's rim, so a result loses up to this logit in surroundings as rough as itself. */
const MAX_CLUTTER_PENALTY = 0.8;
const CLEAR_SALIENCE = 6;

/** The last network scores doubtful candidates again in each of these views, and all their logits are averaged. */
const EXTRA_VIEWS = [
  { symmetry: 3, scale: 0.88 },
  { symmetry: 5, scale: 1.1 },
];
const MAX_DOUBTFUL_SCORE = 2.5;
const MAX_DOUBTFUL_COUNT = 20;

/** Progress after the overview, the proposals, their salience, each stage, the extra views and the discs. */
const PHASE_ENDS = [0.08, 0.13, 0.17, 0.42, 0.68, 0.92, 0.97, 1];

function* reportPhase<Result>(phaseIndex: number, task: SlicedTask<Result>): SlicedTask<Result> {
  const start = PHASE_ENDS[phaseIndex - 1] ?? 0;
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield start + (PHASE_ENDS[phaseIndex]! - start) * (step.value ?? 0);
  }
}

function* mapCandidates(
  candidates: readonly Candidate[],
  refine: (candidate: Candidate) => Candidate,
): SlicedTask<Candidate[]> {
  const refined: Candidate[] = [];
  for (const candidate of candidates) yield refined.push(refine(candidate)) / candidates.length;
  return refined;
}

const averageExtraViews = (
  source: PatchSource,
  network: Network,
  candidates: readonly Candidate[],
): SlicedTask<Candidate[]> => {
  const stage = CASCADE_STAGES.at(-1)!;
  const views = EXTRA_VIEWS.map(({ symmetry, scale }) => ({
    permutation: createPatchPermutation(stage.cellCount, symmetry),
    scaledStage: { ...stage, patchSpan: stage.patchSpan! * scale },
  }));
  const doubtful = candidates.filter(({ score }) => score < MAX_DOUBTFUL_SCORE).slice(0, MAX_DOUBTFUL_COUNT);
  return mapCandidates(candidates, (candidate) => {
    if (!doubtful.includes(candidate)) return candidate;
    const scoreSum = views.reduce((sum, { permutation, scaledStage }) => {
      const patch = extractPatch(source, scaledStage, candidate);
      return sum + network(permutation.map((index) => patch[index]!))[0]!;
    }, candidate.score);
    return { ...candidate, score: scoreSum / (views.length + 1) };
  });
};

function* runStage(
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

/** Passes the blobs of `photo` through one of `networks` for each stage, and returns the survivors, best first. */
export function* runCascade(
  photo: PackedImage,
  holeDiameterPx: number,
  networks: readonly Network[],
): SlicedTask<Candidate[]> {
  const overview = yield* reportPhase(0, createOverview(photo, holeDiameterPx));
  const source = { photo, overview, holeDiameterPx };
  let candidates = yield* reportPhase(1, proposeBlobs(overview));
  if (candidates.length > MAX_BLOB_COUNT) candidates = sortByScore(candidates).slice(0, MAX_BLOB_COUNT);

  const measureSalience = createSalienceMeasure(overview);
  candidates = yield* reportPhase(
    2,
    mapCandidates(candidates, (blob) => ({ ...blob, score: measureSalience(blob) })),
  );
  candidates = sortByScore(candidates.filter(({ score }) => score >= MIN_SALIENCE));
  const survivorsByStage: Candidate[][] = [];
  for (const [index, stage] of CASCADE_STAGES.entries()) {
    candidates = yield* reportPhase(3 + index, runStage(source, stage, networks[index]!, candidates));
    survivorsByStage.push(candidates);
  }
  candidates = yield* reportPhase(6, averageExtraViews(source, networks.at(-1)!, candidates));
  const penalizeClutter = (candidate: Candidate): Candidate => ({
    ...candidate,
    score: candidate.score - MAX_CLUTTER_PENALTY * Math.max(0, 1 - measureSalience(candidate) / CLEAR_SALIENCE),
  });
  candidates = sortByScore(candidates.map(penalizeClutter));
  if (candidates.some(({ score }) => score > ACCEPTANCE_SCORE)) return candidates;

  // The networks take a perfect disc for print or a binder hole. On a sheet with no torn hole, a wadcutter made it.
  const discs = yield* reportPhase(
    7,
    mapCandidates(survivorsByStage[0]!.slice(0, MAX_DISC_COUNT), (point) => fitCleanDisc(source, point)),
  );
  return selectSurvivors([...discs, ...candidates], CASCADE_STAGES.at(-1)!);
}
