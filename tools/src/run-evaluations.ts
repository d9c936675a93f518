import { existsSync } from "node:fs";
import path from "node:path";
import { listPrograms, runProgram } from "./support/programs";

const [dataDirectory, ...filters] = process.argv.slice(2);
if (dataDirectory === undefined || !existsSync(dataDirectory)) {
  console.error("Usage: npm run evaluate -- DATA_DIRECTORY [NAME...], where DATA_DIRECTORY exists.");
  process.exit(2);
}

for (const programPath of listPrograms(path.join(__dirname, "evaluations"), ".evaluation.ts", filters)) {
  runProgram(programPath, ["--import", "tsx", programPath, path.resolve(dataDirectory)]);
}
