import { randomLcg } from "d3-random";
import { createHash } from "node:crypto";

export const createRandom = (seed: number) => {
  // Consecutive seeds would give a linear congruential generator correlated first values.
  const drawUniform = randomLcg(createHash("sha256").update(String(seed)).digest().readUInt32BE());
  const drawInteger = (limit: number) => Math.floor(drawUniform() * limit);
  const pickItem = <Item>(items: readonly Item[]) => items[drawInteger(items.length)];
  return {
    drawInteger,
    pickItem,
    drawBoolean: (probability: number) => drawUniform() < probability,
    pickWeightedKey: <Key extends string>(weights: Record<Key, number>) => {
      const entries = Object.entries<number>(weights);
      let remainingWeight = drawInteger(entries.reduce((sum, [, weight]) => sum + weight, 0));
      return entries.find(([, weight]) => (remainingWeight -= weight) < 0)![0] as Key;
    },
  };
};
