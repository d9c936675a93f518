import type { Row } from "@cloverleaf/core/schema";
import { pickChangedValues } from "../changed-values";
import type { LogbookReader } from "../store";
import { getNewStringFields, listTripStrings } from "./shot-strings";

type ShotString = Row<"shotStrings">;

const hasMarkedHoles = (logbook: LogbookReader, { id, tripId }: ShotString): boolean =>
  logbook
    .listChildRows("targetPhotos", tripId)
    .flatMap((photo) => logbook.listChildRows("impacts", photo.id))
    .some(({ groupId }) => logbook.getRow("groups", groupId)?.stringId === id);

const hasContent = (logbook: LogbookReader, shotString: ShotString): boolean =>
  Boolean(shotString.name || shotString.notes || shotString.unmeasuredRoundCount) ||
  logbook.listChildRows("shots", shotString.id).length > 0 ||
  logbook.listRows("ladderSteps").some(({ stringId }) => stringId === shotString.id) ||
  hasMarkedHoles(logbook, shotString);

/**
 * Returns the last string of `trip` when it equals a new one. Only `activeStringId` qualifies, since another string may
 * be in use on another device.
 */
export const findUnusedString = (
  logbook: LogbookReader,
  trip: Row<"trips">,
  activeStringId: string | null,
): ShotString | undefined => {
  const lastString = listTripStrings(logbook, trip.id).at(-1);
  if (lastString?.id !== activeStringId || hasContent(logbook, lastString)) return undefined;
  const newFields = getNewStringFields(logbook, trip, { startedAt: lastString.startedAt });
  return Object.keys(pickChangedValues(newFields, lastString)).length === 0 ? lastString : undefined;
};
