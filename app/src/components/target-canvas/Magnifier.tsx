import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { PHOTO_MARKER_COLORS } from "../../theme";
import { CanvasScene, type CanvasSceneProps } from "./CanvasScene";
import { convertToViewPoint } from "./viewport";

const SIDE_LENGTH = 120;
const VIEW_SIZE = { width: SIDE_LENGTH, height: SIDE_LENGTH };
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
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = convertToViewPoint(layout, viewport.get(), dragPoint.get());
    const isLeftCovered = Math.max(x, y) < SIDE_LENGTH + FINGER_CLEARANCE;
    return { transform: [{ translateX: isLeftCovered ? layout.view.width - SIDE_LENGTH - 2 * MARGIN : 0 }] };
  });
  const { outline, stroke } = PHOTO_MARKER_COLORS;
  return (
    <Animated.View style={[{ position: "absolute", left: MARGIN, top: MARGIN }, positionStyle]}>
      <View className="absolute -inset-[3px] border" style={{ borderColor: outline, backgroundColor: stroke }} />
      <View className="overflow-hidden" style={{ ...VIEW_SIZE, backgroundColor: outline }}>
        <CanvasScene {...scene} layout={{ ...layout, view: VIEW_SIZE }} viewport={magnifiedViewport} lines={[]} />
      </View>
    </Animated.View>
  );
};
