import { runInTimeSlices, type SliceOptions } from "../../scheduling";
import type { PixelPoint, RgbaImage } from "../image";
import { proposeBlobs } from "./blob-proposals";
import { packImage, resampleGrid } from "./packed-image";

/** Downscaling a photo until its holes are this wide loses no accuracy. Never upscale. */
export const PREFERRED_HOLE_DIAMETER_PX = 24;

/** `detectHoles` rejects with a RangeError below this diameter, where a hole cannot be told from print. */
export const MIN_HOLE_DIAMETER_PX = 6;

export type DetectedHole = PixelPoint & { confidence: number };

export type HoleDetectionOptions = SliceOptions & {
  /** The bullet's diameter in pixels of the image. */
  holeDiameterPx: number;
  /** The number of shots fired at the sheet. It settles doubtful candidates, and is neither a quota nor a limit. */
  expectedHoleCount?: number;
};

/** Returns the bullet holes in `image`, most confident first. */
export const detectHoles = async (
  image: RgbaImage,
  { holeDiameterPx, ...sliceOptions }: HoleDetectionOptions,
): Promise<DetectedHole[]> => {
  if (!Number.isFinite(holeDiameterPx) || holeDiameterPx < MIN_HOLE_DIAMETER_PX) {
    throw new RangeError(`holeDiameterPx must be at least ${MIN_HOLE_DIAMETER_PX}, received ${holeDiameterPx}`);
  }
  const pitch = holeDiameterPx / 6;
  const size = { width: Math.floor(image.width / pitch), height: Math.floor(image.height / pitch) };
  const overview = resampleGrid(packImage(image), { left: 0, top: 0, pitch, ...size });
  const proposals = await runInTimeSlices(proposeBlobs(overview), sliceOptions);
  const holes: DetectedHole[] = [];
  for (const proposal of proposals.sort((first, second) => second.contrast - first.contrast)) {
    const [x, y] = [proposal.x * pitch, proposal.y * pitch];
    if (holes.some((hole) => Math.hypot(hole.x - x, hole.y - y) < holeDiameterPx * 0.7)) continue;
    holes.push({ x, y, confidence: Math.tanh(proposal.contrast * 5) });
  }
  return holes;
};
