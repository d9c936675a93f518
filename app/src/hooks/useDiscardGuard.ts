import { usePreventRemove } from "@react-navigation/native";
import { createContext, use, useCallback, useEffect, useRef } from "react";
import { showDialog } from "./feedback";
import { useAppNavigation } from "./useAppNavigation";

export type CloseGuard = () => Promise<boolean>;

/** Provided by `ScreenModal`. `requestClose` closes the modal unless the guard resolves to false. */
export const ModalContext = createContext<{
  requestClose(): void;
  setCloseGuard(guard: CloseGuard | null): void;
} | null>(null);

const confirmDiscard = (message?: string): Promise<boolean> =>
  showDialog({
    title: "Discard changes?",
    message,
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });

/** Asks before the screen or modal closes while `hasChanges`. Call the returned function before leaving after a save. */
export const useDiscardGuard = (hasChanges: boolean, message?: string): (() => void) => {
  const navigation = useAppNavigation();
  const modal = use(ModalContext);
  const isReleased = useRef(false);

  usePreventRemove(hasChanges && !modal, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard(message))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges) return;
    isReleased.current = false;
    modal?.setCloseGuard(() => confirmDiscard(message));
    return () => modal?.setCloseGuard(null);
  }, [hasChanges, message, modal]);

  return useCallback(() => {
    isReleased.current = true;
  }, []);
};
