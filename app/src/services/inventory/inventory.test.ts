import { getHandloadCost, getInventory, getStringCosts, listShortfalls, trackShortfalls } from ".";
import { appendManualShot } from "../trips";
import { createRecipeLogbook } from "./test-support/stocked-logbook";

const listQuantities = (store, items) => items.map(({ id }) => getInventory(store).get(id)?.quantity);

test("a string takes its own charge, a primer and a bullet for each round, and deleting it returns them", () => {
  const { store, write, addEntry, addString, powder, primer, brass, bullet } = createRecipeLogbook();
  const items = [powder, primer, brass, bullet];
  items.forEach((item) => addEntry(item, "count", 1000, 1));
  addString(9, null, { state: "recording" });
  const shotString = addString(5, 2, { chargeGr: 41.3 });
  expect(listQuantities(store, items)).toEqual([793.5, 995, 1000, 995]);
  write((transaction) => transaction.deleteRow("shotStrings", shotString));
  expect(listQuantities(store, items)).toEqual([1000, 1000, 1000, 1000]);
});

test("a clamped string reports the shortfall of tracked items only, and returns only what it took", () => {
  const { store, write, addEntry, addString, primer, bullet } = createRecipeLogbook();
  addEntry(primer, "count", 2, 1);
  const shotString = addString(5, 2);
  expect(listQuantities(store, [primer, bullet])).toEqual([0, undefined]);
  expect(listShortfalls(store, [shotString.id])).toEqual([{ itemId: primer.id, quantity: 3 }]);
  write((transaction) => transaction.deleteRow("shotStrings", shotString));
  expect(listQuantities(store, [primer])).toEqual([2]);
});

test("a reopened string is taken once, with the shots added to it", () => {
  const { store, write, addEntry, addString, primer } = createRecipeLogbook();
  addEntry(primer, "count", 6, 1);
  const shotString = addString(5, 2, { state: "recording" });
  expect(listQuantities(store, [primer])).toEqual([1]);
  for (const velocityFps of [2700, 2710])
    write((transaction) => appendManualShot(transaction, store, shotString.id, velocityFps));
  expect(listShortfalls(store, [shotString.id])).toEqual([{ itemId: primer.id, quantity: 1 }]);
});

test("a backdated string warns when it takes a later string's stock, and not when it predates the tracking", () => {
  const { store, addEntry, addString, primer } = createRecipeLogbook();
  addEntry(primer, "count", 10, 10);
  addString(8, 30);
  expect(listShortfalls(store, [addString(50, 5).id])).toEqual([]);
  expect(listShortfalls(store, [addString(5, 20).id])).toEqual([{ itemId: primer.id, quantity: 3 }]);
});

test("cost is null, then partial, then complete as prices become known", () => {
  const { store, write, addEntry, recipe, powder, primer, brass, bullet } = createRecipeLogbook();
  expect(getHandloadCost(store, recipe)).toBeNull();
  addEntry(powder, "purchase", 7000, 1, 70);
  expect(getHandloadCost(store, recipe)).toEqual({ amount: expect.closeTo(0.4), isPartial: true });
  addEntry(primer, "purchase", 1000, 1, 100);
  addEntry(bullet, "purchase", 100, 1, 50);
  addEntry(brass, "purchase", 100, 1, 120);
  expect(getHandloadCost(store, recipe)).toEqual({ amount: expect.closeTo(1), isPartial: false });
  write((transaction) => transaction.updateRow("components", brass, { caseLifeFiringCount: 10 }));
  expect(getHandloadCost(store, recipe).amount).toBeCloseTo(1.12);
});

test("a string costs the average price of the stock on hand at its time", () => {
  const { store, insertRow, addEntry, addString } = createRecipeLogbook();
  const factoryAmmo = insertRow("ammo", { name: "Factory", type: "rifle" });
  addEntry(factoryAmmo, "purchase", 20, 10, 20);
  addEntry(factoryAmmo, "purchase", 10, 30, 30);
  const shotStrings = [5, 20, 40].map((endedAt) => addString(10, endedAt, { ammoId: factoryAmmo.id }));
  const unpricedString = addString(10, 50);
  const costs = getStringCosts(store);
  expect([...shotStrings, unpricedString].map(({ id }) => costs.get(id)?.amount)).toEqual([10, 10, 20, undefined]);
  expect(getStringCosts(store)).toBe(costs);
  expect(listQuantities(store, [factoryAmmo])).toEqual([10]);
});

test("an edit reports a shortfall only when it causes or increases one", () => {
  const { store, write, addEntry, addString, primer } = createRecipeLogbook();
  addEntry(primer, "count", 6, 1);
  const shotString = addString(5, 2);
  const editString = (fields) =>
    trackShortfalls(store, [shotString.id], () =>
      write((transaction) => transaction.updateRow("shotStrings", shotString, fields)),
    ).shortfalls;
  expect(editString({ unmeasuredRoundCount: 9 })).toMatchObject([{ item: { id: primer.id }, quantity: 3 }]);
  expect(editString({ notes: "Mirage" })).toEqual([]);
  expect(editString({ unmeasuredRoundCount: 8 })).toEqual([]);
});

test("strings of one ammo consume and cost their own charges, and a recording string leaves the ledgers cached", () => {
  const { store, write, addEntry, addString, powder } = createRecipeLogbook();
  addEntry(powder, "purchase", 7000, 1, 70);
  const shotStrings = [40, 42, 40].map((chargeGr) => addString(10, 2, { chargeGr }));
  const inventory = getInventory(store);
  expect(inventory.get(powder.id).quantity).toBe(7000 - 1220);
  expect(shotStrings.map(({ id }) => getStringCosts(store).get(id).amount.toFixed(2))).toEqual([
    "4.00",
    "4.20",
    "4.00",
  ]);

  const recordingString = addString(0, null, { state: "recording" });
  write((transaction) => appendManualShot(transaction, store, recordingString.id, 2700));
  expect(getInventory(store)).toBe(inventory);
});
