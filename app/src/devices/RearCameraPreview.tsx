import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { CameraPreviewProps } from "../services/platform";
import { normalizePhoto, type TemporaryFiles } from "./normalize-photo";

type Props = CameraPreviewProps & { temporaryFiles: TemporaryFiles };

export const RearCameraPreview = ({ ref, isTorchOn, onReady, onError, temporaryFiles }: Props): ReactElement => {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      if (!cameraRef.current) throw new Error("capturePhoto was called after the preview unmounted");
      return normalizePhoto(await cameraRef.current.takePictureAsync(), temporaryFiles);
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
};
