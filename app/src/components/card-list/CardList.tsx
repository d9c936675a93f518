import { runInTimeSlices } from "@cloverleaf/core/scheduling";
import { joinMetadata } from "@cloverleaf/core/units";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button, type ButtonAction } from "../button/Button";
import { EmptyMessage, type EmptyMessageProps } from "../empty-message/EmptyMessage";
import { ListCard, type CardContent } from "../list-card/ListCard";
import { SearchInput } from "../search-input/SearchInput";
import { VirtualList } from "../virtual-list/VirtualList";
import { KeyboardSpacer } from "./KeyboardSpacer";
import { createSearch } from "./search";

/** A list with fewer items fits on about one screen and needs no search. */
export const MIN_SEARCHABLE_ITEM_COUNT = 7;

type Props<Item> = {
  items: readonly Item[];
  /** Called only for the visible items, and for all of them once the search is used. */
  describeItem(item: Item): CardContent;
  onPressItem(item: Item): void;
  /** Enables the search input of a long list, for example "Search guns". */
  searchLabel?: string;
  /** Defaults to the card's title and metadata. */
  getSearchText?(item: Item): string;
  /** Its action defaults to `addAction`. */
  empty: EmptyMessageProps;
  addAction?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Scrolls with the cards. */
  header?: ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
};

type ResultsProps<Item> = Props<Item> & { matches: readonly Item[]; query: string };

const CardResults = <Item extends { id: string }>({
  items,
  matches,
  query,
  describeItem,
  onPressItem,
  empty,
  addAction,
  header,
  scrollResetKey,
}: ResultsProps<Item>): ReactNode => {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, scrollResetKey]);
  const renderCard = useCallback(
    ({ item }: { item: Item }) => (
      <View className="px-4 pt-3">
        <ListCard {...describeItem(item)} onPress={() => onPressItem(item)} />
      </View>
    ),
    [describeItem, onPressItem],
  );

  return matches.length > 0 ? (
    <VirtualList
      ref={listRef}
      data={matches}
      keyExtractor={(item) => item.id}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListFooterComponent={KeyboardSpacer}
      contentContainerStyle={{ paddingBottom: 12 }}
      keyboardDismissMode="on-drag"
    />
  ) : (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      {header}
      {items.length > 0 ? (
        <EmptyMessage title="No results" message="Nothing matches every word of the search." />
      ) : (
        <EmptyMessage action={addAction} {...empty} />
      )}
      <KeyboardSpacer />
    </ScrollView>
  );
};

/** A virtualized list of cards with search, an empty state and the add button. Its `Screen` must not scroll. */
export const CardList = <Item extends { id: string }>(props: Props<Item>): ReactNode => {
  const { items, describeItem, searchLabel, getSearchText, empty, addAction, secondaryAction } = props;
  const [query, setQuery] = useState("");
  const search = useMemo(() => {
    const getCardText = (item: Item): string => {
      const { title, metadata = [] } = describeItem(item);
      return joinMetadata([title, ...metadata]);
    };
    return createSearch(items, getSearchText ?? getCardText);
  }, [describeItem, getSearchText, items]);
  const matches = useMemo(() => search.findMatches(query), [search, query]);
  const isSearchable = searchLabel !== undefined && (items.length >= MIN_SEARCHABLE_ITEM_COUNT || query !== "");

  return (
    <View className="flex-1">
      {isSearchable && (
        <View className="px-4 py-1">
          <SearchInput
            label={searchLabel}
            onSearch={setQuery}
            onFocus={() => void runInTimeSlices(search.buildTexts())}
          />
        </View>
      )}
      <CardResults {...props} matches={matches} query={query} />
      {addAction && (items.length > 0 || empty.action) && (
        <View className="flex-row flex-wrap justify-end gap-2 border-t-2 border-outline px-4 py-2">
          {secondaryAction && <Button {...secondaryAction} />}
          <Button variant="primary" icon="plus" {...addAction} />
        </View>
      )}
    </View>
  );
};
