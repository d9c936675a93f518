import { selectInLasso } from ".";

const HOLES = [
  { id: "inside", x: 1, y: 0.5 },
  { id: "in the concavity", x: 2, y: 3 },
  { id: "outside", x: -1, y: 1 },
];
const PATH = [
  { x: 0, y: 0 },
  { x: 4, y: 0 },
  { x: 4, y: 4 },
  { x: 2, y: 1 },
  { x: 0, y: 4 },
];

test.each([
  ["counterclockwise", PATH],
  ["clockwise", [...PATH].reverse()],
  ["twice", [...PATH, ...PATH]],
])("selects the holes in a concave path drawn %s", (_, path) => {
  expect(selectInLasso(HOLES, path)).toEqual([HOLES[0]]);
});

test.each([0, 1, 2])("selects nothing with a path of %d points", (pointCount) => {
  expect(selectInLasso(HOLES, PATH.slice(1, 1 + pointCount))).toEqual([]);
});
