import { countExpectedHoles, getPhotoBulletDiameterIn, proposeStringIds } from ".";
import { createSampleTarget } from "./test-support/sample-target";

test("proposes strings by round count, recency or order, and skips those on another photo", () => {
  const { store, photo, addString, addGroup, addPhoto } = createSampleTarget();
  const stringIds = [3, 5, 10].map((unmeasuredRoundCount) => addString({ unmeasuredRoundCount }).id);
  expect(proposeStringIds(store, photo, [5])).toEqual([stringIds[1]]);
  expect(proposeStringIds(store, photo, [7])).toEqual([stringIds[2]]);
  expect(proposeStringIds(store, photo, [3, 5, 10])).toEqual(stringIds);
  expect(proposeStringIds(store, photo, [3, 5])).toEqual([null, null]);
  expect(countExpectedHoles(store, photo, [])).toBeUndefined();

  const groups = stringIds.slice(1).map((stringId) => addGroup([[0, 0]], { stringId }));
  expect(countExpectedHoles(store, photo, groups)).toBe(15);
  const secondPhoto = addPhoto();
  expect(proposeStringIds(store, secondPhoto, [5])).toEqual([stringIds[0]]);
  expect(countExpectedHoles(store, secondPhoto, [])).toBe(3);
});

test("the bullet diameter comes from the photo, else the ammo, else the caliber", () => {
  const { store, photo, ammo, trip, updateRow } = createSampleTarget();
  expect(getPhotoBulletDiameterIn(store, photo, [])).toBe(0.308);
  updateRow("ammo", ammo, { bulletDiameterIn: 0.311 });
  expect(getPhotoBulletDiameterIn(store, photo, [])).toBe(0.311);
  expect(getPhotoBulletDiameterIn(store, { ...photo, bulletDiameterIn: 0.224 }, [])).toBe(0.224);
  updateRow("trips", trip, { gunId: null, ammoId: null });
  expect(getPhotoBulletDiameterIn(store, photo, [])).toBeNull();
});
