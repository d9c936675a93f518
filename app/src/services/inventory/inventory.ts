import {
  computeAddedShortfall,
  listRoundUsage,
  replayStock,
  type Inventory,
  type ItemUsage,
  type StockEvent,
  type StockLedger,
} from "@cloverleaf/core/inventory";
import type { Row } from "@cloverleaf/core/schema";
import { countStringRounds, isStringCounted } from "../round-counts";
import type { LogbookReader } from "../store";
import { groupValues } from "../store/maps";
import { createIdentityCache, memoizeQuery } from "./memoize-query";

type ShotString = Row<"shotStrings">;
type UsageEvent = StockEvent & { itemId: string };

const usageByString = new WeakMap<ShotString, { roundCount: number; events: UsageEvent[] }>();
const getCachedLedger = createIdentityCache<StockLedger>();

export const getUsageTimestamp = ({ startedAt, endedAt }: ShotString): number => endedAt ?? startedAt;

/** The events keep their identity while the string is unchanged, so that only the ledgers it affects are replayed. */
const listUsageEvents = (logbook: LogbookReader, shotString: ShotString): UsageEvent[] => {
  const roundCount = countStringRounds(logbook, shotString);
  const cachedUsage = usageByString.get(shotString);
  if (cachedUsage?.roundCount === roundCount) return cachedUsage.events;
  if (roundCount === 0) return [];

  const { id, ammoId } = shotString;
  const recordedAt = getUsageTimestamp(shotString);
  const roundUsage = listRoundUsage(shotString);
  if (ammoId) roundUsage.push({ itemId: ammoId, quantity: 1 });
  const events = roundUsage.map(({ itemId, quantity }): UsageEvent => ({
    id,
    kind: "usage",
    itemId,
    recordedAt,
    quantity: quantity * roundCount,
  }));
  usageByString.set(shotString, { roundCount, events });
  return events;
};

/** Returns the counted strings that use a tracked item. The shot summaries of the others are never loaded. */
const listConsumingStrings = memoizeQuery(
  (logbook) => [logbook.listRows("stockEntries"), logbook.listRows("shotStrings")],
  (logbook) => {
    const ids = new Set<string | null | undefined>(logbook.listRows("stockEntries").map(({ itemId }) => itemId));
    return logbook
      .listRows("shotStrings")
      .filter(
        (row) =>
          (ids.has(row.ammoId) || ids.has(row.powderId) || ids.has(row.primerId) || ids.has(row.bulletId)) &&
          isStringCounted(row),
      );
  },
);

/** Returns the ledger of every tracked component and factory ammo. Call it once for a list, not once for each row. */
export const getInventory: (logbook: LogbookReader) => Inventory = memoizeQuery(
  (logbook) => {
    const shotStrings = listConsumingStrings(logbook);
    return [shotStrings, ...shotStrings.map(({ id }) => logbook.getShotSummary(id).shotCount)];
  },
  (logbook) => {
    const eventsByItem: Map<string, StockEvent[]> = groupValues(
      logbook.listRows("stockEntries"),
      ({ itemId }) => itemId,
    );
    for (const shotString of listConsumingStrings(logbook)) {
      for (const event of listUsageEvents(logbook, shotString)) eventsByItem.get(event.itemId)?.push(event);
    }
    return new Map(
      Array.from(eventsByItem, ([itemId, events]) => [
        itemId,
        getCachedLedger(events[0]!, events, () => replayStock(events)),
      ]),
    );
  },
);

export const listUsedItemIds = (logbook: LogbookReader, stringIds: readonly string[]): string[] => {
  const shotStrings = stringIds.flatMap((stringId) => logbook.getRow("shotStrings", stringId) ?? []);
  return [...new Set(shotStrings.flatMap((row) => listUsageEvents(logbook, row)).map(({ itemId }) => itemId))];
};

/** Returns the quantity by which the counted strings `stringIds` exceed the stock of each item. */
export const listShortfalls = (logbook: LogbookReader, stringIds: readonly string[]): ItemUsage[] => {
  const inventory = getInventory(logbook);
  return listUsedItemIds(logbook, stringIds).flatMap((itemId) => {
    const ledger = inventory.get(itemId);
    const quantity = ledger ? computeAddedShortfall(ledger, new Set(stringIds)) : 0;
    return quantity > 0 ? { itemId, quantity } : [];
  });
};
