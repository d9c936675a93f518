import { findOutlierIndexes } from ".";
import { createSampler, measureRate } from "./test-support/sampler";

test.each([
  ["a misread", [2700, 2712, 2691, 2450, 2705], [3]],
  ["a missing digit among three", [2700, 271, 2690], [1]],
  ["two readings that would mask each other", [2700, 1100, 2712, 2691, 1120, 2705], [1, 4]],
  ["ordinary spread", [2700, 2710, 2690, 2725, 2680], []],
  ["tied readings", [2700, 2700, 2700, 2700, 2712], []],
  ["two readings", [2700, 1000], []],
])("handles %s", (_, velocitiesFps, expectedIndexes) => {
  expect(findOutlierIndexes(velocitiesFps)).toEqual(expectedIndexes);
});

test.each([3, 5, 10, 30])("marks under 5%% of clean strings of %d shots", (shotCount) => {
  const { sampleValues } = createSampler(shotCount);
  expect(measureRate(() => findOutlierIndexes(sampleValues(shotCount, 2700, 15)).length > 0)).toBeLessThan(0.05);
});
