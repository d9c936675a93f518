import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { DoubleTapGuard, MissingRecordScreen, Screen } from "../../../components";
import {
  useAccountValue,
  useCommit,
  useDiscardGuard,
  useRecorder,
  useRow,
  useServices,
  useSession,
  type ScreenProps,
} from "../../../hooks";
import { recordTypedVelocity } from "../../../services/recording";
import { ACTIVE_STRING_ID } from "../../../services/trips";
import { LiveTabs, type LiveTab } from "./LiveTabs";
import { StringButtons } from "./StringButtons";
import { StringPanel } from "./StringPanel";
import { VelocityKeypad } from "./VelocityKeypad";

export const LiveStringScreen = ({ route }: ScreenProps<"LiveString">): ReactNode => {
  const { stringId } = route.params;
  const { store } = useSession();
  const { keepAwake } = useServices();
  const { chronograph, cameraWatcher } = useRecorder();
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

  const hasKeypad = isRecording && (!isConnected || isKeypadRequested || hasDraft);
  const footer = (
    <>
      {hasKeypad && (
        // Hidden rather than unmounted, which would drop a half-typed velocity.
        <View style={{ display: tab === "Shots" ? "flex" : "none" }}>
          <VelocityKeypad stringId={stringId} onAddShot={addShot} onDraftChange={setHasDraft} />
        </View>
      )}
      <StringButtons
        {...{ shotString, tab, watch, hasKeypad, hasDraft }}
        onToggleKeypad={isConnected && !hasDraft ? () => setIsKeypadRequested(!hasKeypad) : undefined}
      />
      <DoubleTapGuard key={shotString.state} />
    </>
  );

  return (
    <Screen title={isRecording ? "Live string" : "String"} isScrollable={false} footer={footer}>
      <LiveTabs activeTab={tab} isRecording={isRecording} watch={watch} onSelect={setTab} />
      <StringPanel {...{ shotString, tab, watch, hasKeypad }} />
    </Screen>
  );
};
