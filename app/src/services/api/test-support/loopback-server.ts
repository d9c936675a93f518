import { createServer, type RequestListener, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

const runningServers: Server[] = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Serves `handleRequest` on loopback until the test ends, and returns the base URL. */
export const startLoopbackServer = async (handleRequest: RequestListener) => {
  const server = createServer(handleRequest);
  runningServers.push(server);
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
};

/** Sends a string as HTML and any other `body` as JSON. */
export const sendBody = (response: ServerResponse, status: number, body: unknown) => {
  const isHtml = typeof body === "string";
  response.writeHead(status, { "Content-Type": isHtml ? "text/html" : "application/json" });
  response.end(isHtml ? body : JSON.stringify(body));
};
