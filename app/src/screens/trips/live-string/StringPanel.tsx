import { joinMetadata } from "@cloverleaf/core/units";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";
import type { CameraWatch, ShotString } from "../../../services/recording";
import { getStringName } from "../../../services/trips";
import { MeasuredVelocityAction } from "../../ballistics/measured-velocity/MeasuredVelocityAction";
import { LiveTargetView } from "../../recording/live-target/LiveTargetView";
import { UnassignedShotsLink } from "../../recording/unassigned-shots/UnassignedShotsLink";
import { LadderSwitcher } from "../../reloading/ladder-switcher/LadderSwitcher";
import { getStringMetadata } from "../trip-text";
import { CameraBanner } from "./CameraBanner";
import { ChronographLink } from "./ChronographLink";
import { LastVelocity } from "./LastVelocity";
import type { LiveTab } from "./LiveTabs";
import { ShotList } from "./ShotList";
import { StringStatistics } from "./StringStatistics";
import { VelocityChart } from "./VelocityChart";

type Props = { shotString: ShotString; tab: LiveTab; watch: CameraWatch | null; hasKeypad: boolean };

/** The content of the active tab. */
export const StringPanel = memo(({ shotString, tab, watch, hasKeypad }: Props): ReactNode => {
  const units = useUnits();
  const { id: stringId, notes } = shotString;
  const isRecording = shotString.state === "recording";
  const title = useLogbookQuery(
    (logbook) => joinMetadata([getStringName(logbook, shotString), ...getStringMetadata(logbook, shotString, units)]),
    [shotString, units],
  );
  const heading = (
    <>
      <AppText size="help" tone="secondary" numberOfLines={isRecording ? 1 : 2}>
        {title}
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
  if (tab === "Target") {
    return (
      <>
        <View className="gap-1 px-4 pt-1">
          {heading}
          {alerts}
        </View>
        <LiveTargetView shotString={shotString} watch={watch} />
      </>
    );
  }

  const header = (
    <View className="gap-1 border-b-2 border-foreground px-4 py-1">
      {heading}
      {isRecording && !hasKeypad && <LastVelocity stringId={stringId} />}
      <StringStatistics shotString={shotString} />
      {alerts}
      {!hasKeypad && <VelocityChart stringId={stringId} />}
      <MeasuredVelocityAction shotString={shotString} />
      {!isRecording && notes ? <AppText>{notes}</AppText> : null}
    </View>
  );
  return <ShotList shotString={shotString} header={header} footer={isRecording ? <ChronographLink /> : null} />;
});
