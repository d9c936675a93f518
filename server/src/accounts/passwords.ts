import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@cloverleaf/core/schema";
import { hash, verify } from "@node-rs/argon2";
import { ApiError } from "../api-error";

/** OWASP's recommended cost for argon2id, which is the library's default algorithm. */
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode accented letters. */
const normalizePassword = (password: string): string => password.normalize("NFKC");

export const hashPassword = async (password: string): Promise<string> => {
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    const message = `The password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;
    throw new ApiError("invalid_request", message);
  }
  return hash(normalizePassword(password), HASH_OPTIONS);
};

/** Does the same work without a `passwordHash`, so that the duration does not reveal whether an account exists. */
export const verifyPassword = async (passwordHash: string | undefined, password: string): Promise<boolean> => {
  if (passwordHash !== undefined) return verify(passwordHash, normalizePassword(password));
  await hash(normalizePassword(password), HASH_OPTIONS);
  return false;
};
