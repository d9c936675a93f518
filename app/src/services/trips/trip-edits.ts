import { clampValue } from "@cloverleaf/core/math";
import type { Row, RowFields } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { LogbookReader, Transaction } from "../store";
import { listPhotoStrings, listStringPhotos, SETUP_FIELDS, type SetupField } from "./photo-strings";
import { findMountedSuppressorId, findStringStep, getRecipeSnapshot, listTripStrings } from "./shot-strings";

type Trip = Row<"trips">;
export type PhotoUpdate = { photo: Row<"targetPhotos">; fields: Partial<RowFields<"targetPhotos">> };
export type StringUpdate = { shotString: Row<"shotStrings">; fields: Partial<RowFields<"shotStrings">> };

/** Moves the strings dated `previousDate` to the date of `trip`. Stock and cleaning counts replay strings by time. */
export const moveStringsToTripDate = (
  transaction: Transaction,
  logbook: LogbookReader,
  trip: Trip,
  previousDate: string,
): void => {
  const dayCount = differenceInCalendarDays(parseISO(trip.date), parseISO(previousDate));
  if (dayCount === 0) return;
  const shotStrings = listTripStrings(logbook, trip.id);
  // A time later today would put the string after the next count or cleaning.
  const timeLimit = trip.date === getCalendarDate(Date.now()) ? Date.now() - shotStrings.length : Infinity;
  for (const [index, shotString] of shotStrings.entries()) {
    const { startedAt, endedAt } = shotString;
    if (getCalendarDate(startedAt) !== previousDate) continue;
    const shiftTimestamp = (timestamp: number): number =>
      clampValue(addDays(timestamp, dayCount).getTime(), 0, timeLimit + index);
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
    const isOutdated = (field: SetupField): boolean => {
      const value = shotString[field] ?? null;
      return value === (previousTrip[field] ?? null) && value !== (trip[field] ?? null);
    };
    const isInLadder = findStringStep(logbook, shotString.id) !== undefined;
    const fields = {
      ...(isOutdated("gunId") && { gunId: trip.gunId, suppressorId: findMountedSuppressorId(logbook, trip.gunId) }),
      ...(isOutdated("ammoId") && !isInLadder && { ammoId: trip.ammoId, ...getRecipeSnapshot(logbook, trip.ammoId) }),
      ...(isOutdated("distanceYd") && { distanceYd: trip.distanceYd }),
    };
    return Object.keys(fields).length > 0 ? [{ shotString, fields }] : [];
  });

const listChangedSetupFields = (trip: Trip, previousTrip: Trip): SetupField[] =>
  SETUP_FIELDS.filter((field) => previousTrip[field] != null && previousTrip[field] !== trip[field]);

/** Stores on each photo what it took from `previousTrip`, so that a new setup changes no saved measurement. */
export const preservePhotoSetups = (
  transaction: Transaction,
  logbook: LogbookReader,
  trip: Trip,
  previousTrip: Trip,
): void => {
  for (const photo of logbook.listChildRows("targetPhotos", trip.id)) {
    const hasStringDistance = listPhotoStrings(logbook, photo).some(({ distanceYd }) => distanceYd != null);
    for (const field of listChangedSetupFields(trip, previousTrip)) {
      // A photo's own distance would override its strings' distances.
      if (photo[field] != null || (field === "distanceYd" && hasStringDistance)) continue;
      transaction.updateRow("targetPhotos", photo, { [field]: previousTrip[field] });
    }
  }
};

/** Returns the updates that make the photos with the setup of `previousTrip` follow `trip` again. */
export const listPhotoSetupUpdates = (logbook: LogbookReader, trip: Trip, previousTrip: Trip): PhotoUpdate[] =>
  logbook.listChildRows("targetPhotos", trip.id).flatMap((photo) => {
    const fields = listChangedSetupFields(trip, previousTrip).filter((field) => photo[field] === previousTrip[field]);
    return fields.length > 0 ? { photo, fields: Object.fromEntries(fields.map((field) => [field, null])) } : [];
  });

/** Sets the defaults of the next strings. */
export const changeTripSetup = (
  transaction: Transaction,
  logbook: LogbookReader,
  trip: Trip,
  setup: Pick<Trip, SetupField>,
): Trip => {
  const updatedTrip = transaction.updateRow("trips", trip, setup);
  preservePhotoSetups(transaction, logbook, updatedTrip, trip);
  return updatedTrip;
};

/** Deletes `shotString`. Its setup is stored on its photos, or on its groups of a shared sheet, to keep their results. */
export const deleteString = (
  transaction: Transaction,
  logbook: LogbookReader,
  shotString: Row<"shotStrings">,
): void => {
  const trip = logbook.getRow("trips", shotString.tripId);
  for (const photo of listStringPhotos(logbook, shotString)) {
    const groups = logbook.listChildRows("groups", photo.id);
    if (listPhotoStrings(logbook, photo).length > 1 || groups.some((group) => group.distanceYd != null)) {
      for (const group of groups.filter(({ stringId }) => stringId === shotString.id))
        transaction.updateRow("groups", group, { distanceYd: group.distanceYd ?? shotString.distanceYd });
      continue;
    }
    const setup = { ...shotString, distanceYd: photo.distanceYd ?? shotString.distanceYd };
    for (const field of SETUP_FIELDS) {
      if (setup[field] != null && setup[field] !== (photo[field] ?? trip?.[field]))
        transaction.updateRow("targetPhotos", photo, { [field]: setup[field] });
    }
  }
  transaction.deleteRow("shotStrings", shotString);
};
