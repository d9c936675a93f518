import { pairHitsWithShots, PAIRING_WINDOW_MS } from "@cloverleaf/core/chronograph/pairing";
import { computeDistancePx } from "@cloverleaf/core/groups";
import { matchNearestFirst } from "@cloverleaf/core/math";
import type { ImagePoint, Row } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { getOrInsert } from "../store/maps";
import { getFlightTimeMs } from "./flight-time";
import { createRoundEditor, type RoundEditor } from "./round-editor";
import { getImagePoint, predictImpactPoint } from "./sheet-groups";
import type { Hit, Shot, ShotString } from "./trip-rounds";

/** With frames further apart than this, a frame's arrival time no longer dates its holes. */
export const MAX_FRAME_INTERVAL_MS = 1_500;

/** The new holes of one frame, as positions on `photo`. */
export type FrameHoles = {
  photo: Row<"targetPhotos">;
  holeDiameterPx: number;
  points: readonly ImagePoint[];
  detectedAt: number;
  previousFrameAt: number;
};

/** The detector can take a torn hole for two. Overlapping holes are one when there are too few readings for both. */
const mergeTornHoles = ({ photo, points, holeDiameterPx }: FrameHoles, waitingShotCount: number): ImagePoint[] => {
  let surplusCount = waitingShotCount > 0 ? points.length - waitingShotCount : 0;
  const mergedPoints: ImagePoint[] = [];
  for (const point of points) {
    const index = mergedPoints.findIndex((other) => computeDistancePx(photo, point, other) < holeDiameterPx);
    const overlap = mergedPoints[index];
    if (overlap && surplusCount-- > 0)
      mergedPoints[index] = { x: (overlap.x + point.x) / 2, y: (overlap.y + point.y) / 2 };
    else mergedPoints.push(point);
  }
  return mergedPoints;
};

/** Moves each hand-marked hit onto the hole that it stood for, and returns the other holes. */
const mergeManualHits = (editor: RoundEditor, frame: FrameHoles, waitingShotCount: number): ImagePoint[] => {
  const { photo, points, previousFrameAt } = frame;
  const manualHits = editor.listHits((hit) => hit.photoId === photo.id && hit.source === "manual");
  const wasMarkedUnseen = (hit: Hit): boolean => hit.detectedAt >= previousFrameAt;
  const matches = matchNearestFirst(points, manualHits, (point, hit) => {
    const distancePx = computeDistancePx(photo, point, getImagePoint(hit));
    return wasMarkedUnseen(hit) || distancePx <= frame.holeDiameterPx / 2 ? distancePx : null;
  });
  const newPoints = new Set(points);
  for (const { left: point, right: hit, distance } of matches) {
    const isCertain = wasMarkedUnseen(hit) && distance <= frame.holeDiameterPx;
    if (!isCertain && newPoints.size <= waitingShotCount) continue;
    const isPairingUncertain = !isCertain && points.length > 1;
    editor.saveHit({ ...hit, ...point, source: "camera", previousFrameAt, isPairingUncertain });
    newPoints.delete(point);
  }
  return [...newPoints];
};

/** Gives `hit` a reading that took an earlier hole before its own appeared. Returns false when there is none. */
const reclaimReading = (editor: RoundEditor, hit: Hit, recentShots: readonly Shot[], flightTimeMs: number): boolean =>
  recentShots.some((shot) => {
    const earlierHit = editor.getHit(shot);
    if (shot.source !== "chrono" || shot.isTimeEstimated || !shot.stringId) return false;
    if (!earlierHit || earlierHit.detectedAt >= shot.firedAt) return false;
    if (pairHitsWithShots([earlierHit, hit], [shot], flightTimeMs)[0]?.hit !== hit) return false;
    editor.addHitOnlyShot(earlierHit, shot.stringId);
    editor.pairHit(hit, shot);
    return true;
  });

/** True when a hole without a reading may be the last reading's, found late, so that one shot would count twice. */
const isLastReadingUnpaired = (editor: RoundEditor, { id }: ShotString): boolean => {
  const reading = editor.listShots(({ stringId, source }) => stringId === id && source === "chrono").at(-1);
  return reading !== undefined && !editor.getHit(reading);
};

/**
 * Records the holes of `frame`. A hole joins the string of its reading. Without one it is a round of `activeString`,
 * or only a hole on the photo when that is undefined.
 */
export const recordCameraHits = (
  transaction: Transaction,
  logbook: LogbookReader,
  frame: FrameHoles,
  activeString: ShotString | undefined,
): void => {
  const { photo, detectedAt, previousFrameAt } = frame;
  const editor = createRoundEditor(transaction, logbook, photo.tripId);
  const flightTimeMs = activeString ? getFlightTimeMs(logbook, activeString) : 0;
  const isAfterOutage = detectedAt - previousFrameAt > MAX_FRAME_INTERVAL_MS;
  const earliestFiredAt = (isAfterOutage ? previousFrameAt : detectedAt) - PAIRING_WINDOW_MS - flightTimeMs;
  const recentShots = editor
    .listShots(({ firedAt }) => firedAt >= earliestFiredAt && firedAt <= detectedAt + PAIRING_WINDOW_MS)
    .reverse();
  const waitingShots = recentShots.filter((shot) => !editor.getHit(shot) && (isAfterOutage || !shot.isTimeEstimated));

  const points = mergeManualHits(editor, frame, waitingShots.length);
  const hits = mergeTornHoles({ ...frame, points }, waitingShots.length).map((point) =>
    editor.saveHit({ ...point, photoId: photo.id, source: "camera", detectedAt, previousFrameAt }),
  );
  const expectedPoints = new Map<string | null, ImagePoint>();
  const measureDeviationPx = (hit: Hit, { stringId }: Shot): number => {
    const expectedPoint = getOrInsert(expectedPoints, stringId, () => predictImpactPoint(logbook, photo.id, stringId));
    return computeDistancePx(photo, getImagePoint(hit), expectedPoint);
  };
  const shotsByHit = new Map(
    isAfterOutage
      ? matchNearestFirst(hits, waitingShots, measureDeviationPx).map(({ left, right }) => [left, right])
      : pairHitsWithShots(hits, waitingShots, flightTimeMs).map(({ hit, shot }) => [hit, shot]),
  );
  const isUncertain = hits.length > 1 || (isAfterOutage && waitingShots.length > 1);

  for (const hit of hits) {
    const shot = shotsByHit.get(hit);
    if (shot) editor.pairHit(hit, shot, { isUncertain });
    else if (!reclaimReading(editor, hit, recentShots, flightTimeMs) && activeString)
      editor.addHitOnlyShot(hit, activeString.id, { isUncertain: isLastReadingUnpaired(editor, activeString) });
  }
};
