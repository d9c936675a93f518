import {
  computeAddedShortfall,
  createStockLedger,
  listRoundUsage,
  type Handload,
  type Inventory,
  type ItemUsage,
} from "@cloverleaf/core/inventory";
import type { Row } from "@cloverleaf/core/schema";
import { countStringRounds, listCountedStrings, type CountedString } from "../round-counts";
import type { LogbookReader } from "../store";
import { getOrInsert, groupValues } from "../store/maps";
import { memoizeQuery } from "../store/memoize-query";

type ShotString = Row<"shotStrings">;

/** Returns what one round of `shotString` consumes: its components, or a round of its factory ammo. */
const listStringUsage = (shotString: ShotString): ItemUsage[] => {
  const usage = listRoundUsage(shotString);
  if (shotString.ammoId) usage.push({ itemId: shotString.ammoId, quantity: 1 });
  return usage;
};

/** Counted strings with the ammo, components and charge of `load`, so that each round consumes and costs the same. */
type LoadUsage = { load: ShotString; countedStrings: CountedString[] };

const haveSameHandload = (left: Handload, right: Handload): boolean =>
  left.chargeGr === right.chargeGr &&
  left.powderId === right.powderId &&
  left.primerId === right.primerId &&
  left.bulletId === right.bulletId &&
  left.brassId === right.brassId;

/** Without a stock entry no string matters, so the shot summaries are not loaded. */
const listTrackedStrings = (logbook: LogbookReader): readonly CountedString[] | undefined =>
  logbook.listRows("stockEntries").length > 0 ? listCountedStrings(logbook) : undefined;

export const listLoadUsages = memoizeQuery<readonly LoadUsage[]>(
  (logbook) => [listTrackedStrings(logbook)],
  (logbook) => {
    const usagesByAmmoId = new Map<ShotString["ammoId"], LoadUsage[]>();
    listTrackedStrings(logbook)?.forEach((countedString) => {
      const { shotString } = countedString;
      const usages = getOrInsert(usagesByAmmoId, shotString.ammoId, () => []);
      // Newest first, because consecutive strings usually share a load.
      const usage = usages.find(({ load }) => haveSameHandload(load, shotString));
      if (usage) usage.countedStrings.push(countedString);
      else usages.unshift({ load: shotString, countedStrings: [countedString] });
    });
    return [...usagesByAmmoId.values()].flat();
  },
);

/** Returns the ledger of every tracked component and factory ammo. */
export const getInventory = memoizeQuery<Inventory>(
  (logbook) => [logbook.listRows("stockEntries"), listLoadUsages(logbook)],
  (logbook) => {
    const usages = listLoadUsages(logbook).flatMap(({ load, countedStrings: strings }) =>
      listStringUsage(load).map(({ itemId, quantity }) => ({ itemId, quantityPerRound: quantity, strings })),
    );
    const usagesByItemId = groupValues(usages, ({ itemId }) => itemId);
    const entriesByItemId = groupValues(logbook.listRows("stockEntries"), ({ itemId }) => itemId);
    return new Map(
      Array.from(entriesByItemId, ([id, entries]) => [id, createStockLedger(entries, usagesByItemId.get(id) ?? [])]),
    );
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
