import type { RgbaImage } from "@cloverleaf/core/vision";
import type { ComponentType, Ref } from "react";

export const PHOTO_LIMITS = { maxSourceBytes: 60_000_000, maxSourcePixels: 110_000_000, maxEdgePx: 2400 } as const;

/** An upright JPEG without the source's metadata, at most `PHOTO_LIMITS.maxEdgePx` on its longer edge. */
export type JpegPhoto = { bytes: Uint8Array; width: number; height: number };

export type PhotoResult = { kind: "ok"; photo: JpegPhoto } | { kind: "not-an-image" } | { kind: "too-large" };

export type CameraHandle = {
  /** Call after `onReady`. Rejects when the camera fails. */
  capturePhoto(): Promise<PhotoResult>;
};

/** The rear camera's preview, which fills its parent. Mount it once the permission is granted. */
export type CameraPreviewProps = { ref: Ref<CameraHandle>; isTorchOn?: boolean; onReady(): void; onError(): void };

export type ImageSize = { width: number; height: number };

export type DecodeOptions = {
  /** The region to keep, in source pixels. Defaults to the whole image. */
  crop?: ImageSize & { x: number; y: number };
  /** The size to which the region is resampled, rounded to whole pixels. Defaults to the region's own. */
  size?: ImageSize;
};

export type PhotoService = {
  requestCameraPermission(): Promise<"granted" | "denied">;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Opens the system's photo picker, which needs no permission. Never rejects. */
  pickPhoto(): Promise<PhotoResult | { kind: "cancelled" }>;
  /** Reads only the header. Returns null when `bytes` is not an image. */
  getImageSize(bytes: Uint8Array): ImageSize | null;
  /** Decodes, crops and resamples in native code. Returns null when `bytes` is not an image. */
  decodeJpeg(bytes: Uint8Array, options?: DecodeOptions): Promise<RgbaImage | null>;
};
