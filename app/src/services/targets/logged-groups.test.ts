import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import {
  formatClickCorrection,
  formatGroupOffset,
  formatGroupSize,
  getLoggedGroup,
  listPhotoGroups,
  listStringGroups,
} from ".";
import { createSampleTarget } from "./test-support/sample-target";

const units = createUnitFormatter(IMPERIAL_UNITS);

test("two holes 1 in apart at 100 yd are 0.95 MOA", () => {
  const { store, addGroup } = createSampleTarget();
  const group = getLoggedGroup(
    store,
    addGroup([
      [0, 0],
      [1, 0],
    ]).id,
  );
  expect(formatGroupSize(group, units)).toBe("1.00 in (0.95 MOA)");
  expect(formatGroupSize(group, createUnitFormatter(METRIC_UNITS, ","))).toBe("2,5 cm (0,28 MIL)");
});

test.each([
  [0, -1, "1.00 in low", "Up 4"],
  [0, -10, "10.00 in low", "Up 38"],
  [0.5, -0.8, "0.80 in low, 0.50 in right", "Up 3, Left 2"],
  [-2, 1, "1.00 in high, 2.00 in left", "Down 4, Right 8"],
  [0.001, 0, "On the aim point", "No change"],
])("a hole at (%d, %d) is %s and needs %s", (xIn, yIn, offsetText, clicksText) => {
  const { store, addGroup } = createSampleTarget();
  const group = getLoggedGroup(store, addGroup([[xIn, yIn]]).id);
  expect([formatGroupOffset(group, units), formatClickCorrection(group), group.sizeIn]).toEqual([
    offsetText,
    clicksText,
    null,
  ]);
});

test("each group on a sheet uses its own string's distance", () => {
  const { store, photo, addGroup, addString } = createSampleTarget();
  for (const distanceYd of [25, 100, 25]) addGroup([[0, -1]], { stringId: addString({ distanceYd }).id });
  expect(listPhotoGroups(store, photo.id).map(formatClickCorrection)).toEqual(["Up 15", "Up 4", "Up 15"]);
});

test("a group follows the distance of its string in another trip", () => {
  const { store, photo, addGroup, addString, insertRow, updateRow } = createSampleTarget();
  const shotString = addString({ tripId: insertRow("trips", { date: "2026-01-01" }).id, distanceYd: 100 });
  addGroup([[0, -1]], { stringId: shotString.id });
  expect(listPhotoGroups(store, photo.id).map(formatClickCorrection)).toEqual(["Up 4"]);
  updateRow("shotStrings", shotString, { distanceYd: 25 });
  expect(listPhotoGroups(store, photo.id).map(formatClickCorrection)).toEqual(["Up 15"]);
});

test("measurements are cached until an input changes, and a click snapshot outlives the optic", () => {
  const { store, photo, optic, addGroup, insertRow, updateRow } = createSampleTarget();
  addGroup([[0, -1]]);
  addGroup([[0, -1]], { clickValue: 0.25, clickUnit: "MOA" });
  const groups = listPhotoGroups(store, photo.id);
  insertRow("shots", { stringId: null, firedAt: 1, velocityFps: 2700, source: "chrono" });
  expect(listPhotoGroups(store, photo.id)).toBe(groups);
  updateRow("optics", optic, { clickValue: 0.5 });
  expect(listPhotoGroups(store, photo.id).map(formatClickCorrection)).toEqual(["Up 2", "Up 4"]);
});

test("a string's hits without a photo form a group, and a deleted photo has none", () => {
  const { store, photo, addGroup, addString, insertRow } = createSampleTarget();
  const stringId = addString({ distanceYd: 100 }).id;
  const groupId = addGroup([[0, 0]], { stringId }).id;
  for (const xIn of [1, 3]) insertRow("impacts", { stringId, xIn, yIn: 0, source: "manual" });
  expect(listStringGroups(store, stringId)).toMatchObject([
    { id: stringId, photoId: null, sizeIn: 2, clicksRight: -8 },
    { id: groupId, photoId: photo.id },
  ]);
  store.commit("Delete", (transaction) => transaction.deleteRow("targetPhotos", photo));
  expect(listStringGroups(store, stringId)).toEqual([getLoggedGroup(store, stringId)]);
  expect(getLoggedGroup(store, groupId)).toBeNull();
});
