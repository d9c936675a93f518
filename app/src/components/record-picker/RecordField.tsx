import type { ListedTableName } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useFormField, type FormFieldProps } from "../field-frame/useFormField";
import { RecordPicker, type RecordPickerProps } from "./RecordPicker";

export const RecordField = <Values extends FieldValues, Table extends ListedTableName, NewValues extends FieldValues>({
  control,
  name,
  onChange,
  ...pickerProps
}: FormFieldProps<Values, RecordPickerProps<Table, NewValues>>): ReactNode => {
  const { value, setValue, frameProps } = useFormField<string, Values>(control, name, pickerProps.label);
  const selectRow = (rowId: string | null): void => {
    // `onChange` resets dependent fields, which choosing the same record again must not do.
    if (rowId === (value ?? null)) return;
    setValue(rowId);
    onChange?.(rowId);
  };
  return <RecordPicker {...frameProps} {...pickerProps} value={value} onChange={selectRow} />;
};
