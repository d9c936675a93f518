import { useMemo, useRef, type PropsWithChildren, type ReactNode } from "react";
import { BackHandler, Modal } from "react-native";
import { closeDialog, feedbackState, ModalContext, useRuntime, type CloseGuard } from "../../hooks";
import { WindowRoot } from "../window-root/WindowRoot";
import { useAutoFocusKeyboard } from "./useAutoFocusKeyboard";

type Props = PropsWithChildren<{ label: string; onClose(): void }>;

/** Shows a `Screen` over the current one for as long as it is mounted, inside the caller's React context. */
export const ScreenModal = ({ label, onClose, children }: Props): ReactNode => {
  const { appLock } = useRuntime();
  const handleShow = useAutoFocusKeyboard();
  const closeGuard = useRef<CloseGuard | null>(null);
  const modal = useMemo(
    () => ({
      requestClose: async () => {
        if (feedbackState.getState().dialog) closeDialog(false);
        else if (!closeGuard.current || (await closeGuard.current())) onClose();
      },
      setCloseGuard: (guard: CloseGuard | null) => {
        closeGuard.current = guard;
      },
    }),
    [onClose],
  );
  // A modal receives Android's back button instead of the `BackHandler` of the lock or of a dialog.
  const handleHardwareBack = (): unknown =>
    appLock.state.getState() === "locked" ? BackHandler.exitApp() : modal.requestClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "landscape"]}
      onShow={handleShow}
      onRequestClose={handleHardwareBack}
    >
      <ModalContext value={modal}>
        <WindowRoot>{children}</WindowRoot>
      </ModalContext>
    </Modal>
  );
};
