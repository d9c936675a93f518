import { collectChunks } from "@cloverleaf/core/archive/test-support";
import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { createTestStore } from "../store/test-support";
import { exportAllSheets, exportSheet, SHEET_TITLES } from ".";

const firedAt = new Date(2026, 4, 1, 9, 5, 7).getTime();
const logbook = createTestStore();
const { gun, shotString } = logbook.commit("Seed", ({ insertRow, deleteRow }) => {
  const gun = insertRow("guns", { name: "=Tikka", type: "rifle", initialRoundCount: 10 });
  deleteRow("guns", gun);
  const trip = insertRow("trips", { date: "2026-05-01", weather: { tempF: 14, pressureInHg: 29.53 } });
  const setup = { tripId: trip.id, gunId: gun.id, distanceYd: 100 };
  const shotString = insertRow("shotStrings", { ...setup, state: "ended", startedAt: firedAt });
  for (const [index, velocityFps] of [2700, 2710, 2690, null].entries())
    insertRow("shots", { stringId: shotString.id, firedAt: firedAt + index, velocityFps, source: "chrono" });
  insertRow("shots", { stringId: null, firedAt, velocityFps: 1000, source: "chrono" });
  for (const xIn of [0, 1]) insertRow("impacts", { stringId: shotString.id, xIn, yIn: -2, source: "manual" });
  return { gun, shotString };
}).result;

const readSheet = async (title, units = createUnitFormatter(IMPERIAL_UNITS), store = logbook) => {
  const bytes = await collectChunks((writeChunk) => exportSheet({ logbook: store, units }, title, writeChunk));
  return Papa.parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;
};

test("a shot's line names its trip, string and archived gun, and unassigned shots come last", async () => {
  const rows = await readSheet("Shots");
  expect(rows.map((row) => row["Velocity (fps)"])).toEqual(["2700", "2710", "2690", "", "1000"]);
  expect(rows[1]).toMatchObject({
    Trip: "2026-05-01",
    Gun: "'=Tikka",
    String: "String 1",
    Shot: "2",
    Fired: "2026-05-01 09:05:07",
    "String ID": shotString.id,
  });
  expect(rows[4]).toMatchObject({ Trip: "", Gun: "", String: "" });
});

test("includes the derived figures", async () => {
  expect(await readSheet("Strings")).toMatchObject([
    { Rounds: "4", "Average (fps)": "2700", "SD (fps)": "10", "Gun ID": gun.id },
  ]);
  expect(await readSheet("Guns")).toMatchObject([{ "Round count": "14", Deleted: "yes" }]);
  expect(await readSheet("Groups")).toMatchObject([
    { "Size (in)": "1", "Size (MOA)": "0.955", "Offset up (in)": "-2" },
  ]);
  expect((await readSheet("Holes")).map((row) => row["Right (in)"]).sort()).toEqual(["0", "1"]);
});

test("a group with no string names its trip's gun and ammo, unless the trip's strings differ in them", async () => {
  const store = createTestStore();
  const insertRow = (table, fields) =>
    store.commit("Seed", (transaction) => transaction.insertRow(table, fields)).result.id;
  const gunId = insertRow("guns", { name: "Tikka", type: "rifle" });
  const ammoIds = ["Match", "Hunting"].map((name) => insertRow("ammo", { name, type: "rifle" }));
  const tripId = insertRow("trips", { date: "2026-05-01", gunId, ammoId: ammoIds[0] });
  const scale = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, lengthIn: 10 };
  const photoId = insertRow("targetPhotos", {
    tripId,
    fileRef: tripId,
    widthPx: 900,
    heightPx: 900,
    takenAt: 1,
    scale,
  });
  const groupId = insertRow("groups", { photoId, index: 0 });
  insertRow("impacts", { photoId, groupId, x: 0.5, y: 0.5, source: "manual" });
  expect(await readSheet("Groups", undefined, store)).toMatchObject([{ Gun: "Tikka", Ammo: "Match" }]);
  for (const ammoId of ammoIds) insertRow("shotStrings", { tripId, gunId, ammoId, state: "ended", startedAt: 1 });
  expect(await readSheet("Holes", undefined, store)).toMatchObject([{ Gun: "Tikka", Ammo: "" }]);
});

test("follows the user's units and decimal separator", async () => {
  const units = createUnitFormatter(METRIC_UNITS, ",");
  expect((await readSheet("Shots", units))[0]).toMatchObject({ "Velocity (m/s)": "822,96", "Distance (m)": "91,44" });
  expect(await readSheet("Trips", units)).toMatchObject([
    { "Weather: Temperature (°C)": "-10", "Weather: Pressure (hPa)": "1000" },
  ]);
});

test("the zip file holds every sheet, each with distinct headers", async () => {
  const context = { logbook, units: createUnitFormatter(IMPERIAL_UNITS) };
  const files = Object.values(unzipSync(await collectChunks((writeChunk) => exportAllSheets(context, writeChunk))));
  expect(files).toHaveLength(SHEET_TITLES.length);
  for (const bytes of files) {
    const [headers] = Papa.parse(strFromU8(bytes)).data;
    expect([...new Set(headers)]).toEqual(headers);
  }
});
