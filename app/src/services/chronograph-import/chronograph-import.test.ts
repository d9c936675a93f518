import { parseChronographText } from "@cloverleaf/core/chronograph/files";
import { getCalendarDate } from "@cloverleaf/core/units";
import { writeRecipeAmmo } from "../reloading";
import { createTestStore } from "../store/test-support";
import { listVelocities } from "../store/test-support/sample-rows";
import { listTripStrings } from "../trips";
import { assignSteps, listFreeSteps, listImportCandidates, selectCandidates, writeImportedStrings } from ".";

const TABLE = `String,Date,Time,Shot,Velocity (fps)
B,2026-05-01,10:30:00,1,2750
A,2026-05-01,10:00:00,1,2700
A,2026-05-01,10:00:40,2,0
Old,2026-04-01,09:00:00,1,2600`;
const LIST = "41,5 gr: 2750 2751 2752\n41,0 gr: 2700 2701 2702";

const createSource = (text, fileName = null) => ({
  id: String(fileName),
  fileName,
  unit: "fps",
  content: parseChronographText(text),
});
const addTrip = (store, date = "2026-05-01") =>
  store.commit("Add", ({ insertRow }) => insertRow("trips", { date })).result;

const importSources = async (store, trip, sources, { setup = {}, steps = [] } = {}) => {
  const candidates = selectCandidates(listImportCandidates(store, trip.id, sources), trip.date);
  const stringImport = { trip, candidates, setup, stepAssignment: assignSteps(candidates, steps, steps) };
  await store.commitInSlices("Import", (transaction) => writeImportedStrings(transaction, store, stringImport));
  return candidates.map(({ id }) => store.getRow("shotStrings", id));
};

const addLadder = (store) =>
  store.commit("Add", (transaction) => {
    const primer = transaction.insertRow("components", { kind: "primer", name: "Primer", unit: "count" });
    const recipe = transaction.insertRow("recipes", { name: "Load", chargeGr: 40, primerId: primer.id });
    writeRecipeAmmo(transaction, store, recipe);
    const { id: ladderTestId } = transaction.insertRow("ladderTests", { name: "Ladder", recipeId: recipe.id });
    for (const chargeGr of [41, 41.5]) transaction.insertRow("ladderSteps", { ladderTestId, chargeGr });
    return { ladderTestId, primerId: primer.id };
  }).result;

test("imports the strings of the trip's date once, with their own times, failed readings and recipe", async () => {
  const store = createTestStore();
  const { primerId } = addLadder(store);
  const trip = addTrip(store);
  const sources = [createSource(TABLE, "a.csv"), createSource(TABLE, "copy.csv")];
  const [first] = await importSources(store, trip, sources, { setup: { ammoId: store.listRows("ammo")[0].id } });
  expect(listTripStrings(store, trip.id).map(({ name }) => name)).toEqual(
    ["A", "B"].map((name) => expect.stringContaining(name)),
  );
  const startedAt = new Date(2026, 4, 1, 10).getTime();
  expect(first).toMatchObject({ state: "ended", startedAt, endedAt: startedAt + 40_000, chargeGr: 40, primerId });
  expect(listVelocities(store, first.id)).toEqual([2700, null]);
  expect(await importSources(store, addTrip(store), sources)).toEqual([]);
});

test("strings from a clock that is ahead end before the import, in firing order", async () => {
  const store = createTestStore();
  const text = "String,Date,Time,Velocity (fps)\nA,2099-05-01,10:00:00,2700\nB,2099-05-01,10:30:00,2750";
  const [first, second] = await importSources(store, addTrip(store), [createSource(text, "a.csv")]);
  expect(first.startedAt).toBe(new Date(2099, 4, 1, 10).getTime());
  expect(first.endedAt).toBeLessThan(second.endedAt);
  expect(second.endedAt).toBeLessThan(Date.now());
});

test("a session exported again with another shot is selected only by the user's choice", async () => {
  const store = createTestStore();
  const trip = addTrip(store);
  const text = "Shot ID;V0;Date;Time\n1;2850;2026-05-01;09:15:07\n2;2844;2026-05-01;09:15:30";
  const sources = [createSource(text, "a.csv"), createSource(`${text}\n3;2861;2026-05-01;09:16:02`, "b.csv")];
  expect(await importSources(store, trip, sources)).toHaveLength(1);
  const candidates = listImportCandidates(store, trip.id, sources.slice(1));
  expect(selectCandidates(candidates, trip.date)).toEqual([]);
  expect(selectCandidates(candidates, trip.date, { [candidates[0].key]: true })).toEqual(candidates);
});

