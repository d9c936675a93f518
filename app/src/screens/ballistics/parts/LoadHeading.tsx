import type { ReactNode } from "react";
import { View } from "react-native";
import { HelpText } from "../../../components";
import { useUnits } from "../../../hooks";
import { formatLoadSummary, markAssumedAir, type SolvableLoad } from "../../../services/ballistics";
import { LoadName } from "./LoadName";
import { OutdatedVelocityBanner } from "./OutdatedVelocityBanner";

type Props = { load: SolvableLoad; conditionsText: string };

/** Names the load and the conditions that a screen's numbers come from. */
export const LoadHeading = ({ load, conditionsText }: Props): ReactNode => (
  <View className="gap-1">
    <LoadName load={load} />
    <HelpText>{formatLoadSummary(load, useUnits())}</HelpText>
    <HelpText>{markAssumedAir(conditionsText, load)}</HelpText>
    <OutdatedVelocityBanner load={load} />
  </View>
);
