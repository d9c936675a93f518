import { PASSWORD, sendLogin } from "../test-support/api-client";
import { setUpServer } from "../test-support/store-contract";

const context = setUpServer("in-memory");

const startLimitedServer = async (config = {}) => {
  const url = await context.startServer({ maxLoginFailureCount: 1, ...config });
  const member = await context.createMember(url);
  const attemptLogin = (address, password, email = member.email) =>
    sendLogin(url, email, password).set("X-Forwarded-For", address);
  return { member, attemptLogin };
};

test("failures block one email at the address that the proxy reports, and successes do not count", async () => {
  const { member, attemptLogin } = await startLimitedServer();
  await attemptLogin("192.0.2.1", PASSWORD).expect(200);
  await attemptLogin("192.0.2.1", "wrong").expect(401);
  for (let index = 0; index < 6; index++) {
    // A client controls every entry of the header except the last, which the proxy appends.
    await attemptLogin(`198.51.100.${index}, 192.0.2.1`, PASSWORD, member.email.toUpperCase())
      .expect(429)
      .expect("Retry-After", /^\d+$/);
  }
  await attemptLogin("192.0.2.2", PASSWORD).expect(200);
  await attemptLogin("192.0.2.1", PASSWORD, (await context.createMember()).email).expect(200);
});

test("the header of an untrusted peer is ignored", async () => {
  const { attemptLogin } = await startLimitedServer({ trustProxy: 0 });
  await attemptLogin("192.0.2.1", "wrong").expect(401);
  await attemptLogin("192.0.2.2", "wrong").expect(429);
});

test.each([
  ["one address across emails", (index) => ["192.0.2.1", "wrong", `${index}@example.com`]],
  ["one IPv6 network across emails", (index) => [`2001:db8::${index}`, "wrong", `${index}@example.com`]],
  ["one unknown email across addresses", (index) => [`192.0.2.${index}`, "wrong", "nobody@example.com"]],
])("%s has five times the limit", async (_name, getArguments) => {
  const { attemptLogin } = await startLimitedServer();
  for (let index = 1; index <= 5; index++) await attemptLogin(...getArguments(index)).expect(401);
  expect((await attemptLogin(...getArguments(6)).expect(429)).body.error.code).toBe("rate_limited");
});

test("concurrent attempts cannot exceed the limit", async () => {
  const { attemptLogin } = await startLimitedServer();
  const responses = await Promise.all([1, 2, 3, 4].map(() => attemptLogin("192.0.2.1", "wrong")));
  expect(responses.map((response) => response.status).sort()).toEqual([401, 429, 429, 429]);
});

test("the routes that confirm a password share a limit", async () => {
  const { member } = await startLimitedServer();
  await member
    .sendRequest("post", "/auth/password")
    .send({ currentPassword: "wrong", newPassword: PASSWORD })
    .expect(403);
  await member.sendRequest("post", "/auth/delete-account").send({ password: PASSWORD }).expect(429);
});
