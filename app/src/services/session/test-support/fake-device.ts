import { EventEmitter } from "node:events";
import { createInMemoryMediaDirectory } from "../../media";
import type { KeyValueStorage, MediaDirectory } from "../../platform";
import { createInMemoryKeyValueStorage } from "../../store";
import type { SessionServices } from "../session";

/** In-memory platform services with the key rules of MMKV and the keychain. */
export const createFakeDevice = (demoServerUrl: string | null = null) => {
  const storages = new Map<string, { storage: KeyValueStorage; encryptionKey?: string }>();
  const secrets = new Map<string, string>();
  const directories = new Map<string, MediaDirectory>();
  const events = new EventEmitter();
  const createSubscriber = (eventName: string) => (listener) => {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  };

  const services: SessionServices = {
    demoServerUrl,
    keyValueDatabase: {
      openStorage: async (storageId, encryptionKey) => {
        const entry = storages.get(storageId) ?? { storage: createInMemoryKeyValueStorage(), encryptionKey };
        if (entry.encryptionKey !== encryptionKey) throw new Error(`Wrong encryptionKey for storage ${storageId}`);
        storages.set(storageId, entry);
        return entry.storage;
      },
      deleteStorage: async (storageId) => void storages.delete(storageId),
    },
    secretStore: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => {
        if (!/^[\w.-]+$/.test(key)) throw new RangeError(`Invalid secret key ${key}`);
        secrets.set(key, value);
      },
      deleteSecret: async (key) => void secrets.delete(key),
    },
    mediaFileSystem: {
      openDirectory: (directoryName) => {
        if (!directories.has(directoryName)) directories.set(directoryName, createInMemoryMediaDirectory());
        return directories.get(directoryName)!;
      },
      deleteDirectory: async (directoryName) => void directories.delete(directoryName),
    },
    network: { onConnectionChange: createSubscriber("connection") },
    lifecycle: { onStateChange: createSubscriber("lifecycle") },
  };

  const listMediaIds = async () =>
    (await Promise.all([...directories.values()].map((directory) => directory.listMediaIds()))).flat();

  return { services, storages, secrets, directories, events, listMediaIds };
};
