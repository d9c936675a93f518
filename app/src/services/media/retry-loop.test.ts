import { createRetryLoop } from "./retry-loop";

beforeEach(() => void jest.useFakeTimers({ now: 0 }));
afterEach(() => void jest.useRealTimers());

const createFailingLoop = () => {
  const controller = new AbortController();
  const passTimesSeconds: number[] = [];
  const loop = createRetryLoop(async () => {
    passTimesSeconds.push(Date.now() / 1_000);
    return "retry";
  }, controller.signal);
  return { loop, passTimesSeconds, controller };
};

describe("createRetryLoop", () => {
  it("doubles the delay up to 5 minutes, however often a run is requested", async () => {
    const { loop, passTimesSeconds } = createFailingLoop();

    for (let requestIndex = 0; requestIndex < 120; requestIndex++) {
      loop.requestRun();
      await jest.advanceTimersByTimeAsync(10_000);
    }

    expect(passTimesSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 127, 255, 511, 811, 1_111]);
  });

  it("merges concurrent calls of runNow, resets the delay, and leaves no timer after an abort", async () => {
    const { loop, passTimesSeconds, controller } = createFailingLoop();
    loop.requestRun();
    await jest.advanceTimersByTimeAsync(5_000);

    await Promise.all([loop.runNow(), loop.runNow()]);
    await jest.advanceTimersByTimeAsync(1_000);
    controller.abort();
    await loop.runNow();

    expect(passTimesSeconds).toEqual([0, 1, 3, 5, 6]);
    expect(jest.getTimerCount()).toBe(0);
  });
});
