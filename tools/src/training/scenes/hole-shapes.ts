import type { Random } from "../random";
import { sampleNoise } from "./textures";

/** How one kind of bullet tears one kind of paper. Lengths are in bullet radii and strengths run from 0 to 1. */
export type HoleStyle = {
  openingRadius: number;
  irregularity: number;
  /** The darkness of the ring of lead and soot that the bullet wipes onto the paper. */
  wipeStrength: number;
  wipeWidth: number;
  wipeSoftness: number;
  /** The fraction of `wipeStrength` that remains on the petals inside the ring. */
  petalSoiling: number;
  mottling: number;
  crackLength: number;
  crackStrength: number;
  fiberWidth: number;
  tearProbability: number;
};

/** The outline of one hole in one direction from its centre. */
export type HoleRay = {
  openingRadius: number;
  wipeRadius: number;
  wipeStrength: number;
  petalShade: number;
  fiberWidth: number;
  splatterRadius: number;
  crackAngle: number;
  crackLength: number;
};

export const RAY_COUNT = 96;

export const pickHoleStyle = (random: Random): HoleStyle => {
  const { uniform, logUniform } = random;
  const roundNose: HoleStyle = {
    openingRadius: uniform(0.3, 0.7),
    irregularity: uniform(0.07, 0.22),
    wipeStrength: uniform(0.3, 0.9),
    wipeWidth: uniform(0.15, 0.5),
    wipeSoftness: logUniform(0.04, 0.25),
    petalSoiling: uniform(0, 0.9),
    mottling: uniform(0.15, 0.7),
    crackLength: uniform(0.9, 1.65),
    crackStrength: uniform(0.15, 1),
    fiberWidth: logUniform(0.02, 0.2),
    tearProbability: 0.12,
  };
  const spitzer = {
    wipeStrength: uniform(0.65, 0.97),
    petalSoiling: uniform(0.6, 1),
    mottling: uniform(0.08, 0.4),
    crackLength: uniform(0.7, 1.3),
    crackStrength: uniform(0.05, 0.7),
    fiberWidth: logUniform(0.01, 0.1),
  };
  const closed = { openingRadius: uniform(0, 0.3) };
  const wadcutter = {
    openingRadius: uniform(0.82, 1),
    irregularity: uniform(0.045, 0.11),
    wipeStrength: uniform(0.1, 0.8),
    crackLength: uniform(0.9, 1.3),
  };
  const torn = {
    openingRadius: uniform(0.55, 0.9),
    irregularity: uniform(0.1, 0.25),
    wipeStrength: uniform(0.3, 0.95),
    tearProbability: 0.35,
  };
  return {
    ...roundNose,
    ...random.pick([
      {},
      {},
      {},
      spitzer,
      spitzer,
      spitzer,
      closed,
      { ...spitzer, ...closed },
      wadcutter,
      wadcutter,
      torn,
      torn,
    ]),
  };
};

/** Splits a hole into petals separated by radial cracks, and tabulates them at `RAY_COUNT` angles from -π. */
export const createHoleRays = (random: Random, style: HoleStyle, lightAngle: number): HoleRay[] => {
  const rays: HoleRay[] = [];
  const noiseOffset = random.uniform(0, 256);
  const [relief, splatterRadius] = [random.uniform(0, 0.25), random.uniform(1.25, 2.4)];
  const [skewAngle, openingSkew, wipeSkew] = [random.angle(), random.normal(style.irregularity), random.normal(0.25)];
  const tearIndex = random.bernoulli(style.tearProbability) ? random.integer(0, RAY_COUNT - 1) : -1;
  const meanPetalRayCount = RAY_COUNT / random.integer(4, 13);
  const firstCrackLength = style.crackLength * random.uniform(0.7, 1.25);
  for (let start = 0, startCrackLength = firstCrackLength; start < RAY_COUNT; start = rays.length) {
    const end = Math.min(RAY_COUNT, start + Math.round(meanPetalRayCount * random.uniform(0.5, 1.5)));
    const endCrackLength = end === RAY_COUNT ? firstCrackLength : style.crackLength * random.uniform(0.7, 1.25);
    const tearDepth = tearIndex >= start && tearIndex < end ? random.uniform(0.3, 1) : 0;
    const [startOffset, endOffset, tipLength] = [random.normal(0.8), random.normal(0.8), random.uniform(-0.5, 2)];
    const [wipeFactor, shade, bulge] = [
      1 + random.normal(style.mottling * 0.5),
      random.normal(0.05),
      random.normal(0.045),
    ];
    const fiberWidth = style.fiberWidth * random.logUniform(0.2, 2.5);
    for (let index = start; index < end; index++) {
      const fraction = (index + 0.5 - start) / (end - start);
      const angle = 2 * Math.PI * ((index + 0.5) / RAY_COUNT - 0.5);
      const sampleRing = (radius: number): number =>
        sampleNoise(noiseOffset + radius * Math.cos(angle), noiseOffset * 7 + radius * (9 + Math.sin(angle)));
      const tip = 1 - Math.abs(2 * fraction - 1);
      const deviation =
        startOffset + (endOffset - startOffset) * fraction + tipLength * (0.5 - tip) + 0.6 * sampleRing(4);
      const skew = Math.cos(angle - skewAngle);
      rays.push({
        openingRadius:
          style.openingRadius + style.irregularity * deviation + openingSkew * skew + tearDepth * Math.sqrt(tip),
        wipeRadius: 1 + bulge + 0.07 * sampleRing(1) + 0.05 * sampleRing(5),
        wipeStrength: style.wipeStrength * wipeFactor * (1 + wipeSkew * skew),
        petalShade: 1 + shade + relief * (Math.cos(angle - lightAngle) - 0.4),
        fiberWidth,
        splatterRadius: splatterRadius * (1 + 0.25 * sampleRing(1.2) + 0.16 * sampleRing(3.5)),
        crackAngle: 2 * Math.PI * ((fraction < 0.5 ? start : end) / RAY_COUNT - 0.5),
        crackLength: fraction < 0.5 ? startCrackLength : endCrackLength,
      });
    }
    startCrackLength = endCrackLength;
  }
  return rays;
};
