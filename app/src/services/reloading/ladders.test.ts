import { formatCharges, parseCharges } from "@cloverleaf/core/ladder";
import { createUnitFormatter, getCalendarDate, IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import {
  adoptLadderCharge,
  applyChargeCorrections,
  assignSheetGroup,
  getLadderReport,
  getStepGroup,
  linkLadderString,
  linkSheetGroups,
  listChargeCorrections,
  listLadderPhotoUpdates,
  listLadderSetupUpdates,
  listLadderSteps,
  listLadderStrings,
  listRecipeHistory,
  listRecipeUpdates,
  proposeSheetAssignment,
  startLadderString,
  writeLadderCharges,
} from ".";
import { getMuzzleVelocity, saveLoadProfile } from "../ballistics";
import { getInventory } from "../inventory";
import { createRecipeLogbook } from "../inventory/test-support/stocked-logbook";
import { appendManualShot, listSetupUpdates } from "../trips";

const createLadder = () => {
  const logbook = createRecipeLogbook();
  const { store, write, insertRow, recipe, gun } = logbook;
  const ladderTest = insertRow("ladderTests", { name: "Ladder", recipeId: recipe.id, gunId: gun.id, distanceYd: 100 });
  const setCharges = (chargesGr, units = createUnitFormatter(IMPERIAL_UNITS)) =>
    write((transaction) => writeLadderCharges(transaction, store, ladderTest.id, chargesGr, units));
  const listSteps = () => listLadderSteps(store, ladderTest.id);
  const startStep = (index) => write((transaction) => startLadderString(transaction, store, listSteps()[index]));
  setCharges([41, 41.5, 42]);
  return { ...logbook, ladderTest, setCharges, listSteps, startStep };
};

const addSheet = (insertRow, tripId) => {
  const scale = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, lengthIn: 10 };
  const photoId = insertRow("targetPhotos", {
    tripId,
    fileRef: tripId,
    widthPx: 1_000,
    heightPx: 1_000,
    takenAt: 1,
    scale,
  }).id;
  const groupIds = [0, 1].map((index) => {
    const groupId = insertRow("groups", { photoId, index }).id;
    for (const x of [0.1, 0.2]) insertRow("impacts", { photoId, groupId, x, y: index / 2, source: "manual" });
    return groupId;
  });
  return { photoId, groupIds };
};

test("the first charge opens today's trip, and the next keeps the previous string's setup", () => {
  const { store, write, startStep, ammo, gun, powder } = createLadder();
  const first = startStep(0);
  expect(first).toMatchObject({ ammoId: ammo.id, gunId: gun.id, powderId: powder.id, chargeGr: 41, distanceYd: 100 });
  expect(store.getRow("trips", first.tripId).date).toBe(getCalendarDate(Date.now()));
  write((transaction) => transaction.updateRow("shotStrings", first, { distanceYd: 300 }));
  expect(startStep(1)).toMatchObject({ tripId: first.tripId, chargeGr: 41.5, distanceYd: 300 });
});

test("editing the list in grams keeps the exact charges and their strings", () => {
  const { setCharges, listSteps, startStep } = createLadder();
  const shotString = startStep(1);
  const units = createUnitFormatter(METRIC_UNITS, ",");
  setCharges(parseCharges(formatCharges([41.5, 42, 43], units).join(" "), units).chargesGr, units);
  expect(listSteps()).toMatchObject([
    { chargeGr: 41.5, stringId: shotString.id },
    { chargeGr: 42 },
    { chargeGr: expect.closeTo(43, 1) },
  ]);
});

test("a linked string takes the step's charge from stock, and belongs to one step", () => {
  const { store, write, addEntry, addString, listSteps, ladderTest, ammo, powder } = createLadder();
  addEntry(powder, "count", 1_000, 1);
  const shotString = addString(10, 2, { ammoId: null, powderId: null, chargeGr: null });
  for (const step of listSteps().slice(1))
    write((transaction) => linkLadderString(transaction, store, { step, shotString, ammoId: ammo.id }));
  expect(getInventory(store).get(powder.id).quantity).toBe(580);
  expect(listSteps().map(({ stringId }) => stringId)).toEqual([null, null, shotString.id]);
  write((transaction) => transaction.deleteRow("shotStrings", shotString));
  expect(listLadderStrings(store, ladderTest.id)).toEqual([]);
});

test("a sheet's groups are proposed in order, swapped, linked to the strings and unlinked", () => {
  const { store, write, insertRow, listSteps, startStep, ladderTest } = createLadder();
  const shotString = startStep(0);
  const { photoId, groupIds } = addSheet(insertRow, shotString.tripId);
  const saveAssignment = (assignment) => {
    write((transaction) => linkSheetGroups(transaction, store, { ladderTestId: ladderTest.id, photoId, assignment }));
    return listSteps().map((step) => getStepGroup(store, step)?.id);
  };
  const proposal = proposeSheetAssignment(store, ladderTest.id, photoId);
  expect(saveAssignment(proposal)).toEqual([...groupIds, undefined]);
  expect(saveAssignment(assignSheetGroup(proposal, listSteps()[0].id, groupIds[1]))).toEqual([
    groupIds[1],
    groupIds[0],
    undefined,
  ]);
  expect(groupIds.map((id) => store.getRow("groups", id).stringId)).toEqual([null, shotString.id]);
  expect(saveAssignment({})).toEqual([undefined, undefined, undefined]);
});

