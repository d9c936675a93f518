import type { ImagePoint } from "@cloverleaf/core/schema";

/** A stored photo, a camera frame, which may be replaced several times a second, or a square grid. */
export type CanvasBackground =
  | { kind: "photo"; uri: string | null | undefined; widthPx: number; heightPx: number }
  | { kind: "frame"; jpegBytes: Uint8Array; widthPx: number; heightPx: number }
  | { kind: "grid"; cellCount: number };

/** `x` and `y` are fractions of the background from its top left. */
export type CanvasMarker = ImagePoint & {
  id: string;
  /** `center` is a group's centroid, and `caption` draws only `label`, centred above the point. */
  kind: "hole" | "scale" | "corner" | "aim" | "center" | "caption";
  /** A hole's diameter as a fraction of the background's width. Without it the hole has a fixed size on screen. */
  diameter?: number;
  label?: string;
  isSelected?: boolean;
  isDraggable?: boolean;
};

/** A polyline. A point with a marker's `id` follows that marker during a drag. */
export type CanvasLine = {
  points: readonly (ImagePoint & { id?: string })[];
  isClosed?: boolean;
  isSelected?: boolean;
};
