import {
  computeStockCapacity,
  getStockStatus,
  type Handload,
  type StockCapacity,
  type StockItem,
  type StockStatus,
} from "@cloverleaf/core/inventory";
import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { getInventory, listShortfalls, listUsedItemIds } from "./inventory";

/** `quantity` is undefined for an untracked item. */
export type StockLevel = StockItem & { quantity: number | undefined; status: StockStatus };

export type StockWarnings = { shortfalls: { item: StockItem; quantity: number }[]; lowItems: StockLevel[] };

const convertAmmo = ({ id, name, lot, lowStockQuantity }: Row<"ammo">): StockItem => ({
  id,
  name,
  lot,
  lowStockQuantity,
  kind: "ammo",
  unit: "count",
});

export const getStockItem = (logbook: LogbookReader, itemId: string): StockItem | undefined => {
  const ammo = logbook.getRow("ammo", itemId);
  return ammo ? convertAmmo(ammo) : logbook.getRow("components", itemId);
};

const listStockItems = (logbook: LogbookReader): StockItem[] => {
  const inventory = getInventory(logbook);
  const trackedAmmo = logbook.listRows("ammo").filter(({ id }) => inventory.has(id));
  return [...logbook.listRows("components"), ...trackedAmmo.map(convertAmmo)];
};

/** By default returns every component, and the factory ammo that is tracked. Archived items are left out. */
export const listStockLevels = (logbook: LogbookReader, items = listStockItems(logbook)): StockLevel[] => {
  const inventory = getInventory(logbook);
  return items.map((item) => {
    const quantity = inventory.get(item.id)?.quantity;
    return { ...item, quantity, status: getStockStatus(item, quantity) };
  });
};

/** Returns the rounds of `handload` that the stock allows. An archived component is treated as untracked. */
export const getStockCapacity = (
  logbook: LogbookReader,
  handload: Handload,
  inventory = getInventory(logbook),
): StockCapacity | null => {
  const [powderId, primerId, bulletId] = [handload.powderId, handload.primerId, handload.bulletId].map((id) =>
    id && !logbook.isDeleted("components", id) ? id : null,
  );
  return computeStockCapacity(inventory, { chargeGr: handload.chargeGr, powderId, primerId, bulletId });
};

/** Returns the items that the counted strings `stringIds` exceeded, and those that they left low or depleted. */
export const getStockWarnings = (logbook: LogbookReader, stringIds: readonly string[]): StockWarnings => {
  const itemIds = listUsedItemIds(logbook, stringIds);
  const levels = listStockLevels(
    logbook,
    listStockItems(logbook).filter(({ id }) => itemIds.includes(id)),
  );
  return {
    shortfalls: listShortfalls(logbook, stringIds).flatMap(({ itemId, quantity }) => {
      const item = levels.find(({ id }) => id === itemId);
      return item ? { item, quantity } : [];
    }),
    lowItems: levels.filter(({ status }) => status === "low" || status === "depleted"),
  };
};

/** Runs `editStrings`, and returns its result with the shortfalls of `stringIds` that it caused or increased. */
export const trackShortfalls = <Result>(
  logbook: LogbookReader,
  stringIds: readonly string[],
  editStrings: () => Result,
): { result: Result; shortfalls: StockWarnings["shortfalls"] } => {
  const previous = new Map(listShortfalls(logbook, stringIds).map(({ itemId, quantity }) => [itemId, quantity]));
  const result = editStrings();
  const { shortfalls } = getStockWarnings(logbook, stringIds);
  return { result, shortfalls: shortfalls.filter(({ item, quantity }) => quantity > (previous.get(item.id) ?? 0)) };
};
