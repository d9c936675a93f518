import { countRounds, summarizeShots } from ".";

const createShots = (...velocitiesFps) => velocitiesFps.map((velocityFps) => ({ velocityFps }));

test("counts excluded shots and failed readings but leaves them out of the statistics", () => {
  const shots = [...createShots(2700, 2710, null, 2690), { velocityFps: 900, isExcluded: true }];
  expect(summarizeShots(shots)).toEqual({ shotCount: 5, velocityCount: 3, avgFps: 2700, sdFps: 10, esFps: 20 });
});

test("needs 1 velocity for the average and 2 for SD and ES", () => {
  expect(summarizeShots([])).toMatchObject({ avgFps: null, sdFps: null, esFps: null });
  expect(summarizeShots(createShots(2700))).toMatchObject({ avgFps: 2700, sdFps: null, esFps: null });
});

test("adds unmeasured rounds to the shots", () => {
  expect(countRounds({ unmeasuredRoundCount: 20 }, { shotCount: 5 })).toBe(25);
  expect(countRounds({}, { shotCount: 5 })).toBe(5);
});
