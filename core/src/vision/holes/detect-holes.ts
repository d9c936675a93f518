import { clampValue } from "../../math";
import { runInTimeSlices, type SlicedTask, type SliceOptions } from "../../scheduling";
import { packImage, type PixelPoint, type RgbaImage } from "../image";
import { runCascade } from "./cascade";
import cascadeWeights from "./cascade-weights.json";
import { computeConfidence, selectHoles } from "./hole-selection";
import { compileNetwork, type Network } from "./quantized-network";

/** The detector uses no finer detail than this, so larger photos can be downscaled first. Never upscale. */
export const PREFERRED_HOLE_DIAMETER_PX = 24;

/** `detectHoles` rejects with a RangeError below this diameter, where a hole cannot be told from print. */
export const MIN_HOLE_DIAMETER_PX = 6;

export type DetectedHole = PixelPoint & { confidence: number };

export type HoleDetectionOptions = SliceOptions & {
  /** The bullet's diameter in pixels of the image. */
  holeDiameterPx: number;
  /** The number of shots fired at the sheet. It settles ambiguous candidates, and is neither a quota nor a limit. */
  expectedHoleCount?: number;
};

const networks: Network[] = [];

function* findHoles(
  image: RgbaImage,
  { holeDiameterPx, expectedHoleCount }: HoleDetectionOptions,
): SlicedTask<DetectedHole[]> {
  const { data, width, height } = image;
  if (!Number.isFinite(holeDiameterPx) || holeDiameterPx < MIN_HOLE_DIAMETER_PX) {
    throw new RangeError(
      `holeDiameterPx must be finite and at least ${MIN_HOLE_DIAMETER_PX}, received ${holeDiameterPx}`,
    );
  }
  if (![width, height].every((side) => Number.isInteger(side) && side > 0) || data.length !== width * height * 4) {
    throw new RangeError(
      `image must hold 4 bytes for each of at least 1 × 1 pixels, received ${data.length} bytes for ${width} × ${height}`,
    );
  }
  for (const [index, layers] of cascadeWeights.entries()) networks[index] ??= yield* compileNetwork(layers);
  const candidates = yield* runCascade(packImage(image), holeDiameterPx, networks);
  return selectHoles(candidates, expectedHoleCount).map(({ x, y, score }) => ({
    x: clampValue(x * holeDiameterPx, 0, width),
    y: clampValue(y * holeDiameterPx, 0, height),
    confidence: computeConfidence(score),
  }));
}

/** Returns the bullet holes in `image`, most confident first. Rejects with `CancellationError` once `signal` aborts. */
export const detectHoles = (image: RgbaImage, options: HoleDetectionOptions): Promise<DetectedHole[]> =>
  runInTimeSlices(findHoles(image, options), options);
