import type { Row } from "../schema";
import { findUnitPrice, roundQuantity, type StockLedger } from "./stock-ledger";

/** The ledger of each tracked item by id. An item with no stock entries is untracked and absent. */
export type Inventory = ReadonlyMap<string, StockLedger>;

/** A recipe, or a string's snapshot of one. */
export type Handload = Pick<Row<"recipes">, "powderId" | "primerId" | "brassId" | "bulletId" | "chargeGr">;

/** With `isPartial`, the price of a component is unknown and `amount` is a lower bound. */
export type Cost = { amount: number; isPartial: boolean };

export type ItemUsage = { itemId: string; quantity: number };

const CONSUMED_COMPONENT_COUNT = 3;

/** Returns what one round of `handload` consumes. Brass is reused, so it is absent. */
export const listRoundUsage = ({ powderId, primerId, bulletId, chargeGr }: Handload): ItemUsage[] => {
  const usage: ItemUsage[] = [];
  if (powderId && chargeGr) usage.push({ itemId: powderId, quantity: chargeGr });
  if (primerId) usage.push({ itemId: primerId, quantity: 1 });
  if (bulletId) usage.push({ itemId: bulletId, quantity: 1 });
  return usage;
};

/** Returns the cost of `roundCount` rounds at the prices of `timestamp`; by default one round at the current prices. */
export type CostFunction = (roundCount?: number, timestamp?: number) => Cost;

type PricedUsage = { prices: StockLedger["prices"]; quantity: number };

const selectPricedUsage = (inventory: Inventory, usage: readonly ItemUsage[]): PricedUsage[] =>
  usage.flatMap(({ itemId, quantity }) => {
    const prices = inventory.get(itemId)?.prices ?? [];
    return prices.length > 0 ? { prices, quantity } : [];
  });

const createCostFunction = (usage: readonly PricedUsage[], isPartial: boolean): CostFunction | null => {
  if (usage.length === 0) return null;
  return (roundCount = 1, timestamp = Infinity) => ({
    amount:
      roundCount * usage.reduce((sum, { prices, quantity }) => sum + findUnitPrice(prices, timestamp) * quantity, 0),
    isPartial,
  });
};

/** Returns null when `ammoId` has no priced purchase. */
export const createFactoryCostFunction = (
  inventory: Inventory,
  ammoId: string | null | undefined,
): CostFunction | null =>
  createCostFunction(selectPricedUsage(inventory, ammoId ? [{ itemId: ammoId, quantity: 1 }] : []), false);

/** Returns null when no price is known. Brass enters only with `caseLifeFiringCount`. */
export const createHandloadCostFunction = (
  inventory: Inventory,
  handload: Handload,
  caseLifeFiringCount: number | null | undefined,
): CostFunction | null => {
  const { brassId } = handload;
  const consumedUsage = selectPricedUsage(inventory, listRoundUsage(handload));
  const caseUsage = brassId && caseLifeFiringCount ? [{ itemId: brassId, quantity: 1 / caseLifeFiringCount }] : [];
  const isPartial = consumedUsage.length < CONSUMED_COMPONENT_COUNT;
  return createCostFunction([...consumedUsage, ...selectPricedUsage(inventory, caseUsage)], isPartial);
};

/** With `isPartial`, a consumed component is missing or untracked and `roundCount` is an upper bound. */
export type StockCapacity = { roundCount: number; limitingItemId: string; isPartial: boolean };

/** Returns the rounds that the tracked powder, primers and bullets allow, or null when none is tracked. */
export const computeStockCapacity = (inventory: Inventory, handload: Handload): StockCapacity | null => {
  const limits = listRoundUsage(handload)
    .flatMap(({ itemId, quantity }) => {
      const ledger = inventory.get(itemId);
      return ledger
        ? { limitingItemId: itemId, roundCount: Math.floor(roundQuantity(ledger.quantity / quantity)) }
        : [];
    })
    .sort((first, second) => first.roundCount - second.roundCount);
  return limits[0] ? { ...limits[0], isPartial: limits.length < CONSUMED_COMPONENT_COUNT } : null;
};
