import type { Row, RowFields } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import type { LogbookReader } from "../store";

type Trip = Row<"trips">;

const sortedTrips = new WeakMap<readonly Trip[], readonly Trip[]>();

const compareNewestFirst = (first: Trip, second: Trip): number =>
  first.date === second.date ? (second.createdAt ?? 0) - (first.createdAt ?? 0) : first.date < second.date ? 1 : -1;

export const listTripsNewestFirst = (logbook: LogbookReader): readonly Trip[] => {
  const trips = logbook.listRows("trips");
  const sorted = sortedTrips.get(trips) ?? [...trips].sort(compareNewestFirst);
  sortedTrips.set(trips, sorted);
  return sorted;
};

/** Returns today's trip with the latest trip's choices, except gear that was deleted since. */
export const getNewTripFields = (logbook: LogbookReader): RowFields<"trips"> => {
  const [latestTrip] = listTripsNewestFirst(logbook);
  const keepLiveId = (table: "ranges" | "guns" | "ammo", rowId: string | null | undefined): string | null =>
    rowId && !logbook.isDeleted(table, rowId) ? rowId : null;
  return {
    date: getCalendarDate(Date.now()),
    createdAt: Date.now(),
    distanceYd: latestTrip?.distanceYd,
    rangeId: keepLiveId("ranges", latestTrip?.rangeId),
    gunId: keepLiveId("guns", latestTrip?.gunId),
    ammoId: keepLiveId("ammo", latestTrip?.ammoId),
  };
};

export const getTripState = (trip: Trip, stringCount: number): "draft" | "active" | "closed" => {
  if (trip.isClosed) return "closed";
  return stringCount === 0 ? "draft" : "active";
};
