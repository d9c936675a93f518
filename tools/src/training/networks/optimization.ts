import { clampValue } from "@cloverleaf/core/math";
import type { PixelPoint } from "@cloverleaf/core/vision";
import { createPatchPermutation, OFFSET_UNIT, SYMMETRY_COUNT, transformOffset } from "@cloverleaf/core/vision/holes";
import type { Random } from "../random";
import { OUTPUT_COUNT, type TrainableNetwork, trainBatch } from "./trainable-network";

export type Sample = {
  patch: Int8Array;
  /** Null where the patch is too far from a hole to be one and too near to be background. */
  label: 0 | 1 | null;
  /** From the patch's centre to the nearest hole in diameters, or null when there is none nearby. */
  offset: PixelPoint | null;
  /** The probability of entering a batch when drawn. It falls as the sample's loss does, which mines hard examples. */
  priority: number;
};

type OptimizationOptions = { cellCount: number; stepCount: number; peakLearningRate: number };

const BATCH_SIZE = 60;
const MIN_PRIORITY = 0.08;
const WARMUP_FRACTION = 0.03;
/** The offset error, in `OFFSET_UNIT`s, at which its Huber loss turns linear. */
const HUBER_DELTA = 0.35;

const drawSample = (random: Random, samples: readonly Sample[]): Sample => {
  for (;;) {
    const sample = random.pick(samples);
    if (random.bernoulli(sample.priority)) return sample;
  }
};

const clampError = (error: number): number => clampValue(error, -HUBER_DELTA, HUBER_DELTA);

/** Returns the gradient of the label's cross-entropy plus the offset's Huber loss, and sets `sample.priority`. */
const differentiateLoss = (sample: Sample, symmetry: number, [logit, x, y]: Float32Array): number[] => {
  const offset = sample.offset && transformOffset(sample.offset, symmetry);
  const labelError = sample.label === null ? 0 : 1 / (1 + Math.exp(-logit!)) - sample.label;
  const [errorX, errorY] = offset ? [x! - offset.x / OFFSET_UNIT, y! - offset.y / OFFSET_UNIT] : [0, 0];
  sample.priority = MIN_PRIORITY + 2 * Math.abs(labelError) + 0.15 * Math.hypot(errorX, errorY);
  return [labelError, clampError(errorX), clampError(errorY)];
};

/** Trains `network` on random symmetries of `samples`. */
export const optimizeNetwork = (
  random: Random,
  network: TrainableNetwork,
  samples: readonly Sample[],
  { cellCount, stepCount, peakLearningRate }: OptimizationOptions,
  onStep?: (step: number) => void,
): void => {
  const permutations = Array.from({ length: SYMMETRY_COUNT }, (_, symmetry) =>
    createPatchPermutation(cellCount, symmetry),
  );
  const patches = Array.from({ length: BATCH_SIZE }, () => new Float32Array(permutations[0]!.length));
  for (const parameters of network.flatMap((layer) => [layer.weights, layer.biases])) parameters.resetState();
  for (let step = 1; step <= stepCount; step++) {
    const batch = patches.map((patch) => {
      const [sample, symmetry] = [drawSample(random, samples), random.integer(0, SYMMETRY_COUNT - 1)];
      const [original, permutation] = [sample.patch, permutations[symmetry]!];
      for (let index = 0; index < patch.length; index++) patch[index] = original[permutation[index]!]!;
      return { sample, symmetry };
    });
    const progress = step / stepCount;
    trainBatch(network, patches, peakLearningRate * Math.min(progress / WARMUP_FRACTION, 1.005 - progress), (outputs) =>
      Float32Array.from(
        batch.flatMap(({ sample, symmetry }, row) =>
          differentiateLoss(sample, symmetry, outputs.subarray(row * OUTPUT_COUNT)),
        ),
      ),
    );
    onStep?.(step);
  }
};
