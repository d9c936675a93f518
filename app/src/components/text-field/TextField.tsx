import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { FieldFrame, type FieldFrameProps } from "../field-frame/FieldFrame";
import { useFormField, type FormBinding } from "../field-frame/useFormField";
import { PromptInput } from "../prompt-input/PromptInput";

type Props<Values extends FieldValues> = FormBinding<Values> &
  Pick<FieldFrameProps, "label" | "help"> &
  Omit<TextInputProps, "value">;

/** Blank text is stored as null. */
export const TextField = <Values extends FieldValues>({
  control,
  name,
  label,
  help,
  onChangeText,
  ...inputProps
}: Props<Values>): ReactNode => {
  const { value, setValue, frameProps } = useFormField<string, Values>(control, name, label);
  const changeText = (text: string): void => {
    setValue(text || null);
    onChangeText?.(text);
  };
  return (
    <FieldFrame label={label} help={help} {...frameProps}>
      <PromptInput
        label={label}
        autoCorrect={inputProps.multiline ?? false}
        {...inputProps}
        value={value ?? ""}
        onChangeText={changeText}
      />
    </FieldFrame>
  );
};
