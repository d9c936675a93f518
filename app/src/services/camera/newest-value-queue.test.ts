import { setImmediate as flushTasks } from "node:timers/promises";
import { createNewestValueQueue } from "./newest-value-queue";

test("processes the first value at once and then only the newest of those that waited", async () => {
  const processedValues = [];
  const queueValue = createNewestValueQueue(async (value) => void processedValues.push(value));
  [1, 2, 3, 4].forEach(queueValue);
  expect(processedValues).toEqual([1]);
  await flushTasks();
  expect(processedValues).toEqual([1, 4]);
});
