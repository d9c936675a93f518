import type { User } from "@cloverleaf/core/schema";
import type { Observable } from "../observable";
import type { KeyValueStorage } from "../platform/storage";
import type { Replica } from "../sync/sync-engine";

export type Account = { serverUrl: string; user: User };

export type Session = Replica & {
  account: Account;
  /** The account's encrypted storage. Keys that start with `local/` hold device state that never syncs. */
  storage: KeyValueStorage;
};

export type SessionState =
  | { status: "signed-in"; session: Session }
  /** `isExpired` is true when a 401 ended the session of `lastAccount`. */
  | { status: "signed-out"; lastAccount: Account | null; isExpired: boolean };

/** `message` is user-facing text; `field` names the input that caused the failure. */
export type ActionResult = { isSuccess: true } | { isSuccess: false; message: string; field?: "address" | "password" };

export type SessionManager = {
  state: Observable<SessionState>;
  signIn(credentials: { address: string; email: string; password: string }): Promise<ActionResult>;
  signInAsGuest(address: string): Promise<ActionResult>;
  /** Keeps a member's store and queue on the device, and discards a guest's. */
  signOut(): Promise<void>;
};
