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
  expect(search(query)).toHaveLength(expectedCount);
});
