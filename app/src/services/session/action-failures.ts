import { hasErrorCode, type ApiFailure } from "../api";
import { UnsupportedFormatError } from "../store";
import type { ActionResult } from "./session";

export type ActionFailure = Extract<ActionResult, { isSuccess: false }>;

export const createFailure = (message: string, field?: ActionFailure["field"]): ActionFailure =>
  field ? { isSuccess: false, message, field } : { isSuccess: false, message };

export const UNREACHABLE_MESSAGE = "Server not reachable";
export const WRONG_CREDENTIALS = createFailure("Wrong email or password", "password");
export const WRONG_PASSWORD = createFailure("Wrong password", "password");
const NO_GUEST_MODE = createFailure("This server has no guest mode. Ask its owner for an account.", "address");

/** Describes the failure of a request to a server whose identity is already established. */
export const describeApiFailure = (failure: ApiFailure): ActionFailure => {
  if (failure.kind === "unreachable") return createFailure(UNREACHABLE_MESSAGE);
  // The server's own text names the waiting time.
  if (failure.kind === "server-error" && hasErrorCode(failure, "rate_limited")) return createFailure(failure.message);
  if (failure.status === 429) return createFailure("Too many attempts. Wait a few minutes, then try again.");
  if (failure.kind === "unexpected-response") return createFailure(UNREACHABLE_MESSAGE);
  if (hasErrorCode(failure, "invalid_credentials")) return WRONG_CREDENTIALS;
  if (hasErrorCode(failure, "wrong_password")) return WRONG_PASSWORD;
  if (hasErrorCode(failure, "guest_mode_disabled")) return NO_GUEST_MODE;
  if (hasErrorCode(failure, "unauthorized")) return createFailure("You were signed out. Sign in again.");
  if (failure.status >= 500) return createFailure("The server has a problem. Try again later.");
  return createFailure(`The server refused this: ${failure.message}`);
};

/** Describes an error from opening an account's storage or the keychain. */
export const describeStorageError = (error: unknown): ActionFailure =>
  createFailure(
    error instanceof UnsupportedFormatError
      ? "A newer Cloverleaf saved your logbook on this device. Update the app."
      : "Your logbook could not be opened on this device. Check its free space, then try again.",
  );
