import type { Row } from "@cloverleaf/core/schema";
import { formatCalendarDate } from "@cloverleaf/core/units";
import type { LogbookReader } from "../../../services/store";

type Trip = Row<"trips">;

export type TripFilters = Partial<Record<"rangeId" | "gunId" | "ammoId", string | null>>;

/** Returns the `trips` that match every filter. A gun or ammo matches as the trip's own or as one of its strings'. */
export const filterTrips = (
  logbook: LogbookReader,
  trips: readonly Trip[],
  { rangeId, gunId, ammoId }: TripFilters,
): readonly Trip[] => {
  if (!rangeId && !gunId && !ammoId) return trips;
  const matchesGear = (setup: Pick<Trip, "gunId" | "ammoId">): boolean =>
    (!gunId || setup.gunId === gunId) && (!ammoId || setup.ammoId === ammoId);
  const tripIds = new Set(
    logbook
      .listRows("shotStrings")
      .filter(matchesGear)
      .map((shotString) => shotString.tripId),
  );
  return trips.filter((trip) => (!rangeId || trip.rangeId === rangeId) && (matchesGear(trip) || tripIds.has(trip.id)));
};

export const getTripSearchText = (logbook: LogbookReader, trip: Trip): string => {
  const shotStrings = logbook.listChildRows("shotStrings", trip.id);
  const gear = new Set(
    [trip, ...shotStrings].flatMap((setup) => [
      logbook.getRow("guns", setup.gunId),
      logbook.getRow("ammo", setup.ammoId),
    ]),
  );
  return [
    trip.date,
    formatCalendarDate(trip.date),
    trip.notes,
    logbook.getRow("ranges", trip.rangeId)?.name,
    ...[...gear].flatMap((row) => [row?.name, row?.caliber]),
    ...shotStrings.flatMap((shotString) => [shotString.name, shotString.notes]),
  ].join(" ");
};
