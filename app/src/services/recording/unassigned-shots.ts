import { getCalendarDate } from "@cloverleaf/core/units";
import type { LogbookReader, Transaction } from "../store";
import { getNewStringFields, getNewTripFields, listTripsNewestFirst, listTripStrings } from "../trips";
import { recordReadings } from "./record-reading";
import type { Shot, ShotString } from "./trip-rounds";

const MAX_TRIP_COUNT = 10;

/** Returns the strings of the latest open trips, newest first. */
export const listAssignableStrings = (logbook: LogbookReader): ShotString[] =>
  listTripsNewestFirst(logbook)
    .filter(({ isClosed }) => !isClosed)
    .slice(0, MAX_TRIP_COUNT)
    .flatMap(({ id }) => listTripStrings(logbook, id).reverse());

const startStringOnDate = (transaction: Transaction, logbook: LogbookReader, date: string): ShotString => {
  const trip =
    listTripsNewestFirst(logbook).find((candidate) => candidate.date === date && !candidate.isClosed) ??
    transaction.insertRow("trips", { ...getNewTripFields(logbook), date });
  return transaction.insertRow("shotStrings", getNewStringFields(logbook, trip));
};

/**
 * Moves `shots` into a string, recording or ended. A null `stringId` starts a string in the open trip of the day on
 * which they were fired, and creates that trip if necessary.
 */
export const assignShots = (
  transaction: Transaction,
  logbook: LogbookReader,
  shots: readonly Shot[],
  stringId: string | null,
): ShotString => {
  const shotString =
    logbook.getRow("shotStrings", stringId) ??
    startStringOnDate(transaction, logbook, getCalendarDate(shots.at(-1)?.firedAt ?? Date.now()));
  recordReadings(transaction, logbook, shotString, shots, { isDelayed: true });
  return shotString;
};
