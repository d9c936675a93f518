import { createMMKV, deleteMMKV, type MMKV } from "react-native-mmkv";
import type { KeyValueDatabase } from "../services/platform";

const ENCRYPTION_TYPE = "AES-256";

export const createKeyValueDatabase = (): KeyValueDatabase => {
  const instances = new Map<string, MMKV>();
  return {
    openStorage: async (id, encryptionKey) => {
      const openInstance = instances.get(id);
      if (openInstance) {
        // MMKV keeps the first key of an id until the process ends, also after `deleteStorage`. An equal key is a no-op.
        if (encryptionKey) openInstance.encrypt(encryptionKey, ENCRYPTION_TYPE);
        return openInstance;
      }
      // The default recovery strategy discards the whole file after one checksum failure.
      const instance = createMMKV({
        id,
        encryptionKey,
        encryptionType: ENCRYPTION_TYPE,
        recoveryStrategy: "recover-on-error",
      });
      instances.set(id, instance);
      return instance;
    },
    deleteStorage: async (id) => {
      // `deleteMMKV` frees an open native instance, which the library's AppState listeners would still dereference.
      const openInstance = instances.get(id);
      if (openInstance) openInstance.clearAll();
      else deleteMMKV(id);
    },
  };
};
