import {
  catchBallisticsFailure,
  solveAtRange,
  type PointBlankZero,
  type TrajectoryInputs,
} from "@cloverleaf/core/ballistics";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, KeyNumber } from "../../../components";
import { useUnits } from "../../../hooks";
import { describePathHeight, getLevelZeroInputs, suggestZerosYd } from "../../../services/ballistics";

/** Most ranges end here. */
const MAX_SIGHT_IN_YD = 100;

type Props = { zero: PointBlankZero; inputs: TrajectoryInputs };

export const PointBlankSummary = ({ zero, inputs }: Props): ReactNode => {
  const units = useUnits();
  const formatDistance = (distanceYd: number): string => units.formatQuantity("distance", distanceYd);
  const [sightInYd] = suggestZerosYd(Math.min(inputs.zeroYd, MAX_SIGHT_IN_YD), units);
  const sightInRow = catchBallisticsFailure(() =>
    solveAtRange(getLevelZeroInputs(inputs, zero.farZeroYd), sightInYd),
  ).value;
  const height = sightInRow && describePathHeight(sightInRow.dropIn, units);
  const sentences = [
    height?.side &&
      `Sight in ${height.amount} ${units.getUnit("length").symbol} ${height.side} at ${formatDistance(sightInYd)}.`,
    `A centre hold stays on the target ${zero.minRangeYd > 0 ? `from ${formatDistance(zero.minRangeYd)}` : "out"} to ${formatDistance(zero.maxRangeYd)}.`,
  ];
  return (
    <View className="gap-2 border-2 border-foreground p-3">
      <AppText role="heading" aria-level={2} tone="secondary" className="uppercase">
        Point-blank zero
      </AppText>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <KeyNumber className="grow" size="title" label="Near zero" value={formatDistance(zero.nearZeroYd)} />
        <KeyNumber className="grow" size="title" label="Far zero" value={formatDistance(zero.farZeroYd)} />
        <KeyNumber className="grow" size="title" label="Max range" value={formatDistance(zero.maxRangeYd)} />
      </View>
      <AppText>{sentences.filter(Boolean).join(" ")}</AppText>
    </View>
  );
};
