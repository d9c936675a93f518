import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

/** Stretches its buttons across the width, and wraps them when they do not fit. */
export const ButtonRow = ({ children }: PropsWithChildren): ReactNode => (
  <View className="flex-row flex-wrap gap-2">
    {Children.map(children, (child) => (child ? <View className="max-w-full grow">{child}</View> : null))}
  </View>
);
