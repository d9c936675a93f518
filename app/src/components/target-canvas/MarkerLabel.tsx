import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import { GLYPH_WIDTH_RATIO, PHOTO_MARKER_COLORS } from "../../theme";
import { AppText } from "../app-text/AppText";
import type { CanvasMarker } from "./canvas-content";
import { getRingRadius } from "./scene-shapes";
import { convertToViewPoint, type CanvasLayout, type Viewport } from "./viewport";

/** Fixed, because larger labels would cover the neighbouring holes. */
const FONT_SIZE = 18;
const HORIZONTAL_PADDING = 3;

type Props = { marker: CanvasMarker; layout: CanvasLayout; viewport: DerivedValue<Viewport> };

/** A view over the canvas, so that it uses the font that the app has loaded already. */
export const MarkerLabel = ({ marker, layout, viewport }: Props): ReactNode => {
  const { kind, label = "", isSelected } = marker;
  const color = isSelected ? PHOTO_MARKER_COLORS.selected : PHOTO_MARKER_COLORS.stroke;
  const width = label.length * FONT_SIZE * GLYPH_WIDTH_RATIO + 2 * HORIZONTAL_PADDING;
  const positionStyle = useAnimatedStyle(() => {
    const center = convertToViewPoint(layout, viewport.get(), marker);
    const offset = Math.SQRT1_2 * getRingRadius(layout, viewport.get().zoom, marker);
    // A label changes sides where the edge of the view would cut it.
    const isLeft = offset > 0 && center.x + offset + width > layout.view.width && center.x <= layout.view.width;
    const isBelow = offset > 0 && center.y - offset < FONT_SIZE && center.y >= 0;
    const translateX = center.x + (isLeft ? -offset - width : offset);
    return { transform: [{ translateX }, { translateY: center.y + (isBelow ? offset + FONT_SIZE : -offset) }] };
  });
  const left = kind === "caption" ? -width / 2 : 0;
  return (
    <Animated.View
      style={[
        { position: "absolute", left, top: -FONT_SIZE - 1, width, backgroundColor: PHOTO_MARKER_COLORS.outline },
        positionStyle,
      ]}
    >
      <AppText
        allowFontScaling={false}
        className="text-center"
        style={{ fontSize: FONT_SIZE, lineHeight: FONT_SIZE, color }}
      >
        {label}
      </AppText>
    </Animated.View>
  );
};
