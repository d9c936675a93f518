import fc from "fast-check";
import { assignShots, correctPairing, deleteHit, deleteRound, moveAimPoint } from ".";
import { listStringGroups, loadDraft, saveDraft } from "../targets";
import { advanceTime, createWatchedFixture } from "./test-support/recorder-fixture";

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 4, 1, 12) }));
afterEach(() => jest.clearAllTimers());

test("a reading and a hit are one round in either order, and each alone is a round", async () => {
  const { fireShot, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.1);
  await fireShot(undefined, 0.2, 1500);
  await fireShot(2710);
  await fireShot(undefined, 0.3);
  await fireShot(2730);
  expect(listRounds(shotString).flat()).toEqual([2700, 0.1, 2710, 0.2, null, 0.3, 2730, null]);
});

test("a late hole is marked for checking until it is paired", async () => {
  const { store, write, fireShot, listRounds, listHits, shotString } = await createWatchedFixture();
  const listUncertainHits = () => listHits().filter(({ isPairingUncertain }) => isPairingUncertain);
  await fireShot(2700, 0.1);
  await fireShot(undefined, 0.2);
  await fireShot(2710);
  await fireShot(undefined, 0.3);
  expect(listUncertainHits()).toMatchObject([{ x: 0.3 }]);

  const reading = store.listChildRows("shots", shotString.id)[2];
  write((transaction) => correctPairing(transaction, store, shotString, listUncertainHits()[0], reading));
  expect(listRounds(shotString).flat()).toEqual([2700, 0.1, null, 0.2, 2710, 0.3]);
  expect(listUncertainHits()).toEqual([]);
});

test("overlapping holes in one frame are one hit when there is one reading", async () => {
  const { fireShot, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.1, 0);
  await fireShot(undefined, 0.11);
  expect(listRounds(shotString)).toEqual([[2700, expect.closeTo(0.105, 5)]]);
});

test("a reading gives up an earlier hole for a nearer one", async () => {
  const { fireShot, listRounds, shotString } = await createWatchedFixture();
  await fireShot(undefined, 0.1, 1500);
  await fireShot(2700, 0.2);
  expect(listRounds(shotString).flat()).toEqual([null, 0.1, 2700, 0.2]);
});

test.each([
  [100, 2],
  [1500, 1],
])("at %d yd, a hole 3 s after the reading gives %d round(s)", async (distanceYd, expectedCount) => {
  const { fireShot, listRounds, shotString } = await createWatchedFixture("blipr", distanceYd);
  await fireShot(2700, undefined, 3000);
  await fireShot(undefined, 0.2);
  expect(listRounds(shotString)).toHaveLength(expectedCount);
});

test("round-robin holes that appear at once go to the string with the nearest aim point", async () => {
  const { store, write, range, fireShot, startString, activateString, getPhoto, listRounds, listHits, shotString } =
    await createWatchedFixture();
  await fireShot(2700, 0.45);
  const secondString = startString();
  write((transaction) => moveAimPoint(transaction, store, getPhoto(), secondString.id, { x: 0.8, y: 0.5 }));
  range.isCameraLinkUp = false;
  await fireShot(2750, 0.85);
  activateString(shotString);
  await fireShot(2710, 0.55);
  range.isCameraLinkUp = true;
  await advanceTime(3000);
  await fireShot(2720, 0.5, 100);
  activateString(secondString);
  await advanceTime(3000);
  expect(listRounds(shotString).flat()).toEqual([2700, 0.45, 2710, 0.55, 2720, 0.5]);
  expect(listRounds(secondString)).toEqual([[2750, 0.85]]);
  expect([shotString, secondString].map(({ id }) => listStringGroups(store, id)[0].holeCount)).toEqual([3, 1]);
  expect(
    listHits()
      .flatMap((hit) => (hit.isPairingUncertain ? hit.x : []))
      .sort(),
  ).toEqual([0.55, 0.85]);
});

