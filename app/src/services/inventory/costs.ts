import {
  createFactoryCostFunction,
  createHandloadCostFunction,
  type Cost,
  type CostFunction,
  type Handload,
  type Inventory,
} from "@cloverleaf/core/inventory";
import type { SlicedTask } from "@cloverleaf/core/scheduling";
import { listCountedStrings } from "../round-counts";
import type { LogbookReader } from "../store";
import { memoizeQuery } from "../store/memoize-query";
import { getInventory, listLoadUsages } from "./inventory";

const getHandloadCostFunction = (
  logbook: LogbookReader,
  handload: Handload,
  inventory: Inventory,
): CostFunction | null =>
  createHandloadCostFunction(inventory, handload, logbook.getRow("components", handload.brassId)?.caseLifeFiringCount);

/** Returns the current cost of one round of a recipe. */
export const getHandloadCost = (
  logbook: LogbookReader,
  handload: Handload,
  inventory = getInventory(logbook),
): Cost | null => getHandloadCostFunction(logbook, handload, inventory)?.() ?? null;

/** Returns the total cost of each counted string by id, at the prices of its time. An unpriced string is absent. */
export const getStringCosts = memoizeQuery<ReadonlyMap<string, Cost>>(
  (logbook) => [getInventory(logbook), logbook.getTableVersion("components")],
  (logbook) => {
    const inventory = getInventory(logbook);
    const costs = new Map<string, Cost>();
    for (const { load, countedStrings } of listLoadUsages(logbook)) {
      const computeCost =
        createFactoryCostFunction(inventory, load.ammoId) ?? getHandloadCostFunction(logbook, load, inventory);
      if (!computeCost) continue;
      countedStrings.forEach(({ id, recordedAt, roundCount }) => costs.set(id, computeCost(roundCount, recordedAt)));
    }
    return costs;
  },
);

export function* fillCostCaches(logbook: LogbookReader): SlicedTask<void> {
  yield void listCountedStrings(logbook);
  for (const ledger of getInventory(logbook).values()) yield void ledger.quantity;
  getStringCosts(logbook);
}
