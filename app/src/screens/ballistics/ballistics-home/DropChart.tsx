import { catchBallisticsFailure } from "@cloverleaf/core/ballistics";
import { joinMetadata } from "@cloverleaf/core/units";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Chart, Section } from "../../../components";
import { useUnits } from "../../../hooks";
import {
  describePathHeight,
  formatRangeRow,
  listPathPoints,
  solveRangeTable,
  type SolvableLoad,
} from "../../../services/ballistics";
import { useAngleUnit } from "../useBallisticsSetup";

type Props = { load: SolvableLoad; maxRange: number };

/** Returns a round step that gives at most 100 intervals, about one for every three pixels. */
const getSampleStep = (maxRange: number): number => [1, 5, 10].find((step) => maxRange / step <= 100) ?? 25;

export const DropChart = ({ load, maxRange }: Props): ReactNode => {
  const units = useUnits();
  const [angleUnit] = useAngleUnit(load);
  const [touchedRange, setTouchedRange] = useState<number | null>(null);
  const step = getSampleStep(maxRange);
  const { rows, points } = useMemo(() => {
    const solvedRows =
      catchBallisticsFailure(() => solveRangeTable(load.inputs, { step, maxRange }, units).rows).value ?? [];
    return { rows: solvedRows, points: listPathPoints(solvedRows, units) };
  }, [load.inputs, maxRange, step, units]);

  const [distanceSymbol, lengthSymbol] = [units.getUnit("distance").symbol, units.getUnit("length").symbol];
  const rowIndex = touchedRange === null ? -1 : Math.min(Math.round(touchedRange / step), rows.length - 1);
  const describeTouchedRow = (): [string, string] => {
    const row = rows[rowIndex];
    if (!row) return ["Touch the chart to read it.", "Drag sideways to follow the path."];
    const text = formatRangeRow(row, { units, angleUnit, hasSpinDrift: false });
    const { amount, side } = describePathHeight(row.dropIn, units);
    return [
      `${text.range} ${distanceSymbol}: ${amount} ${lengthSymbol} ${side}`.trim(),
      joinMetadata([row.rangeYd > 0 && `${text.drop} ${angleUnit}`, text.velocity, row.isSubsonic && "subsonic"]),
    ];
  };
  const [position, detail] = describeTouchedRow();
  const heights = points.map((point) => point.y);
  const [minHeight, maxHeight] = [Math.min(...heights, -1), Math.max(...heights, 0)];
  const margin = (maxHeight - minHeight) / 20;

  return (
    <Section title="Drop chart" isCompact>
      <View accessible role="status" aria-live="polite" className="mb-1 bg-surface px-2 py-1">
        <AppText>{position}</AppText>
        <AppText size="help">{detail}</AppText>
      </View>
      <Chart
        label="Drop chart"
        series={[{ kind: "line", points }]}
        xAxis={{ title: `Range (${distanceSymbol})`, domain: [0, points.at(-1)?.x || maxRange] }}
        yAxis={{
          title: `Height from line of sight (${lengthSymbol})`,
          domain: [minHeight - margin, maxHeight + margin],
        }}
        referenceValues={[0]}
        cursorX={points[rowIndex]?.x}
        onTouchX={setTouchedRange}
      />
    </Section>
  );
};
