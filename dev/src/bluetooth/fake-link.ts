import type { BleCharacteristic, BleConnection } from "@cloverleaf/app/services/platform";
import type { FakePeripheral, Notify } from "./fake-peripheral";

const PERIODIC_INTERVAL_MS = 2_000;

export type FakeLink = { connection: BleConnection; notify: Notify; isOpen(): boolean; dropLink(): void };

export const openFakeLink = (
  peripheral: FakePeripheral,
  transformNotification: (value: Uint8Array) => Uint8Array[],
  onConnectionLost: () => void,
): FakeLink => {
  const listenersByUuid = new Map<string, (value: Uint8Array) => void>();
  let isOpen = true;

  const notify: Notify = (uuid, value) => {
    for (const notification of transformNotification(value)) {
      void Promise.resolve().then(() => listenersByUuid.get(uuid)?.(notification));
    }
  };
  const timer = setInterval(() => peripheral.sendPeriodicValues?.(notify), PERIODIC_INTERVAL_MS);

  const closeConnection = async (): Promise<void> => {
    isOpen = false;
    listenersByUuid.clear();
    clearInterval(timer);
  };
  const resolveUuid = ({ serviceUuid, uuid }: BleCharacteristic): string => {
    if (!isOpen || serviceUuid !== peripheral.serviceUuid)
      throw new Error(`serviceUuid ${serviceUuid} is not connected`);
    return uuid;
  };

  return {
    notify,
    isOpen: () => isOpen,
    dropLink: () => {
      if (isOpen) void closeConnection().then(onConnectionLost);
    },
    connection: {
      closeConnection,
      subscribeToValues: (characteristic, listener) => void listenersByUuid.set(resolveUuid(characteristic), listener),
      writeValue: async (characteristic, value) => peripheral.writeValue?.(resolveUuid(characteristic), value, notify),
      readValue: async (characteristic) => {
        const value = peripheral.readValue?.(resolveUuid(characteristic));
        if (!value) throw new Error(`characteristic ${characteristic.uuid} is not readable`);
        return value;
      },
    },
  };
};
