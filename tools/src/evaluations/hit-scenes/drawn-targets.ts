import type { RgbaImage } from "@cloverleaf/core/vision";
import { drawTarget, INK_LEVEL, PAPER_LEVEL } from "../../../../core/src/vision/hits/test-support/drawn-target";
import { blendLevels, mapPixels, type RandomSource, selectRandomItem, type Target, type TargetOptions } from "./target";

export type TargetDesign = (options: TargetOptions, random: RandomSource) => Target;

/** The 10 m air rifle card, in diameters of its 4.5 mm pellet. */
const RING_SPACING = 2.5 / 4.5;
const BULL_RADIUS = 15.25 / 4.5;
const OUTER_RING_RADIUS = 22.75 / 4.5;
const RING_WIDTH = 0.2 / 4.5;

const SPLATTER_LEVEL = 190;

/** `getLevel` takes a position relative to the centre of the card. */
const drawCard = ({ width, height }: TargetOptions, getLevel: (x: number, y: number) => number): RgbaImage =>
  mapPixels(drawTarget(width, height), { x: width / 2, y: height / 2 }, 0.46 * height, (_, x, y) => getLevel(x, y));

/** Returns a function that gives three random harmonics of the angle of a position. */
const createHarmonics = (random: RandomSource) => {
  const phases = [3, 5, 11].map((frequency) => ({ frequency, phase: random(0, 2 * Math.PI) }));
  return (x: number, y: number) => phases.map(({ frequency, phase }) => Math.sin(frequency * Math.atan2(y, x) + phase));
};

/** Holes have a ragged outline and a torn rim, and show a backer of `backerLevel`. */
const createPunchedTarget = (
  image: RgbaImage,
  holeDiameterPx: number,
  backerLevel: number,
  random: RandomSource,
): Target => {
  const rimOpacity = random(0, 0.3);
  return {
    image,
    holeDiameterPx,
    holes: [],
    drawHole: (source, center) => {
      const getHarmonics = createHarmonics(random);
      return mapPixels(source, center, holeDiameterPx, (level, x, y) => {
        const waves = getHarmonics(x, y);
        const depthPx = holeDiameterPx * (0.48 + 0.012 * (waves[0]! + waves[1]! + waves[2]!)) - Math.hypot(x, y);
        const isOnRim = level !== backerLevel && depthPx > -0.06 * holeDiameterPx;
        const paperLevel = blendLevels(level, 160, isOnRim ? rimOpacity * (1 + waves[1]!) : 0);
        return blendLevels(paperLevel, backerLevel, depthPx + 0.5);
      });
    },
  };
};

export const createAirRifleDesign =
  (backerLevels: number[]): TargetDesign =>
  (options, random) => {
    const { holeDiameterPx } = options;
    const image = drawCard(options, (x, y) => {
      const radius = Math.hypot(x, y) / holeDiameterPx;
      const ringRadius = Math.min(OUTER_RING_RADIUS, Math.round(radius / RING_SPACING) * RING_SPACING);
      const ringWidthPx = RING_WIDTH * holeDiameterPx;
      const ringDistancePx = Math.abs(radius - ringRadius) * holeDiameterPx;
      const level = blendLevels(PAPER_LEVEL, INK_LEVEL, (BULL_RADIUS - radius) * holeDiameterPx + 0.5);
      const ringCoverage = Math.min(ringWidthPx, ringWidthPx / 2 + 0.5 - ringDistancePx);
      return blendLevels(level, PAPER_LEVEL + INK_LEVEL - level, ringCoverage);
    });
    return createPunchedTarget(image, holeDiameterPx, selectRandomItem(backerLevels, random), random);
  };

/** A sight-in sheet: a grid of three holes' pitch around a solid diamond. */
export const createGridTarget: TargetDesign = (options, random) => {
  const { holeDiameterPx } = options;
  const pitchPx = 3 * holeDiameterPx;
  const getLineCoverage = (offsetPx: number) => 1.2 - Math.abs(offsetPx - Math.round(offsetPx / pitchPx) * pitchPx);
  const image = drawCard(options, (x, y) => {
    const diamondCoverage = (pitchPx - Math.abs(x) - Math.abs(y)) / Math.SQRT2;
    return blendLevels(PAPER_LEVEL, INK_LEVEL, Math.max(getLineCoverage(x), getLineCoverage(y), diamondCoverage));
  });
  return createPunchedTarget(image, holeDiameterPx, selectRandomItem([8, 70, 150, 250], random), random);
};

/** A black coating that flakes off around each hole and leaves a bright halo of 1.6 to 2.6 diameters. */
export const createSplatterTarget: TargetDesign = (options, random) => {
  const { holeDiameterPx } = options;
  const pitchPx = 3 * holeDiameterPx;
  const image = drawCard(options, (x, y) =>
    blendLevels(INK_LEVEL, SPLATTER_LEVEL, 1.2 - Math.abs((Math.hypot(x, y) % pitchPx) - pitchPx / 2)),
  );
  const backerLevel = selectRandomItem([8, 90], random);
  const haloRadiusPx = random(0.8, 1.3) * holeDiameterPx;
  const target = createPunchedTarget(image, holeDiameterPx, backerLevel, random);
  return {
    ...target,
    drawHole: (source, center) => {
      const getHarmonics = createHarmonics(random);
      const withHalo = mapPixels(source, center, 1.3 * haloRadiusPx, (level, x, y) => {
        const radiusPx = getHarmonics(x, y).reduce((sum, wave) => sum + 0.07 * haloRadiusPx * wave, haloRadiusPx);
        return level === backerLevel ? level : blendLevels(level, SPLATTER_LEVEL, radiusPx - Math.hypot(x, y));
      });
      return target.drawHole(withHalo, center);
    },
  };
};
