import { createMMKV, deleteMMKV, type MMKV } from "react-native-mmkv";
import type { KeyValueDatabase, KeyValueStorage } from "../services/platform";

const ENCRYPTION_TYPE = "AES-256";

const wrapInstance = (instance: MMKV): KeyValueStorage => ({
  getString: (key) => instance.getString(key),
  getAllKeys: () => instance.getAllKeys(),
  set: (key, value) => instance.set(key, value),
  remove: (key) => {
    // MMKV returns false both for an absent key and for a failed write.
    if (!instance.remove(key) && instance.contains(key)) throw new Error(`MMKV failed to remove key "${key}"`);
  },
});

export const createKeyValueDatabase = (): KeyValueDatabase => {
  const instances = new Map<string, MMKV>();
  return {
    openStorage: async (id, encryptionKey) => {
      const openInstance = instances.get(id);
      if (openInstance) {
        // MMKV keeps the first key of an id until the process ends, also after `deleteStorage`. An equal key is a no-op.
        if (encryptionKey) openInstance.encrypt(encryptionKey, ENCRYPTION_TYPE);
        return wrapInstance(openInstance);
      }
      // The default recovery strategy discards the whole file after one checksum failure.
      const instance = createMMKV({
        id,
        encryptionKey,
        encryptionType: ENCRYPTION_TYPE,
        recoveryStrategy: "recover-on-error",
      });
      instances.set(id, instance);
      return wrapInstance(instance);
    },
    deleteStorage: async (id) => {
      // `deleteMMKV` frees an open native instance, which the library's AppState listeners would still dereference.
      const openInstance = instances.get(id);
      if (openInstance) openInstance.clearAll();
      else deleteMMKV(id);
    },
  };
};
