import { setTimeout as sleep } from "node:timers/promises";
import { createId } from "@cloverleaf/core/schema";
import { createApiClient } from "./api-client";
import { sendBody, startLoopbackServer } from "./test-support/loopback-server";

const EMPTY_PAGE = { rows: [], cursor: "next", hasMore: false };
const ERROR_BODY = { error: { code: "unauthorized", message: "Sign in again." } };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);

const createClient = async (handleRequest, options = {}) =>
  createApiClient({ serverUrl: `${await startLoopbackServer(handleRequest)}/club`, token: "secret", ...options });

describe("createApiClient", () => {
  afterEach(() => void jest.useRealTimers());

  it("sends the bearer token and the encoded cursor below the server's sub-path", async () => {
    const requests = [];
    const client = await createClient((request, response) => {
      requests.push([request.url, request.headers.authorization]);
      sendBody(response, 200, EMPTY_PAGE);
    });

    expect(await client.pullChanges(null)).toEqual({ kind: "ok", value: EMPTY_PAGE });
    await client.pullChanges("a+b&c");

    expect(requests).toEqual([
      ["/club/sync", "Bearer secret"],
      ["/club/sync?since=a%2Bb%26c", "Bearer secret"],
    ]);
  });

  it.each([
    [200, "<html>Hotel Wi-Fi</html>", { kind: "unexpected-response", status: 200 }],
    [200, { rows: [{ id: 1 }], cursor: "next", hasMore: false }, { kind: "unexpected-response", status: 200 }],
    [200, ERROR_BODY, { kind: "unexpected-response", status: 200 }],
    [401, "<html>Proxy login</html>", { kind: "unexpected-response", status: 401 }],
    [500, EMPTY_PAGE, { kind: "unexpected-response", status: 500 }],
    [401, ERROR_BODY, { kind: "server-error", status: 401, ...ERROR_BODY.error }],
  ])("classifies status %d with body %j", async (status, body, expectedResult) => {
    const client = await createClient((_request, response) => sendBody(response, status, body));

    expect(await client.pullChanges(null)).toEqual(expectedResult);
    expect(await client.downloadMedia(createId())).toEqual(expectedResult);
    expect(await client.uploadMedia(createId(), new Blob([JPEG_BYTES]))).toEqual(expectedResult);
  });

  it.each(["http", "fetch"])("follows no redirect with a password through the %s adapter", async (adapter) => {
    const handleRedirectedRequest = jest.fn((_request, response) => sendBody(response, 200, { ok: true }));
    const redirectUrl = await startLoopbackServer(handleRedirectedRequest);
    const sendRedirect = (_request, response) => response.writeHead(307, { Location: redirectUrl }).end();
    const client = await createClient(sendRedirect, { adapter });

    const results = await Promise.all([
      client.logIn("ann@example.org", "password"),
      client.changePassword("password", "new password"),
      client.deleteAccount("password"),
    ]);

    expect(results).toEqual(Array(3).fill({ kind: "unexpected-response", status: 307 }));
    expect(handleRedirectedRequest).not.toHaveBeenCalled();
  });

  it("accepts every image type that the server stores", async () => {
    const bytes = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
    const client = await createClient((_request, response) =>
      response.writeHead(200, { "Content-Type": "image/png" }).end(bytes),
    );

    expect(await client.downloadMedia(createId())).toEqual({ kind: "ok", value: bytes });
    expect(await client.hasMedia(createId())).toEqual({ kind: "ok", value: true });
  });

  it("does not take a server error for a missing file", async () => {
    const client = await createClient((_request, response) => sendBody(response, 502, "Bad gateway"));

    expect(await client.hasMedia(createId())).toEqual({ kind: "unexpected-response", status: 502 });
  });

  it("reports a server that never answers as unreachable", async () => {
    const client = await createClient(() => {}, { timeoutMs: 50 });

    expect(await client.checkHealth()).toEqual({ kind: "unreachable" });
    expect(await client.uploadMedia(createId(), new Blob([JPEG_BYTES]))).toEqual({ kind: "unreachable" });
  });

  it.each(["stalls", "is truncated"])("returns no bytes when a download %s", async (fault) => {
    const client = await createClient(
      (_request, response) => {
        response.writeHead(200, { "Content-Length": 1_000 });
        response.write(JPEG_BYTES, () => fault === "is truncated" && response.destroy());
      },
      { timeoutMs: 100 },
    );

    expect(await client.downloadMedia(createId())).toEqual({ kind: "unreachable" });
  });

  it("lets a transfer run for minutes, and aborts it after 15 s without progress", async () => {
    jest.useFakeTimers();
    let requestConfig;
    const adapter = (config) => {
      requestConfig = config;
      return new Promise<never>((_resolve, reject) => config.signal.addEventListener("abort", reject));
    };
    const client = createApiClient({ serverUrl: "http://127.0.0.1", adapter });
    const upload = client.uploadMedia(createId(), new Blob([JPEG_BYTES]));

    for (let eventIndex = 0; eventIndex < 10; eventIndex++) {
      await jest.advanceTimersByTimeAsync(14_999);
      (eventIndex < 5 ? requestConfig.onUploadProgress : requestConfig.onDownloadProgress)();
    }
    expect([requestConfig.timeout, requestConfig.signal.aborted]).toEqual([0, false]);

    await jest.advanceTimersByTimeAsync(15_000);
    expect(await upload).toEqual({ kind: "unreachable" });
  });

  it("ends running and later requests when its signal aborts", async () => {
    const controller = new AbortController();
    const client = await createClient(() => {}, { signal: controller.signal, timeoutMs: 600_000 });
    const runningRequests = [client.pullChanges(null), client.downloadMedia(createId())];
    await sleep(10);

    controller.abort();

    const results = await Promise.all([...runningRequests, client.downloadMedia(createId())]);
    expect(results).toEqual(Array(3).fill({ kind: "unreachable" }));
  });
});
