import { fromByteArray, toByteArray } from "base64-js";
import type { BleManager } from "react-native-ble-plx";
import type { BleConnection } from "../services/platform";
import { awaitWithTimeout } from "./timeout";

const CONNECTION_TIMEOUT_MS = 10_000;
/** Long enough to answer the system's bonding prompt. */
const DISCOVERY_TIMEOUT_MS = 30_000;
/** Android's default of 23 carries 20 bytes, which splits or cuts a shot. iOS negotiates by itself. */
const REQUESTED_MTU = 185;

export const openConnection = async (
  manager: BleManager,
  deviceId: string,
  onConnectionLost: () => void,
): Promise<BleConnection> => {
  // Cancellation rejects when the link is already down.
  const cancelConnection = (): Promise<unknown> => manager.cancelDeviceConnection(deviceId).catch(() => null);
  try {
    await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
    const device = await awaitWithTimeout(
      // As an option of `connectToDevice`, a refused MTU would end the connection, and bonding would share its timeout.
      manager
        .requestMTUForDevice(deviceId, REQUESTED_MTU)
        .catch(() => null)
        .then(() => manager.discoverAllServicesAndCharacteristicsForDevice(deviceId)),
      DISCOVERY_TIMEOUT_MS,
    );
    if (!device) throw new Error(`service discovery of deviceId ${deviceId} exceeded ${DISCOVERY_TIMEOUT_MS} ms`);
  } catch (error) {
    await cancelConnection();
    throw error;
  }

  let isOpen = true;
  // The library removes each characteristic monitor itself when the link ends.
  const closeConnection = async (): Promise<void> => {
    if (!isOpen) return;
    isOpen = false;
    disconnectSubscription.remove();
    await cancelConnection();
  };
  const handleFailure = (): void => {
    if (isOpen) void closeConnection().then(onConnectionLost);
  };
  const disconnectSubscription = manager.onDeviceDisconnected(deviceId, handleFailure);

  return {
    closeConnection,
    subscribeToValues: ({ serviceUuid, uuid }, listener) => {
      manager.monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (error, characteristic) => {
        if (error) handleFailure();
        else if (isOpen && characteristic?.value) listener(toByteArray(characteristic.value));
      });
    },
    readValue: async ({ serviceUuid, uuid }) =>
      toByteArray((await manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid)).value ?? ""),
    writeValue: async ({ serviceUuid, uuid }, value, mode) => {
      const method =
        mode === "with-response"
          ? "writeCharacteristicWithResponseForDevice"
          : "writeCharacteristicWithoutResponseForDevice";
      await manager[method](deviceId, serviceUuid, uuid, fromByteArray(value));
    },
  };
};
