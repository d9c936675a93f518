import { fromByteArray } from "base64-js";
import { createInMemoryMediaDirectory } from "../media";
import type { KeyValueStorage, MediaDirectory } from "../platform/storage";
import { createInMemoryKeyValueStorage } from "../store";
import type { SessionServices } from "./session";

/** 24 bytes are 32 base64 characters, the longest key that MMKV accepts for AES-256. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

export type AccountData = { storage: KeyValueStorage; directory: MediaDirectory };

const getStorageId = (accountId: string): string => `account-${accountId}`;
const getKeySecretName = (accountId: string): string => `storage-key.${accountId}`;

const openWithKey = async (
  services: SessionServices,
  accountId: string,
  encryptionKey: string,
): Promise<AccountData> => ({
  storage: await services.keyValueDatabase.openStorage(getStorageId(accountId), encryptionKey),
  directory: services.mediaFileSystem.openDirectory(getStorageId(accountId)),
});

/** Returns null when the keychain has no key for `accountId`, and rejects when the keychain is unavailable. */
export const openAccountData = async (services: SessionServices, accountId: string): Promise<AccountData | null> => {
  const encryptionKey = await services.secretStore.getSecret(getKeySecretName(accountId));
  return encryptionKey === null ? null : openWithKey(services, accountId, encryptionKey);
};

/**
 * Creates an empty storage under a new key. A storage that outlived its key, as in a phone restored from a backup, is
 * unreadable and is deleted first. Photos are not encrypted with the key, so they are kept for the rows to come.
 */
export const createAccountData = async (services: SessionServices, accountId: string): Promise<AccountData> => {
  await services.keyValueDatabase.deleteStorage(getStorageId(accountId));
  const encryptionKey = fromByteArray(crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT)));
  await services.secretStore.setSecret(getKeySecretName(accountId), encryptionKey);
  return openWithKey(services, accountId, encryptionKey);
};

export const createGuestData = (): AccountData => ({
  storage: createInMemoryKeyValueStorage(),
  directory: createInMemoryMediaDirectory(),
});

export const deleteAccountData = async (services: SessionServices, accountId: string): Promise<void> => {
  await services.mediaFileSystem.deleteDirectory(getStorageId(accountId));
  await services.keyValueDatabase.deleteStorage(getStorageId(accountId));
  await services.secretStore.deleteSecret(getKeySecretName(accountId));
};
