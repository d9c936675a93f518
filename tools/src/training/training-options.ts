import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

export const SHIPPED_WEIGHTS_PATH = "core/src/vision/holes/cascade-weights.json";

/** `scale` multiplies the numbers of scenes and of steps. */
export type TrainingOptions = { dataDirectory: string; outputPath: string; scale: number };

/** Throws for `args` with which a run would lose its result, or replace the shipped weights with undertrained ones. */
export const parseTrainingOptions = (args: string[]): TrainingOptions => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { scale: { type: "string", default: "1" } },
  });
  const [dataDirectory, outputPath = SHIPPED_WEIGHTS_PATH] = positionals;
  const scale = Number(values.scale);
  if (dataDirectory === undefined || !existsSync(dataDirectory))
    throw new Error(`DATA_DIRECTORY must exist, received ${dataDirectory}`);
  if (!existsSync(path.dirname(outputPath)))
    throw new Error(`The directory of OUTPUT_FILE must exist, received ${outputPath}`);
  if (!(scale > 0 && scale <= 1))
    throw new RangeError(`--scale must be greater than 0 and at most 1, received ${values.scale}`);
  if (scale < 1 && path.resolve(outputPath) === path.resolve(SHIPPED_WEIGHTS_PATH))
    throw new Error(`A --scale below 1 requires an OUTPUT_FILE other than ${SHIPPED_WEIGHTS_PATH}`);
  return { dataDirectory, outputPath, scale };
};
