/** Row-major pixels, four bytes each. */
export type RgbaImage = { data: Uint8Array; width: number; height: number };

/** Pixels from the top-left corner of an image. */
export type PixelPoint = { x: number; y: number };

/** One little-endian RGBA word a pixel, so that an interpreter reads all channels with one load. */
export type PackedImage = { pixels: Int32Array; width: number; height: number };

export const packImage = ({ data, width, height }: RgbaImage): PackedImage => {
  const alignedData = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return { pixels: new Int32Array(alignedData.buffer, alignedData.byteOffset, width * height), width, height };
};
