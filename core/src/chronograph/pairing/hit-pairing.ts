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

  const candidates: { hit: Hit; shot: Shot; errorMs: number }[] = [];
  let firstHitIndex = 0;
  for (const shot of sortedShots) {
    for (let hitIndex = firstHitIndex; hitIndex < sortedHits.length; hitIndex++) {
      const hit = sortedHits[hitIndex]!;
      const delayMs = hit.detectedAt - shot.firedAt;
      if (delayMs > PAIRING_WINDOW_MS + timeOfFlightMs) break;
      if (delayMs < -PAIRING_WINDOW_MS) firstHitIndex = hitIndex + 1;
      else candidates.push({ hit, shot, errorMs: Math.abs(delayMs - timeOfFlightMs) });
    }
  }

  const hitsByShot = new Map<Shot, Hit>();
  const pairedHits = new Set<Hit>();
  for (const { hit, shot } of candidates.sort((first, second) => first.errorMs - second.errorMs)) {
    if (hitsByShot.has(shot) || pairedHits.has(hit)) continue;
    hitsByShot.set(shot, hit);
    pairedHits.add(hit);
  }
  return sortedShots.flatMap((shot) => {
    const hit = hitsByShot.get(shot);
    return hit ? { hit, shot } : [];
  });
};
