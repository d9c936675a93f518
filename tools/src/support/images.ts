import type { RgbaImage } from "@cloverleaf/core/vision";
import sharp from "sharp";

export const decodeImage = async (source: string | Uint8Array): Promise<RgbaImage> => {
  const { data, info } = await sharp(source)
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), width: info.width, height: info.height };
};
