import { randomLcg, randomNormal, randomUniform } from "d3-random";
import type { RgbaImage } from "../../image";

export type Disturbance = {
  seed?: number;
  shiftX?: number;
  shiftY?: number;
  /** Radians about the centre. */
  rotation?: number;
  /** The amplitude of a random wave displacement. */
  miragePx?: number;
  /** Selects the wave. Defaults to `seed`. */
  mirageSeed?: number;
  gain?: number;
  bias?: number;
  gamma?: number;
  /** The SD of the noise, in 8-bit levels. All three channels get the same noise, which averaging cannot remove. */
  noise?: number;
  /** Returns the fraction of the light that reaches a pixel. */
  getLight?: (x: number, y: number) => number;
};

const NOISE_TABLE_SIZE = 1 << 16;
const UNIT_NOISE = Float32Array.from({ length: NOISE_TABLE_SIZE }, randomNormal.source(randomLcg(0.5))());

const isGray = (data: Uint8Array): boolean => {
  for (let index = 0; index < data.length; index += 4) {
    if (data[index] !== data[index + 1] || data[index] !== data[index + 2]) return false;
  }
  return true;
};

export const disturbImage = ({ data, width, height }: RgbaImage, disturbance: Disturbance): RgbaImage => {
  const { seed = 1, shiftX = 0, shiftY = 0, rotation = 0, miragePx = 0, getLight } = disturbance;
  const { gain = 1, bias = 0, gamma = 1, noise = 0 } = disturbance;
  const random = randomLcg((seed * Math.SQRT2) % 1);
  const channelCount = isGray(data) ? 1 : 3;
  const tones = Float32Array.from({ length: 256 }, (_, level) => gain * 255 * (level / 255) ** gamma + bias);
  const randomWave = randomLcg(((disturbance.mirageSeed ?? seed) * Math.E) % 1);
  const createWave = (length: number): Float32Array => {
    const [phase, wavelengthPx] = [randomWave(), 60 + 120 * randomWave()];
    return Float32Array.from({ length }, (_, index) => Math.sin(2 * Math.PI * (phase + index / wavelengthPx)));
  };
  const [columnWaveX, columnWaveY] = [createWave(width), createWave(width)];
  const [rowWaveX, rowWaveY] = [createWave(height), createWave(height)];
  const output = new Uint8ClampedArray(data.length).fill(255);
  for (let y = 0; y < height; y++) {
    const noiseOffset = Math.floor(random() * NOISE_TABLE_SIZE);
    for (let x = 0; x < width; x++) {
      const movedX = x - shiftX + rotation * (y - height / 2) + miragePx * columnWaveX[x]! * rowWaveX[y]!;
      const movedY = y - shiftY - rotation * (x - width / 2) + miragePx * columnWaveY[x]! * rowWaveY[y]!;
      const sourceX = Math.min(Math.max(movedX, 0), width - 1.001);
      const sourceY = Math.min(Math.max(movedY, 0), height - 1.001);
      const weightX = sourceX - Math.floor(sourceX);
      const weightY = sourceY - Math.floor(sourceY);
      const light = getLight?.(x, y) ?? 1;
      const noiseLevel = noise * UNIT_NOISE[(noiseOffset + x) & (NOISE_TABLE_SIZE - 1)]!;
      const sourceIndex = 4 * (Math.floor(sourceY) * width + Math.floor(sourceX));
      const outputIndex = 4 * (y * width + x);
      for (let channel = 0; channel < channelCount; channel++) {
        const index = sourceIndex + channel;
        const upper = data[index]! * (1 - weightX) + data[index + 4]! * weightX;
        const lower = data[index + 4 * width]! * (1 - weightX) + data[index + 4 * width + 4]! * weightX;
        const level = (light * (upper * (1 - weightY) + lower * weightY) + 0.5) | 0;
        output[outputIndex + channel] = tones[level]! + noiseLevel;
      }
      if (channelCount === 1) output[outputIndex + 1] = output[outputIndex + 2] = output[outputIndex]!;
    }
  }
  return { data: new Uint8Array(output.buffer), width, height };
};

/** Returns a shift of up to 4 px on each axis, sensor noise and an exposure change. */
export const createCameraDisturbance = (seed: number): Disturbance => {
  const uniform = randomUniform.source(randomLcg((seed * Math.PI) % 1));
  return {
    seed,
    shiftX: uniform(-4, 4)(),
    shiftY: uniform(-4, 4)(),
    noise: 4,
    gain: uniform(0.8, 1.2)(),
    bias: uniform(-8, 8)(),
    gamma: uniform(0.9, 1.1)(),
  };
};
