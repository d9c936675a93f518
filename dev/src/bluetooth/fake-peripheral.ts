import type { BleAdvertisement } from "@cloverleaf/app/services/platform";

export type Notify = (characteristicUuid: string, value: Uint8Array) => void;

/** The device side of a protocol. UUIDs and layouts are restated, not imported, so that a driver's mistake shows. */
export type FakePeripheral = {
  advertisement: BleAdvertisement;
  serviceUuid: string;
  /** A null `velocityFps` is a failed reading. */
  fireShot?(velocityFps: number | null, notify: Notify): void;
  readValue?(characteristicUuid: string): Uint8Array | undefined;
  writeValue?(characteristicUuid: string, value: Uint8Array, notify: Notify): void;
  /** Called every 2 s while connected. */
  sendPeriodicValues?(notify: Notify): void;
};

export const encodeUint16 = (value: number): number[] => [Math.round(value) & 0xff, (Math.round(value) >> 8) & 0xff];

export const splitBytes = (bytes: Uint8Array, chunkLength: number): Uint8Array[] =>
  Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.slice(index * chunkLength, (index + 1) * chunkLength),
  );
