import type { Row, RowFields } from "@cloverleaf/core/schema";
import { pickChangedValues } from "../changed-values";
import type { LogbookReader } from "../store";
import { findStringStep, listTripStrings } from "./shot-strings";

type ShotString = Row<"shotStrings">;

const EMPTY_FIELDS = { state: "recording", name: null, notes: null, unmeasuredRoundCount: null };

const hasMarkedHoles = (logbook: LogbookReader, { id, tripId }: ShotString): boolean =>
  logbook
    .listChildRows("targetPhotos", tripId)
    .flatMap((photo) => logbook.listChildRows("impacts", photo.id))
    .some(({ groupId }) => logbook.getRow("groups", groupId)?.stringId === id);

const hasLinkedRows = (logbook: LogbookReader, { id }: ShotString): boolean =>
  logbook.listChildRows("shots", id).length > 0 || findStringStep(logbook, id) !== undefined;

/**
 * Returns the trip's last string when it is empty and recording, and has the setup of `fields`. Only `activeStringId`
 * qualifies, since another string may be in use on another device.
 */
export const findUnusedString = (
  logbook: LogbookReader,
  fields: RowFields<"shotStrings">,
  activeStringId: string | null,
): ShotString | undefined => {
  const lastString = listTripStrings(logbook, fields.tripId).at(-1);
  if (lastString?.id !== activeStringId || hasLinkedRows(logbook, lastString)) return undefined;
  // Marked holes are rounds that a count in `fields` completes, and that a new recording must not join.
  if (!fields.unmeasuredRoundCount && hasMarkedHoles(logbook, lastString)) return undefined;
  const expectedFields = { ...fields, ...EMPTY_FIELDS, startedAt: lastString.startedAt };
  return Object.keys(pickChangedValues(expectedFields, lastString)).length === 0 ? lastString : undefined;
};
