import { waitForDelay } from "@cloverleaf/core/scheduling";
import { Camera } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { createElement } from "react";
import { Platform } from "react-native";
import type { PhotoService } from "../services/platform";
import { decodeJpeg, getImageSize } from "./image-decoder";
import { normalizePhoto, type TemporaryFiles } from "./normalize-photo";
import { RearCameraPreview } from "./RearCameraPreview";

/**
 * The iOS picker reports its result as its closing animation starts, and never reports the end. A modal that unmounts
 * under the picker stays presented, and blocks every touch.
 */
const PICKER_DISMISSAL_MS = 700;

export const createPhotoService = (temporaryFiles: TemporaryFiles): PhotoService => ({
  requestCameraPermission: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? "granted" : "denied"),
  CameraPreview: (props) => createElement(RearCameraPreview, { ...props, temporaryFiles }),
  pickPhoto: async () => {
    try {
      const source = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
      if (!source) return { kind: "cancelled" };
      const [result] = await Promise.all([
        normalizePhoto(source, temporaryFiles),
        Platform.OS === "ios" && waitForDelay(PICKER_DISMISSAL_MS),
      ]);
      return result;
    } catch {
      // The picker itself rejects a file that it cannot read as an image.
      return { kind: "not-an-image" };
    }
  },
  getImageSize,
  decodeJpeg,
});
