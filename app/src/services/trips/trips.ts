import type { Row, RowFields } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import type { LogbookReader } from "../store";
import { memoizeQuery } from "../store/memoize-query";

type Trip = Row<"trips">;

const compareNewestFirst = (first: Trip, second: Trip): number =>
  first.date === second.date ? (second.createdAt ?? 0) - (first.createdAt ?? 0) : first.date < second.date ? 1 : -1;

export const listTripsNewestFirst: (logbook: LogbookReader) => readonly Trip[] = memoizeQuery(
  (logbook) => [logbook.listRows("trips")],
  (logbook) => [...logbook.listRows("trips")].sort(compareNewestFirst),
);

/** Returns today's trip with the latest trip's choices, except deleted gear. The first trip takes any only choice. */
export const getNewTripFields = (logbook: LogbookReader): RowFields<"trips"> => {
  const [latestTrip] = listTripsNewestFirst(logbook);
  const suggestId = (table: "ranges" | "guns" | "ammo", rowId: string | null | undefined): string | null => {
    if (latestTrip) return rowId && !logbook.isDeleted(table, rowId) ? rowId : null;
    const rows = logbook.listRows(table);
    return rows.length === 1 ? rows[0]!.id : null;
  };
  return {
    date: getCalendarDate(Date.now()),
    createdAt: Date.now(),
    distanceYd: latestTrip?.distanceYd,
    rangeId: suggestId("ranges", latestTrip?.rangeId),
    gunId: suggestId("guns", latestTrip?.gunId),
    ammoId: suggestId("ammo", latestTrip?.ammoId),
  };
};

export const getTripState = (trip: Trip, stringCount: number): "draft" | "active" | "closed" => {
  if (trip.isClosed) return "closed";
  return stringCount === 0 ? "draft" : "active";
};
