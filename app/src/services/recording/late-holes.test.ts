import fc from "fast-check";
import { correctPairing, moveAimPoint } from ".";
import { advanceTime, createRecorderFixture, createWatchedFixture } from "./test-support/recorder-fixture";

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 4, 1, 12) }));
afterEach(() => jest.clearAllTimers());

const listUncertainHits = ({ listHits }) =>
  listHits()
    .flatMap(({ isPairingUncertain, x }) => (isPairingUncertain ? x : []))
    .sort();

// Each step is [velocityFps, x, pauseMs], with null for a missing reading or hole.
test.each([
  [
    "a hole a few frames late joins its reading",
    [
      [2700, null, 3000],
      [null, 0.1],
    ],
    [2700, 0.1],
    [],
  ],
  [
    "a hole that was hidden joins its reading, to be checked",
    [
      [2700, null, 40_000],
      [null, 0.1],
    ],
    [2700, 0.1],
    [0.1],
  ],
  [
    "a hole that shows just after the next shot's joins its reading",
    [[2700], [2710, 0.2], [null, 0.1]],
    [2700, 0.1, 2710, 0.2],
    [0.1],
  ],
  [
    "holes that show together join readings of any age",
    [[2700], [2710, null, 300_000], [null, 0.1, 0], [null, 0.2]],
    [2700, 0.1, 2710, 0.2],
    [0.1, 0.2],
  ],
  ["a hole leaves a missed shot for its own reading", [[2700], [null, 0.2, 1000], [2710]], [2700, null, 2710, 0.2], []],
  [
    "a late hole returns to its reading when the next shot's hole shows",
    [[2700], [null, 0.1, 1500], [2710, 0.2]],
    [2700, 0.1, 2710, 0.2],
    [0.1],
  ],
  [
    "misses of each device are two rounds when the target was in view between them",
    [[2700], [2710, 0.2, 15_000], [null, 0.3]],
    [2700, null, 2710, 0.2, null, 0.3],
    [0.3],
  ],
  [
    "misses of each device are two rounds when over a minute apart",
    [
      [2700, null, 70_000],
      [null, 0.2],
    ],
    [2700, null, null, 0.2],
    [0.2],
  ],
])("%s", async (_title, steps, expectedRounds, expectedUncertainHits) => {
  const fixture = await createWatchedFixture();
  for (const [velocityFps, x, pauseMs] of steps)
    await fixture.fireShot(velocityFps ?? undefined, x ?? undefined, pauseMs);
  expect(fixture.listRounds(fixture.shotString).flat()).toEqual(expectedRounds);
  expect(listUncertainHits(fixture)).toEqual(expectedUncertainHits);
});

test("a reading from before the camera watched the sheet takes no hole", async () => {
  const fixture = await createRecorderFixture();
  const shotString = fixture.startString();
  await fixture.fireShot(2700, 0.1);
  await fixture.startCamera(shotString);
  await fixture.fireShot(undefined, 0.2);
  expect(fixture.listRounds(shotString).flat()).toEqual([2700, null, null, 0.2]);
  expect(listUncertainHits(fixture)).toEqual([]);
});

test("in a round robin, a late hole that shows with the next one goes to the string of its group", async () => {
  const { store, write, fireShot, startString, getPhoto, listRounds, shotString } = await createWatchedFixture("blipr");
  await fireShot(2700);
  const secondString = startString();
  write((transaction) => moveAimPoint(transaction, store, getPhoto(), secondString.id, { x: 0.8, y: 0.5 }));
  await fireShot(undefined, 0.45, 0);
  await fireShot(2750, 0.85);
  expect([shotString, secondString].flatMap(listRounds).flat()).toEqual([2700, 0.45, 2750, 0.85]);
});

test("a hit marked by hand moves onto its late hole", async () => {
  const { fireShot, markHit, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700);
  markHit(shotString, 0.13);
  await advanceTime(6000);
  await fireShot(undefined, 0.1);
  expect(listRounds(shotString)).toEqual([[2700, 0.1]]);
});

test("a typed velocity takes its hit back from a shot that missed the paper", async () => {
  const { fireShot, typeVelocity, listRounds, shotString } = await createWatchedFixture();
  typeVelocity(shotString, 2700);
  await advanceTime(6000);
  await fireShot(undefined, 0.2);
  typeVelocity(shotString, 2710);
  expect(listRounds(shotString).flat()).toEqual([2700, null, 2710, 0.2]);
});

test.each([
  [false, [2700, null, 2710, 0.2]],
  [true, [2700, 0.2, 2710, null]],
])(
  "a recovered reading takes its hit back unless the pairing is confirmed: %s",
  async (isConfirmed, expectedRounds) => {
    const { store, write, bluetooth, fireShot, listRounds, listHits, shotString } = await createWatchedFixture();
    await fireShot(2700);
    bluetooth.dropLink();
    await fireShot(2710, 0.2);
    const [shot] = store.listChildRows("shots", shotString.id);
    if (isConfirmed) write((transaction) => correctPairing(transaction, store, shotString, listHits()[0], shot));
    bluetooth.restoreLink();
    await advanceTime(15_000);
    expect(listRounds(shotString).flat()).toEqual(expectedRounds);
  },
);

test("a recovered reading joins a hole that was found late", async () => {
  const { bluetooth, fireShot, listRounds, shotString } = await createWatchedFixture();
  bluetooth.dropLink();
  await fireShot(2700);
  await fireShot(undefined, 0.1);
  bluetooth.restoreLink();
  await advanceTime(15_000);
  expect(listRounds(shotString)).toEqual([[2700, 0.1]]);
});

test("every shot is one round, whichever run of shots a passer-by hides and in whatever order the holes show", async () => {
  const stepsArbitrary = fc.array(
    fc.record({ revealDelayMs: fc.nat(3000), pauseMs: fc.integer({ min: 3000, max: 40_000 }) }),
    { minLength: 1, maxLength: 8 },
  );
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.nat(60_000), fc.nat(55_000), async (steps, startMs, durationMs) => {
      jest.clearAllTimers();
      const { range, fireShot, listRounds, shotString } = await createWatchedFixture();
      const hiddenAt = Date.now() + startMs;
      for (const [index, { revealDelayMs, pauseMs }] of steps.entries()) {
        const remainingMs = hiddenAt + durationMs - Date.now();
        const holeDelayMs = Date.now() >= hiddenAt && remainingMs > 0 ? remainingMs + revealDelayMs : 0;
        setTimeout(() => range.holes.push({ x: 0.1 + index / 10, y: 0.5 }), holeDelayMs);
        await fireShot(2700 + 3 * index, undefined, pauseMs);
      }
      await advanceTime(60_000);
      expect(listRounds(shotString)).toEqual(steps.map(() => [expect.any(Number), expect.any(Number)]));
    }),
    { seed: 7, numRuns: 60 },
  );
}, 60_000);
