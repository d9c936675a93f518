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
import { memoizeQuery } from "../store/memoize-query";

type ShotString = Row<"shotStrings">;

export const getUsageTimestamp = ({ startedAt, endedAt }: ShotString): number => endedAt ?? startedAt;

/** Returns what one round of `shotString` consumes: its components, or a round of its factory ammo. */
const listStringUsage = (shotString: ShotString): ItemUsage[] => {
  const usage = listRoundUsage(shotString);
  if (shotString.ammoId) usage.push({ itemId: shotString.ammoId, quantity: 1 });
  return usage;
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
    listConsumingStrings(logbook).forEach((shotString) => {
      const roundCount = countStringRounds(logbook, shotString);
      if (roundCount === 0) return;
      const { id } = shotString;
      const recordedAt = getUsageTimestamp(shotString);
      listStringUsage(shotString).forEach(({ itemId, quantity }) =>
        eventsByItem.get(itemId)?.push({ id, kind: "usage", recordedAt, quantity: quantity * roundCount }),
      );
    });
    return new Map(Array.from(eventsByItem, ([itemId, events]) => [itemId, replayStock(events)]));
  },
);

export const listUsedItemIds = (logbook: LogbookReader, stringIds: readonly string[]): string[] => {
  const usage = stringIds
    .flatMap((stringId) => logbook.getRow("shotStrings", stringId) ?? [])
    .filter((shotString) => countStringRounds(logbook, shotString) > 0)
    .flatMap(listStringUsage);
  return [...new Set(usage.map(({ itemId }) => itemId))];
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
