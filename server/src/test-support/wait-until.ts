import { setTimeout as sleep } from "node:timers/promises";

export const waitUntil = async (isSatisfied: () => boolean | Promise<boolean>, timeoutMs = 30_000) => {
  for (const deadline = Date.now() + timeoutMs; !(await isSatisfied()); await sleep(20)) {
    if (Date.now() > deadline) throw new Error(`Not satisfied after ${timeoutMs} ms: ${isSatisfied}`);
  }
};
