import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "../../theme";
import { AppText } from "../app-text/AppText";

type Props = TextInputProps & { label: string; suffix?: ReactNode };

/** A text input after a `>` prompt, without a visible label. */
export const PromptInput = ({ label, suffix, multiline, ...inputProps }: Props): ReactNode => {
  const { colors, textStyles, isDark } = useTheme();
  const { fontFamily, fontSize } = textStyles.input;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row gap-2 border-b-2 ${multiline ? "items-start" : "items-center"} ${isFocused ? "border-foreground" : "border-outline"}`}
    >
      <AppText aria-hidden size="input" className={multiline ? "pt-2" : ""}>
        {">"}
      </AppText>
      <TextInput
        aria-label={label}
        multiline={multiline}
        autoComplete="off"
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.foreground}
        selectionColor={colors.textSecondary}
        keyboardAppearance={isDark ? "dark" : "light"}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        className={`min-w-0 flex-1 px-0 text-foreground web:outline-none web:[font-variant-ligatures:none] ${multiline ? "min-h-28 py-2" : "min-h-12 py-0"}`}
        style={{ fontFamily, fontSize, textAlignVertical: multiline ? "top" : "center" }}
      />
      {suffix}
    </View>
  );
};
