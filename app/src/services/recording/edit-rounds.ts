import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { createRoundEditor } from "./round-editor";
import { listTripHits, type Hit, type Shot, type ShotString } from "./trip-rounds";

/** Deletes `shot` and its hit. */
export const deleteRound = (transaction: Transaction, logbook: LogbookReader, shot: Shot): void => {
  const shotString = logbook.getRow("shotStrings", shot.stringId);
  const hit = shotString && listTripHits(logbook, shotString.tripId).find(({ shotId }) => shotId === shot.id);
  if (hit) transaction.deleteRow("impacts", hit);
  transaction.deleteRow("shots", shot);
};

/** Deletes `hit`. Its shot stays unless the hit was the only record of that round. */
export const deleteHit = (
  transaction: Transaction,
  logbook: LogbookReader,
  tripId: string,
  hit: Row<"impacts">,
): void => {
  const shot = hit.shotId ? createRoundEditor(transaction, logbook, tripId).getShot(hit) : undefined;
  if (shot?.isHitOnly) transaction.deleteRow("shots", shot);
  transaction.deleteRow("impacts", hit);
};

/** Pairs `hit` with `shot`, whose own hit takes the shot that `hit` leaves. A null `shot` makes `hit` its own round. */
export const correctPairing = (
  transaction: Transaction,
  logbook: LogbookReader,
  shotString: ShotString,
  hit: Hit,
  shot: Shot | null,
): void => {
  const editor = createRoundEditor(transaction, logbook, shotString.tripId);
  if (!shot) return void editor.addHitOnlyShot(hit, shotString.id);
  const displacedHit = editor.getHit(shot);
  const { shotId = null, countedShotId = null } = hit;
  if (displacedHit) editor.saveHit({ ...displacedHit, shotId, countedShotId }, editor.getShot(hit)?.stringId);
  editor.pairHit(hit, shot, { isConfirmed: true });
};
