import { FilterMode, MipmapMode, Skia, type SkPicture } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";

/** Skia commits its tree asynchronously, so it can draw a replaced picture for a few more frames. */
const DISPOSAL_FRAME_COUNT = 30;

/** Counts frames, because on a busy thread a timer can expire before the pending draw. */
const disposeAfterFrames = (picture: SkPicture | null, frameCount: number): void => {
  if (frameCount === 0) picture?.dispose();
  else requestAnimationFrame(() => disposeAfterFrames(picture, frameCount - 1));
};

/** Records the image, because Skia's `Image` element ignores mipmaps and so drops thin lines when zoomed out. */
const recordFrame = (jpegBytes: Uint8Array): SkPicture | null => {
  // The copy gives a view its own buffer, which the native `fromBytes` reads whole.
  const data = Skia.Data.fromBytes(new Uint8Array(jpegBytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return null;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, width: 1, height: 1 });
  canvas.scale(1 / image.width(), 1 / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  image.dispose();
  return picture;
};

/** Returns `jpegBytes` drawn in the unit square, and releases it once replaced: the garbage collector ignores its size. */
export const useFramePicture = (jpegBytes: Uint8Array | null): SkPicture | null => {
  const [picture, setPicture] = useState<SkPicture | null>(null);
  useEffect(() => {
    const nextPicture = jpegBytes && recordFrame(jpegBytes);
    setPicture(nextPicture);
    return () => disposeAfterFrames(nextPicture, DISPOSAL_FRAME_COUNT);
  }, [jpegBytes]);
  return picture;
};
