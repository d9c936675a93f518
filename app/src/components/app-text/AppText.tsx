import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { useTheme, type TextSize } from "../../theme";

const TONE_CLASSES = {
  primary: "text-foreground",
  secondary: "text-secondary",
  placeholder: "text-placeholder",
  inverse: "text-background",
} as const;

type Props = TextProps & { size?: TextSize; tone?: keyof typeof TONE_CLASSES };

export const AppText = ({ size = "body", tone = "primary", className = "", style, ...textProps }: Props): ReactNode => {
  const textStyle = useTheme().textStyles[size];
  return (
    <Text
      className={`${TONE_CLASSES[tone]} ${className}`}
      style={style ? [textStyle, style] : textStyle}
      {...textProps}
    />
  );
};
