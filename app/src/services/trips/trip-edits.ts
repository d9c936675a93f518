import type { Row, RowFields } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { LogbookReader, Transaction } from "../store";
import { findMountedSuppressorId, getRecipeSnapshot } from "./shot-strings";

type Trip = Row<"trips">;
type StringUpdate = { shotString: Row<"shotStrings">; fields: Partial<RowFields<"shotStrings">> };

/** Moves the strings dated `previousDate` to the date of `trip`. Stock and cleaning counts replay strings by time. */
export const moveStringsToTripDate = (
  transaction: Transaction,
  logbook: LogbookReader,
  trip: Trip,
  previousDate: string,
): void => {
  const dayCount = differenceInCalendarDays(parseISO(trip.date), parseISO(previousDate));
  if (dayCount === 0) return;
  const shiftTimestamp = (timestamp: number): number => Math.max(addDays(timestamp, dayCount).getTime(), 0);
  for (const shotString of logbook.listChildRows("shotStrings", trip.id)) {
    const { startedAt, endedAt } = shotString;
    if (getCalendarDate(startedAt) !== previousDate) continue;
    transaction.updateRow("shotStrings", shotString, {
      startedAt: shiftTimestamp(startedAt),
      endedAt: endedAt == null ? null : shiftTimestamp(endedAt),
    });
  }
};

/** Returns the updates that apply a changed gun, ammo or distance to the strings that had those of `previousTrip`. */
export const listSetupUpdates = (logbook: LogbookReader, trip: Trip, previousTrip: Trip): StringUpdate[] =>
  logbook.listChildRows("shotStrings", trip.id).flatMap((shotString) => {
    const isOutdated = (field: "gunId" | "ammoId" | "distanceYd"): boolean => {
      const value = shotString[field] ?? null;
      return value === (previousTrip[field] ?? null) && value !== (trip[field] ?? null);
    };
    const fields = {
      ...(isOutdated("gunId") && { gunId: trip.gunId, suppressorId: findMountedSuppressorId(logbook, trip.gunId) }),
      ...(isOutdated("ammoId") && { ammoId: trip.ammoId, ...getRecipeSnapshot(logbook, trip.ammoId) }),
      ...(isOutdated("distanceYd") && { distanceYd: trip.distanceYd }),
    };
    return Object.keys(fields).length > 0 ? [{ shotString, fields }] : [];
  });
