import { useEffect, useState } from "react";

/**
 * Returns `value` one frame late. Use it instead of `useDeferredValue` for a list's data:
 * FlashList changes its layout while it renders, and throws when a scroll event interrupts that render.
 */
export const useNextFrameValue = <Value>(value: Value): Value => {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    if (Object.is(value, delayedValue)) return;
    const requestId = requestAnimationFrame(() => setDelayedValue(value));
    return () => cancelAnimationFrame(requestId);
  }, [delayedValue, value]);
  return delayedValue;
};
