import type { Trajectory } from "@cloverleaf/core/ballistics";
import type { ReactNode } from "react";
import { HelpText, VirtualTable } from "../../../components";
import { useAccountValue, useUnits } from "../../../hooks";
import { describeEarlyEnd, formatRangeRow, TABLE_OPTIONS, type SolvableLoad } from "../../../services/ballistics";
import { useAngleUnit } from "../useBallisticsSetup";

/** `header` scrolls with the rows. */
type Props = { header: ReactNode; trajectory: Trajectory | null; load: SolvableLoad | null };

export const RangeTable = ({ header, trajectory, load }: Props): ReactNode => {
  const units = useUnits();
  const [{ measure }] = useAccountValue(TABLE_OPTIONS);
  const [holdUnit] = useAngleUnit(load);
  const angleUnit = measure === "angle" ? holdUnit : null;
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
