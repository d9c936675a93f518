import type { BleAvailability, BleTransport } from "@cloverleaf/app/services/platform";
import { waitForDelay } from "@cloverleaf/core/scheduling";
import { createFakeAthlon } from "./fake-athlon";
import { createFakeBlipr } from "./fake-blipr";
import { fakePocketPro, fakeTrueBallistic } from "./fake-fx";
import { createFakeKestrel, type FakeWeather } from "./fake-kestrel";
import { openFakeLink, type FakeLink } from "./fake-link";
import type { FakePeripheral } from "./fake-peripheral";

const ADVERTISING_INTERVAL_MS = 200;
const CONNECTION_DELAY_MS = 50;

export type BluetoothControls = {
  /** Assign `permission-denied` to deny the permission. */
  availability: BleAvailability;
  weather: FakeWeather;
  /** Assign a function that splits, repeats, corrupts or drops each notification. */
  transformNotification(value: Uint8Array): Uint8Array[];
  /** Fires past every chronograph, connected or not. The default is near 2,700 fps; null is a failed reading. */
  fireShot(velocityFps?: number | null): void;
  /** Fires each of `velocitiesFps` in turn, or without them until `stopFiring`. */
  startFiring(intervalMs?: number, velocitiesFps?: readonly (number | null)[]): void;
  stopFiring(): void;
  /** Takes every device out of range until `restoreLink`. */
  dropLink(): void;
  restoreLink(): void;
  /** Switches the devices off and on, which erases their shots. */
  restartDevices(): void;
};

/** Returns a transport with four chronographs and a Kestrel in range. `overrides` replaces the controls' defaults. */
export const createFakeBluetooth = (
  overrides?: Partial<BluetoothControls>,
): { transport: BleTransport; controls: BluetoothControls } => {
  const createPeripherals = (): FakePeripheral[] => [
    createFakeAthlon(),
    createFakeBlipr(),
    fakeTrueBallistic,
    fakePocketPro,
    createFakeKestrel(() => controls.weather),
  ];
  const links = new Map<FakePeripheral, FakeLink>();
  let peripherals = createPeripherals();
  let isInRange = true;
  let firingTimer: ReturnType<typeof setInterval> | undefined;

  const controls: BluetoothControls = {
    availability: "ready",
    weather: { windMps: 3.1, tempC: 17.5, humidityPct: 42, pressureHpa: 968.4 },
    transformNotification: (value) => [value],
    fireShot: (velocityFps = 2700 + (Math.random() - Math.random()) * 25) => {
      for (const peripheral of peripherals) {
        peripheral.fireShot?.(velocityFps, (uuid, value) => links.get(peripheral)?.notify(uuid, value));
      }
    },
    startFiring: (intervalMs = 3_000, velocitiesFps) => {
      controls.stopFiring();
      let shotCount = 0;
      firingTimer = setInterval(() => {
        if (shotCount === velocitiesFps?.length) controls.stopFiring();
        else controls.fireShot(velocitiesFps?.[shotCount++]);
      }, intervalMs);
    },
    stopFiring: () => clearInterval(firingTimer),
    dropLink: () => {
      isInRange = false;
      links.forEach((link) => link.dropLink());
    },
    restoreLink: () => void (isInRange = true),
    restartDevices: () => {
      links.forEach((link) => link.dropLink());
      peripherals = createPeripherals();
    },
    ...overrides,
  };

  const transport: BleTransport = {
    checkAvailability: async () => controls.availability,
    startScan: (onAdvertisement) => {
      const timer = setInterval(() => {
        if (isInRange) peripherals.forEach(({ advertisement }) => onAdvertisement(advertisement));
      }, ADVERTISING_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    connectDevice: async (deviceId, onConnectionLost) => {
      await waitForDelay(CONNECTION_DELAY_MS);
      const peripheral = peripherals.find(({ advertisement }) => advertisement.deviceId === deviceId);
      if (!peripheral || !isInRange) throw new Error(`deviceId ${deviceId} is out of range`);
      if (links.get(peripheral)?.isOpen()) throw new Error(`deviceId ${deviceId} already has a client`);
      const link = openFakeLink(peripheral, (value) => controls.transformNotification(value), onConnectionLost);
      links.set(peripheral, link);
      return link.connection;
    },
  };
  return { transport, controls };
};
