import type { Row } from "@cloverleaf/core/schema";
import type { TargetCamera, TargetCameraState } from "../camera/target-camera";
import type { LogbookReader } from "../store";
import { MAX_FRAME_INTERVAL_MS } from "./record-camera-hits";
import { listHits } from "./trip-rounds";

/** Shorter than a walk to the target, so the saved frame shows neither the shooter nor a fresh sheet. */
const MAX_PHOTO_DELAY_MS = 30_000;
/** This many frames after an outage may be stale or unusable, and so fail to show the holes made during it. */
const RECOVERY_FRAME_COUNT = 5;
/** Covers the frames that arrive during one analysis. */
const MAX_ARRIVAL_COUNT = 50;

/** Returns the time after which a frame no longer serves as the image of `photo`. */
const getPhotoDeadline = (logbook: LogbookReader, photo: Row<"targetPhotos">): number => {
  const hitTimes = listHits(logbook, photo.id).map(({ detectedAt }) => detectedAt);
  const shotTimes = logbook
    .listChildRows("shotStrings", photo.tripId)
    .map(({ id }) => logbook.listChildRows("shots", id).at(-1)?.firedAt ?? 0);
  return hitTimes.length > 0 ? Math.max(...hitTimes, ...shotTimes) + MAX_PHOTO_DELAY_MS : Infinity;
};

type FrameTracker = {
  /** Returns the start of an outage that ended just before the frame of `receivedAt`, or Infinity. */
  getOutageStart(receivedAt: number): number;
  /** Returns the newest view that showed a new hole or came within `MAX_PHOTO_DELAY_MS` of a round. */
  getPhotoView(): TargetCameraState;
  keepCurrentView(): void;
  stopTracking(): void;
};

export const trackFrames = (
  logbook: LogbookReader,
  camera: TargetCamera,
  photo: Row<"targetPhotos">,
  referenceReceivedAt: number,
): FrameTracker => {
  let arrivalTimes = [referenceReceivedAt];
  let photoView = camera.state.getState();

  const handleView = (view: TargetCameraState): void => {
    const receivedAt = view.frame?.receivedAt ?? 0;
    if (receivedAt > arrivalTimes.at(-1)!) arrivalTimes = [...arrivalTimes, receivedAt].slice(-MAX_ARRIVAL_COUNT);
    if (receivedAt <= getPhotoDeadline(logbook, photo)) photoView = view;
  };

  return {
    getOutageStart: (receivedAt) => {
      const times = arrivalTimes.filter((time) => time <= receivedAt).slice(-RECOVERY_FRAME_COUNT - 1);
      return times.find((time, index) => (times[index + 1] ?? time) - time > MAX_FRAME_INTERVAL_MS) ?? Infinity;
    },
    getPhotoView: () => {
      handleView(camera.state.getState());
      return photoView;
    },
    keepCurrentView: () => void (photoView = camera.state.getState()),
    stopTracking: camera.state.subscribe(handleView),
  };
};
