import fc from "fast-check";
import { catchBallisticsFailure, computeTimeOfFlightS, solveAtRange, solveAtRanges, solveTrajectory } from ".";
import { METERS_PER_YARD } from "../units";
import { createUniformArbitrary, getFailure, RIFLE_LOAD, SLUG_LOAD } from "./test-support/loads";

const FULL_TABLE = { maxRangeYd: 2000, rowStepYd: 1 };
const solveRow = (overrides, rangeYd = 800) => solveAtRange({ ...RIFLE_LOAD, ...overrides }, rangeYd);
const listRanges = ({ rows }) => rows.map((row) => row.rangeYd);

test("matches py-ballisticcalc at 2,000 yd", () => {
  const row = solveRow({ windMph: 10, windDirDeg: 90 }, 2000);
  const expected = { dropIn: -2442.807, windDriftIn: -354.775, spinDriftIn: 47.342, velocityFps: 923.09, timeS: 4.238 };
  for (const [field, value] of Object.entries(expected)) expect(row[field] / value).toBeCloseTo(1, 3);
});

test("starts at the sight height with the muzzle energy, and no negative zero", () => {
  expect(solveRow({ twistDir: "L", windMph: 10, windDirDeg: 90, inclineDeg: 30 }, 0)).toEqual({
    rangeYd: 0,
    dropIn: -1.75,
    windDriftIn: 0,
    spinDriftIn: 0,
    totalDriftIn: 0,
    velocityFps: expect.closeTo(2700),
    energyFtLb: expect.closeTo(2314.54),
    timeS: 0,
    isSubsonic: false,
  });
});

test("drifts downwind, and drops more into a headwind", () => {
  const solveInWind = (windDirDeg) => solveRow({ windMph: 10, windDirDeg });
  expect(solveInWind(90).windDriftIn).toBeLessThan(-30);
  expect(solveInWind(270).windDriftIn).toBeCloseTo(-solveInWind(90).windDriftIn);
  expect(solveInWind(0).dropIn).toBeLessThan(solveInWind(180).dropIn - 1);
});

test("drifts in the direction of the twist, and not at all without a bullet length", () => {
  expect(solveRow({}).spinDriftIn).toBeGreaterThan(3);
  expect(solveRow({ twistDir: "L" }).spinDriftIn).toBe(-solveRow({}).spinDriftIn);
  expect(solveAtRanges(SLUG_LOAD, [100])).toMatchObject({ stabilityFactor: null, rows: [{ spinDriftIn: 0 }] });
});

test.each([-60, -30, 30, 60])("measures a smaller drop from a line of sight inclined %d°", (inclineDeg) => {
  const ratio =
    solveRow({ inclineDeg, zeroYd: 0, sightHeightIn: 0 }).dropIn / solveRow({ zeroYd: 0, sightHeightIn: 0 }).dropIn;
  expect(Math.abs(ratio - Math.cos((inclineDeg * Math.PI) / 180))).toBeLessThan(0.01);
  expect(solveRow({ inclineDeg }).dropIn).toBeGreaterThan(solveRow({}).dropIn);
});

test("reads humidity as a percentage", () => {
  const computeGainIn = (humidityPct) => solveRow({ tempF: 100, humidityPct }).dropIn - solveRow({ tempF: 100 }).dropIn;
  expect(computeGainIn(100)).toBeGreaterThan(1);
  expect(computeGainIn(1) / computeGainIn(100)).toBeCloseTo(0.01, 2);
});

test("flags exactly the rows under Mach 1", () => {
  const { rows } = solveTrajectory(RIFLE_LOAD, FULL_TABLE);
  const index = rows.findIndex((row) => row.isSubsonic);
  expect(Math.abs(rows[index].velocityFps - 1116.5)).toBeLessThan(1);
  expect(rows.slice(index).every((row) => row.isSubsonic)).toBe(true);
});

