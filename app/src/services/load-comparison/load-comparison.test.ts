import { regressVelocityOnTemperature } from "@cloverleaf/core/statistics";
import { createUnitFormatter, IMPERIAL_UNITS, METRIC_UNITS } from "@cloverleaf/core/units";
import {
  describeRegression,
  formatSlope,
  listFiredLoads,
  listTemperatureObservations,
  rankByDispersion,
  rankByVelocitySpread,
} from ".";
import { listBarrelSpans } from "../upkeep";
import { createGunLogbook } from "../upkeep/test-support/gun-logbook";

const date = "2026-06-01";

const createFixture = () => {
  const logbook = createGunLogbook();
  const { store, gun, addRow } = logbook;
  const getLoads = (barrelIndex = 0) =>
    listFiredLoads(store, gun.id, listBarrelSpans(store, gun)[barrelIndex], createUnitFormatter(IMPERIAL_UNITS));
  /** The photo is 10 in square. Each hole lies `holeOffsetsIn` to the right of its group's aim point. */
  const addSheet = (trip, groups) => {
    const scale = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, lengthIn: 10 };
    const photoId = addRow("targetPhotos", {
      tripId: trip.id,
      fileRef: trip.id,
      widthPx: 1000,
      heightPx: 1000,
      takenAt: 0,
      scale,
    }).id;
    return groups.map(({ holeOffsetsIn, stringId }, index) => {
      const y = (index + 1) / 10;
      const group = addRow("groups", { photoId, index, stringId, aimPoint: { x: 0.5, y } });
      for (const offsetIn of holeOffsetsIn)
        addRow("impacts", { photoId, groupId: group.id, x: 0.5 + offsetIn / 10, y, source: "manual" });
      return group;
    });
  };
  return { ...logbook, getLoads, addSheet, rankGroups: () => rankByDispersion(store, getLoads().loads, "MIL") };
};

test("SD is pooled about each string's average, and other charges and components are other loads", () => {
  const { store, addRow, addTrip, getLoads } = createFixture();
  const [primerId, otherPrimerId] = ["BR2", "210M"].map(
    (name) => addRow("components", { kind: "primer", name, unit: "count" }).id,
  );
  addTrip({ date }, [
    { chargeGr: 41, primerId, velocitiesFps: [2690, 2700, 2710] },
    { chargeGr: 41.0000001, primerId, velocitiesFps: [2780, 2820] },
    { chargeGr: 41.5, primerId, velocitiesFps: [2745, 2750, 2755] },
    { chargeGr: 41, primerId: otherPrimerId, velocitiesFps: [2670, 2700, 2730] },
    { chargeGr: 42, primerId, velocitiesFps: [2800] },
    { ammoId: null, velocitiesFps: [2000, 2001] },
  ]);
  expect(
    rankByVelocitySpread(store, getLoads().loads).map(({ load, estimate, averageFps }) => [
      load.name,
      estimate.value,
      averageFps,
    ]),
  ).toEqual([
    ["Match, 41.5 gr, BR2", 5, 2750],
    ["Match, 41 gr, BR2", expect.closeTo(Math.sqrt(1000 / 3)), 2740],
    ["Match, 41 gr, 210M", 30, 2700],
  ]);
});

test("two lots of one powder have different load names", () => {
  const { addRow, addTrip, getLoads } = createFixture();
  for (const lot of ["A1", "B2"])
    addTrip({ date }, [{ powderId: addRow("components", { kind: "powder", name: "N140", unit: "kg", lot }).id }]);
  expect(
    getLoads()
      .loads.map(({ name }) => name)
      .sort(),
  ).toEqual(["Match, N140, lot A1", "Match, N140, lot B2"]);
});

