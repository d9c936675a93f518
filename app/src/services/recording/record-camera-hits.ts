import { pairHitsWithShots, PAIRING_WINDOW_MS } from "@cloverleaf/core/chronograph/pairing";
import { computeDistancePx } from "@cloverleaf/core/groups";
import { matchNearestFirst } from "@cloverleaf/core/math";
import type { ImagePoint, Row } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { getOrInsert } from "../store/maps";
import { getFlightTimeMs } from "./flight-time";
import { getHoleDelayMs, isAfterOutage, listSheetShots, MAX_CERTAIN_DELAY_MS, selectHiddenShots } from "./late-holes";
import { createRoundEditor, type RoundEditor } from "./round-editor";
import { getImagePoint, predictImpactPoint } from "./sheet-groups";
import type { Hit, Shot, ShotString } from "./trip-rounds";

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
const mergeManualHits = (
  editor: RoundEditor,
  frame: FrameHoles,
  waitingShotCount: number,
  hiddenShots: readonly Shot[],
): ImagePoint[] => {
  const { photo, points, previousFrameAt } = frame;
  const manualHits = editor.listHits((hit) => hit.photoId === photo.id && hit.source === "manual");
  const wasMarkedUnseen = (hit: Hit): boolean => hit.detectedAt >= previousFrameAt;
  // Without a chronograph, nothing tells the late hole of a marked hit from the next shot's.
  const hiddenHits = new Set(hiddenShots.filter(({ source }) => source === "chrono").map(editor.getHit));
  const matches = matchNearestFirst(points, manualHits, (point, hit) => {
    const distancePx = computeDistancePx(photo, point, getImagePoint(hit));
    return wasMarkedUnseen(hit) || hiddenHits.has(hit) || distancePx <= frame.holeDiameterPx / 2 ? distancePx : null;
  });
  const newPoints = new Set(points);
  for (const { left: point, right: hit, distance } of matches) {
    const isCertain = wasMarkedUnseen(hit) && distance <= frame.holeDiameterPx;
    if (!isCertain && newPoints.size <= waitingShotCount) continue;
    const isPairingUncertain =
      !isCertain && (points.length > 1 || (!wasMarkedUnseen(hit) && distance > frame.holeDiameterPx));
    editor.saveHit({ ...hit, ...point, source: "camera", previousFrameAt, isPairingUncertain });
    newPoints.delete(point);
  }
  return [...newPoints];
};

/** Returns a reading that took an earlier hole before `hit`, its own, appeared. */
const findMispairedReading = (
  editor: RoundEditor,
  hit: Hit,
  recentShots: readonly Shot[],
  flightTimeMs: number,
): Shot | undefined =>
  recentShots.find((shot) => {
    const earlierHit = editor.getHit(shot);
    if (shot.source !== "chrono" || shot.isTimeEstimated) return false;
    if (!earlierHit || earlierHit.detectedAt >= shot.firedAt) return false;
    return pairHitsWithShots([earlierHit, hit], [shot], flightTimeMs)[0]?.hit === hit;
  });

/** Pairs `hits` with `shots` by the nearest group, and returns the hits that are left over. */
const pairByPosition = (
  editor: RoundEditor,
  photo: Row<"targetPhotos">,
  hits: readonly Hit[],
  shots: readonly Shot[],
  isUncertain: (hit: Hit, shot: Shot) => boolean,
): Hit[] => {
  const expectedPoints = new Map<string | null, ImagePoint>();
  const predictPoint = (stringId: string | null): ImagePoint => predictImpactPoint(editor.logbook, photo.id, stringId);
  const matches = matchNearestFirst(hits, shots, (hit, { stringId }) =>
    computeDistancePx(photo, getImagePoint(hit), getOrInsert(expectedPoints, stringId, predictPoint)),
  );
  for (const { left: hit, right: shot } of matches) editor.pairHit(hit, shot, { isUncertain: isUncertain(hit, shot) });
  return hits.filter((hit) => !matches.some(({ left }) => left === hit));
};

/**
 * Records the holes of `frame`. A hole joins a reading that is close in time, or else an earlier shot whose hole may
 * have been hidden. Otherwise it is a round of `activeString`, or only a hole on the photo when that is undefined.
 */
export const recordCameraHits = (
  transaction: Transaction,
  logbook: LogbookReader,
  frame: FrameHoles,
  activeString: ShotString | undefined,
): void => {
  const { photo, detectedAt, previousFrameAt } = frame;
  const editor = createRoundEditor(transaction, logbook, photo.tripId);
  const lacksHit = (shot: Shot): boolean => !editor.getHit(shot);
  const flightTimeMs = activeString ? getFlightTimeMs(logbook, activeString) : 0;
  const hadOutage = isAfterOutage(frame);
  const earliestFiredAt = (hadOutage ? previousFrameAt : detectedAt) - PAIRING_WINDOW_MS - flightTimeMs;
  const recentShots = editor
    .listShots(({ firedAt }) => firedAt >= earliestFiredAt && firedAt <= detectedAt + PAIRING_WINDOW_MS)
    .reverse();
  const waitingShots = recentShots.filter((shot) => lacksHit(shot) && (hadOutage || !shot.isTimeEstimated));
  const sheetShots = listSheetShots(editor, photo, detectedAt, activeString);
  const hiddenShots = selectHiddenShots(editor, sheetShots, detectedAt, frame.points.length).reverse();

  const waitingShotCount = new Set([...waitingShots, ...hiddenShots.filter(lacksHit)]).size;
  const points = mergeManualHits(editor, frame, waitingShotCount, hiddenShots);
  const hits = mergeTornHoles({ ...frame, points }, waitingShotCount).map((point) =>
    editor.saveHit({ ...point, photoId: photo.id, source: "camera", detectedAt, previousFrameAt }),
  );

  const timelyShots = hadOutage
    ? waitingShots
    : pairHitsWithShots(hits, waitingShots, flightTimeMs).map(({ shot }) => shot);
  const isOrderUnknown = hits.length > 1 || (hadOutage && waitingShots.length > 1);
  const unpairedHits = pairByPosition(editor, photo, hits, timelyShots, () => isOrderUnknown).map((hit) => {
    const shot = findMispairedReading(editor, hit, recentShots, flightTimeMs);
    const releasedHit = shot && editor.getHit(shot);
    if (shot) editor.pairHit(hit, shot);
    return releasedHit ?? hit;
  });

  const lateShots = hiddenShots.filter(lacksHit);
  const isLatePairUncertain = (hit: Hit, shot: Shot): boolean =>
    hits.length > 1 ||
    lateShots.length > 1 ||
    shot !== sheetShots.at(-1) ||
    getHoleDelayMs(editor, hit, shot) > MAX_CERTAIN_DELAY_MS;
  for (const hit of pairByPosition(editor, photo, unpairedHits, lateShots, isLatePairUncertain)) {
    const stringId = editor.getShot(hit)?.stringId ?? activeString?.id;
    // The hole may still be that of an older reading, in which case one shot counts twice.
    const isUncertain = sheetShots.some(
      (shot) => shot.stringId === stringId && shot.source === "chrono" && lacksHit(shot),
    );
    if (stringId) editor.addHitOnlyShot(hit, stringId, { isUncertain });
  }
};
