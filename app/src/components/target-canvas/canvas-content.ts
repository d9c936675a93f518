import type { ImagePoint } from "@cloverleaf/core/schema";

/** `jpegBytes` may be replaced several times a second, and is null while loading. A grid is square. */
export type CanvasBackground =
  | { kind: "photo"; jpegBytes: Uint8Array | null; widthPx: number; heightPx: number }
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
