import { AccessibilityInfo, Keyboard } from "react-native";
import { createStore } from "zustand/vanilla";

export type Toast = {
  message: string;
  /** An `isNavigation` action is left out in a modal, which would cover the screen that it opens. */
  action?: { label: string; onPress(): void; isNavigation?: boolean };
};

export type DialogOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type FeedbackState = { toast: Toast | null; dialog: (DialogOptions & { resolve(isConfirmed: boolean): void }) | null };

const TOAST_DURATION_MS = 5_000;
const ACTION_TOAST_DURATION_MS = 10_000;

export const feedbackState = createStore<FeedbackState>(() => ({ toast: null, dialog: null }));

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export const dismissToast = (): void => {
  clearTimeout(toastTimer);
  feedbackState.setState({ toast: null });
};

/** Shows `message` at the bottom of the focused screen. It stays visible across navigation. */
export const showToast = (message: string, action?: Toast["action"]): void => {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(dismissToast, action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
  feedbackState.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
};

export const closeDialog = (isConfirmed: boolean): void => {
  const { dialog } = feedbackState.getState();
  feedbackState.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
};

/** Resolves to true when the user presses the confirm button. */
export const showDialog = (options: DialogOptions): Promise<boolean> => {
  closeDialog(false);
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(options.title);
  return new Promise((resolve) => feedbackState.setState({ dialog: { ...options, resolve } }));
};

/** Shows a dialog whose only button is OK. */
export const showAlert = (title: string, message: string): void =>
  void showDialog({ title, message, confirmLabel: "OK", cancelLabel: null });
