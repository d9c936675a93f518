import type { Bounds } from "./bounds";
import type { Plane } from "./plane";
import { BLACK_OFFSET } from "./tone-curve";

/** The fixed-point value of a gain of 1. The pixel loops multiply and divide by it with a shift of 10 bits. */
export const UNIT_GAIN = 1024;

export const MIN_GAIN = UNIT_GAIN / 4;
export const MAX_GAIN = 4 * UNIT_GAIN;
const BLOCK_SIZE = 4;
const RING_SAMPLE_COUNT = 16;
const RING_RADIUS_IN_HOLES = 1.4;

/**
 * Returns a function that writes the light of each cell within some bounds to `gains`. A shadow on a cell continues to
 * two roughly opposite points of a ring around it, so the cell may have any gain that such a pair shares. A hole fits
 * inside the ring and has no effect on it.
 */
export const createShadowEstimator = (
  { data: referenceData, width, height }: Plane,
  frameData: Int16Array,
  exposureTable: Int16Array,
  holeDiameter: number,
  gains: Int16Array,
): ((bounds: Bounds) => void) => {
  const listOffsets = (project: (angle: number) => number) =>
    Int32Array.from({ length: RING_SAMPLE_COUNT }, (_, index) =>
      Math.round(
        RING_RADIUS_IN_HOLES * Math.max(6, holeDiameter) * project((2 * Math.PI * (index + 0.3)) / RING_SAMPLE_COUNT),
      ),
    );
  const [offsetsX, offsetsY] = [listOffsets(Math.cos), listOffsets(Math.sin)];
  const [lowerRatios, upperRatios] = [new Int32Array(RING_SAMPLE_COUNT), new Int32Array(RING_SAMPLE_COUNT)];

  const estimateBlock = (left: number, top: number, right: number, bottom: number): void => {
    const centerX = (left + right) >> 1;
    const centerY = (top + bottom) >> 1;
    for (let index = 0; index < RING_SAMPLE_COUNT; index++) {
      const x = centerX + offsetsX[index]!;
      const y = centerY + offsetsY[index]!;
      const cell = (y < 0 ? 0 : y < height ? y : height - 1) * width + (x < 0 ? 0 : x < width ? x : width - 1);
      const expected = exposureTable[referenceData[cell]!]!;
      const actual = frameData[cell]! + BLACK_OFFSET;
      // The camera's black level is unknown, so a ratio on dark ink says little about the light.
      const uncertainty = ((BLACK_OFFSET * (actual < expected ? expected - actual : actual - expected)) / expected) | 0;
      lowerRatios[index] = ((actual - uncertainty) << 10) / expected;
      upperRatios[index] = ((actual + uncertainty) << 10) / expected;
    }
    let minGain = MAX_GAIN;
    let maxGain = MIN_GAIN;
    for (let index = 0; index < RING_SAMPLE_COUNT; index++) {
      const opposite = (index + RING_SAMPLE_COUNT / 2) % RING_SAMPLE_COUNT;
      const next = (opposite + 1) % RING_SAMPLE_COUNT;
      const secondNext = (opposite + 2) % RING_SAMPLE_COUNT;
      const lower = lowerRatios[index]!;
      const upper = upperRatios[index]!;
      if (lower < minGain)
        minGain = Math.max(
          lower,
          Math.min(minGain, lowerRatios[opposite]!, lowerRatios[next]!, lowerRatios[secondNext]!),
          MIN_GAIN,
        );
      if (upper > maxGain)
        maxGain = Math.min(
          upper,
          Math.max(maxGain, upperRatios[opposite]!, upperRatios[next]!, upperRatios[secondNext]!),
          MAX_GAIN,
        );
    }
    for (let y = top; y < bottom; y++) {
      for (let cell = y * width + left, endCell = y * width + right; cell < endCell; cell++) {
        const ratio = (((frameData[cell]! + BLACK_OFFSET) << 10) / exposureTable[referenceData[cell]!]!) | 0;
        gains[cell] = ratio < minGain ? minGain : ratio > maxGain ? maxGain : ratio;
      }
    }
  };

  return ({ left, top, right, bottom }) => {
    for (let y = top; y < bottom; y += BLOCK_SIZE) {
      for (let x = left; x < right; x += BLOCK_SIZE) {
        estimateBlock(x, y, Math.min(x + BLOCK_SIZE, right), Math.min(y + BLOCK_SIZE, bottom));
      }
    }
  };
};
