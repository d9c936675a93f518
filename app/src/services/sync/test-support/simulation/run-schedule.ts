import assert from "node:assert/strict";
import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { corruptLine } from "../../../store/test-support/faulty-storage";
import {
  assertConvergence,
  assertNoFalseConflict,
  assertNoLostWrite,
  assertNoRedundantConflict,
  assertNoRollback,
  assertViewMatchesStorage,
  listAllNotices,
} from "./invariants";
import { forwardRequest, NETWORK_FAULTS } from "./network-faults";
import type { SimulatedDevice } from "./simulated-device";
import type { Simulation } from "./simulation";
import { performUserAction } from "./user-actions";

const STEP_COUNT = 100;
const NETWORK_FAULT_PROBABILITY = 0.2;
const MAX_SYNC_STEP_COUNT = 1_000;

type Step = (simulation: Simulation, device: SimulatedDevice) => unknown;

const settleDevice = async (simulation: Simulation, device: SimulatedDevice) => {
  await flushMicrotasks();
  assert.ok(device.exchanges.length <= 1, "concurrent requests");
  if (!device.isCrashScheduled || device.storage.remainingWriteCount > 0) return;
  simulation.countEvent("crash");
  simulation.delayedRequests.push(...device.exchanges.map(({ request }) => request));
  device.restart();
  assertViewMatchesStorage(device);
};

/** Moves the open request to the server, or its response to the device, so that other steps can fall in between. */
const advanceSync = async (
  simulation: Simulation,
  device: SimulatedDevice,
  faultProbability = NETWORK_FAULT_PROBABILITY,
) => {
  const { random } = simulation;
  const [exchange] = device.exchanges;
  if (!exchange) void device.replica.syncEngine.syncNow();
  else if (exchange.response !== undefined) device.exchanges.shift()!.settle();
  else if (random.drawBoolean(faultProbability)) {
    const [name, sendRequest] = random.pickItem(Object.entries(NETWORK_FAULTS));
    simulation.countEvent(name);
    exchange.response = await sendRequest(simulation, exchange.request);
  } else exchange.response = await forwardRequest(simulation, exchange.request);
  await settleDevice(simulation, device);
};

const completeSync = async (simulation: Simulation, device: SimulatedDevice, faultProbability?: number) => {
  for (let stepCount = 0; stepCount === 0 || device.exchanges.length > 0; stepCount++) {
    assert.ok(stepCount < MAX_SYNC_STEP_COUNT, "blocked queue: the sync does not end");
    await advanceSync(simulation, device, faultProbability);
  }
};

const limitWrites = ({ random }: Simulation, device: SimulatedDevice, isCrash: boolean) => {
  device.storage.remainingWriteCount = random.drawInteger(14);
  device.isCrashScheduled = isCrash;
};

const restoreBackup: Step = async (simulation) => {
  const { server, random, erasedLosingRows, countEvent } = simulation;
  const erasedWrites = await server.restoreBackup(random.drawInteger(server.getWriteCount()));
  const receipts = erasedWrites.flatMap((write) => write.receipts);
  erasedLosingRows.push(...receipts.flatMap(({ losingChangeJson }) => JSON.parse(losingChangeJson ?? "[]")));
  if (erasedWrites.length > 0) countEvent("restore");
};

const corruptRow: Step = ({ random, countEvent }, device) => {
  const key = random.pickItem(
    device.storage.getAllKeys().filter((name) => /^(rows|partitions|summaries)\//.test(name)),
  );
  if (!key) return;
  corruptLine(device.persistentStorage, key, random.drawInteger(32));
  countEvent("corrupt row");
  device.restart();
  assertViewMatchesStorage(device);
};

const STEPS = {
  performUserAction,
  advanceSync,
  completeSync,
  requestSync: (_simulation, device) => void device.replica.syncEngine.syncNow(),
  deliverDelayedRequest: async (simulation) => {
    const [request] = simulation.delayedRequests.splice(
      simulation.random.drawInteger(simulation.delayedRequests.length),
      1,
    );
    if (request) await forwardRequest(simulation, request);
  },
  scheduleCrash: (simulation, device) => limitWrites(simulation, device, true),
  fillDevice: (simulation, device) => limitWrites(simulation, device, false),
  freeDevices: ({ devices }) => {
    for (const { storage } of devices) if (storage.remainingWriteCount === 0) storage.remainingWriteCount = Infinity;
  },
  destroyData: (simulation, device) => (simulation.hasRestores ? restoreBackup : corruptRow)(simulation, device),
  checkView: (_simulation, device) => assertViewMatchesStorage(device),
} satisfies Record<string, Step>;

const STEP_WEIGHTS: Record<keyof typeof STEPS, number> = {
  performUserAction: 38,
  advanceSync: 14,
  completeSync: 20,
  requestSync: 2,
  deliverDelayedRequest: 3,
  scheduleCrash: 5,
  fillDevice: 2,
  freeDevices: 6,
  destroyData: 2,
  checkView: 8,
};

const drainQueues = async (simulation: Simulation) => {
  for (const device of simulation.devices) device.storage.remainingWriteCount = Infinity;
  // The first round ends the open requests, the second pushes every queue, and the third pulls the result.
  for (let roundIndex = 0; roundIndex < 3; roundIndex++) {
    for (const device of simulation.devices) await completeSync(simulation, device, 0);
  }
};

/** Runs random steps, then syncs without faults. Throws when an invariant fails. */
export const runSchedule = async (simulation: Simulation) => {
  const { random, devices, clock } = simulation;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    // Standing still produces ties of updatedAt.
    clock.time += random.pickItem([0, 0, 0, 1, 60_000]);
    const device = random.pickItem(devices);
    await STEPS[random.pickWeightedKey(STEP_WEIGHTS)](simulation, device);
    await settleDevice(simulation, device);
  }

  await drainQueues(simulation);
  assertConvergence(simulation);
  devices.forEach(assertViewMatchesStorage);
  devices.forEach((device) => device.restart());
  assertConvergence(simulation);
  assertNoLostWrite(simulation);
  assertNoRollback(simulation);
  assertNoFalseConflict(simulation);
  assertNoRedundantConflict(simulation);
  simulation.countEvent("changes", simulation.committedChanges.size);
  for (const { kind } of listAllNotices(simulation)) simulation.countEvent(`${kind} notice`);
};
