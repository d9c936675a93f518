import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@cloverleaf/core/schema";
import { hasErrorCode, type AccountApi, type ApiResult } from "../api";
import { createFailure, describeApiFailure, WRONG_PASSWORD, type ActionFailure } from "./action-failures";
import type { ActionResult } from "./session";
import type { SessionRuntime } from "./session-runtime";

export const validateNewPassword = (newPassword: string): ActionFailure | null => {
  if (newPassword.length < MIN_PASSWORD_LENGTH) {
    return createFailure(`Use at least ${MIN_PASSWORD_LENGTH} characters.`, "newPassword");
  }
  if (newPassword.length > MAX_PASSWORD_LENGTH) {
    return createFailure(`Use at most ${MAX_PASSWORD_LENGTH} characters.`, "newPassword");
  }
  return null;
};

/** Sends a request that the signed-in member confirms with `password`. */
export const sendAccountRequest = async (
  runtime: SessionRuntime | null,
  password: string,
  sendRequest: (api: AccountApi) => Promise<ApiResult<unknown>>,
): Promise<ActionResult> => {
  if (!runtime || runtime.session.account.user.isGuest) return createFailure("Sign in with your own account first.");
  if (password.length > MAX_PASSWORD_LENGTH) return WRONG_PASSWORD;
  const response = await sendRequest(runtime.accountApi);
  if (hasErrorCode(response, "unauthorized")) runtime.reportUnauthorized();
  return response.kind === "ok" ? { isSuccess: true } : describeApiFailure(response);
};
