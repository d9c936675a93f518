import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { getEndedFields, getNewStringFields } from "./shot-strings";
import { SETUP_FIELDS } from "./trip-edits";

type Photo = Row<"targetPhotos">;
type ShotString = Row<"shotStrings">;

export const countPhotoHoles = (logbook: LogbookReader, photos: readonly Photo[]): number =>
  photos.reduce((total, { id }) => total + logbook.listChildRows("impacts", id).length, 0);

/** Returns whether `shotString` is a plain round count whose linked photos show a hole for every round. */
const isFullyPhotographed = (logbook: LogbookReader, { id, tripId, unmeasuredRoundCount }: ShotString): boolean => {
  if (!unmeasuredRoundCount || logbook.listChildRows("shots", id).length > 0) return false;
  const linkedPhotos = logbook
    .listChildRows("targetPhotos", tripId)
    .filter((photo) => logbook.listChildRows("groups", photo.id).some(({ stringId }) => stringId === id));
  return countPhotoHoles(logbook, linkedPhotos) >= unmeasuredRoundCount;
};

/** Returns whether `shotString`, which has a group on one photo, may have been fired at `photo` too. */
export const canCoverAnotherPhoto = (
  logbook: LogbookReader,
  shotString: ShotString,
  photo: Partial<Photo>,
): boolean => {
  const trip = logbook.getRow("trips", shotString.tripId);
  const hasSameSetup = SETUP_FIELDS.every((field) => {
    const [stringValue, photoValue] = [shotString[field], photo[field] ?? trip?.[field]];
    return stringValue == null || photoValue == null || stringValue === photoValue;
  });
  return hasSameSetup && !isFullyPhotographed(logbook, shotString);
};

/** Returns the photos of `tripId` whose holes no string can account for, oldest first. */
export const listUncountedPhotos = (logbook: LogbookReader, tripId: string): Photo[] => {
  if (!logbook.listChildRows("shotStrings", tripId).every((shotString) => isFullyPhotographed(logbook, shotString)))
    return [];
  return logbook
    .listChildRows("targetPhotos", tripId)
    .filter(
      ({ id }) =>
        logbook.listChildRows("impacts", id).length > 0 &&
        !logbook.listChildRows("groups", id).some(({ stringId }) => logbook.getRow("shotStrings", stringId)),
    )
    .sort((first, second) => first.takenAt - second.takenAt);
};

/** Adds an ended string with the setup and the hole count of each uncounted photo, and links the photo's groups to it. */
export const insertPhotoStrings = (
  transaction: Transaction,
  logbook: LogbookReader,
  trip: Row<"trips">,
): ShotString[] =>
  listUncountedPhotos(logbook, trip.id).map((photo, index) => {
    const fields = getNewStringFields(logbook, trip, {
      gunId: photo.gunId ?? trip.gunId,
      ammoId: photo.ammoId ?? trip.ammoId,
      distanceYd: photo.distanceYd ?? trip.distanceYd,
      unmeasuredRoundCount: countPhotoHoles(logbook, [photo]),
    });
    // `logbook` does not contain the earlier strings of this transaction.
    fields.startedAt += index;
    const shotString = transaction.insertRow("shotStrings", { ...fields, ...getEndedFields(logbook, fields) });
    for (const group of logbook.listChildRows("groups", photo.id))
      transaction.updateRow("groups", group, { stringId: shotString.id });
    return shotString;
  });
