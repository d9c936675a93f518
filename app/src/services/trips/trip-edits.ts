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

/**
 * Returns the updates that apply a changed gun, ammo or distance to the strings that had those of `previousTrip`.
 * A ladder's string keeps the ladder's recipe and its step's charge.
 */
export const listSetupUpdates = (logbook: LogbookReader, trip: Trip, previousTrip: Trip): StringUpdate[] =>
  logbook.listChildRows("shotStrings", trip.id).flatMap((shotString) => {
    const isOutdated = (field: "gunId" | "ammoId" | "distanceYd"): boolean => {
      const value = shotString[field] ?? null;
      return value === (previousTrip[field] ?? null) && value !== (trip[field] ?? null);
    };
    const isInLadder = logbook.listRows("ladderSteps").some((step) => step.stringId === shotString.id);
    const fields = {
      ...(isOutdated("gunId") && { gunId: trip.gunId, suppressorId: findMountedSuppressorId(logbook, trip.gunId) }),
      ...(isOutdated("ammoId") && !isInLadder && { ammoId: trip.ammoId, ...getRecipeSnapshot(logbook, trip.ammoId) }),
      ...(isOutdated("distanceYd") && { distanceYd: trip.distanceYd }),
    };
    return Object.keys(fields).length > 0 ? [{ shotString, fields }] : [];
  });

/** Sets the defaults of the next strings. A photo that took its distance from `trip` keeps that distance. */
export const changeTripSetup = (
  transaction: Transaction,
  logbook: LogbookReader,
  trip: Trip,
  setup: Pick<Trip, "gunId" | "ammoId" | "distanceYd">,
): Trip => {
  const updatedTrip = transaction.updateRow("trips", trip, setup);
  if (updatedTrip.distanceYd === trip.distanceYd) return updatedTrip;
  for (const photo of logbook.listChildRows("targetPhotos", trip.id)) {
    const hasStringDistance = logbook
      .listChildRows("groups", photo.id)
      .some(({ stringId }) => logbook.getRow("shotStrings", stringId)?.distanceYd != null);
    if (photo.distanceYd == null && !hasStringDistance)
      transaction.updateRow("targetPhotos", photo, { distanceYd: trip.distanceYd });
  }
  return updatedTrip;
};
