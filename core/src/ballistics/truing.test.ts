import fc from "fast-check";
import { convertClicksToInches, solveAtRange, solveTrueVelocity } from ".";
import { createUniformArbitrary, getFailure, RIFLE_LOAD } from "./test-support/loads";

const createObservation = (muzzleVelocityFps, distanceYd, load = RIFLE_LOAD) => ({
  distanceYd,
  dropIn: solveAtRange({ ...load, muzzleVelocityFps }, distanceYd).dropIn,
});

test("recovers the velocity that produced the drop", () => {
  const property = fc.property(
    createUniformArbitrary(2200, 3200),
    createUniformArbitrary(300, 2000),
    (expectedFps, distanceYd) => {
      const result = solveTrueVelocity(RIFLE_LOAD, createObservation(expectedFps, distanceYd));
      expect(Math.abs(result.velocityFps - expectedFps)).toBeLessThan(1);
      expect(Math.abs(result.residualMil)).toBeLessThan(0.005);
    },
  );
  fc.assert(property, { seed: 2 });
});

test("trues a subsonic rimfire load at 150 yd", () => {
  const load = { ...RIFLE_LOAD, bc: 0.138, muzzleVelocityFps: 1070, zeroYd: 50 };
  expect(solveTrueVelocity(load, createObservation(1040, 150, load)).correctionFps).toBeCloseTo(-30, 0);
});

test("fpsPerClick is the change that one more click of drop causes", () => {
  const click = { clickValue: 0.25, clickUnit: "MOA" };
  const { dropIn } = createObservation(2700, 800);
  const result = solveTrueVelocity(
    RIFLE_LOAD,
    { distanceYd: 800, dropIn: dropIn - convertClicksToInches(1, 800, click) },
    click,
  );
  expect(result.correctionFps).toBeCloseTo(-result.fpsPerClick, 0);
});

test.each([25, 100, 150])("refuses %d yd with a 100 yd zero and names a distance that it accepts", (distanceYd) => {
  const { code, minDistanceYd } = getFailure(() => solveTrueVelocity(RIFLE_LOAD, { distanceYd, dropIn: -1 }));
  expect(code).toBe("too-near-zero");
  expect(getFailure(() => solveTrueVelocity(RIFLE_LOAD, createObservation(2700, minDistanceYd)))).toBeNull();
});

test.each([300, -3, -30_000])("cannot match a dropIn of %d at 1,000 yd", (dropIn) => {
  expect(getFailure(() => solveTrueVelocity(RIFLE_LOAD, { distanceYd: 1000, dropIn }))).toEqual({
    code: "no-velocity-match",
  });
});
