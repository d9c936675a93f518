import { useIsFocused } from "@react-navigation/native";
import { Canvas, Fill, LinearGradient } from "@shopify/react-native-skia";
import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { createLayerStack, SCANLINES_PREFERENCE, useDeviceValue, useIsTopmost } from "../../hooks";
import { useTheme } from "../../theme";

const SCANLINE_PERIOD = 3;
const CLEAR = "rgba(0, 0, 0, 0)";
const SHADE = "rgba(0, 0, 0, 0.14)";

const visiblePhotos = createLayerStack();

/** Turns the scanlines off while its screen is focused. Every view of a photo contains one. */
export const ScanlineSuppressor = (): ReactNode => {
  useIsTopmost(visiblePhotos, useIsFocused());
  return null;
};

export const Scanlines = memo((): ReactNode => {
  const [isEnabled] = useDeviceValue(SCANLINES_PREFERENCE);
  const isSuppressed = useStore(visiblePhotos, (photoIds) => photoIds.length > 0);
  const { isDark } = useTheme();
  // A canvas is slow to create, so it is mounted at its first use and from then on only hidden.
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  if (!isSuppressed && !hasBeenVisible) setHasBeenVisible(true);
  if (!isEnabled || !isDark || !hasBeenVisible) return null;
  return (
    <View
      aria-hidden
      testID="scanlines"
      pointerEvents="none"
      className={`absolute inset-0 ${isSuppressed ? "opacity-0" : ""}`}
    >
      <Canvas style={{ flex: 1 }}>
        <Fill>
          <LinearGradient
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: SCANLINE_PERIOD }}
            colors={[CLEAR, CLEAR, SHADE, SHADE]}
            positions={[0, 2 / 3, 2 / 3, 1]}
            mode="repeat"
          />
        </Fill>
      </Canvas>
    </View>
  );
});
