import { formatCount, formatDateTime } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, ButtonRow, Checkbox, EmptyMessage, Screen, VirtualList } from "../../../components";
import {
  offerUndo,
  showToast,
  useAccountValue,
  useChildRows,
  useCommit,
  useSession,
  useUnits,
  type ScreenProps,
} from "../../../hooks";
import { getStockWarnings } from "../../../services/inventory";
import { assignShots } from "../../../services/recording";
import { ACTIVE_STRING_ID } from "../../../services/trips";
import { showStockWarnings } from "../../reloading/stock/stock-text";
import { formatShotVelocity } from "../recording-text";
import { expireUndoOnRoundChange } from "../undo-expiry";
import { StringChooser } from "./StringChooser";

export const UnassignedShotsScreen = ({ navigation }: ScreenProps<"UnassignedShots">): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const [activeStringId] = useAccountValue(ACTIVE_STRING_ID);
  const shots = useChildRows("shots", null);
  // A reading that arrives while the screen is open starts unselected, so that it is not discarded unseen.
  const [selectedIds, setSelectedIds] = useState(() => new Set(shots.map(({ id }) => id)));
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedShots = shots.filter(({ id }) => selectedIds.has(id));
  const countText = formatCount(selectedShots.length, "reading");

  const selectShot = (shotId: string, isSelected: boolean): void =>
    setSelectedIds((ids) => new Set(isSelected ? [...ids, shotId] : [...ids].filter((id) => id !== shotId)));
  const discardShots = (): unknown =>
    commit("Discard readings", (transaction) => selectedShots.forEach((shot) => transaction.deleteRow("shots", shot)), {
      undoMessage: `Discarded ${countText}`,
    });
  const assignToString = (stringId: string | null): void => {
    setIsChoosing(false);
    // Undoing a new string would delete it with the shots that it has received since.
    const assignment = commit(
      "Assign readings",
      (transaction) => assignShots(transaction, store, selectedShots, stringId),
      {
        undoMessage: stringId === null ? undefined : `Assigned ${countText}`,
      },
    );
    if (!assignment) return;
    const shotString = assignment.result;
    if (stringId === null) showToast(`Assigned ${countText} to a new string`);
    const isEnded = shotString.state === "ended";
    if (isEnded)
      showStockWarnings(getStockWarnings(store, [shotString.id]), units, (message) =>
        offerUndo(`Assigned ${countText}. ${message}`, assignment),
      );
    expireUndoOnRoundChange(store);
    if (selectedShots.length < shots.length) return;
    // Opening a string makes it the active one, which must not redirect the next shot of a string in progress.
    const hasActiveString = store.getRow("shotStrings", activeStringId)?.state === "recording";
    if (isEnded || (hasActiveString && stringId !== null)) navigation.goBack();
    else navigation.popTo("LiveString", { stringId: shotString.id });
  };

  if (shots.length === 0) {
    return (
      <Screen title="Tray">
        <EmptyMessage
          title="The tray is empty"
          message="A reading waits here when no string is recording."
          action={{ label: "Done", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const isSelectionEmpty = selectedShots.length === 0;
  const footer = (
    <ButtonRow>
      <Button variant="destructive" label="Discard" isDisabled={isSelectionEmpty} onPress={discardShots} />
      <Button
        variant="primary"
        label={`Assign ${countText}`}
        isDisabled={isSelectionEmpty}
        onPress={() => setIsChoosing(true)}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Tray" isScrollable={false} footer={footer}>
      <View className="border-b-2 border-foreground px-4">
        <AppText tone="secondary">These readings are in no string yet.</AppText>
        <Checkbox
          label="All readings"
          isChecked={selectedShots.length === shots.length}
          onChange={(isChecked) => setSelectedIds(new Set(isChecked ? shots.map(({ id }) => id) : []))}
        />
      </View>
      <VirtualList
        data={shots}
        keyExtractor={(shot) => shot.id}
        renderItem={({ item: shot }) => (
          <View className="border-b border-surface px-4">
            <Checkbox
              label={formatShotVelocity(shot, units)}
              help={`${shot.isTimeEstimated ? "Recovered " : ""}${formatDateTime(shot.firedAt)}`}
              isChecked={selectedIds.has(shot.id)}
              onChange={(isChecked) => selectShot(shot.id, isChecked)}
            />
          </View>
        )}
      />
      {isChoosing && <StringChooser onChoose={assignToString} onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
};