test.each([
  [1000, 1],
  [6000, 2],
])(
  "a hole from an outage that shows %d ms after the link returns gives %d round(s)",
  async (delayMs, expectedCount) => {
    const { range, fireShot, listRounds, shotString } = await createWatchedFixture();
    range.isCameraLinkUp = false;
    await fireShot(2700);
    range.isCameraLinkUp = true;
    await advanceTime(delayMs);
    await fireShot(undefined, 0.2);
    expect(listRounds(shotString)).toHaveLength(expectedCount);
  },
);

test("a reading without a time counts once and stays unpaired", async () => {
  const { bluetooth, fireShot, listRounds, listHits, shotString } = await createWatchedFixture("blipr");
  bluetooth.dropLink();
  await fireShot(2700, 0.1);
  await fireShot(2710, 0.2);
  bluetooth.restoreLink();
  await advanceTime(15_000);
  expect(listRounds(shotString).flat()).toEqual([2700, null, 2710, null]);
  expect(listHits().map(({ shotId }) => shotId)).toEqual([null, null]);
});

test.each(["athlon-rangecraft", "blipr"])(
  "a reading recovered from %s keeps the exclusion and the hit of the typed shot",
  async (model) => {
    const { store, write, bluetooth, fireShot, typeVelocity, listRounds, shotString } =
      await createWatchedFixture(model);
    bluetooth.dropLink();
    await fireShot(2700, 0.1);
    typeVelocity(shotString, 2701);
    await fireShot(2400, 0.2);
    const typedShot = typeVelocity(shotString, 2401);
    write((transaction) => transaction.updateRow("shots", typedShot, { isExcluded: true }));
    bluetooth.restoreLink();
    await advanceTime(15_000);
    expect(listRounds(shotString).flat()).toEqual([2700, 0.1, 2400, 0.2]);
    expect(store.getShotSummary(shotString.id).avgFps).toBeCloseTo(2700, 0);
  },
);

test("a reading without a time drops the hit of its typed shot when an earlier round was not typed", async () => {
  const { bluetooth, fireShot, typeVelocity, listRounds, shotString } = await createWatchedFixture("blipr");
  bluetooth.dropLink();
  await fireShot(2700, 0.1);
  await fireShot(2720, 0.2);
  typeVelocity(shotString, 2720);
  bluetooth.restoreLink();
  await advanceTime(15_000);
  expect(listRounds(shotString).flat()).toEqual([2700, null, 2720, null]);
});

test("recovered readings take their own hits back from velocities typed one round early", async () => {
  const { bluetooth, fireShot, typeVelocity, listRounds, shotString } = await createWatchedFixture();
  bluetooth.dropLink();
  for (const [index, x] of [0.1, 0.2, 0.3].entries()) {
    await fireShot(2700 + 10 * index, x);
    if (index > 0) typeVelocity(shotString, 2700 + 10 * index);
  }
  bluetooth.restoreLink();
  await advanceTime(15_000);
  expect(listRounds(shotString).flat()).toEqual([2700, 0.1, 2710, 0.2, 2720, 0.3]);
});

test("an uncertain pairing stays marked when a recovered reading replaces its typed shot", async () => {
  const { bluetooth, range, fireShot, typeVelocity, listHits, shotString } = await createWatchedFixture();
  range.isCameraLinkUp = false;
  await fireShot(2700, 0.1);
  bluetooth.dropLink();
  await fireShot(2710, 0.2);
  typeVelocity(shotString, 2710);
  range.isCameraLinkUp = true;
  await advanceTime(3000);
  bluetooth.restoreLink();
  await advanceTime(15_000);
  expect(listHits().map(({ isPairingUncertain }) => isPairingUncertain)).toEqual([true, true]);
});

