import { Skia, type SkImage } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";

/** Skia commits its tree asynchronously, so it can draw a replaced image for a few more frames. */
const DISPOSAL_DELAY_MS = 1_000;

/** Returns the image of `jpegBytes` and frees it after its replacement, without waiting for the garbage collector. */
export const useSkiaImage = (jpegBytes: Uint8Array | null): SkImage | null => {
  const [image, setImage] = useState<SkImage | null>(null);
  useEffect(() => {
    if (!jpegBytes) return setImage(null);
    // The copy gives a view its own buffer, which the native `fromBytes` reads whole.
    const data = Skia.Data.fromBytes(new Uint8Array(jpegBytes));
    const nextImage = Skia.Image.MakeImageFromEncoded(data);
    data.dispose();
    setImage(nextImage);
    return () => void setTimeout(() => nextImage?.dispose(), DISPOSAL_DELAY_MS);
  }, [jpegBytes]);
  return image;
};
