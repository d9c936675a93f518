import { formatCount } from "@cloverleaf/core/units";
import { getStringCosts, type Cost } from "../inventory";
import { listCountedStrings } from "../round-counts";
import type { LogbookReader } from "../store";
import { getOrInsert } from "../store/maps";
import { createIdentityCache } from "../store/memoize-query";
import { getMonthIndex, type ReportPeriod } from "./periods";

/** `partlyPricedRoundCount` counts handloads with a component of unknown price. */
export type RoundTotal = {
  roundCount: number;
  unpricedRoundCount: number;
  partlyPricedRoundCount: number;
  amount: number;
};

export type ShootingTotals = {
  overall: RoundTotal;
  tripCount: number;
  byMonthIndex: Map<number, RoundTotal>;
  /** The null key holds the strings with no gun or no ammo. */
  byGunId: Map<string | null, RoundTotal>;
  byAmmoId: Map<string | null, RoundTotal>;
};

const createTotal = (): RoundTotal => ({ roundCount: 0, unpricedRoundCount: 0, partlyPricedRoundCount: 0, amount: 0 });

const addRounds = (total: RoundTotal, roundCount: number, cost: Cost | undefined): void => {
  total.roundCount += roundCount;
  total.amount += cost?.amount ?? 0;
  if (!cost) total.unpricedRoundCount += roundCount;
  else if (cost.isPartial) total.partlyPricedRoundCount += roundCount;
};

/** Sums the counted strings whose trips are dated within `period`. `costs` is keyed by string id. */
const computeShootingTotals = (
  logbook: LogbookReader,
  period: ReportPeriod,
  costs: ReadonlyMap<string, Cost>,
): ShootingTotals => {
  const monthIndexes = new Map<string, number>();
  for (const { id, date } of logbook.listRows("trips")) {
    const monthIndex = getMonthIndex(date);
    if (monthIndex >= period.firstMonthIndex && monthIndex <= period.lastMonthIndex) monthIndexes.set(id, monthIndex);
  }
  const tripIds = new Set<string>();
  const totals: Omit<ShootingTotals, "tripCount"> = {
    overall: createTotal(),
    byMonthIndex: new Map(),
    byGunId: new Map(),
    byAmmoId: new Map(),
  };
  listCountedStrings(logbook).forEach(({ shotString, roundCount }) => {
    const monthIndex = monthIndexes.get(shotString.tripId);
    if (monthIndex === undefined) return;
    const cost = costs.get(shotString.id);
    tripIds.add(shotString.tripId);
    addRounds(totals.overall, roundCount, cost);
    addRounds(getOrInsert(totals.byMonthIndex, monthIndex, createTotal), roundCount, cost);
    addRounds(getOrInsert(totals.byGunId, shotString.gunId ?? null, createTotal), roundCount, cost);
    addRounds(getOrInsert(totals.byAmmoId, shotString.ammoId ?? null, createTotal), roundCount, cost);
  });
  return { ...totals, tripCount: tripIds.size };
};

const getCachedTotals = createIdentityCache<ShootingTotals>();

/** Returns the totals of `period` with their costs, and keeps them until the period or the logbook changes. */
export const getShootingTotals = (logbook: LogbookReader, period: ReportPeriod): ShootingTotals => {
  const costs = getStringCosts(logbook);
  const inputs = [period, costs, logbook.listRows("trips"), listCountedStrings(logbook)];
  return getCachedTotals(logbook, inputs, () => computeShootingTotals(logbook, period, costs));
};

/** Returns null when no round has a price, and a partial cost when some lack one. */
export const getTotalCost = ({
  roundCount,
  unpricedRoundCount,
  partlyPricedRoundCount,
  amount,
}: RoundTotal): Cost | null =>
  unpricedRoundCount === roundCount ? null : { amount, isPartial: unpricedRoundCount + partlyPricedRoundCount > 0 };

/** Returns the average over the rounds that have a price. */
export const getAverageRoundCost = ({
  roundCount,
  unpricedRoundCount,
  partlyPricedRoundCount,
  amount,
}: RoundTotal): Cost | null =>
  unpricedRoundCount === roundCount
    ? null
    : { amount: amount / (roundCount - unpricedRoundCount), isPartial: partlyPricedRoundCount > 0 };

/** Says which rounds a partial cost omits. Returns "" when the cost is complete. */
export const describeCostCoverage = ({ roundCount, unpricedRoundCount, partlyPricedRoundCount }: RoundTotal): string =>
  [
    unpricedRoundCount > 0 &&
      `Cost covers only ${roundCount - unpricedRoundCount} of ${formatCount(roundCount, "round")}. The rest have no purchase price.`,
    partlyPricedRoundCount > 0 && `A component's price is missing for ${formatCount(partlyPricedRoundCount, "round")}.`,
  ]
    .filter(Boolean)
    .join(" ");
