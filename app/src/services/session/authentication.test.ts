import { sendBody, startLoopbackServer } from "../api/test-support/loopback-server";
import { createTestClient, failRequest, startTestServer } from "./test-support/test-client";

const HEALTH = { app: "cloverleaf", protocolVersion: 1, isDemo: false };
const LOGIN = { email: "ann@example.org", password: "correct horse" };

describe("signIn", () => {
  it("accepts the address and email as people type them", async () => {
    const { server, credentials, userId } = await startTestServer();
    const client = await createTestClient();
    const address = ` ${server.url.replace("http://", "")}/ `;

    const result = await client.manager.signIn({ ...credentials, address, email: " Ann@Example.ORG " });

    expect(result).toEqual({ isSuccess: true });
    expect(client.session.account).toEqual({
      serverUrl: server.url,
      user: { id: userId, email: credentials.email, isGuest: false },
    });
  });

  it("reports wrong credentials, and then the rate limit", async () => {
    const { credentials } = await startTestServer({ maxLoginFailureCount: 1 });
    const { manager, device } = await createTestClient();
    const expectedFailure = { isSuccess: false, message: "Wrong email or password", field: "password" };

    expect(await manager.signIn({ ...credentials, password: "x".repeat(100_000) })).toEqual(expectedFailure);
    expect(await manager.signIn({ ...credentials, password: "incorrect" })).toEqual(expectedFailure);
    expect(await manager.signIn(credentials)).toMatchObject({ message: expect.stringMatching(/^Too many attempts/) });
    expect(device.secrets.size).toBe(0);
  });

  it.each([
    [200, "<html>Router</html>", /^Not a logbook server$/],
    [200, { status: "ok" }, /^Not a logbook server$/],
    [404, "<html>Not found</html>", /^Not a logbook server$/],
    [502, "<html>Bad gateway</html>", /^Server not reachable$/],
    [429, "<html>Slow down</html>", /^Too many attempts/],
    [200, { ...HEALTH, protocolVersion: 2 }, /Update the app/],
    [200, { ...HEALTH, protocolVersion: 0 }, /server is too old/],
  ])("sends no password when /health answers %d %j", async (status, body, expectedMessage) => {
    const address = await startLoopbackServer((_request, response) => sendBody(response, status, body));
    const client = await createTestClient();

    const result = await client.manager.signIn({ ...LOGIN, address });

    expect(result).toMatchObject({ isSuccess: false, message: expect.stringMatching(expectedMessage) });
    expect(client.requests).toEqual(["get /health"]);
  });

  it.each([
    ["127.0.0.1", /^Server not reachable$/, 1],
    ["", /^Enter the server address/, 0],
    ["ann@example.org", /^Enter an address like/, 0],
    ["http://club.example.org", /^Plain HTTP/, 0],
  ])("reports the address %j without a network", async (address, expectedMessage, expectedRequestCount) => {
    const client = await createTestClient();
    client.interceptor = failRequest;

    const result = await client.manager.signIn({ ...LOGIN, address });

    expect(result).toEqual({ isSuccess: false, message: expect.stringMatching(expectedMessage), field: "address" });
    expect(client.requests).toHaveLength(expectedRequestCount);
  });

  it("sends no password after XMLHttpRequest followed a redirect to a public HTTP host", async () => {
    const client = await createTestClient();
    const request = { responseURL: "http://club.example.org/health" };
    client.interceptor = async () => ({ status: 200, data: HEALTH, request });

    const result = await client.manager.signIn({ ...LOGIN, address: "club.example.org" });

    expect(result).toMatchObject({ isSuccess: false, message: expect.stringContaining("redirects to plain HTTP") });
    expect(client.requests).toEqual(["get /health"]);
  });

  it("names a redirect of the login alone", async () => {
    const { server, credentials } = await startTestServer();
    const address = await startLoopbackServer(({ url }, response) =>
      url === "/health"
        ? sendBody(response, 200, HEALTH)
        : response.writeHead(308, { Location: server.url + url }).end(),
    );
    const { manager } = await createTestClient();

    expect(await manager.signIn({ ...credentials, address })).toMatchObject({
      message: expect.stringContaining("redirects the sign-in"),
    });
  });

  it("signs in at the address that /health redirects to", async () => {
    const { server, credentials } = await startTestServer();
    const redirectedPaths = [];
    const address = await startLoopbackServer((request, response) => {
      redirectedPaths.push(request.url);
      response.writeHead(301, { Location: server.url + request.url }).end();
    });
    const client = await createTestClient();

    await client.manager.signIn({ ...credentials, address });

    expect(client.session.account.serverUrl).toBe(server.url);
    expect(redirectedPaths).toEqual(["/health"]);
  });
});
