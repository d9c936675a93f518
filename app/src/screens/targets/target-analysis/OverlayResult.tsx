import { formatClickCorrection, formatGroupOffset, formatGroupSize, overlayGroups } from "@cloverleaf/core/groups";
import type { ReactNode } from "react";
import { Section, ValueRow } from "../../../components";
import { useUnits } from "../../../hooks";
import type { LoggedGroup } from "../../../services/targets";

/** The whole sheet as one group, which is the only size that a card with one shot on each bull has. */
export const OverlayResult = ({ groups }: { groups: readonly LoggedGroup[] }): ReactNode => {
  const units = useUnits();
  const overlay = overlayGroups(groups);
  if (!overlay) return null;
  const clicksText = formatClickCorrection(overlay);
  return (
    <Section title={`All ${overlay.holeCount} shots overlaid`} isCompact>
      <ValueRow label="Size" value={formatGroupSize(overlay, units)} />
      <ValueRow label="Mean radius" value={units.formatQuantity("length", overlay.meanRadiusIn)} />
      <ValueRow
        label="Offset"
        value={`${formatGroupOffset(overlay, units)}${overlay.isOffsetWithinScatter ? ", within the scatter" : ""}`}
      />
      {clicksText !== null && <ValueRow label="Clicks" value={clicksText} />}
    </Section>
  );
};
