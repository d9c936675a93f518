import { deriveId, type ImagePoint, type Row } from "@cloverleaf/core/schema";
import { computeCentroid } from "@cloverleaf/core/statistics";
import type { LogbookReader, Transaction } from "../store";
import { getClickSize } from "../targets/target-setup";

type Photo = Row<"targetPhotos">;

const listSheetGroups = (logbook: LogbookReader, photoId: string): Row<"groups">[] =>
  [...logbook.listChildRows("groups", photoId)].sort((first, second) => first.index - second.index);

/** Returns the first group of `stringId`, since Target analysis may have split others off it. */
export const findSheetGroup = (
  logbook: LogbookReader,
  photoId: string,
  stringId: string | null,
): Row<"groups"> | undefined => listSheetGroups(logbook, photoId).find((group) => group.stringId === stringId);

/** A string that has no group on the sheet yet takes the newest aim point. */
export const getAimPoint = (logbook: LogbookReader, photoId: string, stringId: string | null): ImagePoint | null => {
  const group =
    findSheetGroup(logbook, photoId, stringId) ??
    listSheetGroups(logbook, photoId)
      .filter(({ aimPoint }) => aimPoint)
      .at(-1);
  return group?.aimPoint ?? null;
};

/** Returns the group of `stringId` on `photo`. The id of a new one is derived, so repeated calls insert one row. */
export const ensureSheetGroup = (
  transaction: Transaction,
  logbook: LogbookReader,
  photo: Photo,
  stringId: string,
): Row<"groups"> => {
  const group = findSheetGroup(logbook, photo.id, stringId);
  if (group) return group;
  let groupId = deriveId("sheet-group", photo.id, stringId);
  // Target analysis may have linked the row with this id to another string.
  while (logbook.getRow("groups", groupId)) groupId = deriveId(groupId);
  const aimPoint = getAimPoint(logbook, photo.id, stringId);
  const index = logbook.listChildRows("groups", photo.id).length;
  // A null `aimPoint` is omitted, so that a group deleted with its last hole gets its own aim point back.
  return transaction.insertRow(
    "groups",
    {
      photoId: photo.id,
      stringId,
      index,
      ...(aimPoint && { aimPoint }),
      ...getClickSize(logbook, photo, { stringId }),
    },
    groupId,
  );
};

export const getImagePoint = ({ x, y }: Row<"impacts">): ImagePoint => ({ x: x ?? 0, y: y ?? 0 });

/** Returns where the next hole of `stringId` is expected: the centre of its holes, else its aim point. */
export const predictImpactPoint = (logbook: LogbookReader, photoId: string, stringId: string | null): ImagePoint => {
  const group = findSheetGroup(logbook, photoId, stringId);
  const points = logbook
    .listChildRows("impacts", photoId)
    .filter(({ groupId }) => group && groupId === group.id)
    .map(getImagePoint);
  if (points.length === 0) return getAimPoint(logbook, photoId, stringId) ?? { x: 0.5, y: 0.5 };
  return computeCentroid(points);
};
