import { solveAtRanges, type TrajectoryInputs } from "@cloverleaf/core/ballistics";
import { convertAngleToInches, convertInchesToAngle } from "@cloverleaf/core/units";
import { readFileSync } from "node:fs";
import path from "node:path";

const FIELDS = ["dropIn", "windDriftIn", "spinDriftIn", "velocityFps", "timeS"] as const;

type Tolerance = { angleMil: number; minimumIn: number; velocityFps: number; timeS: number };
type ExpectedTable = {
  id: string;
  inputs: TrajectoryInputs;
  rows: ({ rangeYd: number } & Partial<Record<(typeof FIELDS)[number], number | null>>)[];
  isSingleBcPointMass?: boolean;
  assumedInputs?: string[];
};
type DataFile = { tolerance: Tolerance; cases?: ExpectedTable[]; tables?: ExpectedTable[] };
type MaxErrors = { angleMil: number; velocityFps: number; timeS: number; toleranceFraction: number };

const measureMaxErrors = (table: ExpectedTable, tolerance: Tolerance): MaxErrors => {
  const { rows } = solveAtRanges(
    table.inputs,
    table.rows.map((row) => row.rangeYd),
  );
  const errors: MaxErrors = { angleMil: 0, velocityFps: 0, timeS: 0, toleranceFraction: 0 };
  const recordError = (key: keyof MaxErrors, error: number): void => {
    errors[key] = Math.max(errors[key], error);
  };
  table.rows.forEach(({ rangeYd, ...expectedRow }, index) => {
    for (const field of FIELDS) {
      const expected = expectedRow[field];
      if (expected == null) continue;
      const error = Math.abs((rows[index]?.[field] ?? Infinity) - expected);
      if (field === "velocityFps" || field === "timeS") {
        recordError(field, error);
        recordError("toleranceFraction", error / tolerance[field]);
      } else {
        if (rangeYd > 0) recordError("angleMil", convertInchesToAngle(error, rangeYd, "MIL"));
        const limitIn = Math.max(tolerance.minimumIn, convertAngleToInches(tolerance.angleMil, rangeYd, "MIL"));
        recordError("toleranceFraction", error / limitIn);
      }
    }
  });
  return errors;
};

for (const fileName of ["reference-trajectories.json", "published-tables.json"]) {
  const file: DataFile = JSON.parse(readFileSync(path.join(process.argv[2]!, "ballistics", fileName), "utf8"));
  console.log(`${fileName}: largest error of each table`);
  for (const table of file.cases ?? file.tables!) {
    const { angleMil, velocityFps, timeS, toleranceFraction } = measureMaxErrors(table, file.tolerance);
    const isInformational = table.isSingleBcPointMass === false || Boolean(table.assumedInputs?.length);
    const verdict = isInformational ? "informational" : toleranceFraction <= 1 ? "pass" : "FAIL";
    if (verdict === "FAIL") process.exitCode = 1;
    console.log(
      `  ${table.id.padEnd(34)}${angleMil.toFixed(4)} MIL ${velocityFps.toFixed(2).padStart(6)} fps ` +
        `${timeS.toFixed(4)} s ${(100 * toleranceFraction).toFixed(0).padStart(5)}% of tolerance  ${verdict}`,
    );
  }
}
