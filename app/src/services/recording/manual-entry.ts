import type { ImagePoint } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { appendManualShot } from "../trips";
import { createRoundEditor } from "./round-editor";
import type { Hit, Shot, ShotString } from "./trip-rounds";

/** A position on a photo, or in inches from the aim point on a string's grid. */
export type HitPosition = (ImagePoint & { photoId: string }) | { stringId: string; xIn: number; yIn: number };

/** Returns the index at which the trailing run of shots that satisfy `predicate` starts, or the length for no run. */
const findTrailingRunIndex = (shots: readonly Shot[], predicate: (shot: Shot) => unknown): number => {
  let index = shots.length;
  while (index > 0 && predicate(shots[index - 1]!)) index--;
  return index;
};

/** Returns the index in `shots` that the next typed velocity fills. It equals the length for a new round. */
export const findTypedShotIndex = (shots: readonly Shot[]): number =>
  findTrailingRunIndex(shots, ({ isHitOnly }) => isHitOnly);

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
    : appendManualShot(transaction, logbook, stringId, velocityFps);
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
