import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../button/Button";

const PAGE_ITEM_COUNT = 12;

type Props<Item> = { items: readonly Item[]; renderItem(item: Item): ReactNode; className?: string };

/** Renders the first `items`, and more on request, inside a screen that scrolls. */
export const ExpandableList = <Item,>({ items, renderItem, className = "gap-4" }: Props<Item>): ReactNode => {
  const [visibleCount, setVisibleCount] = useState(PAGE_ITEM_COUNT);
  return (
    <View className="gap-4">
      <View className={className}>{items.slice(0, visibleCount).map((item) => renderItem(item))}</View>
      {items.length > visibleCount && (
        <Button
          label={`Show more (${items.length - visibleCount} left)`}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </View>
  );
};
