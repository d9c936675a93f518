import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSettledValue } from "../../hooks";

/** Covers its parent briefly on mount and on focus, so that a double tap does not press the button that appears. */
export const DoubleTapGuard = (): ReactNode => {
  const isFocused = useIsFocused();
  const isSettled = useSettledValue(isFocused, false) && isFocused;
  return <View collapsable={false} className={`absolute inset-0 ${isSettled ? "hidden" : ""}`} />;
};
