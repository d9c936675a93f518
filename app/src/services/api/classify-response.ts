import { errorResponseSchema, type ErrorCode } from "@cloverleaf/core/schema";
import type { z } from "zod";
import type { ApiFailure, ApiResult } from "./api-result";

export const classifyFailure = (status: number, body: unknown): ApiFailure => {
  const parsedBody = errorResponseSchema.safeParse(body);
  return parsedBody.success && status >= 400
    ? { kind: "server-error", status, ...parsedBody.data.error }
    : { kind: "unexpected-response", status };
};

export const classifyResponse = <Value>(status: number, body: unknown, schema: z.ZodType<Value>): ApiResult<Value> => {
  const parsedBody = status >= 200 && status < 300 ? schema.safeParse(body) : null;
  return parsedBody?.success ? { kind: "ok", value: parsedBody.data } : classifyFailure(status, body);
};

/** Returns true when `result` is the server's own error `code`, as opposed to the same status from a proxy. */
export const hasErrorCode = (result: ApiResult<unknown>, code: ErrorCode): boolean =>
  result.kind === "server-error" && result.code === code;
