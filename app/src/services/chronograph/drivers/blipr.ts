import {
  decodeBliprShot,
  decodeBliprStatus,
  type BliprShot,
  type BliprStatus,
} from "@cloverleaf/core/chronograph/packets";
import { z } from "zod";
import type { BleCharacteristic } from "../../platform";
import type { ChronographDriver } from "./driver";

const serviceUuid = "239d0001-5192-4fb5-95ad-180af63137b3";
const SHOTS = { serviceUuid, uuid: "239d0002-5192-4fb5-95ad-180af63137b3" };
const STATUS = { serviceUuid, uuid: "239d0003-5192-4fb5-95ad-180af63137b3" };
const COMMANDS = { serviceUuid, uuid: "239d0004-5192-4fb5-95ad-180af63137b3" };

const STORED_SHOT_COUNT = 200;
/** Limit of `SYNC` commands for one gap in one connection. */
const MAX_REQUEST_COUNT = 3;

const stateSchema = z.object({
  bootId: z.string(),
  /** Every shot of this boot up to this number is delivered or unrecoverable. */
  syncedShotNumber: z.number(),
  /** Earliest time to assign to the shot after `syncedShotNumber`. */
  syncedAt: z.number(),
  /** Shots delivered after a gap. */
  laterShots: z.array(z.object({ shotNumber: z.number(), firedAt: z.number() })),
});

type State = z.infer<typeof stateSchema>;

const advanceSyncedNumber = (state: State, minimumShotNumber = 0): void => {
  state.syncedShotNumber = Math.max(state.syncedShotNumber, minimumShotNumber);
  for (const { shotNumber, firedAt } of state.laterShots.sort(
    (first, second) => first.shotNumber - second.shotNumber,
  )) {
    if (shotNumber === state.syncedShotNumber + 1)
      Object.assign(state, { syncedShotNumber: shotNumber, syncedAt: firedAt });
  }
  state.laterShots = state.laterShots.filter(({ shotNumber }) => shotNumber > state.syncedShotNumber);
};

export const bliprDriver: ChronographDriver = {
  modelName: "BLIPR",
  namePattern: /^RB BLIPR/i,
  serviceUuid,
  startSession: async ({ connection, emitShot, loadState, saveState }) => {
    let currentState = loadState(stateSchema);
    let request = { key: "", count: 0, bootId: "", lastShotNumber: 0 };
    if (currentState?.laterShots.length === 0) currentState.syncedAt = Date.now();

    /** Shots up to `baselineShotNumber` predate the pairing; after a power cycle every shot is new. */
    const selectState = (bootId: string, baselineShotNumber: number): State =>
      (currentState =
        currentState?.bootId === bootId
          ? currentState
          : {
              bootId,
              syncedShotNumber: currentState ? 0 : baselineShotNumber,
              syncedAt: Date.now(),
              laterShots: [],
            });

    const sendCommand = (command: string): Promise<void> =>
      connection.writeValue(COMMANDS, new TextEncoder().encode(command), "with-response");

    const handleShot = ({ bootId, shotNumber, velocityFps, isSimulated }: BliprShot): void => {
      const state = selectState(bootId, shotNumber - 1);
      if (shotNumber <= state.syncedShotNumber || state.laterShots.some((shot) => shot.shotNumber === shotNumber))
        return;
      // Shots carry no time, so a recovered one is placed just after its predecessor or the reconnection.
      const timeSource = bootId === request.bootId && shotNumber <= request.lastShotNumber ? "estimated" : "live";
      const firedAt = Math.max(
        state.syncedAt + shotNumber - state.syncedShotNumber,
        timeSource === "live" ? Date.now() : 0,
      );
      if (!isSimulated && !emitShot({ velocityFps, firedAt, timeSource, shotKey: `${bootId}:${shotNumber}` })) return;
      state.laterShots.push({ shotNumber, firedAt });
      advanceSyncedNumber(state);
      saveState(state);
    };

    const handleStatus = ({ bootId, lastShotNumber }: BliprStatus): void => {
      const state = selectState(bootId, lastShotNumber);
      advanceSyncedNumber(state, lastShotNumber - STORED_SHOT_COUNT);
      saveState(state);
      if (lastShotNumber <= state.syncedShotNumber) return;
      const key = `${bootId}:${state.syncedShotNumber}:${lastShotNumber}`;
      request = { key, count: key === request.key ? request.count + 1 : 1, bootId, lastShotNumber };
      // After a failed write or read, the next status, 2 s later, shows the same gap.
      if (request.count <= MAX_REQUEST_COUNT) sendCommand(`SYNC ${state.syncedShotNumber}`).catch(() => null);
    };

    /** A notification is cut at the MTU, whereas a read returns the whole value. */
    const subscribeToJson = <Value>(
      characteristic: BleCharacteristic,
      decodeValue: (bytes: Uint8Array) => Value | null,
      handleValue: (value: Value) => void,
    ): void =>
      connection.subscribeToValues(characteristic, async (notification) => {
        const value =
          decodeValue(notification) ?? (await connection.readValue(characteristic).then(decodeValue, () => null));
        if (value) handleValue(value);
      });

    subscribeToJson(SHOTS, decodeBliprShot, handleShot);
    subscribeToJson(STATUS, decodeBliprStatus, handleStatus);
    await sendCommand(`TIME ${Math.floor(Date.now() / 1000)}`);
    // The read only saves the wait for the next notification.
    const status = await connection.readValue(STATUS).then(decodeBliprStatus, () => null);
    if (status) handleStatus(status);
  },
};
