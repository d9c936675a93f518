import { execFileSync, type CommonOptions } from "node:child_process";
import path from "node:path";

export const APP_DIRECTORY = path.join(__dirname, "../../../app");

/** Returns the arguments of Node and the process options that run the Expo CLI without contacting Expo's services. */
export const getExpoInvocation = (
  projectDirectory: string,
  cliArguments: readonly string[],
): { nodeArguments: string[]; options: CommonOptions } => ({
  nodeArguments: [require.resolve("expo/bin/cli", { paths: [projectDirectory] }), ...cliArguments],
  options: {
    cwd: projectDirectory,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", BROWSER: "none", ...process.env },
  },
});

/** Runs the Expo CLI on the production app and returns its standard output. */
export const runExpoCli = (cliArguments: readonly string[]): string => {
  const { nodeArguments, options } = getExpoInvocation(APP_DIRECTORY, cliArguments);
  return execFileSync(process.execPath, nodeArguments, {
    ...options,
    stdio: ["ignore", "pipe", "inherit"],
    encoding: "utf8",
    maxBuffer: Infinity,
  });
};
