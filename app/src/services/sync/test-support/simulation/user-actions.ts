import type { TableName } from "@cloverleaf/core/schema";
import assert from "node:assert/strict";
import type { LogbookStore, Transaction } from "../../../store";
import { REJECTED_NOTES } from "./network-faults";
import type { SimulatedDevice } from "./simulated-device";
import type { Simulation } from "./simulation";

const ACTION_WEIGHTS = {
  addTrip: 2,
  addString: 2,
  addShot: 4,
  saveSharedGun: 2,
  editRow: 8,
  moveShot: 3,
  deleteRow: 3,
  undoCommit: 1,
  closeNotice: 2,
};

const listStringIds = (store: LogbookStore) => [null, ...store.listRows("shotStrings").map(({ id }) => id)];

const listVisibleRows = (store: LogbookStore, table: "guns" | "trips" | "shotStrings" | "shots") =>
  table === "shots" ? listStringIds(store).flatMap((id) => store.listChildRows(table, id)) : store.listRows(table);

export const performUserAction = (simulation: Simulation, device: SimulatedDevice) => {
  const { random, committedChanges } = simulation;
  const { store, syncEngine } = device.replica;
  // Row ids decide the order of a cascade, so they must depend only on the seed.
  const formatId = (serialNumber: number) => `00000000-0000-4000-8000-${String(serialNumber).padStart(12, "0")}`;
  const drawSerialNumber = () => ++simulation.nextSerialNumber;
  const drawNotes = () => (random.drawBoolean(0.04) ? REJECTED_NOTES : `edit ${drawSerialNumber()}`);
  const commitWrite = (write: (transaction: Transaction) => unknown) => {
    device.undoLastCommit = store.commit("Action", write).undo;
  };
  const insertRow = (transaction: Transaction, table: TableName, fields: object) =>
    transaction.insertRow(table, fields, formatId(drawSerialNumber())).id;
  const insertShot = (transaction: Transaction, stringId: string | null) =>
    insertRow(transaction, "shots", {
      stringId,
      firedAt: random.drawInteger(9),
      velocityFps: 2_600 + random.drawInteger(200),
      source: "manual",
    });
  const insertString = (transaction: Transaction, tripId: string) => {
    const fields = { tripId, state: "ended", startedAt: 0, unmeasuredRoundCount: random.drawInteger(20) };
    const stringId = insertRow(transaction, "shotStrings", fields);
    for (let shotCount = random.drawInteger(3); shotCount > 0; shotCount--) insertShot(transaction, stringId);
  };

  const table = random.pickItem(["guns", "trips", "shotStrings", "shots"] as const);
  const [row, trip, shot] = ([table, "trips", "shots"] as const).map((name) =>
    random.pickItem(listVisibleRows(store, name)),
  );
  const stringId = random.pickItem(listStringIds(store));

  const actions: Record<keyof typeof ACTION_WEIGHTS, () => unknown> = {
    addTrip: () =>
      commitWrite((transaction) => insertString(transaction, insertRow(transaction, "trips", { date: "2026-01-01" }))),
    addString: () => trip && commitWrite((transaction) => insertString(transaction, trip.id)),
    addShot: () => commitWrite((transaction) => insertShot(transaction, stringId)),
    // Every device uses the same id, as for a load profile.
    saveSharedGun: () =>
      commitWrite((transaction) =>
        transaction.insertRow("guns", { name: "Gun", type: "rifle", notes: drawNotes() }, formatId(0)),
      ),
    editRow: () => {
      if (!row) return;
      const changeCount = committedChanges.size;
      commitWrite((transaction) =>
        transaction.updateRow(
          table,
          row,
          table === "shots" ? { velocityFps: 1_000 + drawSerialNumber() } : { notes: drawNotes() },
        ),
      );
      const change = [...committedChanges.values()][changeCount];
      const baseRow = change ? committedChanges.get(change.baseChangeId!)?.payload : row;
      assert.equal(JSON.stringify(baseRow), JSON.stringify(row), "baseChangeId is not the version that was edited");
    },
    moveShot: () => shot && commitWrite((transaction) => transaction.updateRow("shots", shot, { stringId })),
    deleteRow: () => row && commitWrite((transaction) => transaction.deleteRow(table, row)),
    undoCommit: () => device.undoLastCommit?.(),
    closeNotice: () => {
      const notice = random.pickItem(device.status.notices);
      if (!notice) return;
      if (notice.kind === "orphan" || random.drawBoolean(0.6)) syncEngine.restoreNotice(notice.id);
      else syncEngine.dismissNotice(notice.id);
      simulation.closedNotices.push(notice);
    },
  };

  try {
    actions[random.pickWeightedKey(ACTION_WEIGHTS)]();
  } catch (error) {
    if ((error as Error).message !== "ENOSPC") throw error;
    simulation.countEvent("full device");
  }
};
