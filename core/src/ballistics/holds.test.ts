import { computeHold, convertInchesToClicks } from ".";

const ROW = { rangeYd: 1000, dropIn: -360, totalDriftIn: 36 };
const MIL_CLICK = { clickValue: 0.1, clickUnit: "MIL" };

test("holds against the drop and the drift", () => {
  expect(computeHold(ROW, "MIL", MIL_CLICK)).toEqual({
    elevation: 10,
    windage: -1,
    unit: "MIL",
    clicksUp: 100,
    clicksRight: -10,
  });
});

test("counts clicks in the optic's unit when the card has another", () => {
  expect(computeHold(ROW, "MIL", { clickValue: 0.25, clickUnit: "MOA" })).toMatchObject({
    elevation: 10,
    clicksUp: 138,
  });
});

test("has no clicks without an optic", () => {
  expect(computeHold(ROW, "MOA")).toMatchObject({
    elevation: expect.closeTo(34.38),
    clicksUp: null,
    clicksRight: null,
  });
});

test.each([
  { rangeYd: 0, dropIn: -1.5 },
  { rangeYd: 100, dropIn: 0 },
])("is a plain 0 at %j", (row) => {
  expect(computeHold({ ...row, totalDriftIn: 0 }, "MIL", MIL_CLICK)).toEqual({
    elevation: 0,
    windage: 0,
    unit: "MIL",
    clicksUp: 0,
    clicksRight: 0,
  });
});

test("rounds half clicks symmetrically", () => {
  expect([0.54, -0.54, -0.01].map((lengthIn) => convertInchesToClicks(lengthIn, 100, MIL_CLICK))).toEqual([2, -2, 0]);
});
