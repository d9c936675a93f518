import { renderDopeCard } from "@cloverleaf/core/reports";
import { createId, deriveId } from "@cloverleaf/core/schema";
import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import {
  buildDopeCard,
  CARD_OPTIONS,
  compareZeros,
  convertCardOptions,
  formatMuzzleVelocity,
  formatRangeRow,
  getChangedProfileFields,
  getEnteredConditions,
  getLoadProfileValues,
  getMeasuredVelocityFields,
  getMuzzleVelocity,
  hasNewerTripWeather,
  iterateUsedLoads,
  listAssumptions,
  parseCardRangesYd,
  resolveSetup,
  SAMPLES_PER_STEP,
  saveLoadProfile,
  solveRangeTable,
  suggestAmmoId,
  suggestZerosYd,
} from ".";
import { createTestStore } from "../store/test-support/test-store";

const IMPERIAL = createUnitFormatter(IMPERIAL_UNITS);
const METRIC = createUnitFormatter(METRIC_UNITS, ",");

const createLogbook = (ammoFields = {}) => {
  const store = createTestStore();
  const insertRow = (table, fields) =>
    store.commit("Add", (transaction) => transaction.insertRow(table, fields)).result;
  const gun = insertRow("guns", {
    name: "<b>Tikka</b>",
    type: "rifle",
    sightHeightIn: 1.75,
    zeroYd: 100,
    twistInPerTurn: 8,
  });
  const ammo = insertRow("ammo", {
    name: "Match",
    type: "rifle",
    bc: 0.3,
    bcModel: "G7",
    velocityFps: 2700,
    bulletGr: 140,
    bulletDiameterIn: 0.264,
    ...ammoFields,
  });
  const loadIds = { gunId: gun.id, ammoId: ammo.id };
  const saveProfile = (fields) =>
    store.commit("Save", (transaction) => saveLoadProfile(transaction, store, loadIds, fields)).result;
  return { store, insertRow, gun, loadIds, saveProfile, getLoad: () => resolveSetup(store, loadIds, null).load };
};

test("the setup follows the latest trip until the user chooses, and drops a deleted gun", () => {
  const { store, insertRow, gun, loadIds } = createLogbook();
  const otherGun = insertRow("guns", { name: "Sako", type: "rifle", zeroYd: 100 });
  insertRow("trips", { date: "2026-01-01", gunId: otherGun.id, weather: { tempF: 10 } });
  insertRow("trips", { date: "2026-06-01", ...loadIds, weather: { tempF: 90 } });
  expect(resolveSetup(store, null, null).load).toMatchObject({ loadIds, inputs: { tempF: 90 } });
  expect(resolveSetup(store, null, { weather: { tempF: 40 }, enteredAt: 1 }).load.inputs.tempF).toBe(40);
  expect(resolveSetup(store, { ...loadIds, gunId: otherGun.id }, null).missingFields).toEqual([
    { table: "guns", field: "sightHeightIn" },
  ]);

  store.commit("Delete", (transaction) => transaction.deleteRow("guns", gun));
  expect(resolveSetup(store, loadIds, null)).toMatchObject({ gun: undefined, load: null });
});

test("a gun that fired only in an earlier string of a trip takes the ammo of that string", () => {
  const { store, insertRow, loadIds, saveProfile } = createLogbook();
  const gun = insertRow("guns", { name: "Sako", type: "rifle" });
  const earlierLoad = { gunId: gun.id, ammoId: insertRow("ammo", { name: "Hunting", type: "rifle" }).id };
  const trip = insertRow("trips", { date: "2026-06-01", ...loadIds });
  insertRow("shotStrings", { tripId: trip.id, ...earlierLoad, state: "ended", startedAt: 1 });
  saveProfile({ zeroYd: 200 });
  expect(suggestAmmoId(store, gun.id, loadIds.ammoId)).toBe(earlierLoad.ammoId);
  expect([...iterateUsedLoads(store)]).toMatchObject([loadIds, earlierLoad]);

  store.commit("Delete", (transaction) => transaction.deleteRow("guns", gun));
  expect([...iterateUsedLoads(store)]).toMatchObject([loadIds]);
});

test("a load that was the only choice stays in use after more gear is added", () => {
  const { store, insertRow, loadIds, saveProfile } = createLogbook();
  saveProfile({ measuredVelocityFps: 2650 });
  insertRow("guns", { name: "Sako", type: "rifle" });
  insertRow("ammo", { name: "Hunting", type: "rifle" });
  for (const loadChoice of [null, { gunId: loadIds.gunId, ammoId: null }])
    expect(resolveSetup(store, loadChoice, null).load).toMatchObject({ loadIds });
});

