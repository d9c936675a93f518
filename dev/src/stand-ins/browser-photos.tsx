import { createPhotoService } from "@cloverleaf/app/devices/photos";
import type { PhotoService } from "@cloverleaf/app/services/platform";

const photos = createPhotoService({
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
});

export const browserPhotos: PhotoService = {
  ...photos,
  // In a browser, expo-camera reports readiness before its video element has a frame to capture.
  CameraPreview: (props) => (
    <div style={{ display: "contents" }} onCanPlayThroughCapture={() => props.onReady()}>
      <photos.CameraPreview {...props} onReady={() => {}} />
    </div>
  ),
};
