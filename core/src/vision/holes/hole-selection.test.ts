import { selectHoles } from "./hole-selection";

const createCandidates = (scores) => scores.map((score, index) => ({ x: index, y: 0, score }));

test.each([
  ["no count", undefined, 3],
  ["a count of zero, as from an empty string", 0, 3],
  ["a count that admits a ambiguous candidate", 4, 4],
  ["a count that drops a ambiguous candidate", 2, 2],
  ["a count above the plausible candidates", 9, 4],
  ["a count below the certain candidates", 1, 2],
])("selects holes with %s", (_name, expectedHoleCount, selectedCount) => {
  expect(selectHoles(createCandidates([8, 7, 1.5, -0.5, -6]), expectedHoleCount)).toHaveLength(selectedCount);
});
