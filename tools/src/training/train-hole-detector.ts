import type { QuantizedLayer } from "@cloverleaf/core/vision/holes";
import { GlobalFonts } from "@napi-rs/canvas";
import { existsSync, writeFileSync } from "node:fs";
import sharp from "sharp";
import { readLabelledPhotos } from "../support/labelled-photos";
import { initializeTensorBackend } from "./networks/convolution-layer";
import { FONT_FAMILIES } from "./scenes/painter";
import { loadPhotoScene } from "./scenes/scene-sets";
import { runTrainingRound, scaleRound, type TrainedStage, TRAINING_ROUNDS } from "./training-rounds";

/** Multiplies the number of scenes and steps. */
const TRAINING_SCALE = Number(process.env.TRAINING_SCALE ?? 1);

const printStatus = (message: string): void => console.log(`${process.uptime().toFixed(0).padStart(5)} s  ${message}`);

const trainCascade = async (dataDirectory: string): Promise<QuantizedLayer[][]> => {
  sharp.concurrency(1);
  await initializeTensorBackend();
  const trainingPhotos = readLabelledPhotos(dataDirectory).filter(({ split }) => split === "training");
  const photos = await Promise.all(trainingPhotos.map(loadPhotoScene));
  let stages: TrainedStage[] = [];
  for (const [index, round] of TRAINING_ROUNDS.entries()) {
    const networks = stages.map(({ network }) => network);
    stages = await runTrainingRound(scaleRound(round, TRAINING_SCALE), photos, networks, (message) =>
      printStatus(`round ${index + 1}, ${message}`),
    );
  }
  return stages.map(({ quantizedLayers }) => quantizedLayers);
};

const [dataDirectory, outputPath = "core/src/vision/holes/cascade-weights.json"] = process.argv.slice(2);
if (dataDirectory === undefined || !existsSync(dataDirectory)) {
  console.error("Usage: npm run train -- DATA_DIRECTORY [OUTPUT_FILE], where DATA_DIRECTORY exists.");
  process.exit(2);
}
const missingFonts = FONT_FAMILIES.filter((family) => !GlobalFonts.has(family));
if (missingFonts.length > 0) {
  console.error(`The scene generator needs these font families, which are not installed: ${missingFonts.join(", ")}.`);
  process.exit(2);
}
void trainCascade(dataDirectory).then((weights) => {
  writeFileSync(outputPath, `${JSON.stringify(weights)}\n`);
  printStatus(`wrote ${outputPath}`);
});
