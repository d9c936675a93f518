import { use } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import type { z } from "zod";
import { EditorContext } from "../../hooks";
import { findFieldSchema, getFieldRules } from "../../validation/field-rules";
import { LABEL_TOKEN } from "../../validation/issue-messages";

export type FormBinding<Values extends FieldValues> = { control: Control<Values>; name: FieldPath<Values> };

/** The props of an input, with its value and error supplied by the form. `onChange` also runs on the user's edits. */
export type FormFieldProps<Values extends FieldValues, InputProps extends { onChange: unknown }> = FormBinding<Values> &
  Omit<InputProps, "value" | "onChange" | "error" | "schema"> &
  Partial<Pick<InputProps, "onChange">>;

type FormField<Value> = {
  value: Value | null | undefined;
  setValue(value: Value | null): void;
  schema: z.core.$ZodType;
  frameProps: { isRequired: boolean; error: string | undefined };
  /** Reading it renders the field again after each submit. */
  submitCount: number;
};

/** Binds an input to the field `name` of the enclosing `FormScreen`. */
export const useFormField = <Value, Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values>,
  label: string,
): FormField<Value> => {
  const editor = use(EditorContext);
  if (!editor) throw new Error(`Field "${name}" requires an enclosing FormScreen`);
  const { field, fieldState, formState } = useController({ control, name });
  const schema = findFieldSchema(editor.schema, name);
  return {
    value: field.value,
    setValue: field.onChange,
    schema,
    frameProps: {
      isRequired: getFieldRules(schema).isRequired,
      error: fieldState.error?.message?.replace(LABEL_TOKEN, label),
    },
    submitCount: formState.submitCount,
  };
};
