import { measurePhotoGroups } from ".";

const photo = { widthPx: 1000, heightPx: 2000, scale: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, lengthIn: 10 } };
const groups = [
  { id: "second", index: 1 },
  { id: "empty", index: 2 },
  { id: "first", index: 0, aimPoint: { x: 0.5, y: 0.5 }, clickValue: 0.25, clickUnit: "MOA" },
];
const impacts = [
  { groupId: "first", x: 0.45, y: 0.55 },
  { groupId: "first", x: 0.55, y: 0.55 },
  { groupId: "second", x: 0, y: 0 },
  { groupId: "deleted", x: 0.9, y: 0.9 },
  { groupId: null, x: 0.9, y: 0.9 },
];

test("measures non-empty groups in display order; lower in the image is low", () => {
  expect(measurePhotoGroups({ photo, groups, impacts, defaultDistanceYd: 100 })).toMatchObject([
    { group: { id: "first" }, sizeIn: expect.closeTo(1), offsetYIn: expect.closeTo(-1), clicksUp: 4, clicksRight: 0 },
    { group: { id: "second" }, holeCount: 1, offsetXIn: null },
  ]);
});

test("prefers the photo's distance", () => {
  const sources = { photo: { ...photo, distanceYd: 200 }, groups, impacts, defaultDistanceYd: 100 };
  expect(measurePhotoGroups(sources)[0].clicksUp).toBe(2);
});

test("measures nothing without a scale", () => {
  expect(measurePhotoGroups({ photo: { ...photo, scale: null }, groups, impacts })).toEqual([]);
});
