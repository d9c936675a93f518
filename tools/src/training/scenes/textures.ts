import { createCanvas } from "@napi-rs/canvas";
import { createRandom } from "../random";
import { type Color, formatColor, mixColors, pickGray } from "./colors";
import { drawAt, fillRectangle, type Painter, pickPoint, repeatAction, SHEET_EXTENT } from "./painter";

const NOISE_SIZE = 256;
const noiseRandom = createRandom(0);
const NOISE = Float32Array.from({ length: NOISE_SIZE ** 2 }, () => noiseRandom.uniform(-1, 1));

const noiseCanvas = createCanvas(NOISE_SIZE, NOISE_SIZE);
const noiseContext = noiseCanvas.getContext("2d");
const noiseImage = noiseContext.createImageData(NOISE_SIZE, NOISE_SIZE);
NOISE.forEach((value, index) => (noiseImage.data[index * 4 + 3] = 128 + 127 * value));
const noisePattern = noiseContext.createPattern(noiseImage, "repeat")!;

const interpolateNoiseRow = (x: number, row: number): number => {
  const column = Math.floor(x);
  const start = (row & 255) * NOISE_SIZE;
  const left = NOISE[start + (column & 255)]!;
  return left + (NOISE[start + ((column + 1) & 255)]! - left) * (x - column);
};

/** Returns tiling value noise from -1 to 1, with features one unit wide. */
export const sampleNoise = (x: number, y: number): number => {
  const row = Math.floor(y);
  const upper = interpolateNoiseRow(x, row);
  return upper + (interpolateNoiseRow(x, row + 1) - upper) * (y - row);
};

/** Darkens everything by up to `strength`, with noise whose features are `width` by `length`. */
export const drawNoise = ({ context, random }: Painter, strength: number, width: number, length = width): void => {
  const [shift, extent] = [random.uniform(0, NOISE_SIZE), 1.5 * SHEET_EXTENT];
  context.save();
  context.rotate(random.angle());
  context.scale(width, length);
  context.translate(-shift, -shift);
  context.globalAlpha = strength;
  context.fillStyle = noisePattern;
  context.fillRect(shift - extent / width, shift - extent / length, (2 * extent) / width, (2 * extent) / length);
  context.restore();
};

/** Draws a plain surface, wood grain, carpet, or scattered chips such as gravel, grass and strand board. */
export const drawSurface = (painter: Painter, color: Color, isPlain: boolean): void => {
  const { context, random } = painter;
  fillRectangle(painter, [0, 0, 4 * SHEET_EXTENT, 4 * SHEET_EXTENT], color);
  if (isPlain) return;
  if (random.bernoulli(0.2)) {
    const [size, elongation, contrast] = [
      random.logUniform(0.1, 0.6),
      random.logUniform(1, 8),
      random.uniform(0.1, 0.5),
    ];
    repeatAction(500, () =>
      drawAt(painter, pickPoint(random, 14), random.angle(), () => {
        context.fillStyle = formatColor(mixColors(color, pickGray(random, 0, 255), contrast));
        context.beginPath();
        context.ellipse(0, 0, size * elongation * random.uniform(0.5, 2), size * random.uniform(0.5, 2), 0, 0, 7);
        context.fill();
      }),
    );
  }
  const grainWidth = random.logUniform(0.08, 0.6);
  drawNoise(painter, random.logUniform(0.08, 0.6), grainWidth, grainWidth * random.pick([1, 2, 6, 25]));
};
