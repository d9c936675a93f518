import type { FramePoint } from "@cloverleaf/app/services/camera";
import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { drawTargetSvg, FAKE_TARGET } from "./fake-target";

const MAX_SHAKE_PX = 1.5;
const MAX_NOISE_LEVELS = 4;

const getRandomShakePx = (): number => (2 * Math.random() - 1) * MAX_SHAKE_PX;

/** Returns a JPEG of the target with camera shake and sensor noise. */
export const renderFrame = async (holes: readonly FramePoint[]): Promise<Buffer> => {
  const { width, height } = FAKE_TARGET;
  const svg = drawTargetSvg(holes, { x: getRandomShakePx(), y: getRandomShakePx() });
  const pixels = new Uint8ClampedArray(await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer());
  const noise = randomBytes(pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index]! += (noise[index]! / 127.5 - 1) * MAX_NOISE_LEVELS;
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
};
