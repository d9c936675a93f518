import type { LogbookReader } from "../store";
import { getDayBounds, listFiredStrings } from "./firing-timeline";

/** A possible time of an upkeep event, with the rounds of its date on each side. */
export type EventTime = {
  kind: "dayStart" | "betweenStrings" | "clock" | "dayEnd";
  timestamp: number;
  earlierRoundCount: number;
  laterRoundCount: number;
};

/** Returns the times on `date` that the user can choose, in order. `clockTimestamp` is included when on that date. */
export const listEventTimes = (
  logbook: LogbookReader,
  gunId: string,
  date: string,
  clockTimestamp: number,
): EventTime[] => {
  const [dayStart, dayEnd] = getDayBounds(date);
  const firedStrings = listFiredStrings(logbook, gunId).filter(
    ({ timestamp, roundCount }) => timestamp >= dayStart && timestamp < dayEnd && roundCount > 0,
  );
  const kinds = new Map<number, EventTime["kind"]>();
  if (clockTimestamp > dayStart && clockTimestamp < dayEnd) kinds.set(clockTimestamp, "clock");
  for (const { timestamp } of firedStrings) {
    if (timestamp > firedStrings[0]!.timestamp) kinds.set(timestamp, "betweenStrings");
  }
  kinds.set(dayStart, "dayStart").set(dayEnd, "dayEnd");

  const countRoundsBefore = (limit: number): number =>
    firedStrings.reduce((total, { timestamp, roundCount }) => (timestamp < limit ? total + roundCount : total), 0);
  return Array.from(kinds, ([timestamp, kind]) => ({
    kind,
    timestamp,
    earlierRoundCount: countRoundsBefore(timestamp),
    laterRoundCount: countRoundsBefore(Infinity) - countRoundsBefore(timestamp),
  })).sort((first, second) => first.timestamp - second.timestamp);
};
