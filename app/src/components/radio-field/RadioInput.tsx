import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { FieldFrame, type FieldFrameProps } from "../field-frame/FieldFrame";

export type RadioValue = string | number;

export type RadioInputProps<Value extends RadioValue> = FieldFrameProps & {
  /** A bare value is its own label. */
  options: readonly (Value | { value: Value; label: string })[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
  /** Keeps `label` as the accessible name only, for a filter or a chart toggle. */
  isLabelHidden?: boolean;
  /** Aligns stacked groups. The options then never wrap, so their labels must be short. */
  hasEqualWidths?: boolean;
};

export const RadioInput = <Value extends RadioValue>({
  options,
  value,
  onChange,
  isLabelHidden = false,
  hasEqualWidths = false,
  ...frameProps
}: RadioInputProps<Value>): ReactNode => {
  const radioGroup = (
    <View role="radiogroup" aria-label={frameProps.label} className="flex-row flex-wrap gap-2">
      {options.map((entry) => {
        const option = typeof entry === "object" ? entry : { value: entry, label: String(entry) };
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            className={`min-h-12 min-w-12 max-w-full items-center justify-center border-2 p-1 active:opacity-60 ${hasEqualWidths ? "flex-1" : "grow"} ${isChecked ? "border-foreground" : "border-outline"}`}
          >
            <AppText
              tone={isChecked ? "inverse" : "primary"}
              className={`px-1.5 py-0.5 text-center ${isChecked ? "bg-foreground" : ""}`}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
  return isLabelHidden ? radioGroup : <FieldFrame {...frameProps}>{radioGroup}</FieldFrame>;
};
