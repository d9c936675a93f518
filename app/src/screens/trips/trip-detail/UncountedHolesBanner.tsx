import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Banner } from "../../../components";
import { useLogbookQuery, useRow } from "../../../hooks";
import { countPhotoHoles, listUncountedPhotos } from "../../../services/trips";
import { useStringActions } from "../useStringActions";

/** Offers to count the shots that are marked on the trip's photos and belong to no string. */
export const UncountedHolesBanner = ({ tripId }: { tripId: string }): ReactNode => {
  const { logPhotoRounds } = useStringActions();
  const trip = useRow("trips", tripId);
  const holeCount = useLogbookQuery(
    (logbook) => countPhotoHoles(logbook, listUncountedPhotos(logbook, tripId)),
    [tripId],
  );
  if (!trip || holeCount === 0) return null;
  return (
    <Banner
      message="Shots on your targets are not in the round count yet."
      action={{ label: `Log ${formatCount(holeCount, "round")}`, onPress: () => logPhotoRounds(trip) }}
    />
  );
};
