import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useBottomInset } from "../screen/useBottomInset";

/** Ends a list with the height that the keyboard covers. An edge-to-edge window is not resized for the keyboard. */
export const KeyboardSpacer = (): ReactNode => {
  const { bottomInset } = useBottomInset();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return <View testID="keyboard-spacer" style={{ height: Math.max(keyboardHeight - bottomInset, 0) }} />;
};
