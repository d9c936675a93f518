import { Camera } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { createElement } from "react";
import type { PhotoService } from "../services/platform";
import { decodeJpeg, getImageSize } from "./image-decoder";
import { normalizePhoto, type TemporaryFiles } from "./normalize-photo";
import { RearCameraPreview } from "./RearCameraPreview";

export const createPhotoService = (temporaryFiles: TemporaryFiles): PhotoService => ({
  requestCameraPermission: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? "granted" : "denied"),
  CameraPreview: (props) => createElement(RearCameraPreview, { ...props, temporaryFiles }),
  pickPhoto: async () => {
    try {
      const source = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
      return source ? await normalizePhoto(source, temporaryFiles) : { kind: "cancelled" };
    } catch {
      // The picker itself rejects a file that it cannot read as an image.
      return { kind: "not-an-image" };
    }
  },
  getImageSize,
  decodeJpeg,
});
