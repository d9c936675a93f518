import { createTargetMapping, type Point } from "@cloverleaf/core/groups";
import type { ImagePoint, Row } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { getLoggedGroup, listTripPhotos, type LoggedGroup } from "../targets/logged-groups";
import { ensureSheetGroup, findSheetGroup, getAimPoint, getImagePoint } from "./sheet-groups";
import { getHitStringId, listHits, type Hit, type ShotString } from "./trip-rounds";

/** The sheet on which a string's hits are marked. A null `photo` is the plain grid. */
export type LiveTarget = {
  photo: Row<"targetPhotos"> | null;
  aimPoint: ImagePoint | null;
  hits: Hit[];
  group: LoggedGroup | null;
};

/** Returns the holes that Target analysis added to `groupId`, as unpaired hits dated by their last edit. */
const listUntimedHits = (logbook: LogbookReader, photoId: string, groupId: string | undefined): Hit[] =>
  logbook
    .listChildRows("impacts", photoId)
    .filter((impact) => impact.detectedAt == null && groupId && impact.groupId === groupId)
    .map((impact) => ({ ...impact, detectedAt: impact.updatedAt }));

/** Selects the watched sheet for a recording string, else the newest photo with hits of the string, else the grid. */
export const getLiveTarget = (
  logbook: LogbookReader,
  shotString: ShotString,
  watchedPhotoId: string | null,
): LiveTarget => {
  const { id: stringId, tripId, state } = shotString;
  const listStringHits = (parentId: string): Hit[] =>
    listHits(logbook, parentId).filter((hit) => getHitStringId(logbook, hit) === stringId);
  const photos = listTripPhotos(logbook, tripId).reverse();
  const photo =
    photos.find(({ id }) => state === "recording" && id === watchedPhotoId) ??
    photos.find(({ id }) => listStringHits(id).length > 0) ??
    null;
  const groupId = photo ? findSheetGroup(logbook, photo.id, stringId)?.id : stringId;
  return {
    photo,
    aimPoint: photo && getAimPoint(logbook, photo.id, stringId),
    hits: photo
      ? [...listStringHits(photo.id), ...listUntimedHits(logbook, photo.id, groupId)]
      : listStringHits(stringId),
    group: getLoggedGroup(logbook, groupId),
  };
};

export const moveAimPoint = (
  transaction: Transaction,
  logbook: LogbookReader,
  photo: Row<"targetPhotos">,
  stringId: string,
  aimPoint: ImagePoint,
): void => void transaction.updateRow("groups", ensureSheetGroup(transaction, logbook, photo, stringId), { aimPoint });

/** Returns the inches from the aim point to `hit`, x right and y up, or null without a scale or an aim point. */
export const getHitOffset = (logbook: LogbookReader, hit: Hit): Point | null => {
  if (hit.xIn != null && hit.yIn != null) return { x: hit.xIn, y: hit.yIn };
  const photo = logbook.getRow("targetPhotos", hit.photoId);
  const mapping = photo && createTargetMapping(photo).mapping;
  const aimPoint = logbook.getRow("groups", hit.groupId)?.aimPoint;
  if (!mapping || !aimPoint) return null;
  const [hole, origin] = [mapping.convertToTarget(getImagePoint(hit)), mapping.convertToTarget(aimPoint)];
  return { x: hole.x - origin.x, y: hole.y - origin.y };
};
