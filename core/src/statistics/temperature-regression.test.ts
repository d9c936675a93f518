import { regressVelocityOnTemperature } from ".";
import { createSampler, isInInterval, measureRate } from "./test-support/sampler";

const regressLine = (temperaturesF, sampleErrorFps = () => 0) =>
  regressVelocityOnTemperature(
    temperaturesF.map((tempF) => ({ tempF, velocityFps: 2650 + 0.5 * tempF + sampleErrorFps() })),
  );

test("needs 2 temperatures for a line and 3 observations for an interval", () => {
  expect(regressLine([])).toBeNull();
  expect(regressLine([60, 60, 60])).toBeNull();
  expect(regressLine([40, 80])).toEqual({
    slopeFpsPerF: 0.5,
    interceptFps: 2650,
    slopeInterval: null,
    isSignificant: false,
  });
  expect(regressLine([40, 60, 80]).isSignificant).toBe(true);
});

test("covers the true slope 95% of the time", () => {
  const { sampleNormal } = createSampler(5);
  const rate = measureRate(() =>
    isInInterval(0.5, regressLine([30, 45, 70, 95], () => sampleNormal(0, 8)).slopeInterval),
  );
  expect(Math.abs(rate - 0.95)).toBeLessThan(0.012);
});
