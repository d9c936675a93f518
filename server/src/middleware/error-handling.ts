import { ERROR_STATUSES } from "@cloverleaf/core/schema";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { ZodError } from "zod";
import { ApiError, describeValidationError } from "../api-error";
import { summarizeError } from "../error-summary";

const convertToRefusal = (error: unknown): ApiError | undefined => {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError("invalid_request", describeValidationError(error));
  if (error instanceof URIError) return new ApiError("invalid_request", "The URL is not correctly encoded.");
  return undefined;
};

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    const refusal = convertToRefusal(error);
    if (!refusal) logger.error({ error: summarizeError(error) }, "request failed");
    if (response.headersSent) return void response.destroy();
    const { code, message } = refusal ?? new ApiError("internal_error", "The server had a problem. Try again later.");
    if (ERROR_STATUSES[code] === 401) response.set("WWW-Authenticate", "Bearer");
    response.status(ERROR_STATUSES[code]).json({ error: { code, message } });
  };
