import type { HttpRequest, HttpResponse } from "../sync-server";
import type { Simulation } from "./simulation";

/** Stands for a value that the app accepts and the server's release does not. */
export const REJECTED_NOTES = "rejected by the server";

const createHtmlResponse = (status: number) => ({ status, body: "<!doctype html><title>Gateway</title>" });
const createErrorResponse = (status: number, code: string) => ({
  status,
  body: JSON.stringify({ error: { code, message: code } }),
});

/** Sends `request` through the schedule's proxy to the real routes. */
export const forwardRequest = async (simulation: Simulation, request: HttpRequest): Promise<HttpResponse> => {
  const changes = request.body && JSON.parse(request.body).changes;
  if (changes?.length > simulation.maxBatchSize) return createHtmlResponse(413);
  const response = await simulation.server.sendRequest({
    ...request,
    body: request.body?.replaceAll(`"${REJECTED_NOTES}"`, "0"),
  });
  const results = response.status === 200 && JSON.parse(response.body).results;
  if (results?.length > 0) simulation.processedPushes.push({ changes, results });
  return response;
};

type Transport = (simulation: Simulation, request: HttpRequest) => Promise<HttpResponse | null>;

export const NETWORK_FAULTS: Record<string, Transport> = {
  "lost request": async () => null,
  "lost response": (simulation, request) => forwardRequest(simulation, request).then(() => null),
  duplicate: (simulation, request) => {
    simulation.delayedRequests.push(request);
    return forwardRequest(simulation, request);
  },
  timeout: async (simulation, request) => {
    simulation.delayedRequests.push(request);
    return null;
  },
  "status 401": (simulation, request) => simulation.server.sendRequest({ ...request, token: "revoked" }),
  "status 413": async () => createErrorResponse(413, "payload_too_large"),
  "status 429": async () => createErrorResponse(429, "rate_limited"),
  "status 500": async (simulation, request) => {
    if (simulation.random.drawBoolean(0.5)) await forwardRequest(simulation, request);
    return createErrorResponse(500, "internal_error");
  },
  "proxy error": async ({ random }) => createHtmlResponse(random.pickItem([400, 401, 403, 408, 409, 413, 502])),
  "captive portal": async () => createHtmlResponse(200),
};
