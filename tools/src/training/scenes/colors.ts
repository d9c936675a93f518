import { clampValue } from "@cloverleaf/core/math";
import type { Random } from "../random";

export type Color = readonly [red: number, green: number, blue: number];

const INK_COLORS: readonly Color[] = [
  [215, 35, 35],
  [235, 60, 50],
  [250, 110, 30],
  [30, 60, 170],
  [50, 130, 220],
  [30, 140, 70],
  [220, 50, 150],
  [240, 215, 40],
  [120, 120, 120],
];
const FLUORESCENT_COLORS: readonly Color[] = [
  [215, 240, 40],
  [240, 235, 50],
  [140, 235, 60],
  [255, 130, 40],
  [250, 90, 160],
  [240, 240, 240],
];

export const formatColor = (color: Color, alpha = 1): string =>
  `rgba(${color.map((value) => Math.round(clampValue(value, 0, 255))).join()},${alpha.toFixed(3)})`;

export const mixColors = (first: Color, second: Color, fraction: number): Color => [
  first[0] + (second[0] - first[0]) * fraction,
  first[1] + (second[1] - first[1]) * fraction,
  first[2] + (second[2] - first[2]) * fraction,
];

export const jitterColor = (random: Random, [red, green, blue]: Color, deviation: number): Color => [
  red + random.normal(deviation),
  green + random.normal(deviation),
  blue + random.normal(deviation),
];

export const pickGray = (random: Random, min: number, max: number): Color => {
  const level = random.uniform(min, max);
  return jitterColor(random, [level, level, level], 2);
};

export const pickBlack = (random: Random): Color => pickGray(random, 8, 60);

export const pickColoredInk = (random: Random): Color => jitterColor(random, random.pick(INK_COLORS), 18);

export const pickInk = (random: Random): Color => (random.bernoulli(0.5) ? pickBlack(random) : pickColoredInk(random));

export const pickFluorescent = (random: Random): Color => jitterColor(random, random.pick(FLUORESCENT_COLORS), 10);

export const pickCardboard = (random: Random): Color =>
  jitterColor(random, mixColors([140, 100, 60], [210, 180, 135], random.uniform(0, 1)), 4);

export const pickPaper = (random: Random): Color => {
  const white = pickGray(random, 232, 253);
  if (random.bernoulli(0.7)) return white;
  return mixColors(white, random.bernoulli(0.7) ? [225, 200, 145] : pickFluorescent(random), random.uniform(0.2, 1));
};

/** Returns the colour of whatever lies behind the sheet: a shadow, a scanner lid, cardboard, a table or coloured card. */
export const pickBacker = (random: Random): Color =>
  random.pick([
    pickGray(random, 0, 45),
    pickGray(random, 0, 45),
    pickGray(random, 215, 255),
    pickGray(random, 215, 255),
    pickGray(random, 45, 215),
    pickCardboard(random),
    mixColors(pickCardboard(random), [70, 25, 10], random.uniform(0.2, 0.9)),
    mixColors(pickColoredInk(random), pickGray(random, 0, 255), random.uniform(0, 0.5)),
  ]);
