import { useMemo, useRef, type PropsWithChildren, type ReactNode } from "react";
import { Modal } from "react-native";
import { closeDialog, feedbackState, ModalContext, type CloseGuard } from "../../hooks";
import { WindowRoot } from "../window-root/WindowRoot";

type Props = PropsWithChildren<{ label: string; onClose(): void }>;

/** Shows a `Screen` over the current one for as long as it is mounted, inside the caller's React context. */
export const ScreenModal = ({ label, onClose, children }: Props): ReactNode => {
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={modal.requestClose}
    >
      <ModalContext value={modal}>
        <WindowRoot>{children}</WindowRoot>
      </ModalContext>
    </Modal>
  );
};
