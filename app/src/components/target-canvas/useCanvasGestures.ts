import type { Point } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import { useState } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { CanvasMarker } from "./canvas-content";
import {
  clampToImage,
  convertToImagePoint,
  convertToViewPoint,
  findMarkerAt,
  panViewport,
  zoomViewport,
  type CanvasLayout,
  type Viewport,
} from "./viewport";

/** Screen points. A tap's radius is the smaller, so that a hole can be added beside another. */
const DRAG_RADIUS = 28;
const TAP_RADIUS = 12;
const TOUCH_SLOP = 6;

export type CanvasHandlers = {
  /** `marker` is the one under the finger, if any. Taps outside the background are ignored. */
  onTap?(point: ImagePoint, marker: CanvasMarker | null): void;
  /** Called once, when a drag ends. */
  onMoveMarker?(markerId: string, point: ImagePoint): void;
  /** While set, one finger draws a lasso instead of dragging or panning. */
  onLasso?(path: ImagePoint[]): void;
};

type CanvasGestures = {
  gesture: ComposedGesture;
  draggedId: string | null;
  dragPoint: SharedValue<ImagePoint>;
  /** In screen points. */
  lassoPath: SharedValue<Point[]>;
};

/** `offset` runs from the finger to the marker, so that a marker does not jump under the finger. */
type PanMode = { kind: "pan" } | { kind: "lasso" } | { kind: "drag"; markerId: string; offset: Point };

/** Every move writes shared values on the UI thread. React renders only when a drag starts and ends. */
export const useCanvasGestures = (
  layout: CanvasLayout,
  viewport: SharedValue<Viewport>,
  markers: readonly CanvasMarker[],
  { onTap, onMoveMarker, onLasso }: CanvasHandlers,
): CanvasGestures => {
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const panMode = useSharedValue<PanMode>({ kind: "pan" });
  const dragPoint = useSharedValue<ImagePoint>({ x: 0, y: 0 });
  const focalPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const lassoPath = useSharedValue<Point[]>([]);
  const draggableMarkers = markers.filter((marker) => marker.isDraggable);
  const isLassoEnabled = onLasso !== undefined;

  const reportTap = (viewPoint: Point, tapViewport: Viewport): void => {
    const point = convertToImagePoint(layout, tapViewport, viewPoint);
    if (Math.min(point.x, point.y) < 0 || Math.max(point.x, point.y) > 1) return;
    const tappableMarkers = markers.filter(({ kind }) => kind !== "caption" && kind !== "center");
    onTap?.(point, findMarkerAt(layout, tapViewport, tappableMarkers, viewPoint, TAP_RADIUS));
  };
  const reportDrag = (markerId: string, point: ImagePoint): void => {
    onMoveMarker?.(markerId, point);
    setDraggedId(null);
  };
  const reportLasso = (viewPath: Point[], lassoViewport: Viewport): void =>
    onLasso?.(viewPath.map((viewPoint) => convertToImagePoint(layout, lassoViewport, viewPoint)));

  const resetPanMode = (): void => {
    "worklet";
    const { kind } = panMode.get();
    if (kind === "drag") scheduleOnRN(setDraggedId, null);
    if (kind === "lasso") lassoPath.set([]);
    panMode.set({ kind: "pan" });
  };

  const pan = Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      if (isLassoEnabled) {
        panMode.set({ kind: "lasso" });
        lassoPath.set([{ x, y }]);
        return;
      }
      const marker = findMarkerAt(layout, viewport.get(), draggableMarkers, { x, y }, DRAG_RADIUS);
      if (!marker) return;
      const markerPoint = convertToViewPoint(layout, viewport.get(), marker);
      panMode.set({ kind: "drag", markerId: marker.id, offset: { x: markerPoint.x - x, y: markerPoint.y - y } });
      dragPoint.set({ x: marker.x, y: marker.y });
    })
    .onStart(() => {
      const mode = panMode.get();
      if (mode.kind === "drag") scheduleOnRN(setDraggedId, mode.markerId);
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      // A pinch whose first finger landed on a marker must not move that marker.
      if (numberOfPointers > 1) resetPanMode();
      const mode = panMode.get();
      if (mode.kind === "drag") {
        const viewPoint = { x: x + mode.offset.x, y: y + mode.offset.y };
        dragPoint.set(clampToImage(convertToImagePoint(layout, viewport.get(), viewPoint)));
      } else if (mode.kind === "lasso") lassoPath.set(lassoPath.get().concat({ x, y }));
      else viewport.set(panViewport(layout, viewport.get(), { x: changeX, y: changeY }));
    })
    .onFinalize((_event, isCompleted) => {
      const mode = panMode.get();
      if (isCompleted && mode.kind === "drag") scheduleOnRN(reportDrag, mode.markerId, dragPoint.get());
      if (isCompleted && mode.kind === "lasso") scheduleOnRN(reportLasso, lassoPath.get(), viewport.get());
      resetPanMode();
    });
  const pinch = Gesture.Pinch()
    // The event's own focal point is relative to the window in a browser. Touches are always relative to the view.
    .onTouchesMove(({ allTouches }) => {
      const first = allTouches[0];
      const second = allTouches[1];
      if (!first || !second) return;
      // A symmetric pinch activates the pan only once a finger lifts, so the pan never sees both fingers.
      resetPanMode();
      focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      viewport.set(zoomViewport(layout, viewport.get(), scaleChange, focalPoint.get()));
    });
  const tap = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    // A tap has no maximum pointer count of its own.
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      if (numberOfTouches > 1) stateManager.fail();
    })
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) scheduleOnRN(reportTap, { x, y }, viewport.get());
    });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), draggedId, dragPoint, lassoPath };
};
