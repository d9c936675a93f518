import { useIsFocused } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { createLayerStack, dismissToast, feedbackState, ModalContext, useIsTopmost } from "../../hooks";
import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";
import { IconButton } from "../button/IconButton";

const toastBars = createLayerStack();

/** Drawn by `Screen` in the layout flow, so that it covers no control; open it with `showToast`. */
export const ToastBar = (): ReactNode => {
  const isTopmost = useIsTopmost(toastBars, useIsFocused());
  const toast = useStore(feedbackState, (state) => (isTopmost ? state.toast : null));
  if (!toast) return null;

  const action = toast.action?.isNavigation && use(ModalContext) ? undefined : toast.action;
  const runAction = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View
      role="status"
      className="mx-4 mb-2 mt-1 flex-row items-center gap-1 border-2 border-foreground bg-surface py-1 pl-3"
    >
      <AppText numberOfLines={4} className="flex-1">
        {toast.message}
      </AppText>
      {action && <Button label={action.label} onPress={runAction} />}
      <IconButton icon="close" label="Dismiss" onPress={dismissToast} />
    </View>
  );
};
