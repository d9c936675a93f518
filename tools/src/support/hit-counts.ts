import type { HitDetector, PixelPoint, RgbaImage } from "@cloverleaf/core/vision";
import { countMatches } from "./detection-scores";

/** `newHoles` are positions before the camera's `shift`. */
export type LabelledFrame = { image: RgbaImage; newHoles: PixelPoint[]; shift: PixelPoint };

/** A late hit is a hole reported after its first frame, a miss is one never reported, and a false hit matches no hole. */
export type HitCounts = Record<"frameCount" | "holeCount" | "missCount" | "lateCount" | "falseHitCount", number>;

export const sumCounts = (counts: readonly HitCounts[]): HitCounts => {
  const total = { frameCount: 0, holeCount: 0, missCount: 0, lateCount: 0, falseHitCount: 0 };
  for (const entry of counts) for (const key of Object.keys(total) as (keyof HitCounts)[]) total[key] += entry[key];
  return total;
};

/** Each `repeatCount` successive frames show one view, and a hit on any of them is in time. */
export const scoreSequence = async (
  detector: HitDetector,
  frames: readonly LabelledFrame[],
  holeDiameterPx: number,
  repeatCount = 1,
): Promise<HitCounts> => {
  const allHoles: PixelPoint[] = [];
  const allHits: PixelPoint[] = [];
  let [timelyCount, lateCount] = [0, 0];
  for (let index = 0; index < frames.length; index += repeatCount) {
    const { newHoles } = frames[index]!;
    const hits: PixelPoint[] = [];
    for (const { image, shift } of frames.slice(index, index + repeatCount))
      hits.push(...(await detector.processFrame(image)).map(({ x, y }) => ({ x: x - shift.x, y: y - shift.y })));
    const matchCount = countMatches(hits, newHoles, holeDiameterPx);
    allHoles.push(...newHoles);
    const earlierMatchCount = countMatches(allHits, allHoles, holeDiameterPx);
    allHits.push(...hits);
    timelyCount += matchCount;
    lateCount += Math.max(0, countMatches(allHits, allHoles, holeDiameterPx) - earlierMatchCount - matchCount);
  }
  return {
    frameCount: frames.length,
    holeCount: allHoles.length,
    missCount: allHoles.length - timelyCount - lateCount,
    lateCount,
    falseHitCount: allHits.length - timelyCount - lateCount,
  };
};

export const formatCounts = (label: string, counts: HitCounts): string =>
  `  ${label.padEnd(26)}${counts.frameCount} frames, ${counts.holeCount} holes, ${counts.missCount} missed, ` +
  `${counts.lateCount} late, ${counts.falseHitCount} false hits`;

/**
 * Prints `total`, and sets a failing exit code when it is below `minRecall` or `minPrecision`. A late hit lowers both.
 */
export const reportTotal = (total: HitCounts, minRecall: number, minPrecision: number): void => {
  const timelyCount = total.holeCount - total.missCount - total.lateCount;
  const recall = timelyCount / total.holeCount;
  const precision = timelyCount / (timelyCount + total.lateCount + total.falseHitCount);
  console.log(`${formatCounts("total", total)}; recall ${recall.toFixed(3)}, precision ${precision.toFixed(3)}`);
  if (!(recall >= minRecall && precision >= minPrecision)) process.exitCode = 1;
};
