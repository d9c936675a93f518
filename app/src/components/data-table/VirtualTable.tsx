import type { ListRenderItem } from "@shopify/flash-list";
import isDeepEqual from "fast-deep-equal";
import { memo, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useMeasuredWidth } from "../screen/useMeasuredWidth";
import { VirtualList } from "../virtual-list/VirtualList";
import { TableHeader, TableRow, useTableLayout, type TableLayout, type TableRowContent } from "./DataTable";

const STICKY_INDICES = [0];
/** Keeps a focused field's error line above the keyboard and a footer. */
const FOCUSED_FIELD_MARGIN = 120;
const TABLE_MARGIN = 12;

/** Each keystroke in the header renders the list, mostly with the same rows. */
const MemoizedTableRow = memo(TableRow, isDeepEqual);

const renderScrollView = (props: ScrollViewProps): ReactNode => (
  <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />
);

/** A null item is the row of column titles. */
type RowListProps<Item> = {
  items: readonly (Item | null)[];
  renderItem: ListRenderItem<Item | null>;
  header: ReactNode;
  footer: ReactElement;
};

const RowList = <Item,>({ items, renderItem, header, footer }: RowListProps<Item>): ReactNode => {
  // FlashList measures its header only when it renders, so a change of the header's height must render it too.
  const [, setHeaderHeight] = useState(0);
  return (
    <VirtualList
      data={items}
      getItemType={(item) => (item ? "row" : "titles")}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_INDICES}
      ListHeaderComponent={<View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>}
      ListFooterComponent={footer}
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="interactive"
    />
  );
};

type Props<Item> = TableLayout & {
  items: readonly Item[];
  /** Called only for the visible items, and for those at the two ends, which size the columns. */
  describeItem(item: Item): TableRowContent & { accessibleName: string };
  /** An item that may be wider than those at the ends. */
  widestItem?: Item;
  /** Scrolls with the rows, and may hold inputs. */
  header: ReactNode;
  footer?: ReactNode;
};

/** A long table whose column titles stay in view. Its `Screen` must not scroll. */
export const VirtualTable = <Item extends object>({
  items,
  describeItem,
  widestItem,
  header,
  footer,
  ...preferredLayout
}: Props<Item>): ReactNode => {
  const [widthPx, measureWidth] = useMeasuredWidth(0);
  const listItems = useMemo(() => (items.length > 0 ? [null, ...items] : []), [items]);
  const sampleRows = [...items.slice(0, 2), ...items.slice(-1), ...(widestItem ? [widestItem] : [])].map((item) =>
    describeItem(item),
  );
  const layout = useTableLayout(preferredLayout, sampleRows, widthPx - 2 * TABLE_MARGIN);

  return (
    <View className="flex-1" onLayout={measureWidth}>
      <RowList
        items={listItems}
        renderItem={({ item }) => (
          // Each row names its own columns for screen readers.
          <View aria-hidden={!item} style={{ paddingHorizontal: TABLE_MARGIN }}>
            {item ? <MemoizedTableRow {...layout} {...describeItem(item)} /> : <TableHeader {...layout} />}
          </View>
        )}
        header={header}
        footer={<View className="gap-2 p-4">{footer}</View>}
      />
    </View>
  );
};
