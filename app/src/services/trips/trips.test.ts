import { getCalendarDate } from "@cloverleaf/core/units";
import {
  appendManualShot,
  changeTripSetup,
  deleteString,
  findUnusedString,
  getEndedFields,
  getNewStringFields,
  getNewTripFields,
  getStringName,
  listSetupUpdates,
  moveStringsToTripDate,
} from ".";
import { countTotalRounds } from "../round-counts";
import { createTestStore } from "../store/test-support";
import { getPhotoDistanceYd } from "../targets";

const createLogbook = () => {
  const store = createTestStore();
  const write = (callback) => store.commit("Test", callback).result;
  const insertRow = (table, fields) => write((transaction) => transaction.insertRow(table, fields));
  const gun = insertRow("guns", { name: "Rifle", type: "rifle", initialRoundCount: 100 });
  const trip = insertRow("trips", { date: "2020-05-01", gunId: gun.id, distanceYd: 200 });
  const startString = (overrides) => insertRow("shotStrings", getNewStringFields(store, trip, overrides));
  return { store, write, insertRow, gun, trip, startString };
};

test("the first trip starts with the only gun, and with no ammo among several", () => {
  const store = createTestStore();
  const gun = store.commit("Test", (transaction) => {
    for (const name of ["Match", "Practice"]) transaction.insertRow("ammo", { name, type: "rifle" });
    return transaction.insertRow("guns", { name: "Rifle", type: "rifle" });
  }).result;
  expect(getNewTripFields(store)).toMatchObject({ gunId: gun.id, ammoId: null, rangeId: null });
});

test("ending a string adds its rounds to the gun, and deleting it subtracts them", () => {
  const { store, write, gun, startString } = createLogbook();
  const shotString = startString({ unmeasuredRoundCount: 10 });
  for (const velocityFps of [2700, null])
    write((transaction) => appendManualShot(transaction, store, shotString.id, velocityFps));
  expect(countTotalRounds(store, "gunId", gun)).toBe(100);
  write((transaction) => transaction.updateRow("shotStrings", shotString, getEndedFields(store, shotString)));
  expect(countTotalRounds(store, "gunId", gun)).toBe(112);
  write((transaction) => transaction.deleteRow("shotStrings", shotString));
  expect(countTotalRounds(store, "gunId", gun)).toBe(100);
});

test("strings of a past trip keep their order and end on its date", () => {
  const { store, startString } = createLogbook();
  const shotStrings = [startString(), startString(), startString()];
  expect(shotStrings.map((shotString) => getStringName(store, shotString))).toEqual([
    "String 1",
    "String 2",
    "String 3",
  ]);
  expect(getCalendarDate(getEndedFields(store, shotStrings[2]).endedAt)).toBe("2020-05-01");
  expect(getEndedFields(store, { ...shotStrings[0], endedAt: 5 }).endedAt).toBe(5);
});

test("a string copies its recipe's charge unless it has its own", () => {
  const { insertRow, startString } = createLogbook();
  const powder = insertRow("components", { kind: "powder", name: "Powder", unit: "lb" });
  const recipe = insertRow("recipes", { name: "Load", chargeGr: 40, powderId: powder.id });
  const ammoId = insertRow("ammo", { name: "Load", type: "rifle", recipeId: recipe.id }).id;
  expect(startString({ ammoId })).toMatchObject({ chargeGr: 40, powderId: powder.id, distanceYd: 200 });
  expect(startString({ ammoId, chargeGr: 41 }).chargeGr).toBe(41);
});

test("a new trip repeats the latest trip's choices, without deleted gear", () => {
  const { store, write, gun } = createLogbook();
  expect(getNewTripFields(store)).toMatchObject({ gunId: gun.id, distanceYd: 200 });
  write((transaction) => transaction.deleteRow("guns", gun));
  expect(getNewTripFields(store).gunId).toBeNull();
});

test("correcting a trip's date moves the strings of that date", () => {
  const { store, write, trip, startString } = createLogbook();
  const [startedAt, endedAt] = [new Date(2020, 4, 1, 9).getTime(), new Date(2020, 4, 1, 10).getTime()];
  const [ended, recording] = [startString({ startedAt, endedAt }), startString()];
  const imported = startString({ startedAt: new Date(2020, 0, 15, 8).getTime() });
  write((transaction) => moveStringsToTripDate(transaction, store, { ...trip, date: "2020-01-15" }, trip.date));
  expect(store.getRow("shotStrings", ended.id)).toMatchObject({
    startedAt: new Date(2020, 0, 15, 9).getTime(),
    endedAt: new Date(2020, 0, 15, 10).getTime(),
  });
  expect(store.getRow("shotStrings", recording.id).endedAt).toBeNull();
  expect(store.getRow("shotStrings", imported.id)).toEqual(imported);
});

test("strings moved to today keep their order and end no later than now", () => {
  const { store, write, trip, startString } = createLogbook();
  const stringIds = [14, 15].map((hour) => {
    const startedAt = new Date(2020, 4, 1, hour).getTime();
    return startString({ startedAt, endedAt: startedAt + 60_000 }).id;
  });
  const now = new Date(2020, 4, 2, 8).getTime();
  const clock = jest.spyOn(Date, "now").mockReturnValue(now);
  write((transaction) => moveStringsToTripDate(transaction, store, { ...trip, date: "2020-05-02" }, trip.date));
  clock.mockRestore();
  expect(stringIds.map((id) => store.getRow("shotStrings", id).endedAt)).toEqual([now - 2, now - 1]);
});

