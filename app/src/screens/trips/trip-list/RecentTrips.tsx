import type { ReactNode } from "react";
import { AppText, ListCard, Section } from "../../../components";
import { useAppNavigation, useLogbookQuery, useUnits } from "../../../hooks";
import { listTripsNewestFirst } from "../../../services/trips";
import { describeTrip } from "../trip-text";
import { filterTrips } from "./trip-filters";

const RECENT_TRIP_COUNT = 3;

type Props = { field: "gunId" | "ammoId"; gearId: string };

export const RecentTrips = ({ field, gearId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const cards = useLogbookQuery(
    (logbook) =>
      filterTrips(logbook, listTripsNewestFirst(logbook), { [field]: gearId })
        .slice(0, RECENT_TRIP_COUNT)
        .map((trip) => ({ tripId: trip.id, content: describeTrip(logbook, trip, units) })),
    [field, gearId, units],
  );
  return (
    <Section title="Recent trips">
      {cards.length === 0 && <AppText tone="secondary">Not taken on a trip yet.</AppText>}
      {cards.map(({ tripId, content }) => (
        <ListCard key={tripId} {...content} onPress={() => navigation.navigate("TripDetail", { tripId })} />
      ))}
    </Section>
  );
};