test("a recipe's history has a group with no string only while its trip used no other ammo", () => {
  const { store, insertRow, addString, recipe, trip } = createLadder();
  addString(5, 2);
  addSheet(insertRow, trip.id);
  const listKinds = () => listRecipeHistory(store, recipe.id).map(({ kind }) => kind);
  expect(listKinds()).toEqual(["photo", "string"]);
  addString(5, 3, { ammoId: insertRow("ammo", { name: "Factory", type: "rifle" }).id });
  expect(listKinds()).toEqual(["string"]);
});

test("the report names the powder that was fired after the recipe changes", () => {
  const { store, write, startStep, ladderTest, recipe, powder } = createLadder();
  startStep(0);
  write((transaction) => transaction.updateRow("recipes", recipe, { powderId: null }));
  expect(getLadderReport(store, ladderTest).load.components.powder).toEqual(powder);
});

test("an adopted charge replaces the velocities of the previous one in every gun, until it is undone", () => {
  const { store, write, insertRow, startStep, listSteps, recipe, ammo, gun } = createLadder();
  const guns = [gun, insertRow("guns", { name: "Carbine", type: "rifle" })];
  const loads = guns.map(({ id }) => ({ gunId: id, ammoId: ammo.id }));
  const listVelocities = () => loads.map((loadIds) => getMuzzleVelocity(store, loadIds));
  write((transaction) =>
    loads.forEach((loadIds) => saveLoadProfile(transaction, store, loadIds, { trueVelocityFps: 2600 })),
  );
  const shotString = startStep(1);
  for (const velocityFps of [2700, 2720])
    write((transaction) => appendManualShot(transaction, store, shotString.id, velocityFps));

  const adoption = store.commit("Test", (transaction) => adoptLadderCharge(transaction, store, recipe, listSteps()[1]));
  expect(store.getRow("recipes", recipe.id).chargeGr).toBe(41.5);
  expect(listVelocities()).toMatchObject([{ velocityFps: 2710, source: "measured" }, { velocityFps: 2710 }]);
  adoption.undo();
  expect(store.getRow("recipes", recipe.id).chargeGr).toBe(40);
  expect(listVelocities()).toMatchObject([{ velocityFps: 2600 }, { velocityFps: 2600 }]);
});

test("changing the ammo of a trip leaves its ladder's strings alone", () => {
  const { store, insertRow, startStep } = createLadder();
  const trip = store.getRow("trips", startStep(0).tripId);
  const ammoId = insertRow("ammo", { name: "Factory", type: "rifle" }).id;
  expect(listSetupUpdates(store, { ...trip, ammoId }, trip)).toEqual([]);
});

test("a corrected recipe or distance reaches the ladder's strings, which keep their charges", () => {
  const { store, insertRow, ladderTest, startStep } = createLadder();
  const shotString = startStep(1);
  const recipeId = insertRow("recipes", { name: "Other", chargeGr: 30 }).id;
  const ammoId = insertRow("ammo", { name: "Other", type: "rifle", recipeId }).id;
  expect(listLadderSetupUpdates(store, { ...ladderTest, recipeId, distanceYd: 300 }, ladderTest)).toMatchObject([
    { shotString, fields: { ammoId, powderId: null, chargeGr: 41.5, distanceYd: 300 } },
  ]);
  expect(listLadderSetupUpdates(store, { ...ladderTest, name: "Renamed", gunId: null }, ladderTest)).toEqual([]);
});

test("a corrected distance leaves a string that had its own", () => {
  const { store, write, ladderTest, startStep } = createLadder();
  const [first, second] = [startStep(0), startStep(1)];
  write((transaction) => transaction.updateRow("shotStrings", second, { distanceYd: 300 }));
  expect(listLadderSetupUpdates(store, { ...ladderTest, distanceYd: 110 }, ladderTest)).toEqual([
    { shotString: first, fields: { distanceYd: 110 } },
  ]);
});

test("a corrected distance reaches a photo unless its group follows a string", () => {
  const { store, write, insertRow, ladderTest, listSteps, startStep } = createLadder();
  const { photoId, groupIds } = addSheet(insertRow, startStep(0).tripId);
  const listUpdates = (stepIndex) => {
    const assignment = { [listSteps()[stepIndex].id]: groupIds[0] };
    write((transaction) => linkSheetGroups(transaction, store, { ladderTestId: ladderTest.id, photoId, assignment }));
    return listLadderPhotoUpdates(store, { ...ladderTest, distanceYd: 300 }, ladderTest);
  };
  expect(listUpdates(0)).toEqual([]);
  expect(listUpdates(1)).toMatchObject([{ photo: { id: photoId }, fields: { distanceYd: 300 } }]);
});

