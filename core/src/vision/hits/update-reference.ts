import type { SlicedTask } from "../../scheduling";
import { getCenter } from "./blobs";
import type { ChangeMap } from "./change-map";
import type { Comparison } from "./compare-frames";
import { hasMirage } from "./displaced-print";
import { isEvenlyLit } from "./illumination";
import { type Bounds, expandBounds, listCells, MAX_BRIGHTNESS, type Plane } from "./plane";
import { BLACK_OFFSET } from "./tone-curve";
import { clipToView } from "./warp";

const BLEND_WEIGHT = 0.25;
/** Mirage can hide a hole for several frames, so what differs from the reference enters it slowly. */
const MIRAGE_BLEND_WEIGHT = 1 / 16;
/** Takes in the faint rim of a hole too, which could otherwise be reported on a later frame. */
const HOLE_MARGIN = 3;

/** Each blend repeats the exposure fit's small error. A pull of 1/16 toward `anchor` keeps it from accumulating. */
const pullToAnchor = ({ data, width }: Plane, anchor: Int16Array, { left, top, right, bottom }: Bounds): void => {
  for (let y = top; y < bottom; y++) {
    for (let cell = y * width + left, endCell = y * width + right; cell < endCell; cell++) {
      data[cell] = (15 * data[cell]! + anchor[cell]! + 8) >> 4;
    }
  }
};

/** Moves the reference within `bounds` toward the frame by `weight`, with the frame's light undone. */
const blendBounds = (map: ChangeMap, bounds: Bounds, weight: number, changedCellWeight = weight): void => {
  const { reference, frame, illumination, grid, significance } = map;
  const { inverseTable } = illumination;
  const tileGain = illumination.tiles[grid.getTileAt(getCenter(bounds)).index]!.gain;
  const inverseGain = Math.round(4096 / tileGain);
  const [steadyFactor, changedFactor] = [(16 * weight) | 0, (16 * changedCellWeight) | 0];
  const { data, width } = reference;
  const frameData = frame.data;
  const blackOffset = BLACK_OFFSET;
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let cell = y * width + bounds.left, endCell = y * width + bounds.right; cell < endCell; cell++) {
      const value = inverseTable[((frameData[cell]! + blackOffset) * inverseGain + 2048) >> 12] ?? MAX_BRIGHTNESS;
      data[cell]! += ((value - data[cell]!) * (significance[cell] ? changedFactor : steadyFactor) + 8) >> 4;
    }
  }
};

/** Copies new and removed holes into the compared reference, and averages noise and slow changes into its visible tiles. */
export const updateReference = function* (
  { map, permanentChanges, obstructedTiles }: Comparison,
  anchor: Int16Array,
): SlicedTask<void> {
  for (const tile of map.grid.tiles) {
    if (obstructedTiles.has(tile.index) || !isEvenlyLit(map.illumination.tiles[tile.index]!)) continue;
    pullToAnchor(map.reference, anchor, tile);
    yield blendBounds(
      map,
      clipToView(tile, tile, map.frame),
      BLEND_WEIGHT,
      hasMirage(map) ? MIRAGE_BLEND_WEIGHT : BLEND_WEIGHT,
    );
  }
  for (const blob of permanentChanges) {
    const bounds = expandBounds(blob, HOLE_MARGIN, map.frame);
    yield blendBounds(map, bounds, 1);
    for (const cell of listCells(bounds, map.frame.width)) anchor[cell] = map.reference.data[cell]!;
  }
};
