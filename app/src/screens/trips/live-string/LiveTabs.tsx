import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "../../../components";
import { useRecorder } from "../../../hooks";
import type { CameraConnection } from "../../../services/camera";
import type { CameraWatch } from "../../../services/recording";
import { CHRONOGRAPH_STATE_LABELS } from "../../recording/recording-text";
import { useCameraState } from "../../recording/useCameraState";

const LIVE_TABS = ["Shots", "Target"] as const;
export type LiveTab = (typeof LIVE_TABS)[number];

const CAMERA_STATE_LABELS: Record<CameraConnection["status"], string> = {
  disconnected: "off",
  connecting: "connecting",
  connected: "watching",
  reconnecting: "link lost",
  failed: "failed",
};

type Props = { activeTab: LiveTab; isRecording: boolean; watch: CameraWatch | null; onSelect(tab: LiveTab): void };

/** While the string is recording, each tab also shows the state of the device that feeds it. */
export const LiveTabs = ({ activeTab, isRecording, watch, onSelect }: Props): ReactNode => {
  const { pairedDevice, connectionState } = useStore(useRecorder().chronograph.state);
  const cameraStatus = useCameraState(watch?.camera, ({ connection }) => connection.status);
  const statusTexts: Record<LiveTab, string> = {
    Shots:
      connectionState === "permission-denied"
        ? "Manual entry only"
        : `Chrono: ${pairedDevice ? CHRONOGRAPH_STATE_LABELS[connectionState] : "not paired"}`,
    Target: `Camera: ${CAMERA_STATE_LABELS[cameraStatus]}`,
  };
  return (
    <View role="tablist" className="flex-row border-b-2 border-foreground">
      {LIVE_TABS.map((tab) => {
        const isActive = tab === activeTab;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={isRecording ? `${tab}, ${statusTexts[tab]}` : tab}
            aria-selected={isActive}
            onPress={() => onSelect(tab)}
            className={`min-h-12 flex-1 items-center justify-center active:opacity-60 ${isActive ? "bg-foreground" : ""}`}
          >
            <AppText tone={isActive ? "inverse" : "primary"} className="uppercase">
              {tab}
            </AppText>
            {isRecording && (
              <AppText size="help" tone={isActive ? "inverse" : "secondary"} className="text-center">
                {statusTexts[tab]}
              </AppText>
            )}
          </Pressable>
        );
      })}
    </View>
  );
};
