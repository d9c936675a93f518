/** Row-major pixels, four bytes each. */
export type RgbaImage = { data: Uint8Array; width: number; height: number };

/** Pixels from the top-left corner of an image. */
export type PixelPoint = { x: number; y: number };
