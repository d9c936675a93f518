import type { ImagePoint } from "@cloverleaf/core/schema";
import { convertFromUnit, UNITS } from "@cloverleaf/core/units";
import { getImagePoint, translatePoint, type Hit, type HitPosition } from "../../../services/recording";

const MIN_GRID_CELL_COUNT = 10;
const MAX_GRID_CELL_COUNT = 30;

/** Converts between stored hits and fractions of the canvas. */
export type TargetGeometry = { locateHit(hit: Hit): ImagePoint; convertToPosition(point: ImagePoint): HitPosition };

/** `frameOffset` runs from the stored photo to the displayed frame. */
export const createPhotoGeometry = (photoId: string, frameOffset: ImagePoint): TargetGeometry => ({
  locateHit: (hit) => translatePoint(getImagePoint(hit), frameOffset),
  convertToPosition: (point) => ({ photoId, ...translatePoint(point, frameOffset, -1) }),
});

/** A cell is 1 in, or 2 cm, for each 100 yd. The grid grows to hold hits that were marked at a longer distance. */
export const computeGridSize = (
  distanceYd: number | null | undefined,
  isMetric: boolean,
  hits: readonly Hit[],
): { cellSizeIn: number; cellCount: number } => {
  const cellSizeIn =
    Math.max(1, Math.round((distanceYd ?? 0) / 100)) * (isMetric ? convertFromUnit(2, UNITS.length.cm) : 1);
  const extentIn = Math.max(0, ...hits.map(({ xIn, yIn }) => Math.max(Math.abs(xIn ?? 0), Math.abs(yIn ?? 0))));
  const cellCount = Math.max(MIN_GRID_CELL_COUNT, 2 * Math.ceil(extentIn / cellSizeIn));
  const factor = Math.ceil(cellCount / MAX_GRID_CELL_COUNT);
  return { cellSizeIn: cellSizeIn * factor, cellCount: Math.min(cellCount, MAX_GRID_CELL_COUNT) };
};

export const createGridGeometry = (stringId: string, sideIn: number): TargetGeometry => ({
  locateHit: ({ xIn, yIn }) => ({ x: 0.5 + (xIn ?? 0) / sideIn, y: 0.5 - (yIn ?? 0) / sideIn }),
  convertToPosition: ({ x, y }) => ({ stringId, xIn: (x - 0.5) * sideIn, yIn: (0.5 - y) * sideIn }),
});
