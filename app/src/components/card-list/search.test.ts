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

test.each([
  ["schiessstand", "Schießstand"],
  ["LOVENSKIOLD", "Løvenskiold"],
  ["lodz", "Łódź"],
  ["bob's", "Bob’s quarry"],
  ["bob’s", "Bob's quarry"],
  [".308", "308 Win"],
])("query %p matches %p", (query, text) => {
  expect(createSearch([text, "Other"], (item) => item).findMatches(query)).toEqual([text]);
});

test.each([
  ["2 dec", ["2026-12-02 2 December 2026"]],
  ["dec 12", ["2026-12-12 12 December 2026"]],
  ["22", [".22 LR"]],
  ["22 rem", [".223 Rem"]],
])("query %p prefers its exact numbers, and matches %p", (query, expectedItems) => {
  const items = ["2026-12-02 2 December 2026", "2026-12-12 12 December 2026", ".22 LR", ".223 Rem"];
  expect(createSearch(items, (item) => item).findMatches(query)).toEqual(expectedItems);
});
