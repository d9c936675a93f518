import type { LoginResponse } from "@cloverleaf/core/schema";
import { createHash, randomBytes, randomUUID } from "node:crypto";
import { ApiError } from "../api-error";
import type { AccountStore, SessionUser } from "../store/server-store";
import { verifyPassword } from "./passwords";
import { findUser } from "./users";

/** A guest token is not stored, since it grants only the public samples. No member's token contains a period. */
const GUEST_TOKEN_PREFIX = "guest.";

/** Keeps most pulls free of writes. */
const SYNC_RECORD_INTERVAL_MS = 60 * 60 * 1000;

const createToken = (): string => randomBytes(32).toString("base64url");

export const hashToken = (token: string): string => createHash("sha256").update(token).digest("hex");

export const isGuestToken = (token: string): boolean => token.startsWith(GUEST_TOKEN_PREFIX);

export const createGuestSession = (): LoginResponse => ({
  token: GUEST_TOKEN_PREFIX + createToken(),
  user: { id: randomUUID(), email: "guest", isGuest: true },
});

/** Raises the same error for an unknown `email`, a wrong `password` and a disabled account. */
export const createSession = async (store: AccountStore, email: string, password: string): Promise<LoginResponse> => {
  const user = await findUser(store, email);
  const isVerified = await verifyPassword(user?.passwordHash, password);
  const token = createToken();
  if (!user || !isVerified || !(await store.insertSession(user, hashToken(token)))) {
    throw new ApiError("invalid_credentials", "Wrong email or password");
  }
  return { token, user: { id: user.id, email: user.email, isGuest: false } };
};

/** Records that the device of `tokenHash` has every row, so that it no longer holds up the erasure of deleted photos. */
export const markSessionSynced = async (store: AccountStore, user: SessionUser, tokenHash: string): Promise<void> => {
  if (Date.now() - (user.syncedAt?.getTime() ?? 0) > SYNC_RECORD_INTERVAL_MS)
    await store.recordSessionSync?.(tokenHash, new Date());
};
