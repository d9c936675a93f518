import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components";
import { useUnits } from "../../../hooks";
import { formatLoadName, formatLoadSummary, type SolvableLoad } from "../../../services/ballistics";
import { HelpText } from "./HelpText";
import { OutdatedVelocityBanner } from "./OutdatedVelocityBanner";

type Props = { load: SolvableLoad; conditionsText: string };

/** Names the load and the conditions that a screen's numbers come from. */
export const LoadHeading = ({ load, conditionsText }: Props): ReactNode => (
  <View className="gap-1">
    <AppText size="input" numberOfLines={3}>
      {formatLoadName(load)}
    </AppText>
    <HelpText>{formatLoadSummary(load, useUnits())}</HelpText>
    <HelpText>{conditionsText}</HelpText>
    <OutdatedVelocityBanner load={load} />
  </View>
);
