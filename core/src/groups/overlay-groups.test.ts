import { overlayGroups } from ".";

const createGroup = (aimX, holeX, holeY, overrides = {}) => ({
  holes: [{ x: holeX, y: holeY }],
  aimPoint: { x: aimX, y: 5 },
  distanceYd: 100,
  clickValue: 0.25,
  clickUnit: "MOA",
  ...overrides,
});

test("one shot on each of two bulls is one group about the aim point", () => {
  expect(overlayGroups([createGroup(2, 1.5, 4), createGroup(6, 6.5, 4)])).toMatchObject({
    holeCount: 2,
    sizeIn: 1,
    offsetXIn: 0,
    offsetYIn: -1,
    clicksUp: 4,
  });
});

test.each([{ aimPoint: null }, { distanceYd: 200 }, { clickUnit: "MIL" }])("refuses a group with %o", (overrides) => {
  expect(overlayGroups([createGroup(2, 1.5, 4), createGroup(6, 6.5, 4, overrides)])).toBeNull();
});
