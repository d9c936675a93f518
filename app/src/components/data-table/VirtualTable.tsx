import { FlashList } from "@shopify/flash-list";
import isDeepEqual from "fast-deep-equal";
import { memo, useMemo, useState, type ReactNode } from "react";
import { useWindowDimensions, View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { DRAW_DISTANCE_PX } from "../card-list/draw-distance";
import { TableHeader, TableRow, useTableLayout, type TableLayout, type TableRowContent } from "./DataTable";

const STICKY_INDICES = [0];
/** Keeps a focused field's error line above the keyboard and a footer. */
const FOCUSED_FIELD_MARGIN = 120;
const TABLE_MARGIN = 12;

type Props<Item> = TableLayout & {
  items: readonly Item[];
  /** Called only for the visible items, and for those at the two ends, which size the columns. */
  describeItem(item: Item): TableRowContent & { accessibleName: string };
  /** Scrolls with the rows, and may hold inputs. */
  header: ReactNode;
  footer?: ReactNode;
};

/** Each keystroke in the header renders the list, mostly with the same rows. */
const MemoizedTableRow = memo(TableRow, isDeepEqual);

const renderScrollView = (props: ScrollViewProps): ReactNode => (
  <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />
);

/** A long table whose column titles stay in view. Its `Screen` must not scroll. */
export const VirtualTable = <Item extends object>({
  items,
  describeItem,
  header,
  footer,
  ...preferredLayout
}: Props<Item>): ReactNode => {
  // FlashList measures its header only when it renders, so a change of the header's height must render it too.
  const [headerSize, setHeaderSize] = useState({ width: useWindowDimensions().width, height: 0 });
  // Null is the row of column titles.
  const listItems = useMemo(() => (items.length > 0 ? [null, ...items] : []), [items]);
  const sampleRows = [...items.slice(0, 2), ...items.slice(-1)].map((item) => describeItem(item));
  const layout = useTableLayout(preferredLayout, sampleRows, headerSize.width - 2 * TABLE_MARGIN);

  return (
    <FlashList
      data={listItems}
      getItemType={(item) => (item ? "row" : "titles")}
      renderItem={({ item }) => (
        // Each row names its own columns for screen readers.
        <View aria-hidden={!item} style={{ paddingHorizontal: TABLE_MARGIN }}>
          {item ? <MemoizedTableRow {...layout} {...describeItem(item)} /> : <TableHeader {...layout} />}
        </View>
      )}
      drawDistance={DRAW_DISTANCE_PX}
      stickyHeaderIndices={STICKY_INDICES}
      ListHeaderComponent={
        <View
          onLayout={({
            nativeEvent: {
              layout: { width, height },
            },
          }) => setHeaderSize({ width: width || headerSize.width, height })}
        >
          {header}
        </View>
      }
      ListFooterComponent={<View className="gap-2 p-4">{footer}</View>}
      renderScrollComponent={renderScrollView}
      // Anchoring to a row would move the fields above it while the user types.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
};
