import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { Chart } from "../../../components";
import { useCurrency } from "../../../hooks";
import { getMonthStart, type ReportPeriod, type RoundTotal } from "../../../services/shooting-totals";

/** A longer axis is labelled by year. */
const MAX_LABELLED_MONTH_COUNT = 24;

export type Metric = "roundCount" | "amount";

type Props = { byMonthIndex: ReadonlyMap<number, RoundTotal>; period: ReportPeriod; metric: Metric };

export const formatMonth = (monthIndex: number, pattern = "MMM yyyy"): string =>
  format(getMonthStart(monthIndex), pattern);

export const MonthChart = ({ byMonthIndex, period, metric }: Props): ReactNode => {
  const [currencyCode] = useCurrency();
  const bounds = [period.firstMonthIndex, period.lastMonthIndex, ...byMonthIndex.keys()].filter(Number.isFinite);
  const [firstIndex, lastIndex] = [Math.min(...bounds), Math.max(...bounds)];
  if (firstIndex === lastIndex) return null;

  const monthIndexes = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
  const isByYear = monthIndexes.length > MAX_LABELLED_MONTH_COUNT;
  const title = metric === "amount" ? `Cost (${currencyCode})` : "Rounds";
  return (
    <Chart
      label={`${title} by month`}
      height={180}
      series={[{ kind: "bars", points: monthIndexes.map((x) => ({ x, y: byMonthIndex.get(x)?.[metric] ?? 0 })) }]}
      xAxis={{
        title: `${formatMonth(firstIndex)} to ${formatMonth(lastIndex)}`,
        ticks: isByYear ? monthIndexes.filter((monthIndex) => monthIndex % 12 === 0) : monthIndexes,
        formatTick: (monthIndex) => formatMonth(monthIndex, isByYear ? "yyyy" : "MMM"),
      }}
      yAxis={{ title }}
    />
  );
};
