import type { Row } from "../schema";
import { getUnitPrice, roundQuantity, type StockLedger } from "./stock-ledger";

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

/** Returns the cost of one round, or null when no price is known. Brass enters only with `caseLifeFiringCount`. */
export const computeHandloadCost = (
  inventory: Inventory,
  handload: Handload,
  caseLifeFiringCount: number | null | undefined,
  timestamp?: number,
): Cost | null => {
  let amount = 0;
  let pricedCount = 0;
  for (const { itemId, quantity } of listRoundUsage(handload)) {
    const unitPrice = getUnitPrice(inventory.get(itemId), timestamp);
    if (unitPrice === null) continue;
    amount += unitPrice * quantity;
    pricedCount++;
  }
  const isPartial = pricedCount < CONSUMED_COMPONENT_COUNT;
  const casePrice = handload.brassId ? getUnitPrice(inventory.get(handload.brassId), timestamp) : null;
  if (casePrice !== null && caseLifeFiringCount) return { amount: amount + casePrice / caseLifeFiringCount, isPartial };
  return pricedCount === 0 ? null : { amount, isPartial };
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
