import { getCalendarDate, getTimestampOnDate } from "@cloverleaf/core/units";
import {
  getEntryTimestamp,
  getInventory,
  getSameDayOrder,
  getStockCapacity,
  getStockWarnings,
  getUsageCutoff,
} from ".";
import { createRecipeLogbook } from "./test-support/stocked-logbook";

const PAST_STRING_TIME = getTimestampOnDate("2020-05-01", Date.now());

test.each([
  [9, "clock", 95],
  [18, "clock", 100],
  [9, "before", 100],
  [18, "after", 95],
])(
  "a count of 100 at %i:00 with shooting '%s', on the day of a past 5-round trip, leaves %i",
  (hour, order, expected) => {
    const { store, insertRow, addString, primer } = createRecipeLogbook();
    const recordedAt = new Date(2020, 4, 1, hour).getTime();
    const usageCutoffAt = getUsageCutoff(recordedAt, order);
    const entry = insertRow("stockEntries", {
      itemId: primer.id,
      kind: "count",
      quantity: 100,
      recordedAt,
      usageCutoffAt,
    });
    addString(5, PAST_STRING_TIME);
    expect(getInventory(store).get(primer.id).quantity).toBe(expected);
    expect(getSameDayOrder(entry)).toBe(order);
  },
);

test("a backdated purchase precedes that day's trip, and a new count follows a string from a fast clock", () => {
  const { store, addEntry, addString, primer } = createRecipeLogbook();
  addString(5, PAST_STRING_TIME);
  addString(5, Date.now() + 60_000);
  addEntry(primer, "purchase", 100, getEntryTimestamp(store, primer.id, "2020-05-01"));
  expect(getInventory(store).get(primer.id).quantity).toBe(90);
  addEntry(primer, "count", 80, getEntryTimestamp(store, primer.id, getCalendarDate(Date.now())));
  expect(getInventory(store).get(primer.id).quantity).toBe(80);
});

test("a low component is reported, and an archived one neither warns nor limits a recipe", () => {
  const { store, write, addEntry, addString, recipe, primer, bullet } = createRecipeLogbook();
  addEntry(primer, "count", 0, 1);
  addEntry(bullet, "count", 25, 1);
  write((transaction) => {
    transaction.deleteRow("components", primer);
    transaction.updateRow("components", bullet, { lowStockQuantity: 20 });
  });
  expect(getStockWarnings(store, [addString(5, 2).id])).toMatchObject({
    shortfalls: [],
    lowItems: [{ id: bullet.id }],
  });
  expect(getStockCapacity(store, recipe)).toMatchObject({ roundCount: 20, limitingItemId: bullet.id });
});
