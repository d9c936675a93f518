import { pairHitsWithShots, PAIRING_WINDOW_MS } from "@cloverleaf/core/chronograph/pairing";
import { computeDistancePx } from "@cloverleaf/core/groups";
import type { LogbookReader, Transaction } from "../store";
import { getFlightTimeMs } from "./flight-time";
import { MAX_FRAME_INTERVAL_MS } from "./record-camera-hits";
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

/** A typed velocity may have filled the wrong hit, so a hit that its frame dates still waits for its reading. */
const isWaitingForReading = (editor: RoundEditor, hit: Hit): boolean => {
  if (!(hit.shotId ?? hit.countedShotId)) return true;
  const shot = editor.getShot(hit);
  const isDatedByFrame = hit.detectedAt - (hit.previousFrameAt ?? -Infinity) <= MAX_FRAME_INTERVAL_MS;
  return shot?.isHitOnly === true || (shot?.source === "manual" && isDatedByFrame);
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
  const waitingHits = editor.listHits((hit) => isWaitingForReading(editor, hit));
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
  if (!pairWithWaitingHit(editor, shotString, shot, earlierShot !== undefined))
    editor.pairHit(typedHit, shot, { isUncertain: typedHit.isPairingUncertain === true });
  else if (earlierShot && editor.getShot(typedHit)) editor.pairHit(typedHit, earlierShot, { isUncertain: true });
};

/** Counts `shot`, whose time is estimated, as one round with a hit. It pairs only with the hit of its typed velocity. */
const matchUntimedShot = (editor: RoundEditor, shot: Shot, typedHit: Hit | undefined): void => {
  // A counted hit shows that a round was not typed, so a velocity typed after it may have filled the wrong hit.
  const countedHits = editor.listHits((hit) => hit.countedShotId && editor.getShot(hit)?.stringId === shot.stringId);
  if (typedHit && countedHits.length === 0)
    return void editor.pairHit(typedHit, shot, {
      isConfirmed: true,
      isUncertain: typedHit.isPairingUncertain === true,
    });
  const hitOnlyShot = listOutageShots(editor, shot)
    .filter(({ isHitOnly }) => isHitOnly)
    .at(-1);
  const wasFoundLater = (hit: Hit): boolean =>
    (hit.previousFrameAt ?? Infinity) <= shot.firedAt && hit.detectedAt >= shot.firedAt;
  const hit = hitOnlyShot
    ? editor.getHit(hitOnlyShot)
    : editor.listHits((other) => editor.getShot(other)?.isHitOnly).find(wasFoundLater);
  if (hit) editor.pairHit(hit, shot);
};

/**
 * Adds `readings` to `shotString`. Each replaces the hit-only shot of its round. With `isDelayed`, for recovered and
 * unassigned readings, it also replaces a shot that was typed for that round, and keeps its exclusion and hit.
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
    const releasedHit =
      typedHit && editor.addHitOnlyShot(typedHit, shotString.id, { isUncertain: typedHit.isPairingUncertain === true });
    if (typedShot) editor.deleteShot(typedShot);
    if (typedShot?.isExcluded) editor.saveShot({ ...shot, isExcluded: true }, shot.id);

    if (shot.isTimeEstimated) matchUntimedShot(editor, shot, typedShot?.velocityFps ? releasedHit : undefined);
    else if (releasedHit) reassignTypedHit(editor, shotString, shot, releasedHit);
    else pairWithWaitingHit(editor, shotString, shot, true);
  }
};
