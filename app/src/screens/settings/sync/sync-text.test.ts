import { createId } from "@cloverleaf/core/schema";
import { createUnitFormatter, METRIC_UNITS } from "@cloverleaf/core/units";
import { createTestStore } from "../../../services/store/test-support";
import { describeNotice } from "./sync-text";

const units = createUnitFormatter(METRIC_UNITS);
const createNotice = (kind, table, payload, op = "update") => ({
  kind,
  change: { table, rowId: payload.id, op, payload },
});

test("a conflict names the record and lists the differing fields in the user's units", () => {
  const store = createTestStore();
  const { range, trip } = store.commit("Test", (transaction) => ({
    range: transaction.insertRow("ranges", { name: "Quarry" }),
    trip: transaction.insertRow("trips", { date: "2026-06-01", distanceYd: 100 }),
  })).result;
  expect(
    describeNotice(
      createNotice("conflict", "trips", { ...trip, updatedAt: 1, distanceYd: 1000, rangeId: range.id }),
      store,
      units,
    ),
  ).toMatchObject({
    title: "Trip: 1 Jun 2026",
    differences: [
      { label: "distance", currentText: "91 m", otherText: "914 m" },
      { label: "range", currentText: "--", otherText: "Quarry" },
    ],
  });
});

test("a notice for a table of a later release is still described", () => {
  expect(
    describeNotice(createNotice("rejected", "bipods", { id: "x", name: "Atlas" }), createTestStore(), units).title,
  ).toBe("Record: Atlas");
});

test("a string whose trip was deleted is named by its time", () => {
  const payload = { id: "x", tripId: "deleted", startedAt: new Date(2026, 5, 1, 9, 30).getTime() };
  expect(describeNotice(createNotice("orphan", "shotStrings", payload), createTestStore(), units).title).toBe(
    "String: 1 Jun 2026 09:30",
  );
});

test("a conflict uses the forms' labels, and shows a difference in the zero weather", () => {
  const store = createTestStore();
  const { recipe, profile } = store.commit("Test", (transaction) => ({
    recipe: transaction.insertRow("recipes", { name: "Match", coalIn: 2.8 }),
    profile: transaction.insertRow("loadProfiles", {
      gunId: transaction.insertRow("guns", { name: "Tikka", type: "rifle" }).id,
      ammoId: transaction.insertRow("ammo", { name: "Match", type: "rifle" }).id,
      zeroWeather: { tempF: 32 },
    }),
  })).result;
  const listDifferences = (table, payload) =>
    describeNotice(createNotice("conflict", table, payload), store, units).differences;
  expect(listDifferences("recipes", { ...recipe, coalIn: 3 })).toEqual([
    { label: "overall length", currentText: "71.12 mm", otherText: "76.20 mm" },
  ]);
  expect(listDifferences("loadProfiles", { ...profile, zeroWeather: { tempF: 50 } })).toEqual([
    { label: "zero weather", currentText: "0 °C", otherText: "10 °C" },
  ]);
});

test("a load profile is named by its gun and ammo, and its fields as in its form", () => {
  const store = createTestStore();
  const profile = store.commit("Test", ({ insertRow }) =>
    insertRow("loadProfiles", {
      gunId: insertRow("guns", { name: "Tikka", type: "rifle" }).id,
      ammoId: insertRow("ammo", { name: "Match", type: "rifle" }).id,
    }),
  ).result;
  const notice = createNotice("conflict", "loadProfiles", { ...profile, zeroYd: 200, zeroOffsetYIn: 1 });
  expect(describeNotice(notice, store, units)).toMatchObject({
    title: "Load profile: Tikka • Match",
    differences: [{ label: "zero distance" }, { label: "height offset" }],
  });
});

test("differing values with the same text are listed, unless they are numbers", () => {
  const store = createTestStore();
  const group = store.commit("Test", ({ insertRow }) =>
    insertRow("groups", { photoId: createId(), index: 0, aimPoint: { x: 0.5, y: 0.5 }, distanceYd: 100 }),
  ).result;
  const payload = { ...group, aimPoint: { x: 0.2, y: 0.5 }, distanceYd: 100.001, stringId: null };
  expect(describeNotice(createNotice("conflict", "groups", payload), store, units).differences).toEqual([
    { label: "aim point", currentText: "set", otherText: "a different one" },
  ]);
});

test("a losing deletion offers to delete only a row that still exists", () => {
  const store = createTestStore();
  const note = store.commit("Test", ({ insertRow }) => insertRow("notes", { title: "Torque" })).result;
  const notice = createNotice("conflict", "notes", note, "delete");
  expect(describeNotice(notice, store, units).action).toBe("delete");
  store.commit("Test", ({ deleteRow }) => deleteRow("notes", note));
  expect(describeNotice(notice, store, units)).toMatchObject({
    explanation: "It was deleted on two devices.",
    action: null,
  });
});
