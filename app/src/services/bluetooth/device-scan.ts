import type { Unsubscribe } from "../observable";
import type { BleAdvertisement, BleTransport, BleUnavailableReason } from "../platform";

const SCAN_DURATION_MS = 30_000;

/** Every status other than `scanning` is final. */
export type ScanState<Device> = {
  status: "scanning" | "finished" | "failed" | BleUnavailableReason;
  devices: readonly Device[];
};

export type AdvertisementFilter = { namePattern: RegExp; serviceUuid: string };

export const matchesAdvertisement = (
  { namePattern, serviceUuid }: AdvertisementFilter,
  advertisement: BleAdvertisement,
): boolean => namePattern.test(advertisement.name ?? "") || advertisement.serviceUuids.includes(serviceUuid);

/** Asks for the permission, then reports the devices that `identifyDevice` accepts, for `SCAN_DURATION_MS`. */
export const scanForDevices = <Device>(
  transport: BleTransport,
  identifyDevice: (advertisement: BleAdvertisement) => Device | null,
  listener: (state: ScanState<Device>) => void,
): Unsubscribe => {
  const devicesById = new Map<string, Device>();
  const cleanups: Unsubscribe[] = [];
  let isActive = true;

  const stopScan = (): void => {
    isActive = false;
    cleanups.splice(0).forEach((cleanUp) => cleanUp());
  };
  const reportStatus = (status: ScanState<Device>["status"]): void => {
    if (!isActive) return;
    if (status !== "scanning") stopScan();
    listener({ status, devices: [...devicesById.values()] });
  };
  const handleAdvertisement = (advertisement: BleAdvertisement): void => {
    const device = devicesById.has(advertisement.deviceId) ? null : identifyDevice(advertisement);
    if (!device) return;
    devicesById.set(advertisement.deviceId, device);
    reportStatus("scanning");
  };

  reportStatus("scanning");
  void transport.checkAvailability({ shouldPrompt: true, isForScan: true }).then((availability) => {
    if (availability !== "ready") return reportStatus(availability);
    if (!isActive) return;
    const timer = setTimeout(() => reportStatus("finished"), SCAN_DURATION_MS);
    cleanups.push(
      () => clearTimeout(timer),
      transport.startScan(handleAdvertisement, () => reportStatus("failed")),
    );
  });
  return stopScan;
};
