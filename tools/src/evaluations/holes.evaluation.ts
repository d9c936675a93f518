import { detectHoles } from "@cloverleaf/core/vision";
import { DetectionScore } from "../support/detection-scores";
import { type PhotoSplit, readLabelledPhotos } from "../support/labelled-photos";
import { generateValidationScene, loadPhotoScene } from "../training/scenes/scene-sets";

const MIN_UNTRAINED_F1 = 0.8;
const GENERATED_SCENE_COUNT = 30;

const SPLIT_NAMES: Record<PhotoSplit, string> = {
  training: "trained on",
  validation: "validation cards",
  test: "test cards",
  unseen: "unseen designs",
};

const evaluateHoleDetection = async (dataDirectory: string): Promise<void> => {
  const scores: Record<string, DetectionScore> = {};
  const untrainedScore = new DetectionScore();
  for (const photo of readLabelledPhotos(dataDirectory)) {
    const { image, holes, holeDiameterPx } = await loadPhotoScene(photo);
    const detections = await detectHoles(image, { holeDiameterPx });
    (scores[`${photo.source}, ${SPLIT_NAMES[photo.split]}`] ??= new DetectionScore()).addImage(
      detections,
      holes,
      holeDiameterPx,
    );
    if (photo.split === "validation" || photo.split === "test")
      untrainedScore.addImage(detections, holes, holeDiameterPx);
  }
  for (const label of Object.keys(scores).sort()) console.log(scores[label]!.formatRow(label));
  console.log(untrainedScore.formatRow("validation and test cards together"));

  const generatedScore = new DetectionScore();
  for (let index = 0; index < GENERATED_SCENE_COUNT; index++) {
    const { image, holes, holeDiameterPx } = await generateValidationScene(index);
    const visibleHoles = holes.filter(({ x, y }) => x >= 0 && y >= 0 && x < image.width && y < image.height);
    generatedScore.addImage(await detectHoles(image, { holeDiameterPx }), visibleHoles, holeDiameterPx);
  }
  console.log(generatedScore.formatRow("generated, validation designs"));

  if (!(untrainedScore.f1 >= MIN_UNTRAINED_F1)) {
    console.error(`F1 on cards not trained on must be at least ${MIN_UNTRAINED_F1}, measured ${untrainedScore.f1}`);
    process.exitCode = 1;
  }
};

void evaluateHoleDetection(process.argv[2]!);
