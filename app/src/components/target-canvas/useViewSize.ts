import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import type { Size } from "./viewport";

type MeasuredViewProps = { ref: RefObject<View | null>; onLayout(): void };

/** Returns the size of the view that receives the props. It is first read before the frame that shows the view. */
export const useViewSize = (): [Size | null, MeasuredViewProps] => {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);
  const measureView = (): void => {
    const { width = 0, height = 0 } = ref.current?.getBoundingClientRect() ?? {};
    // A hidden screen measures 0.
    if (width * height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  };
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `onLayout` reports the later changes.
  useLayoutEffect(measureView, []);
  return [size, { ref, onLayout: measureView }];
};
