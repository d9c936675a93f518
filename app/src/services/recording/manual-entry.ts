import type { ImagePoint } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { appendManualShot } from "../trips";
import { isPairedProvisionally } from "./late-holes";
import { createRoundEditor } from "./round-editor";
import { findTrailingRunIndex, type Hit, type Shot, type ShotString } from "./trip-rounds";

/** A position on a photo, or in inches from the aim point on a string's grid. */
export type HitPosition = (ImagePoint & { photoId: string }) | { stringId: string; xIn: number; yIn: number };

/** Returns the index in `shots` that the next typed velocity fills. It equals the length for a new round. */
export const findTypedShotIndex = (shots: readonly Shot[]): number =>
  findTrailingRunIndex(shots, ({ isHitOnly }) => isHitOnly);

/** The new round takes a hit since the last shot that was taken for a late hole. */
const appendTypedShot = (
  transaction: Transaction,
  logbook: LogbookReader,
  stringId: string,
  velocityFps: number | null,
): Shot => {
  const shot = appendManualShot(transaction, logbook, stringId, velocityFps);
  const tripId = logbook.getRow("shotStrings", stringId)?.tripId;
  if (!tripId) return shot;
  const editor = createRoundEditor(transaction, logbook, tripId);
  const previousFiredAt = editor.listShots(() => true).at(-1)?.firedAt ?? 0;
  const [hit] = editor.listHits((other) => other.detectedAt > previousFiredAt && isPairedProvisionally(editor, other));
  if (hit) editor.pairHit(hit, shot);
  return shot;
};

/** Gives `velocityFps` to the first hit since the last reading, or else appends a round. */
export const recordTypedVelocity = (
  transaction: Transaction,
  logbook: LogbookReader,
  stringId: string,
  velocityFps: number | null,
): Shot => {
  const shots = logbook.listChildRows("shots", stringId);
  const waitingShot = shots[findTypedShotIndex(shots)];
  return waitingShot
    ? transaction.updateRow("shots", waitingShot, { velocityFps, source: "manual", isHitOnly: false })
    : appendTypedShot(transaction, logbook, stringId, velocityFps);
};

/** Gives the hit to the first shot since the last hit, else to the latest shot without one, or else appends a round. */
export const recordManualHit = (
  transaction: Transaction,
  logbook: LogbookReader,
  { id: stringId, tripId }: ShotString,
  position: HitPosition,
): Hit => {
  const editor = createRoundEditor(transaction, logbook, tripId);
  const shots = logbook.listChildRows("shots", stringId);
  const lacksHit = (shot: Shot): boolean => !editor.getHit(shot);
  const shot = shots[findTrailingRunIndex(shots, lacksHit)] ?? shots.filter(lacksHit).at(-1);
  const detectedAt = Math.max(Date.now(), (shots.at(-1)?.firedAt ?? 0) + 1);
  const hit = editor.saveHit({ ...position, source: "manual", detectedAt });
  return shot ? editor.pairHit(hit, shot) : editor.addHitOnlyShot(hit, stringId);
};
