import { useLogbookQuery } from "../../hooks";
import { indexHitsByShotId, listTripHits, type Hit } from "../../services/recording";

export const useHitsByShotId = (tripId: string): ReadonlyMap<string, Hit> =>
  useLogbookQuery((logbook) => indexHitsByShotId(listTripHits(logbook, tripId)), [tripId]);
