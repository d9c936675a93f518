import { hashPassword } from "../accounts/passwords";
import { createUser, findUser, validateNewEmail } from "../accounts/users";
import type { AccountStore, UserRecord } from "../store/server-store";
import { confirmAction, readNewPassword } from "./prompts";

/** Resolves to the line to print. */
type UserAction = (store: AccountStore, email: string) => Promise<string>;

const getUser = async (store: AccountStore, email: string): Promise<UserRecord> => {
  const user = await findUser(store, email);
  if (!user) throw new Error(`${email} has no account.`);
  return user;
};

const addUser: UserAction = async (store, email) => {
  const user = await createUser(store, await validateNewEmail(store, email), await readNewPassword());
  return `Created ${user.email}.`;
};

const resetPassword: UserAction = async (store, email) => {
  const user = await getUser(store, email);
  await store.setPasswordHash(user.id, await hashPassword(await readNewPassword()));
  return `Changed the password of ${user.email} and signed out every device.`;
};

const disableUser: UserAction = async (store, email) => {
  const user = await getUser(store, email);
  await store.setUserDisabled(user.id, true);
  return `Disabled ${user.email} and signed out every device.`;
};

const enableUser: UserAction = async (store, email) => {
  const user = await getUser(store, email);
  await store.setUserDisabled(user.id, false);
  return `Enabled ${user.email}.`;
};

const deleteUser: UserAction = async (store, email) => {
  const user = await getUser(store, email);
  if (!(await confirmAction(`Delete ${user.email} with all records and photos?`))) return "Nothing was deleted.";
  await store.deleteUser(user.id);
  return `Deleted ${user.email}.`;
};

export const USER_COMMANDS: readonly { name: string; description: string; run: UserAction }[] = [
  { name: "create-user", description: "create an account", run: addUser },
  { name: "reset-password", description: "set a new password and sign out every device", run: resetPassword },
  { name: "disable-user", description: "sign out every device and refuse logins; the records stay", run: disableUser },
  { name: "enable-user", description: "let a disabled account sign in again", run: enableUser },
  { name: "delete-user", description: "permanently delete an account with its records and photos", run: deleteUser },
];
