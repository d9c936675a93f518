import { writeRecipeAmmo } from "../../reloading";
import { createTestStore } from "../../store/test-support";
import { getRecipeSnapshot } from "../../trips";

/** Returns a store with a 40 gr recipe, its four untracked components and a trip. */
export const createRecipeLogbook = (store = createTestStore()) => {
  const write = (callback) => store.commit("Test", callback).result;
  const insertRow = (table, fields) => write((transaction) => transaction.insertRow(table, fields));
  const [powder, primer, brass, bullet] = ["powder", "primer", "brass", "bullet"].map((kind) =>
    insertRow("components", { kind, name: `Test ${kind}`, unit: kind === "powder" ? "lb" : "count" }),
  );
  const componentIds = { powderId: powder.id, primerId: primer.id, brassId: brass.id, bulletId: bullet.id };
  const recipe = insertRow("recipes", { name: "Test load", chargeGr: 40, ...componentIds });
  write((transaction) => writeRecipeAmmo(transaction, store, recipe));
  const [ammo] = store.listRows("ammo");
  const gun = insertRow("guns", { name: "Rifle", type: "rifle" });
  const trip = insertRow("trips", { date: "2020-05-01", gunId: gun.id });
  const addEntry = (item, kind, quantity, recordedAt, totalPrice = null) =>
    insertRow("stockEntries", { itemId: item.id, kind, quantity, recordedAt, totalPrice });
  const getStringFields = (roundCount, endedAt, overrides = {}) => ({
    tripId: trip.id,
    gunId: gun.id,
    ammoId: ammo.id,
    state: "ended",
    startedAt: 0,
    endedAt,
    unmeasuredRoundCount: roundCount,
    ...getRecipeSnapshot(store, overrides.ammoId ?? ammo.id),
    ...overrides,
  });
  const addString = (...parameters) => insertRow("shotStrings", getStringFields(...parameters));
  const rows = { powder, primer, brass, bullet, recipe, ammo, gun, trip };
  return { store, write, insertRow, addEntry, getStringFields, addString, ...rows };
};
