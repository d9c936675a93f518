import type { ImagePoint, Row } from "@cloverleaf/core/schema";
import type { CameraHit, FrameRegion, TargetCamera } from "../camera";
import type { Session } from "../session";
import { matchNearestFirst } from "./nearest-matching";
import type { FrameHoles } from "./record-camera-hits";
import { getImagePoint, measureDistancePx } from "./sheet-groups";
import { listHits } from "./trip-rounds";
import { getImageFields, replaceSheetImage, translatePoint } from "./watched-sheet";

export type SheetDetection = {
  /** Add it to a position on the stored photo to draw that position on the newest frame. */
  getFrameOffset(): ImagePoint;
  /** Makes the newest frame the image of the stored photo. */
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
  { store, media }: Pick<Session, "store" | "media">,
  camera: TargetCamera,
  { photo, jpegBytes, holeDiameterPx, region, onHoles }: Options,
): SheetDetection => {
  // After a restart the detector reports again the holes that are recorded but absent from the stored image.
  const recordedHits = listHits(store, photo.id).filter(
    (hit) => hit.source === "camera" && hit.detectedAt > photo.takenAt,
  );
  const repeatedPoints = new Set(recordedHits.map(getImagePoint));
  const receivedAt = Math.max(photo.takenAt, ...recordedHits.map((hit) => hit.detectedAt));
  const pendingHits: CameraHit[] = [];
  /** From the reference frame to the stored photo. */
  let photoOffset: ImagePoint = { x: 0, y: 0 };
  let savedAt = photo.takenAt;

  const flushHits = (): void => {
    const hits = pendingHits.splice(0);
    const { t: detectedAt, previousFrameAt } = hits[0]!;
    const repeats = matchNearestFirst(hits, [...repeatedPoints], (hit, point) => {
      const distancePx = measureDistancePx(photo, hit, point);
      return distancePx <= holeDiameterPx ? distancePx : null;
    });
    repeats.forEach(({ right }) => repeatedPoints.delete(right));
    const points = hits
      .filter((hit) => !repeats.some(({ left }) => left === hit))
      .map((hit) => translatePoint(hit, photoOffset));
    const currentPhoto = store.getRow("targetPhotos", photo.id);
    if (currentPhoto && points.length > 0)
      onHoles({ photo: currentPhoto, holeDiameterPx, points, detectedAt, previousFrameAt });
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
      const { frame, viewOffset } = camera.state.getState();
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
      camera.stopDetection();
    },
  };
};
