import { Group, Rect } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { useDerivedValue } from "react-native-reanimated";
import { PHOTO_MARKER_COLORS } from "../../theme";
import { CanvasScene, type CanvasSceneProps } from "./CanvasScene";
import { OutlinedStroke } from "./OutlinedStroke";
import { convertToViewPoint } from "./viewport";

const SIDE_LENGTH = 120;
const BOUNDS = { x: 0, y: 0, width: SIDE_LENGTH, height: SIDE_LENGTH };
const MARGIN = 8;
const FINGER_CLEARANCE = 48;
const MAGNIFICATION = 4;
const MAX_HOLE_DIAMETER = 0.7 * SIDE_LENGTH;

/** Shows the dragged marker enlarged, in a top corner that the finger does not cover. */
export const Magnifier = (scene: CanvasSceneProps): ReactNode => {
  const { layout, viewport, markers, draggedId, dragPoint } = scene;
  const holeDiameter = (markers.find((marker) => marker.id === draggedId)?.diameter ?? 0) * layout.content.width;
  const maxZoom = MAX_HOLE_DIAMETER / Math.max(holeDiameter, 3);
  const magnifiedViewport = useDerivedValue(() => ({
    x: dragPoint.get().x,
    y: dragPoint.get().y,
    zoom: Math.min(viewport.get().zoom * MAGNIFICATION, maxZoom),
  }));
  const transform = useDerivedValue(() => {
    const { x, y } = convertToViewPoint(layout, viewport.get(), dragPoint.get());
    const isLeftCovered = Math.max(x, y) < SIDE_LENGTH + FINGER_CLEARANCE;
    return [{ translateX: isLeftCovered ? layout.view.width - SIDE_LENGTH - MARGIN : MARGIN }, { translateY: MARGIN }];
  });
  return (
    <Group transform={transform}>
      <Group clip={BOUNDS}>
        <Rect rect={BOUNDS} color={PHOTO_MARKER_COLORS.outline} />
        <CanvasScene
          {...scene}
          layout={{ view: BOUNDS, content: layout.content }}
          viewport={magnifiedViewport}
          lines={[]}
        />
      </Group>
      <OutlinedStroke>
        <Rect rect={BOUNDS} />
      </OutlinedStroke>
    </Group>
  );
};