test("a recipe's velocity is never called published", () => {
  const { store, loadIds, getLoad } = createLogbook({ recipeId: createId() });
  expect(formatMuzzleVelocity(getMuzzleVelocity(store, loadIds), IMPERIAL)).toBe("2700 fps from the recipe");
  const card = buildDopeCard(getLoad(), { rangesYd: [100], crosswindsMph: [], unit: "MIL" }, IMPERIAL);
  expect(card.summaryLines[0]).toMatch(/^2700 fps from the recipe/);
  expect(card.notes[0]).toMatch(/^The velocity is the recipe's/);
});

test("another gun takes its own latest ammo, and never ammo of another bore", () => {
  const { store, insertRow, loadIds } = createLogbook({ caliber: "6.5 Creedmoor" });
  const gunId = insertRow("guns", { name: "CZ", type: "rifle", caliber: ".22 LR", zeroYd: 50, sightHeightIn: 1.5 }).id;
  expect(suggestAmmoId(store, loadIds.gunId, loadIds.ammoId)).toBe(loadIds.ammoId);
  expect(suggestAmmoId(store, gunId, loadIds.ammoId)).toBeNull();
  expect(resolveSetup(store, { gunId, ammoId: null }, null).load).toBeNull();

  const ammoId = insertRow("ammo", { name: "Club", type: "rifle" }).id;
  insertRow("trips", { date: "2026-01-01", gunId, ammoId });
  insertRow("trips", { date: "2026-06-01", ...loadIds });
  expect(suggestAmmoId(store, gunId, loadIds.ammoId)).toBe(ammoId);
});

test("a string's average replaces a trued velocity, and is outdated by a later barrel of the same gun", () => {
  const { store, insertRow, loadIds, saveProfile } = createLogbook();
  expect(saveProfile({ trueVelocityFps: 2650, truedAt: 1, zeroYd: 200 }).id).toBe(
    deriveId(loadIds.gunId, loadIds.ammoId),
  );
  expect(saveProfile(getMeasuredVelocityFields({ startedAt: 400, endedAt: 500 }, 2710)).zeroYd).toBe(200);
  insertRow("barrelChanges", { gunId: loadIds.gunId, installedAt: 100 });
  insertRow("barrelChanges", { gunId: deriveId("another gun"), installedAt: 900 });
  expect(getMuzzleVelocity(store, loadIds)).toEqual({ velocityFps: 2710, source: "measured", isOutdated: false });
  insertRow("barrelChanges", { gunId: loadIds.gunId, installedAt: 600 });
  expect(getMuzzleVelocity(store, loadIds).isOutdated).toBe(true);
});

test("an undone first save does not return with the next save", () => {
  const { store, loadIds, saveProfile, getLoad } = createLogbook();
  store.commit("True", (transaction) => saveLoadProfile(transaction, store, loadIds, { trueVelocityFps: 2300 })).undo();
  saveProfile({ zeroYd: 200 });
  expect(getLoad().inputs).toMatchObject({ muzzleVelocityFps: 2700, zeroYd: 200 });
});

test("the profile form writes only what changed, with signs and dates", () => {
  const values = getLoadProfileValues({ zeroOffsetXIn: -0.5, zeroOffsetYIn: 1, measuredVelocityFps: 2700 });
  expect(values).toMatchObject({ horizontalOffsetIn: 0.5, horizontalSide: "Left", verticalSide: "High" });
  const applyChanges = (changes) => getChangedProfileFields({ ...values, ...changes }, changes, 77);
  expect(applyChanges({})).toEqual({});
  expect(applyChanges({ verticalSide: "Low", horizontalOffsetIn: null })).toEqual({
    zeroOffsetYIn: -1,
    zeroOffsetXIn: null,
  });
  expect(applyChanges({ measuredVelocityFps: null, trueVelocityFps: 2690 })).toEqual({
    measuredVelocityFps: null,
    measuredAt: null,
    trueVelocityFps: 2690,
    truedAt: 77,
  });
});

test("states an estimated bullet length, and why a pistol bullet has no spin drift", () => {
  const getText = (ammoFields) =>
    listAssumptions(createLogbook(ammoFields).getLoad(), IMPERIAL)
      .map(({ text }) => text)
      .join(" ");
  expect(getText({})).toMatch(/59 °F.*estimated bullet length of 1\.396 in.*right-hand twist.*no optic/);
  expect(getText({ type: "pistol" })).toContain("No spin drift without: bullet length.");
});

test("metric tables, cards and zeros are in round metres", () => {
  const load = createLogbook().getLoad();
  const { rows } = solveRangeTable(load.inputs, { step: 1, maxRange: 2000 }, METRIC);
  const ranges = rows.map((row) => formatRangeRow(row, { units: METRIC, angleUnit: "MIL", hasSpinDrift: true }).range);
  expect(ranges).toEqual(Array.from({ length: 2001 }, (_value, index) => String(index)));

  const rangesYd = parseCardRangesYd({ ...CARD_OPTIONS.defaultValue, maxRange: 300 }, METRIC).values;
  const card = buildDopeCard(load, { rangesYd, crosswindsMph: [], unit: "MIL" }, METRIC);
  expect(card.rows.map((row) => row.cells[0])).toEqual(["100", "200", "300"]);

  const { distances, paths } = compareZeros(
    { ...load.inputs, inclineDeg: 30, zeroOffsetYIn: 2 },
    suggestZerosYd(100, METRIC),
    METRIC,
  );
  expect(paths[0][distances.indexOf(100) * SAMPLES_PER_STEP].dropIn).toBeCloseTo(0, 2);
  expect(paths[1][distances.indexOf(200) * SAMPLES_PER_STEP].dropIn).toBeCloseTo(0, 2);
});

test.each([IMPERIAL, METRIC])("an unreachable zero leaves the other paths (units %#)", (units) => {
  const { inputs } = createLogbook({ bc: 0.07, bcModel: "G1", velocityFps: 1500 }).getLoad();
  expect(compareZeros(inputs, [50, 4000], units).paths.map(Boolean)).toEqual([true, false]);
});

test("a card's typed lists are converted to new units, and its default winds stay round", () => {
  const options = { ...convertCardOptions(CARD_OPTIONS.defaultValue, IMPERIAL), distancesText: "100, 1,000" };
  expect(convertCardOptions(options, IMPERIAL)).toEqual(options);
  const metricOptions = convertCardOptions(options, METRIC);
  expect(metricOptions).toMatchObject({ distancesText: "91,4 914,4", windSpeedsText: null });
  expect(
    convertCardOptions({ ...metricOptions, windSpeedsText: "4" }, createUnitFormatter(IMPERIAL_UNITS, ",")),
  ).toMatchObject({
    distancesText: "100 1000",
    windSpeedsText: "8,9",
  });
  expect(convertCardOptions({ ...options, distancesText: "100 far" }, METRIC).distancesText).toBe("100 far");
});

test("each pocket card carries the conditions, and names stay text", () => {
  const rangesYd = parseCardRangesYd({ ...CARD_OPTIONS.defaultValue, step: 25 }, IMPERIAL).values;
  const card = buildDopeCard(createLogbook().getLoad(), { rangesYd, crosswindsMph: [10], unit: "MOA" }, IMPERIAL);
  const markup = renderDopeCard(card, "pocket");
  expect(markup.match(/density altitude 0 ft • level \(temperature, pressure, humidity assumed\)/g)).toHaveLength(3);
  expect(markup.match(/<tr>/g)).toHaveLength(40 + 3);
  expect(markup).not.toContain("<b>");
});

test("only entered fields replace the trip's weather, and each is reported once the trip has a newer reading", () => {
  const { store, insertRow } = createLogbook();
  let enteredConditions = null;
  const getSetup = () => resolveSetup(store, null, enteredConditions);
  const enterWeather = (fields) => {
    const weather = { ...getSetup().conditions.weather, ...fields };
    enteredConditions = getEnteredConditions(getSetup(), { weather }, Date.parse("2026-12-01"));
  };
  insertRow("trips", { date: "2026-06-01", weather: { tempF: 80, pressureInHg: 30, humidityPct: 50 } });
  enterWeather({ tempF: 90, humidityPct: null });
  expect(getSetup().load.inputs).toMatchObject({ tempF: 90, pressureInHg: 30, humidityPct: 0 });
  expect(hasNewerTripWeather(getSetup())).toBe(false);

  insertRow("trips", { date: "2026-11-01", weather: { tempF: 20, pressureInHg: 22, windDirDeg: 270 } });
  enterWeather({ windMph: 5 });
  expect(getSetup().load.inputs).toMatchObject({ tempF: 90, pressureInHg: 22, windMph: 5 });
  expect(hasNewerTripWeather(getSetup())).toBe(true);
  enterWeather({ tempF: 25 });
  expect(hasNewerTripWeather(getSetup())).toBe(false);

  insertRow("trips", { date: "2026-12-10", weather: { pressureInHg: 25 } });
  expect(getSetup().load.inputs).toMatchObject({ pressureInHg: 25, windMph: 5, windDirDeg: 270 });
  expect(hasNewerTripWeather(getSetup())).toBe(true);
  insertRow("trips", { date: "2026-12-11", weather: { source: "manual" } });
  expect(hasNewerTripWeather(getSetup())).toBe(false);
});

test("conditions stored by release 1.1 keep their values, and the trip that they replaced is not reported", () => {
  const { store, insertRow } = createLogbook();
  insertRow("trips", { date: "2026-06-01", weather: { tempF: 80, pressureInHg: 30 } });
  const weather = { tempF: 90, pressureInHg: 30, humidityPct: null, windMph: null, windDirDeg: null };
  const enteredAt = Date.parse("2026-12-01");
  const setup = resolveSetup(store, null, { weather, inclineDeg: 10, enteredAt });
  expect(setup.load.inputs).toMatchObject({ tempF: 90, pressureInHg: 30, inclineDeg: 10 });
  expect(hasNewerTripWeather(setup)).toBe(false);
  const editedConditions = getEnteredConditions(setup, { weather: { ...weather, windMph: 5 } }, enteredAt);
  expect(hasNewerTripWeather(resolveSetup(store, null, editedConditions))).toBe(false);
});
