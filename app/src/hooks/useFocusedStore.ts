import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

/** Like zustand's `useStore`, but a covered screen catches up when it gains focus, so a change costs only the visible one. */
export const useFocusedStore = <State, Result>(
  store: Pick<StoreApi<State>, "getState" | "subscribe">,
  select: (state: State) => Result,
): Result => {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener("focus", notify);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
};
