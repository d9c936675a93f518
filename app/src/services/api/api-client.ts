import { acknowledgementSchema, healthResponseSchema, loginResponseSchema } from "@cloverleaf/core/schema";
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { z } from "zod";
import type { ApiClient, ApiResult } from "./api-result";
import { classifyResponse } from "./classify-response";
import { compiledPullSchema, compiledPushSchema } from "./compiled-schemas";
import { createMediaApi } from "./media-api";

const REQUEST_TIMEOUT_MS = 15_000;

export type TransportOptions = {
  /** Replaces the platform's HTTP stack. */
  adapter?: AxiosAdapter;
  timeoutMs?: number;
};

type ApiClientOptions = TransportOptions & {
  serverUrl: string;
  token?: string;
  /** Ends the running and all later requests as `unreachable`. */
  signal?: AbortSignal;
};

/** XMLHttpRequest and axios's Node adapter report the URL after redirects under different names. */
const getResponseUrl = ({ request }: AxiosResponse): string | undefined =>
  request?.responseURL || request?.res?.responseUrl;

export const createApiClient = (options: ApiClientOptions): ApiClient => {
  const { serverUrl, token, adapter, signal, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const httpClient = axios.create({
    baseURL: serverUrl,
    adapter,
    signal,
    timeout: timeoutMs,
    validateStatus: null,
    // The platform's HTTP cache is not encrypted and outlives a sign-out.
    headers: { "Cache-Control": "no-store", ...(token ? { Authorization: `Bearer ${token}` } : {}) },
  });

  const sendRequest = (config: AxiosRequestConfig) => httpClient.request<unknown>(config).catch(() => null);

  const requestJson = async <Value>(
    config: AxiosRequestConfig,
    schema: z.ZodType<Value>,
  ): Promise<ApiResult<Value>> => {
    const response = await sendRequest(config);
    return response ? classifyResponse(response.status, response.data, schema) : { kind: "unreachable" };
  };

  const postJson = <Value>(url: string, data: object, schema: z.ZodType<Value>) =>
    requestJson({ method: "post", url, data }, schema);

  /** A redirect could carry the password to a public HTTP host. XMLHttpRequest always follows one; `fetch` need not. */
  const postPassword = <Value>(url: string, data: object, schema: z.ZodType<Value>) => {
    const adapters = [httpClient.defaults.adapter ?? []].flat().filter((candidate) => candidate !== "xhr");
    // React Native's `Request` drops `redirect`, so axios must also pass it as an option of `fetch`.
    const fetchOptions = { redirect: "manual" };
    return requestJson({ method: "post", url, data, adapter: adapters, maxRedirects: 0, fetchOptions }, schema);
  };

  return {
    checkHealth: async () => {
      const response = await sendRequest({ url: "/health" });
      if (!response) return { kind: "unreachable" };
      const result = classifyResponse(response.status, response.data, healthResponseSchema);
      const responseUrl = getResponseUrl(response) ?? `${serverUrl}/health`;
      return result.kind === "ok" ? { kind: "ok", value: { ...result.value, responseUrl } } : result;
    },
    logIn: (email, password) => postPassword("/auth/login", { email, password }, loginResponseSchema),
    logInAsGuest: () => postJson("/auth/guest", {}, loginResponseSchema),
    logOut: () => postJson("/auth/logout", {}, acknowledgementSchema),
    changePassword: (currentPassword, newPassword) =>
      postPassword("/auth/password", { currentPassword, newPassword }, acknowledgementSchema),
    deleteAccount: (password) => postPassword("/auth/delete-account", { password }, acknowledgementSchema),
    pullChanges: (cursor) => requestJson({ url: "/sync", params: { since: cursor ?? undefined } }, compiledPullSchema),
    pushChanges: (request) => postJson("/sync", request, compiledPushSchema),
    ...createMediaApi(httpClient, timeoutMs, signal),
  };
};
