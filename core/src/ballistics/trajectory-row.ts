export type TrajectoryRow = {
  /** Along the line of sight. */
  rangeYd: number;
  /** Perpendicular to the line of sight, negative below it. */
  dropIn: number;
  /** Positive right, as are `spinDriftIn` and `totalDriftIn`. */
  windDriftIn: number;
  /** 0 when the stability factor is unknown. */
  spinDriftIn: number;
  /** Wind drift, spin drift and the horizontal zero offset. */
  totalDriftIn: number;
  /** Relative to the ground. */
  velocityFps: number;
  /** Null without `bulletGr`. */
  energyFtLb: number | null;
  timeS: number;
  /** Airspeed is under the speed of sound at the bullet's height. */
  isSubsonic: boolean;
};

/** The downrange speed falls under `MIN_DOWNRANGE_SPEED_FPS` within a yard after `rangeYd`. */
export type EarlyEnd = { reason: "minimum-speed"; rangeYd: number };

export type IntegrationResult = { rows: TrajectoryRow[]; earlyEnd: EarlyEnd | null };
