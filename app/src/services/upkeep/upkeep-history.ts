import type { Row } from "@cloverleaf/core/schema";
import { getMuzzleVelocity } from "../ballistics/load-profiles";
import type { LogbookReader } from "../store";
import { listFiredStrings } from "./firing-timeline";

type Gun = Row<"guns">;

/** The rounds from `event` to `nextEvent`. `event` is null for the span before the first event. */
export type UpkeepSpan<Event> = { id: string; event: Event | null; nextEvent: Event | null; roundCount: number };
/** Newest first, so the first span is the current one. */
type UpkeepSpans<Event> = [UpkeepSpan<Event>, ...UpkeepSpan<Event>[]];

const partitionRounds = <Event extends { id: string; gunId: string; unloggedRoundCount?: number | null }>(
  logbook: LogbookReader,
  gun: Gun,
  allEvents: readonly Event[],
  getTimestamp: (event: Event) => number,
): UpkeepSpans<Event> => {
  const events = allEvents
    .filter(({ gunId }) => gunId === gun.id)
    .sort((first, second) => getTimestamp(first) - getTimestamp(second) || (first.id < second.id ? -1 : 1));
  const unloggedCounts = events.map((event) => event.unloggedRoundCount ?? 0);
  const initialCount = gun.initialRoundCount ?? 0;
  const unassignedCount = unloggedCounts.reduce((remainder, count) => remainder - count, initialCount);
  const roundCounts = [Math.max(unassignedCount, Math.min(initialCount, 0)), ...unloggedCounts];

  let spanIndex = 0;
  for (const { timestamp, roundCount } of listFiredStrings(logbook, gun.id)) {
    while (spanIndex < events.length && getTimestamp(events[spanIndex]!) <= timestamp) spanIndex++;
    roundCounts[spanIndex]! += roundCount;
  }
  return [null, ...events]
    .map((event, index) => ({
      id: (event ?? gun).id,
      event,
      nextEvent: events[index] ?? null,
      roundCount: Math.max(roundCounts[index]!, 0),
    }))
    .reverse() as UpkeepSpans<Event>;
};

export const listCleaningSpans = (logbook: LogbookReader, gun: Gun): UpkeepSpans<Row<"gunCleanings">> =>
  partitionRounds(logbook, gun, logbook.listRows("gunCleanings"), ({ cleanedAt }) => cleanedAt);

export const listBarrelSpans = (logbook: LogbookReader, gun: Gun): UpkeepSpans<Row<"barrelChanges">> =>
  partitionRounds(logbook, gun, logbook.listRows("barrelChanges"), ({ installedAt }) => installedAt);

export const getBarrelName = (spans: UpkeepSpans<Row<"barrelChanges">>, spanId: string): string => {
  const index = spans.findIndex(({ id }) => id === spanId);
  const event = spans[index]?.event;
  return event ? event.name || `Barrel ${spans.length - index}` : "Original barrel";
};

export const isCleaningDue = (logbook: LogbookReader, gun: Gun): boolean =>
  gun.cleaningIntervalRoundCount != null &&
  listCleaningSpans(logbook, gun)[0].roundCount >= gun.cleaningIntervalRoundCount;

export const isBarrelDue = (logbook: LogbookReader, gun: Gun): boolean =>
  gun.barrelLifeRoundCount != null && listBarrelSpans(logbook, gun)[0].roundCount >= gun.barrelLifeRoundCount;

/** Returns the ammo whose measured or trued velocity in `gunId` predates its latest barrel change. */
export const listOutdatedAmmo = (logbook: LogbookReader, gunId: string): Row<"ammo">[] =>
  logbook
    .listRows("loadProfiles")
    .filter((profile) => profile.gunId === gunId && getMuzzleVelocity(logbook, profile)?.isOutdated)
    .flatMap(({ ammoId }) => (logbook.isDeleted("ammo", ammoId) ? [] : (logbook.getRow("ammo", ammoId) ?? [])));