test("a trip's changed setup applies only to the fields that strings took from it", () => {
  const { store, insertRow, trip, startString } = createLogbook();
  const gunId = insertRow("guns", { name: "Pistol", type: "pistol" }).id;
  const [inherited, ownDistance] = [startString(), startString({ distanceYd: 600 })];
  startString({ gunId, distanceYd: 600 });
  const updates = listSetupUpdates(store, { ...trip, gunId, distanceYd: 25 }, trip);
  expect(Object.fromEntries(updates.map(({ shotString, fields }) => [shotString.id, fields]))).toEqual({
    [inherited.id]: { gunId, suppressorId: null, distanceYd: 25 },
    [ownDistance.id]: { gunId, suppressorId: null },
  });
  expect(listSetupUpdates(store, { ...trip, notes: "Windy" }, trip)).toEqual([]);
});

test("a photo keeps its distance when the trip moves to another", () => {
  const { store, write, insertRow, trip } = createLogbook();
  const photo = insertRow("targetPhotos", { tripId: trip.id, fileRef: trip.id, widthPx: 9, heightPx: 9, takenAt: 1 });
  expect(write((transaction) => changeTripSetup(transaction, store, trip, { distanceYd: 600 })).distanceYd).toBe(600);
  expect(store.getRow("targetPhotos", photo.id).distanceYd).toBe(200);
});

test("a photo keeps its distance when its string is deleted", () => {
  const { store, write, insertRow, trip, startString } = createLogbook();
  const shotString = startString({ distanceYd: 25 });
  const photo = insertRow("targetPhotos", { tripId: trip.id, fileRef: trip.id, widthPx: 9, heightPx: 9, takenAt: 1 });
  const group = insertRow("groups", { photoId: photo.id, stringId: shotString.id, index: 0 });
  write((transaction) => deleteString(transaction, store, shotString));
  expect(store.isDeleted("shotStrings", shotString.id)).toBe(true);
  expect(getPhotoDistanceYd(store, store.getRow("targetPhotos", photo.id), [group])).toBe(25);
});

test("each group of a sheet shot from two distances keeps its own as the strings are deleted", () => {
  const { store, write, insertRow, trip, startString } = createLogbook();
  const shotStrings = [25, 100].map((distanceYd) => startString({ distanceYd }));
  const photo = insertRow("targetPhotos", { tripId: trip.id, fileRef: trip.id, widthPx: 9, heightPx: 9, takenAt: 1 });
  const groupIds = shotStrings.map(
    ({ id }, index) => insertRow("groups", { photoId: photo.id, stringId: id, index }).id,
  );
  for (const shotString of shotStrings) {
    write((transaction) => deleteString(transaction, store, shotString));
    const groups = groupIds.map((id) => store.getRow("groups", id));
    const savedPhoto = store.getRow("targetPhotos", photo.id);
    expect(groups.map((group) => getPhotoDistanceYd(store, savedPhoto, [group, ...groups]))).toEqual([25, 100]);
  }
});

describe("findUnusedString", () => {
  test("returns the last string only when it is active and has the trip's setup", () => {
    const { store, trip, startString } = createLogbook();
    const [earlierString, lastString] = [startString(), startString()];
    expect(findUnusedString(store, getNewStringFields(store, trip), lastString.id)).toEqual(lastString);
    expect(findUnusedString(store, getNewStringFields(store, trip), earlierString.id)).toBeUndefined();
    expect(
      findUnusedString(store, getNewStringFields(store, trip, { distanceYd: 300 }), lastString.id),
    ).toBeUndefined();
  });

  test.each([{ name: "Cold bore" }, { notes: "Misfire" }, { unmeasuredRoundCount: 3 }, { state: "ended" }])(
    "skips a string with %j",
    (fields) => {
      const { store, trip, startString } = createLogbook();
      expect(findUnusedString(store, getNewStringFields(store, trip), startString(fields).id)).toBeUndefined();
    },
  );

  test("skips a string with a shot, a ladder step or a marked hole", () => {
    const { store, write, insertRow, trip, startString } = createLogbook();
    const recipeId = insertRow("recipes", { name: "Load" }).id;
    const ladderTestId = insertRow("ladderTests", { name: "Ladder", recipeId }).id;
    const photoId = insertRow("targetPhotos", {
      tripId: trip.id,
      fileRef: trip.id,
      widthPx: 9,
      heightPx: 9,
      takenAt: 1,
    }).id;
    for (const addContent of [
      (stringId) => write((transaction) => appendManualShot(transaction, store, stringId, null)),
      (stringId) => insertRow("ladderSteps", { ladderTestId, chargeGr: 40, stringId }),
      (stringId) => {
        const groupId = insertRow("groups", { photoId, stringId, index: 0 }).id;
        insertRow("impacts", { photoId, groupId, x: 0.5, y: 0.5, source: "manual" });
      },
    ]) {
      const { id } = startString();
      addContent(id);
      expect(findUnusedString(store, getNewStringFields(store, trip), id)).toBeUndefined();
    }
  });
});
