import * as imageDecoder from "@cloverleaf/app/devices/image-decoder";
import {
  type CameraPlatform,
  type CameraSource,
  createHttpCamera,
  type FramePoint,
  type TargetCamera,
} from "@cloverleaf/app/services/camera";
import { createFakeReplayCamera } from "./fake-replay-camera";
import { drawTargetSvg, FAKE_TARGET } from "./fake-target";

const REPLAY_CAMERA_HOST = "replay.localhost";

const browserPlatform: CameraPlatform = { fetchStream: (url, options) => fetch(url, options), photos: imageDecoder };

const renderFrameInBrowser = async (holes: readonly FramePoint[]): Promise<Uint8Array> => {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(drawTargetSvg(holes))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(FAKE_TARGET.width, FAKE_TARGET.height);
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
  return new Uint8Array(await jpeg.arrayBuffer());
};

/** Returns the hit-replaying fake for `REPLAY_CAMERA_HOST`, and the real camera for every other address. */
export const createDevelopmentCamera = (source: CameraSource): TargetCamera =>
  new URL(source.url).hostname === REPLAY_CAMERA_HOST
    ? createFakeReplayCamera({ renderFrame: renderFrameInBrowser })
    : createHttpCamera(browserPlatform, source);
