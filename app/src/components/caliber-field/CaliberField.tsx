import { suggestCalibers } from "@cloverleaf/core/calibers";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { useFormField, type FormBinding } from "../field-frame/useFormField";
import { RadioInput } from "../radio-field/RadioInput";
import { TextField } from "../text-field/TextField";

const SUGGESTION_COUNT = 4;

type Props<Values extends FieldValues> = FormBinding<Values> & {
  onChange?(caliber: string, previousCaliber: string): void;
};

/** Free text, with the listed cartridges offered while typing. */
export const CaliberField = <Values extends FieldValues>({ control, name, onChange }: Props<Values>): ReactNode => {
  const { value, setValue } = useFormField<string, Values>(control, name, "Caliber");
  const [suggestions, setSuggestions] = useState<readonly string[]>([]);

  const updateSuggestions = (text: string): void => {
    const names = text.trim() === "" ? [] : suggestCalibers(text, SUGGESTION_COUNT).map((caliber) => caliber.name);
    setSuggestions(names.includes(text) ? [] : names);
    onChange?.(text, value ?? "");
  };
  const acceptSuggestion = (caliber: string): void => {
    setSuggestions([]);
    setValue(caliber);
    onChange?.(caliber, value ?? "");
  };

  return (
    <View className="gap-2">
      <TextField control={control} name={name} label="Caliber" onChangeText={updateSuggestions} />
      {suggestions.length > 0 && (
        <RadioInput isLabelHidden label="Suggestions" options={suggestions} value={null} onChange={acceptSuggestion} />
      )}
    </View>
  );
};
