import type { FakePeripheral } from "./fake-peripheral";

const getUuid = (index: number): string => `239d000${index}-5192-4fb5-95ad-180af63137b3`;
const [SERVICE_UUID, SHOTS_UUID, STATUS_UUID, COMMANDS_UUID] = [getUuid(1), getUuid(2), getUuid(3), getUuid(4)];
const STORED_SHOT_COUNT = 200;

export const createFakeBlipr = (): FakePeripheral => {
  const bootId = Math.random().toString(16).slice(2, 10);
  const shots: Uint8Array[] = [];
  const encodeJson = (fields: object): Uint8Array => new TextEncoder().encode(JSON.stringify({ ...fields, b: bootId }));
  const encodeStatus = (): Uint8Array => encodeJson({ bat: 87, arm: 1, shots: shots.length });
  return {
    advertisement: { deviceId: "blipr", name: "RB BLIPR", serviceUuids: [SERVICE_UUID] },
    serviceUuid: SERVICE_UUID,
    fireShot: (velocityFps, notify) => {
      const result = velocityFps === null ? { ok: 0, why: "weak" } : { ok: 1, v: Number(velocityFps.toFixed(1)) };
      const shot = encodeJson({ n: shots.length + 1, ...result });
      shots.push(shot);
      notify(SHOTS_UUID, shot);
    },
    readValue: (uuid) => ({ [SHOTS_UUID]: shots.at(-1), [STATUS_UUID]: encodeStatus() })[uuid],
    writeValue: (uuid, value, notify) => {
      const [command, shotNumber] = new TextDecoder().decode(value).split(" ");
      if (uuid !== COMMANDS_UUID || command !== "SYNC") return;
      for (const shot of shots.slice(Number(shotNumber)).slice(-STORED_SHOT_COUNT)) notify(SHOTS_UUID, shot);
    },
    sendPeriodicValues: (notify) => notify(STATUS_UUID, encodeStatus()),
  };
};
