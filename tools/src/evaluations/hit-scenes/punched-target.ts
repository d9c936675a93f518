import { drawTarget, INK_LEVEL, PAPER_LEVEL } from "../../../../core/src/vision/hits/test-support/drawn-target";
import { blendLevels, mapPixels, type RandomSource, type Target, type TargetOptions } from "./target";

/** The 10 m air rifle card, in diameters of its 4.5 mm pellet. */
const RING_SPACING = 2.5 / 4.5;
const BULL_RADIUS = 15.25 / 4.5;
const OUTER_RING_RADIUS = 22.75 / 4.5;
const RING_WIDTH = 0.2 / 4.5;

/** An air rifle card whose holes have a ragged outline and a torn rim, and show a backer of `backerLevel`. */
export const createPunchedTarget = (
  { width, height, holeDiameterPx }: TargetOptions,
  backerLevel: number,
  random: RandomSource,
): Target => {
  const image = mapPixels(drawTarget(width, height), { x: width / 2, y: height / 2 }, 0.46 * height, (_, x, y) => {
    const radius = Math.hypot(x, y) / holeDiameterPx;
    const ringRadius = Math.min(OUTER_RING_RADIUS, Math.round(radius / RING_SPACING) * RING_SPACING);
    const ringWidthPx = RING_WIDTH * holeDiameterPx;
    const ringDistancePx = Math.abs(radius - ringRadius) * holeDiameterPx;
    const level = blendLevels(PAPER_LEVEL, INK_LEVEL, (BULL_RADIUS - radius) * holeDiameterPx + 0.5);
    const ringCoverage = Math.min(ringWidthPx, ringWidthPx / 2 + 0.5 - ringDistancePx);
    return blendLevels(level, PAPER_LEVEL + INK_LEVEL - level, ringCoverage);
  });
  const rimOpacity = random(0, 0.3);
  return {
    image,
    holeDiameterPx,
    holes: [],
    drawHole: (source, center) => {
      const phases = [3, 5, 11].map((frequency) => ({ frequency, phase: random(0, 2 * Math.PI) }));
      return mapPixels(source, center, holeDiameterPx, (level, x, y) => {
        const waves = phases.map(({ frequency, phase }) => Math.sin(frequency * Math.atan2(y, x) + phase));
        const depthPx = holeDiameterPx * (0.48 + 0.012 * (waves[0]! + waves[1]! + waves[2]!)) - Math.hypot(x, y);
        const isOnRim = level !== backerLevel && depthPx > -0.06 * holeDiameterPx;
        const paperLevel = blendLevels(level, 160, isOnRim ? rimOpacity * (1 + waves[1]!) : 0);
        return blendLevels(paperLevel, backerLevel, depthPx + 0.5);
      });
    },
  };
};
