import type { StockItem, StockLedger } from "@cloverleaf/core/inventory";
import { useLogbookQuery } from "../../../hooks";
import { getInventory, getStockItem } from "../../../services/inventory";

/** `ledger` is undefined for an untracked item. */
export const useStockLedger = (itemId: string): { item: StockItem | undefined; ledger: StockLedger | undefined } =>
  useLogbookQuery(
    (logbook) => ({ item: getStockItem(logbook, itemId), ledger: getInventory(logbook).get(itemId) }),
    [itemId],
  );
