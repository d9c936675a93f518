import { useState } from "react";

/** `value` is null for blank text and for invalid text. */
export type NumberEntry = {
  value: number | null;
  isValid: boolean;
  /** The `value` and `onChange` of a `NumberInput`. */
  inputProps: { value: number | null; onChange(value: number | null, isValid: boolean): void };
};

/** State of a number input outside a form, which tells invalid text from a blank. */
export const useNumberEntry = (initialValue: number | null): NumberEntry => {
  const [entry, setEntry] = useState({ value: initialValue, isValid: true });
  const changeValue = (value: number | null, isValid: boolean): void => {
    setEntry({ value, isValid });
  };
  return { ...entry, inputProps: { value: entry.value, onChange: changeValue } };
};
