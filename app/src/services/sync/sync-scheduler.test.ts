import { EventEmitter } from "node:events";
import { createTestReplica } from "../store/test-support";
import { addGun } from "../store/test-support/sample-rows";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an engine whose requests all end in `failure`, or succeed without one. */
const startEngine = async (failure?: object) => {
  const events = new EventEmitter();
  const createSubscriber = (name: string) => (listener) => {
    events.on(name, listener);
    return () => void events.off(name, listener);
  };
  const api = {
    pullChanges: jest.fn(async () => failure ?? { kind: "ok", value: { rows: [], cursor: "0", hasMore: false } }),
    pushChanges: jest.fn(async ({ changes }) => {
      const results = changes.map((change) => ({ id: change.id, status: "applied", currentRow: change }));
      return failure ?? { kind: "ok", value: { cursor: "0", results } };
    }),
  };
  const onUnauthorized = jest.fn();
  const replica = createTestReplica({
    api,
    onUnauthorized,
    network: { onConnectionChange: createSubscriber("connection") },
    lifecycle: { onStateChange: createSubscriber("state") },
  });
  replica.syncEngine.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...replica, ...api, events, onUnauthorized };
};

it("syncs at start, on reconnection and on foreground", async () => {
  const { events, pullChanges, syncEngine } = await startEngine();
  events.emit("connection", false);
  expect(syncEngine.status.getState().failure).toEqual({ kind: "unreachable" });
  for (const [name, value] of [
    ["connection", true],
    ["state", "background"],
    ["state", "active"],
  ]) {
    events.emit(name, value);
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(pullChanges).toHaveBeenCalledTimes(3);
  expect(syncEngine.status.getState().failure).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ["a success", undefined, 1],
  ["a failure", { kind: "unreachable" }, 2],
])("after %s, a repeated connection event syncs only if needed", async (_outcome, failure, expectedRequestCount) => {
  const { events, pullChanges } = await startEngine(failure);
  events.emit("connection", true);
  await jest.advanceTimersByTimeAsync(0);
  expect(pullChanges).toHaveBeenCalledTimes(expectedRequestCount);
});

it("sends a burst of commits in one request", async () => {
  const { store, pushChanges, syncEngine } = await startEngine();
  for (const name of ["First", "Second"]) addGun(store, name);
  await jest.advanceTimersByTimeAsync(200);
  expect(pushChanges).toHaveBeenCalledTimes(1);
  expect(syncEngine.status.getState().pendingEntryCount).toBe(0);
});

it("doubles the retry delay up to one minute", async () => {
  const { pullChanges } = await startEngine({ kind: "unreachable" });
  for (const maxDelayMs of [2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    expect(Date.now() - startTime).toBeGreaterThanOrEqual(0.75 * maxDelayMs);
    expect(Date.now() - startTime).toBeLessThanOrEqual(maxDelayMs);
  }
  expect(pullChanges).toHaveBeenCalledTimes(8);
});

it("lets a commit wait for the backoff after a 429", async () => {
  const { store, pushChanges } = await startEngine({ kind: "unexpected-response", status: 429 });
  addGun(store);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(pushChanges).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(pushChanges).toHaveBeenCalledTimes(1);
});

it.each([
  [{ kind: "server-error", status: 401, code: "unauthorized" }, 1],
  [{ kind: "unexpected-response", status: 401 }, 0],
])("ends the session only on the server's own 401: %j", async (failure, expectedCallCount) => {
  const { onUnauthorized } = await startEngine(failure);
  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount);
  expect(jest.getTimerCount()).toBe(1 - expectedCallCount);
});

it("runs one more sync for all the calls made during a request", async () => {
  const { pullChanges, syncEngine } = await startEngine();
  pullChanges.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100, { kind: "unreachable" })));
  void syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(50);
  const onResolved = jest.fn();
  void Promise.race([syncEngine.syncNow(), syncEngine.syncNow()]).then(onResolved);
  await jest.advanceTimersByTimeAsync(100);
  expect(onResolved).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(500);
  expect(onResolved).toHaveBeenCalled();
  expect(pullChanges).toHaveBeenCalledTimes(3);
});

it("leaves no timer or listener after stop", async () => {
  const { events, store, syncEngine } = await startEngine({ kind: "unreachable" });
  addGun(store);
  syncEngine.stop();
  expect(jest.getTimerCount()).toBe(0);
  expect(events.eventNames()).toEqual([]);
});
