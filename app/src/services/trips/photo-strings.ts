import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { listTripStrings } from "./shot-strings";

export const SETUP_FIELDS = ["gunId", "ammoId", "distanceYd"] as const;

export type SetupField = (typeof SETUP_FIELDS)[number];
type Photo = Row<"targetPhotos">;
type ShotString = Row<"shotStrings">;
type Setup = Pick<Photo, SetupField>;
type PhotoSetup = Setup & Pick<Photo, "id" | "tripId">;

/** A blank field is compatible with any value. */
export const isSetupCompatible = (first: Setup, second: Setup): boolean =>
  SETUP_FIELDS.every((field) => first[field] == null || second[field] == null || first[field] === second[field]);

/** Returns the setup that `photo` has without a string. */
export const getPhotoSetup = (logbook: LogbookReader, photo: PhotoSetup): Setup => {
  const trip = logbook.getRow("trips", photo.tripId);
  return Object.fromEntries(SETUP_FIELDS.map((field) => [field, photo[field] ?? trip?.[field]]));
};

export const listLinkedStrings = (
  logbook: LogbookReader,
  groups: readonly Pick<Row<"groups">, "stringId">[],
): ShotString[] =>
  [...new Set(groups.map((group) => group.stringId))].flatMap(
    (stringId) => logbook.getRow("shotStrings", stringId) ?? [],
  );

export const listPhotoStrings = (logbook: LogbookReader, photo: Photo): ShotString[] =>
  listLinkedStrings(logbook, logbook.listChildRows("groups", photo.id));

export const listStringPhotos = (logbook: LogbookReader, { id, tripId }: ShotString): Photo[] =>
  logbook
    .listChildRows("targetPhotos", tripId)
    .filter((photo) => logbook.listChildRows("groups", photo.id).some(({ stringId }) => stringId === id));

export const countPhotoHoles = (logbook: LogbookReader, photos: readonly Photo[]): number =>
  photos.reduce((total, { id }) => total + logbook.listChildRows("impacts", id).length, 0);

/** Returns whether `shotString` is a plain round count whose linked photos show a hole for every round. */
const isFullyPhotographed = (logbook: LogbookReader, shotString: ShotString): boolean => {
  const { id, unmeasuredRoundCount } = shotString;
  if (!unmeasuredRoundCount || logbook.listChildRows("shots", id).length > 0) return false;
  return countPhotoHoles(logbook, listStringPhotos(logbook, shotString)) >= unmeasuredRoundCount;
};

/** Returns whether `shotString`, which has a group on one photo, may have been fired at `photo` too. */
export const canCoverAnotherPhoto = (logbook: LogbookReader, shotString: ShotString, photo: PhotoSetup): boolean =>
  isSetupCompatible(shotString, getPhotoSetup(logbook, photo)) && !isFullyPhotographed(logbook, shotString);

/** Returns the strings that `photo` is likely to show, in firing order. Only a sole string may cover several photos. */
export const listCandidateStrings = (logbook: LogbookReader, photo: PhotoSetup): ShotString[] => {
  const tripStrings = listTripStrings(logbook, photo.tripId);
  // `photo` stores the trip's setup when that changes, so it shows no string after the last one with that setup.
  const lastIndex = tripStrings.map((shotString) => isSetupCompatible(shotString, photo)).lastIndexOf(true);
  const unlinkedSetups = logbook
    .listChildRows("targetPhotos", photo.tripId)
    .filter((other) => other.id !== photo.id && listPhotoStrings(logbook, other).length === 0)
    .map((other) => getPhotoSetup(logbook, other));
  return tripStrings.slice(0, lastIndex + 1).filter((shotString) => {
    if (listStringPhotos(logbook, shotString).some(({ id }) => id !== photo.id))
      return lastIndex === 0 && canCoverAnotherPhoto(logbook, shotString, photo);
    const matchesSetup = (setup: Setup): boolean => isSetupCompatible(shotString, setup);
    return matchesSetup(getPhotoSetup(logbook, photo)) || !unlinkedSetups.some(matchesSetup);
  });
};
