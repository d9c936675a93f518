import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { createLayerStack, feedbackState, useIsTopmost, useRuntime } from "../../hooks";
import { ThemeScope } from "../../theme";
import { Deferred } from "../deferred/Deferred";
import { Dialog } from "../dialog/Dialog";
import { Scanlines } from "../scanlines/Scanlines";
import { LockCover } from "./LockCover";

const windows = createLayerStack();

/** Root of the app and of each modal. A modal is a separate native window, which the app's overlays cannot cover. */
export const WindowRoot = ({ children }: PropsWithChildren): ReactNode => {
  const isTopmost = useIsTopmost(windows);
  const lockState = useStore(useRuntime().appLock.state);
  const isCovered = lockState !== "open";
  const dialog = useStore(feedbackState, (state) => (isTopmost && !isCovered ? state.dialog : null));
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeScope>
        <View collapsable={false} aria-hidden={dialog !== null || !isTopmost || isCovered} className="flex-1">
          {children}
        </View>
        {dialog && <Dialog {...dialog} />}
        {isCovered && <LockCover isLocked={lockState === "locked" && isTopmost} />}
        <Deferred>
          <Scanlines />
        </Deferred>
      </ThemeScope>
    </GestureHandlerRootView>
  );
};
