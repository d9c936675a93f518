/** `quantity` is grains for powder, otherwise a count. `id` is that of the stock entry or of the string. */
export type StockEvent = {
  id: string;
  kind: "purchase" | "count" | "usage";
  recordedAt: number;
  quantity: number;
  totalPrice?: number | null;
  usageCutoffAt?: number | null;
};

/** Strings that consume `quantityPerRound` of one item with each round. */
type StockUsage = {
  quantityPerRound: number;
  strings: readonly { id: string; recordedAt: number; roundCount: number }[];
};

export type LedgerLine = {
  event: StockEvent;
  /** Quantity on hand after `event`. */
  balance: number;
  /** The part of a usage that exceeded the quantity on hand. */
  shortfall: number;
};

export type StockLedger = {
  quantity: number;
  /** Oldest first, from the first purchase or count. */
  lines: readonly LedgerLine[];
  /** The moving average price of one unit after each priced purchase, oldest first. */
  prices: readonly { recordedAt: number; unitPrice: number }[];
};

const KIND_RANKS = { purchase: 0, count: 1, usage: 2 } as const;

/** A total order, so that every device replays the same rows to the same result. */
const compareEvents = (first: StockEvent, second: StockEvent): number =>
  first.recordedAt - second.recordedAt ||
  KIND_RANKS[first.kind] - KIND_RANKS[second.kind] ||
  (first.id < second.id ? -1 : 1);

/** Moves a usage to the side of `count` that its `usageCutoffAt` specifies. */
const applyUsageCutoff = (event: StockEvent, count: StockEvent): StockEvent => {
  const isReflected = event.recordedAt < (count.usageCutoffAt ?? count.recordedAt);
  if (event.kind !== "usage" || isReflected === event.recordedAt < count.recordedAt) return event;
  return { ...event, recordedAt: isReflected ? count.recordedAt - 1 : count.recordedAt };
};

const sortEvents = (events: readonly StockEvent[]): StockEvent[] => {
  const counts = events.filter((event) => event.kind === "count" && event.usageCutoffAt != null).sort(compareEvents);
  return events.map((event) => counts.reduce(applyUsageCutoff, event)).sort(compareEvents);
};

/** Removes floating-point residue, which would report an exactly emptied container as a shortfall. */
export const roundQuantity = (quantity: number): number => Math.round(quantity * 1e6) / 1e6;

const replayEvents = (events: readonly StockEvent[]): StockLedger => {
  const lines: LedgerLine[] = [];
  const prices: StockLedger["prices"][number][] = [];
  let quantity = 0;
  for (const event of sortEvents(events)) {
    let shortfall = 0;
    if (event.kind === "count") {
      quantity = event.quantity;
    } else if (event.kind === "usage") {
      if (lines.length === 0) continue;
      shortfall = roundQuantity(Math.max(event.quantity - quantity, 0));
      quantity = Math.max(quantity - event.quantity, 0);
    } else {
      if (event.totalPrice != null && event.quantity > 0) {
        const previous = prices.at(-1);
        const unitPrice = previous
          ? (previous.unitPrice * quantity + event.totalPrice) / (quantity + event.quantity)
          : event.totalPrice / event.quantity;
        prices.push({ recordedAt: event.recordedAt, unitPrice });
      }
      quantity += event.quantity;
    }
    lines.push({ event, balance: roundQuantity(quantity), shortfall });
  }
  return { quantity: roundQuantity(quantity), lines, prices };
};

/** Returns the index of the last of the sorted `boundaries` that is at most `timestamp`, searching from `startIndex`. */
const findIntervalIndex = (boundaries: Float64Array, timestamp: number, startIndex: number): number => {
  let index = startIndex;
  while (boundaries[index]! > timestamp) index--;
  while (boundaries[index + 1]! <= timestamp) index++;
  return index;
};

/** Sums the usage between consecutive entry and cutoff times. Clamping a sum equals clamping each of its terms. */
const mergeUsage = (entries: readonly StockEvent[], usages: readonly StockUsage[]): StockEvent[] => {
  const timestamps = [-Infinity, Infinity];
  entries.forEach(({ recordedAt, usageCutoffAt }) => timestamps.push(recordedAt, usageCutoffAt ?? Infinity));
  const boundaries = new Float64Array(timestamps).sort();
  const totalsByInterval: StockEvent[] = [];
  usages.forEach(({ quantityPerRound, strings }) => {
    // Strings are mostly in time order, so each iteration sums a run of them that lies in one interval.
    for (let stringIndex = 0, intervalIndex = 0; stringIndex < strings.length;) {
      intervalIndex = findIntervalIndex(boundaries, strings[stringIndex]!.recordedAt, intervalIndex);
      const startTime = boundaries[intervalIndex]!;
      const endTime = boundaries[intervalIndex + 1]!;
      let runRoundCount = 0;
      for (; stringIndex < strings.length; stringIndex++) {
        const { recordedAt, roundCount } = strings[stringIndex]!;
        if (recordedAt < startTime || recordedAt >= endTime) break;
        runRoundCount += roundCount;
      }
      const total = (totalsByInterval[intervalIndex] ??= { id: "", kind: "usage", recordedAt: startTime, quantity: 0 });
      total.quantity += quantityPerRound * runRoundCount;
    }
  });
  return entries.concat(totalsByInterval.filter(Boolean));
};

const listUsageEvents = ({ quantityPerRound, strings }: StockUsage): StockEvent[] =>
  strings.map(({ id, recordedAt, roundCount }) => ({
    id,
    kind: "usage",
    recordedAt,
    quantity: quantityPerRound * roundCount,
  }));

/**
 * Replays `entries` and `usages` in time order, clamping at 0. Usage before the first entry predates the tracking.
 * Each field is computed at its first use, because most screens read few ledgers, and lists do not read `lines`.
 */
export const createStockLedger = (entries: readonly StockEvent[], usages: readonly StockUsage[]): StockLedger => {
  let totals: StockLedger | undefined;
  let lines: StockLedger["lines"] | undefined;
  const getTotals = (): StockLedger => (totals ??= replayEvents(mergeUsage(entries, usages)));
  return {
    get quantity() {
      return getTotals().quantity;
    },
    get prices() {
      return getTotals().prices;
    },
    get lines() {
      return (lines ??= replayEvents([...entries, ...usages.flatMap(listUsageEvents)]).lines);
    },
  };
};

/** Returns the price at `timestamp` among `prices`, which is not empty. The first also applies before its purchase. */
export const findUnitPrice = (prices: StockLedger["prices"], timestamp: number): number => {
  let index = prices.length - 1;
  while (index > 0 && prices[index]!.recordedAt > timestamp) index--;
  return prices[index]!.unitPrice;
};

/** Returns the current price of one unit. */
export const getUnitPrice = (ledger: StockLedger | undefined): number | null =>
  ledger?.prices.at(-1)?.unitPrice ?? null;

const sumShortfalls = (lines: readonly LedgerLine[]): number => lines.reduce((sum, line) => sum + line.shortfall, 0);

/** Returns the shortfall that `eventIds` cause, including that of later usage whose stock a backdated event took. */
export const computeAddedShortfall = ({ lines }: StockLedger, eventIds: ReadonlySet<string>): number => {
  const otherEvents = lines.filter(({ event }) => !eventIds.has(event.id)).map(({ event }) => event);
  if (otherEvents.length === lines.length) return 0;
  return roundQuantity(sumShortfalls(lines) - sumShortfalls(replayEvents(otherEvents).lines));
};
