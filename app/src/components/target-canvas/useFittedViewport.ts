import type { ImagePoint } from "@cloverleaf/core/schema";
import isDeepEqual from "fast-deep-equal";
import { useEffect, useRef } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { fitViewport, FULL_VIEWPORT, type CanvasLayout, type Viewport } from "./viewport";

/** Returns a viewport that fits `focusPoints` when they or `focusKey` change. A new `layout` keeps the user's zoom. */
export const useFittedViewport = (
  layout: CanvasLayout,
  focusPoints: readonly ImagePoint[],
  focusKey: string | undefined,
): SharedValue<Viewport> => {
  const viewport = useSharedValue(FULL_VIEWPORT);
  const lastFit = useRef<{ focusId: string; viewport: Viewport } | null>(null);
  const focusId = JSON.stringify([focusKey, focusPoints]);
  const { x, y, zoom } = fitViewport(layout, focusPoints);
  useEffect(() => {
    if (lastFit.current?.focusId === focusId && !isDeepEqual(viewport.get(), lastFit.current.viewport)) return;
    lastFit.current = { focusId, viewport: { x, y, zoom } };
    viewport.set({ x, y, zoom });
  }, [viewport, x, y, zoom, focusId]);
  return viewport;
};
