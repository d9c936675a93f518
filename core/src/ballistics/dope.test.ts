import fc from "fast-check";
import { computeHold, formatCorrection, solveAtRange, solveDope } from ".";
import { createUnitFormatter, METRIC_UNITS } from "../units";
import { createUniformArbitrary, RIFLE_LOAD, SLUG_LOAD } from "./test-support/loads";

const OPTIONS = { crosswindsMph: [10], unit: "MIL", click: { clickValue: 0.25, clickUnit: "MOA" } } as const;

test("the calm windage plus a wind column equals the full solution, for wind from either side", () => {
  fc.assert(
    fc.property(
      createUniformArbitrary(50, 1500),
      createUniformArbitrary(1, 30),
      fc.constantFrom(1, -1),
      (rangeYd, windMph, side) => {
        const inputs = { ...RIFLE_LOAD, zeroOffsetXIn: 0.5, windMph, windDirDeg: 90 * side };
        const [{ calmHold, windHolds }] = solveDope(inputs, {
          ...OPTIONS,
          rangesYd: [rangeYd],
          crosswindsMph: [windMph],
        }).rows;
        const expected = computeHold(solveAtRange(inputs, rangeYd), "MIL");
        expect(calmHold.windage + side * windHolds[0].angle).toBeCloseTo(expected.windage, 2);
        expect(calmHold.elevation).toBeCloseTo(expected.elevation, 1);
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});

test("counts clicks in the optic's unit when the card's unit differs", () => {
  const [{ calmHold, windHolds }] = solveDope(RIFLE_LOAD, { ...OPTIONS, rangesYd: [800] }).rows;
  expect(calmHold.clicksUp).toBe(Math.round((calmHold.elevation * 3.43775) / 0.25));
  expect(windHolds[0].clickCount).toBe(Math.round((windHolds[0].angle * 3.43775) / 0.25));
});

test("leaves out the distances that the bullet does not reach", () => {
  const { rows, earlyEnd } = solveDope(SLUG_LOAD, { ...OPTIONS, rangesYd: [2000, 100] });
  expect(rows.map((row) => row.rangeYd)).toEqual([100]);
  expect(earlyEnd).not.toBeNull();
});

test.each([
  [3.126, "elevation", "Up 3,13"],
  [-0.2, "elevation", "Down 0,20"],
  [-1, "windage", "Left 1,00"],
  [0.006, "windage", "Right 0,01"],
  [-0.004, "windage", "0,00"],
] as const)("formats %p of %s as %p", (correction, axis, expected) => {
  expect(formatCorrection(correction, axis, 2, createUnitFormatter(METRIC_UNITS, ","))).toBe(expected);
});
