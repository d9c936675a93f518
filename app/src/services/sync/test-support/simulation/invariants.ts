import type { Change } from "@cloverleaf/core/schema";
import { countRounds, summarizeShots } from "@cloverleaf/core/statistics";
import assert from "node:assert/strict";
import { createInMemoryKeyValueStorage, type LogbookStore } from "../../../store";
import { createTestStore } from "../../../store/test-support";
import { dumpStorage } from "../../../store/test-support/faulty-storage";
import type { SimulatedDevice } from "./simulated-device";
import type { Simulation } from "./simulation";

const formatRows = (rows: readonly object[]) =>
  rows
    .map((row) => JSON.stringify(row))
    .sort()
    .join("\n");
const getParentId = ({ payload }: Change) => payload.tripId ?? payload.stringId;
const formatContent = ({ op, payload }: Change) =>
  formatRows(Object.entries({ ...payload, updatedAt: op === "delete" }));

const listShots = (store: LogbookStore) =>
  [null, ...store.listRows("shotStrings").map(({ id }) => id)].flatMap((id) => store.listChildRows("shots", id));

const formatVisibleRows = (store: LogbookStore) =>
  formatRows([
    ...store.listRows("guns"),
    ...store.listRows("trips"),
    ...store.listRows("shotStrings"),
    ...listShots(store),
  ]);

const assertSummariesMatchShots = (store: LogbookStore) => {
  for (const { id } of store.listRows("shotStrings")) {
    const expectedSummary = summarizeShots(store.listChildRows("shots", id));
    assert.equal(JSON.stringify(store.getShotSummary(id)), JSON.stringify(expectedSummary), `stale summary: ${id}`);
  }
};

/** Holds after every step: the caches show what a restart would read. */
export const assertViewMatchesStorage = ({ replica, persistentStorage }: SimulatedDevice) => {
  const reopenedStore = createTestStore({ storage: createInMemoryKeyValueStorage(dumpStorage(persistentStorage)) });
  assert.equal(formatVisibleRows(replica.store), formatVisibleRows(reopenedStore), "stale view");
  assertSummariesMatchShots(replica.store);
  assertSummariesMatchShots(reopenedStore);
};

/** Compares each device with the rows, the round total and the orphans that follow from the server's rows. */
export const assertConvergence = ({ server, devices }: Simulation) => {
  const serverRows = new Map<unknown, Change>(server.listRows().map((row) => [row.rowId, row]));
  const isHidden = (row?: Change): boolean =>
    !!row && (row.op === "delete" || isHidden(serverRows.get(getParentId(row))));
  const visibleRows = [...serverRows.values()].filter((row) => !isHidden(row));
  const expectedRoundCount = visibleRows.reduce(
    (sum, { payload }) => sum + Number(payload.unmeasuredRoundCount ?? !!payload.stringId),
    0,
  );
  const orphans = [...serverRows.values()].filter(
    (row) => row.op !== "delete" && serverRows.get(getParentId(row))?.op === "delete",
  );
  const formatParentIds = (rows: Change[]) => [...new Set(rows.map(getParentId))].sort().join();

  for (const {
    replica: { store },
    status,
  } of devices) {
    assert.ok(status.pendingEntryCount === 0 && !status.failure, `blocked queue: ${JSON.stringify(status.failure)}`);
    const roundCount = store
      .listRows("shotStrings")
      .reduce((sum, row) => sum + countRounds(row, store.getShotSummary(row.id)), 0);
    assert.equal(formatVisibleRows(store), formatRows(visibleRows.map(({ payload }) => payload)), "divergence");
    assert.equal(roundCount, expectedRoundCount, "wrong round total");
    const reportedOrphans = status.notices.flatMap(({ kind, change }) => (kind === "orphan" ? change : []));
    assert.equal(formatParentIds(reportedOrphans), formatParentIds(orphans), "wrong orphan notices");
  }
};

export const listAllNotices = ({ devices, closedNotices }: Simulation) => [
  ...closedNotices,
  ...devices.flatMap(({ status }) => status.notices),
];

/** A write is accounted for when the server or a notice holds its content, or a version that was edited from it. */
export const assertNoLostWrite = (simulation: Simulation) => {
  const { committedChanges, server, erasedLosingRows } = simulation;
  const unaccountedContents = new Map([...committedChanges].map(([id, change]) => [id, formatContent(change)]));
  const markAccounted = (changeId: string) => {
    const content = unaccountedContents.get(changeId);
    if (!unaccountedContents.delete(changeId)) return;
    markAccounted(committedChanges.get(changeId)!.baseChangeId!);
    for (const [otherId, otherContent] of unaccountedContents) if (otherContent === content) markAccounted(otherId);
  };

  for (const { id } of server.listRows()) markAccounted(id);
  for (const { kind, change } of listAllNotices(simulation)) if (kind !== "orphan") markAccounted(change.id);
  simulation.countEvent("schedules that reach the restore limit", Number(unaccountedContents.size > 0));
  for (const { id } of erasedLosingRows) markAccounted(id);
  const lostChanges = [...unaccountedContents.keys()].map((id) => committedChanges.get(id)!);
  assert.equal(lostChanges.length, 0, `lost write: ${formatRows(lostChanges)}`);
};

/** A conflict needs two devices, and two edits of one version unless a restore hid the versions in between. */
export const assertNoFalseConflict = (simulation: Simulation) => {
  for (const { kind, change } of listAllNotices(simulation)) {
    if (kind !== "conflict") continue;
    const versions = [...simulation.committedChanges.values()].filter(({ rowId }) => rowId === change.rowId);
    const countDistinct = (field: keyof Change) => new Set(versions.map((version) => version[field])).size;
    const hasFork = countDistinct("baseChangeId") < versions.length;
    assert.ok(
      countDistinct("deviceId") > 1 && (hasFork || simulation.hasRestores),
      `false conflict: ${formatRows([change])}`,
    );
  }
};

/** An edit never conflicts with its base, and a change first sent along with its successor raises no notice. */
export const assertNoRedundantConflict = (simulation: Simulation) => {
  const isSupersededById = new Map<string, boolean>();
  for (const { changes, results } of simulation.processedPushes) {
    const baseIds = changes.map(({ baseChangeId }, index) => results[index].status !== "rejected" && baseChangeId);
    changes.forEach(({ id, baseChangeId }, index) => {
      assert.ok(results[index].losingRow?.id !== baseChangeId, `false conflict with the base of ${id}`);
      if (!isSupersededById.has(id)) isSupersededById.set(id, baseIds.includes(id));
    });
  }
  // After a restore the same changes can arrive again in other batches.
  if (simulation.hasRestores) return;
  for (const { kind, change } of listAllNotices(simulation)) {
    assert.ok(kind !== "conflict" || !isSupersededById.get(change.id), `redundant notice: ${change.id}`);
  }
};

/** Whatever the clocks say, a row never ends at a version from which an accepted edit descends. */
export const assertNoRollback = ({ server, committedChanges, processedPushes }: Simulation) => {
  const finalIds = new Set(server.listRows().map(({ id }) => id));
  for (const { id, status } of processedPushes.flatMap(({ results }) => results)) {
    if (status === "rejected") continue;
    for (
      let baseId = committedChanges.get(id)!.baseChangeId;
      baseId;
      baseId = committedChanges.get(baseId)!.baseChangeId
    ) {
      if (finalIds.has(baseId)) assert.fail(`rollback: ${formatRows([committedChanges.get(id)!])}`);
    }
  }
};
