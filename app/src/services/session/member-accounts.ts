import { deleteCameraSource } from "../camera/saved-camera";
import { createAccountData, deleteAccountData, openAccountData } from "./account-data";
import { createAccountRegistry, type RegisteredAccount } from "./account-registry";
import type { Login } from "./authentication";
import type { Account, SignedOutAccount } from "./session";
import { createSessionRuntime, type RuntimeDependencies, type SessionRuntime } from "./session-runtime";

const REGISTRY_STORAGE_ID = "accounts";
const TOKEN_SECRET_NAME = "session-token";

/** Everything that the device persists about members. A guest never reaches this module. */
type MemberAccounts = {
  /** Opens the session that was active when the app last ran, without a request. */
  restoreSession(): Promise<SessionRuntime | null>;
  /** Opens the account's data and persists the login. */
  openSession(login: Login, requestedUrl: string): Promise<SessionRuntime>;
  /** Never rejects. */
  clearLogin(): Promise<void>;
  getLastAccount(): Account | null;
  listAccounts(isIncluded: (account: Account) => boolean): Promise<SignedOutAccount[]>;
  removeAccount(account: Account): Promise<void>;
};

export const openMemberAccounts = async (dependencies: RuntimeDependencies): Promise<MemberAccounts> => {
  const { services } = dependencies;
  const { secretStore } = services;
  const registry = createAccountRegistry(await services.keyValueDatabase.openStorage(REGISTRY_STORAGE_ID));

  /** The device has one saved camera, whose address and password belong to the member who last signed in. */
  const isCameraOwner = (accountId: string): boolean => registry.getLastAccount()?.accountId === accountId;

  const openRuntime = async (accountId: string, login: Login): Promise<SessionRuntime> => {
    const existingData = await openAccountData(services, accountId);
    const wasStorageReset = !existingData && registry.listAccounts().some((entry) => entry.accountId === accountId);
    const data = existingData ?? (await createAccountData(services, accountId));
    return createSessionRuntime(dependencies, login, data, wasStorageReset);
  };

  /** A restore needs both the registry's mark and the token, so either removal ends the login. */
  const clearLogin = async () => {
    const clearMark = async () => registry.markSignedOut();
    await Promise.allSettled([clearMark(), secretStore.deleteSecret(TOKEN_SECRET_NAME)]);
  };

  const countPendingChanges = async ({ accountId, account }: RegisteredAccount): Promise<number | null> => {
    const data = await openAccountData(services, accountId);
    if (!data) return null;
    const { session, stop } = await createSessionRuntime(dependencies, { account, token: "" }, data);
    await stop();
    return session.syncEngine.status.getState().pendingEntryCount + session.media.status.getState().pendingUploadCount;
  };

  return {
    restoreSession: async () => {
      const entry = registry.getSignedInAccount();
      const token = entry && (await secretStore.getSecret(TOKEN_SECRET_NAME));
      if (entry && token) return openRuntime(entry.accountId, { account: entry.account, token });
      // A token without a mark is left from an earlier installation: the iOS keychain outlives the app.
      await clearLogin();
      return null;
    },
    openSession: async (login, requestedUrl) => {
      const accountId = registry.resolveAccountId(login.account, requestedUrl);
      const runtime = await openRuntime(accountId, login);
      if (!isCameraOwner(accountId)) await deleteCameraSource(secretStore);
      // In this order a crash cannot pair the token with another account's server.
      registry.markSignedOut();
      await secretStore.setSecret(TOKEN_SECRET_NAME, login.token);
      registry.markSignedIn({ accountId, account: login.account });
      return runtime;
    },
    clearLogin,
    getLastAccount: () => registry.getLastAccount()?.account ?? null,
    listAccounts: (isIncluded) =>
      Promise.all(
        registry
          .listAccounts()
          .filter((entry) => isIncluded(entry.account))
          .map(async (entry) => ({
            ...entry.account,
            pendingChangeCount: await countPendingChanges(entry).catch(() => null),
          })),
      ),
    removeAccount: async (account) => {
      const entry = registry.findAccount(account);
      if (!entry) return;
      if (isCameraOwner(entry.accountId)) await deleteCameraSource(secretStore);
      await deleteAccountData(services, entry.accountId);
      // Last, so that an interrupted removal stays listed and can be repeated.
      registry.removeAccount(entry.accountId);
    },
  };
};
