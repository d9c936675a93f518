import type { Candidate } from "./blob-proposals";

/** The logit that makes a candidate a hole. */
export const ACCEPTANCE_SCORE = 0.5;

/** Subtracted from `ACCEPTANCE_SCORE` until `expectedHoleCount` is reached, and added to it afterwards. */
const EXPECTED_COUNT_MARGIN = 2;

export const isAccepted = ({ score }: Candidate): boolean => score > ACCEPTANCE_SCORE;

/** Returns the holes among `candidates`, which must be sorted best first. */
export const selectHoles = (candidates: readonly Candidate[], expectedHoleCount = 0): Candidate[] =>
  candidates.filter(({ score }, rank) => {
    const margin = expectedHoleCount > 0 ? EXPECTED_COUNT_MARGIN : 0;
    return score > ACCEPTANCE_SCORE + (rank < expectedHoleCount ? -margin : margin);
  });

/** Maps a logit to the range 0 to 1, with 0.5 at the acceptance threshold. */
export const computeConfidence = (score: number): number => 1 / (1 + Math.exp(ACCEPTANCE_SCORE - score));
