import type { SlicedTask } from "../../scheduling";
import { MAX_UNCLIPPED_VALUE, type Plane } from "./plane";
import { fitBrightness } from "./regression";
import { BLACK_OFFSET } from "./tone-curve";
import type { Template } from "./track-tile";
import type { Tile } from "./tiles";

/** Whether a tile shows the same print in two images. It is `unknown` for blank paper and for a partial match. */
export type TextureMatch = "matched" | "changed" | "unknown";

/** An edge is present when the frame has this fraction of its gradient, relative to the brightness. */
const MIN_GRADIENT_RATIO = 0.3;
const MIN_MATCHED_FRACTION = 0.7;
const MAX_CHANGED_FRACTION = 0.4;
const MIN_EDGE_COUNT = 4;

/** A high-pass filter, which removes the slope of a soft shadow. */
const readDetail = ({ data, width }: Plane, cells: number[]): Int16Array => {
  const count = cells.length;
  const values = new Int16Array(count);
  for (let index = 0; index < count; index++) {
    const cell = cells[index]!;
    const corners =
      data[cell - width - 1]! + data[cell - width + 1]! + data[cell + width - 1]! + data[cell + width + 1]!;
    values[index] = data[cell]! - (corners >> 2);
  }
  return values;
};

/** Returns the correlation of the fine detail of two planes within `tiles`. */
export const measureSimilarity = (tiles: Tile[], reference: Plane, frame: Plane): number => {
  const cells = tiles.flatMap(({ samples }) => samples);
  return fitBrightness(readDetail(reference, cells), readDetail(frame, cells)).correlation;
};

export const matchTexture = ({ tile, edges, expectedValues }: Template, { data, width }: Plane): TextureMatch => {
  let presentCount = 0;
  let absentCount = 0;
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
    const { index, gradientX, gradientY, energy } = edges[edgeIndex]!;
    const cell = tile.samples[index]!;
    const product =
      (data[cell + 1]! - data[cell - 1]!) * gradientX + (data[cell + width]! - data[cell - width]!) * gradientY;
    const gain = (data[cell]! + BLACK_OFFSET) / (expectedValues[index]! + BLACK_OFFSET);
    if (product > MIN_GRADIENT_RATIO * gain * energy) presentCount++;
    else if (data[cell]! <= MAX_UNCLIPPED_VALUE) absentCount++;
  }
  const count = presentCount + absentCount;
  if (count < MIN_EDGE_COUNT) return "unknown";
  if (presentCount >= MIN_MATCHED_FRACTION * count) return "matched";
  return presentCount <= MAX_CHANGED_FRACTION * count ? "changed" : "unknown";
};

/** The print shows through a shadow, but not through an object. */
export function* matchTextures(tiles: Tile[], templates: Template[], frame: Plane): SlicedTask<TextureMatch[]> {
  const textures = tiles.map((): TextureMatch => "unknown");
  for (const template of templates) {
    textures[template.tile.index] = matchTexture(template, frame);
    if (template.tile.index % 16 === 0) yield;
  }
  return textures;
}
