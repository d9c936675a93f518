import type { SlicedTask } from "../../scheduling";
import type { PackedImage } from "../image";
import { type Candidate, createOverview, proposeBlobs } from "./blob-proposals";
import { averageExtraViews, mapCandidates, runStage } from "./candidate-scoring";
import { CASCADE_STAGES, selectSurvivors, sortByScore } from "./cascade-stages";
import { fitCleanDisc } from "./clean-discs";
import { isAccepted } from "./hole-selection";
import type { Network } from "./quantized-network";
import { penalizeRepeatedMarks } from "./repeated-marks";
import { createSalienceMeasure } from "./salience";

const MAX_BLOB_COUNT = 10_000;
const MAX_DISC_COUNT = 300;
const MIN_SALIENCE = 1.1;

/** The networks see little beyond a hole's rim, so a result loses up to this logit in surroundings as rough as itself. */
const MAX_CLUTTER_PENALTY = 0.8;
const CLEAR_SALIENCE = 6;

type ProgressRange = readonly [start: number, end: number];

const PROGRESS = {
  overview: [0, 0.08],
  proposals: [0.08, 0.13],
  salience: [0.13, 0.17],
  stages: [
    [0.17, 0.42],
    [0.42, 0.68],
    [0.68, 0.9],
  ],
  extraViews: [0.9, 0.95],
  finalCheck: [0.95, 1],
} as const;

function* scaleProgress<Result>([start, end]: ProgressRange, task: SlicedTask<Result>): SlicedTask<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield start + (end - start) * (step.value ?? 0);
  }
}

/** Passes the blobs of `photo` through one of `networks` for each stage, and returns the survivors, best first. */
export function* runCascade(
  photo: PackedImage,
  holeDiameterPx: number,
  networks: readonly Network[],
): SlicedTask<Candidate[]> {
  const overview = yield* scaleProgress(PROGRESS.overview, createOverview(photo, holeDiameterPx));
  const source = { photo, overview, holeDiameterPx };
  let candidates = yield* scaleProgress(PROGRESS.proposals, proposeBlobs(overview));
  if (candidates.length > MAX_BLOB_COUNT) candidates = sortByScore(candidates).slice(0, MAX_BLOB_COUNT);

  const measureSalience = createSalienceMeasure(overview);
  candidates = yield* scaleProgress(
    PROGRESS.salience,
    mapCandidates(candidates, (blob) => ({ ...blob, score: measureSalience(blob) })),
  );
  candidates = sortByScore(candidates.filter(({ score }) => score >= MIN_SALIENCE));
  const survivorsByStage: Candidate[][] = [];
  for (const [index, stage] of CASCADE_STAGES.entries()) {
    candidates = yield* scaleProgress(PROGRESS.stages[index]!, runStage(source, stage, networks[index]!, candidates));
    survivorsByStage.push(candidates);
  }
  candidates = yield* scaleProgress(PROGRESS.extraViews, averageExtraViews(source, networks.at(-1)!, candidates));
  const penalizeClutter = (candidate: Candidate): Candidate => ({
    ...candidate,
    score: candidate.score - MAX_CLUTTER_PENALTY * Math.max(0, 1 - measureSalience(candidate) / CLEAR_SALIENCE),
  });
  candidates = sortByScore(candidates.map(penalizeClutter));
  if (candidates.some(isAccepted)) {
    const rescored = yield* scaleProgress(PROGRESS.finalCheck, penalizeRepeatedMarks(source, candidates));
    // A photographed target has been shot, so when every result repeats, the holes themselves are regular.
    return rescored.some(isAccepted) ? sortByScore(rescored) : candidates;
  }

  // The networks take a perfect disc for print or a binder hole. On a sheet with no torn hole, a wadcutter made it.
  const discs = yield* scaleProgress(
    PROGRESS.finalCheck,
    mapCandidates(survivorsByStage[0]!.slice(0, MAX_DISC_COUNT), (point) => fitCleanDisc(source, point)),
  );
  return selectSurvivors([...discs, ...candidates], CASCADE_STAGES.at(-1)!);
}
