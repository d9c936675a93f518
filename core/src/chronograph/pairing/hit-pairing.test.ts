import fc from "fast-check";
import { pairHitsWithShots } from ".";

const pairTimes = (hitTimes, shotTimes, timeOfFlightMs) =>
  pairHitsWithShots(
    hitTimes.map((detectedAt) => ({ detectedAt })),
    shotTimes.map((firedAt) => ({ firedAt })),
    timeOfFlightMs,
  ).map(({ hit, shot }) => [hit.detectedAt, shot.firedAt]);

test.each([
  ["the nearer of two hits takes the shot", [1500, 300], [0], 0, [[300, 0]]],
  ["a hit may arrive before its reading", [0], [2000], 0, [[0, 2000]]],
  ["a hit outside the window stays unpaired", [2001], [0], 0, []],
  ["the time of flight widens the window", [4400], [0], 2500, [[4400, 0]]],
  [
    "a shot fired during the flight does not take the earlier hit",
    [2600, 5000],
    [0, 2400],
    2500,
    [
      [2600, 0],
      [5000, 2400],
    ],
  ],
])("%s", (_title, hitTimes, shotTimes, timeOfFlightMs, expected) => {
  expect(pairTimes(hitTimes, shotTimes, timeOfFlightMs)).toEqual(expected);
});

test("pairs are one to one, within the window, maximal and independent of input order", () => {
  const times = fc.uniqueArray(fc.nat(30_000));
  fc.assert(
    fc.property(times, times, fc.nat(4000), (hitTimes, shotTimes, timeOfFlightMs) => {
      const isInWindow = (hit, shot) => hit - shot >= -2000 && hit - shot <= 2000 + timeOfFlightMs;
      const pairs = pairTimes(hitTimes, shotTimes, timeOfFlightMs);
      const unpairedHits = hitTimes.filter((time) => !pairs.some(([hit]) => hit === time));
      const unpairedShots = shotTimes.filter((time) => !pairs.some(([, shot]) => shot === time));
      expect(unpairedHits).toHaveLength(hitTimes.length - pairs.length);
      expect(unpairedShots).toHaveLength(shotTimes.length - pairs.length);
      expect(pairs.every(([hit, shot]) => isInWindow(hit, shot))).toBe(true);
      expect(unpairedHits.some((hit) => unpairedShots.some((shot) => isInWindow(hit, shot)))).toBe(false);
      expect(pairTimes(hitTimes.toReversed(), shotTimes.toReversed(), timeOfFlightMs)).toEqual(pairs);
    }),
    { seed: 3 },
  );
});
