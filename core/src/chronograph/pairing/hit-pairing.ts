import { selectNearestMatches, type Match } from "../../math";

export const PAIRING_WINDOW_MS = 2_000;

/**
 * Pairs `hits` and `shots` one to one, nearest to the expected impact time first, and returns the pairs in firing order.
 * A hit qualifies from `PAIRING_WINDOW_MS` before the shot until `PAIRING_WINDOW_MS + timeOfFlightMs` after it.
 */
export const pairHitsWithShots = <Hit extends { detectedAt: number }, Shot extends { firedAt: number }>(
  hits: readonly Hit[],
  shots: readonly Shot[],
  timeOfFlightMs = 0,
): { hit: Hit; shot: Shot }[] => {
  const sortedHits = [...hits].sort((first, second) => first.detectedAt - second.detectedAt);
  const sortedShots = [...shots].sort((first, second) => first.firedAt - second.firedAt);

  const candidates: Match<Shot, Hit>[] = [];
  let firstHitIndex = 0;
  for (const shot of sortedShots) {
    for (let hitIndex = firstHitIndex; hitIndex < sortedHits.length; hitIndex++) {
      const hit = sortedHits[hitIndex]!;
      const delayMs = hit.detectedAt - shot.firedAt;
      if (delayMs > PAIRING_WINDOW_MS + timeOfFlightMs) break;
      if (delayMs < -PAIRING_WINDOW_MS) firstHitIndex = hitIndex + 1;
      else candidates.push({ left: shot, right: hit, distance: Math.abs(delayMs - timeOfFlightMs) });
    }
  }

  const hitsByShot = new Map(selectNearestMatches(candidates).map(({ left, right }) => [left, right]));
  return sortedShots.flatMap((shot) => {
    const hit = hitsByShot.get(shot);
    return hit ? { hit, shot } : [];
  });
};
