import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { SecretStore } from "../services/platform";

// Readable when iOS prewarms the app on a locked phone, and restored from a backup along with the file that it decrypts.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStore: SecretStore = {
  getSecret: (key) => getItemAsync(key, OPTIONS),
  setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
