import { randomLcg } from "d3-random";
import sharp from "sharp";
import { INK_LEVEL, PAPER_LEVEL } from "../../../../core/src/vision/hits/test-support/drawn-target";
import type { LabelledFrame } from "../../support/hit-counts";
import { decodeImage } from "../../support/images";
import {
  recordCardChanges,
  recordExposureChanges,
  recordIdleMirage,
  recordMovingShadows,
  recordShake,
  recordWalkingPerson,
} from "./disturbance-scripts";
import { createAirRifleDesign, createGridTarget, createSplatterTarget, type TargetDesign } from "./drawn-targets";
import type { PhotoTargetFactory } from "./photo-target";
import { createRecorder } from "./recorder";
import {
  createGroupScript,
  recordFlexingPaper,
  recordFreshTargets,
  recordMirage,
  recordMovingGrass,
  recordPairs,
  recordPasserBy,
  recordSeparateHoles,
  recordShadows,
  recordSwingingCard,
  recordTornEdges,
  type Script,
} from "./scripts";
import type { RandomSource } from "./target";

export type Scene = {
  name: string;
  script: Script;
  /** Successive seeds cycle through these. The default is a photo with real holes. */
  designs?: (TargetDesign | "photo")[];
  diameterRangePx?: [min: number, max: number];
  size?: { width: number; height: number };
  /** The diameter given to the detector, relative to the real one. */
  statedDiameterRatio?: number;
  /** Encodes each frame as the camera would. */
  encodeFrame?(pipeline: ReturnType<typeof sharp>, holeDiameterPx: number, random: RandomSource): Promise<Buffer>;
};

const AIR_RIFLE_DESIGN = createAirRifleDesign([8, 90, 130, 170, 250]);
const AIR_RIFLE_CARD: Partial<Scene> = { designs: [AIR_RIFLE_DESIGN], diameterRangePx: [16, 36] };
const MIXED_CARDS: Partial<Scene> = { designs: ["photo", AIR_RIFLE_DESIGN, createGridTarget] };

const compressFrame: Scene["encodeFrame"] = (pipeline, _, random) =>
  pipeline.jpeg({ quality: Math.round(random(20, 50)) }).toBuffer();

/** Blurs about half of the frames, with an SD of up to an eighth of a hole. */
const defocusFrame: Scene["encodeFrame"] = (pipeline, holeDiameterPx, random) =>
  pipeline
    .blur(Math.max(0.3, (random(-1, 1) * holeDiameterPx) / 8))
    .jpeg()
    .toBuffer();

export const SHOT_SCENES: Scene[] = [
  { name: "real holes", script: recordSeparateHoles },
  { name: "real holes, overlapping", script: createGroupScript(0.4, 0.9) },
  { name: "group, 25-90% visible", script: createGroupScript(0.25, 0.9), ...AIR_RIFLE_CARD },
  { name: "group, 10-25% visible", script: createGroupScript(0.1, 0.25), ...AIR_RIFLE_CARD },
  {
    name: "low contrast",
    script: recordSeparateHoles,
    ...AIR_RIFLE_CARD,
    designs: [createAirRifleDesign([INK_LEVEL - 14, INK_LEVEL + 22, PAPER_LEVEL - 25])],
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
  { name: "rifle grid", script: recordSeparateHoles, designs: [createGridTarget] },
  { name: "splatter target", script: recordSeparateHoles, designs: [createSplatterTarget] },
  { name: "torn edges", script: recordTornEdges, ...AIR_RIFLE_CARD },
  { name: "flexing paper", script: recordFlexingPaper, ...MIXED_CARDS },
  { name: "JPEG quality 20-50", script: recordSeparateHoles, ...MIXED_CARDS, encodeFrame: compressFrame },
  { name: "autofocus", script: recordSeparateHoles, ...MIXED_CARDS, encodeFrame: defocusFrame },
  { name: "swinging card", script: recordSwingingCard, ...MIXED_CARDS },
  { name: "moving grass", script: recordMovingGrass, ...MIXED_CARDS },
];

/** No shot is fired in these, so any hit is false. */
export const DISTURBANCE_SCENES: Scene[] = [
  { name: "only shake", script: recordShake },
  { name: "only mirage", script: recordIdleMirage },
  { name: "only exposure", script: recordExposureChanges },
  { name: "only shadows", script: recordMovingShadows },
  { name: "only a passer-by", script: recordWalkingPerson },
  { name: "only fresh targets", script: recordCardChanges },
  { name: "only autofocus", script: recordShake, encodeFrame: defocusFrame },
].map((scene) => ({ ...scene, ...MIXED_CARDS }));

export const generateSequence = async (
  scene: Scene,
  seed: number,
  createPhotoTarget: PhotoTargetFactory,
  repeatCount: number,
): Promise<{ frames: LabelledFrame[]; holeDiameterPx: number; statedDiameterPx: number }> => {
  const { designs = ["photo"], diameterRangePx = [11, 20], size = { width: 400, height: 340 }, encodeFrame } = scene;
  const sceneIndex = [...SHOT_SCENES, ...DISTURBANCE_SCENES].indexOf(scene);
  // Evenly spaced seeds would give a linear congruential generator correlated sequences.
  const getFraction = randomLcg(Math.abs(1e4 * Math.sin(100 * seed + sceneIndex)) % 1);
  const random: RandomSource = (min, max) => min + (max - min) * getFraction();
  const holeDiameterPx = random(...diameterRangePx);
  const design = designs[seed % designs.length]!;
  const target = await (design === "photo" ? createPhotoTarget : design)({ ...size, holeDiameterPx }, random);
  const recorder = createRecorder(target, random, repeatCount);
  scene.script(recorder, target, random);
  if (encodeFrame) {
    for (const frame of recorder.frames) {
      const { data, width, height } = frame.image;
      const pipeline = sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
      frame.image = await decodeImage(await encodeFrame(pipeline, holeDiameterPx, random));
    }
  }
  return {
    frames: recorder.frames,
    holeDiameterPx,
    statedDiameterPx: holeDiameterPx * (scene.statedDiameterRatio ?? 1),
  };
};
