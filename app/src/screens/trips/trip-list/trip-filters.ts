import type { Row } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { LogbookReader } from "../../../services/store";

type Trip = Row<"trips">;

export type TripFilters = Partial<Record<"rangeId" | "gunId" | "ammoId", string | null>>;

/** These record what was fired. The trip's own setup is a default, for their blank fields or for a trip without them. */
const SETUP_TABLES = ["shotStrings", "targetPhotos"] as const;

/** Returns the `trips` that match every filter. The gun and the ammo must match in the same string or photo. */
export const filterTrips = (
  logbook: LogbookReader,
  trips: readonly Trip[],
  { rangeId, gunId, ammoId }: TripFilters,
): readonly Trip[] => {
  const rangeTrips = rangeId ? trips.filter((trip) => trip.rangeId === rangeId) : trips;
  if (!gunId && !ammoId) return rangeTrips;
  const matchesGear = (setup: Pick<Trip, "gunId" | "ammoId">, tripId?: string): boolean =>
    (!gunId || gunId === (setup.gunId ?? logbook.getRow("trips", tripId)?.gunId)) &&
    (!ammoId || ammoId === (setup.ammoId ?? logbook.getRow("trips", tripId)?.ammoId));
  const isMatchByTripId = new Map<string, boolean>();
  for (const table of SETUP_TABLES) {
    for (const row of logbook.listRows(table))
      if (!isMatchByTripId.get(row.tripId)) isMatchByTripId.set(row.tripId, matchesGear(row, row.tripId));
  }
  return rangeTrips.filter((trip) => isMatchByTripId.get(trip.id) ?? matchesGear(trip));
};

export const getTripSearchText = (logbook: LogbookReader, trip: Trip, units: UnitFormatter): string => {
  const shotStrings = logbook.listChildRows("shotStrings", trip.id);
  const setups = [...shotStrings, ...logbook.listChildRows("targetPhotos", trip.id)];
  const listValues = <Field extends "gunId" | "ammoId" | "distanceYd">(field: Field): Trip[Field][] =>
    setups.length > 0
      ? [...new Set(setups.map((setup) => (setup[field] as Trip[Field]) ?? trip[field]))]
      : [trip[field]];
  const guns = listValues("gunId").map((gunId) => logbook.getRow("guns", gunId));
  const ammo = listValues("ammoId").map((ammoId) => logbook.getRow("ammo", ammoId));
  return [
    trip.date,
    format(parseISO(trip.date), "d MMMM yyyy"),
    trip.notes,
    logbook.getRow("ranges", trip.rangeId)?.name,
    ...[...guns, ...ammo].flatMap((row) => [row?.name, row?.caliber]),
    ...ammo.map((row) => row?.lot && `lot ${row.lot}`),
    ...listValues("distanceYd").map((distanceYd) => distanceYd && units.formatQuantity("distance", distanceYd)),
    ...shotStrings.flatMap((shotString) => [shotString.name, shotString.notes]),
  ].join(" ");
};
