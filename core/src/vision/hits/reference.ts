import { clampValue } from "../../math";
import type { SlicedTask } from "../../scheduling";
import { type Bounds, expandBounds, listCells } from "./bounds";
import type { ChangeMap } from "./change-map";
import type { Comparison } from "./compare-frames";
import { getTileLighting, isEvenlyLit } from "./illumination";
import { MAX_BRIGHTNESS, MAX_UNCLIPPED_VALUE, MIN_UNCLIPPED_VALUE, type Plane } from "./plane";
import { UNIT_GAIN } from "./shadows";
import { BLACK_OFFSET, MAX_REFERENCE_VALUE } from "./tone-curve";
import { clipToView } from "./warp";

/** A running mean of the aligned frames, in the light of the first. */
export type Reference = Plane & {
  /** The mean is pulled toward these values, so that the errors of the exposure fit and the flow cannot accumulate. */
  anchor: Int16Array;
  /** The frame value behind each cell of `anchor`. Where that is clipped, the cell is only a bound. */
  observations: Int16Array;
};

/** Bounds the time for each frame. The tiles of a larger plane are blended in round-robin order. */
const MAX_BLENDED_CELLS = 40_000;
/** A stronger change is a hole that a later frame may confirm, or something transient. */
const MAX_BLENDED_SIGNIFICANCE = 2;
/** Takes in the faint rim of a hole too, which could otherwise be reported on a later frame. */
const HOLE_MARGIN = 3;

export const createReference = ({ data, width, height }: Plane): Reference => ({
  data: data.slice(),
  width,
  height,
  anchor: data.slice(),
  observations: data.slice(),
});

/** True when `difference` may only reveal what the reference's exposure had clipped at `cell`. */
export const isClippedChange = ({ observations }: Reference, cell: number, difference: number): boolean =>
  difference > 0 ? observations[cell]! > MAX_UNCLIPPED_VALUE : observations[cell]! < MIN_UNCLIPPED_VALUE;

/** Moves the reference within `bounds` a quarter of the way toward the frame, with the frame's light undone. */
const blendBounds = (
  { reference, frame, illumination, significance }: ChangeMap,
  bounds: Bounds,
  gain: number,
): void => {
  const { inverseTable } = illumination;
  const { data, anchor, width } = reference;
  const inverseGain = Math.round(4096 / gain);
  const frameData = frame.data;
  for (let y = bounds.top; y < bounds.bottom; y++) {
    for (let cell = y * width + bounds.left, endCell = y * width + bounds.right; cell < endCell; cell++) {
      const actual = frameData[cell]!;
      if (significance[cell]! > MAX_BLENDED_SIGNIFICANCE) continue;
      const value = inverseTable[((actual + BLACK_OFFSET) * inverseGain + 2048) >> 12] ?? MAX_REFERENCE_VALUE;
      data[cell] = (11 * data[cell]! + 4 * value + anchor[cell]! + 8) >> 4;
    }
  }
};

/** Adds the differences within `bounds` to the reference. They exclude the shadows and the blur of the frame. */
const addDifferences = (map: ChangeMap, bounds: Bounds): void => {
  const { reference, frame, illumination, gains, differences, significance } = map;
  const lighting = getTileLighting(bounds, map);
  for (const cell of listCells(bounds, frame.width)) {
    const isClipped = frame.data[cell]! > MAX_UNCLIPPED_VALUE;
    if (isClipped && !significance[cell]) continue;
    const gain = isEvenlyLit(lighting) ? lighting.gain : gains[cell]! / UNIT_GAIN || lighting.gain;
    const expected = Math.min(gain * illumination.exposureTable[reference.data[cell]!]!, MAX_BRIGHTNESS + BLACK_OFFSET);
    const value = Math.round((expected + differences[cell]!) / gain);
    reference.data[cell] = illumination.inverseTable[clampValue(value, 0, MAX_REFERENCE_VALUE)]!;
    reference.anchor[cell] = reference.data[cell];
    reference.observations[cell] = frame.data[cell]!;
    differences[cell] = 0;
  }
};

/** Copies permanent changes into the compared reference, and averages noise and slow changes into its visible tiles. */
export function* updateReference(comparison: Comparison, frameIndex: number): SlicedTask<void> {
  const { map, permanentChanges, view } = comparison;
  for (const blob of permanentChanges) yield addDifferences(map, expandBounds(blob, HOLE_MARGIN, map.frame));
  // A part of the obstruction or the shadow may have gone unnoticed.
  if (view !== "clear" || map.illumination.hasShadowEdge) return;
  const period = Math.ceil(map.frame.data.length / MAX_BLENDED_CELLS);
  for (const tile of map.grid.tiles) {
    const lighting = map.illumination.tiles[tile.index]!;
    if ((tile.index + frameIndex) % period !== 0 || !isEvenlyLit(lighting)) continue;
    if (tile.samples.some((cell) => map.frame.data[cell]! > MAX_UNCLIPPED_VALUE)) continue;
    yield blendBounds(map, clipToView(tile, tile, map.frame), lighting.gain);
  }
}
