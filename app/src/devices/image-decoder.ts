import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, type SkImage } from "@shopify/react-native-skia";
import type { PhotoService } from "../services/platform";

/** Frees the image at once, since the garbage collector is too slow for a stream of camera frames. */
const readEncodedImage = <Value>(bytes: Uint8Array, read: (image: SkImage) => Value): Value | null => {
  // The native `fromBytes` reads the whole underlying buffer, ignoring the offset and length of a view.
  const data = Skia.Data.fromBytes(bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    return image && read(image);
  } finally {
    image?.dispose();
    data.dispose();
  }
};

export const getImageSize: PhotoService["getImageSize"] = (bytes) =>
  readEncodedImage(bytes, (image) => ({ width: image.width(), height: image.height() }));

export const decodeJpeg: PhotoService["decodeJpeg"] = async (bytes, options = {}) =>
  readEncodedImage(bytes, (image) => {
    const { crop = { x: 0, y: 0, width: image.width(), height: image.height() }, size = crop } = options;
    const width = Math.max(1, Math.round(size.width));
    const height = Math.max(1, Math.round(size.height));
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new RangeError(`Cannot allocate a surface of ${width}×${height} pixels`);
    try {
      const canvas = surface.getCanvas();
      // The native `drawImageRectOptions` uses a strict source rectangle, which disables mipmaps and so aliases.
      canvas.scale(width / crop.width, height / crop.height);
      canvas.drawImageOptions(image, -crop.x, -crop.y, FilterMode.Linear, MipmapMode.Linear);
      const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      const data = canvas.readPixels(0, 0, format);
      return data instanceof Uint8Array ? { data, width, height } : null;
    } finally {
      surface.dispose();
    }
  });
