import type { ChangeOutcome } from "./conflict-resolution";
import { encodeCursor } from "./cursor";
import type { PullOutcome } from "./pull";
import type { PushOutcome } from "./push";

// Rows are stored as JSON text. Concatenating them avoids parsing and serializing each row again.

const serializeOutcome = ({ id, status, message, currentChangeJson, losingChangeJson }: ChangeOutcome): string =>
  `{"id":${JSON.stringify(id)},"status":"${status}","currentRow":${currentChangeJson ?? "null"}` +
  (losingChangeJson === null ? "" : `,"losingRow":${losingChangeJson}`) +
  (message === undefined ? "}" : `,"message":${JSON.stringify(message)}}`);

/** Returns the JSON of a `PushResponse`. */
export const serializePushResponse = ({ cursor, pullCursor, outcomes }: PushOutcome): string =>
  `{"cursor":"${encodeCursor(cursor)}",` +
  (pullCursor ? `"pullCursor":"${encodeCursor(pullCursor)}",` : "") +
  `"results":[${outcomes.map(serializeOutcome).join(",")}]}`;

/** Returns the JSON of a `PullResponse`. */
export const serializePullResponse = ({ cursor, changeJsons, remainingRowCount }: PullOutcome): string =>
  `{"cursor":"${encodeCursor(cursor)}","hasMore":${remainingRowCount > 0},` +
  `"remainingRowCount":${remainingRowCount},"rows":[${changeJsons.join(",")}]}`;
