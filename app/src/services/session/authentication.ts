import { loginRequestSchema, PROTOCOL_VERSION, type LoginResponse } from "@cloverleaf/core/schema";
import {
  createApiClient,
  parseServerAddress,
  type AddressProblem,
  type ApiResult,
  type TransportOptions,
} from "../api";
import {
  createFailure,
  describeApiFailure,
  UNREACHABLE_MESSAGE,
  WRONG_CREDENTIALS,
  type ActionFailure,
} from "./action-failures";
import type { Account, SessionManager } from "./session";

export type Login = { account: Account; token: string };
/** `requestedUrl` differs from `account.serverUrl` after a redirect. */
export type LoginResult = (Login & { isSuccess: true; requestedUrl: string }) | ActionFailure;

const ADDRESS_MESSAGES: Record<AddressProblem, string> = {
  empty: "Enter the server address.",
  malformed: "Enter an address like logbook.example.org or 192.168.1.20:4000.",
  "public-http": "Plain HTTP works only on a private network. Use an https:// address.",
};

const LOGIN_REDIRECTED = createFailure(
  "This address redirects the sign-in, which is not safe. Tell the server’s owner.",
  "address",
);

/** A browser reports a redirect that it did not follow as status 0. */
const isRedirect = (result: ApiResult<unknown>): boolean =>
  result.kind === "unexpected-response" && (result.status === 0 || (result.status >= 300 && result.status < 400));

/** Checks `/health` and returns the URL that answered, so that no later request depends on a redirect. */
const resolveServer = async (
  address: string,
  transport: TransportOptions,
): Promise<{ isSuccess: true; serverUrl: string; requestedUrl: string } | ActionFailure> => {
  const requestedAddress = parseServerAddress(address);
  if (requestedAddress.kind !== "ok") return createFailure(ADDRESS_MESSAGES[requestedAddress.kind], "address");
  const requestedUrl = requestedAddress.serverUrl;

  const health = await createApiClient({ ...transport, serverUrl: requestedUrl }).checkHealth();
  if (health.kind !== "ok") {
    // A reverse proxy answers 5xx while the server behind it is down.
    if (health.kind === "unreachable" || health.status >= 500) return createFailure(UNREACHABLE_MESSAGE, "address");
    return health.status === 429 ? describeApiFailure(health) : createFailure("Not a logbook server", "address");
  }

  const { protocolVersion, responseUrl } = health.value;
  const finalAddress = parseServerAddress(responseUrl.replace(/\/health\/?([?#].*)?$/, ""));
  if (finalAddress.kind !== "ok") {
    return createFailure(
      "This address redirects to plain HTTP, which is not safe. Tell the server’s owner.",
      "address",
    );
  }
  if (protocolVersion > PROTOCOL_VERSION) {
    return createFailure("This server needs a newer Cloverleaf. Update the app.", "address");
  }
  if (protocolVersion < PROTOCOL_VERSION) {
    return createFailure("This server is too old for this app. Ask its owner to update it.", "address");
  }
  return { isSuccess: true, serverUrl: finalAddress.serverUrl, requestedUrl };
};

const createLoginResult = (
  { serverUrl, requestedUrl }: { serverUrl: string; requestedUrl: string },
  response: ApiResult<LoginResponse>,
): LoginResult =>
  response.kind === "ok"
    ? { isSuccess: true, account: { serverUrl, user: response.value.user }, token: response.value.token, requestedUrl }
    : describeApiFailure(response);

export const authenticateMember = async (
  { address, email: typedEmail, password }: Parameters<SessionManager["signIn"]>[0],
  transport: TransportOptions,
): Promise<LoginResult> => {
  const server = await resolveServer(address, transport);
  if (!server.isSuccess) return server;
  const email = typedEmail.trim().toLowerCase();
  if (!loginRequestSchema.safeParse({ email, password }).success) return WRONG_CREDENTIALS;
  const api = createApiClient({ ...transport, serverUrl: server.serverUrl });
  const response = await api.logIn(email, password);
  return isRedirect(response) ? LOGIN_REDIRECTED : createLoginResult(server, response);
};

export const authenticateGuest = async (
  { typedAddress, demoServerUrl }: { typedAddress: string; demoServerUrl: string | null },
  transport: TransportOptions,
): Promise<LoginResult> => {
  const server = await resolveServer(demoServerUrl || typedAddress, transport);
  const result = server.isSuccess
    ? createLoginResult(server, await createApiClient({ ...transport, serverUrl: server.serverUrl }).logInAsGuest())
    : server;
  // The address field is not at fault when the build chose the server.
  return !result.isSuccess && demoServerUrl ? createFailure(result.message) : result;
};
