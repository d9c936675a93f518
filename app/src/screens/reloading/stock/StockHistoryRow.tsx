import { formatStockQuantity, type LedgerLine, type StockItem } from "@cloverleaf/core/inventory";
import { formatCalendarDate, getCalendarDate, joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, HelpText, Icon } from "../../../components";
import { useAppNavigation, useRow, useUnits } from "../../../hooks";
import { useCostFormatter } from "../useCostFormatter";

const EVENT_VERBS = { purchase: "Bought", count: "Counted", usage: "Used" } as const;

type Props = { item: StockItem; line: LedgerLine };

export const StockHistoryRow = ({ item, line: { event, balance, shortfall } }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const formatCost = useCostFormatter();
  const entry = useRow("stockEntries", event.id);
  const shotString = useRow("shotStrings", event.id);
  const trip = useRow("trips", shotString?.tripId);
  const gun = useRow("guns", shotString?.gunId);
  const formatQuantity = (quantity: number): string => formatStockQuantity(item, quantity, units);

  const title = `${EVENT_VERBS[event.kind]} ${formatQuantity(event.quantity)}`;
  const date = formatCalendarDate(trip?.date ?? getCalendarDate(event.recordedAt));
  const metadata = joinMetadata([
    event.kind !== "count" && `Stock ${formatQuantity(balance)}`,
    shortfall > 0 && `${formatQuantity(shortfall)} short`,
    entry?.totalPrice != null && formatCost(entry.totalPrice),
    entry?.lot && `Lot ${entry.lot}`,
    gun?.name,
  ]);
  const openEvent = (): void =>
    event.kind === "usage"
      ? navigation.navigate("LiveString", { stringId: event.id })
      : navigation.navigate("StockEntryEditor", { itemId: item.id, kind: event.kind, entryId: event.id });

  return (
    <Pressable
      role="button"
      aria-label={[title, date, metadata].filter(Boolean).join(", ")}
      onPress={openEvent}
      className="min-h-12 flex-row items-center gap-2 border-b border-surface py-2 active:bg-surface"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText>{title}</AppText>
          <HelpText>{date}</HelpText>
        </View>
        {metadata ? (
          <AppText size="help" tone="secondary" numberOfLines={2}>
            {metadata}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevronRight" />
    </Pressable>
  );
};
