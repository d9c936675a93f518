import fc from "fast-check";
import { computeDistance } from "../math";
import { measureGroup } from ".";

const SETUP = { aimPoint: { x: 0, y: 0 }, distanceYd: 100, clickValue: 0.25, clickUnit: "MOA" };
const measureHoles = (coordinates, overrides = {}) =>
  measureGroup({ ...SETUP, holes: coordinates.map(([x, y]) => ({ x, y })), ...overrides });

test("1 in at 100 yd is 0.95 MOA", () => {
  expect(
    measureHoles([
      [-0.5, 0],
      [0.5, 0],
    ]),
  ).toMatchObject({
    sizeIn: 1,
    sizeMoa: expect.closeTo(0.955, 3),
    sizeMil: expect.closeTo(0.278, 3),
    meanRadiusIn: 0.5,
  });
});

test.each([
  [0, -1, 4, 0],
  [0, -10, 38, 0],
  [0.5, 2, -8, -2],
  [0.01, 0.01, 0, 0],
])("corrects one hole at (%d, %d) by %d up and %d right", (x, y, clicksUp, clicksRight) => {
  expect(measureHoles([[x, y]])).toMatchObject({
    sizeIn: null,
    sizeMoa: null,
    meanRadiusIn: null,
    offsetXIn: x,
    offsetYIn: y,
    clicksUp,
    clicksRight,
  });
});

test("omits what the inputs cannot give", () => {
  const holes = [
    [0, 0],
    [3, 4],
  ];
  expect(measureHoles(holes, { aimPoint: null })).toMatchObject({ sizeIn: 5, offsetXIn: null, clicksUp: null });
  expect(measureHoles(holes, { clickValue: null })).toMatchObject({ offsetXIn: 1.5, clicksUp: null });
  expect(measureHoles(holes, { distanceYd: null })).toMatchObject({ sizeMoa: null, clicksUp: null });
});

test("tells an offset from the group's own scatter", () => {
  const holes = [
    [-0.5, 0],
    [0.5, 0],
    [0, 0.5],
    [0, -0.5],
  ];
  expect(measureHoles(holes, { aimPoint: { x: 0.3, y: 0 } }).isOffsetWithinScatter).toBe(true);
  expect(measureHoles(holes, { aimPoint: { x: 1, y: 0 } }).isOffsetWithinScatter).toBe(false);
});

test("refuses invalid inputs by name", () => {
  expect(() => measureHoles([])).toThrow("holes");
  expect(() => measureHoles([[NaN, 0]])).toThrow("finite");
  expect(() => measureHoles([[0, 0]], { distanceYd: 0 })).toThrow("distanceYd");
  expect(() => measureHoles([[0, 0]], { clickValue: 0 })).toThrow("clickValue");
});

test("equals the brute-force size with duplicate and collinear holes, and never returns -0", () => {
  const coordinate = fc.oneof(
    fc.constantFrom(-0, 0, 1),
    fc.integer({ min: -30, max: 30 }).map((tenths) => tenths / 10),
  );
  const property = fc.property(fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2 }), (holes) => {
    const measurement = measureGroup({ ...SETUP, holes });
    expect(measurement.sizeIn).toBeCloseTo(
      Math.max(...holes.flatMap((start) => holes.map((end) => computeDistance(start, end)))),
      9,
    );
    expect(Object.values(measurement).some((value) => Object.is(value, -0))).toBe(false);
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
