import { CancellationError, runInTimeSlices } from ".";

let completedStepCount;

/** Each step advances the mocked clock by 4 ms, which is half a slice. */
function* createTask(stepCount) {
  while (completedStepCount < stepCount) yield ++completedStepCount / stepCount;
  return "result";
}

beforeEach(() => {
  completedStepCount = 0;
  jest.spyOn(Date, "now").mockImplementation(() => completedStepCount * 4);
});
afterEach(() => jest.restoreAllMocks());

test("reports progress after each slice and resolves with the result", async () => {
  const onProgress = jest.fn();
  await expect(runInTimeSlices(createTask(5), { onProgress })).resolves.toBe("result");
  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

test("lets a timer run between slices and abort the task", async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(runInTimeSlices(createTask(100), { signal: controller.signal })).rejects.toThrow(CancellationError);
  expect(completedStepCount).toBe(2);
});

test("runs no step when the signal is already aborted", async () => {
  await expect(runInTimeSlices(createTask(1), { signal: { aborted: true } })).rejects.toThrow(CancellationError);
  expect(completedStepCount).toBe(0);
});

test("rejects with the error of a step", async () => {
  function* createFailingTask() {
    yield;
    throw new RangeError("step failed");
  }
  await expect(runInTimeSlices(createFailingTask())).rejects.toThrow("step failed");
});
