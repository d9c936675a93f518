import {
  ATHLON_STRING_REQUEST,
  createAthlonAssembler,
  decodeAthlonShot,
  decodeAthlonString,
  encodeAthlonClockCommand,
  type AthlonShot,
} from "@cloverleaf/core/chronograph/packets";
import { waitForDelay } from "@cloverleaf/core/scheduling";
import { z } from "zod";
import type { ChronographDriver, DriverShot } from "./driver";

const serviceUuid = "6e40ff01-b5a3-f393-e0a9-4174686c6f6e";
const COMMANDS = { serviceUuid, uuid: "6e40ff02-b5a3-f393-e0a9-4174686c6f6e" };
const EVENTS = { serviceUuid, uuid: "6e40ff03-b5a3-f393-e0a9-4174686c6f6e" };

const COMMAND_INTERVAL_MS = 30;
/** Replies are lost until the user has answered the bonding prompt, so the request is repeated for 30 s. */
const REPLY_TIMEOUT_MS = 2_000;
const MAX_REQUEST_COUNT = 15;
/** iOS queues the notifications of a suspended app. One that arrives later than this is not live. */
const MAX_LIVE_DELAY_MS = 2_000;
/** A string holds at most 255 shots. */
const MAX_KEY_COUNT = 300;

const stateSchema = z.object({
  /** False until the first string reply, whose shots predate the pairing. */
  hasBaseline: z.boolean(),
  seenShotKeys: z.array(z.string()),
  /** Phone time minus device time at the last live shot, or 0 if the clock was set since. */
  clockOffsetMs: z.number(),
});

const getKeyPrefix = (shot: AthlonShot): string => `${shot.timeKey}:${Math.round(shot.velocityFps * 10)}:`;
const getShotKey = (shot: AthlonShot): string => getKeyPrefix(shot) + shot.shotNumber;

export const athlonDriver: ChronographDriver = {
  modelName: "Athlon Rangecraft",
  namePattern: /^athlonvpr\d*/i,
  serviceUuid,
  startSession: async ({ connection, emitShot, loadState, saveState }) => {
    const state = loadState(stateSchema) ?? { hasBaseline: false, seenShotKeys: [] as string[], clockOffsetMs: 0 };
    let hasReply = false;
    let hasMeasuredOffset = false;

    const deliverShot = (shot: AthlonShot, timeSource: DriverShot["timeSource"]): void => {
      const firedAt = Math.min(shot.deviceTime + state.clockOffsetMs, Date.now());
      const shotKey = getShotKey(shot);
      if (emitShot({ velocityFps: shot.velocityFps, firedAt, timeSource, shotKey })) state.seenShotKeys.push(shotKey);
    };

    const handleLiveShot = (shot: AthlonShot): void => {
      if (state.seenShotKeys.includes(getShotKey(shot))) return;
      const offsetMs = Date.now() - shot.deviceTime;
      if (hasMeasuredOffset && offsetMs - state.clockOffsetMs > MAX_LIVE_DELAY_MS)
        return deliverShot(shot, "device-clock");
      state.clockOffsetMs = offsetMs;
      hasMeasuredOffset = hasReply;
      deliverShot(shot, "live");
    };

    const handleString = (shots: AthlonShot[]): void => {
      // The shot number is ignored here, since deleting a shot on the device renumbers the later ones.
      const seenPrefixes = new Set(state.seenShotKeys.map((key) => key.replace(/\d+$/, "")));
      for (const shot of shots) {
        if (seenPrefixes.has(getKeyPrefix(shot))) state.hasBaseline = true;
        else if (!state.hasBaseline) state.seenShotKeys.push(getShotKey(shot));
        else deliverShot(shot, "device-clock");
      }
      // The clock command precedes each request, so an earlier offset is obsolete.
      if (!hasReply) state.clockOffsetMs = 0;
      state.hasBaseline = hasReply = true;
    };

    const assembleMessages = createAthlonAssembler();
    connection.subscribeToValues(EVENTS, (notification) => {
      for (const message of assembleMessages(notification, Date.now())) {
        const shot = decodeAthlonShot(message);
        const shots = decodeAthlonString(message);
        if (shot) handleLiveShot(shot);
        if (shots) handleString(shots);
        if (shot || shots) saveState({ ...state, seenShotKeys: state.seenShotKeys.slice(-MAX_KEY_COUNT) });
      }
    });

    for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT && !hasReply; requestCount++) {
      await connection.writeValue(COMMANDS, encodeAthlonClockCommand(new Date()), "without-response");
      await waitForDelay(COMMAND_INTERVAL_MS);
      await connection.writeValue(COMMANDS, ATHLON_STRING_REQUEST, "without-response");
      await waitForDelay(REPLY_TIMEOUT_MS);
    }
  },
};