test("the next string takes the gun and distance of a ladder that was edited after the previous one", () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 1, 10) });
  const { write, insertRow, ladderTest, startStep, gun } = createLadder();
  insertRow("suppressors", { name: "Can", gunId: gun.id });
  startStep(0);
  jest.advanceTimersByTime(60_000);
  const setup = { gunId: insertRow("guns", { name: "Carbine", type: "rifle" }).id, distanceYd: 300 };
  write((transaction) => transaction.updateRow("ladderTests", ladderTest, setup));
  expect(startStep(1)).toMatchObject({ ...setup, suppressorId: null });
  jest.useRealTimers();
});

test.each([
  { previousGr: [41, 41.5, 42], editedGr: [41.2, 41.5, 42], expectedGr: [41.2, 41.5, 42] },
  { previousGr: [41, 41.5, 42], editedGr: [41.5, 42, 42.5], expectedGr: [41.5, 42, 42.5] },
  { previousGr: [14.5, 41, 42], editedGr: [41, 41.5, 42], expectedGr: [41.5, 41, 42] },
])("correcting $previousGr to $editedGr gives the strings $expectedGr", ({ previousGr, editedGr, expectedGr }) => {
  const { store, write, ladderTest, setCharges, listSteps, startStep } = createLadder();
  setCharges(previousGr);
  const stringIds = previousGr.map((_, index) => startStep(index).id);
  const previousSteps = listSteps();
  setCharges(editedGr);
  const corrections = listChargeCorrections(store, ladderTest.id, previousSteps);
  write((transaction) => applyChargeCorrections(transaction, store, corrections));
  expect(stringIds.map((id) => store.getRow("shotStrings", id).chargeGr)).toEqual(expectedGr);
  expect(stringIds.map((id) => listSteps().find((step) => step.stringId === id).chargeGr)).toEqual(expectedGr);
});

test("replacing an unfired charge or removing a fired one is no correction", () => {
  const { store, ladderTest, setCharges, listSteps, startStep } = createLadder();
  startStep(0);
  for (const chargesGr of [
    [41, 41.5, 43],
    [41.5, 43],
  ]) {
    const previousSteps = listSteps();
    setCharges(chargesGr);
    expect(listChargeCorrections(store, ladderTest.id, previousSteps)).toEqual([]);
  }
});

test("a group that was linked before the string stays with its charge when the string moves", () => {
  const { store, write, insertRow, addString, listSteps, trip, ammo } = createLadder();
  const [groupId] = addSheet(insertRow, trip.id).groupIds;
  write((transaction) => transaction.updateRow("ladderSteps", listSteps()[0], { groupId }));
  const shotString = addString(3, 2);
  for (const step of listSteps())
    write((transaction) => linkLadderString(transaction, store, { step, shotString, ammoId: ammo.id }));
  expect(listSteps()[0]).toMatchObject({ stringId: null, groupId });
});

test("a charge that is fired again shows the deleted string's group only until it has a new one", () => {
  const { store, write, insertRow, listSteps, startStep, ladderTest } = createLadder();
  const deletedString = startStep(0);
  const { photoId, groupIds } = addSheet(insertRow, deletedString.tripId);
  const assignment = { [listSteps()[0].id]: groupIds[0] };
  write((transaction) => linkSheetGroups(transaction, store, { ladderTestId: ladderTest.id, photoId, assignment }));
  write((transaction) => transaction.deleteRow("shotStrings", deletedString));
  const stringId = startStep(0).id;
  expect(getStepGroup(store, listSteps()[0]).id).toBe(groupIds[0]);
  write((transaction) => transaction.updateRow("groups", store.getRow("groups", groupIds[1]), { stringId }));
  expect(getStepGroup(store, listSteps()[0]).id).toBe(groupIds[1]);
});

test("a corrected recipe reaches the strings that had its values, and a ladder's string keeps its charge", () => {
  const { store, write, insertRow, addString, setCharges, startStep, recipe } = createLadder();
  setCharges([40, 41]);
  const [ladderString, plainString] = [startStep(0), addString(5, 2)];
  addString(5, 3, { chargeGr: 39, primerId: null });
  const primerId = insertRow("components", { kind: "primer", name: "Other", unit: "count" }).id;
  write((transaction) => transaction.updateRow("recipes", recipe, { chargeGr: 44, primerId }));
  const updates = listRecipeUpdates(store, recipe);
  expect(Object.fromEntries(updates.map(({ shotString, fields }) => [shotString.id, fields]))).toEqual({
    [ladderString.id]: { primerId },
    [plainString.id]: { chargeGr: 44, primerId },
  });
});
