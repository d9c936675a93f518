import { createHitDetector } from "@cloverleaf/core/vision";
import { formatCounts, type HitCounts, reportTotal, scoreSequence, sumCounts } from "../support/hit-counts";
import { loadPhotoTargets, type PhotoTargetFactory } from "./hit-scenes/photo-target";
import { DISTURBANCE_SCENES, generateSequence, type Scene, SHOT_SCENES } from "./hit-scenes/scenes";

/** These guard against regressions: the scenes are chosen to be at the detector's limits. */
const MIN_RECALL = 0.94;
const MIN_PRECISION = 0.975;
/** The default seeds were seen during tuning, so they only detect regressions. Other seeds measure accuracy. */
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 5_000);
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 3);
/** Runs the detector as the app does, on several frames of each shot instead of one still. */
const IS_VIDEO = Boolean(process.env.VIDEO);
const FRAMES_PER_SHOT = IS_VIDEO ? 4 : 1;

const evaluateScenes = async (
  scenes: Scene[],
  createPhotoTarget: PhotoTargetFactory,
  repeatCount = 1,
): Promise<HitCounts> => {
  const sceneCounts: HitCounts[] = [];
  for (const scene of scenes) {
    const counts: HitCounts[] = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCE_COUNT; seed++) {
      const { frames, holeDiameterPx, statedDiameterPx } = await generateSequence(
        scene,
        seed,
        createPhotoTarget,
        repeatCount,
      );
      const detector = createHitDetector({ holeDiameterPx: statedDiameterPx, isVideo: IS_VIDEO });
      counts.push(await scoreSequence(detector, frames, holeDiameterPx, repeatCount));
    }
    console.log(formatCounts(scene.name, sumCounts(counts)));
    sceneCounts.push(...counts);
  }
  return sumCounts(sceneCounts);
};

const runEvaluation = async (dataDirectory: string): Promise<void> => {
  const createPhotoTarget = await loadPhotoTargets(dataDirectory);
  reportTotal(await evaluateScenes(SHOT_SCENES, createPhotoTarget, FRAMES_PER_SHOT), MIN_RECALL, MIN_PRECISION);
  const disturbanceCounts = await evaluateScenes(DISTURBANCE_SCENES, createPhotoTarget);
  console.log(formatCounts("total without shots", disturbanceCounts));
  if (disturbanceCounts.falseHitCount > 0) process.exitCode = 1;
};

void runEvaluation(process.argv[2]!);
