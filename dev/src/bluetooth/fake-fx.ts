import type { FakePeripheral } from "./fake-peripheral";

export const fakeTrueBallistic: FakePeripheral = {
  advertisement: { deviceId: "fx-true-ballistic", name: "vXfS3c6k", serviceUuids: [] },
  serviceUuid: "00001623-88ec-688c-644b-3fa706c0bb76",
  fireShot: (velocityFps, notify) => {
    const dopplerHz = Math.round(((velocityFps ?? 0) * 0.3048 * 2 * 24.08e9) / 299_792_458);
    const packet = Uint8Array.of(0x0b, dopplerHz >> 16, dopplerHz >> 8, dopplerHz, 0x3e, 0xa1, 0x47, 0xae, 3);
    notify("00001624-88ec-688c-644b-3fa706c0bb76", packet);
  },
};

export const fakePocketPro: FakePeripheral = {
  advertisement: { deviceId: "fx-pocket-pro", name: "FX Pocket Pro-3F9A", serviceUuids: [] },
  serviceUuid: "5445883a-3cab-42e5-b625-ca4e243f5a2c",
  fireShot: (velocityFps, notify) => {
    if (velocityFps === null) return;
    notify("5445883a-3cab-42e5-b625-ca4e243f5a2d", new TextEncoder().encode(`${velocityFps.toFixed(1)},0.5,0.000,0\0`));
  },
};
