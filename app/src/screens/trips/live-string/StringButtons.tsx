import type { ReactNode } from "react";
import { Button, ButtonRow } from "../../../components";
import { showDialog, showToast, useAppNavigation, useRecorder } from "../../../hooks";
import type { CameraWatch, ShotString } from "../../../services/recording";
import { useStringActions } from "../useStringActions";
import type { LiveTab } from "./LiveTabs";

const confirmDraftDiscard = (): Promise<boolean> =>
  showDialog({
    title: "End the string?",
    message: "The typed velocity has not been added.",
    confirmLabel: "End anyway",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });

type Props = {
  shotString: ShotString;
  tab: LiveTab;
  watch: CameraWatch | null;
  hasKeypad: boolean;
  hasDraft: boolean;
  /** Undefined while the keypad cannot be hidden. */
  onToggleKeypad?(): void;
};

export const StringButtons = ({ shotString, tab, watch, hasKeypad, hasDraft, onToggleKeypad }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { cameraWatcher } = useRecorder();
  const { endString, reopenString } = useStringActions();
  const { id: stringId, tripId } = shotString;
  const editButton = (
    <Button
      label="Edit"
      accessibleName="Edit string"
      onPress={() => navigation.navigate("StringEditor", { tripId, stringId })}
    />
  );
  if (shotString.state === "ended") {
    return (
      <ButtonRow>
        {editButton}
        <Button label="Reopen" accessibleName="Reopen string" onPress={() => reopenString(shotString)} />
        <Button variant="primary" label="Done" onPress={navigation.goBack} />
      </ButtonRow>
    );
  }

  const stopCamera = (): void => {
    const { undo } = cameraWatcher.stopWatching();
    showToast("Stopped the camera", { label: "Undo", onPress: undo });
  };
  const cameraAction = watch
    ? { label: "Stop camera", onPress: stopCamera }
    : { label: "Use camera", onPress: () => navigation.navigate("CameraSetup", { stringId }) };
  const requestEnd = async (): Promise<void> => {
    if (!hasDraft || (await confirmDraftDiscard())) endString(shotString);
  };
  return (
    <ButtonRow>
      {tab === "Shots" ? editButton : <Button {...cameraAction} />}
      {tab === "Shots" && onToggleKeypad && (
        <Button
          label={hasKeypad ? "Hide" : "Keypad"}
          accessibleName={hasKeypad ? "Hide keypad" : "Keypad"}
          onPress={onToggleKeypad}
        />
      )}
      <Button label="End string" onPress={requestEnd} />
    </ButtonRow>
  );
};
