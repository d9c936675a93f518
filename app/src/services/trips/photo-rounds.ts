import type { Row } from "@cloverleaf/core/schema";
import { countStringRounds } from "../round-counts";
import type { LogbookReader, Transaction } from "../store";
import {
  canCoverAnotherPhoto,
  countPhotoHoles,
  getPhotoSetup,
  isSetupCompatible,
  listPhotoStrings,
  listStringPhotos,
} from "./photo-strings";
import { getEndedFields, getNewStringFields } from "./shot-strings";

type Photo = Row<"targetPhotos">;
type ShotString = Row<"shotStrings">;

const canAccountForPhoto = (logbook: LogbookReader, shotString: ShotString, photo: Photo): boolean => {
  if (countStringRounds(logbook, shotString) === 0) return false;
  if (canCoverAnotherPhoto(logbook, shotString, photo)) return true;
  const linkedPhotos = listStringPhotos(logbook, shotString);
  return linkedPhotos.length === 0 || linkedPhotos.includes(photo);
};

/** Returns the photos of `tripId` whose holes no round accounts for, oldest first. Each has at most one, empty, string. */
export const listUncountedPhotos = (logbook: LogbookReader, tripId: string): Photo[] => {
  const shotStrings = logbook.listChildRows("shotStrings", tripId);
  return logbook
    .listChildRows("targetPhotos", tripId)
    .filter(
      (photo) =>
        !shotStrings.some((shotString) => canAccountForPhoto(logbook, shotString, photo)) &&
        listPhotoStrings(logbook, photo).length <= 1 &&
        countPhotoHoles(logbook, [photo]) > 0,
    )
    .sort((first, second) => first.takenAt - second.takenAt);
};

/** Links every group of `photo` to `shotString`. The photo drops an equal distance, which would hide a correction. */
const linkPhoto = (transaction: Transaction, logbook: LogbookReader, photo: Photo, shotString: ShotString): void => {
  for (const group of logbook.listChildRows("groups", photo.id))
    transaction.updateRow("groups", group, { stringId: shotString.id });
  if (photo.distanceYd != null && photo.distanceYd === shotString.distanceYd)
    transaction.updateRow("targetPhotos", photo, { distanceYd: null });
};

/** Counts the holes of each uncounted photo in its empty string, or else in a new one, and returns the ended strings. */
export const savePhotoRounds = (transaction: Transaction, logbook: LogbookReader, trip: Row<"trips">): ShotString[] =>
  listUncountedPhotos(logbook, trip.id).map((photo, index, photos) => {
    const [emptyString] = listPhotoStrings(logbook, photo);
    const stringPhotos = emptyString
      ? photos.filter((other) => listPhotoStrings(logbook, other).includes(emptyString))
      : [photo];
    const newFields = getNewStringFields(logbook, trip, getPhotoSetup(logbook, photo));
    // `logbook` does not contain the earlier strings of this transaction.
    const fields = emptyString ?? { ...newFields, startedAt: newFields.startedAt + index };
    const shotString = transaction.insertRow(
      "shotStrings",
      { ...fields, ...getEndedFields(logbook, fields), unmeasuredRoundCount: countPhotoHoles(logbook, stringPhotos) },
      emptyString?.id,
    );
    linkPhoto(transaction, logbook, photo, shotString);
    return shotString;
  });

/** Links a new round count to the uncounted photos of its setup: one with as many holes, else all if they fit in it. */
export const linkUncountedPhotos = (transaction: Transaction, logbook: LogbookReader, shotString: ShotString): void => {
  const roundCount = shotString.unmeasuredRoundCount ?? 0;
  const photos = listUncountedPhotos(logbook, shotString.tripId).filter(
    (photo) =>
      listPhotoStrings(logbook, photo).length === 0 && isSetupCompatible(shotString, getPhotoSetup(logbook, photo)),
  );
  const exactMatch = photos.find((photo) => countPhotoHoles(logbook, [photo]) === roundCount);
  const matches = exactMatch ? [exactMatch] : photos;
  if (countPhotoHoles(logbook, [...matches, ...listStringPhotos(logbook, shotString)]) > roundCount) return;
  for (const photo of matches) linkPhoto(transaction, logbook, photo, shotString);
};
