import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack`, instead of navigating, when Android's back button is pressed. Null restores navigation. */
export const useHardwareBack = (onBack: (() => void) | null): void =>
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