test("each barrel has its own strings", () => {
  const { store, gun, addRow, addTrip, getLoads } = createFixture();
  const { shotStrings } = addTrip({ date }, [{ velocitiesFps: [2600, 2610] }, { velocitiesFps: [2700, 2710] }]);
  addRow("barrelChanges", { gunId: gun.id, installedAt: shotStrings[1].startedAt });
  expect([0, 1].map((index) => rankByVelocitySpread(store, getLoads(index).loads)[0].averageFps)).toEqual([2705, 2605]);
});

test("groups pool as angles, one with no distance is left out, and grid hits do not duplicate a photo", () => {
  const { addRow, addTrip, addSheet, rankGroups } = createFixture();
  for (const [distanceYd, widthIn] of [
    [100, 0.72],
    [300, 2.16],
    [null, 4],
  ]) {
    const { trip, shotStrings } = addTrip({ date, distanceYd }, [{}]);
    const stringId = shotStrings[0].id;
    addSheet(trip, [{ stringId, holeOffsetsIn: [0, widthIn] }]);
    for (const xIn of [0, widthIn]) addRow("impacts", { stringId, xIn, yIn: 0, source: "manual" });
  }
  const { results, unknownDistanceCount } = rankGroups();
  expect(unknownDistanceCount).toBe(1);
  expect(results[0].holes.map(({ x }) => Math.abs(x))).toEqual(Array(4).fill(expect.closeTo(0.1, 6)));
  expect(results[0].estimate.value).toBeCloseTo(0.1 * Math.sqrt(Math.PI / 2), 6);
});

test("one shot a bull forms one group about the aim points", () => {
  const { addTrip, addSheet, rankGroups } = createFixture();
  addSheet(addTrip({ date, distanceYd: 100 }, []).trip, [{ holeOffsetsIn: [-0.36] }, { holeOffsetsIn: [0.36] }]);
  expect(rankGroups().results).toMatchObject([{ groupCount: 1, estimate: { value: expect.closeTo(0.1253, 4) } }]);
});

test("a group with no string follows its ladder step, and is ambiguous on a trip with two loads", () => {
  const { addRow, addTrip, addSheet, getLoads, rankGroups } = createFixture();
  const recipeId = addRow("recipes", { name: "Handload", chargeGr: 40 }).id;
  addRow("ammo", { name: "Handload", type: "rifle", recipeId });
  const { trip } = addTrip({ date, distanceYd: 100 }, [{ chargeGr: 30 }, { chargeGr: 31 }]);
  const [group] = addSheet(trip, [{ holeOffsetsIn: [0, 1] }, { holeOffsetsIn: [0, 2] }]);
  addRow("ladderSteps", {
    ladderTestId: addRow("ladderTests", { name: "Ladder", recipeId }).id,
    chargeGr: 42,
    groupId: group.id,
  });
  expect(getLoads().ambiguousGroupCount).toBe(1);
  expect(rankGroups().results.map(({ load }) => load.name)).toEqual(["Handload, 42 gr"]);
});

test("a trip gives one average weighted by shots, and two trips give no verdict", () => {
  const { store, addTrip, getLoads } = createFixture();
  addTrip({ date, weather: { tempF: 0 } }, [{ velocitiesFps: [2700, 2700, 2700] }, { velocitiesFps: [2740] }]);
  addTrip({ date, weather: { tempF: 80 } }, [{ velocitiesFps: [2790] }]);
  addTrip({ date }, [{ velocitiesFps: [2500] }]);
  addTrip({ date, weather: { tempF: 50 } }, [{ unmeasuredRoundCount: 5 }]);
  const observations = listTemperatureObservations(store, getLoads().loads[0]);
  expect(observations).toEqual([
    { tempF: 0, velocityFps: 2710 },
    { tempF: 80, velocityFps: 2790 },
  ]);
  expect(describeRegression(regressVelocityOnTemperature(observations))).toMatch(/takes a third/);
});

test("1 fps per °F is 0.55 m/s per °C", () => {
  expect(formatSlope(1, createUnitFormatter(METRIC_UNITS, ","))).toBe("+0,55");
});
