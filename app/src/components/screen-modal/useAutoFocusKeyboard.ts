import { useEffect, useRef, useState } from "react";
import { Platform, TextInput } from "react-native";

/** A dialog's window gains focus a few frames after `onShow`, and no event reports it. */
const WINDOW_FOCUS_DELAY_MS = 150;

/**
 * Returns the modal's `onShow`. Android runs `autoFocus` before the modal's window has focus, so it ignores the request
 * for the keyboard. This repeats that request.
 */
export const useAutoFocusKeyboard = (): (() => void) => {
  const getFocusedInput = () => (Platform.OS === "android" ? TextInput.State.currentlyFocusedInput() : null);
  const [coveredInput] = useState(getFocusedInput);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return () => {
    timer.current = setTimeout(() => {
      const input = getFocusedInput();
      if (!input || input === coveredInput) return;
      // `focus` does nothing on the focused input.
      input.blur();
      input.focus();
    }, WINDOW_FOCUS_DELAY_MS);
  };
};
