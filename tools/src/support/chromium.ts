import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"];

/** Returns the executable that `CHROMIUM_PATH` names, else the one on `PATH`. Throws when there is none. */
export const findChromium = (environment: Record<string, string | undefined> = process.env): string => {
  const { CHROMIUM_PATH, PATH = "" } = environment;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) throw new Error(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`);
    return CHROMIUM_PATH;
  }
  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.");
  return executablePath;
};
