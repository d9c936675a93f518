import { readStoredJson, type DeviceStorage } from "../stored-value";
import type { DriverContext } from "./drivers/driver";

const STORAGE_KEY = "chronograph.driverState";

type DriverStateStore = Pick<DriverContext, "loadState" | "saveState"> & { clearState(): void };

export const createDriverStateStore = (storage: DeviceStorage): DriverStateStore => {
  // Keeps deduplication working for this launch while the storage is full.
  let unsavedState: unknown = null;
  return {
    loadState: (schema) => schema.safeParse(unsavedState).data ?? readStoredJson(storage, STORAGE_KEY, schema) ?? null,
    saveState: (state) => {
      const text = JSON.stringify(state);
      try {
        if (text !== storage.getString(STORAGE_KEY)) storage.set(STORAGE_KEY, text);
        unsavedState = null;
      } catch {
        unsavedState = state;
      }
    },
    clearState: () => {
      unsavedState = null;
      storage.remove(STORAGE_KEY);
    },
  };
};
