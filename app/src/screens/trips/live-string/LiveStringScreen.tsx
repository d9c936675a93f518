import { joinMetadata } from "@cloverleaf/core/units";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { AppText, MissingRecordScreen, Screen } from "../../../components";
import {
  useAccountValue,
  useCommit,
  useDiscardGuard,
  useRecorder,
  useRow,
  useServices,
  useSession,
  useUnits,
  type ScreenProps,
} from "../../../hooks";
import { recordTypedVelocity } from "../../../services/recording";
import { ACTIVE_STRING_ID, getStringName } from "../../../services/trips";
import { MeasuredVelocityAction } from "../../ballistics/measured-velocity/MeasuredVelocityAction";
import { LadderSwitcher } from "../../reloading/ladder-switcher/LadderSwitcher";
import { LiveTargetView } from "../../recording/live-target/LiveTargetView";
import { UnassignedShotsLink } from "../../recording/unassigned-shots/UnassignedShotsLink";
import { getStringMetadata } from "../trip-text";
import { CameraBanner } from "./CameraBanner";
import { ChronographLink } from "./ChronographLink";
import { LastVelocity } from "./LastVelocity";
import { LiveTabs, type LiveTab } from "./LiveTabs";
import { ShotList } from "./ShotList";
import { StringButtons } from "./StringButtons";
import { StringStatistics } from "./StringStatistics";
import { VelocityChart } from "./VelocityChart";
import { VelocityKeypad } from "./VelocityKeypad";

export const LiveStringScreen = ({ route }: ScreenProps<"LiveString">): ReactNode => {
  const { stringId } = route.params;
  const { store } = useSession();
  const { keepAwake } = useServices();
  const { chronograph, cameraWatcher } = useRecorder();
  const units = useUnits();
  const commit = useCommit();
  const shotString = useRow("shotStrings", stringId);
  const isRecording = shotString?.state === "recording";
  const isConnected = useStore(chronograph.state, ({ connectionState }) => connectionState === "connected");
  const watch = useStore(cameraWatcher.watch, (current) =>
    isRecording && current?.tripId === shotString.tripId ? current : null,
  );
  const [, setActiveStringId] = useAccountValue(ACTIVE_STRING_ID);
  const [tab, setTab] = useState<LiveTab>("Shots");
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  const [hasDraft, setHasDraft] = useState(false);

  useDiscardGuard(hasDraft, "The typed velocity has not been added.");
  useFocusEffect(
    useCallback(() => {
      if (isRecording) setActiveStringId(stringId);
    }, [isRecording, setActiveStringId, stringId]),
  );
  useEffect(() => (isRecording ? keepAwake.acquireLock() : undefined), [isRecording, keepAwake]);
  const addShot = useCallback(
    (velocityFps: number | null) =>
      commit("Add shot", (transaction) => recordTypedVelocity(transaction, store, stringId, velocityFps)) !== null,
    [commit, store, stringId],
  );
  if (!shotString) return <MissingRecordScreen noun="string" />;

  const isShotsTab = tab === "Shots";
  const hasKeypad = isRecording && (!isConnected || isKeypadRequested || hasDraft);
  const heading = (
    <>
      <AppText size="help" tone="secondary" numberOfLines={isRecording ? 1 : 2}>
        {joinMetadata([getStringName(store, shotString), ...getStringMetadata(store, shotString, units)])}
      </AppText>
      <LadderSwitcher stringId={stringId} />
    </>
  );
  const alerts = (
    <>
      <CameraBanner watch={watch} />
      <UnassignedShotsLink />
    </>
  );
  const shotsHeader = (
    <View className="gap-1 border-b-2 border-foreground px-4 py-1">
      {heading}
      {isRecording && !hasKeypad && <LastVelocity stringId={stringId} />}
      <StringStatistics shotString={shotString} />
      {alerts}
      {!hasKeypad && <VelocityChart stringId={stringId} />}
      <MeasuredVelocityAction shotString={shotString} />
      {!isRecording && shotString.notes ? <AppText>{shotString.notes}</AppText> : null}
    </View>
  );
  const footer = (
    <>
      {hasKeypad && (
        // Hidden rather than unmounted, which would drop a half-typed velocity.
        <View style={{ display: isShotsTab ? "flex" : "none" }}>
          <VelocityKeypad stringId={stringId} onAddShot={addShot} onDraftChange={setHasDraft} />
        </View>
      )}
      <StringButtons
        {...{ shotString, tab, watch, hasKeypad, hasDraft }}
        onToggleKeypad={isConnected && !hasDraft ? () => setIsKeypadRequested(!hasKeypad) : undefined}
      />
    </>
  );

  return (
    <Screen title={isRecording ? "Live string" : "String"} isScrollable={false} footer={footer}>
      <LiveTabs activeTab={tab} isRecording={isRecording} watch={watch} onSelect={setTab} />
      {isShotsTab ? (
        <ShotList shotString={shotString} header={shotsHeader} footer={isRecording ? <ChronographLink /> : null} />
      ) : (
        <>
          <View className="gap-1 px-4 pt-1">
            {heading}
            {alerts}
          </View>
          <LiveTargetView shotString={shotString} watch={watch} />
        </>
      )}
    </Screen>
  );
};
