import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync } from "node:fs";
import path from "node:path";
import { getExpoInvocation } from "../../tools/src/support/expo-cli";

const PROJECT_DIRECTORY = path.join(__dirname, "..");

export const WEB_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");

/** Runs the Expo CLI on the development entry point. Resolves to its exit code. */
export const runExpo = async (cliArguments: readonly string[]): Promise<number> => {
  cpSync(
    require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm", {
      paths: [require.resolve("@shopify/react-native-skia/package.json")],
    }),
    path.join(PROJECT_DIRECTORY, "public/canvaskit.wasm"),
  );
  const { nodeArguments, options } = getExpoInvocation(PROJECT_DIRECTORY, cliArguments);
  const child = spawn(process.execPath, nodeArguments, { ...options, stdio: "inherit" });
  const stopChild = (): boolean => child.kill();
  process.once("SIGTERM", stopChild);
  const [exitCode] = (await once(child, "exit")) as [number | null];
  process.off("SIGTERM", stopChild);
  return exitCode ?? 1;
};
