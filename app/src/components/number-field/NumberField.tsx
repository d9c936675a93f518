import { createContext, use, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useFormField, type FormFieldProps } from "../field-frame/useFormField";
import { NumberInput, type NumberInputProps } from "./NumberInput";

/** Name of the field that takes the focus when the form opens. */
export const FocusedFieldContext = createContext<string | undefined>(undefined);

/** Invalid text sets the field to NaN, which every number schema rejects. */
export const NumberField = <Values extends FieldValues>({
  control,
  name,
  onChange,
  ...inputProps
}: FormFieldProps<Values, NumberInputProps>): ReactNode => {
  const { value, setValue, schema, frameProps } = useFormField<number, Values>(control, name, inputProps.label);
  const changeValue: NumberInputProps["onChange"] = (nextValue, isValid) => {
    setValue(isValid ? nextValue : NaN);
    onChange?.(nextValue, isValid);
  };
  return (
    <NumberInput
      autoFocus={use(FocusedFieldContext) === name}
      {...frameProps}
      {...inputProps}
      schema={schema}
      value={value}
      onChange={changeValue}
    />
  );
};
