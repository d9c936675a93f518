import type { HitDetector, PixelPoint, RgbaImage } from "@cloverleaf/core/vision";
import { countMatches } from "./images";

/** `newHoles` are positions before the camera's `shift`. */
export type LabelledFrame = { image: RgbaImage; newHoles: PixelPoint[]; shift: PixelPoint };

/** A hole that is reported on a later frame is late, and also counts as a miss and a false hit. */
export type HitCounts = { holeCount: number; missCount: number; falseHitCount: number; lateCount: number };

export const sumCounts = (counts: readonly HitCounts[]): HitCounts => {
  const total = { holeCount: 0, missCount: 0, falseHitCount: 0, lateCount: 0 };
  for (const entry of counts) for (const key of Object.keys(total) as (keyof HitCounts)[]) total[key] += entry[key];
  return total;
};

export const scoreSequence = async (
  detector: HitDetector,
  frames: readonly LabelledFrame[],
  holeDiameterPx: number,
): Promise<HitCounts> => {
  const allHoles = frames.flatMap(({ newHoles }) => newHoles);
  const allHits: PixelPoint[] = [];
  let matchCount = 0;
  for (const { image, newHoles, shift } of frames) {
    const hits = (await detector.processFrame(image)).map(({ x, y }) => ({ x: x - shift.x, y: y - shift.y }));
    matchCount += countMatches(hits, newHoles, holeDiameterPx);
    allHits.push(...hits);
  }
  return {
    holeCount: allHoles.length,
    missCount: allHoles.length - matchCount,
    falseHitCount: allHits.length - matchCount,
    lateCount: Math.max(0, countMatches(allHits, allHoles, holeDiameterPx) - matchCount),
  };
};

export const formatCounts = (label: string, { holeCount, missCount, falseHitCount, lateCount }: HitCounts): string =>
  `  ${label.padEnd(26)}${holeCount} holes, ${missCount} missed, ${falseHitCount} false hits (${lateCount} of each late)`;

/** Prints `total`, and sets a failing exit code when it is below `minRecall` or `minPrecision`. */
export const reportTotal = (total: HitCounts, minRecall: number, minPrecision: number): void => {
  const matchCount = total.holeCount - total.missCount;
  const recall = matchCount / total.holeCount;
  const precision = matchCount / (matchCount + total.falseHitCount);
  console.log(`${formatCounts("total", total)}; recall ${recall.toFixed(3)}, precision ${precision.toFixed(3)}`);
  if (!(recall >= minRecall && precision >= minPrecision)) process.exitCode = 1;
};
