import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useFormField, type FormFieldProps } from "../field-frame/useFormField";
import { RadioInput, type RadioInputProps, type RadioValue } from "./RadioInput";

export const RadioField = <Values extends FieldValues, Value extends RadioValue>({
  control,
  name,
  onChange,
  ...inputProps
}: FormFieldProps<Values, RadioInputProps<Value>>): ReactNode => {
  const { value, setValue, frameProps } = useFormField<Value, Values>(control, name, inputProps.label);
  const selectOption = (nextValue: Value): void => {
    setValue(nextValue);
    onChange?.(nextValue);
  };
  return <RadioInput {...frameProps} {...inputProps} value={value} onChange={selectOption} />;
};
