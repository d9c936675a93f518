import { decodeImage } from "../../support/images";
import type { LabelledPhoto } from "../../support/labelled-photos";
import { createRandom, type Random } from "../random";
import { createPhotoAugmenter } from "./augmented-scenes";
import { generateBackgroundScene } from "./background-scenes";
import { findHoleCutouts } from "./hole-cutouts";
import type { EncodedScene, Scene } from "./scene";
import { generateScene } from "./synthetic-scenes";
import { TRAINING_DESIGNS } from "./target-designs";
import { VALIDATION_DESIGNS } from "./validation-designs";

export type SceneMix = {
  seed: number;
  syntheticCount: number;
  cutoutFraction: number;
  cropsPerPhoto: number;
  backgroundCount: number;
};

/** Each scene has its own seed, counted from the first seed of its set. */
const FIRST_SEEDS = { synthetic: 1, augmented: 1_000_000, validation: 2_000_000 };

export const decodeScene = async ({ jpeg, ...labels }: EncodedScene): Promise<Scene> => ({
  ...labels,
  image: await decodeImage(jpeg),
});

export const loadPhotoScene = async ({ filePath, holes, holeDiameterPx }: LabelledPhoto): Promise<Scene> => ({
  holes,
  holeDiameterPx,
  image: await decodeImage(filePath),
});

export const generateTrainingScenes = async (photos: readonly Scene[], mix: SceneMix): Promise<EncodedScene[]> => {
  const scenes: EncodedScene[] = [];
  const seedNextScene = (firstSeed: number): Random => createRandom(firstSeed + mix.seed + scenes.length);
  const contents = {
    designs: TRAINING_DESIGNS,
    cutouts: photos.flatMap(findHoleCutouts),
    cutoutFraction: mix.cutoutFraction,
  };
  while (scenes.length < mix.syntheticCount)
    scenes.push(await generateScene(seedNextScene(FIRST_SEEDS.synthetic), contents));
  for (const photo of photos) {
    const augmentPhoto = createPhotoAugmenter(photo);
    for (let index = 0; index < mix.cropsPerPhoto; index++)
      scenes.push(await augmentPhoto(seedNextScene(FIRST_SEEDS.augmented)));
  }
  for (let index = 0; index < mix.backgroundCount; index++)
    scenes.push(await generateBackgroundScene(seedNextScene(FIRST_SEEDS.synthetic)));
  return scenes;
};

/** Returns the scene at `index` among those whose designs are kept out of training. */
export const generateValidationScene = async (index: number): Promise<Scene> =>
  decodeScene(await generateScene(createRandom(FIRST_SEEDS.validation + index), { designs: VALIDATION_DESIGNS }));
