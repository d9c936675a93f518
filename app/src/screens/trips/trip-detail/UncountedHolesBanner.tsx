import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Banner } from "../../../components";
import { useLogbookQuery, useRow, useSession } from "../../../hooks";
import { listTripPhotos } from "../../../services/targets";
import { getNewStringFields } from "../../../services/trips";
import { useStringActions } from "../useStringActions";

/** For a trip without strings: offers the shots marked on its photos as its round count. */
export const UncountedHolesBanner = ({ tripId }: { tripId: string }): ReactNode => {
  const { store } = useSession();
  const { logEndedString } = useStringActions();
  const trip = useRow("trips", tripId);
  const holeCount = useLogbookQuery(
    (logbook) => listTripPhotos(logbook, tripId).flatMap(({ id }) => logbook.listChildRows("impacts", id)).length,
    [tripId],
  );
  if (!trip || holeCount === 0) return null;
  const logRounds = (): void => {
    // A second tap can arrive before the banner is removed.
    if (store.listChildRows("shotStrings", tripId).length > 0) return;
    logEndedString(getNewStringFields(store, trip, { unmeasuredRoundCount: holeCount }), () => {});
  };
  return (
    <Banner
      message="The shots on your targets are not in the round count yet."
      action={{ label: `Log ${formatCount(holeCount, "round")}`, onPress: logRounds }}
    />
  );
};
