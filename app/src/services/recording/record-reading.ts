import { pairHitsWithShots, PAIRING_WINDOW_MS } from "@cloverleaf/core/chronograph/pairing";
import { computeDistancePx } from "@cloverleaf/core/groups";
import type { LogbookReader, Transaction } from "../store";
import { getFlightTimeMs } from "./flight-time";
import { createRoundEditor, type RoundEditor } from "./round-editor";
import { getImagePoint, predictImpactPoint } from "./sheet-groups";
import { getHitStringId, type Hit, type Shot, type ShotString } from "./trip-rounds";

/** A velocity copied from a chronograph's display is within 1 m/s of its reading. */
const TYPED_VELOCITY_TOLERANCE_FPS = 3.3;

export type Reading = Omit<Shot, "stringId" | "updatedAt">;

/** Returns the typed and hit-only shots entered between the timed readings on either side of `shot`. */
const listOutageShots = (editor: RoundEditor, shot: Shot): Shot[] => {
  let outageShots: Shot[] = [];
  for (const other of editor.listShots(({ id, stringId }) => stringId === shot.stringId && id !== shot.id)) {
    if (other.source !== "chrono") outageShots.push(other);
    else if (other.isTimeEstimated) continue;
    else if (other.firedAt > shot.firedAt) break;
    else outageShots = outageShots.filter(({ updatedAt }) => updatedAt > other.firedAt);
  }
  return outageShots;
};

/** Returns the shot that the user entered for the round of `shot` while the chronograph was out of reach. */
const findTypedDuplicate = (editor: RoundEditor, shot: Shot): Shot | undefined => {
  // A typed velocity that filled an earlier hit has that hit's `firedAt`, so `updatedAt` gives the time of entry.
  const typedShots = listOutageShots(editor, shot).filter(
    ({ source, isHitOnly, updatedAt }) =>
      source === "manual" && !isHitOnly && (shot.isTimeEstimated || updatedAt >= shot.firedAt - PAIRING_WINDOW_MS),
  );
  const hasSameVelocity = ({ velocityFps }: Shot): boolean =>
    velocityFps !== null && Math.abs(velocityFps - (shot.velocityFps ?? 0)) <= TYPED_VELOCITY_TOLERANCE_FPS;
  return typedShots.find(hasSameVelocity) ?? typedShots.find(({ velocityFps }) => velocityFps === null);
};

/**
 * Pairs `shot` with a hit that has no reading, and returns false when none qualifies. `acceptsLateHits` admits hits that
 * were marked by hand or found after a dropped link.
 */
const pairWithWaitingHit = (
  editor: RoundEditor,
  shotString: ShotString,
  shot: Shot,
  acceptsLateHits: boolean,
): boolean => {
  const { logbook } = editor;
  const waitingHits = editor.listHits((hit) => !(hit.shotId ?? hit.countedShotId) || editor.getShot(hit)?.isHitOnly);
  if (waitingHits.length === 0) return false;
  const flightTimeMs = getFlightTimeMs(logbook, shotString);

  const isReportedLate = (hit: Hit): boolean =>
    acceptsLateHits &&
    hit.detectedAt >= shot.firedAt &&
    (hit.previousFrameAt == null
      ? getHitStringId(logbook, hit) === shotString.id
      : hit.previousFrameAt <= shot.firedAt + flightTimeMs + PAIRING_WINDOW_MS);
  const measureDeviationPx = (hit: Hit): number => {
    const photo = logbook.getRow("targetPhotos", hit.photoId);
    return photo
      ? computeDistancePx(photo, getImagePoint(hit), predictImpactPoint(logbook, photo.id, shotString.id))
      : 0;
  };
  const nearestInTime =
    pairHitsWithShots(waitingHits, [shot], flightTimeMs)[0]?.hit ??
    waitingHits.filter(isReportedLate).sort((first, second) => first.detectedAt - second.detectedAt)[0];
  if (!nearestInTime) return false;

  // Time cannot separate the holes of one frame, so position decides.
  const isInSameFrame = ({ detectedAt }: Hit): boolean => detectedAt === nearestInTime.detectedAt;
  const [hit = nearestInTime] = waitingHits
    .filter(isInSameFrame)
    .sort((first, second) => measureDeviationPx(first) - measureDeviationPx(second));
  editor.pairHit(hit, shot, { isUncertain: editor.listHits(isInSameFrame).length > 1 });
  return true;
};

/** `shot` inherits `typedHit`, unless it has a hit of its own: then its velocity was typed into an earlier round. */
const reassignTypedHit = (editor: RoundEditor, shotString: ShotString, shot: Shot, typedHit: Hit): void => {
  const earlierShot = editor
    .listShots((other) => other.stringId === shot.stringId && other.source === "chrono" && other.firedAt < shot.firedAt)
    .filter((other) => !editor.getHit(other))
    .at(-1);
  if (!pairWithWaitingHit(editor, shotString, shot, earlierShot !== undefined)) editor.pairHit(typedHit, shot);
  else if (earlierShot && editor.getShot(typedHit)) editor.pairHit(typedHit, earlierShot, { isUncertain: true });
};

/**
 * Adds `readings` to `shotString`. Each replaces the hit-only shot of its round. With `isDelayed`, for recovered and
 * unassigned readings, it also replaces a shot that was typed for that round.
 */
export const recordReadings = (
  transaction: Transaction,
  logbook: LogbookReader,
  shotString: ShotString,
  readings: readonly Reading[],
  { isDelayed }: { isDelayed: boolean },
): void => {
  const editor = createRoundEditor(transaction, logbook, shotString.tripId);
  for (const reading of readings) {
    const shot = editor.saveShot({ ...reading, stringId: shotString.id }, reading.id);
    if (editor.getHit(shot)) continue;

    const wasFiredInString = shot.firedAt >= shotString.startedAt - PAIRING_WINDOW_MS;
    const typedShot = isDelayed && wasFiredInString ? findTypedDuplicate(editor, shot) : undefined;
    const typedHit = typedShot && editor.getHit(typedShot);
    const releasedHit = typedHit && editor.addHitOnlyShot(typedHit, shotString.id);
    if (typedShot) editor.deleteShot(typedShot);

    if (shot.isTimeEstimated) {
      const hitOnlyShot = listOutageShots(editor, shot)
        .filter(({ isHitOnly }) => isHitOnly)
        .at(-1);
      const hit = hitOnlyShot && editor.getHit(hitOnlyShot);
      if (hit) editor.pairHit(hit, shot);
    } else if (releasedHit) reassignTypedHit(editor, shotString, shot, releasedHit);
    else pairWithWaitingHit(editor, shotString, shot, true);
  }
};
