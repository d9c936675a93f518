import { useFocusEffect } from "@react-navigation/native";
import { useStore } from "zustand";
import { useRecorder } from "../../hooks";
import { CAMERA_PROBLEM_MESSAGES, type CameraFrame } from "../../services/camera";
import { useCameraState } from "./useCameraState";

type CameraPreview = {
  /** Null when no camera is saved. */
  url: string | null;
  /** Null unless connected, because the camera keeps the last frame of an earlier connection. */
  frame: CameraFrame | null;
  problemMessage: string | null;
  retryConnection(): void;
};

/** Connects the saved camera while the screen is focused. */
export const useCameraPreview = (): CameraPreview => {
  const { cameraLink } = useRecorder();
  const savedCamera = useStore(cameraLink.savedCamera);
  const { connection, frame } = useCameraState(savedCamera?.camera, (state) => state);
  useFocusEffect(cameraLink.acquireConnection);
  return {
    url: savedCamera?.source.url ?? null,
    frame: connection.status === "connected" ? frame : null,
    problemMessage: "failure" in connection ? CAMERA_PROBLEM_MESSAGES[connection.failure] : null,
    retryConnection: () => savedCamera?.camera.connect(),
  };
};
