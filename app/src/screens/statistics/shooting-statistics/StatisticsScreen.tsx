import { getCalendarDate } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import {
  Artwork,
  EmptyMessage,
  HelpText,
  KeyNumber,
  RadioInput,
  Screen,
  SelectInput,
  ValueRow,
} from "../../../components";
import { useLogbookQuery, type ScreenProps } from "../../../hooks";
import {
  ALL_TIME,
  describeCostCoverage,
  getAverageRoundCost,
  getShootingTotals,
  getTotalCost,
  listReportPeriods,
} from "../../../services/shooting-totals";
import { useCostFormatter } from "../../reloading/useCostFormatter";
import type { Metric } from "./MonthChart";
import { TotalsBreakdown } from "./TotalsBreakdown";

const METRIC_OPTIONS = [
  { value: "roundCount", label: "Rounds" },
  { value: "amount", label: "Cost" },
] as const;

export const StatisticsScreen = ({ navigation }: ScreenProps<"Statistics">): ReactNode => {
  const formatCost = useCostFormatter();
  const [period, setPeriod] = useState(ALL_TIME);
  const [metric, setMetric] = useState<Metric>("roundCount");
  const periods = useLogbookQuery((logbook) => listReportPeriods(logbook, getCalendarDate(new Date())), []);
  const totals = useLogbookQuery((logbook) => getShootingTotals(logbook, period), [period]);
  const { overall } = totals;
  const cost = getTotalCost(overall);
  const costNote = cost
    ? describeCostCoverage(overall)
    : "To see costs, add a purchase with its price to your ammo or components.";

  return (
    <Screen title="Statistics">
      <SelectInput
        label="Period"
        options={periods}
        value={period.id}
        onChange={(periodId) => setPeriod(periods.find(({ id }) => id === periodId) ?? ALL_TIME)}
      />
      {overall.roundCount === 0 ? (
        period === ALL_TIME ? (
          <EmptyMessage
            artwork={<Artwork name="range" size="large" />}
            title="No rounds yet"
            message="Each string you end adds to your statistics."
            action={{ label: "Open trips", onPress: navigation.goBack }}
          />
        ) : (
          <EmptyMessage
            title="No rounds in this period"
            message="No trip in it has an ended string."
            action={{ label: "Show all time", onPress: () => setPeriod(ALL_TIME) }}
          />
        )
      ) : (
        <>
          <View className="gap-1">
            <View className="flex-row flex-wrap gap-x-8 pb-2">
              <KeyNumber className="grow" label="Rounds" value={String(overall.roundCount)} />
              <KeyNumber className="grow" label="Trips" value={String(totals.tripCount)} />
            </View>
            {cost && <ValueRow label="Cost" value={formatCost(cost)} />}
            {cost && <ValueRow label="Cost a round" value={formatCost(getAverageRoundCost(overall))} />}
            {costNote ? <HelpText>{costNote}</HelpText> : null}
          </View>
          <TotalsBreakdown totals={totals} period={period} metric={cost ? metric : "roundCount"}>
            {cost && (
              <RadioInput isLabelHidden label="Measure" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
            )}
          </TotalsBreakdown>
        </>
      )}
    </Screen>
  );
};
