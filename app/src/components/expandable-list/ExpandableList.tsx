import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";
import { createSearch } from "../card-list/search";
import { SearchInput } from "../search-input/SearchInput";

const PAGE_ITEM_COUNT = 12;

type Props<Item> = {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  /** Enables the search input of a list with more than one page. */
  getSearchText?(item: Item): string;
  className?: string;
};

/** Renders the first `items`, and more on request, inside a screen that scrolls. */
export const ExpandableList = <Item,>({
  items,
  renderItem,
  getSearchText,
  className = "gap-4",
}: Props<Item>): ReactNode => {
  const [visibleCount, setVisibleCount] = useState(PAGE_ITEM_COUNT);
  const [query, setQuery] = useState("");
  const matches = getSearchText ? createSearch(items, getSearchText).findMatches(query) : items;
  return (
    <View className="gap-4">
      {getSearchText && (items.length > PAGE_ITEM_COUNT || query !== "") && (
        <SearchInput label="Search" onSearch={setQuery} />
      )}
      {query !== "" && matches.length === 0 && <AppText tone="secondary">No results</AppText>}
      <View className={className}>{matches.slice(0, visibleCount).map((item) => renderItem(item))}</View>
      {matches.length > visibleCount && (
        <Button
          label={`Show more (${matches.length - visibleCount} left)`}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </View>
  );
};
