import fc from "fast-check";
import { getInventory } from ".";
import { archiveRecipe, repairRecipeAmmo, writeRecipeAmmo } from "../reloading";
import { countTotalRounds } from "../round-counts";
import { createTestReplica } from "../store/test-support";
import { createTestApi, startSyncServer } from "../sync/test-support/sync-server";
import { appendManualShot } from "../trips";
import { createRecipeLogbook } from "./test-support/stocked-logbook";

let server;
beforeAll(async () => (server = await startSyncServer()));
afterAll(() => server.close());

/** Returns two synced devices. Their shared counter clock makes the later of two edits win. */
const openDevices = async () => {
  await server.resetState();
  let time = 0;
  const devices = [0, 1].map(() =>
    createTestReplica({ api: createTestApi(server.sendRequest), getCurrentTime: () => (time += 10) }),
  );
  const syncDevices = async (deviceIndexes) => {
    for (const index of deviceIndexes) await devices[index].syncEngine.syncNow();
  };
  const logbook = createRecipeLogbook(devices[0].store);
  const items = [logbook.powder, logbook.primer, logbook.bullet];
  items.forEach((item, index) => logbook.addEntry(item, "count", [2_000, 20, 200][index], 0));
  const sharedStrings = [1, 2].map((endedAt) => logbook.addString(5, endedAt));
  await syncDevices([0, 1]);
  return { ...logbook, stores: devices.map(({ store }) => store), items, sharedStrings, syncDevices };
};

const ACTION_KINDS = ["purchase", "count", "endString", "addShot", "editString", "deleteString"];

const runOfflineActions = async (actions, syncOrder) => {
  const { stores, items, sharedStrings, gun, getStringFields, syncDevices } = await openDevices();
  actions.forEach(({ deviceIndex, kind, targetIndex, quantity, hour }, actionIndex) => {
    const store = stores[deviceIndex];
    const shotString = sharedStrings[targetIndex % 2];
    const recordedAt = 100 * hour + actionIndex;
    store.commit(kind, (transaction) => {
      if (kind === "purchase" || kind === "count")
        transaction.insertRow("stockEntries", { itemId: items[targetIndex].id, kind, quantity, recordedAt });
      if (kind === "endString")
        transaction.insertRow("shotStrings", getStringFields(quantity, recordedAt, { chargeGr: 41.3 }));
      if (store.isDeleted("shotStrings", shotString.id)) return;
      if (kind === "addShot") appendManualShot(transaction, store, shotString.id, 2700);
      if (kind === "editString") transaction.updateRow("shotStrings", shotString, { unmeasuredRoundCount: quantity });
      if (kind === "deleteString") transaction.deleteRow("shotStrings", shotString);
    });
  });
  await syncDevices(syncOrder);
  return stores.map((store) => ({
    quantities: items.map(({ id }) => getInventory(store).get(id).quantity),
    roundCount: countTotalRounds(store, "gunId", gun),
  }));
};

test("strings ended on two offline devices both count", async () => {
  const actions = [0, 1].map((deviceIndex) => ({
    deviceIndex,
    kind: "endString",
    targetIndex: 0,
    quantity: 10,
    hour: 1,
  }));
  const expected = { quantities: [774, 0, 170], roundCount: 30 };
  expect(await runOfflineActions(actions, [0, 1, 0])).toEqual([expected, expected]);
});

test("stock and round counts are the same whichever offline device syncs first", async () => {
  const action = fc.record({
    deviceIndex: fc.nat(1),
    kind: fc.constantFrom(...ACTION_KINDS),
    targetIndex: fc.nat(2),
    quantity: fc.nat(30),
    hour: fc.integer({ min: 1, max: 9 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 4, maxLength: 14 }), async (actions) => {
      const totals = [
        ...(await runOfflineActions(actions, [0, 1, 0])),
        ...(await runOfflineActions(actions, [1, 0, 1])),
      ];
      expect(totals).toEqual(totals.map(() => totals[0]));
    }),
    { seed: 6, numRuns: 25 },
  );
}, 120_000);

test.each([
  [
    "edit",
    (transaction, store, recipe) =>
      writeRecipeAmmo(transaction, store, transaction.updateRow("recipes", recipe, { bc: 0.5 })),
  ],
  ["deletion", archiveRecipe],
])("a recipe's ammo is repaired after the recipe's %s loses a conflict", async (_name, writeLosingChange) => {
  const { stores, recipe, ammo, syncDevices } = await openDevices();
  stores[0].commit("Test", (transaction) => writeLosingChange(transaction, stores[0], recipe));
  stores[1].commit("Test", (transaction) => transaction.updateRow("recipes", recipe, { notes: "Later edit" }));
  await syncDevices([0, 1, 0]);
  const expected = [{ ...ammo, updatedAt: expect.any(Number) }];
  expect(stores[0].listRows("ammo")).not.toEqual(expected);
  stores.forEach(repairRecipeAmmo);
  await syncDevices([0, 1, 0]);
  for (const store of stores) expect(store.listRows("ammo")).toEqual(expected);
});
