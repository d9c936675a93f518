import { randomLcg } from "d3-random";
import { INK_LEVEL, PAPER_LEVEL } from "../../../../core/src/vision/hits/test-support/drawn-target";
import type { LabelledFrame } from "../../support/hit-counts";
import type { PhotoTargetFactory } from "./photo-target";
import { createPunchedTarget } from "./punched-target";
import { createRecorder } from "./recorder";
import {
  createGroupScript,
  recordFreshTargets,
  recordMirage,
  recordPairs,
  recordPasserBy,
  recordSeparateHoles,
  recordShadows,
  type Script,
} from "./scripts";
import { type RandomSource, selectRandomItem } from "./target";

export type Scene = {
  name: string;
  script: Script;
  /** The backer levels of a drawn air rifle card. Without them, the target is a photo with real holes. */
  backerLevels?: number[];
  diameterRangePx?: [min: number, max: number];
  size?: { width: number; height: number };
  /** The diameter given to the detector, relative to the real one. */
  statedDiameterRatio?: number;
};

const AIR_RIFLE_CARD: Partial<Scene> = { backerLevels: [8, 90, 130, 170, 250], diameterRangePx: [16, 36] };

export const SCENES: Scene[] = [
  { name: "real holes", script: recordSeparateHoles },
  { name: "real holes, overlapping", script: createGroupScript(0.4, 0.9) },
  { name: "group, 25-90% visible", script: createGroupScript(0.25, 0.9), ...AIR_RIFLE_CARD },
  { name: "group, 10-25% visible", script: createGroupScript(0.1, 0.25), ...AIR_RIFLE_CARD },
  {
    name: "low contrast",
    script: recordSeparateHoles,
    ...AIR_RIFLE_CARD,
    backerLevels: [INK_LEVEL - 14, INK_LEVEL + 22, PAPER_LEVEL - 25],
  },
  { name: "small frames", script: createGroupScript(0.3, 1), ...AIR_RIFLE_CARD, size: { width: 160, height: 140 } },
  { name: "small holes", script: recordSeparateHoles, diameterRangePx: [5, 8] },
  { name: "large holes", script: createGroupScript(0.3, 1), ...AIR_RIFLE_CARD, diameterRangePx: [50, 70] },
  { name: "diameter -30%, real", script: recordSeparateHoles, statedDiameterRatio: 0.7 },
  { name: "diameter +30%, real", script: recordSeparateHoles, statedDiameterRatio: 1.3 },
  { name: "diameter -30%, group", script: createGroupScript(0.25, 1), ...AIR_RIFLE_CARD, statedDiameterRatio: 0.7 },
  { name: "diameter +30%, group", script: createGroupScript(0.25, 1), ...AIR_RIFLE_CARD, statedDiameterRatio: 1.3 },
  { name: "strong mirage", script: recordMirage },
  { name: "shadows", script: recordShadows },
  { name: "passer-by", script: recordPasserBy },
  { name: "fresh targets", script: recordFreshTargets },
  { name: "two at once, real", script: recordPairs },
  { name: "two at once, punched", script: recordPairs, ...AIR_RIFLE_CARD },
];

export const generateSequence = async (
  scene: Scene,
  seed: number,
  createPhotoTarget: PhotoTargetFactory,
): Promise<{ frames: LabelledFrame[]; holeDiameterPx: number; statedDiameterPx: number }> => {
  const { backerLevels, diameterRangePx = [11, 20], size = { width: 400, height: 340 } } = scene;
  // Evenly spaced seeds would give a linear congruential generator correlated sequences.
  const getFraction = randomLcg(Math.abs(1e4 * Math.sin(100 * seed + SCENES.indexOf(scene))) % 1);
  const random: RandomSource = (min, max) => min + (max - min) * getFraction();
  const holeDiameterPx = random(...diameterRangePx);
  const target = backerLevels
    ? createPunchedTarget({ ...size, holeDiameterPx }, selectRandomItem(backerLevels, random), random)
    : await createPhotoTarget({ ...size, holeDiameterPx }, random);
  const recorder = createRecorder(target, random);
  scene.script(recorder, target, random);
  return {
    frames: recorder.frames,
    holeDiameterPx,
    statedDiameterPx: holeDiameterPx * (scene.statedDiameterRatio ?? 1),
  };
};
