import type { Change, PushResult } from "@cloverleaf/core/schema";
import type { SyncNotice } from "../../sync-engine";
import type { HttpRequest, SyncServer } from "../sync-server";
import { createRandom } from "./random";
import { SimulatedDevice } from "./simulated-device";

const DEVICE_COUNT = 3;
const DAY_MS = 86_400_000;

export type EventCounts = Record<string, number>;

/** Returns the state of one schedule, and adds its events to `eventCounts`. */
export const createSimulation = async (server: SyncServer, seed: number, eventCounts: EventCounts) => {
  const random = createRandom(seed);
  await server.resetState();
  server.limits.pageRowCount = random.pickItem([4, 15, Infinity]);
  const clock = { time: Date.UTC(2026, 0, 1) };
  /** Every change that a user action stored, by id. */
  const committedChanges = new Map<string, Change>();
  const recordChange = (change: Change) => committedChanges.has(change.id) || committedChanges.set(change.id, change);

  return {
    server,
    random,
    clock,
    committedChanges,
    devices: Array.from({ length: DEVICE_COUNT }, () => {
      const offsetMs = random.pickItem([-3, 0, 0, 4]) * DAY_MS;
      return new SimulatedDevice(() => clock.time + offsetMs, recordChange);
    }),
    /** A proxy answers 413 above this size for the whole schedule. */
    maxBatchSize: random.pickItem([3, 10, Infinity, Infinity]),
    /** A schedule has restores or corrupt rows. Both at once could destroy the only copy of a row. */
    hasRestores: random.drawBoolean(0.5),
    delayedRequests: [] as HttpRequest[],
    /** The pushes that the server answered with results, in order. */
    processedPushes: [] as { changes: Change[]; results: PushResult[] }[],
    /** The notices that a user restored or dismissed. */
    closedNotices: [] as SyncNotice[],
    /** The documented limit: losing versions of conflicts that a restore erased. */
    erasedLosingRows: [] as Change[],
    nextSerialNumber: 0,
    countEvent: (name: string, count = 1) => void (eventCounts[name] = (eventCounts[name] ?? 0) + count),
  };
};

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
