import { pullResponseSchema } from "@cloverleaf/core/schema";
import { loadSampleLogbook } from "@cloverleaf/server";
import request from "supertest";
import { startDevelopmentServer, TEST_LOGINS, type DevelopmentServer } from ".";

let server: DevelopmentServer;
beforeAll(async () => void (server = await startDevelopmentServer({ port: 0 })));
afterEach(() => server.setFaults({}));
afterAll(() => server.close());

const signIn = async (login) => (await request(server.url).post("/auth/login").send(login).expect(200)).body.token;
const pullRows = (token) => request(server.url).get("/sync").auth(token, { type: "bearer" });

test("one test login is empty and the other holds the whole sample logbook", async () => {
  expect((await pullRows(await signIn(TEST_LOGINS.empty))).body.rows).toEqual([]);
  const { body, headers } = await pullRows(await signIn(TEST_LOGINS.sample));
  expect(pullResponseSchema.parse(body).rows).toEqual((await loadSampleLogbook()).changes);
  expect(headers["access-control-allow-origin"]).toBe("*");
});

test("the 401 switch refuses tokens and still allows a login", async () => {
  server.setFaults({ status: 401 });
  await pullRows(await signIn(TEST_LOGINS.empty)).expect(401);
});

test("the switches are set and cleared over HTTP", async () => {
  await request(server.url).post("/dev/faults").send({ status: 500 }).expect(200);
  await request(server.url).get("/health").expect(500);
  await request(server.url).post("/dev/faults").send({ delayMs: 60_000 }).expect(200);
  await expect(request(server.url).get("/health").timeout(100)).rejects.toThrow("Timeout");
  await request(server.url).post("/dev/faults").send({ status: 418 }).expect(400);
  await request(server.url).post("/dev/faults").send({}).expect(200);
  await request(server.url).get("/health").expect(200, { app: "cloverleaf", protocolVersion: 1, isDemo: true });
});
