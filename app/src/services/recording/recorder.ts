import { createChronograph, type Chronograph, type ShotDetails, type ShotListener } from "../chronograph";
import type { Unsubscribe } from "../observable";
import type { LifecycleState, PlatformServices } from "../platform";
import type { Session } from "../session";
import type { DeviceStorage } from "../stored-value";
import { createWeatherMeter, type WeatherMeter } from "../weather-meter";
import { createActiveStringHistory } from "./active-string-history";
import { createCameraLink, type CameraLink } from "./camera-link";
import { createCameraWatcher, type CameraWatcher } from "./camera-watcher";
import { recordCameraHits, type FrameHoles } from "./record-camera-hits";
import { recordReadings, type Reading } from "./record-reading";
import type { ShotString } from "./trip-rounds";

/** A chronograph's clock counts whole seconds, and is set to the second. */
const DEVICE_CLOCK_TOLERANCE_MS = 2_000;

export type RecorderEvent =
  | { kind: "reading"; velocityFps: number | null; isAssigned: boolean; isRecovered: boolean }
  | { kind: "hit" }
  | { kind: "reading-failed"; velocityFps: number | null; error: unknown }
  | { kind: "hit-failed" | "camera-failed"; error: unknown };

/** Records what the devices report into one account's logbook, whichever screen is open. */
export type Recorder = {
  chronograph: Chronograph;
  weatherMeter: WeatherMeter;
  cameraLink: CameraLink;
  cameraWatcher: CameraWatcher;
  onEvent(listener: (event: RecorderEvent) => void): Unsubscribe;
  /** Connects the saved devices. The returned function disconnects them. */
  startRecording(): Unsubscribe;
};

export const createRecorder = (
  services: Pick<PlatformServices, "bleTransport" | "lifecycle" | "secretStore" | "createTargetCamera">,
  deviceStorage: DeviceStorage,
  session: Pick<Session, "store" | "storage" | "media">,
): Recorder => {
  const { store } = session;
  const chronograph = createChronograph(services.bleTransport, deviceStorage);
  const history = createActiveStringHistory(store, session.storage);
  const cameraLink = createCameraLink(services);
  const listeners = new Set<(event: RecorderEvent) => void>();

  const emitEvent = (event: RecorderEvent): void => listeners.forEach((listener) => listener(event));
  const reportCameraFailure = (error: unknown): void => emitEvent({ kind: "camera-failed", error });

  const findReadingString = ({ firedAt, timeSource }: ShotDetails): ShotString | undefined => {
    if (timeSource === "device-clock")
      return history.findRecordingString(firedAt) ?? history.findRecordingString(firedAt + DEVICE_CLOCK_TOLERANCE_MS);
    // A shot without a time could belong to any string that was active during the outage.
    if (timeSource === "estimated" && history.hasChangedSinceConnection()) return undefined;
    return history.findRecordingString();
  };

  const handleReading: ShotListener = (velocityFps, details) => {
    const { shotId: id, firedAt, timeSource } = details;
    const isRecovered = timeSource !== "live";
    // Another phone may have recorded the shot. Saving it again would take it out of its string, or undelete it.
    if (isRecovered && (store.getRow("shots", id) || store.isDeleted("shots", id))) return;
    if (!isRecovered) history.recordConnection();
    const reading: Reading = { id, firedAt, velocityFps, source: "chrono" };
    if (timeSource === "estimated") reading.isTimeEstimated = true;
    const shotString = findReadingString(details);
    try {
      store.commit("Record shot", (transaction) => {
        if (shotString) recordReadings(transaction, store, shotString, [reading], { isDelayed: isRecovered });
        else transaction.insertRow("shots", { ...reading, stringId: null }, id);
      });
    } catch (error) {
      emitEvent({ kind: "reading-failed", velocityFps, error });
      // The driver delivers the shot again at its next recovery.
      throw error;
    }
    emitEvent({ kind: "reading", velocityFps, isRecovered, isAssigned: shotString !== undefined });
  };

  const handleHoles = (frame: FrameHoles): void => {
    const shotString = history.findRecordingString(frame.detectedAt);
    const activeString = shotString?.tripId === frame.photo.tripId ? shotString : undefined;
    try {
      store.commit("Record hit", (transaction) => recordCameraHits(transaction, store, frame, activeString));
    } catch (error) {
      return emitEvent({ kind: "hit-failed", error });
    }
    emitEvent({ kind: "hit" });
  };

  const handleLifecycleChange = (state: LifecycleState): void => {
    if (state === "active") chronograph.connectDevice();
    if (state !== "inactive") cameraLink.setForeground(state === "active");
  };

  const cameraWatcher = createCameraWatcher(session, cameraLink, {
    onHoles: handleHoles,
    onFailure: reportCameraFailure,
  });

  return {
    chronograph,
    cameraLink,
    cameraWatcher,
    weatherMeter: createWeatherMeter(services.bleTransport, deviceStorage),
    onEvent: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    startRecording: () => {
      const cleanups = [
        history.startTracking(),
        cameraWatcher.startTracking(),
        chronograph.onShot(handleReading),
        chronograph.state.subscribe((_state, previous) => {
          if (previous.connectionState === "connected") history.recordConnection();
        }),
        services.lifecycle.onStateChange(handleLifecycleChange),
        chronograph.disconnectDevice,
      ];
      chronograph.connectDevice();
      cameraLink.loadCamera().catch(reportCameraFailure);
      return () => cleanups.forEach((cleanUp) => cleanUp());
    },
  };
};
