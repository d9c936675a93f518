import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";

export type Shot = Row<"shots">;
export type ShotString = Row<"shotStrings">;
/** An impact recorded during a string, by the camera or by hand. Holes measured on a photo afterwards have no time. */
export type Hit = Row<"impacts"> & { detectedAt: number };

const isHit = (impact: Row<"impacts">): impact is Hit => impact.detectedAt != null;

/** `parentId` is a photo, or a string for the hits on its grid. */
export const listHits = (logbook: LogbookReader, parentId: string): Hit[] =>
  logbook.listChildRows("impacts", parentId).filter(isHit);

export const listTripHits = (logbook: LogbookReader, tripId: string): Hit[] =>
  [...logbook.listChildRows("targetPhotos", tripId), ...logbook.listChildRows("shotStrings", tripId)].flatMap(
    ({ id }) => listHits(logbook, id),
  );

export const indexHitsByShotId = (hits: Iterable<Hit>): Map<string, Hit> => {
  const hitsByShotId = new Map<string, Hit>();
  for (const hit of hits) if (hit.shotId) hitsByShotId.set(hit.shotId, hit);
  return hitsByShotId;
};

export const getHitStringId = (logbook: LogbookReader, hit: Hit): string | null =>
  hit.stringId ?? logbook.getRow("groups", hit.groupId)?.stringId ?? null;
