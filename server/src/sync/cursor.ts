import { randomUUID } from "node:crypto";
import { ApiError } from "../api-error";
import { INITIAL_WRITE_MARKER, type WriteMarker } from "../store/server-store";

/** `position` is the last sequence value pulled, and `marker` the latest write that the client has seen. */
export type Cursor = { position: number; marker: WriteMarker };

const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})\.([\w-]{0,64})$/;

const createCursorError = (): ApiError =>
  new ApiError("cursor_invalid", "The cursor is unknown. The database may have been restored from a backup.");

export const encodeCursor = ({ position, marker }: Cursor): string => `${position}.${marker.number}.${marker.token}`;

/** A malformed `text` raises `cursor_invalid`, from which a client recovers without losing data. */
export const decodeCursor = (text: string | null | undefined): Cursor => {
  // A client that interpolates its first cursor into the URL sends "null".
  if (!text || text === "null") return { position: 0, marker: INITIAL_WRITE_MARKER };
  const [, position, number, token] = CURSOR_PATTERN.exec(text) ?? [];
  if (token === undefined || Number(position) > Number(number)) throw createCursorError();
  return { position: Number(position), marker: { number: Number(number), token } };
};

/** Returns the cursor of a client that has every row up to the write `marker`. */
export const createEndCursor = (marker: WriteMarker): Cursor => ({ position: marker.number, marker });

export const isEndCursor = (cursor: Cursor, marker: WriteMarker): boolean =>
  encodeCursor(cursor) === encodeCursor(createEndCursor(marker));

/** Returns the marker of the write after `latestMarker`, which uses one sequence value even when `rowCount` is 0. */
export const createNextMarker = (latestMarker: WriteMarker, rowCount: number): WriteMarker => ({
  number: latestMarker.number + Math.max(1, rowCount),
  token: randomUUID(),
});

/** Raises `cursor_invalid` when the client has seen a write that the store lacks. */
export const assertCursorKnown = ({ marker }: Cursor, hasMarker: boolean): void => {
  if (marker.number > 0 && !hasMarker) throw createCursorError();
};
