import type { ImagePoint } from "@cloverleaf/core/schema";
import isDeepEqual from "fast-deep-equal";
import { useEffect, useRef } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { fitViewport, type CanvasLayout, type Viewport } from "./viewport";

/** Returns a viewport that fits `focusPoints` when they or `focusKey` change. A new `layout` keeps the user's zoom. */
export const useFittedViewport = (
  layout: CanvasLayout,
  focusPoints: readonly ImagePoint[],
  focusKey: string | undefined,
): SharedValue<Viewport> => {
  const { x, y, zoom } = fitViewport(layout, focusPoints);
  const viewport = useSharedValue({ x, y, zoom });
  const focusId = JSON.stringify([focusKey, focusPoints]);
  const lastFit = useRef({ focusId, viewport: { x, y, zoom } });
  useEffect(() => {
    const current = viewport.get();
    if (lastFit.current.focusId === focusId && !isDeepEqual(current, lastFit.current.viewport)) return;
    lastFit.current = { focusId, viewport: { x, y, zoom } };
    if (!isDeepEqual(current, lastFit.current.viewport)) viewport.set({ x, y, zoom });
  }, [viewport, x, y, zoom, focusId]);
  return viewport;
};
