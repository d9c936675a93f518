import { decodeKestrelReading, type WeatherMeterReading } from "@cloverleaf/core/chronograph/packets";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { matchesAdvertisement, scanForDevices, type ScanState } from "../bluetooth";
import type { Observable, Unsubscribe } from "../observable";
import type { BleAdvertisement, BleConnection, BleTransport, BleUnavailableReason } from "../platform";
import { readStoredJson, type DeviceStorage } from "../stored-value";

const STORAGE_KEY = "weatherMeter.device";
const KESTREL = { namePattern: /^(?:WEATHER|BALLISTIC) - /, serviceUuid: "03290000-eab4-dea1-b24e-44ec023874db" };
const MEASUREMENTS = { serviceUuid: KESTREL.serviceUuid, uuid: "03290310-eab4-dea1-b24e-44ec023874db" };
/** The meter notifies about every 4 s. */
const READING_TIMEOUT_MS = 10_000;

const deviceSchema = z.object({ deviceId: z.string(), name: z.string() });

export type WeatherMeterDevice = z.infer<typeof deviceSchema>;

export type WeatherMeterResult =
  { kind: "ok"; reading: WeatherMeterReading } | { kind: "not-paired" | "unreachable" | BleUnavailableReason };

export type WeatherMeter = {
  state: Observable<{ pairedDevice: WeatherMeterDevice | null }>;
  scanDevices(listener: (state: ScanState<WeatherMeterDevice>) => void): Unsubscribe;
  /** Throws if the storage fails. */
  pairDevice(device: WeatherMeterDevice): void;
  forgetDevice(): void;
  /** Connects, takes one reading and disconnects, since the meter accepts one client. Never rejects. */
  readWeather(): Promise<WeatherMeterResult>;
};

const identifyKestrel = (advertisement: BleAdvertisement): WeatherMeterDevice | null =>
  matchesAdvertisement(KESTREL, advertisement)
    ? {
        deviceId: advertisement.deviceId,
        name: `Kestrel ${advertisement.name?.replace(KESTREL.namePattern, "") ?? ""}`.trim(),
      }
    : null;

const takeReading = async (transport: BleTransport, deviceId: string): Promise<WeatherMeterReading | null> => {
  let connection: BleConnection | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const reading = await new Promise<WeatherMeterReading | null>((resolve) => {
    const handleFailure = (): void => resolve(null);
    const handlePacket = (packet: Uint8Array): void => {
      const decodedReading = decodeKestrelReading(packet);
      if (decodedReading) resolve(decodedReading);
    };
    const requestPackets = (openConnection: BleConnection): void => {
      connection = openConnection;
      timer = setTimeout(handleFailure, READING_TIMEOUT_MS);
      connection.subscribeToValues(MEASUREMENTS, handlePacket);
      // The read only saves the wait for the next notification.
      connection.readValue(MEASUREMENTS).then(handlePacket, () => null);
    };
    transport.connectDevice(deviceId, handleFailure).then(requestPackets).catch(handleFailure);
  });
  clearTimeout(timer);
  await connection?.closeConnection();
  return reading;
};

export const createWeatherMeter = (transport: BleTransport, storage: DeviceStorage): WeatherMeter => {
  const state = createStore(() => ({ pairedDevice: readStoredJson(storage, STORAGE_KEY, deviceSchema) ?? null }));
  let pendingResult: Promise<WeatherMeterResult> | null = null;

  const readWeather = async (): Promise<WeatherMeterResult> => {
    const { pairedDevice } = state.getState();
    if (!pairedDevice) return { kind: "not-paired" };
    const availability = await transport.checkAvailability({ shouldPrompt: true });
    if (availability !== "ready") return { kind: availability };
    const reading = await takeReading(transport, pairedDevice.deviceId);
    return reading ? { kind: "ok", reading } : { kind: "unreachable" };
  };

  return {
    state,
    scanDevices: (listener) => scanForDevices(transport, identifyKestrel, listener),
    pairDevice: (device) => {
      storage.set(STORAGE_KEY, JSON.stringify(device));
      state.setState({ pairedDevice: device });
    },
    forgetDevice: () => {
      storage.remove(STORAGE_KEY);
      state.setState({ pairedDevice: null });
    },
    readWeather: () => (pendingResult ??= readWeather().finally(() => (pendingResult = null))),
  };
};
