import { renderBoxLabel, renderLadderReport } from ".";
import { computeChargeResult } from "../ladder";
import { createUnitFormatter, METRIC_UNITS } from "../units";

const units = createUnitFormatter(METRIC_UNITS, ",");
const name = "<script>x</script>";
const load = { recipe: { name, chargeGr: 40, coalIn: 2.8 }, components: { powder: { name, lot: name } } };

test("a box label is repeated, in the user's units, with the user's text escaped", () => {
  const markup = renderBoxLabel({ ...load, loadedDate: "2026-05-01", copyCount: 3 }, units);
  expect(markup.match(/2,592 g.*?71,12 mm.*?1 May 2026/gs)).toHaveLength(3);
  expect(markup).not.toContain(name);
});

test.each([
  [[], 0],
  [[2700], 1],
  [[2700, 2700], 3],
])("a ladder report with velocities %j has %i charts with finite coordinates", (velocitiesFps, chartCount) => {
  const shots = velocitiesFps.map((velocityFps) => ({ velocityFps }));
  const results = [computeChargeResult(40, shots, null), computeChargeResult(41, [], null)];
  const markup = renderLadderReport(
    { ladderTest: { name, notes: name }, load, gunNames: [name], distancesYd: [], dates: [], results },
    units,
  );
  expect(markup.split("<svg")).toHaveLength(chartCount + 1);
  expect(markup).not.toMatch(/<script|NaN|Infinity|undefined/);
});
