import type { Trajectory, TrajectoryRow } from "@cloverleaf/core/ballistics";
import type { AngularUnit } from "@cloverleaf/core/schema";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { TableHeader, TableRow, useTableLayout, type TableRowContent } from "../../../components";
import { useUnits } from "../../../hooks";
import { describeEarlyEnd, formatRangeRow } from "../../../services/ballistics";
import { HelpText } from "../parts";

const HEADER_ITEM = "header";
const STICKY_INDICES = [0];
/** Keeps a focused field's error line above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;
const TABLE_MARGIN = 12;

type Props = {
  /** Scrolls with the rows. */
  header: ReactElement;
  trajectory: Trajectory | null;
  /** Null shows lengths. */
  angleUnit: AngularUnit | null;
};

const renderScrollView = (props: ScrollViewProps): ReactNode => (
  <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />
);

/** The screen's one scrolling list. A row is formatted only when it is shown, so 2,000 rows cost little more than 20. */
export const RangeTable = ({ header, trajectory, angleUnit }: Props): ReactNode => {
  const units = useUnits();
  const [widthPx, setWidthPx] = useState(useWindowDimensions().width);
  const rows = trajectory?.rows;
  const items = useMemo<(TrajectoryRow | typeof HEADER_ITEM)[]>(() => (rows ? [HEADER_ITEM, ...rows] : []), [rows]);
  const distanceSymbol = units.getUnit("distance").symbol;
  const unit = angleUnit ?? units.getUnit("length").symbol;

  const describeRow = (row: TrajectoryRow): TableRowContent => {
    const format = { units, angleUnit, hasSpinDrift: trajectory?.stabilityFactor != null };
    const { range, drop, wind, spin, velocity, energy, time } = formatRangeRow(row, format);
    return {
      cells: [range, drop, wind, spin],
      details: ["", velocity, energy, time],
      note: row.isSubsonic ? "subsonic" : undefined,
      accessibleName: `${range} ${distanceSymbol}: drop ${drop} ${unit}, wind ${wind}, spin ${spin}, ${velocity}, ${energy}, ${time}${row.isSubsonic ? ", subsonic" : ""}`,
    };
  };
  // The widest texts are at the two ends of the table.
  const layout = useTableLayout(
    {
      columns: [
        { title: "Range", unit: distanceSymbol },
        ...["Drop", "Wind", "Spin"].map((title) => ({ title, unit })),
      ],
    },
    rows ? [...rows.slice(0, 2), ...rows.slice(-1)].map(describeRow) : [],
    widthPx - 2 * TABLE_MARGIN,
  );

  return (
    <View className="flex-1" onLayout={(event) => setWidthPx(event.nativeEvent.layout.width || widthPx)}>
      <FlashList
        data={items}
        getItemType={(item) => (item === HEADER_ITEM ? item : "row")}
        renderItem={({ item }) => (
          // Each row names its own columns for screen readers.
          <View aria-hidden={item === HEADER_ITEM} style={{ paddingHorizontal: TABLE_MARGIN }}>
            {item === HEADER_ITEM ? <TableHeader {...layout} /> : <TableRow {...layout} {...describeRow(item)} />}
          </View>
        )}
        stickyHeaderIndices={STICKY_INDICES}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View className="p-4">
            {trajectory?.earlyEnd && <HelpText>{describeEarlyEnd(trajectory.earlyEnd.rangeYd, units)}</HelpText>}
          </View>
        }
        renderScrollComponent={renderScrollView}
        // Anchoring to a row would move the fields above it while the user types.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
};
