import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Covers its parent briefly on mount and on focus, so that a double tap does not press the button that appears. */
export const DoubleTapGuard = (): ReactNode => {
  const isFocused = useIsFocused();
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    if (!isFocused) return setHasExpired(false);
    const timer = setTimeout(() => setHasExpired(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);
  return <View collapsable={false} className={`absolute inset-0 ${hasExpired ? "hidden" : ""}`} />;
};
