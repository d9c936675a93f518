/** `maximum` takes precedence when it is below `minimum`. */
export const clampValue = (value: number, minimum: number, maximum: number): number =>
  Math.min(Math.max(value, minimum), maximum);
