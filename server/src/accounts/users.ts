import { deriveId } from "@cloverleaf/core/schema";
import { z } from "zod";
import { ApiError } from "../api-error";
import type { AccountStore, UserRecord } from "../store/server-store";
import { hashPassword } from "./passwords";

/** The server sends no mail, so any `name@host` without spaces or control characters is accepted. */
const emailSchema = z.email({ pattern: /^[^\s@\p{C}]+@[^\s@\p{C}]+$/u }).max(320);

export const normalizeEmail = (email: string): string => email.trim().normalize("NFC").toLowerCase();

export const findUser = async (store: AccountStore, email: string): Promise<UserRecord | undefined> => {
  const validEmail = emailSchema.safeParse(normalizeEmail(email)).data;
  return validEmail === undefined ? undefined : store.findUserByEmail(validEmail);
};

const createDuplicateError = (email: string): ApiError =>
  new ApiError("invalid_request", `${email} already has an account.`);

/** Returns the normalized `email`. Raises an error when it is malformed or has an account. */
export const validateNewEmail = async (store: AccountStore, email: string): Promise<string> => {
  const validEmail = emailSchema.safeParse(normalizeEmail(email)).data;
  if (validEmail === undefined) throw new ApiError("invalid_request", `"${email}" is not an email address.`);
  if (await store.findUserByEmail(validEmail)) throw createDuplicateError(validEmail);
  return validEmail;
};

/**
 * A phone keys its copy by the user id. An account that a restore lost gets the same id again, so its phones refill
 * it. The successor of a deleted account gets another, so they do not.
 */
const deriveUserId = async (store: AccountStore, email: string): Promise<string> => {
  let userId = deriveId("user", email);
  while (await store.wasUserDeleted(userId)) userId = deriveId("user", userId);
  return userId;
};

export const createUser = async (store: AccountStore, email: string, password: string): Promise<UserRecord> => {
  const validEmail = await validateNewEmail(store, email);
  const passwordHash = await hashPassword(password);
  const user = { id: await deriveUserId(store, validEmail), email: validEmail, passwordHash, isDisabled: false };
  if (!(await store.insertUser(user))) throw createDuplicateError(validEmail);
  return user;
};
