import { median } from "simple-statistics";

/** Returns the median wall-clock duration of `runCount` calls of `action`, in milliseconds. */
export const measureMedianMs = async (action: (runIndex: number) => unknown, runCount = 15): Promise<number> => {
  const durationsMs: number[] = [];
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    const startTime = performance.now();
    await action(runIndex);
    durationsMs.push(performance.now() - startTime);
  }
  return median(durationsMs);
};

/** Returns the CPU time of this process, which other processes do not inflate. */
export const getCpuTimeMs = (): number => {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1_000;
};

export const printTiming = (label: string, durationMs: number, budgetMs?: number): void => {
  const verdict = budgetMs === undefined ? "" : `  ${durationMs <= budgetMs ? "within" : "OVER"} ${budgetMs} ms`;
  console.log(`${label.padEnd(64)}${durationMs.toFixed(2).padStart(10)} ms${verdict}`);
};
