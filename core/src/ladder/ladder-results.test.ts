import { computeChargeResult, createLadderPlot, createLadderTable } from ".";
import { measureGroup } from "../groups";
import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "../units";

const imperial = createUnitFormatter(IMPERIAL_UNITS);
const shots = [2700, 2710, 2690].map((velocityFps) => ({ velocityFps }));
const createGroup = (distanceYd) => ({
  ...measureGroup({ holes: [0, 1].map((x) => ({ x, y: 0 })), distanceYd }),
  distanceYd,
});

test("a row has the intervals of its included velocities", () => {
  const results = [
    computeChargeResult(41, [...shots, { velocityFps: 900, isExcluded: true }], createGroup(100)),
    computeChargeResult(41.3, shots.slice(0, 1), null),
  ];
  // With 2 degrees of freedom, t is 4.303 and the chi-square quantiles are 0.0506 and 7.378.
  expect(createLadderTable(results, imperial).rows).toEqual([
    { cells: ["41.0", "2700", "10.0", "20", "1.00"], details: ["3 of 4", "±25", "5.2-62.8", "", "2 holes"] },
    { cells: ["41.3", "2700", "--", "--", "--"], details: ["1 shot", "", "", "", ""] },
  ]);
});

test("a plot converts charges, estimates and intervals to the user's units", () => {
  const plot = createLadderPlot([computeChargeResult(41, shots, null)], "SD", createUnitFormatter(METRIC_UNITS));
  const [x, y, low, high] = [2.657, 3.048, 1.587, 19.156].map((value) => expect.closeTo(value));
  expect(plot.estimates).toEqual([{ x, y, low, high }]);
});

test("groups from different distances are compared as angles", () => {
  const results = [100, 200].map((distanceYd, index) => computeChargeResult(41 + index, [], createGroup(distanceYd)));
  const plot = createLadderPlot(results, "Group", imperial);
  expect(plot.yTitle).toBe("Group (MOA)");
  expect(plot.estimates.map(({ y }) => y.toFixed(2))).toEqual(["0.95", "0.48"]);
});
