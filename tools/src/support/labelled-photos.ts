import type { PixelPoint } from "@cloverleaf/core/vision";
import { readFileSync } from "node:fs";
import path from "node:path";

/**
 * `training` photos fit the weights and `validation` photos choose between models. `test` cards share a design with
 * training cards, `unseen` designs do not, and neither influences any choice.
 */
export type PhotoSplit = "training" | "validation" | "test" | "unseen";

type PhotoLabel = { file: string; targetId: string; width: number; holeDiameterPx: number; holes: PixelPoint[] };

export type LabelledPhoto = PhotoLabel & { filePath: string; source: string; split: PhotoSplit };

/** The licences of the other sources do not allow shipping weights trained on them. */
const TRAINABLE_SOURCES = ["shootsoft", "raspi"];
const VALIDATION_TARGET_IDS = [2, 13, 21, 26, 33].map((number) => `shootsoft-${number}`);
const TEST_TARGET_IDS = [10, 16, 24, 31, 39].map((number) => `shootsoft-${number}`);

const getSplit = (source: string, targetId: string): PhotoSplit => {
  if (!TRAINABLE_SOURCES.includes(source)) return "unseen";
  if (TEST_TARGET_IDS.includes(targetId)) return "test";
  return VALIDATION_TARGET_IDS.includes(targetId) ? "validation" : "training";
};

export const readLabelledPhotos = (dataDirectory: string): LabelledPhoto[] => {
  const photoDirectory = path.join(dataDirectory, "targets/photos");
  const labels = JSON.parse(readFileSync(path.join(photoDirectory, "labels.json"), "utf8")) as PhotoLabel[];
  return labels.map((label) => {
    const source = label.file.split("-")[0]!;
    return {
      ...label,
      source,
      filePath: path.join(photoDirectory, label.file),
      split: getSplit(source, label.targetId),
    };
  });
};