test("ends a slug's table with a reason, and the slug never climbs again", () => {
  const { rows, earlyEnd } = solveTrajectory(SLUG_LOAD, FULL_TABLE);
  expect(earlyEnd).toEqual({ reason: "minimum-speed", rangeYd: rows.at(-1).rangeYd });
  expect(rows.every((row, index) => index <= 50 || row.dropIn < rows[index - 1].dropIn)).toBe(true);
  expect(getFailure(() => computeTimeOfFlightS(SLUG_LOAD, 2000))).toEqual({
    code: "distance-unreachable",
    maxRangeYd: earlyEnd.rangeYd,
  });
});

test("includes the last row once", () => {
  expect(solveTrajectory(RIFLE_LOAD, FULL_TABLE).rows).toHaveLength(2001);
  expect(listRanges(solveTrajectory(RIFLE_LOAD, { maxRangeYd: 250, rowStepYd: 100 }))).toEqual([0, 100, 200, 250]);
  const metricSpacing = { maxRangeYd: 2000 / METERS_PER_YARD, rowStepYd: 25 / METERS_PER_YARD };
  expect(solveTrajectory(RIFLE_LOAD, metricSpacing).rows).toHaveLength(81);
});

test("sorts a custom list and interpolates between yards", () => {
  const trajectory = solveAtRanges(RIFLE_LOAD, [501, 500.25, 500, 501]);
  expect(listRanges(trajectory)).toEqual([500, 500.25, 501]);
  const [first, middle, last] = trajectory.rows;
  for (const field of ["dropIn", "velocityFps", "timeS"]) {
    expect((middle[field] - first[field]) / (last[field] - first[field])).toBeCloseTo(0.25, 2);
  }
});

test("gives the same row whatever the spacing", () => {
  const tableRow = solveTrajectory(RIFLE_LOAD, FULL_TABLE).rows[1337];
  expect(solveRow({}, 1337)).toMatchObject({
    dropIn: tableRow.dropIn,
    spinDriftIn: expect.closeTo(tableRow.spinDriftIn, 3),
  });
});

test.each([
  ["bc", 0],
  ["bcModel", "G2"],
  ["muzzleVelocityFps", NaN],
  ["humidityPct", 101],
  ["pressureInHg", 1013],
  ["zeroYd", -1],
  ["tempF", undefined],
  ["rowStepYd", 0],
  ["maxRangeYd", Infinity],
])("refuses %s = %p", (field, value) => {
  const failure = getFailure(() =>
    solveTrajectory({ ...RIFLE_LOAD, [field]: value }, { ...FULL_TABLE, [field]: value }),
  );
  expect(failure).toEqual({ code: "invalid-input", field });
});

test("catchBallisticsFailure rethrows other errors", () => {
  expect(() => catchBallisticsFailure(() => JSON.parse("{"))).toThrow(SyntaxError);
});

test("any storable input gives finite rows in time order or an unreachable zero", () => {
  const overridesArbitrary = fc.record({
    bc: createUniformArbitrary(-5.29, 0.69).map(Math.exp),
    bcModel: fc.constantFrom("G1", "G7"),
    muzzleVelocityFps: createUniformArbitrary(30, 10_000),
    zeroYd: createUniformArbitrary(0, 300),
    tempF: createUniformArbitrary(-60, 140),
    pressureInHg: createUniformArbitrary(12, 33),
    humidityPct: createUniformArbitrary(0, 100),
    windMph: createUniformArbitrary(0, 100),
    windDirDeg: createUniformArbitrary(0, 360),
    inclineDeg: createUniformArbitrary(-90, 90),
  });
  const property = fc.property(overridesArbitrary, (overrides) => {
    const { value, failure } = catchBallisticsFailure(() =>
      solveTrajectory({ ...RIFLE_LOAD, ...overrides }, { maxRangeYd: 4000, rowStepYd: 37.5 }),
    );
    if (failure) return failure.code === "zero-unreachable";
    return value.rows.every(
      (row, index) =>
        Object.values(row).every((field) => Number.isFinite(Number(field))) &&
        (index === 0 || row.timeS > value.rows[index - 1].timeS) &&
        (row.velocityFps >= 700 || row.isSubsonic),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
