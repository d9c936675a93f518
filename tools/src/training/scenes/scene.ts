import type { PixelPoint, RgbaImage } from "@cloverleaf/core/vision";

type SceneLabels = { holeDiameterPx: number; holes: PixelPoint[] };

/** An image with its true holes and the diameter that the detector is told. */
export type Scene = SceneLabels & { image: RgbaImage };

export type EncodedScene = SceneLabels & { jpeg: Uint8Array };
