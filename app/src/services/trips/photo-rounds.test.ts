import { changeTripSetup, insertPhotoStrings, listTripStrings, listUncountedPhotos } from ".";
import { proposeStringIds } from "../targets";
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
  write(insertPhotoStrings);
  write(insertPhotoStrings);
  expect(listTripStrings(store, trip.id)).toMatchObject([
    { id: store.getRow("groups", group.id).stringId, distanceYd: 25, unmeasuredRoundCount: 2, state: "ended" },
    { distanceYd: 100, unmeasuredRoundCount: 1, state: "ended" },
  ]);
});

test("a later photo does not take the string of a counted one", () => {
  const { store, trip, write, addMarkedPhoto } = createMeasuredTrip();
  write(insertPhotoStrings);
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
