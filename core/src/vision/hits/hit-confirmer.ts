import { computeDistance } from "../../math";
import type { PixelPoint } from "../image";

/** A faint hole may not show in every frame. */
const HISTORY_FRAME_COUNT = 2;

export type HitConfirmer = {
  /** Call once for each frame. Returns true when a recent frame showed each of `centers` too. */
  confirmHoles(centers: PixelPoint[]): boolean;
  hasUnconfirmedHoles(): boolean;
};

/** Mirage, a shadow or a passer-by seldom produces the same mark twice, whereas a hole persists. */
export const createHitConfirmer = (maxDistance: number): HitConfirmer => {
  let recentCenters: PixelPoint[][] = [];
  const hasRecentMatch = (point: PixelPoint): boolean =>
    recentCenters.flat().some((center) => computeDistance(center, point) <= maxDistance);
  return {
    confirmHoles: (centers) => {
      const isConfirmed = centers.every(hasRecentMatch);
      recentCenters = isConfirmed && centers.length > 0 ? [] : [...recentCenters, centers].slice(-HISTORY_FRAME_COUNT);
      return isConfirmed;
    },
    hasUnconfirmedHoles: () => recentCenters.flat().length > 0,
  };
};
