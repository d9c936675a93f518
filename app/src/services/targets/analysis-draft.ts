import type { ImagePoint, Row, RowFields } from "@cloverleaf/core/schema";
import { pickChangedValues } from "../changed-values";
import { deleteHit } from "../recording/edit-rounds";
import type { LogbookReader, Transaction } from "../store";
import { measureTarget, type LoggedGroup } from "./logged-groups";
import { getClickSize } from "./target-setup";

type Photo = Row<"targetPhotos">;
type AnalyzedFields = Pick<RowFields<"targetPhotos">, "scale" | "sheet" | "distanceYd" | "bulletDiameterIn">;

export type SheetCorners = NonNullable<Photo["sheet"]>["corners"];
export type DraftHole = ImagePoint & Pick<Row<"impacts">, "id" | "source"> & { groupId: string | null };
export type DraftGroup = Pick<
  Row<"groups">,
  "id" | "aimPoint" | "stringId" | "distanceYd" | "clickValue" | "clickUnit"
>;
export type ScaleLengths = { lengthIn: number | null; sheetWidthIn: number | null; sheetHeightIn: number | null };

/** Two marks on an upright photo, two marks along a level line of the target, or the sheet's four corners. */
export type ScaleMethod = "marks" | "level-marks" | "corners";

/** The editor's unsaved state. `scaleMarks` and `corners` are null until the user has placed them. */
export type AnalysisDraft = ScaleLengths & {
  scaleMethod: ScaleMethod;
  scaleMarks: [ImagePoint, ImagePoint] | null;
  corners: SheetCorners | null;
  /** Null takes the value from the string or the trip. */
  distanceYd: number | null;
  bulletDiameterIn: number | null;
  holes: readonly DraftHole[];
  /** In display order. A group with no holes is not displayed. */
  groups: readonly DraftGroup[];
};

/** Returns the saved analysis of `photo`, with `defaultLengths` where it has none. */
export const loadDraft = (logbook: LogbookReader, photo: Photo, defaultLengths: ScaleLengths): AnalysisDraft => {
  const { scale, sheet } = photo;
  return {
    scaleMethod: sheet ? "corners" : scale?.isLevel ? "level-marks" : "marks",
    scaleMarks: scale ? [scale.start, scale.end] : null,
    lengthIn: scale?.lengthIn ?? defaultLengths.lengthIn,
    corners: sheet?.corners ?? null,
    sheetWidthIn: sheet?.widthIn ?? defaultLengths.sheetWidthIn,
    sheetHeightIn: sheet?.heightIn ?? defaultLengths.sheetHeightIn,
    distanceYd: photo.distanceYd ?? null,
    bulletDiameterIn: photo.bulletDiameterIn ?? null,
    holes: logbook
      .listChildRows("impacts", photo.id)
      .flatMap(({ id, x, y, source, groupId = null }) => (x == null || y == null ? [] : { id, x, y, source, groupId })),
    groups: [...logbook.listChildRows("groups", photo.id)]
      .sort((first, second) => first.index - second.index)
      .map(({ id, aimPoint, stringId, distanceYd, clickValue, clickUnit }) => ({
        id,
        aimPoint,
        stringId,
        distanceYd,
        clickValue,
        clickUnit,
      })),
  };
};

export const getAnalyzedFields = (draft: AnalysisDraft): AnalyzedFields => {
  const { scaleMethod, scaleMarks, lengthIn, corners, sheetWidthIn: widthIn, sheetHeightIn: heightIn } = draft;
  const [isSheetMode, isLevel] = [scaleMethod === "corners", scaleMethod === "level-marks"];
  return {
    scale:
      !isSheetMode && scaleMarks && lengthIn ? { start: scaleMarks[0], end: scaleMarks[1], lengthIn, isLevel } : null,
    sheet: isSheetMode && corners && widthIn && heightIn ? { corners, widthIn, heightIn } : null,
    distanceYd: draft.distanceYd,
    bulletDiameterIn: draft.bulletDiameterIn,
  };
};

export const listGroupHoles = (draft: AnalysisDraft, groupId: string): DraftHole[] =>
  draft.holes.filter((hole) => hole.groupId === groupId);

/** Returns the groups that `saveDraft` keeps: those with holes, and those that were saved without any. */
export const listRetainedGroups = (logbook: LogbookReader, photo: Photo, draft: AnalysisDraft): DraftGroup[] =>
  draft.groups.filter(
    ({ id }) =>
      draft.holes.some(({ groupId }) => groupId === id) ||
      (logbook.getRow("groups", id) &&
        !logbook.listChildRows("impacts", photo.id).some(({ groupId }) => groupId === id)),
  );

export const measureDraft = (logbook: LogbookReader, photo: Photo, draft: AnalysisDraft): LoggedGroup[] => {
  const groups = listRetainedGroups(logbook, photo, draft).map((group, index) => ({ ...group, index }));
  return measureTarget(logbook, { ...photo, ...getAnalyzedFields(draft) }, groups, draft.holes);
};

const indexById = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

/**
 * Writes only what differs between `base`, the draft as it was loaded, and `draft`. Fields that the editor does not
 * know, such as a camera hit's `shotId`, and changes that arrived during the edit are therefore kept.
 */
export const saveDraft = (
  transaction: Transaction,
  logbook: LogbookReader,
  photo: Photo,
  base: AnalysisDraft,
  draft: AnalysisDraft,
): void => {
  const photoId = photo.id;
  transaction.updateRow("targetPhotos", photo, pickChangedValues(getAnalyzedFields(draft), getAnalyzedFields(base)));

  const [groupRows, baseGroups] = [indexById(logbook.listChildRows("groups", photoId)), indexById(base.groups)];
  draft.groups.forEach((group, index) => {
    const [row, baseGroup] = [groupRows.get(group.id), baseGroups.get(group.id)];
    const fields = { ...group, ...getClickSize(logbook, photo, group) };
    if (listGroupHoles(draft, group.id).length === 0) {
      // A group that was already empty is kept, because a live camera may be about to add hits to it.
      if (row && listGroupHoles(base, group.id).length > 0) transaction.deleteRow("groups", row);
    } else if (row && baseGroup)
      transaction.updateRow("groups", row, { ...pickChangedValues(fields, baseGroup), index });
    else transaction.insertRow("groups", { ...fields, photoId, index }, group.id);
  });

  const [baseHoles, holes] = [indexById(base.holes), indexById(draft.holes)];
  for (const row of logbook.listChildRows("impacts", photoId)) {
    const [baseHole, hole] = [baseHoles.get(row.id), holes.get(row.id)];
    if (baseHole && hole) transaction.updateRow("impacts", row, pickChangedValues(hole, baseHole));
    else if (baseHole) deleteHit(transaction, logbook, photo.tripId, row);
  }
  for (const hole of draft.holes) {
    if (!baseHoles.has(hole.id)) transaction.insertRow("impacts", { ...hole, photoId }, hole.id);
  }
};
