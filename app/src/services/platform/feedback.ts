export type HapticPattern = "tick" | "success" | "warning";

export type Haptics = { playPattern(pattern: HapticPattern): void };

export type Speech = {
  /** Interrupts the previous utterance, so that speech never lags behind rapid fire. */
  speakText(text: string): void;
};

export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. Locks are independent of each other. */
  acquireLock(): () => void;
};
