import { changeTripSetup, listCandidateStrings } from ".";
import { createSampleTarget } from "../targets/test-support/sample-target";

test("unmeasured photos at two distances each get their own string, in either order", () => {
  const { store, trip, photo, addPhoto, addString } = createSampleTarget();
  const firstString = addString({ distanceYd: 100, unmeasuredRoundCount: 5 });
  store.commit("Test", (transaction) => changeTripSetup(transaction, store, trip, { distanceYd: 200 }));
  const laterPhoto = addPhoto();
  expect(listCandidateStrings(store, laterPhoto)).toEqual([]);

  const laterString = addString({ distanceYd: 200, unmeasuredRoundCount: 5 });
  expect(listCandidateStrings(store, store.getRow("targetPhotos", photo.id))).toEqual([firstString]);
  expect(listCandidateStrings(store, laterPhoto)).toEqual([laterString]);
});

test("photos taken at the end of a trip can show any of its strings", () => {
  const { store, addPhoto, addString } = createSampleTarget();
  const shotStrings = [25, 100].map((distanceYd) => addString({ distanceYd }));
  expect(listCandidateStrings(store, addPhoto())).toEqual(shotStrings);
});
