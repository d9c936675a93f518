import type { Unsubscribe } from "../observable";

export type BleUnavailableReason = "powered-off" | "permission-denied" | "unsupported";
export type BleAvailability = "ready" | BleUnavailableReason;

export type BleAvailabilityOptions = {
  /** Asks for a missing permission. iOS asks on first use regardless. */
  shouldPrompt: boolean;
  /** A scan may need more permissions than a connection. */
  isForScan?: boolean;
};

/** `deviceId` is valid on this phone only. UUIDs are in lower case. */
export type BleAdvertisement = { deviceId: string; name: string | null; serviceUuids: readonly string[] };

export type BleCharacteristic = { serviceUuid: string; uuid: string };

export type BleConnection = {
  /** Lasts until the connection ends. A failed subscription ends the connection. */
  subscribeToValues(characteristic: BleCharacteristic, listener: (value: Uint8Array) => void): void;
  readValue(characteristic: BleCharacteristic): Promise<Uint8Array>;
  writeValue(
    characteristic: BleCharacteristic,
    value: Uint8Array,
    mode: "with-response" | "without-response",
  ): Promise<void>;
  /** Never rejects, and does not call `onConnectionLost`. */
  closeConnection(): Promise<void>;
};

export type BleTransport = {
  /** Never rejects. */
  checkAvailability(options: BleAvailabilityOptions): Promise<BleAvailability>;
  /** Reports every nearby device, possibly repeatedly. Scans may overlap. */
  startScan(onAdvertisement: (advertisement: BleAdvertisement) => void, onFailure: () => void): Unsubscribe;
  /** Resolves after MTU negotiation and service discovery, or rejects after a timeout. */
  connectDevice(deviceId: string, onConnectionLost: () => void): Promise<BleConnection>;
};
