import { clampValue } from "@cloverleaf/core/math";
import type { Row } from "@cloverleaf/core/schema";
import { countStringRounds, getUsageTimestamp, isStringCounted, listGearStrings } from "../round-counts";
import type { LogbookReader } from "../store";
import { getOrInsert } from "../store/maps";

/** A string counts after an upkeep event when its `timestamp` is at or after the event's. */
type FiredString = { timestamp: number; roundCount: number };

/** Returns the first and last millisecond of the `YYYY-MM-DD` `date` in the device's time zone. */
export const getDayBounds = (date: string): [start: number, end: number] => {
  const [year, month, day] = date.split("-").map(Number) as [number, number, number];
  return [new Date(year, month - 1, day).getTime(), new Date(year, month - 1, day + 1).getTime() - 1];
};

/**
 * Returns a function that gives the time of a string, clamped to its trip's date, which is the one that the user sees.
 * A chronograph's clock or a change of time zone can put the stored time on another date.
 */
export const createFiringTimeResolver = (logbook: LogbookReader): ((shotString: Row<"shotStrings">) => number) => {
  const boundsByTripId = new Map<string, readonly [start: number, end: number]>();
  const getTripBounds = (tripId: string): readonly [number, number] => {
    const date = logbook.getRow("trips", tripId)?.date;
    return date ? getDayBounds(date) : [-Infinity, Infinity];
  };
  return (shotString) => {
    const bounds = getOrInsert(boundsByTripId, shotString.tripId, getTripBounds);
    return clampValue(getUsageTimestamp(shotString), bounds[0], bounds[1] - 1);
  };
};

/** Returns the counted strings of `gunId`, oldest first. */
export const listFiredStrings = (logbook: LogbookReader, gunId: string): FiredString[] => {
  const getFiringTimestamp = createFiringTimeResolver(logbook);
  return listGearStrings(logbook, "gunId", gunId)
    .filter(isStringCounted)
    .map((row) => ({ timestamp: getFiringTimestamp(row), roundCount: countStringRounds(logbook, row) }))
    .sort((first, second) => first.timestamp - second.timestamp);
};
