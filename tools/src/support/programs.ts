import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

/** Returns the files in `directory` that end in `suffix` and contain one of `filters`, or all of them without filters. */
export const listPrograms = (directory: string, suffix: string, filters: readonly string[]): string[] =>
  readdirSync(directory)
    .filter((name) => name.endsWith(suffix) && (filters.length === 0 || filters.some((text) => name.includes(text))))
    .map((name) => path.join(directory, name));

/** Runs Node with `nodeArguments` under the heading of `programPath`. A failure sets this process's exit code. */
export const runProgram = (programPath: string, nodeArguments: readonly string[]): void => {
  console.log(`\n== ${path.basename(programPath)}`);
  if (spawnSync(process.execPath, nodeArguments, { stdio: "inherit" }).status !== 0) process.exitCode = 1;
};
