import { Image } from "expo-image";
import type { ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import { convertToViewPoint, type CanvasLayout, type Viewport } from "./viewport";

type Props = { uri: string; layout: CanvasLayout; viewport: DerivedValue<Viewport> };

/** A stored photo under the canvas. expo-image decodes it in the background, where Skia would block the UI thread. */
export const PhotoLayer = ({ uri, layout, viewport }: Props): ReactNode => {
  const { content } = layout;
  // A view covers whole pixels. The scale cancels that rounding, which the zoom would otherwise multiply.
  const width = PixelRatio.roundToNearestPixel(content.width);
  const height = PixelRatio.roundToNearestPixel(content.height);
  const transformStyle = useAnimatedStyle(() => {
    const center = convertToViewPoint(layout, viewport.get(), { x: 0.5, y: 0.5 });
    const { zoom } = viewport.get();
    return {
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { scaleX: (zoom * content.width) / width },
        { scaleY: (zoom * content.height) / height },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: "absolute", left: 0, top: 0, width, height }, transformStyle]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        // With "fill", Android downscales only a bitmap that is too large to draw, whereas iOS would fit the view.
        allowDownscaling={Platform.OS === "android"}
        contentFit="fill"
        cachePolicy="memory"
        loading="eager"
        style={{ flex: 1 }}
      />
    </Animated.View>
  );
};
