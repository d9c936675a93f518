import { useEffect, useId } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

type LayerStack = StoreApi<readonly string[]>;

export const createLayerStack = (): LayerStack => createStore<readonly string[]>(() => []);

/** Keeps the component on `stack` while `isActive`, and returns whether it is the latest one there. */
export const useIsTopmost = (stack: LayerStack, isActive = true): boolean => {
  const layerId = useId();
  useEffect(() => {
    if (!isActive) return;
    stack.setState((layerIds) => [...layerIds, layerId], true);
    return () => stack.setState((layerIds) => layerIds.filter((id) => id !== layerId), true);
  }, [isActive, layerId, stack]);
  return useStore(stack, (layerIds) => layerIds.at(-1) === layerId);
};
