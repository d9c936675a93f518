import type { Point } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import type { CanvasLine, CanvasMarker } from "./canvas-content";
import { convertToViewPoint, type CanvasLayout, type Viewport } from "./viewport";

/** In screen points. Each pair of `segmentPoints` is one straight line. */
export type Shape = { ring?: Point & { radius: number }; segmentPoints: Point[]; isSelected?: boolean };

/** What one frame shows over the background. */
export type SceneMarks = {
  layout: CanvasLayout;
  viewport: Viewport;
  markers: readonly CanvasMarker[];
  lines: readonly CanvasLine[];
  draggedId: string | null;
  dragPoint: ImagePoint;
  /** In screen points. */
  lassoPath: readonly Point[];
};

/** Returns the end points of four arms around the origin, the first along (`x`, `y`). */
const createArms = (innerRadius: number, outerRadius: number, x: number, y: number): Point[] =>
  [
    { x, y },
    { x: -y, y: x },
    { x: -x, y: -y },
    { x: y, y: -x },
  ].flatMap((direction) =>
    [innerRadius, outerRadius].map((radius) => ({ x: direction.x * radius, y: direction.y * radius })),
  );

/** In screen points. The arms of a draggable marker leave its centre open, so that the paper shows. */
const MARKER_GLYPHS: Record<CanvasMarker["kind"], { ringRadius: number; arms: Point[] }> = {
  hole: { ringRadius: 6, arms: [] },
  scale: { ringRadius: 18, arms: createArms(4, 17, 1, 0) },
  corner: { ringRadius: 18, arms: createArms(4, 17, Math.SQRT1_2, Math.SQRT1_2) },
  aim: { ringRadius: 9, arms: createArms(4, 18, 1, 0) },
  center: { ringRadius: 0, arms: createArms(0, 5, Math.SQRT1_2, Math.SQRT1_2) },
  caption: { ringRadius: 0, arms: [] },
};

/** In screen points: only a hole of known diameter grows with `zoom`. */
export const getRingRadius = (layout: CanvasLayout, zoom: number, { kind, diameter }: CanvasMarker): number => {
  "worklet";
  return diameter ? (diameter * layout.content.width * zoom) / 2 : MARKER_GLYPHS[kind].ringRadius;
};

const listSegmentPoints = (path: readonly Point[], isClosed?: boolean): Point[] => {
  "worklet";
  return (isClosed ? path : path.slice(0, -1)).flatMap((point, index) => [point, path[(index + 1) % path.length]!]);
};

export const listShapes = ({
  layout,
  viewport,
  markers,
  lines,
  draggedId,
  dragPoint,
  lassoPath,
}: SceneMarks): Shape[] => {
  "worklet";
  const locatePoint = (point: CanvasLine["points"][number]): Point =>
    convertToViewPoint(layout, viewport, point.id === draggedId ? dragPoint : point);
  const lineShapes = lines.map(({ points, isClosed, isSelected }): Shape => ({
    segmentPoints: listSegmentPoints(points.map(locatePoint), isClosed),
    isSelected,
  }));
  const markerShapes = markers.map((marker): Shape => {
    const { x, y } = locatePoint(marker);
    const radius = getRingRadius(layout, viewport.zoom, marker);
    return {
      ring: radius > 0 ? { x, y, radius } : undefined,
      segmentPoints: MARKER_GLYPHS[marker.kind].arms.map((arm) => ({ x: x + arm.x, y: y + arm.y })),
      isSelected: marker.isSelected,
    };
  });
  return lineShapes.concat(markerShapes, { segmentPoints: listSegmentPoints(lassoPath), isSelected: true });
};
