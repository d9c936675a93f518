import { createStore } from "zustand/vanilla";
import type { TransportOptions } from "../api";
import { createSerialExecutor } from "../serial-executor";
import { createGuestData } from "./account-data";
import { isSameAccount } from "./account-registry";
import { sendAccountRequest, validateNewPassword } from "./account-requests";
import { createFailure, describeStorageError } from "./action-failures";
import { authenticateGuest, authenticateMember, type LoginResult } from "./authentication";
import { openMemberAccounts } from "./member-accounts";
import type { Account, ActionResult, Session, SessionManager, SessionServices, SessionState } from "./session";
import { createSessionRuntime, type SessionRuntime } from "./session-runtime";

const REMOVAL_FAILURE_MESSAGE = "The account’s data could not be removed from this device. Try again.";

/** Resolves with the previous member's session restored, if there was one. It waits for no request. */
export const createSessionManager = async (
  services: SessionServices,
  transport: TransportOptions = {},
): Promise<SessionManager> => {
  // Transitions never overlap, so an account's storage has one replica at a time.
  const runTransition = createSerialExecutor();
  let activeRuntime: SessionRuntime | null = null;

  const expireSession = (session: Session) =>
    void runTransition(async () => {
      if (activeRuntime?.session !== session) return;
      await closeSession();
      publishSignedOut(!session.account.user.isGuest);
    });

  const dependencies = { services, transport, onUnauthorized: expireSession };
  const members = await openMemberAccounts(dependencies);
  const getSignedOutState = (isExpired: boolean): SessionState => ({
    status: "signed-out",
    lastAccount: members.getLastAccount(),
    isExpired,
  });
  const state = createStore<SessionState>(() => getSignedOutState(false));
  const publishSignedOut = (isExpired = false) => state.setState(getSignedOutState(isExpired), true);
  const isSignedOut = (account: Account) => !activeRuntime || !isSameAccount(activeRuntime.session.account, account);

  const activateSession = (runtime: SessionRuntime) => {
    activeRuntime = runtime;
    runtime.start();
    state.setState({ status: "signed-in", session: runtime.session }, true);
  };

  const closeSession = async () => {
    const runtime = activeRuntime;
    activeRuntime = null;
    if (runtime && !runtime.session.account.user.isGuest) await members.clearLogin();
    await runtime?.stop();
  };

  const signOut = async () => {
    if (!activeRuntime) return;
    const { accountApi } = activeRuntime;
    await closeSession();
    publishSignedOut();
    // Not awaited, so that signing out is immediate without a network.
    void accountApi.logOut();
  };

  const completeSignIn = async (login: LoginResult): Promise<ActionResult> => {
    if (!login.isSuccess) return login;
    await signOut();
    try {
      activateSession(
        login.account.user.isGuest
          ? await createSessionRuntime(dependencies, login, createGuestData())
          : await members.openSession(login, login.requestedUrl),
      );
      return { isSuccess: true };
    } catch (error) {
      return describeStorageError(error);
    }
  };

  const removeAccountData = async (account: Account): Promise<ActionResult> => {
    if (!isSignedOut(account)) return createFailure("Sign out of this account first.");
    const lastAccount = members.getLastAccount();
    try {
      await members.removeAccount(account);
    } catch {
      return createFailure(REMOVAL_FAILURE_MESSAGE);
    }
    if (!activeRuntime && lastAccount && isSameAccount(lastAccount, account)) publishSignedOut();
    return { isSuccess: true };
  };

  const deleteAccount = async (password: string): Promise<ActionResult> => {
    const account = activeRuntime?.session.account;
    const result = await sendAccountRequest(activeRuntime, password, (api) => api.deleteAccount(password));
    if (!result.isSuccess || !account) return result;
    await closeSession();
    // Screens must stop reading the storage before it is deleted.
    state.setState({ status: "signed-out", lastAccount: null, isExpired: false }, true);
    return removeAccountData(account);
  };

  // An unavailable keychain leads to Connect and deletes nothing, so the next launch or sign-in finds the data.
  const restoredRuntime = await members.restoreSession().catch(() => null);
  if (restoredRuntime) activateSession(restoredRuntime);

  return {
    state,
    signIn: async (credentials) => {
      const login = await authenticateMember(credentials, transport);
      return runTransition(() => completeSignIn(login));
    },
    signInAsGuest: async (typedAddress) => {
      const login = await authenticateGuest({ typedAddress, demoServerUrl: services.demoServerUrl }, transport);
      return runTransition(() => completeSignIn(login));
    },
    signOut: () => runTransition(signOut),
    changePassword: async ({ currentPassword, newPassword }) =>
      validateNewPassword(newPassword) ??
      sendAccountRequest(activeRuntime, currentPassword, (api) => api.changePassword(currentPassword, newPassword)),
    deleteAccount: (password) => runTransition(() => deleteAccount(password)),
    listSignedOutAccounts: () => runTransition(() => members.listAccounts(isSignedOut)),
    removeAccountData: (account) => runTransition(() => removeAccountData(account)),
  };
};
