import type { PackedImage, PixelPoint } from "../image";
import { OVERVIEW_DIAMETER_PX, OVERVIEW_MARGIN_PX } from "./blob-proposals";

const RING_POINT_COUNT = 16;
const RING_RADIUS_PX = 1.4 * OVERVIEW_DIAMETER_PX;

/**
 * Returns a function that gives the roughness of a spot divided by that of the smoother part of the ring around it.
 * A hole is a rough spot in smooth paper, whereas a printed line is not rough, and carpet or wood is rough all over.
 */
export const createSalienceMeasure = ({ pixels, width }: PackedImage): ((point: PixelPoint) => number) => {
  const ringOffsets = Int32Array.from({ length: RING_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / RING_POINT_COUNT;
    return Math.round(RING_RADIUS_PX * Math.sin(angle)) * width + Math.round(RING_RADIUS_PX * Math.cos(angle));
  });
  const spotOffsets = [-2, -1, 0, 1].flatMap((row) => [-2, -1, 0, 1].map((column) => row * width + column));
  const [firstIndex, lastIndex] = [width + 1, pixels.length - width - 2];
  const measureRoughness = (unclampedIndex: number): number => {
    const index = unclampedIndex < firstIndex ? firstIndex : unclampedIndex < lastIndex ? unclampedIndex : lastIndex;
    const green = pixels[index]! & 0xff00;
    let minVariation = 0x20000;
    for (let offset = 1; offset <= width + 1; offset = offset === 1 ? width - 1 : offset + 1) {
      const before = (pixels[index - offset]! & 0xff00) - green;
      const after = (pixels[index + offset]! & 0xff00) - green;
      const variation = (before < 0 ? -before : before) + (after < 0 ? -after : after);
      if (variation < minVariation) minVariation = variation;
    }
    return minVariation >> 8;
  };
  return ({ x, y }) => {
    const center =
      (Math.round(y * OVERVIEW_DIAMETER_PX) + OVERVIEW_MARGIN_PX) * width +
      Math.round(x * OVERVIEW_DIAMETER_PX) +
      OVERVIEW_MARGIN_PX;
    const spotRoughness =
      spotOffsets.reduce((sum, offset) => sum + measureRoughness(center + offset), 0) / spotOffsets.length;
    const ringRoughness = ringOffsets.map((offset) => measureRoughness(center + offset)).sort()[
      RING_POINT_COUNT / 2 - 1
    ]!;
    return spotRoughness / (ringRoughness + 1);
  };
};
