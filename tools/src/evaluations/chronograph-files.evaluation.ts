import { parseChronographFile, type ImportedShotString } from "@cloverleaf/core/chronograph";
import { getIncludedVelocities } from "@cloverleaf/core/statistics";
import { readFileSync } from "node:fs";
import path from "node:path";
import { createResavedVariants } from "../support/resaved-variants";

type ManifestEntry = { file: string; expectedVelocitiesFps: number[][] };

const TOLERANCE_FPS = 0.011;

const inputDirectory = path.join(process.argv[2]!, "chronograph-exports");
const manifest: ManifestEntry[] = JSON.parse(readFileSync(path.join(inputDirectory, "manifest.json"), "utf8"));

const hasVelocities = ({ shots }: ImportedShotString, expectedFps: readonly number[]): boolean => {
  const velocitiesFps = getIncludedVelocities(shots);
  return (
    velocitiesFps.length === expectedFps.length &&
    velocitiesFps.every((velocityFps, index) => Math.abs(velocityFps - expectedFps[index]!) <= TOLERANCE_FPS)
  );
};

/** Returns the strings of `bytes` if they have the velocities of `entry` and the fingerprints of `originals`. */
const checkFile = (
  entry: ManifestEntry,
  label: string,
  bytes: Uint8Array,
  originals?: ImportedShotString[],
): ImportedShotString[] | undefined => {
  try {
    const { shotStrings } = parseChronographFile(bytes, path.basename(entry.file));
    const expectedCount = entry.expectedVelocitiesFps.length;
    if (shotStrings.length !== expectedCount)
      throw new Error(`${shotStrings.length} strings, expected ${expectedCount}`);
    shotStrings.forEach((shotString, index) => {
      if (!hasVelocities(shotString, entry.expectedVelocitiesFps[index]!))
        throw new Error(`velocities of string ${index} differ`);
      if (originals && originals[index]?.fingerprint !== shotString.fingerprint)
        throw new Error(`fingerprint of string ${index} differs`);
    });
    return shotStrings;
  } catch (error) {
    console.error(`FAIL ${entry.file} (${label}): ${error}`);
    process.exitCode = 1;
    return undefined;
  }
};

const results = manifest.map((entry) => {
  const bytes = new Uint8Array(readFileSync(path.join(inputDirectory, entry.file)));
  const originals = checkFile(entry, "original", bytes);
  const variants = Object.entries(createResavedVariants(bytes, entry.file));
  return {
    originals,
    variants: variants.map(([label, variantBytes]) => checkFile(entry, label, variantBytes, originals)),
  };
});

const formatPassCount = (outcomes: readonly unknown[]): string =>
  `${outcomes.filter(Boolean).length} of ${outcomes.length}`;
const stringCount = results.flatMap(({ originals }) => originals ?? []).length;
console.log(
  `Files with the expected velocities: ${formatPassCount(results.map(({ originals }) => originals))} (${stringCount} strings)`,
);
console.log(
  `Re-saved variants with the same velocities and fingerprints: ${formatPassCount(results.flatMap(({ variants }) => variants))}`,
);
