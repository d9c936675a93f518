import type { Point } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import { Canvas, Group, Line, Picture, type SkPicture, type AnimatedProp } from "@shopify/react-native-skia";
import type { PropsWithChildren, ReactNode } from "react";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { useTheme } from "../../theme";
import type { CanvasBackground, CanvasLine, CanvasMarker } from "./canvas-content";
import { GridBackground } from "./GridBackground";
import { MarkerShape } from "./MarkerShape";
import { OutlinedStroke, STROKE_WIDTHS } from "./OutlinedStroke";
import { PhotoLayer } from "./PhotoLayer";
import { convertToViewPoint, type CanvasLayout, type Viewport } from "./viewport";

/** `children` are Skia elements in the view's coordinates. */
export type CanvasSceneProps = PropsWithChildren<{
  layout: CanvasLayout;
  viewport: DerivedValue<Viewport>;
  background: CanvasBackground;
  framePicture: SkPicture | null;
  markers: readonly CanvasMarker[];
  lines: readonly CanvasLine[];
  draggedId: string | null;
  dragPoint: DerivedValue<ImagePoint>;
}>;

export const CanvasScene = (props: CanvasSceneProps): ReactNode => {
  const { layout, viewport, background, framePicture, markers, lines, draggedId, dragPoint, children } = props;
  const { colors } = useTheme();
  const { width, height } = layout.content;
  const transform = useDerivedValue(() => {
    const origin = convertToViewPoint(layout, viewport.get(), { x: 0, y: 0 });
    return [{ translateX: origin.x }, { translateY: origin.y }, { scale: viewport.get().zoom }];
  });
  const inverseZoom = useDerivedValue(() => [{ scale: 1 / viewport.get().zoom }]);
  const strokeWidths = {
    stroke: useDerivedValue(() => STROKE_WIDTHS.stroke / viewport.get().zoom),
    outline: useDerivedValue(() => STROKE_WIDTHS.outline / viewport.get().zoom),
  };
  const dragPosition = useDerivedValue(() => ({ x: dragPoint.get().x * width, y: dragPoint.get().y * height }));
  const dragTransform = useDerivedValue(() => [
    { translateX: dragPosition.get().x },
    { translateY: dragPosition.get().y },
  ]);

  const getPosition = ({ id, x, y }: CanvasLine["points"][number]): AnimatedProp<Point> =>
    id === draggedId ? dragPosition : { x: x * width, y: y * height };

  return (
    <>
      {background.kind === "photo" && background.uri ? (
        <PhotoLayer uri={background.uri} layout={layout} viewport={viewport} />
      ) : null}
      <Canvas style={{ flex: 1 }}>
        <Group transform={transform}>
          {background.kind === "grid" && (
            <GridBackground sideLength={width} cellCount={background.cellCount} colors={colors} />
          )}
          {framePicture && (
            <Group transform={[{ scaleX: width }, { scaleY: height }]}>
              <Picture picture={framePicture} />
            </Group>
          )}
          {lines.map(({ points, isClosed, isSelected }, lineIndex) => (
            <OutlinedStroke key={lineIndex} widths={strokeWidths} isSelected={isSelected}>
              {(isClosed ? points : points.slice(0, -1)).map((point, index) => (
                <Line key={index} p1={getPosition(point)} p2={getPosition(points[(index + 1) % points.length]!)} />
              ))}
            </OutlinedStroke>
          ))}
          {markers.map((marker) => (
            <Group
              key={marker.id}
              transform={
                marker.id === draggedId
                  ? dragTransform
                  : [{ translateX: marker.x * width }, { translateY: marker.y * height }]
              }
            >
              <MarkerShape marker={marker} contentWidth={width} strokeWidths={strokeWidths} inverseZoom={inverseZoom} />
            </Group>
          ))}
        </Group>
        {children}
      </Canvas>
    </>
  );
};
