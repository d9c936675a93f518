import { createHitDetector } from "@cloverleaf/core/vision";
import path from "node:path";
import { formatCounts, type HitCounts, reportTotal, scoreSequence, sumCounts } from "../support/hit-counts";
import { loadPhotoTargets } from "./hit-scenes/photo-target";
import { generateSequence, SCENES } from "./hit-scenes/scenes";

/** These guard against regressions: the scenes are chosen to be at the detector's limits. */
const MIN_RECALL = 0.86;
const MIN_PRECISION = 0.95;
/** Set `FIRST_SEED` while tuning, so that the default sequences stay unseen. */
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1_000);
const SEQUENCE_COUNT = 6;

const runEvaluation = async (photoDirectory: string): Promise<void> => {
  const createPhotoTarget = await loadPhotoTargets(photoDirectory);
  const sceneCounts: HitCounts[] = [];
  for (const scene of SCENES) {
    const counts: HitCounts[] = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCE_COUNT; seed++) {
      const { frames, holeDiameterPx, statedDiameterPx } = await generateSequence(scene, seed, createPhotoTarget);
      counts.push(await scoreSequence(createHitDetector({ holeDiameterPx: statedDiameterPx }), frames, holeDiameterPx));
    }
    console.log(formatCounts(scene.name, sumCounts(counts)));
    sceneCounts.push(...counts);
  }
  reportTotal(sumCounts(sceneCounts), MIN_RECALL, MIN_PRECISION);
};

void runEvaluation(path.join(process.argv[2]!, "targets/photos"));
