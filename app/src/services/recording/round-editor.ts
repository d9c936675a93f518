import type { Row, RowFields } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { ensureSheetGroup } from "./sheet-groups";
import { getHitStringId, listTripHits, type Hit, type Shot } from "./trip-rounds";

type HitFields = RowFields<"impacts"> & { detectedAt: number };

/** Writes the shots and hits of one trip. Unlike the logbook, it reads its own uncommitted writes. */
export type RoundEditor = {
  logbook: LogbookReader;
  /** Returns the shots that satisfy `predicate`, in firing order. */
  listShots(predicate: (shot: Shot) => unknown): Shot[];
  listHits(predicate: (hit: Hit) => unknown): Hit[];
  getShot(hit: Row<"impacts">): Shot | undefined;
  getHit(shot: Shot): Hit | undefined;
  saveShot(fields: RowFields<"shots">, shotId?: string): Shot;
  deleteShot(shot: Shot): void;
  /** With `stringId`, a hit on a photo joins the group of that string. */
  saveHit(fields: HitFields & { id?: string }, stringId?: string | null): Hit;
  /** Deletes the hit-only shot that `hit` leaves. A shot of estimated time only counts the round, unless confirmed. */
  pairHit(hit: Hit, shot: Shot, options?: { isUncertain?: boolean; isConfirmed?: boolean }): Hit;
  /** Makes `hit` a round of its own, with no velocity. */
  addHitOnlyShot(hit: Hit, stringId: string, options?: { isUncertain: boolean }): Hit;
};

const getRoundShotId = (hit: Row<"impacts">): string => hit.shotId ?? hit.countedShotId ?? "";

export const createRoundEditor = (transaction: Transaction, logbook: LogbookReader, tripId: string): RoundEditor => {
  const shotsById = new Map<string, Shot>();
  for (const { id } of logbook.listChildRows("shotStrings", tripId)) {
    for (const shot of logbook.listChildRows("shots", id)) shotsById.set(shot.id, shot);
  }
  const hitsById = new Map(listTripHits(logbook, tripId).map((hit) => [hit.id, hit]));
  const hitsByShotId = new Map([...hitsById.values()].map((hit) => [getRoundShotId(hit), hit]));

  const editor: RoundEditor = {
    logbook,
    listShots: (predicate) =>
      [...shotsById.values()].filter(predicate).sort((first, second) => first.firedAt - second.firedAt),
    listHits: (predicate) => [...hitsById.values()].filter(predicate),
    getShot: (hit) => shotsById.get(getRoundShotId(hit)),
    getHit: ({ id }) => hitsByShotId.get(id),
    saveShot: (fields, shotId) => {
      const shot = transaction.insertRow("shots", fields, shotId);
      shotsById.set(shot.id, shot);
      return shot;
    },
    deleteShot: (shot) => {
      transaction.deleteRow("shots", shot);
      shotsById.delete(shot.id);
    },
    saveHit: (fields, stringId) => {
      const previous = hitsById.get(fields.id ?? "");
      const photo = logbook.getRow("targetPhotos", fields.photoId);
      const needsGroup = photo && stringId && !(previous && getHitStringId(logbook, previous) === stringId);
      const groupId = needsGroup
        ? ensureSheetGroup(transaction, logbook, photo, stringId).id
        : (fields.groupId ?? null);
      const hit = transaction.insertRow("impacts", { ...fields, groupId }, fields.id) as Hit;
      if (previous && hitsByShotId.get(getRoundShotId(previous)) === previous)
        hitsByShotId.delete(getRoundShotId(previous));
      hitsByShotId.set(getRoundShotId(hit), hit);
      hitsById.set(hit.id, hit);
      return hit;
    },
    pairHit: (hit, shot, { isUncertain = false, isConfirmed = false } = {}) => {
      const previousShot = editor.getShot(hit);
      const [shotId, countedShotId] = shot.isTimeEstimated && !isConfirmed ? [null, shot.id] : [shot.id, null];
      const pairedHit = editor.saveHit(
        { ...hit, shotId, countedShotId, isPairingUncertain: isUncertain },
        shot.stringId,
      );
      if (previousShot?.isHitOnly && !editor.getHit(previousShot)) editor.deleteShot(previousShot);
      return pairedHit;
    },
    addHitOnlyShot: (hit, stringId, options) => {
      const { detectedAt: firedAt, source } = hit;
      const shot = editor.saveShot({ stringId, firedAt, source, velocityFps: null, isHitOnly: true });
      return editor.pairHit(hit, shot, options);
    },
  };
  return editor;
};
