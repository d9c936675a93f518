import { max, mean, min, sampleStandardDeviation } from "simple-statistics";
import type { Row } from "../schema";

export type ShotSummary = {
  /** Every shot, excluded ones and those without a reading included. */
  shotCount: number;
  /** Shots that enter the statistics. */
  velocityCount: number;
  avgFps: number | null;
  /** Sample standard deviation; null for fewer than 2 velocities. */
  sdFps: number | null;
  /** Maximum minus minimum; null for fewer than 2 velocities. */
  esFps: number | null;
};

type ShotReading = Pick<Row<"shots">, "velocityFps" | "isExcluded">;

/** Returns the velocities of `shots` that have a reading and are not excluded. */
export const getIncludedVelocities = (shots: readonly ShotReading[]): number[] =>
  shots.flatMap((shot) => (shot.velocityFps == null || shot.isExcluded ? [] : shot.velocityFps));

export const summarizeShots = (shots: readonly ShotReading[]): ShotSummary => {
  const velocitiesFps = getIncludedVelocities(shots);
  const velocityCount = velocitiesFps.length;
  return {
    shotCount: shots.length,
    velocityCount,
    avgFps: velocityCount > 0 ? mean(velocitiesFps) : null,
    sdFps: velocityCount > 1 ? sampleStandardDeviation(velocitiesFps) : null,
    esFps: velocityCount > 1 ? max(velocitiesFps) - min(velocitiesFps) : null,
  };
};

/** Returns the rounds fired in `shotString`: its shots plus its unmeasured rounds. */
export const countRounds = (
  shotString: Pick<Row<"shotStrings">, "unmeasuredRoundCount">,
  summary: Pick<ShotSummary, "shotCount">,
): number => summary.shotCount + (shotString.unmeasuredRoundCount ?? 0);
