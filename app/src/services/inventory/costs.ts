import {
  computeHandloadCost,
  getUnitPrice,
  type Cost,
  type Handload,
  type Inventory,
} from "@cloverleaf/core/inventory";
import type { SlicedTask } from "@cloverleaf/core/scheduling";
import { countStringRounds, isStringCounted } from "../round-counts";
import type { LogbookReader } from "../store";
import { memoizeQuery } from "../store/memoize-query";
import { getInventory, getUsageTimestamp } from "./inventory";

/** Returns the cost of one round of a recipe or of a string's snapshot, at the prices of `timestamp`. */
export const getHandloadCost = (
  logbook: LogbookReader,
  handload: Handload,
  inventory = getInventory(logbook),
  timestamp?: number,
): Cost | null =>
  computeHandloadCost(
    inventory,
    handload,
    logbook.getRow("components", handload.brassId)?.caseLifeFiringCount,
    timestamp,
  );

const getFactoryCost = (inventory: Inventory, ammoId: string | null | undefined, timestamp?: number): Cost | null => {
  const amount = ammoId ? getUnitPrice(inventory.get(ammoId), timestamp) : null;
  return amount === null ? null : { amount, isPartial: false };
};

/** Returns the current cost of one round of `ammoId`, factory or recipe, or null when no price is known. */
export const getRoundCost = (
  logbook: LogbookReader,
  ammoId: string | null | undefined,
  inventory = getInventory(logbook),
): Cost | null => {
  const recipe = logbook.getRow("recipes", logbook.getRow("ammo", ammoId)?.recipeId);
  return recipe ? getHandloadCost(logbook, recipe, inventory) : getFactoryCost(inventory, ammoId);
};

const listPricedStrings = memoizeQuery(
  (logbook) => [getInventory(logbook), logbook.listRows("components")],
  (logbook) => {
    const inventory = getInventory(logbook);
    if (inventory.size === 0) return [];
    return logbook.listRows("shotStrings").flatMap((shotString) => {
      if (!isStringCounted(shotString)) return [];
      const timestamp = getUsageTimestamp(shotString);
      const roundCost =
        getFactoryCost(inventory, shotString.ammoId, timestamp) ??
        getHandloadCost(logbook, shotString, inventory, timestamp);
      return roundCost ? { shotString, roundCost } : [];
    });
  },
);

/** Returns the total cost of each counted string by id, at the prices of its time. An unpriced string is absent. */
export const getStringCosts: (logbook: LogbookReader) => ReadonlyMap<string, Cost> = memoizeQuery(
  (logbook) => {
    const pricedStrings = listPricedStrings(logbook);
    return [pricedStrings, ...pricedStrings.map(({ shotString }) => logbook.getShotSummary(shotString.id).shotCount)];
  },
  (logbook) =>
    new Map(
      listPricedStrings(logbook).map(({ shotString, roundCost: { amount, isPartial } }) => [
        shotString.id,
        { amount: amount * countStringRounds(logbook, shotString), isPartial },
      ]),
    ),
);

export function* fillCostCaches(logbook: LogbookReader): SlicedTask<void> {
  getInventory(logbook);
  yield;
  getStringCosts(logbook);
  yield;
}
