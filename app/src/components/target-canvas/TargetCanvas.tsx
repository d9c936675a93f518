import type { ReactNode } from "react";
import { View } from "react-native";
import { ScanlineSuppressor } from "../scanlines/Scanlines";
import { useViewSize } from "./useViewSize";
import { ZoomableTarget, type TargetCanvasProps } from "./ZoomableTarget";

/** Fills its parent with a zoomable target and its markers. */
export const TargetCanvas = (props: TargetCanvasProps): ReactNode => {
  const [viewSize, measuredViewProps] = useViewSize();
  return (
    <View {...measuredViewProps} testID="target-canvas" className="flex-1 overflow-hidden bg-surface">
      <ScanlineSuppressor />
      {viewSize && <ZoomableTarget {...props} viewSize={viewSize} />}
    </View>
  );
};
