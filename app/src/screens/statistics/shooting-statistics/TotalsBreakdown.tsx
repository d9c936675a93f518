import { formatCount, joinMetadata } from "@cloverleaf/core/units";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Deferred, ExpandableList, TabStrip } from "../../../components";
import { useLogbookQuery } from "../../../hooks";
import {
  getTotalCost,
  type ReportPeriod,
  type RoundTotal,
  type ShootingTotals,
} from "../../../services/shooting-totals";
import type { LogbookReader } from "../../../services/store";
import { useCostFormatter } from "../../reloading/useCostFormatter";
import { formatMonth, MonthChart, type Metric } from "./MonthChart";

const DIMENSIONS = ["By month", "By gun", "By ammo"] as const;
type Dimension = (typeof DIMENSIONS)[number];
type NamedTotal = { id: string; name: string; total: RoundTotal };

const getAmmoName = (logbook: LogbookReader, ammoId: string | null): string => {
  const { name = "No ammo", lot } = logbook.getRow("ammo", ammoId) ?? {};
  return lot ? `${name}, lot ${lot}` : name;
};

/** Returns months newest first, and gear by descending `metric`. */
const listNamedTotals = (
  logbook: LogbookReader,
  totals: ShootingTotals,
  dimension: Dimension,
  metric: Metric,
): NamedTotal[] => {
  if (dimension === "By month") {
    return [...totals.byMonthIndex]
      .sort(([firstIndex], [secondIndex]) => secondIndex - firstIndex)
      .map(([monthIndex, total]) => ({ id: String(monthIndex), name: formatMonth(monthIndex), total }));
  }
  const isByGun = dimension === "By gun";
  return Array.from(isByGun ? totals.byGunId : totals.byAmmoId, ([id, total]) => ({
    id: String(id),
    name: isByGun ? (logbook.getRow("guns", id)?.name ?? "No gun") : getAmmoName(logbook, id),
    total,
  })).sort((first, second) => second.total[metric] - first.total[metric]);
};

type ListProps = { totals: ShootingTotals; dimension: Dimension; metric: Metric };

const TotalsList = ({ totals, dimension, metric }: ListProps): ReactNode => {
  const formatCost = useCostFormatter();
  const rows = useLogbookQuery(
    (logbook) => listNamedTotals(logbook, totals, dimension, metric),
    [totals, dimension, metric],
  );
  const maximum = Math.max(...rows.map(({ total }) => total[metric])) || 1;
  const hasPrices = getTotalCost(totals.overall) !== null;

  const renderRow = ({ id, name, total }: NamedTotal): ReactNode => {
    const cost = getTotalCost(total);
    const roundText = formatCount(total.roundCount, "round");
    const costText = hasPrices && (cost ? formatCost(cost) : "No price");
    return (
      <View
        key={id}
        accessible
        role="group"
        aria-label={`${name}: ${joinMetadata([roundText, costText])}`}
        className="gap-1"
      >
        <AppText>{name}</AppText>
        <View className="h-2 bg-surface">
          <View className="h-full bg-foreground" style={{ width: `${(100 * total[metric]) / maximum}%` }} />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <AppText tone={metric === "roundCount" ? "primary" : "secondary"}>{roundText}</AppText>
          {costText ? <AppText tone={metric === "amount" ? "primary" : "secondary"}>{costText}</AppText> : null}
        </View>
      </View>
    );
  };

  return <ExpandableList items={rows} renderItem={renderRow} getSearchText={({ name }) => name} />;
};

/** `children` sit under the tabs. */
type Props = PropsWithChildren<{ totals: ShootingTotals; period: ReportPeriod; metric: Metric }>;

export const TotalsBreakdown = ({ totals, period, metric, children }: Props): ReactNode => {
  const [dimension, setDimension] = useState<Dimension>("By month");
  return (
    <View className="gap-4">
      <TabStrip labels={DIMENSIONS} activeLabel={dimension} onSelect={setDimension} />
      {children}
      {dimension === "By month" && <MonthChart byMonthIndex={totals.byMonthIndex} period={period} metric={metric} />}
      <Deferred>
        <TotalsList key={dimension} {...{ totals, dimension, metric }} />
      </Deferred>
    </View>
  );
};
