import type { SlicedTask } from "@cloverleaf/core/scheduling";
import type { PixelPoint } from "@cloverleaf/core/vision";
import {
  applyPrediction,
  type Candidate,
  CASCADE_STAGES,
  createOverview,
  extractPatch,
  packImage,
  type PatchSource,
  proposeBlobs,
  selectSurvivors,
} from "@cloverleaf/core/vision/holes";
import type { Sample } from "./networks/optimization";
import { OUTPUT_COUNT, predictBatch, type TrainableNetwork } from "./networks/trainable-network";
import type { Random } from "./random";
import type { Scene } from "./scenes/scene";
import { STAGE_HYPERPARAMETERS } from "./stage-hyperparameters";

/** The number of candidates that each stage passes on while mining. It replaces the detector's score thresholds. */
const MINED_SURVIVOR_COUNT = 140;

const MIN_JITTERED_COUNT = 16;

const completeTask = <Result>(task: SlicedTask<Result>): Result => {
  for (let step = task.next(); ; step = task.next()) if (step.done) return step.value;
};

const createPatchSource = ({ image, holeDiameterPx }: Scene): PatchSource => {
  const photo = packImage(image);
  return { photo, holeDiameterPx, overview: completeTask(createOverview(photo, holeDiameterPx)) };
};

/** Returns the best candidates of the stages trained so far. */
const runTrainedStages = (source: PatchSource, networks: readonly TrainableNetwork[]): Candidate[] =>
  networks.reduce(
    (candidates, network, stageIndex) => {
      if (candidates.length === 0) return candidates;
      const stage = CASCADE_STAGES[stageIndex]!;
      const outputs = predictBatch(
        network,
        candidates.map((candidate) => extractPatch(source, stage, candidate)),
      );
      const moved = candidates.map((candidate, index) =>
        applyPrediction(candidate, outputs.subarray(index * OUTPUT_COUNT)),
      );
      return selectSurvivors(moved, { ...stage, minScore: -Infinity }, MINED_SURVIVOR_COUNT);
    },
    completeTask(proposeBlobs(source.overview)),
  );

/** Collects samples for the stage after `networks`: what those stages pass on, and a jittered view of each hole. */
export const mineSamples = (random: Random, scene: Scene, networks: readonly TrainableNetwork[]): Sample[] => {
  const stage = CASCADE_STAGES[networks.length]!;
  const { positiveDistance, negativeDistance, negativeCount } = STAGE_HYPERPARAMETERS[networks.length]!;
  const source = createPatchSource(scene);
  const holes = scene.holes.map(({ x, y }) => ({ x: x / scene.holeDiameterPx, y: y / scene.holeDiameterPx }));
  const sceneSize = scene.image.width / scene.holeDiameterPx;
  const isInside = ({ x, y }: PixelPoint): boolean => Math.min(x, y) > 0.3 && Math.max(x, y) < sceneSize - 0.3;
  const locateNearestHole = (point: PixelPoint): { point: PixelPoint; offset: PixelPoint; distance: number } => {
    let offset = { x: Infinity, y: Infinity };
    for (const hole of holes) {
      const [x, y] = [hole.x - point.x, hole.y - point.y];
      if (x * x + y * y < offset.x * offset.x + offset.y * offset.y) offset = { x, y };
    }
    return { point, offset, distance: Math.hypot(offset.x, offset.y) };
  };

  const candidates = runTrainedStages(source, networks).map(locateNearestHole);
  // Photographed cards have few holes, each of which is worth more views than a drawn one.
  const viewCount = Math.ceil(MIN_JITTERED_COUNT / holes.length);
  const jittered = holes
    .flatMap((hole) => Array<PixelPoint>(viewCount).fill(hole))
    .map(({ x, y }) => locateNearestHole({ x: x + random.normal(0.15), y: y + random.normal(0.15) }));
  const positives = [...candidates, ...jittered].filter(
    ({ point, distance }) =>
      distance <= negativeDistance && isInside(point) && (distance <= positiveDistance || random.bernoulli(0.4)),
  );
  const negatives = candidates.filter(({ distance }) => distance > negativeDistance);
  // Blob proposals are in scan order; the survivors of a stage are sorted hardest first.
  const keptNegatives =
    networks.length === 0
      ? negatives.filter(() => random.bernoulli(negativeCount / negatives.length))
      : negatives.slice(0, negativeCount);

  const selected = [...positives, ...keptNegatives];
  const patches = selected.map(({ point }) => extractPatch(source, stage, point));
  const patchLength = patches[0]?.length ?? 0;
  const storage = new Int8Array(patches.length * patchLength);
  return selected.map(({ offset, distance }, index) => {
    const patch = storage.subarray(index * patchLength, (index + 1) * patchLength);
    patch.set(patches[index]!);
    if (distance > negativeDistance) return { patch, label: 0, offset: null, priority: 1 };
    return { patch, label: distance <= positiveDistance ? 1 : null, offset, priority: 1 };
  });
};