test("an assumed date does not deselect the strings of other days", async () => {
  const store = createTestStore();
  const sources = [createSource(TABLE, "a.csv"), createSource("Time,Velocity\n11:00:00,2800", "b.csv")];
  expect(await importSources(store, addTrip(store, "2026-06-01"), sources)).toHaveLength(4);
});

test("a string without times ends on the date that the import gives its trip", async () => {
  const store = createTestStore();
  const [{ endedAt }] = await importSources(store, { ...addTrip(store), date: "2026-04-01" }, [createSource(LIST)]);
  expect(getCalendarDate(endedAt)).toBe("2026-04-01");
});

test("a pasted list is a duplicate only within its trip, and a list file in any trip", async () => {
  const store = createTestStore();
  const [first, second, third] = [addTrip(store), addTrip(store), addTrip(store)];
  const [pasted, file] = [[createSource(LIST)], [createSource(LIST, "list.txt")]];
  const counts = [];
  for (const [trip, sources] of [
    [first, pasted],
    [first, pasted],
    [first, file],
    [second, file],
    [second, pasted],
    [third, file],
    [third, pasted],
  ])
    counts.push((await importSources(store, trip, sources)).length);
  expect(counts).toEqual([2, 0, 0, 2, 0, 0, 2]);
  expect(listTripStrings(store, first.id).map(({ name }) => name)).toEqual(["41,5 gr", "41,0 gr"]);
});

test("links strings to charges, and a deleted import returns without its edits or links", async () => {
  const store = createTestStore();
  const { ladderTestId, primerId } = addLadder(store);
  const [trip, otherTrip] = [addTrip(store), addTrip(store)];
  const sources = [createSource(LIST, "list.txt")];
  const shotStrings = await importSources(store, trip, sources, { steps: listFreeSteps(store, ladderTestId) });
  expect(shotStrings).toMatchObject([{ chargeGr: 41.5, primerId }, { chargeGr: 41 }]);
  expect(listFreeSteps(store, ladderTestId)).toEqual([]);

  store.commit("Edit and delete", ({ updateRow, deleteRow }) => {
    updateRow("shotStrings", shotStrings[0], { unmeasuredRoundCount: 9 });
    updateRow("shots", store.listChildRows("shots", shotStrings[0].id)[0], { isExcluded: true });
    deleteRow("trips", trip);
  });
  const [shotString] = await importSources(store, otherTrip, sources);
  expect(shotString).toMatchObject({
    tripId: otherTrip.id,
    unmeasuredRoundCount: null,
    chargeGr: null,
    primerId: null,
  });
  expect(store.getShotSummary(shotString.id)).toMatchObject({ shotCount: 3, velocityCount: 3 });
  expect(listFreeSteps(store, ladderTestId)).toHaveLength(2);
});

test.each([
  [
    ["Series 1", "Series 2", "Series 3"],
    ["light", "heavy", null],
  ],
  [
    ["Series 40", "Series 41"],
    ["light", "heavy"],
  ],
  [
    ["Foulers", "H4350 41.5gr", "41,0"],
    [null, "heavy", "light"],
  ],
  [
    ["2,689 g", "N140 2.657g"],
    ["heavy", "light"],
  ],
  [
    ["Dasher 10:40", "Dasher 10:41"],
    ["light", "heavy"],
  ],
  [
    ["From 41", "From 41"],
    ["light", "heavy"],
  ],
])("proposes charges for %j", (names, expectedStepIds) => {
  const steps = [
    { id: "light", chargeGr: 41 },
    { id: "heavy", chargeGr: 41.5 },
  ];
  expect(
    Object.values(
      assignSteps(
        names.map((name, index) => ({ key: `s${index}`, name })),
        steps,
        steps,
      ),
    ),
  ).toEqual(expectedStepIds);
});

test("a string that names a charge which has a string is offered no other charge", () => {
  const steps = [
    { id: "fired", chargeGr: 41 },
    { id: "free", chargeGr: 41.5 },
  ];
  expect(assignSteps([{ key: "repeat", name: "41.0 gr" }], steps, steps.slice(1))).toEqual({ repeat: null });
});
