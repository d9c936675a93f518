import type { ImagePoint } from "@cloverleaf/core/schema";
import { createStore } from "zustand/vanilla";
import type { CameraFrame, FrameRegion, TargetCamera } from "../camera";
import type { Observable, Unsubscribe } from "../observable";
import type { Session } from "../session";
import { openStoredValue } from "../stored-value";
import { listPhotoStrings } from "../trips";
import type { CameraLink } from "./camera-link";
import { moveAimPoint } from "./live-target";
import type { FrameHoles } from "./record-camera-hits";
import { startSheetDetection, type SheetDetection } from "./sheet-detection";
import type { ShotString } from "./trip-rounds";
import { getHoleDiameterPx, getImageFields, WATCHED_SHEET, type SheetSetup } from "./watched-sheet";

/** After this long the sheet has probably been replaced, so a reopened string needs a new setup. */
const MAX_RESUME_DELAY_MS = 600_000;

export type CameraWatch = {
  tripId: string;
  photoId: string;
  region: FrameRegion;
  camera: TargetCamera;
  getFrameOffset(): ImagePoint;
};

/** Watches one sheet for as long as a string of its trip is recording, whichever string is active. */
export type CameraWatcher = {
  watch: Observable<CameraWatch | null>;
  /** Saves `frame` as a photo of the trip and watches it. Rejects when it cannot be saved. */
  startWatching(shotString: ShotString, frame: CameraFrame, setup: SheetSetup): Promise<void>;
  /** Leaves the last frame on the trip. `undo` watches that sheet again, unless another has been set up since. */
  stopWatching(): { undo(): void };
  /** Resumes the stored sheet whenever a camera is loaded, and follows the ending and reopening of strings. */
  startTracking(): Unsubscribe;
};

type Listeners = { onHoles(frame: FrameHoles): void; onFailure(error: unknown): void };

export const createCameraWatcher = (
  session: Pick<Session, "store" | "storage" | "media">,
  cameraLink: CameraLink,
  { onHoles, onFailure }: Listeners,
): CameraWatcher => {
  const { store, storage, media } = session;
  const storedSheet = openStoredValue(storage, WATCHED_SHEET);
  const watch = createStore<CameraWatch | null>(() => null);
  let running: { detection: SheetDetection; releaseConnection: Unsubscribe; recordingCount: number } | null = null;
  /** Incremented to cancel a resumption that is still reading its image. */
  let generation = 0;
  /** The last stop that an ended string or a deletion caused. */
  let automaticStop: { photoId: string; stoppedAt: number; undo(): void } | null = null;

  const countRecordingStrings = (tripId: string): number =>
    store.listChildRows("shotStrings", tripId).filter(({ state }) => state === "recording").length;

  const suspendDetection = (): void => {
    generation++;
    running?.detection.stopDetection();
    running?.releaseConnection();
    running = null;
    watch.setState(null, true);
  };

  const resumeDetection = async (): Promise<void> => {
    suspendDetection();
    const [sheet, camera, startGeneration] = [
      storedSheet.getState(),
      cameraLink.savedCamera.getState()?.camera,
      generation,
    ];
    if (!sheet?.isWatching) return;
    const photo = store.getRow("targetPhotos", sheet.photoId);
    const holeDiameterPx = photo && getHoleDiameterPx(photo);
    const jpegBytes = photo && (await media.readImage(photo.fileRef));
    if (generation !== startGeneration) return;
    const recordingCount = photo ? countRecordingStrings(photo.tripId) : 0;
    if (!camera || !holeDiameterPx || !jpegBytes || recordingCount === 0) return finishSheet();

    const { photoId, region } = sheet;
    const detection = startSheetDetection(session, camera, { photo, jpegBytes, holeDiameterPx, region, onHoles });
    running = { detection, recordingCount, releaseConnection: cameraLink.acquireConnection() };
    watch.setState({ tripId: photo.tripId, photoId, region, camera, getFrameOffset: detection.getFrameOffset }, true);
  };

  const finishSheet = async (): Promise<void> => {
    const saving = running?.detection.saveLastFrame().catch(onFailure);
    suspendDetection();
    const sheet = storedSheet.getState();
    if (sheet) storedSheet.setValue({ ...sheet, isWatching: false });
    await saving;
  };

  const stopWatching: CameraWatcher["stopWatching"] = () => {
    const sheet = storedSheet.getState();
    const finishing = finishSheet().catch(onFailure);
    const resumeSheet = async (): Promise<void> => {
      // The last frame becomes the reference, so it must be stored first.
      await finishing;
      if (storedSheet.getState()?.photoId !== sheet?.photoId) return;
      storedSheet.setValue(sheet);
      await resumeDetection();
    };
    return { undo: () => void resumeSheet().catch(onFailure) };
  };

  /** A new setup would split the group of a string that records again, so its sheet is resumed. */
  const resumeReopenedSheet = (): void => {
    if (!automaticStop || Date.now() - automaticStop.stoppedAt > MAX_RESUME_DELAY_MS) return;
    const photo = store.getRow("targetPhotos", automaticStop.photoId);
    if (!photo || !listPhotoStrings(store, photo).some(({ state }) => state === "recording")) return;
    automaticStop.undo();
    automaticStop = null;
  };

  const handleLogbookChange = (): void => {
    const currentWatch = watch.getState();
    if (!running || !currentWatch) return resumeReopenedSheet();
    const previousCount = running.recordingCount;
    running.recordingCount = countRecordingStrings(currentWatch.tripId);
    if (running.recordingCount === 0 || !store.getRow("targetPhotos", currentWatch.photoId))
      automaticStop = { ...stopWatching(), photoId: currentWatch.photoId, stoppedAt: Date.now() };
    else if (running.recordingCount < previousCount) running.detection.saveLastFrame().catch(onFailure);
  };

  return {
    watch,
    stopWatching,
    startWatching: async ({ id: stringId, tripId }, frame, { aimPoint, region, ...geometry }) => {
      const imageFields = getImageFields(await media.addImage(frame.bytes), frame);
      const { result: photoId } = store.commit("Start camera", (transaction) => {
        const photo = transaction.insertRow("targetPhotos", { tripId, ...imageFields, ...geometry });
        moveAimPoint(transaction, store, photo, stringId, aimPoint);
        return photo.id;
      });
      storedSheet.setValue({ photoId, region, isWatching: true });
      await resumeDetection();
    },
    startTracking: () => {
      const cleanups = [
        cameraLink.savedCamera.subscribe(() => void resumeDetection().catch(onFailure)),
        store.versions.subscribe(handleLogbookChange),
        suspendDetection,
      ];
      return () => cleanups.forEach((cleanUp) => cleanUp());
    },
  };
};
