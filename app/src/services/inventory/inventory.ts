import {
  computeAddedShortfall,
  listRoundUsage,
  replayStock,
  type Inventory,
  type ItemUsage,
  type StockEvent,
} from "@cloverleaf/core/inventory";
import type { Row } from "@cloverleaf/core/schema";
import { countStringRounds, isStringCounted } from "../round-counts";
import type { LogbookReader } from "../store";
import { groupValues } from "../store/maps";
import { memoizeQuery } from "./memoize-query";

/** Returns the counted strings that use a tracked item, each with the usage of one round. */
const listConsumingStrings = memoizeQuery(
  (logbook) => [logbook.listRows("stockEntries"), logbook.listRows("shotStrings")],
  (logbook) => {
    const trackedIds = new Set(logbook.listRows("stockEntries").map(({ itemId }) => itemId));
    const isTracked = ({ itemId }: ItemUsage): boolean => trackedIds.has(itemId);
    const consumers: { shotString: Row<"shotStrings">; usage: ItemUsage[] }[] = [];
    for (const shotString of logbook.listRows("shotStrings")) {
      if (!isStringCounted(shotString)) continue;
      const usage = listRoundUsage(shotString).filter(isTracked);
      if (shotString.ammoId && trackedIds.has(shotString.ammoId))
        usage.push({ itemId: shotString.ammoId, quantity: 1 });
      if (usage.length > 0) consumers.push({ shotString, usage });
    }
    return consumers;
  },
);

export const getUsageTimestamp = ({ startedAt, endedAt }: Row<"shotStrings">): number => endedAt ?? startedAt;

/** Returns the ledger of every tracked component and factory ammo. Call it once for a list, not once for each row. */
export const getInventory: (logbook: LogbookReader) => Inventory = memoizeQuery(
  (logbook) => {
    const consumers = listConsumingStrings(logbook);
    return [consumers, ...consumers.map(({ shotString }) => logbook.getShotSummary(shotString.id).shotCount)];
  },
  (logbook) => {
    const events: Map<string, StockEvent[]> = groupValues(logbook.listRows("stockEntries"), ({ itemId }) => itemId);
    for (const { shotString, usage } of listConsumingStrings(logbook)) {
      const roundCount = countStringRounds(logbook, shotString);
      if (roundCount === 0) continue;
      const recordedAt = getUsageTimestamp(shotString);
      for (const { itemId, quantity } of usage)
        events.get(itemId)?.push({ id: shotString.id, kind: "usage", recordedAt, quantity: quantity * roundCount });
    }
    return new Map(Array.from(events, ([itemId, itemEvents]) => [itemId, replayStock(itemEvents)]));
  },
);

/** Returns the quantity by which the counted strings `stringIds` exceed the stock of each item. */
export const listShortfalls = (logbook: LogbookReader, stringIds: readonly string[]): ItemUsage[] => {
  const eventIds = new Set(stringIds);
  return Array.from(getInventory(logbook), ([itemId, ledger]) => ({
    itemId,
    quantity: computeAddedShortfall(ledger, eventIds),
  })).filter(({ quantity }) => quantity > 0);
};
