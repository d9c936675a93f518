import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Follows `value` one double-tap interval late. While the two differ, a press may be the second of a double tap. */
export const useSettledValue = <Value extends number | boolean>(value: Value, initialValue = value): Value => {
  const [settledValue, setSettledValue] = useState(initialValue);
  useEffect(() => {
    if (settledValue === value) return;
    const timer = setTimeout(() => setSettledValue(value), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [settledValue, value]);
  return settledValue;
};
