import { correctPairing, getLiveTarget } from ".";
import { addHole, applyLasso, loadDraft, saveDraft, updateGroup } from "../targets";
import { createWatchedFixture } from "./test-support/recorder-fixture";

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 4, 1, 12) }));
afterEach(() => jest.clearAllTimers());

/** A watched sheet with hits 4 in and 3 in left of the aim point. */
const createSheetFixture = async () => {
  const fixture = await createWatchedFixture();
  const { store, write, fireShot, getPhoto } = fixture;
  await fireShot(2700, 0.1);
  await fireShot(2710, 0.2);
  return {
    ...fixture,
    getTarget: (shotString) => getLiveTarget(store, shotString, getPhoto().id),
    saveAnalysis: (editDraft) => {
      const base = loadDraft(store, getPhoto(), {});
      write((transaction) => saveDraft(transaction, store, getPhoto(), base, editDraft(base)));
    },
  };
};

test("a hole added in Target analysis is listed with its group's hits and can be paired", async () => {
  const { store, write, fireShot, getPhoto, getTarget, saveAnalysis, listRounds, shotString } =
    await createSheetFixture();
  await fireShot(2720);
  saveAnalysis((draft) => addHole(getPhoto(), draft, { x: 0.4, y: 0.5 }));
  const { hits, group } = getTarget(shotString);
  expect([hits.length, group.holeCount]).toEqual([3, 3]);

  const [hit, shot] = [hits.find(({ shotId }) => !shotId), store.listChildRows("shots", shotString.id)[2]];
  write((transaction) => correctPairing(transaction, store, shotString, hit, shot));
  expect(listRounds(shotString).flat()).toEqual([2700, 0.1, 2710, 0.2, 2720, 0.4]);
});

test("the aim point outlasts the deletion of every hole in Target analysis", async () => {
  const { fireShot, getTarget, saveAnalysis, shotString } = await createSheetFixture();
  saveAnalysis((draft) => ({ ...draft, holes: [] }));
  await fireShot(2720, 0.6);
  expect(getTarget(shotString).group.offsetXIn).toBeCloseTo(1);
});

test("a group linked to another string stays there when its first string gets a hit", async () => {
  const { fireShot, startString, activateString, getTarget, saveAnalysis, shotString } = await createSheetFixture();
  const secondString = startString();
  saveAnalysis((draft) => updateGroup(draft, draft.groups[0].id, { stringId: secondString.id }));
  activateString(shotString);
  await fireShot(2720, 0.6);
  expect([shotString, secondString].map((owner) => getTarget(owner).group?.holeCount)).toEqual([1, 2]);
});

test("a group split off without an aim point takes no hits and leaves the sheet's aim point in use", async () => {
  const { fireShot, startString, getTarget, saveAnalysis, shotString } = await createSheetFixture();
  const lassoPath = [
    { x: 0.15, y: 0 },
    { x: 0.15, y: 1 },
    { x: 0, y: 0.5 },
  ];
  saveAnalysis((draft) => applyLasso(draft, lassoPath).draft);
  await fireShot(2720, 0.4);
  const secondString = startString();
  await fireShot(2730, 0.7);
  expect([shotString, secondString].map((owner) => getTarget(owner).group.offsetXIn)).toEqual(
    [-2, 2].map((offsetIn) => expect.closeTo(offsetIn)),
  );
});
