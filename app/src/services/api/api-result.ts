import type { PullResponse, PushRequest, PushResponse } from "@cloverleaf/core/schema";

export type ApiFailure =
  /** No response: a network error or a timeout. */
  | { kind: "unreachable" }
  /** A response that is not in the server's format, such as that of a proxy or a captive portal. */
  | { kind: "unexpected-response"; status: number }
  /** An error response in the server's format. */
  | { kind: "server-error"; status: number; code: string; message: string };

export type ApiResult<Value> = { kind: "ok"; value: Value } | ApiFailure;

/** These calls never reject. */
export type SyncApi = {
  pullChanges(cursor: string | null): Promise<ApiResult<PullResponse>>;
  pushChanges(request: PushRequest): Promise<ApiResult<PushResponse>>;
};
