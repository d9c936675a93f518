import type { LogbookReader } from "../store";
import { listTripsNewestFirst, listTripStrings } from "../trips";
import type { LoadIds } from "./load-profiles";

export type UsedLoad = LoadIds & { id: string };

function* iterateLoadRows(logbook: LogbookReader): Generator<{ gunId?: string | null; ammoId?: string | null }> {
  for (const trip of listTripsNewestFirst(logbook)) {
    yield trip;
    yield* listTripStrings(logbook, trip.id).reverse();
  }
  yield* logbook.listRows("loadProfiles");
}

/** Yields each pair of a live gun and ammo in a trip or string, newest first, then those with only a load profile. */
export function* iterateUsedLoads(logbook: LogbookReader): Generator<UsedLoad> {
  const visitedIds = new Set<string>();
  for (const { gunId, ammoId } of iterateLoadRows(logbook)) {
    const id = `${gunId}/${ammoId}`;
    if (!gunId || !ammoId || visitedIds.has(id)) continue;
    visitedIds.add(id);
    if (!logbook.isDeleted("guns", gunId) && !logbook.isDeleted("ammo", ammoId)) yield { id, gunId, ammoId };
  }
}

/** Returns the latest load of `gunId`, or of any gun without it. */
export const findLatestLoad = (logbook: LogbookReader, gunId?: string): UsedLoad | undefined => {
  for (const load of iterateUsedLoads(logbook)) if (gunId === undefined || load.gunId === gunId) return load;
  return undefined;
};
