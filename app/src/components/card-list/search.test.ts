import { createSearch } from "./search";

const search = createSearch(["Tikka T3x 6.5 Creedmoor", "Schießstand München", "Glock 17"], (item) => item);

test.each([
  ["  ", 3],
  ["creed TIKKA", 1],
  ["6,5", 1],
  ["munchen", 1],
  ["tikka glock", 0],
  [".*", 0],
])("query %p matches %i items", (query, expectedCount) => {
  expect(search.findMatches(query)).toHaveLength(expectedCount);
});

test("a query during the advance build completes it, and no text is built twice", () => {
  const getText = jest.fn((item) => item);
  const { buildTexts, findMatches } = createSearch(["Tikka", "Sako", "Glock"], getText);
  const task = buildTexts();
  task.next();
  expect(getText).toHaveBeenCalledTimes(1);
  expect(findMatches("glock")).toEqual(["Glock"]);
  expect(task.next().done).toBe(true);
  expect(getText).toHaveBeenCalledTimes(3);
});
