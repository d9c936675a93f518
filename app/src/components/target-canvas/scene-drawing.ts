import { PaintStyle, PointMode, Skia, StrokeCap, type SkCanvas, type SkPicture } from "@shopify/react-native-skia";
import { PHOTO_MARKER_COLORS, type Palette } from "../../theme";
import { listShapes, type SceneMarks, type Shape } from "./scene-shapes";
import { convertToViewPoint } from "./viewport";

/** In screen points. */
const MARK_WIDTH = 1.5;
const OUTLINE_WIDTH = 3.5;
const GRID_WIDTH = 1;

const strokeShapes = (canvas: SkCanvas, shapes: readonly Shape[], color: string, strokeWidth: number): void => {
  "worklet";
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  // Skia draws a line with round caps as a path, for which it compiles several more shaders.
  paint.setStrokeCap(StrokeCap.Square);
  paint.setStrokeWidth(strokeWidth);
  paint.setColor(Skia.Color(color));
  for (const { ring } of shapes) if (ring) canvas.drawCircle(ring.x, ring.y, ring.radius, paint);
  const points = shapes.flatMap((shape) => shape.segmentPoints);
  // The native `drawPoints` throws on an empty array.
  if (points.length > 0) canvas.drawPoints(PointMode.Lines, points, paint);
  paint.dispose();
};

/** Strokes the marks over a dark outline, which shows on any paper. */
export const drawMarks = (canvas: SkCanvas, scene: SceneMarks): void => {
  "worklet";
  const shapes = listShapes(scene);
  const selectedShapes = shapes.filter((shape) => shape.isSelected);
  const otherShapes = shapes.filter((shape) => !shape.isSelected);
  strokeShapes(canvas, shapes, PHOTO_MARKER_COLORS.outline, OUTLINE_WIDTH);
  strokeShapes(canvas, otherShapes, PHOTO_MARKER_COLORS.stroke, MARK_WIDTH);
  strokeShapes(canvas, selectedShapes, PHOTO_MARKER_COLORS.selected, MARK_WIDTH);
};

/** `picture` fills the unit square. */
export const drawFrame = (canvas: SkCanvas, { layout, viewport }: SceneMarks, picture: SkPicture): void => {
  "worklet";
  const origin = convertToViewPoint(layout, viewport, { x: 0, y: 0 });
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(layout.content.width * viewport.zoom, layout.content.height * viewport.zoom);
  canvas.drawPicture(picture);
  canvas.restore();
};

/** Draws a square grid with axes through its centre. */
export const drawGrid = (
  canvas: SkCanvas,
  { layout, viewport }: SceneMarks,
  cellCount: number,
  colors: Palette,
): void => {
  "worklet";
  const createLinePair = (offset: number): Shape => ({
    segmentPoints: [
      { x: offset, y: 0 },
      { x: offset, y: 1 },
      { x: 0, y: offset },
      { x: 1, y: offset },
    ].map((point) => convertToViewPoint(layout, viewport, point)),
  });
  const { x, y } = convertToViewPoint(layout, viewport, { x: 0, y: 0 });
  const sideLength = layout.content.width * viewport.zoom;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.background));
  canvas.drawRect({ x, y, width: sideLength, height: sideLength }, paint);
  paint.dispose();
  const gridLines = Array.from({ length: cellCount + 1 }, (_, index) => createLinePair(index / cellCount));
  strokeShapes(canvas, gridLines, colors.surface, GRID_WIDTH);
  strokeShapes(canvas, [createLinePair(0.5)], colors.textSecondary, GRID_WIDTH);
};
