import type { SlicedTask } from "../../scheduling";
import { getCenter } from "./blobs";
import type { ChangeMap } from "./change-map";
import type { Comparison } from "./compare-frames";
import { BLACK_OFFSET, isEvenlyLit } from "./illumination";
import { type Bounds, expandBounds, listCells, MAX_BRIGHTNESS, type Plane } from "./plane";
import { clipToView } from "./warp";

const BLEND_WEIGHT = 0.25;

/** Each blend repeats the exposure fit's small error. A pull of 1/16 toward `anchor` keeps it from accumulating. */
const pullToAnchor = ({ data, width }: Plane, anchor: Int16Array, { left, top, right, bottom }: Bounds): void => {
  for (let y = top; y < bottom; y++) {
    for (let cell = y * width + left, endCell = y * width + right; cell < endCell; cell++) {
      data[cell] = (15 * data[cell]! + anchor[cell]! + 8) >> 4;
    }
  }
};

/** Moves the reference within `bounds` toward the frame by `weight`, with the frame's light undone. */
const blendBounds = ({ reference, frame, illumination, grid }: ChangeMap, bounds: Bounds, weight: number): void => {
  const { exposure } = illumination;
  const tileGain = illumination.tiles[grid.getTileAt(getCenter(bounds)).index]!.gain;
  const referenceWeight = Math.round(4096 * (1 - weight));
  const frameWeight = Math.round((4096 * weight) / (tileGain * exposure.gain));
  const bias = (4096 * ((weight * (BLACK_OFFSET / tileGain - BLACK_OFFSET - exposure.bias)) / exposure.gain + 0.5)) | 0;
  const { data, width } = reference;
  const frameData = frame.data;
  const maxValue = MAX_BRIGHTNESS;
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let cell = y * width + bounds.left, endCell = y * width + bounds.right; cell < endCell; cell++) {
      const value = (referenceWeight * data[cell]! + frameWeight * frameData[cell]! + bias) >> 12;
      data[cell] = value < 0 ? 0 : value > maxValue ? maxValue : value;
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
    yield blendBounds(map, clipToView(tile, tile, map.frame), BLEND_WEIGHT);
  }
  for (const blob of permanentChanges) {
    const bounds = expandBounds(blob, 2, map.frame);
    yield blendBounds(map, bounds, 1);
    for (const cell of listCells(bounds, map.frame.width)) anchor[cell] = map.reference.data[cell]!;
  }
};
