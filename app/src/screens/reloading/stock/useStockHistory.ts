import { formatStockQuantity, type LedgerLine, type StockItem } from "@cloverleaf/core/inventory";
import { formatCalendarDate, getCalendarDate, joinMetadata } from "@cloverleaf/core/units";
import { useAppNavigation, useSession, useUnits } from "../../../hooks";
import { useCostFormatter } from "../useCostFormatter";

const EVENT_VERBS = { purchase: "Bought", count: "Counted", usage: "Used" } as const;

type StockHistory = {
  describeLine(item: StockItem, line: LedgerLine): { title: string; date: string; metadata: string };
  openLine(item: StockItem, line: LedgerLine): void;
};

export const useStockHistory = (): StockHistory => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const units = useUnits();
  const formatCost = useCostFormatter();
  return {
    describeLine: (item, { event, balance, shortfall }) => {
      const entry = store.getRow("stockEntries", event.id);
      const shotString = store.getRow("shotStrings", event.id);
      const formatQuantity = (quantity: number): string => formatStockQuantity(item, quantity, units);
      return {
        title: `${EVENT_VERBS[event.kind]} ${formatQuantity(event.quantity)}`,
        date: formatCalendarDate(store.getRow("trips", shotString?.tripId)?.date ?? getCalendarDate(event.recordedAt)),
        metadata: joinMetadata([
          event.kind !== "count" && `Stock ${formatQuantity(balance)}`,
          shortfall > 0 && `${formatQuantity(shortfall)} short`,
          entry?.totalPrice != null && formatCost(entry.totalPrice),
          entry?.lot && `Lot ${entry.lot}`,
          store.getRow("guns", shotString?.gunId)?.name,
        ]),
      };
    },
    openLine: (item, { event }) =>
      event.kind === "usage"
        ? navigation.navigate("LiveString", { stringId: event.id })
        : navigation.navigate("StockEntryEditor", { itemId: item.id, kind: event.kind, entryId: event.id }),
  };
};
