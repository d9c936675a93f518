import type { HealthResponse, LoginResponse, PullResponse, PushRequest, PushResponse } from "@cloverleaf/core/schema";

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

/** These calls never reject, and time out only when no byte moves. */
export type MediaApi = {
  /** `filePart` comes from `MediaDirectory.getUploadPart`. Repeating a `mediaId` succeeds. */
  uploadMedia(mediaId: string, filePart: Blob): Promise<ApiResult<{ fileRef: string }>>;
  downloadMedia(mediaId: string): Promise<ApiResult<Uint8Array>>;
  /** Transfers no body. Only a 404 gives false. */
  hasMedia(mediaId: string): Promise<ApiResult<boolean>>;
};

/** These calls never reject. */
export type AccountApi = {
  /** `responseUrl` is the URL that answered, after redirects. */
  checkHealth(): Promise<ApiResult<HealthResponse & { responseUrl: string }>>;
  logIn(email: string, password: string): Promise<ApiResult<LoginResponse>>;
  logInAsGuest(): Promise<ApiResult<LoginResponse>>;
  logOut(): Promise<ApiResult<unknown>>;
  changePassword(currentPassword: string, newPassword: string): Promise<ApiResult<unknown>>;
  deleteAccount(password: string): Promise<ApiResult<unknown>>;
};

export type ApiClient = AccountApi & SyncApi & MediaApi;
