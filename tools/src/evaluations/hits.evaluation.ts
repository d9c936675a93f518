import { createHitDetector, type PixelPoint, type RgbaImage } from "@cloverleaf/core/vision";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import {
  createCameraDisturbance,
  type Disturbance,
  disturbImage,
} from "../../../core/src/vision/hits/test-support/disturbances";
import { formatCounts, type HitCounts, reportTotal, scoreSequence, sumCounts } from "../support/hit-counts";
import { decodeImage } from "../support/images";

type Labels = { holeDiameterPx: number; frames: { file: string; newHoles: PixelPoint[] }[] };
type Sequence = Labels & { name: string; images: RgbaImage[] };
type Condition = { name: string; runCount: number; selectDisturbance(all: Disturbance): Disturbance };

const MIN_RECALL = 0.95;
const MIN_PRECISION = 0.97;

const CONDITIONS: Condition[] = [
  { name: "plain", runCount: 1, selectDisturbance: () => ({}) },
  { name: "shifts", runCount: 2, selectDisturbance: ({ shiftX, shiftY }) => ({ shiftX, shiftY }) },
  { name: "noise", runCount: 2, selectDisturbance: ({ seed, noise }) => ({ seed, noise }) },
  { name: "exposure", runCount: 2, selectDisturbance: ({ gain, bias, gamma }) => ({ gain, bias, gamma }) },
  { name: "all three", runCount: 4, selectDisturbance: (all) => all },
];

const loadSequence = async (directory: string): Promise<Sequence> => {
  const labels = JSON.parse(readFileSync(path.join(directory, "labels.json"), "utf8")) as Labels;
  const images = await Promise.all(labels.frames.map(({ file }) => decodeImage(path.join(directory, file))));
  return { ...labels, name: path.basename(directory), images };
};

const evaluateSequence = async (
  { holeDiameterPx, frames, images }: Sequence,
  condition: Condition,
): Promise<HitCounts> => {
  const counts: HitCounts[] = [];
  for (let runIndex = 0; runIndex < condition.runCount; runIndex++) {
    const disturbedFrames = frames.map(({ newHoles }, frameIndex) => {
      const disturbance = condition.selectDisturbance(createCameraDisturbance(100 * runIndex + frameIndex + 1));
      const shift = { x: disturbance.shiftX ?? 0, y: disturbance.shiftY ?? 0 };
      return { image: disturbImage(images[frameIndex]!, disturbance), newHoles, shift };
    });
    counts.push(await scoreSequence(createHitDetector({ holeDiameterPx }), disturbedFrames, holeDiameterPx));
  }
  return sumCounts(counts);
};

const runEvaluation = async (directory: string): Promise<void> => {
  const sequences = await Promise.all(readdirSync(directory).map((name) => loadSequence(path.join(directory, name))));
  for (const condition of CONDITIONS) {
    console.log(`${condition.name} (runs: ${condition.runCount})`);
    const counts: HitCounts[] = [];
    for (const sequence of sequences) {
      counts.push(await evaluateSequence(sequence, condition));
      console.log(formatCounts(sequence.name, counts.at(-1)!));
    }
    reportTotal(sumCounts(counts), MIN_RECALL, MIN_PRECISION);
  }
};

void runEvaluation(path.join(process.argv[2]!, "targets/sequences"));
