import { estimateMean, estimatePooledStandardDeviation, estimateStandardDeviation } from ".";
import { createSampler, isInInterval, measureRate } from "./test-support/sampler";

test("matches the t and chi-square tables for 2 degrees of freedom", () => {
  expect(estimateMean([2700, 2710, 2690])).toEqual({
    value: 2700,
    lower: expect.closeTo(2675.16),
    upper: expect.closeTo(2724.84),
  });
  expect(estimateStandardDeviation([2700, 2710, 2690])).toMatchObject({
    value: 10,
    lower: expect.closeTo(5.21),
    upper: expect.closeTo(62.85),
  });
});

test("needs 2 values in one sample", () => {
  expect(estimateMean([2700])).toBeNull();
  expect(estimateStandardDeviation([])).toBeNull();
  expect(estimatePooledStandardDeviation([[2700], [2800]])).toBeNull();
});

test("pooling ignores the difference between the means", () => {
  expect(estimatePooledStandardDeviation([[2700, 2710, 2690], [2500, 2510, 2490], [3000]])).toMatchObject({
    value: 10,
    degreesOfFreedom: 4,
  });
});

test.each([2, 3, 10])("covers the true values 95%% of the time with %d shots", (shotCount) => {
  const { sampleValues } = createSampler(shotCount);
  const sampleString = (meanFps = 2700) => sampleValues(shotCount, meanFps, 12);
  const rates = [
    measureRate(() => isInInterval(2700, estimateMean(sampleString()))),
    measureRate(() => isInInterval(12, estimateStandardDeviation(sampleString()))),
    measureRate(() => isInInterval(12, estimatePooledStandardDeviation([2600, 2700, 2800].map(sampleString)))),
  ];
  for (const rate of rates) expect(Math.abs(rate - 0.95)).toBeLessThan(0.012);
});
