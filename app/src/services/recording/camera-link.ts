import { createStore } from "zustand/vanilla";
import type { CameraSource, TargetCamera } from "../camera";
import { deleteCameraSource, loadCameraSource, saveCameraSource } from "../camera/saved-camera";
import type { Observable, Unsubscribe } from "../observable";
import type { PlatformServices } from "../platform";

export type SavedCamera = { source: CameraSource; camera: TargetCamera };

/** The saved camera. It is connected only while it has a user and the app is in the foreground. */
export type CameraLink = {
  savedCamera: Observable<SavedCamera | null>;
  loadCamera(): Promise<void>;
  /** Null forgets the camera. Rejects when the secure store fails. */
  saveCamera(source: CameraSource | null): Promise<void>;
  acquireConnection(): Unsubscribe;
  setForeground(isInForeground: boolean): void;
};

export const createCameraLink = ({
  secretStore,
  createTargetCamera,
}: Pick<PlatformServices, "secretStore" | "createTargetCamera">): CameraLink => {
  const savedCamera = createStore<SavedCamera | null>(() => null);
  let userCount = 0;
  let isInForeground = true;

  const updateConnection = (): void => {
    const camera = savedCamera.getState()?.camera;
    if (isInForeground && userCount > 0) camera?.connect();
    else camera?.disconnect();
  };
  const replaceCamera = (source: CameraSource | null): void => {
    savedCamera.getState()?.camera.disconnect();
    savedCamera.setState(source && { source, camera: createTargetCamera(source) }, true);
    updateConnection();
  };

  return {
    savedCamera,
    loadCamera: async () => replaceCamera(await loadCameraSource(secretStore)),
    saveCamera: async (source) => {
      await (source ? saveCameraSource(secretStore, source) : deleteCameraSource(secretStore));
      replaceCamera(source);
    },
    acquireConnection: () => {
      userCount++;
      updateConnection();
      return () => {
        if (--userCount === 0) updateConnection();
      };
    },
    setForeground: (nextIsInForeground) => {
      isInForeground = nextIsInForeground;
      updateConnection();
    },
  };
};
