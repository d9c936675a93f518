import { measureGroup, measurePhotoGroups, type MeasuredGroup, type PhotoGroupSources } from "@cloverleaf/core/groups";
import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { groupValues } from "../store/maps";
import { createIdentityCache, memoizeQuery } from "../store/memoize-query";
import { getClickSize, getGunOptic, getPhotoDistanceYd, type GroupClickSize } from "./target-setup";

/**
 * A saved group with its measurements. `holes` and `aimPoint` are inches, x right and y up.
 * The hits of a string that have no photo form one group, whose `id` is the string's and whose aim point is the origin.
 */
export type LoggedGroup = Omit<MeasuredGroup, "group"> &
  GroupClickSize & {
    id: string;
    photoId: string | null;
    stringId: string | null;
  };

const NO_GROUPS: readonly LoggedGroup[] = [];

const getCachedGroups = createIdentityCache<readonly LoggedGroup[]>();

const getGroupsByStringId = memoizeQuery(
  (logbook) => [logbook.listRows("groups")],
  (logbook) => groupValues(logbook.listRows("groups"), (group) => group.stringId),
);

/** Measures saved or unsaved rows. Each group has its own distance, because one sheet may be shot from several. */
export const measureTarget = (
  logbook: LogbookReader,
  photo: Row<"targetPhotos">,
  groups: readonly Omit<Row<"groups">, "photoId" | "updatedAt">[],
  impacts: PhotoGroupSources<unknown>["impacts"],
): LoggedGroup[] =>
  [...groupValues(groups, (group) => getPhotoDistanceYd(logbook, photo, [group, ...groups]))]
    .flatMap(([defaultDistanceYd, distanceGroups]) =>
      measurePhotoGroups({
        photo,
        groups: distanceGroups.map((group) => ({ ...group, ...getClickSize(logbook, photo, group) })),
        impacts,
        defaultDistanceYd,
      }),
    )
    .sort((first, second) => first.group.index - second.group.index)
    .map(({ group: { id, stringId = null, clickValue, clickUnit }, ...measurement }) => ({
      ...measurement,
      id,
      photoId: photo.id,
      stringId,
      clickValue,
      clickUnit,
    }));

/** Returns the photos of `tripId`, oldest first. */
export const listTripPhotos = (logbook: LogbookReader, tripId: string): Row<"targetPhotos">[] =>
  [...logbook.listChildRows("targetPhotos", tripId)].sort((first, second) => first.takenAt - second.takenAt);

/** Returns the non-empty groups of a photo in display order. */
export const listPhotoGroups = (logbook: LogbookReader, photoId: string): readonly LoggedGroup[] => {
  const photo = logbook.getRow("targetPhotos", photoId);
  const groups = logbook.listChildRows("groups", photoId);
  if (!photo || groups.length === 0) return NO_GROUPS;
  const impacts = logbook.listChildRows("impacts", photoId);
  const setupRows = [
    logbook.getRow("trips", photo.tripId),
    ...groups.map(({ stringId }) => logbook.getRow("shotStrings", stringId)),
    logbook.listRows("guns"),
    logbook.listRows("optics"),
  ];
  return getCachedGroups(photo, [groups, impacts, ...setupRows], () => measureTarget(logbook, photo, groups, impacts));
};

const listGridGroups = (logbook: LogbookReader, stringId: string): readonly LoggedGroup[] => {
  const shotString = logbook.getRow("shotStrings", stringId);
  const impacts = shotString ? logbook.listChildRows("impacts", stringId) : [];
  if (!shotString || impacts.length === 0) return NO_GROUPS;
  const optic = getGunOptic(logbook, shotString.gunId);
  return getCachedGroups(shotString, [impacts, optic], () => {
    const holes = impacts.flatMap(({ xIn, yIn }) => (xIn == null || yIn == null ? [] : { x: xIn, y: yIn }));
    if (holes.length === 0) return [];
    const geometry = { holes, aimPoint: { x: 0, y: 0 }, distanceYd: shotString.distanceYd ?? null };
    const inputs = { ...geometry, clickValue: optic?.clickValue, clickUnit: optic?.clickUnit };
    return [{ ...measureGroup(inputs), ...inputs, id: stringId, photoId: null, stringId }];
  });
};

/** Returns the group whose `id` is `groupId`, or null when it is deleted, empty or has no scale. */
export const getLoggedGroup = (logbook: LogbookReader, groupId: string | null | undefined): LoggedGroup | null => {
  if (groupId == null) return null;
  const groupRow = logbook.getRow("groups", groupId);
  const candidates = groupRow ? listPhotoGroups(logbook, groupRow.photoId) : listGridGroups(logbook, groupId);
  return candidates.find((group) => group.id === groupId) ?? null;
};

/** Returns the groups linked to a string and the group of its hits without a photo, the one with most holes first. */
export const listStringGroups = (logbook: LogbookReader, stringId: string): LoggedGroup[] =>
  (getGroupsByStringId(logbook).get(stringId) ?? [])
    .flatMap((groupRow) => getLoggedGroup(logbook, groupRow.id) ?? [])
    .concat(listGridGroups(logbook, stringId))
    .sort((first, second) => second.holeCount - first.holeCount || (first.id < second.id ? -1 : 1));
