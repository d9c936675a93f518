import { vars } from "nativewind";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "./useTheme";

/** Fills its parent and defines the colour variables that the Tailwind classes read. */
export const ThemeScope = ({ children }: PropsWithChildren): ReactNode => {
  const { colors } = useTheme();
  const variables = useMemo(
    () =>
      vars({
        "--background": colors.background,
        "--foreground": colors.foreground,
        "--secondary": colors.textSecondary,
        "--surface": colors.surface,
        "--outline": colors.outline,
        "--placeholder": colors.textPlaceholder,
      }),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      <View className="flex-1 bg-background">{children}</View>
    </View>
  );
};
