import { computeDistancePx } from "@cloverleaf/core/groups";
import { matchNearestFirst } from "@cloverleaf/core/math";
import type { ImagePoint, Row } from "@cloverleaf/core/schema";
import { z } from "zod";
import type { CameraHit, FrameRegion, TargetCamera } from "../camera";
import type { Session } from "../session";
import { ignoreWriteFailure } from "../ignore-write-failure";
import { defineStoredValue, openStoredValue } from "../stored-value";
import { trackFrames } from "./frame-tracker";
import type { FrameHoles } from "./record-camera-hits";
import { getImageFields, replaceSheetImage, translatePoint } from "./watched-sheet";

/** The holes as the detector reported them, which later edits and deletions of their hits do not change. */
const REPORTED_HOLES = defineStoredValue(
  "reportedHoles",
  z.array(z.object({ x: z.number(), y: z.number(), detectedAt: z.number() })),
  [],
);

export type SheetDetection = {
  /** Add it to a position on the stored photo to draw that position on the newest frame. */
  getFrameOffset(): ImagePoint;
  /** Makes a frame that follows the last round the image of the stored photo. */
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
  const frames = trackFrames(store, camera, photo, receivedAt);

  const flushHits = (): void => {
    const hits = pendingHits.splice(0);
    const { t: detectedAt, previousFrameAt } = hits[0]!;
    // A repeat comes in the first frame unless the hole was hidden, so a later hole must coincide closely.
    const tolerancePx = previousFrameAt === receivedAt ? holeDiameterPx : holeDiameterPx / 3;
    const repeats = matchNearestFirst(hits, [...repeatedPoints], (hit, point) => {
      const distancePx = computeDistancePx(photo, hit, point);
      return distancePx <= tolerancePx ? distancePx : null;
    });
    repeats.forEach(({ right }) => repeatedPoints.delete(right));
    const points = hits
      .filter((hit) => !repeats.some(({ left }) => left === hit))
      .map((hit) => translatePoint(hit, photoOffset));
    const currentPhoto = store.getRow("targetPhotos", photo.id);
    frames.keepCurrentView();
    if (!currentPhoto || points.length === 0) return;
    reportedHoles.push(...points.map((point) => ({ ...point, detectedAt })));
    ignoreWriteFailure(() => storedHoles.setValue([...reportedHoles]));
    onHoles({
      photo: currentPhoto,
      holeDiameterPx,
      points,
      detectedAt,
      previousFrameAt: Math.min(previousFrameAt, frames.getOutageStart(previousFrameAt)),
    });
  };

  const referenceFrame = { bytes: jpegBytes, width: photo.widthPx, height: photo.heightPx, receivedAt };
  camera.startDetection({ referenceFrame, holeDiameterPx, region });
  // The camera emits the hits of one frame synchronously, so a microtask collects them all.
  const unsubscribe = camera.onHit((hit) => {
    if (pendingHits.push(hit) === 1) void Promise.resolve().then(flushHits);
  });

  return {
    getFrameOffset: () => translatePoint(camera.state.getState().viewOffset, photoOffset, -1),
    saveLastFrame: async () => {
      const { frame, viewOffset } = frames.getPhotoView();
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
      unsubscribe();
      frames.stopTracking();
      camera.stopDetection();
    },
  };
};
