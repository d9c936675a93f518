import type { ErrorCode } from "@cloverleaf/core/schema";
import type { z } from "zod";

/** A refusal whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export const createUnauthorizedError = (): ApiError => new ApiError("unauthorized", "Sign in again.");

/** Returns the path and the message of the first issue in `error`. */
export const describeValidationError = ({ issues: [issue] }: z.ZodError): string =>
  [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
