import { GlobalFonts } from "@napi-rs/canvas";
import { writeFileSync } from "node:fs";
import sharp from "sharp";
import { readLabelledPhotos } from "../support/labelled-photos";
import { initializeTensorBackend } from "./networks/convolution-layer";
import { FONT_FAMILIES } from "./scenes/painter";
import { loadPhotoScene } from "./scenes/scene-sets";
import { parseTrainingOptions, type TrainingOptions } from "./training-options";
import { runTrainingRound, scaleRound, type TrainedStage, TRAINING_ROUNDS } from "./training-rounds";

const printStatus = (message: string): void => console.log(`${process.uptime().toFixed(0).padStart(5)} s  ${message}`);

const trainCascade = async ({ dataDirectory, outputPath, scale }: TrainingOptions): Promise<void> => {
  sharp.concurrency(1);
  await initializeTensorBackend();
  const trainingPhotos = readLabelledPhotos(dataDirectory).filter(({ split }) => split === "training");
  const photos = await Promise.all(trainingPhotos.map(loadPhotoScene));
  let stages: TrainedStage[] = [];
  for (const [index, round] of TRAINING_ROUNDS.entries()) {
    const networks = stages.map(({ network }) => network);
    stages = await runTrainingRound(scaleRound(round, scale), photos, networks, (message) =>
      printStatus(`round ${index + 1}, ${message}`),
    );
  }
  writeFileSync(outputPath, `${JSON.stringify(stages.map(({ quantizedLayers }) => quantizedLayers))}\n`);
  printStatus(`wrote ${outputPath}`);
};

let options: TrainingOptions;
try {
  options = parseTrainingOptions(process.argv.slice(2));
} catch (error) {
  console.error(`${(error as Error).message}\nUsage: npm run train -- DATA_DIRECTORY [OUTPUT_FILE] [--scale FRACTION]`);
  process.exit(2);
}
const missingFonts = FONT_FAMILIES.filter((family) => !GlobalFonts.has(family));
if (missingFonts.length > 0) {
  console.error(`The scene generator needs these font families, which are not installed: ${missingFonts.join(", ")}.`);
  process.exit(2);
}
void trainCascade(options);