test("an assigned reading without a time counts once with a hole found after later readings", async () => {
  const { store, write, bluetooth, range, fireShot, startString, listRounds } = await createWatchedFixture("blipr");
  range.isCameraLinkUp = false;
  bluetooth.dropLink();
  await advanceTime(3000);
  const shotString = startString();
  await fireShot(2700, 0.1);
  bluetooth.restoreLink();
  await advanceTime(15_000);
  await fireShot(2710, 0.2);
  range.isCameraLinkUp = true;
  await advanceTime(3000);
  write((transaction) => assignShots(transaction, store, store.listChildRows("shots", null), shotString.id));
  expect(listRounds(shotString).flat()).toEqual([2700, null, 2710, 0.2]);
});

test("pairings are merged, swapped and split, and deletions keep the count right", async () => {
  const { store, write, trip, fireShot, listRounds, listHits, shotString } = await createWatchedFixture();
  const getHit = (x) => listHits().find((hit) => hit.x === x);
  const getShot = (index) => store.listChildRows("shots", shotString.id)[index];
  const pairHit = (x, shot) => write((transaction) => correctPairing(transaction, store, shotString, getHit(x), shot));
  await fireShot(2700, 0.1);
  await fireShot(2710);
  await fireShot(undefined, 0.2);

  pairHit(0.1, getShot(2));
  expect(listRounds(shotString).flat()).toEqual([2700, 0.2, 2710, null, null, 0.1]);
  pairHit(0.1, getShot(1));
  pairHit(0.1, getShot(1));
  expect(listRounds(shotString).flat()).toEqual([2700, 0.2, 2710, 0.1]);
  pairHit(0.2, null);
  expect(listRounds(shotString).flat()).toEqual([2700, null, 2710, 0.1, null, 0.2]);
  write((transaction) => deleteHit(transaction, store, trip.id, getHit(0.2)));
  write((transaction) => deleteRound(transaction, store, getShot(1)));
  expect([listRounds(shotString), listHits()]).toEqual([[[2700, null]], []]);
});

test("deleting camera hits in Target analysis keeps the velocities and deletes the hit-only rounds", async () => {
  const { store, write, fireShot, getPhoto, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.1);
  await fireShot(2710, 0.2);
  await fireShot(undefined, 0.3);
  const base = loadDraft(store, getPhoto(), {});
  const draft = { ...base, holes: base.holes.filter(({ x }) => x === 0.1) };
  write((transaction) => saveDraft(transaction, store, getPhoto(), base, draft));
  expect(listRounds(shotString).flat()).toEqual([2700, 0.1, 2710, null]);
});

test("every physical shot is one round and one hit, whatever was dropped, typed or marked", async () => {
  const stepArbitrary = fc.record({
    isBluetoothUp: fc.boolean(),
    isCameraUp: fc.boolean(),
    isTyped: fc.boolean(),
    isMarked: fc.boolean(),
  });
  const modelArbitrary = fc.constantFrom("athlon-rangecraft", "blipr", "fx-true-ballistic", "fx-pocket-pro");
  await fc.assert(
    fc.asyncProperty(modelArbitrary, fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }), async (model, steps) => {
      jest.clearAllTimers();
      jest.setSystemTime(new Date(2026, 4, 1, 12));
      const { bluetooth, range, fireShot, typeVelocity, markHit, listRounds, listHits, shotString } =
        await createWatchedFixture(model);
      const setLinks = async ({ isBluetoothUp, isCameraUp }) => {
        bluetooth[isBluetoothUp ? "restoreLink" : "dropLink"]();
        range.isCameraLinkUp = isCameraUp;
        await advanceTime(13_000);
      };
      for (const [index, step] of steps.entries()) {
        const [velocityFps, x] = [2700 + 3 * index, 0.1 + index / 10];
        await setLinks(step);
        await fireShot(velocityFps, x);
        if (step.isTyped && !step.isBluetoothUp) typeVelocity(shotString, velocityFps);
        if (step.isMarked && !step.isCameraUp) markHit(shotString, x + 0.03);
      }
      await setLinks({ isBluetoothUp: true, isCameraUp: true });
      expect([listRounds(shotString).length, listHits().length]).toEqual([steps.length, steps.length]);
    }),
    { seed: 5, numRuns: 120 },
  );
}, 60_000);
