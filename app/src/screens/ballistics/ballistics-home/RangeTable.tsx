import type { Trajectory } from "@cloverleaf/core/ballistics";
import type { AngularUnit } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { HelpText, VirtualTable } from "../../../components";
import { useUnits } from "../../../hooks";
import { describeEarlyEnd, formatRangeRow } from "../../../services/ballistics";

/** A null `angleUnit` shows lengths. `header` scrolls with the rows. */
type Props = { header: ReactNode; trajectory: Trajectory | null; angleUnit: AngularUnit | null };

export const RangeTable = ({ header, trajectory, angleUnit }: Props): ReactNode => {
  const units = useUnits();
  const distanceSymbol = units.getUnit("distance").symbol;
  const unit = angleUnit ?? units.getUnit("length").symbol;
  const format = { units, angleUnit, hasSpinDrift: trajectory?.stabilityFactor != null };
  return (
    <VirtualTable
      header={header}
      columns={[
        { title: "Range", unit: distanceSymbol },
        ...["Drop", "Wind", "Spin"].map((title) => ({ title, unit })),
      ]}
      items={trajectory?.rows ?? []}
      describeItem={(row) => {
        const { range, drop, wind, spin, velocity, energy, time } = formatRangeRow(row, format);
        return {
          cells: [range, drop, wind, spin],
          details: ["", velocity, energy, time],
          note: row.isSubsonic ? "subsonic" : undefined,
          accessibleName: `${range} ${distanceSymbol}: drop ${drop} ${unit}, wind ${wind}, spin ${spin}, ${velocity}, ${energy}, ${time}${row.isSubsonic ? ", subsonic" : ""}`,
        };
      }}
      footer={trajectory?.earlyEnd && <HelpText>{describeEarlyEnd(trajectory.earlyEnd.rangeYd, units)}</HelpText>}
    />
  );
};
