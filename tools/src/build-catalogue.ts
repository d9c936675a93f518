import { normalizeCaliberTokens, splitTokens, type Caliber } from "@cloverleaf/core/calibers";
import type { FactoryLoad } from "@cloverleaf/core/catalogue";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const COLUMN_FIELDS = [
  "maker",
  "line",
  "bullet",
  "bulletGr",
  "bc",
  "bcModel",
  "muzzleVelocityFps",
  "testBarrelIn",
  "type",
  "evidence",
] as const;

const inputDirectory = process.argv[2];
if (inputDirectory === undefined) {
  console.error(
    "Usage: npx tsx tools/src/build-catalogue.ts DIRECTORY, which holds published-loads.json and calibers.json.",
  );
  process.exit(2);
}

const readRecords = <Item>(fileName: string): Item[] =>
  JSON.parse(readFileSync(path.join(inputDirectory, fileName), "utf8"));

const writeCoreFile = (relativePath: string, text: string): void =>
  writeFileSync(path.join(__dirname, "../../core/src", relativePath), `${text}\n`);

/** Drops aliases that the tokenizer makes equal, and "+P", which the search matches against the product line. */
const removeRedundantAliases = ({ name, aliases, bulletDiameterIn }: Caliber): Caliber => {
  const keys = [name, ...aliases].map((phrase) => normalizeCaliberTokens(splitTokens(phrase)).join(""));
  const isDistinct = (alias: string, index: number): boolean =>
    keys.indexOf(keys[index + 1]!) > index && !alias.endsWith("+P");
  return { name, bulletDiameterIn, aliases: aliases.filter(isDistinct) };
};

const loads = readRecords<FactoryLoad>("published-loads.json");
const countLoads = ({ name }: Caliber): number => loads.filter((load) => load.caliber === name).length;
const calibers = readRecords<Caliber>("calibers.json")
  .map(removeRedundantAliases)
  .sort((first, second) => countLoads(second) - countLoads(first));

const getCaliberIndex = ({ id, caliber }: FactoryLoad): number => {
  const index = calibers.findIndex(({ name }) => name === caliber);
  if (index < 0) throw new RangeError(`caliber "${caliber}" of load ${id} is not in calibers.json`);
  return index;
};

loads.sort(
  (first, second) =>
    getCaliberIndex(first) - getCaliberIndex(second) ||
    first.maker.localeCompare(second.maker, "en") ||
    first.bulletGr - second.bulletGr ||
    first.line.localeCompare(second.line, "en"),
);

const columns = [
  ["ids", loads.map((load) => load.id)],
  ["caliberIndexes", loads.map(getCaliberIndex)],
  ...COLUMN_FIELDS.map((field) => {
    const values = [...new Set(loads.map((load) => load[field]))];
    return [field, { values, valueIndexes: loads.map((load) => values.indexOf(load[field])) }];
  }),
];

writeCoreFile(
  "calibers/caliber-records.json",
  `[\n${calibers.map((caliber) => JSON.stringify(caliber)).join(",\n")}\n]`,
);
writeCoreFile(
  "catalogue/load-columns.json",
  `{\n${columns.map(([field, column]) => `"${field}":${JSON.stringify(column)}`).join(",\n")}\n}`,
);
console.log(`Wrote ${loads.length} loads in ${calibers.length} calibers.`);
