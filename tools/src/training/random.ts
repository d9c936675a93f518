import { randomLcg, randomNormal } from "d3-random";

export type Random = {
  uniform: (min: number, max: number) => number;
  logUniform: (min: number, max: number) => number;
  /** Both bounds are inclusive. */
  integer: (min: number, max: number) => number;
  normal: (standardDeviation: number) => number;
  angle: () => number;
  bernoulli: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
};

export const createRandom = (seed: number): Random => {
  // Consecutive seeds give a linear congruential generator correlated sequences unless they are hashed.
  const product = Math.imul(seed + 1, 0x9e3779b1);
  const source = randomLcg(Math.imul(product ^ (product >>> 15), 0x85ebca6b) >>> 1);
  const sampleNormal = randomNormal.source(source)();
  const uniform = (min: number, max: number): number => min + source() * (max - min);
  return {
    uniform,
    logUniform: (min, max) => min * (max / min) ** source(),
    integer: (min, max) => Math.floor(uniform(min, max + 1)),
    normal: (standardDeviation) => sampleNormal() * standardDeviation,
    angle: () => uniform(0, 2 * Math.PI),
    bernoulli: (probability) => source() < probability,
    pick: (items) => items[Math.floor(source() * items.length)]!,
  };
};
