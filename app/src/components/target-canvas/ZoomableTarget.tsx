import type { ImagePoint } from "@cloverleaf/core/schema";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { IconButton } from "../button/IconButton";
import type { CanvasBackground, CanvasLine, CanvasMarker } from "./canvas-content";
import { CanvasScene } from "./CanvasScene";
import { Magnifier } from "./Magnifier";
import { MarkerLabel } from "./MarkerLabel";
import { useCanvasGestures, type CanvasHandlers } from "./useCanvasGestures";
import { useFittedViewport } from "./useFittedViewport";
import { useFramePicture } from "./useFramePicture";
import { clampViewport, computeLayout, type Size } from "./viewport";

const ZOOM_STEP = 2;

export type TargetCanvasProps = CanvasHandlers & {
  label: string;
  background: CanvasBackground;
  markers: readonly CanvasMarker[];
  lines?: readonly CanvasLine[];
  /** The view zooms to these points whenever they change. None shows the whole background. */
  focusPoints?: readonly ImagePoint[];
  /** A change returns the view to `focusPoints`, undoing the user's zoom. */
  focusKey?: string;
};

export const ZoomableTarget = ({
  viewSize,
  label,
  background,
  markers,
  lines = [],
  focusPoints = [],
  focusKey,
  ...handlers
}: TargetCanvasProps & { viewSize: Size }): ReactNode => {
  const framePicture = useFramePicture(background.kind === "frame" ? background.jpegBytes : null);
  const aspectRatio = background.kind === "grid" ? 1 : background.widthPx / background.heightPx;
  const layout = useMemo(() => computeLayout(viewSize, aspectRatio), [viewSize, aspectRatio]);
  const viewport = useFittedViewport(layout, focusPoints, focusKey);
  const { gesture, draggedId, dragPoint, lassoPath } = useCanvasGestures(layout, viewport, markers, handlers);

  /** Centres on the selected hole, because a gloved hand pans with difficulty. */
  const multiplyZoom = (factor: number): void => {
    const { x, y } = markers.find((marker) => marker.isSelected && marker.kind === "hole") ?? viewport.get();
    viewport.set(clampViewport({ x, y, zoom: viewport.get().zoom * factor }));
  };

  const scene = { layout, viewport, background, framePicture, markers, lines, draggedId, dragPoint, lassoPath };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={{ flex: 1 }}>
          <CanvasScene {...scene} />
          {draggedId !== null && <Magnifier {...scene} />}
        </View>
      </GestureDetector>
      {/* Hidden during a drag, when they could cover the magnifier. */}
      <View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, { opacity: draggedId === null ? 1 : 0 }]}>
        {markers
          .filter((marker) => marker.label)
          .map((marker) => (
            <MarkerLabel key={marker.id} marker={marker} layout={layout} viewport={viewport} />
          ))}
      </View>
      <View className="absolute bottom-1 right-1 gap-0.5 bg-background">
        <IconButton hasBorder icon="plus" label="Zoom in" onPress={() => multiplyZoom(ZOOM_STEP)} />
        <IconButton hasBorder icon="minus" label="Zoom out" onPress={() => multiplyZoom(1 / ZOOM_STEP)} />
      </View>
    </>
  );
};
