import sharp from "sharp";
import type { Random } from "../random";
import { formatColor } from "./colors";
import { drawAt, type Painter, pickPoint, repeatAction, SHEET_EXTENT } from "./painter";
import type { EncodedScene, Scene } from "./scene";
import { drawNoise, sampleNoise } from "./textures";

/** Draws cast shadows, creases and crumpling. */
export const drawLighting = (painter: Painter): void => {
  const { context, random } = painter;
  repeatAction(random.integer(0, 3), () =>
    drawAt(painter, pickPoint(random), random.angle(), () => {
      const isCrease = random.bernoulli(0.5);
      const [width, strength] = [random.logUniform(0.15, 6), random.uniform(0.08, isCrease ? 0.35 : 0.55)];
      const gradient = context.createLinearGradient(0, 0, width, 0);
      gradient.addColorStop(0, formatColor([0, 0, 12], 0));
      gradient.addColorStop(1, formatColor([0, 0, 12], strength));
      context.fillStyle = gradient;
      context.fillRect(0, -2 * SHEET_EXTENT, isCrease ? width : 2 * SHEET_EXTENT, 4 * SHEET_EXTENT);
    }),
  );
  if (random.bernoulli(0.3))
    drawNoise(painter, random.uniform(0.04, 0.22), random.logUniform(0.5, 3), random.logUniform(1, 8));
};

/** Applies exposure, white balance, flare and sensor noise in place. A scan clips the paper to white. */
const exposeImage = (random: Random, { data, width }: Scene["image"], isScan: boolean): void => {
  const gain = isScan ? random.uniform(0.97, 1.15) : random.uniform(0.55, 1.12);
  const [gamma, flare] = [random.logUniform(0.75, 1.4), random.uniform(-10, isScan ? 15 : 35)];
  const toneCurves = [0, 1, 2].map(() => {
    const white = 255 * gain * (1 + random.normal(isScan ? 0.008 : 0.055));
    return Float32Array.from({ length: 256 }, (_, level) => flare + (white - flare) * (level / 255) ** gamma);
  });
  const [noiseLevel, noiseFrequency, noiseShift] = [
    random.logUniform(1, isScan ? 6 : 11),
    random.uniform(0.4, 1),
    random.uniform(0, 256),
  ];
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  for (let index = 0; index < pixels.length / 4; index++) {
    const noise =
      noiseLevel *
      sampleNoise((index % width) * noiseFrequency, Math.floor(index / width) * noiseFrequency + noiseShift);
    for (let channel = 0; channel < 3; channel++) {
      pixels[index * 4 + channel] = toneCurves[channel]![pixels[index * 4 + channel]!]! + noise;
    }
  }
};

/** Passes the square `scene` through a random camera or scanner: exposure, resolution, focus, sharpening and JPEG. */
export const captureScene = async (
  random: Random,
  { image, holes, holeDiameterPx }: Scene,
  isScan: boolean,
): Promise<EncodedScene> => {
  exposeImage(random, image, isScan);
  const size = Math.round(image.width * (random.bernoulli(0.1) ? random.uniform(0.5, 0.85) : 1));
  const scale = size / image.width;
  const pipeline = sharp(image.data, { raw: { width: image.width, height: image.height, channels: 4 } })
    .removeAlpha()
    .resize(size);
  if (scale === 1 && random.bernoulli(0.5))
    pipeline.blur({ sigma: random.logUniform(0.42, 1.05), minAmplitude: 0.05, precision: "float" });
  if (random.bernoulli(0.3)) pipeline.sharpen();
  return {
    jpeg: await pipeline.jpeg({ quality: random.integer(55, 95), optimiseCoding: false }).toBuffer(),
    holeDiameterPx: holeDiameterPx * scale,
    holes: holes.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
  };
};
