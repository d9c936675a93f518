import type { ImagePoint, Row } from "@cloverleaf/core/schema";
import { z } from "zod";
import type { CameraHit, FrameRegion, TargetCamera } from "../camera";
import type { Session } from "../session";
import type { LogbookReader } from "../store";
import { defineStoredValue, openStoredValue } from "../stored-value";
import { ignoreWriteFailure } from "./ignore-write-failure";
import { matchNearestFirst } from "./nearest-matching";
import type { FrameHoles } from "./record-camera-hits";
import { measureDistancePx } from "./sheet-groups";
import { listHits } from "./trip-rounds";
import { getImageFields, replaceSheetImage, translatePoint } from "./watched-sheet";

/** Shorter than a walk to the target, so the saved frame shows neither the shooter nor a fresh sheet. */
const MAX_PHOTO_DELAY_MS = 30_000;

/** The holes as the detector reported them, which later edits and deletions of their hits do not change. */
const REPORTED_HOLES = defineStoredValue(
  "reportedHoles",
  z.array(z.object({ x: z.number(), y: z.number(), detectedAt: z.number() })),
  [],
);

/** Returns the time after which a frame no longer serves as the image of `photo`. */
const getPhotoDeadline = (logbook: LogbookReader, photo: Row<"targetPhotos">): number => {
  const hitTimes = listHits(logbook, photo.id).map(({ detectedAt }) => detectedAt);
  const shotTimes = logbook
    .listChildRows("shotStrings", photo.tripId)
    .map(({ id }) => logbook.listChildRows("shots", id).at(-1)?.firedAt ?? 0);
  return hitTimes.length > 0 ? Math.max(...hitTimes, ...shotTimes) + MAX_PHOTO_DELAY_MS : Infinity;
};

export type SheetDetection = {
  /** Add it to a position on the stored photo to draw that position on the newest frame. */
  getFrameOffset(): ImagePoint;
  /** Makes the newest frame within `MAX_PHOTO_DELAY_MS` of a round the image of the stored photo. */
  saveLastFrame(): Promise<void>;
  stopDetection(): void;
};

type Options = {
  photo: Row<"targetPhotos">;
  /** The image of `photo`, which becomes the reference frame. */
  jpegBytes: Uint8Array;
  holeDiameterPx: number;
  region: FrameRegion;
  onHoles(frame: FrameHoles): void;
};

/** Reports the holes that are new since `photo` and its recorded hits, one frame at a time. */
export const startSheetDetection = (
  { store, storage, media }: Pick<Session, "store" | "storage" | "media">,
  camera: TargetCamera,
  { photo, jpegBytes, holeDiameterPx, region, onHoles }: Options,
): SheetDetection => {
  const storedHoles = openStoredValue(storage, REPORTED_HOLES);
  const reportedHoles = storedHoles.getState().filter(({ detectedAt }) => detectedAt > photo.takenAt);
  // After a restart the detector reports again the holes that are absent from the stored image.
  const repeatedPoints = new Set(reportedHoles);
  const receivedAt = reportedHoles.at(-1)?.detectedAt ?? photo.takenAt;
  const pendingHits: CameraHit[] = [];
  /** From the reference frame to the stored photo. */
  let photoOffset: ImagePoint = { x: 0, y: 0 };
  let savedAt = photo.takenAt;
  let photoView = camera.state.getState();

  const updatePhotoView = (): void => {
    const view = camera.state.getState();
    if (view.frame && view.frame.receivedAt <= getPhotoDeadline(store, photo)) photoView = view;
  };

  const flushHits = (): void => {
    const hits = pendingHits.splice(0);
    const { t: detectedAt, previousFrameAt } = hits[0]!;
    // A repeat comes in the first frame unless the hole was hidden, so a later hole must coincide closely.
    const tolerancePx = previousFrameAt === receivedAt ? holeDiameterPx : holeDiameterPx / 3;
    const repeats = matchNearestFirst(hits, [...repeatedPoints], (hit, point) => {
      const distancePx = measureDistancePx(photo, hit, point);
      return distancePx <= tolerancePx ? distancePx : null;
    });
    repeats.forEach(({ right }) => repeatedPoints.delete(right));
    const points = hits
      .filter((hit) => !repeats.some(({ left }) => left === hit))
      .map((hit) => translatePoint(hit, photoOffset));
    const currentPhoto = store.getRow("targetPhotos", photo.id);
    photoView = camera.state.getState();
    if (!currentPhoto || points.length === 0) return;
    reportedHoles.push(...points.map((point) => ({ ...point, detectedAt })));
    ignoreWriteFailure(() => storedHoles.setValue([...reportedHoles]));
    onHoles({ photo: currentPhoto, holeDiameterPx, points, detectedAt, previousFrameAt });
  };

  const referenceFrame = { bytes: jpegBytes, width: photo.widthPx, height: photo.heightPx, receivedAt };
  camera.startDetection({ referenceFrame, holeDiameterPx, region });
  // The camera emits the hits of one frame synchronously, so a microtask collects them all.
  const unsubscribeFromHits = camera.onHit((hit) => {
    if (pendingHits.push(hit) === 1) void Promise.resolve().then(flushHits);
  });
  const unsubscribeFromFrames = camera.state.subscribe(updatePhotoView);

  return {
    getFrameOffset: () => translatePoint(camera.state.getState().viewOffset, photoOffset, -1),
    saveLastFrame: async () => {
      updatePhotoView();
      const { frame, viewOffset } = photoView;
      if (!frame || frame.receivedAt <= savedAt) return;
      savedAt = frame.receivedAt;
      const imageFields = getImageFields(await media.addImage(frame.bytes), frame);
      const currentPhoto = store.getRow("targetPhotos", photo.id);
      if (!currentPhoto) return;
      store.commit("Save target picture", (transaction) =>
        replaceSheetImage(transaction, store, currentPhoto, imageFields, translatePoint(viewOffset, photoOffset, -1)),
      );
      photoOffset = viewOffset;
    },
    stopDetection: () => {
      unsubscribeFromHits();
      unsubscribeFromFrames();
      camera.stopDetection();
    },
  };
};
