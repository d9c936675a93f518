/** Exports the production entry for iOS and Android, and checks from the source maps what each bundle holds. */
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { APP_DIRECTORY, runExpoCli } from "./support/expo-cli";
import { findForbiddenSources } from "./support/release-sources";

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, "dist");
const DEVICE_SERVICES_SOURCE = "/app/src/devices/index.ts";

const readOutputJson = (fileName: string) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"));

// Compiling to bytecode also catches syntax that Hermes lacks, but its compiler has no build for Linux on Arm.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
runExpoCli([
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  "--source-maps",
]);

const { fileMetadata } = readOutputJson("metadata.json");
for (const platform of PLATFORMS) {
  const bundleName: string = fileMetadata[platform].bundle;
  const sources: string[] = readOutputJson(`${bundleName}.map`).sources;
  assert(sources.includes(DEVICE_SERVICES_SOURCE), `The ${platform} source map lacks ${DEVICE_SERVICES_SOURCE}`);
  const forbiddenSources = findForbiddenSources(sources);
  assert(forbiddenSources.length === 0, `The ${platform} bundle holds ${forbiddenSources.join(", ")}`);
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundleName)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB from ${sources.length} modules, none of them development code.`);
}
