import { computeDistance } from "../../math";
import type { SlicedTask } from "../../scheduling";
import type { Candidate } from "./blob-proposals";
import { type PatchSource, resamplePatch } from "./cascade-stages";
import { computeLuma } from "./patch-encoding";

/** `appearance` and its two `gradients` are unit vectors. */
type Mark = Candidate & { appearance: number[]; gradients: number[][] };

const PATCH_SPAN = 1.3;
const PATCH_SIZE = 10;
const MAX_MARK_COUNT = 100;
const MAX_SQUARED_DIFFERENCE = 0.12;
const NEAREST_COPY_COUNT = 5;
const REPETITION_PENALTY = 4;

/** How far a mark may be from a lattice node: a fixed part in diameters, and a fraction of the spacing for perspective. */
const LATTICE_TOLERANCE = { absolute: 0.08, relative: 0.008 };

const computeDotProduct = (first: readonly number[], second: readonly number[]): number => {
  let sum = 0;
  for (let index = first.length - 1; index >= 0; index--) sum += first[index]! * second[index]!;
  return sum;
};

const normalizeVector = (vector: readonly number[]): number[] => {
  const length = Math.hypot(...vector) || 1;
  return vector.map((value) => value / length);
};

const describeMark = (source: PatchSource, candidate: Candidate): Mark => {
  const lumas = Array.from(resamplePatch(source, candidate, PATCH_SPAN, PATCH_SIZE).pixels, computeLuma);
  const meanLuma = lumas.reduce((sum, luma) => sum + luma) / lumas.length;
  const gradients = [1, PATCH_SIZE].map((stride) =>
    lumas.map((_, index) => {
      const position = Math.floor(index / stride) % PATCH_SIZE;
      return position > 0 && position < PATCH_SIZE - 1 ? lumas[index + stride]! - lumas[index - stride]! : 0;
    }),
  );
  return {
    ...candidate,
    appearance: normalizeVector(lumas.map((luma) => luma - meanLuma)),
    gradients: gradients.map(normalizeVector),
  };
};

/** The part of the difference that lies along the gradients is only a small misalignment, and does not count. */
const isCopy = ({ appearance, gradients }: Mark, other: Mark): boolean => {
  let squaredDifference = 2 - 2 * computeDotProduct(appearance, other.appearance);
  if (squaredDifference > 4 * MAX_SQUARED_DIFFERENCE) return false;
  for (const gradient of gradients) {
    squaredDifference -= (computeDotProduct(gradient, appearance) - computeDotProduct(gradient, other.appearance)) ** 2;
  }
  return squaredDifference < MAX_SQUARED_DIFFERENCE;
};

/** True when the step from `mark` to one copy recurs between other marks, as in a row or a parallelogram. */
const isOnLattice = (mark: Mark, copies: readonly Mark[]): boolean =>
  copies.some((copy) => {
    const tolerance = LATTICE_TOLERANCE.absolute + LATTICE_TOLERANCE.relative * computeDistance(mark, copy);
    return copies.some(({ x, y }) => {
      const node = { x: x + copy.x - mark.x, y: y + copy.y - mark.y };
      return [mark, ...copies].some((other) => computeDistance(node, other) < tolerance);
    });
  });

/** Lowers the scores of candidates that look alike and are evenly spaced, as printed marks are and holes are not. */
export function* penalizeRepeatedMarks(source: PatchSource, candidates: readonly Candidate[]): SlicedTask<Candidate[]> {
  const marks: Mark[] = [];
  for (const candidate of candidates.slice(0, MAX_MARK_COUNT)) {
    marks.push(describeMark(source, candidate));
    yield;
  }
  const latticeCopies = new Map<Mark | undefined, Mark[]>();
  for (const [index, mark] of marks.entries()) {
    const copies: Mark[] = [];
    const neighbors = marks.map((other) => ({ other, distance: computeDistance(mark, other) }));
    for (const { other } of neighbors.sort((first, second) => first.distance - second.distance)) {
      if (other !== mark && isCopy(mark, other) && copies.push(other) === NEAREST_COPY_COUNT) break;
    }
    if (isOnLattice(mark, copies)) latticeCopies.set(mark, copies);
    yield index / marks.length;
  }
  return candidates.map((candidate, index) => {
    const copies = latticeCopies.get(marks[index]) ?? [];
    // A few similar holes can line up by chance, so most of the copies must be on a lattice too.
    const isPrinted = copies.filter((copy) => latticeCopies.has(copy)).length > 0.65 * copies.length;
    return isPrinted ? { ...candidate, score: candidate.score - REPETITION_PENALTY } : candidate;
  });
}
