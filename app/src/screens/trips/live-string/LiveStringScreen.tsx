import { joinMetadata } from "@cloverleaf/core/units";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, ButtonRow, MissingRecordScreen, Screen } from "../../../components";
import { useCommit, useRow, useSession, useUnits, type ScreenProps } from "../../../hooks";
import { appendManualShot, getStringName } from "../../../services/trips";
import { MeasuredVelocityAction } from "../../ballistics/measured-velocity/MeasuredVelocityAction";
import { LadderSwitcher } from "../../reloading/ladder-switcher/LadderSwitcher";
import { getStringMetadata } from "../trip-text";
import { useStringActions } from "../useStringActions";
import { ShotList } from "./ShotList";
import { StringStatistics } from "./StringStatistics";
import { VelocityKeypad } from "./VelocityKeypad";

export const LiveStringScreen = ({ route, navigation }: ScreenProps<"LiveString">): ReactNode => {
  const { stringId } = route.params;
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const { endString, reopenString } = useStringActions();
  const shotString = useRow("shotStrings", stringId);
  const addShot = useCallback(
    (velocityFps: number | null) =>
      commit("Add shot", (transaction) => appendManualShot(transaction, store, stringId, velocityFps)) !== null,
    [commit, store, stringId],
  );
  if (!shotString) return <MissingRecordScreen noun="string" />;

  const isRecording = shotString.state === "recording";
  const header = (
    <View className="gap-2 border-b-2 border-foreground px-4 pb-2">
      <AppText size="help" tone="secondary" numberOfLines={2}>
        {joinMetadata([getStringName(store, shotString), ...getStringMetadata(store, shotString, units)])}
      </AppText>
      <LadderSwitcher stringId={stringId} />
      <StringStatistics shotString={shotString} />
      <MeasuredVelocityAction shotString={shotString} />
      {!isRecording && shotString.notes ? <AppText>{shotString.notes}</AppText> : null}
    </View>
  );
  const footer = (
    <>
      {isRecording && <VelocityKeypad onAddShot={addShot} />}
      <ButtonRow>
        <Button
          label="Edit"
          accessibleName="Edit string"
          onPress={() => navigation.navigate("StringEditor", { tripId: shotString.tripId, stringId })}
        />
        {isRecording ? (
          <Button label="End string" onPress={() => endString(shotString)} />
        ) : (
          <Button label="Reopen" accessibleName="Reopen string" onPress={() => reopenString(shotString)} />
        )}
        {!isRecording && <Button variant="primary" label="Done" onPress={navigation.goBack} />}
      </ButtonRow>
    </>
  );

  return (
    <Screen title={isRecording ? "Live string" : "String"} isScrollable={false} footer={footer}>
      <ShotList stringId={stringId} header={header} />
    </Screen>
  );
};
