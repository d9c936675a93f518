import type { User } from "@cloverleaf/core/schema";
import type { MediaService } from "../media/media-service";
import type { Observable } from "../observable";
import type { PlatformServices } from "../platform";
import type { KeyValueStorage } from "../platform/storage";
import type { Replica } from "../sync/sync-engine";

export type Account = { serverUrl: string; user: User };

export type Session = Replica & {
  account: Account;
  /** The account's encrypted storage. Keys that start with `local/` hold device state that never syncs. */
  storage: KeyValueStorage;
  media: MediaService;
  /** True when the keychain had lost the storage key, so changes that were pending on this device are gone. */
  wasStorageReset: boolean;
};

/** An account whose data is on this device. */
export type SignedOutAccount = Account & {
  /** Queue entries plus photo uploads; null when the storage cannot be opened. */
  pendingChangeCount: number | null;
};

export type SessionState =
  | { status: "signed-in"; session: Session }
  /** `isExpired` is true when a 401 ended the session of `lastAccount`. */
  | { status: "signed-out"; lastAccount: Account | null; isExpired: boolean };

/** `message` is user-facing text; `field` names the input that caused the failure. */
export type ActionResult =
  { isSuccess: true } | { isSuccess: false; message: string; field?: "address" | "password" | "newPassword" };

export type SessionManager = {
  state: Observable<SessionState>;
  signIn(credentials: { address: string; email: string; password: string }): Promise<ActionResult>;
  signInAsGuest(address: string): Promise<ActionResult>;
  /** Keeps a member's store and queue on the device, and discards a guest's. */
  signOut(): Promise<void>;
  /** The server signs out the member's other devices. */
  changePassword(passwords: { currentPassword: string; newPassword: string }): Promise<ActionResult>;
  /** Deletes the signed-in member on the server, then signs out and removes their data from the device. */
  deleteAccount(password: string): Promise<ActionResult>;
  listSignedOutAccounts(): Promise<SignedOutAccount[]>;
  /** Removes a signed-out account's store, queue, photos and key from the device. The server keeps its copy. */
  removeAccountData(account: Account): Promise<ActionResult>;
};

export type SessionServices = Pick<
  PlatformServices,
  "keyValueDatabase" | "secretStore" | "mediaFileSystem" | "network" | "lifecycle" | "demoServerUrl"
>;
