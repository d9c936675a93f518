import { deriveId, idSchema, userSchema } from "@cloverleaf/core/schema";
import { z } from "zod";
import type { KeyValueStorage } from "../platform/storage";
import { readStoredJson } from "../stored-value";
import type { Account } from "./session";

const ACCOUNT_KEY_PREFIX = "account/";
const LAST_ACCOUNT_KEY = "last-account";
const SIGNED_IN_KEY = "signed-in";

const registeredAccountSchema = z.object({
  accountId: idSchema,
  account: z.object({ serverUrl: z.string(), user: userSchema }),
});

/** `accountId` names the account's storage, key and media directory. */
export type RegisteredAccount = z.infer<typeof registeredAccountSchema>;

/** The members who have data on this device. Unlike the iOS keychain, it is removed with the app. */
type AccountRegistry = {
  listAccounts(): RegisteredAccount[];
  findAccount(account: Account): RegisteredAccount | undefined;
  /** Reuses the id that the user has under `requestedUrl`, so that a new redirect does not strand their queue. */
  resolveAccountId(account: Account, requestedUrl: string): string;
  getLastAccount(): RegisteredAccount | undefined;
  getSignedInAccount(): RegisteredAccount | undefined;
  markSignedIn(registeredAccount: RegisteredAccount): void;
  markSignedOut(): void;
  removeAccount(accountId: string): void;
};

export const isSameAccount = (first: Account, second: Account): boolean =>
  first.serverUrl === second.serverUrl && first.user.id === second.user.id;

export const createAccountRegistry = (storage: KeyValueStorage): AccountRegistry => {
  /** An unreadable entry counts as absent: the next sign-in derives the same id and writes it again. */
  const readAccount = (key: string): RegisteredAccount | undefined =>
    readStoredJson(storage, key, registeredAccountSchema);
  const readReferencedAccount = (key: string) => readAccount(ACCOUNT_KEY_PREFIX + (storage.getString(key) ?? ""));
  const listAccounts = () =>
    storage.getAllKeys().flatMap((key) => (key.startsWith(ACCOUNT_KEY_PREFIX) ? (readAccount(key) ?? []) : []));
  const findAccount = (account: Account) => listAccounts().find((entry) => isSameAccount(entry.account, account));

  return {
    listAccounts,
    findAccount,
    resolveAccountId: (account, requestedUrl) =>
      (findAccount(account) ?? findAccount({ ...account, serverUrl: requestedUrl }))?.accountId ??
      deriveId("account", account.serverUrl, account.user.id),
    getLastAccount: () => readReferencedAccount(LAST_ACCOUNT_KEY),
    getSignedInAccount: () => readReferencedAccount(SIGNED_IN_KEY),
    markSignedIn: ({ accountId, account }) => {
      storage.set(ACCOUNT_KEY_PREFIX + accountId, JSON.stringify({ accountId, account }));
      storage.set(LAST_ACCOUNT_KEY, accountId);
      storage.set(SIGNED_IN_KEY, accountId);
    },
    markSignedOut: () => storage.remove(SIGNED_IN_KEY),
    removeAccount: (accountId) => {
      storage.remove(ACCOUNT_KEY_PREFIX + accountId);
      if (storage.getString(LAST_ACCOUNT_KEY) === accountId) storage.remove(LAST_ACCOUNT_KEY);
    },
  };
};
