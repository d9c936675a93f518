import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { createLayerStack, feedbackState, useIsTopmost } from "../../hooks";
import { ThemeScope } from "../../theme";
import { Dialog } from "../dialog/Dialog";
import { Scanlines } from "../scanlines/Scanlines";

const windows = createLayerStack();

/** Root of the app and of each modal. A modal is a separate native window, which the app's overlays cannot cover. */
export const WindowRoot = ({ children }: PropsWithChildren): ReactNode => {
  const isTopmost = useIsTopmost(windows);
  const dialog = useStore(feedbackState, (state) => (isTopmost ? state.dialog : null));
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeScope>
        <View collapsable={false} aria-hidden={dialog !== null || !isTopmost} className="flex-1">
          {children}
        </View>
        {dialog && <Dialog {...dialog} />}
        <Scanlines />
      </ThemeScope>
    </GestureHandlerRootView>
  );
};
