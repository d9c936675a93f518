import { formatCalendarDate, getCalendarDate } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import { useServices } from "../../hooks";
import { useTheme } from "../../theme";
import { FieldFrame } from "../field-frame/FieldFrame";
import { useFormField, type FormBinding } from "../field-frame/useFormField";
import { PromptButton } from "../prompt-input/PromptButton";

type Props<Values extends FieldValues> = FormBinding<Values> & { label: string };

/** Edits a `YYYY-MM-DD` calendar date with the platform's picker. */
export const DateField = <Values extends FieldValues>({ control, name, label }: Props<Values>): ReactNode => {
  const { DatePicker } = useServices();
  const { isDark, colors } = useTheme();
  const { value, setValue, frameProps } = useFormField<string, Values>(control, name, label);
  const [isOpen, setIsOpen] = useState(false);
  const pickDate = (date: string): void => {
    // The iOS calendar also reports each turn of its month and year wheels, so it stays open.
    if (Platform.OS !== "ios") setIsOpen(false);
    setValue(date);
  };
  return (
    <FieldFrame label={label} {...frameProps}>
      <PromptButton
        label={label}
        text={value ? formatCalendarDate(value) : undefined}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DatePicker
          value={value ?? getCalendarDate(Date.now())}
          isDark={isDark}
          accentColor={colors.foreground}
          onPick={pickDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};
