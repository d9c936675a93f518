import type { Row } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { startOfDay } from "date-fns/startOfDay";
import type { LogbookReader } from "../store";
import { getInventory } from "./inventory";

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** The position of the strings of a count's own date relative to that count. `clock` compares their timestamps. */
type SameDayOrder = "clock" | "before" | "after";

/**
 * Returns `recordedAt` for an entry dated `calendarDate`. A backdated entry precedes the strings of its date.
 * Today's entry follows every event already known, even one from a device whose clock is slightly ahead.
 */
export const getEntryTimestamp = (logbook: LogbookReader, itemId: string, calendarDate: string): number => {
  const currentTime = Date.now();
  if (calendarDate !== getCalendarDate(currentTime)) return parseISO(calendarDate).getTime();
  return (getInventory(logbook).get(itemId)?.lines ?? []).reduce(
    (timestamp, { event: { recordedAt } }) =>
      recordedAt < currentTime + MAX_CLOCK_SKEW_MS ? Math.max(timestamp, recordedAt + 1) : timestamp,
    currentTime,
  );
};

export const getUsageCutoff = (recordedAt: number, order: SameDayOrder): number | null =>
  order === "clock" ? null : (order === "before" ? endOfDay(recordedAt) : startOfDay(recordedAt)).getTime();

export const getSameDayOrder = ({ recordedAt, usageCutoffAt }: Row<"stockEntries">): SameDayOrder => {
  if (usageCutoffAt == null) return "clock";
  return usageCutoffAt > recordedAt ? "before" : "after";
};
