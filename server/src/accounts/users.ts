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

export const createUser = async (store: AccountStore, email: string, password: string): Promise<UserRecord> => {
  const validEmail = emailSchema.safeParse(normalizeEmail(email)).data;
  if (validEmail === undefined) throw new ApiError("invalid_request", `"${email}" is not an email address.`);
  // A phone keys its copy by this id, so it can refill an account that is created again after a database loss.
  const id = deriveId("user", validEmail);
  const user = { id, email: validEmail, passwordHash: await hashPassword(password), isDisabled: false };
  if (!(await store.insertUser(user))) throw new ApiError("invalid_request", `${validEmail} already has an account.`);
  return user;
};
