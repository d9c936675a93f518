import { createId } from "@cloverleaf/core/schema";
import { createUnitFormatter, IMPERIAL_UNITS } from "@cloverleaf/core/units";
import { createTestStore } from "../../../services/store/test-support";
import { filterTrips, getTripSearchText } from "./trip-filters";

const units = createUnitFormatter(IMPERIAL_UNITS);

/** Returns a trip whose default gun is the Tikka. */
const createTrip = () => {
  const store = createTestStore();
  const insertRow = (table, fields) =>
    store.commit("Test", (transaction) => transaction.insertRow(table, fields)).result;
  const guns = ["Tikka", "Glock"].map((name) => insertRow("guns", { name, type: "rifle" }));
  const ammo = insertRow("ammo", { name: "Match", type: "rifle", lot: "A17" });
  const trip = insertRow("trips", { date: "2026-06-02", gunId: guns[0].id, ammoId: ammo.id, distanceYd: 600 });
  return { store, insertRow, guns, trip };
};

const CHILD_FIELDS = {
  shotStrings: { state: "ended", startedAt: 1 },
  targetPhotos: { fileRef: createId(), widthPx: 1, heightPx: 1, takenAt: 1 },
};

test.each([
  [{}, ["Tikka"]],
  [{ shotStrings: "Glock" }, ["Glock"]],
  [{ targetPhotos: "Glock" }, ["Glock"]],
  [{ shotStrings: null }, ["Tikka"]],
  [{ shotStrings: "Glock", targetPhotos: null }, ["Tikka", "Glock"]],
])("a trip with the guns %j is filtered and searched by %j", (gunNamesByTable, expectedNames) => {
  const { store, insertRow, guns, trip } = createTrip();
  for (const [table, gunName] of Object.entries(gunNamesByTable))
    insertRow(table, { ...CHILD_FIELDS[table], tripId: trip.id, gunId: guns.find(({ name }) => name === gunName)?.id });
  const listNames = (isMatch) => guns.filter(isMatch).map(({ name }) => name);
  expect(listNames(({ id }) => filterTrips(store, [trip], { gunId: id }).length > 0)).toEqual(expectedNames);
  expect(listNames(({ name }) => getTripSearchText(store, trip, units).includes(name))).toEqual(expectedNames);
});

test.each(["2 June 2026", "600 yd", "lot A17"])("the search text contains %p", (expectedText) => {
  const { store, trip } = createTrip();
  expect(getTripSearchText(store, trip, units)).toContain(expectedText);
});
