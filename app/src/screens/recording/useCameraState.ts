import { createStore, useStore } from "zustand";
import { INITIAL_CAMERA_STATE, type TargetCamera, type TargetCameraState } from "../../services/camera/target-camera";

const ABSENT_CAMERA_STATE = createStore(() => INITIAL_CAMERA_STATE);

export const useCameraState = <Value>(
  camera: TargetCamera | undefined,
  select: (state: TargetCameraState) => Value,
): Value => useStore(camera?.state ?? ABSENT_CAMERA_STATE, select);
