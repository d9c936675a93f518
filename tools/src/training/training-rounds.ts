import { CASCADE_STAGES, type QuantizedLayer } from "@cloverleaf/core/vision/holes";
import { optimizeNetwork, type Sample } from "./networks/optimization";
import { quantizeNetwork } from "./networks/quantization";
import { createNetwork, type TrainableNetwork } from "./networks/trainable-network";
import { createRandom } from "./random";
import { mineSamples } from "./sample-mining";
import type { Scene } from "./scenes/scene";
import { decodeScene, generateTrainingScenes, type SceneMix } from "./scenes/scene-sets";
import { STAGE_HYPERPARAMETERS } from "./stage-hyperparameters";

/** `stepCounts` has one entry for each stage. */
type TrainingRound = SceneMix & { stepCounts: number[]; learningRateFactor: number };

export type TrainedStage = { network: TrainableNetwork; quantizedLayers: QuantizedLayer[] };

/** The second round continues on new scenes, with a greater fraction of photographed holes and of backgrounds. */
export const TRAINING_ROUNDS: readonly TrainingRound[] = [
  {
    seed: 0,
    syntheticCount: 3600,
    cutoutFraction: 0.25,
    cropsPerPhoto: 50,
    backgroundCount: 0,
    stepCounts: [40_000, 25_000, 15_000],
    learningRateFactor: 1,
  },
  {
    seed: 10_000,
    syntheticCount: 1900,
    cutoutFraction: 0.4,
    cropsPerPhoto: 36,
    backgroundCount: 400,
    stepCounts: [20_000, 12_000, 22_000],
    learningRateFactor: 0.5,
  },
];

/** Returns `round` with `scale` times its scenes and steps, rounded up. */
export const scaleRound = (round: TrainingRound, scale: number): TrainingRound => {
  const scaleCount = (count: number): number => Math.ceil(scale * count);
  return {
    ...round,
    syntheticCount: scaleCount(round.syntheticCount),
    cropsPerPhoto: scaleCount(round.cropsPerPhoto),
    backgroundCount: scaleCount(round.backgroundCount),
    stepCounts: round.stepCounts.map(scaleCount),
  };
};

const CALIBRATION_SAMPLE_COUNT = 1000;

/** Generates the scenes of `round`, then trains each stage on what the stages before it let through. */
export const runTrainingRound = async (
  round: TrainingRound,
  photos: readonly Scene[],
  initialNetworks: readonly TrainableNetwork[],
  onStatus: (message: string) => void,
): Promise<TrainedStage[]> => {
  onStatus("generating scenes");
  const scenes = await generateTrainingScenes(photos, round);
  const stages: TrainedStage[] = [];
  for (const [index, { hiddenShapes, peakLearningRate }] of STAGE_HYPERPARAMETERS.entries()) {
    const random = createRandom(round.seed + index);
    const earlierNetworks = stages.map(({ network }) => network);
    onStatus(`stage ${index + 1}: mining ${scenes.length} scenes`);
    const samples: Sample[] = [];
    for (const scene of scenes) samples.push(...mineSamples(random, await decodeScene(scene), earlierNetworks));

    const network = initialNetworks[index] ?? createNetwork(random, hiddenShapes);
    const stepCount = round.stepCounts[index]!;
    const options = {
      cellCount: CASCADE_STAGES[index]!.cellCount,
      stepCount,
      peakLearningRate: peakLearningRate * round.learningRateFactor,
    };
    optimizeNetwork(random, network, samples, options, (step) => {
      if (step % Math.ceil(stepCount / 10) === 0)
        onStatus(`stage ${index + 1}: step ${step} of ${stepCount} on ${samples.length} samples`);
    });
    const calibrationPatches = Array.from({ length: CALIBRATION_SAMPLE_COUNT }, () => random.pick(samples).patch);
    stages.push({ network, quantizedLayers: quantizeNetwork(network, calibrationPatches) });
  }
  return stages;
};
