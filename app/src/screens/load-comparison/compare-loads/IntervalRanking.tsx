import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { AppText, ExpandableList, HelpText } from "../../../components";
import type { RankedLoad } from "../../../services/load-comparison";

/** The interval of two shots reaches 32 times its estimate, which would compress every other bar. */
const MAX_SCALE_RATIO = 3;

type Props<Result> = {
  results: readonly Result[];
  symbol: string;
  formatValue(value: number): string;
  describeResult(result: Result): string;
};

/** Draws each estimate and its interval on one scale that starts at 0, so that overlaps are visible. */
export const IntervalRanking = <Result extends RankedLoad>({
  results,
  symbol,
  formatValue,
  describeResult,
}: Props<Result>): ReactNode => {
  const maximum =
    Math.max(...results.map(({ estimate }) => Math.min(estimate.upper, MAX_SCALE_RATIO * estimate.value))) || 1;
  const getOffset = (value: number): DimensionValue => `${(100 * Math.max(value, 0)) / maximum}%`;

  const renderResult = (result: Result): ReactNode => {
    const { value, lower, upper } = result.estimate;
    const valueText = `${formatValue(value)} ${symbol}`;
    const detailLines = [`95% interval: ${formatValue(lower)} to ${formatValue(upper)}`, describeResult(result)];
    return (
      <View
        key={result.load.id}
        accessible
        role="group"
        aria-label={`${result.load.name}: ${valueText}, ${detailLines.join(", ")}`}
        className="gap-1"
      >
        <View className="flex-row gap-3">
          <AppText className="flex-1">{result.load.name}</AppText>
          <AppText size="input">{valueText}</AppText>
        </View>
        <View className="h-4 bg-surface">
          <View
            className={`absolute inset-y-0 justify-center border-l-2 border-foreground ${upper <= maximum ? "border-r-2" : ""}`}
            style={{ left: getOffset(lower), right: getOffset(maximum - upper) }}
          >
            <View className="h-0.5 bg-foreground" />
          </View>
          <View className="absolute inset-y-0 -ml-1 w-2 bg-foreground" style={{ left: getOffset(value) }} />
        </View>
        <HelpText>{detailLines.join("\n")}</HelpText>
      </View>
    );
  };
  return <ExpandableList items={results} renderItem={renderResult} getSearchText={({ load }) => load.name} />;
};
