import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalContext } from "../../hooks";

/** Returns the distance from the screen's content to the bottom of the window, and whether the tab bar fills it. */
export const useBottomInset = (): { bottomInset: number; isTab: boolean } => {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(ModalContext) ? undefined : use(BottomTabBarHeightContext);
  return { bottomInset: tabBarHeight ?? insets.bottom, isTab: tabBarHeight !== undefined };
};
