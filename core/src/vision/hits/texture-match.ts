import type { SlicedTask } from "../../scheduling";
import { clamp, GRAY_LEVEL, type Plane } from "./plane";
import { getQuantile } from "./quantile";
import { fitBrightness, MIN_MATCH_CORRELATION, MIN_TEXTURE_DEVIATION, readCells } from "./regression";
import type { Tile } from "./tiles";

/** Whether a tile shows the same print in two images. It is `unknown` for blank paper and for a partial match. */
export type TextureMatch = "matched" | "changed" | "unknown";

const MAX_CHANGED_CORRELATION = 0.3;
const MIN_DETAIL_DEVIATION = 1.5 * GRAY_LEVEL;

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

export const matchTextures = function* (tiles: Tile[], reference: Plane, frame: Plane): SlicedTask<TextureMatch[]> {
  const measurements: { correlation: number; deviation: number }[] = [];
  for (const { samples } of tiles) {
    const fit = fitBrightness(readCells(reference.data, samples), readCells(frame.data, samples));
    const correlation = fit.deviation >= MIN_TEXTURE_DEVIATION ? fit.correlation : 0;
    if (correlation >= MIN_MATCH_CORRELATION) {
      measurements.push({ correlation, deviation: fit.deviation });
    } else {
      const detailFit = fitBrightness(readDetail(reference, samples), readDetail(frame, samples));
      measurements.push({
        correlation: Math.max(correlation, detailFit.correlation),
        deviation: Math.max(detailFit.deviation, detailFit.actualDeviation),
      });
    }
    yield;
  }
  const noiseDeviation = getQuantile(
    measurements.map(({ deviation }) => deviation),
    0.1,
  )!;
  const minDeviation = clamp(2 * noiseDeviation, MIN_DETAIL_DEVIATION, MIN_TEXTURE_DEVIATION);
  return measurements.map(({ correlation, deviation }) => {
    if (correlation >= MIN_MATCH_CORRELATION) return "matched";
    return correlation < MAX_CHANGED_CORRELATION && deviation >= minDeviation ? "changed" : "unknown";
  });
};
