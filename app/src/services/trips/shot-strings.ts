import { idSchema, type Row, type RowFields } from "@cloverleaf/core/schema";
import { getTimestampOnDate } from "@cloverleaf/core/units";
import type { LogbookReader, Transaction } from "../store";
import { defineStoredValue } from "../stored-value";

type ShotString = Row<"shotStrings">;
type StringFields = RowFields<"shotStrings">;

/** The string that receives this device's readings while it is recording. */
export const ACTIVE_STRING_ID = defineStoredValue("activeStringId", idSchema.nullable(), null);

/** Returns the strings of `tripId` in firing order. */
export const listTripStrings = (logbook: LogbookReader, tripId: string): ShotString[] =>
  [...logbook.listChildRows("shotStrings", tripId)].sort(
    (first, second) => first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1),
  );

export const getStringName = (logbook: LogbookReader, { id, name, tripId }: ShotString): string =>
  name || `String ${listTripStrings(logbook, tripId).findIndex((shotString) => shotString.id === id) + 1}`;

export const findStringStep = (logbook: LogbookReader, stringId: string): Row<"ladderSteps"> | undefined =>
  logbook.listRows("ladderSteps").find((step) => step.stringId === stringId);

/** Returns the charge and component ids of the recipe behind `ammoId`; all null for factory ammo. */
export const getRecipeSnapshot = (logbook: LogbookReader, ammoId: string | null | undefined): Partial<StringFields> => {
  const recipe = logbook.getRow("recipes", logbook.getRow("ammo", ammoId)?.recipeId);
  const { chargeGr = null, powderId = null, primerId = null, brassId = null, bulletId = null } = recipe ?? {};
  return { chargeGr, powderId, primerId, brassId, bulletId };
};

export const findMountedSuppressorId = (logbook: LogbookReader, gunId: string | null | undefined): string | null =>
  logbook.listRows("suppressors").find((suppressor) => gunId != null && suppressor.gunId === gunId)?.id ?? null;

/** Returns the fields of the next string of `trip`: recording, with the trip's choices unless `overrides` differ. */
export const getNewStringFields = (
  logbook: LogbookReader,
  trip: Row<"trips">,
  overrides: Partial<StringFields> = {},
): StringFields => {
  const { gunId = trip.gunId, ammoId = trip.ammoId } = overrides;
  const previousStartedAt = listTripStrings(logbook, trip.id).at(-1)?.startedAt ?? 0;
  return {
    tripId: trip.id,
    distanceYd: trip.distanceYd,
    suppressorId: findMountedSuppressorId(logbook, gunId),
    state: "recording",
    startedAt: Math.max(getTimestampOnDate(trip.date, Date.now()), previousStartedAt + 1),
    ...getRecipeSnapshot(logbook, ammoId),
    ...overrides,
    gunId,
    ammoId,
  };
};

/** Returns the fields that end a string. `endedAt` is set once, and falls on the trip's date. */
export const getEndedFields = (
  logbook: LogbookReader,
  { tripId, startedAt, endedAt }: StringFields,
): Pick<StringFields, "state" | "endedAt"> => {
  const trip = logbook.getRow("trips", tripId);
  return {
    state: "ended",
    endedAt: endedAt ?? Math.max(startedAt, trip ? getTimestampOnDate(trip.date, Date.now()) : 0),
  };
};

/** Appends a typed shot. It sorts last even when the clock was set back. */
export const appendManualShot = (
  transaction: Transaction,
  logbook: LogbookReader,
  stringId: string,
  velocityFps: number | null,
): Row<"shots"> => {
  const previousFiredAt = logbook.listChildRows("shots", stringId).at(-1)?.firedAt ?? 0;
  return transaction.insertRow("shots", {
    stringId,
    velocityFps,
    source: "manual",
    firedAt: Math.max(Date.now(), previousFiredAt + 1),
  });
};
