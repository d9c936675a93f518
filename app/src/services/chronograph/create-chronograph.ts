import { createId, deriveId, velocityFpsSchema } from "@cloverleaf/core/schema";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { matchesAdvertisement, scanForDevices } from "../bluetooth";
import type { BleAdvertisement, BleConnection, BleTransport } from "../platform";
import { readStoredJson, type DeviceStorage } from "../stored-value";
import type { Chronograph, ChronographDevice, ChronographState, ShotListener } from "./chronograph";
import { createConnectionSupervisor } from "./connection-supervisor";
import { createDriverStateStore } from "./driver-state";
import { CHRONOGRAPH_MODELS, DRIVERS } from "./drivers";
import type { DriverShot } from "./drivers/driver";

const STORAGE_KEY = "chronograph.device";

const deviceSchema = z.object({ deviceId: z.string(), model: z.enum(CHRONOGRAPH_MODELS), name: z.string() });

const identifyChronograph = (advertisement: BleAdvertisement): ChronographDevice | null => {
  const model = CHRONOGRAPH_MODELS.find((candidate) => matchesAdvertisement(DRIVERS[candidate], advertisement));
  if (!model) return null;
  const { modelName, namePattern } = DRIVERS[model];
  const serialNumber = advertisement.name?.replace(namePattern, "").replace(/^[\s_-]+/, "") ?? "";
  return { deviceId: advertisement.deviceId, model, name: `${modelName} ${serialNumber}`.trim() };
};

/** `storage` holds the paired device and its delivered shots. Bluetooth is untouched until a scan or a connection. */
export const createChronograph = (transport: BleTransport, storage: DeviceStorage): Chronograph => {
  const state = createStore<ChronographState>(() => ({
    pairedDevice: readStoredJson(storage, STORAGE_KEY, deviceSchema) ?? null,
    connectionState: "disconnected",
  }));
  const shotListeners = new Set<ShotListener>();
  const { loadState, saveState, clearState } = createDriverStateStore(storage);
  const supervisor = createConnectionSupervisor(transport, (connectionState) => {
    if (connectionState !== state.getState().connectionState) state.setState({ connectionState });
  });

  const notifyListeners = (model: string, { velocityFps, shotKey, ...timing }: DriverShot): boolean => {
    // iOS gives each phone another `deviceId`, so the id of a shot must not depend on it.
    const shotId = shotKey === undefined ? createId() : deriveId("chronograph-shot", model, shotKey);
    const storedVelocityFps = velocityFpsSchema.safeParse(Number(velocityFps?.toFixed(2))).data ?? null;
    try {
      shotListeners.forEach((listener) => listener(storedVelocityFps, { shotId, ...timing }));
      return shotListeners.size > 0;
    } catch {
      return false;
    }
  };

  const connectDevice: Chronograph["connectDevice"] = ({ shouldPrompt = false } = {}) => {
    const { pairedDevice } = state.getState();
    if (!pairedDevice) return;
    const { deviceId, model } = pairedDevice;
    const startSession = (connection: BleConnection): Promise<void> =>
      DRIVERS[model].startSession({
        connection,
        loadState,
        saveState,
        emitShot: (shot) => notifyListeners(model, shot),
      });
    supervisor.maintainConnection({ deviceId, startSession }, shouldPrompt);
  };

  const forgetDevice = (): void => {
    supervisor.endConnection();
    clearState();
    storage.remove(STORAGE_KEY);
    state.setState({ pairedDevice: null });
  };

  return {
    state,
    connectDevice,
    forgetDevice,
    disconnectDevice: supervisor.endConnection,
    scanDevices: (listener) => scanForDevices(transport, identifyChronograph, listener),
    onShot: (listener) => {
      shotListeners.add(listener);
      return () => void shotListeners.delete(listener);
    },
    pairDevice: (device) => {
      if (device.deviceId !== state.getState().pairedDevice?.deviceId) forgetDevice();
      storage.set(STORAGE_KEY, JSON.stringify(device));
      state.setState({ pairedDevice: device });
      connectDevice({ shouldPrompt: true });
    },
  };
};
