import { execFileSync } from "node:child_process";
import path from "node:path";

export const APP_DIRECTORY = path.join(__dirname, "../../../app");

/** Runs the Expo CLI on the production app without network access and returns its standard output. */
export const runExpoCli = (cliArguments: readonly string[]): string =>
  execFileSync("npx", ["--no", "expo", "--", ...cliArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "pipe", "inherit"],
    encoding: "utf8",
    maxBuffer: Infinity,
  });
