import { decodePocketProVelocity, decodeTrueBallisticVelocity } from "@cloverleaf/core/chronograph/packets";
import type { ChronographDriver } from "./driver";

const TRUE_BALLISTIC_SHOTS = {
  serviceUuid: "00001623-88ec-688c-644b-3fa706c0bb76",
  uuid: "00001624-88ec-688c-644b-3fa706c0bb76",
};
const POCKET_PRO_SHOTS = {
  serviceUuid: "5445883a-3cab-42e5-b625-ca4e243f5a2c",
  uuid: "5445883a-3cab-42e5-b625-ca4e243f5a2d",
};

const REPEAT_WINDOW_MS = 500;

export const trueBallisticDriver: ChronographDriver = {
  modelName: "FX True Ballistic",
  namePattern: /^vXfS3c6k/,
  serviceUuid: TRUE_BALLISTIC_SHOTS.serviceUuid,
  startSession: async ({ connection, emitShot }) => {
    let previousShot = { velocityFps: 0, firedAt: 0 };
    connection.subscribeToValues(TRUE_BALLISTIC_SHOTS, (packet) => {
      const velocityFps = decodeTrueBallisticVelocity(packet);
      // Packets have no shot number, but two shots in quick succession rarely agree to the resolution of 0.02 fps.
      const isRepeat = velocityFps === previousShot.velocityFps && Date.now() - previousShot.firedAt < REPEAT_WINDOW_MS;
      if (velocityFps === null || isRepeat) return;
      previousShot = { velocityFps, firedAt: Date.now() };
      emitShot({ ...previousShot, timeSource: "live" });
    });
  },
};

export const pocketProDriver: ChronographDriver = {
  modelName: "FX Pocket Pro",
  namePattern: /^FX Pocket Pro/i,
  serviceUuid: POCKET_PRO_SHOTS.serviceUuid,
  // The protocol defines each notification as one shot, so equal readings are all kept.
  startSession: async ({ connection, emitShot }) =>
    connection.subscribeToValues(POCKET_PRO_SHOTS, (packet) => {
      const velocityFps = decodePocketProVelocity(packet);
      if (velocityFps !== null) emitShot({ velocityFps, firedAt: Date.now(), timeSource: "live" });
    }),
};
