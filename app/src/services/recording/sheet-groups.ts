import { deriveId, type ImagePoint, type Row } from "@cloverleaf/core/schema";
import { computeCentroid } from "@cloverleaf/core/statistics";
import type { LogbookReader, Transaction } from "../store";
import { getClickSize } from "../targets/target-setup";

type Photo = Row<"targetPhotos">;

export const findSheetGroup = (
  logbook: LogbookReader,
  photoId: string,
  stringId: string | null,
): Row<"groups"> | undefined => logbook.listChildRows("groups", photoId).find((group) => group.stringId === stringId);

/** A string that has no group on the sheet yet takes the aim point of the newest group. */
export const getAimPoint = (logbook: LogbookReader, photoId: string, stringId: string | null): ImagePoint | null => {
  const [newestGroup] = [...logbook.listChildRows("groups", photoId)].sort(
    (first, second) => second.index - first.index,
  );
  return (findSheetGroup(logbook, photoId, stringId) ?? newestGroup)?.aimPoint ?? null;
};

/** Returns the group of `stringId` on `photo`. The id of a new one is derived, so repeated calls insert one row. */
export const ensureSheetGroup = (
  transaction: Transaction,
  logbook: LogbookReader,
  photo: Photo,
  stringId: string,
): Row<"groups"> =>
  findSheetGroup(logbook, photo.id, stringId) ??
  transaction.insertRow(
    "groups",
    {
      photoId: photo.id,
      stringId,
      index: logbook.listChildRows("groups", photo.id).length,
      aimPoint: getAimPoint(logbook, photo.id, stringId),
      ...getClickSize(logbook, photo, { stringId }),
    },
    deriveId("sheet-group", photo.id, stringId),
  );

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
