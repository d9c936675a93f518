import { createId } from "@cloverleaf/core/schema";
import type { RecordStorage } from "./record-storage";

const DEVICE_ID_KEY = "device-id";

type DeviceIdentity = {
  getDeviceId(): string;
  /**
   * The server reports no conflict between two versions from one device, which is safe only while that device
   * remembers all of its own versions. After losing a row, it must count as another device.
   */
  renewDeviceId(): void;
};

export const loadDeviceIdentity = (storage: RecordStorage): DeviceIdentity => {
  let deviceId = storage.getString(DEVICE_ID_KEY) ?? "";
  const renewDeviceId = (): void => {
    // Every stored row repeats the id, and 48 random bits are enough to distinguish one user's devices.
    deviceId = createId().slice(-12);
    storage.set(DEVICE_ID_KEY, deviceId);
  };
  if (!deviceId) renewDeviceId();
  return { getDeviceId: () => deviceId, renewDeviceId };
};
