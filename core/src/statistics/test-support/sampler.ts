import type { Point } from "../../math";
import type { IntervalEstimate } from "..";

/** A grid of aim points with `shotCount` shots at each. */
type SheetLayout = Record<"columnCount" | "rowCount" | "shotCount" | "deviation" | "spacing", number>;

/** Returns seeded generators of normal samples: Park-Miller uniform values through the Box-Muller transform. */
export const createSampler = (seed: number) => {
  let state = seed;
  const sampleUniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const sampleNormal = (mean: number, deviation: number) =>
    mean + deviation * Math.sqrt(-2 * Math.log(sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
  const sampleValues = (count: number, mean: number, deviation: number) =>
    Array.from({ length: count }, () => sampleNormal(mean, deviation));
  const samplePoints = (count: number, deviation: number, center: Point = { x: 0, y: 0 }) =>
    sampleValues(count, center.x, deviation).map((x) => ({ x, y: sampleNormal(center.y, deviation) }));
  const sampleSheet = ({ columnCount, rowCount, shotCount, deviation, spacing }: SheetLayout) =>
    Array.from({ length: columnCount * rowCount }, (_, index) =>
      samplePoints(shotCount, deviation, {
        x: (index % columnCount) * spacing,
        y: -Math.floor(index / columnCount) * spacing,
      }),
    );
  return { sampleNormal, sampleValues, samplePoints, sampleSheet };
};

/** Returns the fraction of `trialCount` calls for which `runTrial` returns true. */
export const measureRate = (runTrial: () => boolean, trialCount = 4000) =>
  Array.from({ length: trialCount }, runTrial).filter(Boolean).length / trialCount;

export const isInInterval = (value: number, interval: IntervalEstimate | null) =>
  interval !== null && interval.lower <= value && value <= interval.upper;
