import type { ImagePoint } from "@cloverleaf/core/schema";
import { Canvas, Group, Picture, Points } from "@shopify/react-native-skia";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "../../theme";
import { IconButton } from "../button/IconButton";
import { ScanlineSuppressor } from "../scanlines/Scanlines";
import type { CanvasBackground, CanvasLine, CanvasMarker } from "./canvas-content";
import { CanvasScene } from "./CanvasScene";
import { GridBackground } from "./GridBackground";
import { Magnifier } from "./Magnifier";
import { MarkerLabel } from "./MarkerLabel";
import { OutlinedStroke } from "./OutlinedStroke";
import { useCanvasGestures, type CanvasHandlers } from "./useCanvasGestures";
import { useFittedViewport } from "./useFittedViewport";
import { usePhotoPicture } from "./usePhotoPicture";
import { clampViewport, computeLayout } from "./viewport";

const ZOOM_STEP = 2;
const UNMEASURED_SIZE = { width: 1, height: 1 };

type Props = CanvasHandlers & {
  label: string;
  background: CanvasBackground;
  markers: readonly CanvasMarker[];
  lines?: readonly CanvasLine[];
  /** The view zooms to these points whenever they change. None shows the whole background. */
  focusPoints?: readonly ImagePoint[];
  /** A change returns the view to `focusPoints`, undoing the user's zoom. */
  focusKey?: string;
};

/** Fills its parent with a zoomable target and its markers. */
export const TargetCanvas = ({
  label,
  background,
  markers,
  lines = [],
  focusPoints = [],
  focusKey,
  ...handlers
}: Props): ReactNode => {
  const { colors } = useTheme();
  const picture = usePhotoPicture(background.kind === "photo" ? background.jpegBytes : null);
  const [viewSize, setViewSize] = useState(UNMEASURED_SIZE);
  const aspectRatio = background.kind === "photo" ? background.widthPx / background.heightPx : 1;
  const layout = useMemo(() => computeLayout(viewSize, aspectRatio), [viewSize, aspectRatio]);
  const isMeasured = viewSize !== UNMEASURED_SIZE;
  const viewport = useFittedViewport(layout, isMeasured ? focusPoints : [], focusKey);
  const { gesture, draggedId, dragPoint, lassoPath } = useCanvasGestures(layout, viewport, markers, handlers);

  /** Centres on the selected hole, because a gloved hand pans with difficulty. */
  const multiplyZoom = (factor: number): void => {
    const { x, y } = markers.find((marker) => marker.isSelected && marker.kind === "hole") ?? viewport.get();
    viewport.set(clampViewport({ x, y, zoom: viewport.get().zoom * factor }));
  };

  const scene = { layout, viewport, markers, lines, draggedId, dragPoint };
  const backgroundLayer =
    background.kind === "grid" ? (
      <GridBackground sideLength={layout.content.width} cellCount={background.cellCount} colors={colors} />
    ) : (
      picture && (
        <Group transform={[{ scaleX: layout.content.width }, { scaleY: layout.content.height }]}>
          <Picture picture={picture} />
        </Group>
      )
    );

  return (
    <View
      testID="target-canvas"
      className="flex-1 overflow-hidden bg-surface"
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        if (width > 0 && height > 0) setViewSize({ width, height });
      }}
    >
      <ScanlineSuppressor />
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={{ flex: 1 }}>
          {isMeasured && (
            <Canvas style={{ flex: 1 }}>
              <CanvasScene {...scene}>{backgroundLayer}</CanvasScene>
              {handlers.onLasso && (
                <OutlinedStroke isSelected>
                  <Points mode="polygon" points={lassoPath} />
                </OutlinedStroke>
              )}
              {draggedId !== null && <Magnifier {...scene}>{backgroundLayer}</Magnifier>}
            </Canvas>
          )}
        </View>
      </GestureDetector>
      {/* Hidden during a drag, when they could cover the magnifier. */}
      <View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, { opacity: draggedId === null ? 1 : 0 }]}>
        {markers
          .filter((marker) => isMeasured && marker.label)
          .map((marker) => (
            <MarkerLabel key={marker.id} marker={marker} layout={layout} viewport={viewport} />
          ))}
      </View>
      <View className="absolute bottom-1 right-1 gap-0.5 bg-background">
        <IconButton hasBorder icon="plus" label="Zoom in" onPress={() => multiplyZoom(ZOOM_STEP)} />
        <IconButton hasBorder icon="minus" label="Zoom out" onPress={() => multiplyZoom(1 / ZOOM_STEP)} />
      </View>
    </View>
  );
};
