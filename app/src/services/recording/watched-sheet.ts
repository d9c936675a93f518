import { createTargetMapping } from "@cloverleaf/core/groups";
import { idSchema, type ImagePoint, type Row, type RowFields } from "@cloverleaf/core/schema";
import { z } from "zod";
import type { CameraFrame, FrameRegion } from "../camera";
import type { LogbookReader, Transaction } from "../store";
import { defineStoredValue } from "../stored-value";
import { getImagePoint } from "./sheet-groups";

type Photo = Row<"targetPhotos">;
type ImageFields = Pick<RowFields<"targetPhotos">, "fileRef" | "widthPx" | "heightPx" | "takenAt">;

/** What the user marks on a camera frame before the camera watches it. */
export type SheetSetup = {
  scale: NonNullable<Photo["scale"]>;
  bulletDiameterIn: number;
  aimPoint: ImagePoint;
  region: FrameRegion;
};

const regionSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

/** The sheet that the camera watches or last watched. The next setup starts from its marks. */
export const WATCHED_SHEET = defineStoredValue(
  "watchedSheet",
  z.object({ photoId: idSchema, region: regionSchema, isWatching: z.boolean() }).nullable(),
  null,
);

export const translatePoint = (point: ImagePoint, offset: ImagePoint, sign: 1 | -1 = 1): ImagePoint => ({
  x: point.x + sign * offset.x,
  y: point.y + sign * offset.y,
});

export const listRegionCorners = ({ x, y, width, height }: FrameRegion): [ImagePoint, ImagePoint] => [
  { x, y },
  { x: x + width, y: y + height },
];

export const getHoleDiameterPx = (photo: Photo): number | null =>
  (photo.bulletDiameterIn && createTargetMapping(photo).mapping?.computeHoleDiameterPx(photo.bulletDiameterIn)) || null;

export const getImageFields = (fileRef: string, frame: CameraFrame): ImageFields => ({
  fileRef,
  widthPx: frame.width,
  heightPx: frame.height,
  takenAt: frame.receivedAt,
});

/** Replaces the image of `photo` with a frame whose view has moved by `offset`, and moves every mark with it. */
export const replaceSheetImage = (
  transaction: Transaction,
  logbook: LogbookReader,
  photo: Photo,
  imageFields: ImageFields,
  offset: ImagePoint,
): void => {
  const movePoint = (point: ImagePoint): ImagePoint => translatePoint(point, offset);
  const { scale, sheet } = photo;
  transaction.updateRow("targetPhotos", photo, {
    ...imageFields,
    scale: scale && { ...scale, start: movePoint(scale.start), end: movePoint(scale.end) },
    sheet: sheet && { ...sheet, corners: sheet.corners.map(movePoint) as typeof sheet.corners },
  });
  for (const group of logbook.listChildRows("groups", photo.id)) {
    if (group.aimPoint) transaction.updateRow("groups", group, { aimPoint: movePoint(group.aimPoint) });
  }
  for (const impact of logbook.listChildRows("impacts", photo.id)) {
    transaction.updateRow("impacts", impact, movePoint(getImagePoint(impact)));
  }
};
