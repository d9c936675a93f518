import { createReticle, inferReticlePattern, locateHold, type Hold } from ".";

const HOLD: Hold = { elevation: 8, windage: 1, unit: "MIL", clicksUp: null, clicksRight: null };

test("a hold up and right puts the target below and left of the centre", () => {
  expect(locateHold(HOLD, createReticle("hash", "MIL"), null)).toEqual({
    marksDown: 8,
    marksRight: -1,
    isOffReticle: false,
    maxMagnification: null,
  });
});

test("converts the hold to the reticle's unit", () => {
  expect(locateHold(HOLD, createReticle("tree", "MOA"), null).marksDown).toBeCloseTo(27.5, 2);
});

test("at half power a second-focal-plane mark covers twice the angle", () => {
  const reticle = createReticle("mil-dot", "MIL");
  expect(locateHold(HOLD, reticle, { magnification: 6, calibrationMagnification: 12 })).toMatchObject({
    marksDown: 4,
    isOffReticle: false,
  });
  expect(locateHold(HOLD, reticle, { magnification: 12, calibrationMagnification: 12 })).toMatchObject({
    isOffReticle: true,
    maxMagnification: 7.5,
  });
});

test("infers the pattern from the reticle's name", () => {
  expect(["Mil-Dot", "Christmas tree", "Duplex", null].map(inferReticlePattern)).toEqual([
    "mil-dot",
    "tree",
    "hash",
    "hash",
  ]);
});
