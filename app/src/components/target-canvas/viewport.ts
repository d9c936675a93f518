import type { Point } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import type { CanvasMarker } from "./canvas-content";

const MAX_ZOOM = 24;

export type Size = { width: number; height: number };

/** `content` is the size of the background at zoom 1, where it just fits `view`. Both are in screen points. */
export type CanvasLayout = { view: Size; content: Size };

/** `x` and `y` are the image point at the centre of the view. */
export type Viewport = ImagePoint & { zoom: number };

export const FULL_VIEWPORT: Viewport = { x: 0.5, y: 0.5, zoom: 1 };

export const computeLayout = (view: Size, aspectRatio: number): CanvasLayout => {
  const width = Math.min(view.width, view.height * aspectRatio);
  return { view, content: { width, height: width / aspectRatio } };
};

const clampValue = (value: number, minimum: number, maximum: number): number => {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
};

/** Allows some overscroll when zoomed, so that a corner of the image can be moved clear of the zoom buttons. */
export const clampViewport = (viewport: Viewport): Viewport => {
  "worklet";
  const zoom = clampValue(viewport.zoom, 1, MAX_ZOOM);
  const margin = 0.5 / (zoom * zoom);
  return { zoom, x: clampValue(viewport.x, margin, 1 - margin), y: clampValue(viewport.y, margin, 1 - margin) };
};

export const convertToImagePoint = ({ view, content }: CanvasLayout, viewport: Viewport, point: Point): ImagePoint => {
  "worklet";
  return {
    x: viewport.x + (point.x - view.width / 2) / (content.width * viewport.zoom),
    y: viewport.y + (point.y - view.height / 2) / (content.height * viewport.zoom),
  };
};

export const convertToViewPoint = ({ view, content }: CanvasLayout, viewport: Viewport, point: ImagePoint): Point => {
  "worklet";
  return {
    x: view.width / 2 + (point.x - viewport.x) * content.width * viewport.zoom,
    y: view.height / 2 + (point.y - viewport.y) * content.height * viewport.zoom,
  };
};

export const clampToImage = ({ x, y }: ImagePoint): ImagePoint => {
  "worklet";
  return { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) };
};

/** Moves the image by `change` screen points. */
export const panViewport = ({ content }: CanvasLayout, { x, y, zoom }: Viewport, change: Point): Viewport => {
  "worklet";
  return clampViewport({ zoom, x: x - change.x / (content.width * zoom), y: y - change.y / (content.height * zoom) });
};

/** Multiplies the zoom by `factor`, keeping the image point under `focalPoint` fixed. */
export const zoomViewport = (layout: CanvasLayout, viewport: Viewport, factor: number, focalPoint: Point): Viewport => {
  "worklet";
  const { x, y } = convertToImagePoint(layout, viewport, focalPoint);
  const change = { x: focalPoint.x - layout.view.width / 2, y: focalPoint.y - layout.view.height / 2 };
  return panViewport(layout, { x, y, zoom: clampValue(viewport.zoom * factor, 1, MAX_ZOOM) }, change);
};

/** Returns the viewport that just contains `points`, or the whole image for none. */
export const fitViewport = ({ view, content }: CanvasLayout, points: readonly ImagePoint[]): Viewport => {
  if (points.length === 0) return FULL_VIEWPORT;
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const zoom = Math.min(view.width / ((right - left) * content.width), view.height / ((bottom - top) * content.height));
  return clampViewport({ x: (left + right) / 2, y: (top + bottom) / 2, zoom });
};

/** Returns the nearest marker that has `viewPoint` within its own radius or within `minRadius` screen points. */
export const findMarkerAt = (
  layout: CanvasLayout,
  viewport: Viewport,
  markers: readonly CanvasMarker[],
  viewPoint: Point,
  minRadius: number,
): CanvasMarker | null => {
  "worklet";
  let nearestMarker: CanvasMarker | null = null;
  let minDistance = Infinity;
  for (const marker of markers) {
    const { x, y } = convertToViewPoint(layout, viewport, marker);
    const distance = Math.hypot(x - viewPoint.x, y - viewPoint.y);
    const radius = ((marker.diameter ?? 0) * layout.content.width * viewport.zoom) / 2;
    if (distance > Math.max(radius, minRadius) || distance > minDistance) continue;
    nearestMarker = marker;
    minDistance = distance;
  }
  return nearestMarker;
};
