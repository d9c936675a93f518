import type { ReactNode } from "react";
import { Platform, Text, type TextProps } from "react-native";
import { useTheme, type TextSize } from "../../theme";

const TONE_CLASSES = {
  primary: "text-foreground",
  secondary: "text-secondary",
  placeholder: "text-placeholder",
  inverse: "text-background",
} as const;

/** Unlike Yoga, CSS does not shrink flexible text below its longest word. */
const BROWSER_CLASSES = "web:[font-variant-ligatures:none] web:[&.flex-1]:min-w-0";

type Props = TextProps & { size?: TextSize; tone?: keyof typeof TONE_CLASSES };

/**
 * VT323's "fi" and "fl" ligatures squeeze two letters into one cell. The native renderer rejects the
 * `no-common-ligatures` font variant, so a zero-width non-joiner separates the letters there.
 */
const breakLigatures = (content: ReactNode): ReactNode =>
  typeof content === "string" && Platform.OS !== "web" ? content.replace(/f(?=[il])/g, "f\u200c") : content;

export const AppText = ({
  size = "body",
  tone = "primary",
  className = "",
  style,
  children,
  ...textProps
}: Props): ReactNode => {
  const textStyle = useTheme().textStyles[size];
  return (
    <Text
      className={`${BROWSER_CLASSES} ${TONE_CLASSES[tone]} ${className}`}
      style={style ? [textStyle, style] : textStyle}
      {...textProps}
    >
      {textProps.selectable ? children : breakLigatures(children)}
    </Text>
  );
};
