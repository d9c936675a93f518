import { PermissionsAndroid, Platform, type Permission } from "react-native";
import { BleManager, ScanMode, State } from "react-native-ble-plx";
import type { BleAdvertisement, BleAvailability, BleAvailabilityOptions, BleTransport } from "../services/platform";
import { openConnection } from "./ble-connection";
import { awaitWithTimeout } from "./timeout";

/** On iOS the state stays `Unknown` while the permission prompt is open. */
const STATE_TIMEOUT_MS = 60_000;

const AVAILABILITY_BY_STATE: Partial<Record<State, BleAvailability>> = {
  [State.PoweredOn]: "ready",
  [State.PoweredOff]: "powered-off",
  [State.Unauthorized]: "permission-denied",
  [State.Unsupported]: "unsupported",
};

const checkAndroidPermissions = async ({ shouldPrompt, isForScan }: BleAvailabilityOptions): Promise<boolean> => {
  const isApi31OrLater = Number(Platform.Version) >= 31;
  // Before API 31 only a scan needs a permission, and an expired one-time grant must not prevent a reconnection.
  if (!isApi31OrLater && !isForScan) return true;
  // RxAndroidBle's merged manifest marks scans `neverForLocation`, so API 31 and later need no location permission.
  const permissions: Permission[] = isApi31OrLater
    ? ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]
    : ["android.permission.ACCESS_FINE_LOCATION"];
  if (shouldPrompt) await PermissionsAndroid.requestMultiple(permissions);
  return (await Promise.all(permissions.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
};

const readAvailability = (manager: BleManager): Promise<BleAvailability> =>
  new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      const availability = AVAILABILITY_BY_STATE[state];
      if (!availability) return;
      subscription.remove();
      resolve(availability);
    }, true);
  });

export const createBleTransport = (): BleTransport => {
  let manager: BleManager | undefined;
  // Creating the manager opens the iOS permission prompt.
  const getManager = (): BleManager => (manager ??= new BleManager());

  // The library supports one scan, which overlapping callers share.
  const scans = new Set<{ onAdvertisement(advertisement: BleAdvertisement): void; onFailure(): void }>();
  const stopNativeScan = (): void =>
    void getManager()
      .stopDeviceScan()
      .catch(() => null);
  const failScans = (): void => {
    const failedScans = [...scans];
    scans.clear();
    stopNativeScan();
    failedScans.forEach((scan) => scan.onFailure());
  };
  const startNativeScan = (): Promise<void> =>
    // No service filter: some chronographs advertise only their name.
    getManager().startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (_error, device) => {
      if (!device) return failScans();
      const serviceUuids = device.serviceUUIDs?.map((uuid) => uuid.toLowerCase()) ?? [];
      // `localName` may be shortened and `name` may be cached, so either can be the one that identifies the device.
      for (const name of new Set([device.localName ?? device.name, device.name ?? device.localName])) {
        scans.forEach((scan) => scan.onAdvertisement({ deviceId: device.id, name, serviceUuids }));
      }
    });

  return {
    checkAvailability: async (options) => {
      try {
        if (Platform.OS === "android" && !(await checkAndroidPermissions(options))) return "permission-denied";
        return (await awaitWithTimeout(readAvailability(getManager()), STATE_TIMEOUT_MS)) ?? "powered-off";
      } catch {
        return "unsupported";
      }
    },
    startScan: (onAdvertisement, onFailure) => {
      const scan = { onAdvertisement, onFailure };
      if (scans.add(scan).size === 1) startNativeScan().catch(failScans);
      return () => {
        if (scans.delete(scan) && scans.size === 0) stopNativeScan();
      };
    },
    connectDevice: (deviceId, onConnectionLost) => openConnection(getManager(), deviceId, onConnectionLost),
  };
};
