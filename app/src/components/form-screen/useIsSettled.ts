import { useEffect, useState } from "react";

/** Returns false for `delayMs` after each change of `value`. */
export const useIsSettled = (value: number, delayMs: number): boolean => {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    if (settledValue === value) return;
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, settledValue, value]);
  return settledValue === value;
};
