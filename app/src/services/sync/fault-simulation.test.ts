import { NETWORK_FAULTS } from "./test-support/simulation/network-faults";
import { runSchedule } from "./test-support/simulation/run-schedule";
import { createSimulation, type EventCounts } from "./test-support/simulation/simulation";
import { startSyncServer } from "./test-support/sync-server";

const DEFAULT_SCHEDULE_COUNT = 200;
/** `SYNC_SEEDS=1-10000` selects a range of schedules and prints its event counts; `SYNC_SEEDS=42` repeats one. */
const { SYNC_SEEDS } = process.env;
const [firstSeed, lastSeed = firstSeed] = (SYNC_SEEDS ?? `1-${DEFAULT_SCHEDULE_COUNT}`).split("-").map(Number);
const TIMEOUT_MS = 60_000 + 2_000 * (lastSeed - firstSeed);

const EXPECTED_EVENTS = [
  ...Object.keys(NETWORK_FAULTS),
  "crash",
  "full device",
  "restore",
  "corrupt row",
  "conflict notice",
  "rejected notice",
  "orphan notice",
];

it(
  "keeps every invariant on three devices under seeded faults",
  async () => {
    const server = await startSyncServer();
    const eventCounts: EventCounts = {};
    try {
      for (let seed = firstSeed; seed <= lastSeed; seed++) {
        await runSchedule(await createSimulation(server, seed, eventCounts)).catch((error) => {
          error.message = `seed ${seed}: ${error.message}`;
          throw error;
        });
      }
    } finally {
      await server.close();
    }
    if (SYNC_SEEDS) console.log(eventCounts);
    else expect(EXPECTED_EVENTS.filter((name) => !eventCounts[name])).toEqual([]);
  },
  TIMEOUT_MS,
);
