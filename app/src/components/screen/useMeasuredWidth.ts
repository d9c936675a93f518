import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

/** `max-w-content`, and `p-4` on both sides. */
const MAX_CONTENT_WIDTH_PX = 720;
const SCREEN_PADDING_PX = 32;

/**
 * Returns the width of the view that receives the layout handler. Until the first layout, it is the width of a
 * `Screen` less `insetPx`, so that the first frame is complete and usually final.
 */
export const useMeasuredWidth = (insetPx = SCREEN_PADDING_PX): [number, (event: LayoutChangeEvent) => void] => {
  const [widthPx, setWidthPx] = useState(
    Math.floor(Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH_PX) - insetPx),
  );
  // A hidden screen reports a width of 0.
  return [widthPx, ({ nativeEvent }) => setWidthPx(Math.floor(nativeEvent.layout.width) || widthPx)];
};
