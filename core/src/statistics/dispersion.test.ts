import { centerPoints, computeCenterUncertainty, computeCentroid, estimateMeanRadius } from ".";
import { createSampler, isInInterval, measureRate } from "./test-support/sampler";

const EXPECTED_MEAN_RADIUS = Math.sqrt(Math.PI / 2);

test("centres points on their centroid", () => {
  expect(
    centerPoints([
      { x: 1, y: 5 },
      { x: 3, y: 5 },
    ]),
  ).toEqual([
    { x: -1, y: 0 },
    { x: 1, y: 0 },
  ]);
  expect(centerPoints([])).toEqual([]);
});

test("one-shot groups carry no information about dispersion", () => {
  expect(estimateMeanRadius([[{ x: 0, y: 0 }], [{ x: 1, y: 1 }], []])).toBeNull();
});

test("many three-shot groups converge on the true mean radius", () => {
  const { samplePoints } = createSampler(11);
  const estimate = estimateMeanRadius(Array.from({ length: 5000 }, (_, x) => samplePoints(3, 1, { x, y: 0 })));
  expect(estimate.degreesOfFreedom).toBe(20_000);
  expect(Math.abs(estimate.value - EXPECTED_MEAN_RADIUS)).toBeLessThan(0.02);
  expect(estimate.upper / estimate.lower).toBeCloseTo(1.0198, 3);
});

test.each([2, 3, 10])("covers the true mean radius and centre 95%% of the time with %d shots", (shotCount) => {
  const { samplePoints } = createSampler(shotCount);
  const sampleGroups = () => [0, 4, 8].map((x) => samplePoints(shotCount, 1, { x, y: 0 }));
  const radiusRate = measureRate(() => isInInterval(EXPECTED_MEAN_RADIUS, estimateMeanRadius(sampleGroups())));
  const centerRate = measureRate(() => {
    const points = samplePoints(shotCount, 1);
    const { x, y } = computeCentroid(points);
    return Math.hypot(x, y) <= computeCenterUncertainty(points);
  });
  for (const rate of [radiusRate, centerRate]) expect(Math.abs(rate - 0.95)).toBeLessThan(0.012);
});
