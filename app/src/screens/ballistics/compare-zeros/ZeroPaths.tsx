import type { TrajectoryInputs } from "@cloverleaf/core/ballistics";
import { convertToUnit, MISSING_VALUE_TEXT } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Banner, Chart, DataTable, HelpText, Section } from "../../../components";
import { useUnits } from "../../../hooks";
import { compareZeros, describePathHeight, listPathPoints, SAMPLES_PER_STEP } from "../../../services/ballistics";

export type LabelledZero = { label: string; zeroYd: number };

type Props = { inputs: TrajectoryInputs; zeros: readonly LabelledZero[]; targetDiameterIn: number | null };

export const ZeroPaths = ({ inputs, zeros, targetDiameterIn }: Props): ReactNode => {
  const units = useUnits();
  const [distanceUnit, lengthUnit] = [units.getUnit("distance"), units.getUnit("length")];
  const comparison = compareZeros(
    inputs,
    zeros.map((zero) => zero.zeroYd),
    units,
  );
  const paths = comparison.paths.flatMap((rows, index) => (rows ? { label: zeros[index]!.label, rows } : []));
  const unreachableLabels = zeros.filter((_zero, index) => !comparison.paths[index]).map((zero) => zero.label);
  const radius = targetDiameterIn === null ? null : convertToUnit(targetDiameterIn / 2, lengthUnit);

  const series = paths.map(({ label, rows }) => ({
    kind: "line" as const,
    label,
    points: listPathPoints(rows, units),
  }));
  // The paths differ near the line of sight, so the axis leaves out their steep ends.
  const peakHeight = Math.max(
    radius ?? 0,
    convertToUnit(Math.max(inputs.sightHeightIn, 1), lengthUnit),
    ...series.flatMap(({ points }) => points.map((point) => point.y)),
  );

  const tableRows = comparison.distances.map((distance, index) => {
    const heights = paths.map(({ rows }) => {
      const row = rows[index * SAMPLES_PER_STEP];
      return row ? describePathHeight(row.dropIn, units) : { amount: MISSING_VALUE_TEXT, side: "" };
    });
    return {
      cells: [units.formatNumber(distance), ...heights.map((height) => height.amount)],
      details: ["", ...heights.map((height) => height.side)],
    };
  });

  return (
    <Section title="Paths">
      {unreachableLabels.length > 0 && (
        <Banner isWarning message={`This load cannot be zeroed at ${unreachableLabels.join(" or ")}.`} />
      )}
      {paths.length > 0 && (
        <>
          <Chart
            label={`Paths for zeros: ${paths.map((path) => path.label).join(", ")}`}
            height={280}
            series={series}
            xAxis={{ title: `Range (${distanceUnit.symbol})`, domain: [0, comparison.distances.at(-1)!] }}
            yAxis={{
              title: `Height from line of sight (${lengthUnit.symbol})`,
              domain: [-3 * peakHeight, 1.3 * peakHeight],
            }}
            referenceValues={radius === null ? [0] : [-radius, 0, radius]}
          />
          <HelpText>{`Each path is level, with no wind or zero offset.${radius === null ? "" : " The outer thin lines are the edges of the target."}`}</HelpText>
          <DataTable
            label="Height of each path"
            columns={[
              { title: "Range", unit: distanceUnit.symbol },
              ...paths.map(({ label }) => ({ title: label, unit: lengthUnit.symbol })),
            ]}
            rows={tableRows}
          />
        </>
      )}
    </Section>
  );
};
