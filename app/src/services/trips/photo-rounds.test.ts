import {
  appendManualShot,
  changeTripSetup,
  findUnusedString,
  linkUncountedPhotos,
  listTripStrings,
  listUncountedPhotos,
  savePhotoRounds,
} from ".";
import { getLoggedGroup, proposeStringIds } from "../targets";
import { createSampleTarget } from "../targets/test-support/sample-target";

const createMeasuredTrip = () => {
  const sample = createSampleTarget({ distanceYd: 25 });
  const { store, trip, addGroup, addPhoto, insertRow, updateRow } = sample;
  const write = (action, ...values) =>
    store.commit("Test", (transaction) => action(transaction, store, store.getRow("trips", trip.id), ...values)).result;
  const addMarkedPhoto = () => {
    const photo = updateRow("targetPhotos", addPhoto(), { takenAt: 2 }).result;
    insertRow("impacts", { photoId: photo.id, source: "manual", x: 0.5, y: 0.5 });
    return photo;
  };
  const group = addGroup([
    [0, 0],
    [1, 0],
  ]);
  return { ...sample, group, write, addMarkedPhoto };
};

test("each uncounted photo becomes a string with its own setup, once", () => {
  const { store, trip, group, write, addMarkedPhoto } = createMeasuredTrip();
  write(changeTripSetup, { distanceYd: 100 });
  addMarkedPhoto();
  write(savePhotoRounds);
  write(savePhotoRounds);
  expect(listTripStrings(store, trip.id)).toMatchObject([
    { id: store.getRow("groups", group.id).stringId, distanceYd: 25, unmeasuredRoundCount: 2, state: "ended" },
    { distanceYd: 100, unmeasuredRoundCount: 1, state: "ended" },
  ]);
});

test("a later photo does not take the string of a counted one", () => {
  const { store, trip, write, addMarkedPhoto } = createMeasuredTrip();
  write(savePhotoRounds);
  const laterPhoto = addMarkedPhoto();
  expect(proposeStringIds(store, laterPhoto, [1])).toEqual([null]);
  expect(listUncountedPhotos(store, trip.id)).toEqual([laterPhoto]);
});

test("a sole string with rounds to spare covers a second photo until the trip's setup changes", () => {
  const { store, trip, group, write, addString, updateRow, addMarkedPhoto } = createMeasuredTrip();
  const stringId = addString({ distanceYd: 25, unmeasuredRoundCount: 10 }).id;
  updateRow("groups", group, { stringId });
  expect(proposeStringIds(store, addMarkedPhoto(), [1])).toEqual([stringId]);
  expect(listUncountedPhotos(store, trip.id)).toEqual([]);
  write(changeTripSetup, { distanceYd: 100 });
  expect(proposeStringIds(store, addMarkedPhoto(), [1])).toEqual([null]);
});

test("a photo is uncounted when the only string is on another photo at another distance", () => {
  const { store, trip, group, write, addString, updateRow, addMarkedPhoto } = createMeasuredTrip();
  const stringId = addString({ distanceYd: 25 }).id;
  write((transaction) => appendManualShot(transaction, store, stringId, 2700));
  write(changeTripSetup, { distanceYd: 100 });
  const laterPhoto = addMarkedPhoto();
  expect(listUncountedPhotos(store, trip.id)).toEqual([]);
  updateRow("groups", group, { stringId });
  expect(listUncountedPhotos(store, trip.id)).toEqual([laterPhoto]);
});

test("an empty string takes the holes of its photos, or a typed count", () => {
  const { store, trip, group, write, addString, insertRow, updateRow, addMarkedPhoto } = createMeasuredTrip();
  const stringId = addString({ state: "recording" }).id;
  updateRow("groups", group, { stringId });
  insertRow("groups", { photoId: addMarkedPhoto().id, stringId, index: 0 });
  const typedFields = { tripId: trip.id, state: "recording", startedAt: 1, unmeasuredRoundCount: 3 } as const;
  expect(findUnusedString(store, typedFields, stringId)?.id).toBe(stringId);
  write(savePhotoRounds);
  expect(listTripStrings(store, trip.id)).toMatchObject([{ id: stringId, unmeasuredRoundCount: 3, state: "ended" }]);
});

test("a counted photo follows a correction of its string's distance", () => {
  const { store, group, write, updateRow } = createMeasuredTrip();
  write(changeTripSetup, { distanceYd: 100 });
  const [shotString] = write(savePhotoRounds);
  updateRow("shotStrings", shotString, { distanceYd: 50 });
  expect(getLoggedGroup(store, group.id).distanceYd).toBe(50);
});

test.each([
  [{ unmeasuredRoundCount: 2, distanceYd: 25 }, true],
  [{ unmeasuredRoundCount: 9, distanceYd: 25 }, true],
  [{ unmeasuredRoundCount: 1, distanceYd: 25 }, false],
  [{ unmeasuredRoundCount: 2, distanceYd: 50 }, false],
])("a typed count of %j takes the photo with 2 holes at 25 yd: %s", (fields, isLinked) => {
  const { store, trip, group, write, addMarkedPhoto } = createMeasuredTrip();
  addMarkedPhoto();
  write((transaction) => {
    const shotString = transaction.insertRow("shotStrings", {
      tripId: trip.id,
      state: "ended",
      startedAt: 1,
      ...fields,
    });
    linkUncountedPhotos(transaction, store, shotString);
  });
  expect(getLoggedGroup(store, group.id).stringId !== null).toBe(isLinked);
});
