import { computeZeroCorrection, replaceZero, solveAtRange, solvePointBlankZero, solveTrajectory } from ".";
import { getFailure, RIFLE_LOAD, SLUG_LOAD } from "./test-support/loads";

const COLD_AIR = { tempF: 0, pressureInHg: 30.5, humidityPct: 0 };

test.each([1, 25, 109.36, 1000, 2000])("zeroes at %d yd", (zeroYd) => {
  expect(solveAtRange({ ...RIFLE_LOAD, zeroYd }, zeroYd).dropIn).toBeCloseTo(0, 2);
});

test("reports an unreachable zero", () => {
  expect(getFailure(() => solveAtRange({ ...SLUG_LOAD, zeroYd: 1500 }, 100))).toEqual({ code: "zero-unreachable" });
});

test("applies the zero offset as an angle", () => {
  const inputs = { ...RIFLE_LOAD, twistInPerTurn: null, zeroOffsetXIn: -0.5, zeroOffsetYIn: 2 };
  expect(solveAtRange(inputs, 100)).toMatchObject({ dropIn: expect.closeTo(2), totalDriftIn: -0.5 });
  expect(solveAtRange(inputs, 500)).toMatchObject({
    dropIn: expect.closeTo(solveAtRange(RIFLE_LOAD, 500).dropIn + 10, 1),
    totalDriftIn: -2.5,
  });
});

test("a gun zeroed in dense air shoots high in thinner air", () => {
  expect(solveAtRange({ ...RIFLE_LOAD, zeroYd: 600, zeroAtmosphere: COLD_AIR }, 600).dropIn).toBeGreaterThan(2);
});

describe("solvePointBlankZero", () => {
  test.each([
    ["a rifle", RIFLE_LOAD, 8],
    ["a slug", SLUG_LOAD, 6],
    ["a sight above the target's radius", { ...RIFLE_LOAD, sightHeightIn: 2.6 }, 2],
    ["a stored offset", { ...RIFLE_LOAD, zeroOffsetYIn: 2, zeroAtmosphere: COLD_AIR }, 100],
  ])("touches the top of the target and leaves at the bottom for %s", (_, load, diameterIn) => {
    const zero = solvePointBlankZero(load, diameterIn);
    const inputs = replaceZero(load, zero.farZeroYd);
    const dropsIn = solveTrajectory(inputs, { maxRangeYd: zero.maxRangeYd, rowStepYd: 1 }).rows.map(
      (row) => row.dropIn,
    );
    expect(Math.max(...dropsIn)).toBeCloseTo(diameterIn / 2, 2);
    expect(dropsIn.at(-1)).toBeCloseTo(-diameterIn / 2, 2);
    expect(solveAtRange(inputs, zero.nearZeroYd).dropIn).toBeCloseTo(0, 2);
    expect(solveAtRange(inputs, zero.minRangeYd).dropIn).toBeCloseTo(-Math.min(diameterIn / 2, load.sightHeightIn), 2);
    expect(zero.nearZeroYd).toBeLessThan(zero.apexYd);
  });

  test("refuses a zero diameter and a bullet that is too slow", () => {
    expect(getFailure(() => solvePointBlankZero(RIFLE_LOAD, 0))).toMatchObject({ field: "targetDiameterIn" });
    expect(getFailure(() => solvePointBlankZero({ ...SLUG_LOAD, muzzleVelocityFps: 90 }, 6)).code).toBe(
      "zero-unreachable",
    );
  });
});

describe("computeZeroCorrection", () => {
  const click = { clickValue: 0.1, clickUnit: "MIL" };

  test("raises a 100 yd zero to 300 yd by the hold for 300 yd", () => {
    const correction = computeZeroCorrection(
      { ...RIFLE_LOAD, zeroYd: 300 },
      { distanceYd: 100, offsetXIn: 0.72, offsetYIn: 0 },
      "MIL",
      click,
    );
    expect(correction.elevation).toBeCloseTo(-solveAtRange(RIFLE_LOAD, 300).dropIn / 10.8, 3);
    expect(correction.clicksRight).toBe(-2);
  });

  test("does not dial out the wind or the expected drop", () => {
    const inputs = { ...RIFLE_LOAD, windMph: 10, windDirDeg: 90 };
    const { dropIn, totalDriftIn } = solveAtRange(inputs, 400);
    const group = { distanceYd: 400, offsetXIn: totalDriftIn, offsetYIn: dropIn };
    expect(computeZeroCorrection(inputs, group, "MOA", click)).toMatchObject({ clicksUp: 0, clicksRight: 0 });
  });
});
