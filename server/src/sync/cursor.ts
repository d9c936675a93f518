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
  if (!text) return { position: 0, marker: INITIAL_WRITE_MARKER };
  const [, position, number, token] = CURSOR_PATTERN.exec(text) ?? [];
  if (token === undefined || Number(position) > Number(number)) throw createCursorError();
  return { position: Number(position), marker: { number: Number(number), token } };
};

/** Raises `cursor_invalid` when the client has seen a write that the store lacks. */
export const assertCursorKnown = ({ marker }: Cursor, hasMarker: boolean): void => {
  if (marker.number > 0 && !hasMarker) throw createCursorError();
};
