import { findTypedUnit, parseNumber, type Quantity, type Unit } from "@cloverleaf/core/units";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Platform, type TextInputProps } from "react-native";
import type { z } from "zod";
import { useUnits } from "../../hooks";
import { getFieldRules } from "../../validation/field-rules";
import { AppText } from "../app-text/AppText";
import { FieldFrame, type FieldFrameProps } from "../field-frame/FieldFrame";
import { PromptInput } from "../prompt-input/PromptInput";

/** The first digits of a valid number are often out of range, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 900;
/** The decimal pads have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

export type NumberInputProps = FieldFrameProps &
  Pick<TextInputProps, "placeholder" | "autoFocus" | "onSubmitEditing"> & {
    /** In stored units. */
    value: number | null | undefined;
    /** `value` is null for blank text and for invalid text. */
    onChange(value: number | null, isValid: boolean): void;
    /** Supplies the limits. */
    schema: z.core.$ZodType;
    /** A quantity, shown in the user's unit, or a fixed unit. */
    unit?: Quantity | Unit;
  };

type Draft = { text: string; value: number | null; symbol: string | undefined; message?: string; isConverted: boolean };

export const NumberInput = ({
  value,
  onChange,
  schema,
  unit: unitOrQuantity,
  label,
  isRequired,
  help,
  error,
  ...inputProps
}: NumberInputProps): ReactNode => {
  const units = useUnits();
  const unit = typeof unitOrQuantity === "string" ? units.getUnit(unitOrQuantity) : unitOrQuantity;
  const rules = getFieldRules(schema);
  const storedValue = value == null || Number.isNaN(value) ? null : value;

  // The typed text is displayed only while it still describes `value`, which the parent may replace.
  const [latestDraft, setLatestDraft] = useState<Draft | null>(null);
  const [idleDraft, setIdleDraft] = useState<Draft | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  const isDraftCurrent =
    latestDraft?.value === storedValue && (latestDraft.message !== undefined || latestDraft.symbol === unit?.symbol);
  const draft = isDraftCurrent ? latestDraft : null;
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    const isInvalidTextReplaced = Number.isNaN(previousValue) && draft?.message !== undefined;
    if (!isDraftCurrent || isInvalidTextReplaced) setLatestDraft(null);
  }
  useEffect(() => {
    if (!draft?.message) return;
    const timer = setTimeout(() => setIdleDraft(draft), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  const changeText = (text: string): void => {
    const typedUnit = unit && findTypedUnit(text, unit);
    const result = parseNumber(text, { ...rules, unit: typedUnit ?? unit, decimalSeparator: units.decimalSeparator });
    const nextDraft: Draft = {
      text,
      symbol: unit?.symbol,
      isConverted: typedUnit !== undefined,
      value: null,
      ...result,
    };
    setLatestDraft(nextDraft);
    onChange(nextDraft.value, result.isValid);
  };
  const parseInvalidText = useEffectEvent(() => {
    if (draft?.message) changeText(draft.text);
  });
  useEffect(() => parseInvalidText(), [unit?.symbol]);

  const valueText = storedValue === null ? "" : units.formatInputValue(storedValue, unit);
  const helpText = draft?.isConverted && storedValue !== null ? `That is ${valueText} ${draft.symbol}.` : help;

  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      help={helpText}
      error={error || draft === idleDraft ? (draft?.message ?? error) : undefined}
    >
      <PromptInput
        label={label}
        accessibilityHint={unit?.symbol}
        keyboardType={(rules.minimum ?? -1) < 0 ? SIGNED_KEYBOARD_TYPE : rules.isInteger ? "number-pad" : "decimal-pad"}
        autoCorrect={false}
        {...inputProps}
        value={draft?.text ?? valueText}
        onChangeText={changeText}
        suffix={unit?.symbol ? <AppText tone="secondary">{unit.symbol}</AppText> : null}
      />
    </FieldFrame>
  );
};
