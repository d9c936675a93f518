import type { Point } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import { Group, Line, type AnimatedProp } from "@shopify/react-native-skia";
import type { PropsWithChildren, ReactNode } from "react";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import type { CanvasLine, CanvasMarker } from "./canvas-content";
import { MarkerShape } from "./MarkerShape";
import { OutlinedStroke, STROKE_WIDTHS } from "./OutlinedStroke";
import { convertToViewPoint, type CanvasLayout, type Viewport } from "./viewport";

/** `children` is the background, at the size of `layout.content`. */
export type CanvasSceneProps = PropsWithChildren<{
  layout: CanvasLayout;
  viewport: DerivedValue<Viewport>;
  markers: readonly CanvasMarker[];
  lines: readonly CanvasLine[];
  draggedId: string | null;
  dragPoint: DerivedValue<ImagePoint>;
}>;

export const CanvasScene = (props: CanvasSceneProps): ReactNode => {
  const { layout, viewport, markers, lines, draggedId, dragPoint, children } = props;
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
    <Group transform={transform}>
      {children}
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
  );
};
