import { renderRangeReport } from "@cloverleaf/core/reports";
import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { PrintButtons } from "../../../components";
import { useSession, useUnits } from "../../../hooks";
import { collectRangeReport } from "../../../services/targets";

type Props = { trip: Row<"trips"> };

export const TripReportButtons = ({ trip }: Props): ReactNode => {
  const { store, media } = useSession();
  const units = useUnits();
  return (
    <PrintButtons
      printLabel="Print report"
      documentName={`Range report ${trip.date}`}
      renderHtml={async () => renderRangeReport(await collectRangeReport(store, media, trip), units)}
    />
  );
};
